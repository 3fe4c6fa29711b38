import type { Photos } from '../photos';

export function createPhotos(): Photos {
  return {};
}
