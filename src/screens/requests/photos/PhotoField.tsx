import * as Linking from 'expo-linking';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Notice } from '../../../components/Notice';
import { useScrollTarget } from '../../../components/ScrollTarget';
import { MAX_PHOTO_COUNT } from '../../../services/api/uploads';
import { AddPhotoTile } from './AddPhotoTile';
import { DraftPhoto } from './DraftPhoto';
import { PhotoGrid } from './PhotoGrid';
import { listPhotoIds, type PhotoUploader, type PhotoValues } from './photoUploader';
import { UploadFailure } from './UploadFailure';
import { type PickerFailure, usePhotoPicker } from './usePhotoPicker';

interface PhotoFieldProps {
  uploader: PhotoUploader;
  fieldKey: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** The limit for all of the form's photo fields together. */
  maxCount?: number;
}

export function PhotoField({
  uploader,
  fieldKey,
  label,
  hint,
  isOptional,
  maxCount = MAX_PHOTO_COUNT,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const { control } = uploader.form;
  const picker = usePhotoPicker(uploader, fieldKey, maxCount);
  const photoCount = listPhotoIds(useWatch({ control, name: 'photos' })).length;

  const findError = (photoIds: string[], { photos }: PhotoValues) => {
    if (isOptional || photoIds.length > 0) return undefined;
    const isFull = listPhotoIds(photos).length >= maxCount;
    return t(isFull ? 'requests.photos.requiredWhenFull' : 'requests.photos.required');
  };
  const {
    field: { ref: registerField, value: photoIds = [] },
    fieldState: { error },
  } = useController({ control, name: `photos.${fieldKey}`, rules: { validate: findError } });
  const viewRef = useScrollTarget(registerField);

  return (
    <View ref={viewRef}>
      <Card
        title={isOptional ? t('common.form.optionalLabel', { label }) : label}
        aside={t('requests.photos.limit', { photoCount, count: maxCount })}
      >
        <FieldFrame hint={hint} error={error?.message}>
          <PhotoGrid>
            {photoIds.map((photoId, index) => (
              <DraftPhoto
                key={photoId}
                uploader={uploader}
                photoId={photoId}
                name={t('requests.photos.name', { label, number: index + 1 })}
                onRemove={() => picker.removePhoto(photoId)}
              />
            ))}
            {photoCount < maxCount && (
              <AddPhotoTile label={label} isBusy={picker.isPreparing} onPick={picker.pickPhotos} />
            )}
          </PhotoGrid>
        </FieldFrame>
        {picker.failure && <PickerFailureNotice failure={picker.failure} />}
        <UploadFailure uploader={uploader} photoIds={photoIds} />
      </Card>
    </View>
  );
}

function PickerFailureNotice({ failure }: { failure: PickerFailure }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" icon="no-photography" message={t(`requests.photos.failure.${failure}`)}>
      {failure === 'blocked' && (
        <Button
          variant="outlined"
          icon="settings"
          label={t('requests.photos.openSettings')}
          onPress={Linking.openSettings}
        />
      )}
    </Notice>
  );
}
