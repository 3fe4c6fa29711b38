/** The real picker and converter, with localStorage in place of the file system. */
import { randomUUID } from 'expo-crypto';

import {
  convertToJpeg,
  pickPhotos,
  takePendingPhotos,
} from '../../src/platform/native/photoPicker';
import type { Photos } from '../../src/platform/photos';

function getStorageKey(userId: string, photoId = ''): string {
  return `photos/${userId}/${photoId}`;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function deletePhotosExcept(userId: string, keptPhotoIds: string[]): Promise<void> {
  const keptKeys = keptPhotoIds.map((photoId) => getStorageKey(userId, photoId));
  Object.keys(localStorage)
    .filter((key) => key.startsWith(getStorageKey(userId)) && !keptKeys.includes(key))
    .forEach((key) => localStorage.removeItem(key));
}

export function createPhotos(): Photos {
  return {
    pickPhotos,
    takePendingPhotos,
    async storePhoto(userId, sourceUri) {
      const photoId = randomUUID();
      const jpeg = await fetchBlob(await convertToJpeg(sourceUri));
      localStorage.setItem(getStorageKey(userId, photoId), await readDataUrl(jpeg));
      return photoId;
    },
    getPhotoUri: (userId, photoId) => localStorage.getItem(getStorageKey(userId, photoId)) ?? '',
    async createUploadPart(userId, photoId) {
      const dataUrl = localStorage.getItem(getStorageKey(userId, photoId));
      return dataUrl ? fetchBlob(dataUrl) : undefined;
    },
    deletePhotosExcept,
    deleteUserPhotos: (userId) => deletePhotosExcept(userId, []),
  };
}
