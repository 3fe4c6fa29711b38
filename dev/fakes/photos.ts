import { randomUUID } from 'node:crypto';

import type { Photos, PickResult } from '../../src/platform/photos';

/** A picked file that `storePhoto` rejects. */
export const UNREADABLE_URI = 'file:///picker/unreadable.jpg';

interface FakePhotos extends Photos {
  pickResult: PickResult;
  pendingUris: string[];
  /** The owner's user id by photo id. */
  storedPhotos: Map<string, string>;
}

export function createPhotos(): FakePhotos {
  const photos: FakePhotos = {
    pickResult: { uris: ['file:///picker/document.heic'] },
    pendingUris: [],
    storedPhotos: new Map(),
    pickPhotos: async () => photos.pickResult,
    takePendingPhotos: async () => photos.pendingUris.splice(0),
    async storePhoto(userId, sourceUri) {
      if (sourceUri === UNREADABLE_URI) throw new Error(`${sourceUri} is not an image`);
      const photoId = randomUUID();
      photos.storedPhotos.set(photoId, userId);
      return photoId;
    },
    getPhotoUri: (userId, photoId) => `file:///photos/${userId}/${photoId}.jpg`,
    createUploadPart: async (userId, photoId) =>
      photos.storedPhotos.get(photoId) === userId
        ? new Blob([photoId], { type: 'image/jpeg' })
        : undefined,
    async deletePhotosExcept(userId, keptPhotoIds) {
      for (const [photoId, ownerId] of photos.storedPhotos) {
        if (ownerId === userId && !keptPhotoIds.includes(photoId)) {
          photos.storedPhotos.delete(photoId);
        }
      }
    },
    deleteUserPhotos: (userId) => photos.deletePhotosExcept(userId, []),
  };
  return photos;
}
