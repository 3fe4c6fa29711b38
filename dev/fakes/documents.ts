import type { Documents } from '../../src/platform/documents';

export function createDocuments(): Documents {
  return {};
}
