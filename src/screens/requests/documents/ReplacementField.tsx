import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { useScrollTarget } from '../../../components/ScrollTarget';
import type { RequestDetail } from '../../../services/api/generated';
import { createStyles, radius, spacing } from '../../../theme';
import { Thumbnail, useSentPhotoSource } from '../photos/Photo';
import { PhotoGrid } from '../photos/PhotoGrid';
import { listPhotoIds } from '../photos/photoUploader';
import { countReplacements, type DocumentValues } from './documentValues';

interface ReplacementFieldProps {
  form: UseFormReturn<DocumentValues>;
  request: RequestDetail;
}

/** Asks which sent photos give way, when the new ones would pass the limit. */
export function ReplacementField({ form: { control }, request }: ReplacementFieldProps) {
  const { t } = useTranslation();
  const newPhotoIds = listPhotoIds(useWatch({ control, name: 'photos' }));
  const count = countReplacements(request, newPhotoIds.length);
  const findError = (uploadIds: string[]) =>
    count === 0 || uploadIds.length === count
      ? undefined
      : t('requests.documents.replaceError', { count });
  const {
    field: { ref: registerField, value: replacedIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'replacedUploadIds', rules: { validate: findError } });
  const viewRef = useScrollTarget(registerField);

  if (count === 0) {
    return null;
  }

  const toggleUploadId = (uploadId: string) =>
    onChange(
      replacedIds.includes(uploadId)
        ? replacedIds.filter((id) => id !== uploadId)
        : [...replacedIds, uploadId],
    );

  return (
    <View ref={viewRef}>
      <Card title={t('requests.documents.replaceTitle')}>
        <AppText>{t('requests.documents.replaceMessage', { count })}</AppText>
        <FieldFrame error={error?.message}>
          <PhotoGrid>
            {request.attachments.map(({ uploadId, label }, index) => (
              <ReplaceablePhoto
                key={uploadId}
                uploadId={uploadId}
                name={t('requests.photos.name', {
                  label: label ?? t('requests.answers.laterPhotos'),
                  number: index + 1,
                })}
                isChecked={replacedIds.includes(uploadId)}
                onPress={() => toggleUploadId(uploadId)}
              />
            ))}
          </PhotoGrid>
        </FieldFrame>
      </Card>
    </View>
  );
}

interface ReplaceablePhotoProps {
  uploadId: string;
  name: string;
  isChecked: boolean;
  onPress: () => void;
}

function ReplaceablePhoto({ uploadId, name, isChecked, onPress }: ReplaceablePhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Thumbnail
      source={useSentPhotoSource(uploadId)}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('requests.documents.replaceName', { name })}
      onPress={onPress}
      style={isChecked && styles.checked}
    >
      <View style={styles.checkbox}>
        <Icon name={isChecked ? 'check-box' : 'check-box-outline-blank'} />
      </View>
    </Thumbnail>
  );
}

const useStyles = createStyles(({ colors }) => ({
  checked: { borderWidth: 3, borderColor: colors.primary },
  checkbox: {
    alignSelf: 'flex-end',
    padding: spacing.xs,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
