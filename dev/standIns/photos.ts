import type { Photos } from '../../src/platform/photos';

export function createPhotos(): Photos {
  return {};
}
