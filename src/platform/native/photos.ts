import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Photos } from '../photos';
import { convertToJpeg, pickPhotos, takePendingPhotos } from './photoPicker';

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getUserDirectory(userId), `${photoId}.jpg`);
}

/** The picker leaves a full-size copy in the cache, where "Sair" would not find it. */
function deletePickerCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createPhotos(): Photos {
  return {
    pickPhotos,
    takePendingPhotos,

    async storePhoto(userId, sourceUri) {
      try {
        const photoId = randomUUID();
        const jpegFile = new File(await convertToJpeg(sourceUri));
        getUserDirectory(userId).create({ intermediates: true, idempotent: true });
        await jpegFile.move(getPhotoFile(userId, photoId));
        return photoId;
      } finally {
        deletePickerCopy(sourceUri);
      }
    },

    getPhotoUri: (userId, photoId) => getPhotoFile(userId, photoId).uri,

    async createUploadPart(userId, photoId) {
      const { exists, uri, name } = getPhotoFile(userId, photoId);
      // React Native's XMLHttpRequest streams a part of this shape from disk.
      return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : undefined;
    },

    async deletePhotosExcept(userId, keptPhotoIds) {
      const directory = getUserDirectory(userId);
      const keptNames = keptPhotoIds.map((photoId) => getPhotoFile(userId, photoId).name);
      for (const file of directory.exists ? directory.list() : []) {
        if (!keptNames.includes(file.name)) file.delete();
      }
    },

    async deleteUserPhotos(userId) {
      const directory = getUserDirectory(userId);
      if (directory.exists) directory.delete();
    },
  };
}
