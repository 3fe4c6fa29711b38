import type { Documents } from '../documents';

export function createDocuments(): Documents {
  return {};
}
