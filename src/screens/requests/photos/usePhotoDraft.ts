import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { type FormDraft, useFormDraft } from '../../../components/form/useFormDraft';
import { uploadsApi } from '../../../services/api/uploads';
import { useAppDispatch } from '../../../store/hooks';
import { deleteUnusedPhotos, usePhotoOwnerId } from './localPhotos';
import { PhotoUploader, type PhotoValues } from './photoUploader';

export function buildPhotoValues(fieldKeys: string[]): PhotoValues {
  const photos = Object.fromEntries(fieldKeys.map((key) => [key, []]));
  return { photos, uploadIds: {}, pickingFieldKey: '' };
}

/** useFormDraft for a form with photos: deleting the draft deletes their files. */
export function usePhotoDraft<Values extends PhotoValues>(
  draftKey: string,
  form: UseFormReturn<Values>,
): { draft: FormDraft; uploader: PhotoUploader } {
  const dispatch = useAppDispatch();
  const userId = usePhotoOwnerId();
  const draft = useFormDraft(draftKey, form);

  const sendPhoto = async (photoId: string, onProgress: (progress: number) => void) => {
    const upload = uploadsApi.endpoints.uploadPhoto.initiate(
      { userId, photoId, onProgress },
      { track: false },
    );
    return (await dispatch(upload).unwrap()).id;
  };
  // UseFormReturn is invariant in its values, and the uploader touches PhotoValues only.
  const [uploader] = useState(
    () => new PhotoUploader(form as unknown as UseFormReturn<PhotoValues>, sendPhoto),
  );

  return {
    uploader,
    draft: {
      ...draft,
      declineDraft: () => {
        draft.declineDraft();
        void dispatch(deleteUnusedPhotos());
      },
      deleteDraft: () => {
        draft.deleteDraft();
        void dispatch(deleteUnusedPhotos());
      },
    },
  };
}
