import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { showToast } from '../../components/ToastHost';
import type { BranchView } from '../../services/api/generated';
import { formatAddress } from './formatAddress';

/** Names only the destination. On Android, `geo:` opens whichever maps app the user prefers. */
function buildDirectionsUrl({ lat, lng, name }: BranchView): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

interface DirectionsButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  branch: BranchView;
}

export function DirectionsButton({ branch, ...buttonProps }: DirectionsButtonProps) {
  const { t } = useTranslation();
  const label = t('branches.directions');

  const openDirections = () =>
    Linking.openURL(buildDirectionsUrl(branch)).catch(() =>
      showToast({ tone: 'info', title: t('branches.noMapsApp'), message: formatAddress(branch) }),
    );

  return (
    <Button
      icon="directions"
      label={label}
      accessibilityLabel={t('branches.actionLabel', { action: label, name: branch.name })}
      onPress={openDirections}
      {...buttonProps}
    />
  );
}
