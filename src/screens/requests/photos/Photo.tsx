import { Image, type ImageSource } from 'expo-image';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '../../../components/AppDialog';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useConfig } from '../../../platform/environment';
import { useAppSelector } from '../../../store/hooks';
import { selectToken } from '../../../store/sessionSlice';
import { createStyles, radius } from '../../../theme';

export const PHOTO_TILE_HEIGHT = 104;

/** The source of a photo that the server holds. */
export function useSentPhotoSource(uploadId: string): ImageSource {
  const { apiUrl } = useConfig();
  const token = useAppSelector(selectToken);
  return useMemo(
    () => ({ uri: `${apiUrl}/uploads/${uploadId}`, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, token, uploadId],
  );
}

/** Fills its parent. Documents are personal, so they never enter the disk cache. */
function PrivateImage({ source, isWhole }: { source: ImageSource; isWhole?: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <View style={[StyleSheet.absoluteFill, styles.failure]}>
      <Icon name="image-not-supported" color="textSecondary" />
      {isWhole && <Caption isCentered>{t('requests.photos.loadFailed')}</Caption>}
    </View>
  ) : (
    <Image
      source={source}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit={isWhole ? 'contain' : 'cover'}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

type ThumbnailProps = PropsWithChildren<{ source: ImageSource }> & Omit<TouchableProps, 'children'>;

export function Thumbnail({ source, style, children, ...touchableProps }: ThumbnailProps) {
  return (
    <Touchable style={[useStyles().thumbnail, style]} {...touchableProps}>
      <PrivateImage source={source} />
      {children}
    </Touchable>
  );
}

/** A thumbnail that a tap enlarges. */
export function Photo({ source, name }: { source: ImageSource; name: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Thumbnail
        source={source}
        aria-label={t('requests.photos.enlarge', { name })}
        onPress={() => setIsEnlarged(true)}
      />
      {isEnlarged && (
        <AppDialog title={name} onDismiss={() => setIsEnlarged(false)}>
          <View style={styles.enlarged}>
            <PrivateImage source={source} isWhole />
          </View>
          <Button label={t('common.close')} onPress={() => setIsEnlarged(false)} />
        </AppDialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    minHeight: PHOTO_TILE_HEIGHT,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.tint,
  },
  enlarged: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  failure: { alignItems: 'center', justifyContent: 'center' },
}));
