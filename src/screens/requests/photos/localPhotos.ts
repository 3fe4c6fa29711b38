import type { AppThunk } from '../../../store/createStore';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { listPhotoIds, type PhotoValues } from './photoUploader';

/** The owner of the local photos. It is empty only while a signed-in screen unmounts. */
export function usePhotoOwnerId(): string {
  return useAppSelector(selectUserId) ?? '';
}

/** Deletes the user's local photos that no draft names. */
export function deleteUnusedPhotos(): AppThunk<Promise<void>> {
  return async (_, getState, { adapters, storage }) => {
    const userId = selectUserId(getState());
    if (!userId || !storage.isOpen()) return;
    const draftPhotoIds = Object.values(getState().drafts).flatMap(({ values }) =>
      listPhotoIds((values as Partial<PhotoValues>).photos ?? {}),
    );
    await adapters.photos.deletePhotosExcept(userId, draftPhotoIds);
  };
}
