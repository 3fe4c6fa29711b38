import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAdapters } from '../../../platform/environment';
import type { PhotoSource, PickFailure, PickResult } from '../../../platform/photos';
import { useAppDispatch } from '../../../store/hooks';
import { deleteUnusedPhotos, usePhotoOwnerId } from './localPhotos';
import { listPhotoIds, type PhotoUploader } from './photoUploader';

export type PickerFailure = PickFailure | 'unreadable' | 'tooMany';

/** Adds and removes the photos of one field. `maxCount` limits all of the form's fields together. */
export function usePhotoPicker({ form }: PhotoUploader, fieldKey: string, maxCount: number) {
  const { photos } = useAdapters();
  const dispatch = useAppDispatch();
  const userId = usePhotoOwnerId();
  const [isPreparing, setIsPreparing] = useState(false);
  const [failure, setFailure] = useState<PickerFailure>();
  const isPickingRef = useRef(false);
  const name = `photos.${fieldKey}` as const;

  const countFreeSlots = () => maxCount - listPhotoIds(form.getValues('photos')).length;
  const setPhotoIds = (photoIds: string[]) =>
    form.setValue(name, photoIds, { shouldDirty: true, shouldValidate: true });

  const storePhotos = async (uris: string[]) => {
    for (const uri of uris) {
      if (countFreeSlots() <= 0) return setFailure('tooMany');
      try {
        const photoId = await photos.storePhoto(userId, uri);
        setPhotoIds([...form.getValues(name), photoId]);
      } catch {
        setFailure('unreadable');
      }
    }
  };

  const addPhotos = async (getResult: () => Promise<PickResult>) => {
    isPickingRef.current = true;
    form.setValue('pickingFieldKey', fieldKey, { shouldDirty: true });
    const result = await getResult();
    setFailure(result.failure);
    setIsPreparing(true);
    await storePhotos(result.uris ?? []);
    setIsPreparing(false);
    form.setValue('pickingFieldKey', '', { shouldDirty: true });
    isPickingRef.current = false;
  };

  const pickingFieldKey = useWatch({ control: form.control, name: 'pickingFieldKey', exact: true });
  const recoverPendingPhotos = useEffectEvent(() =>
    addPhotos(async () => ({ uris: await photos.takePendingPhotos() })),
  );
  useEffect(() => {
    if (pickingFieldKey === fieldKey && !isPickingRef.current) void recoverPendingPhotos();
  }, [fieldKey, pickingFieldKey]);

  return {
    isPreparing,
    failure,
    pickPhotos: (source: PhotoSource) =>
      addPhotos(() => photos.pickPhotos(source, countFreeSlots())),
    removePhoto: (photoId: string) => {
      const { [photoId]: _, ...uploadIds } = form.getValues('uploadIds');
      form.setValue('uploadIds', uploadIds);
      setPhotoIds(form.getValues(name).filter((id) => id !== photoId));
      setFailure(undefined);
      void dispatch(deleteUnusedPhotos());
    },
  };
}
