import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAdapters } from '../../../platform/environment';
import { useIsOnline } from '../../../store/hooks';
import { createStyles, radius, size, spacing } from '../../../theme';
import { usePhotoOwnerId } from './localPhotos';
import { Photo, Thumbnail } from './Photo';
import type { PhotoUploader } from './photoUploader';

interface DraftPhotoProps {
  uploader: PhotoUploader;
  photoId: string;
  name: string;
  onRemove?: () => void;
}

/** A local photo. It uploads itself, and shows the progress or a retry. */
export function DraftPhoto({ uploader, photoId, name, onRemove }: DraftPhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const userId = usePhotoOwnerId();
  const isOnline = useIsOnline();
  const state = useSyncExternalStore(uploader.subscribe, () => uploader.getState(photoId));
  const source = useMemo(
    () => ({ uri: photos.getPhotoUri(userId, photoId) }),
    [photoId, photos, userId],
  );

  useEffect(() => {
    if (isOnline) uploader.startUpload(photoId);
  }, [isOnline, photoId, uploader]);

  return (
    <View style={styles.tile}>
      {state?.status === 'failed' ? (
        <Thumbnail
          source={source}
          aria-label={t('requests.photos.retryName', { name })}
          onPress={() => uploader.startUpload(photoId)}
          style={styles.failedThumbnail}
        >
          <View style={styles.retry}>
            <Icon name="refresh" tone="danger" />
            <AppText variant="label" tone="danger">
              {t('requests.photos.retry')}
            </AppText>
          </View>
        </Thumbnail>
      ) : (
        <Photo source={source} name={name} />
      )}
      {state?.status === 'uploading' && <UploadProgress name={name} progress={state.progress} />}
      {onRemove && (
        <Touchable
          aria-label={t('requests.photos.remove', { name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={size.smallIcon} color="onPrimary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

function UploadProgress({ name, progress }: { name: string; progress: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('requests.photos.uploading', { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="label" color="onHeader" isCentered isSizeCapped>
        {percent}%
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: { flexGrow: 1 },
  failedThumbnail: {
    justifyContent: 'flex-end',
    paddingTop: size.touchTarget,
    borderColor: tones.danger.border,
  },
  retry: { alignItems: 'center', padding: spacing.xs, backgroundColor: tones.danger.fill },
  progress: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.headerStart,
  },
  track: { borderRadius: radius.pill, backgroundColor: colors.headerTrack },
  bar: { height: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.accent },
  removeButton: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  removeIcon: {
    padding: spacing.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
