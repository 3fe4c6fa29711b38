import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { PhotoSource } from '../../../platform/photos';
import { createStyles, radius, spacing } from '../../../theme';
import { PHOTO_TILE_HEIGHT } from './Photo';

interface AddPhotoTileProps {
  label: string;
  isBusy: boolean;
  onPick: (source: PhotoSource) => void;
}

export function AddPhotoTile({ label, isBusy, onPick }: AddPhotoTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const pickFrom = (source: PhotoSource) => {
    closeDialog();
    onPick(source);
  };

  return (
    <>
      <Touchable
        aria-label={t('requests.photos.addTo', { label })}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => setIsDialogOpen(true)}
        style={styles.tile}
      >
        {isBusy ? <ActivityIndicator aria-hidden /> : <Icon name="add-a-photo" />}
        <AppText variant="label" color="primary">
          {t(isBusy ? 'requests.photos.preparing' : 'requests.photos.add')}
        </AppText>
      </Touchable>
      {isDialogOpen && (
        <AppDialog
          icon="document-scanner"
          title={t('requests.photos.sourceTitle')}
          message={t('requests.photos.sourceMessage')}
          onDismiss={closeDialog}
        >
          <Button
            icon="photo-camera"
            label={t('requests.photos.camera')}
            onPress={() => pickFrom('camera')}
          />
          <Button
            variant="outlined"
            icon="photo-library"
            label={t('requests.photos.gallery')}
            onPress={() => pickFrom('gallery')}
          />
          <Button variant="text" label={t('common.cancel')} onPress={closeDialog} />
        </AppDialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minHeight: PHOTO_TILE_HEIGHT,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
