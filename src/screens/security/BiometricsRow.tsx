import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/ToastHost';
import { Touchable } from '../../components/Touchable';
import type { BiometricAvailability } from '../../platform/biometrics';
import { useAdapters } from '../../platform/environment';
import { disableBiometrics } from '../../services/session/biometricUnlock';
import { selectIsBiometricsEnabled } from '../../store/biometricsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createStyles, size } from '../../theme';

/** Checks again on resume, because the user may have enrolled in the phone's settings. */
function useBiometricAvailability(): BiometricAvailability {
  const { biometrics } = useAdapters();
  const [availability, setAvailability] = useState<BiometricAvailability>('available');
  useEffect(() => {
    const checkAvailability = () => void biometrics.getAvailability().then(setAvailability);
    checkAvailability();
    const subscription = AppState.addEventListener('change', checkAvailability);
    return () => subscription.remove();
  }, [biometrics]);
  return availability;
}

export function BiometricsRow() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsBiometricsEnabled);
  const availability = useBiometricAvailability();
  const rowProps = {
    icon: 'fingerprint',
    title: t('security.biometrics.title'),
    description: t(`security.biometrics.${isEnabled ? 'enabled' : availability}`),
  } as const;

  if (!isEnabled && availability !== 'available') {
    return <ListRow {...rowProps} />;
  }

  const toggleBiometrics = async () => {
    if (!isEnabled) {
      navigation.navigate('EnableBiometrics');
      return;
    }
    await dispatch(disableBiometrics());
    showToast({ tone: 'success', title: t('security.biometrics.disabled') });
  };

  return (
    <Touchable
      role="switch"
      aria-checked={isEnabled}
      aria-label={rowProps.title}
      onPress={toggleBiometrics}
    >
      <Row wraps gap="xs" style={styles.row}>
        <Column fills style={styles.label}>
          <ListRow {...rowProps} />
        </Column>
        <Icon
          name={isEnabled ? 'toggle-on' : 'toggle-off'}
          size={size.button}
          color={isEnabled ? 'primary' : 'inputBorder'}
        />
      </Row>
    </Touchable>
  );
}

// On a narrow screen the toggle moves below the label, so that large text breaks no word.
const useStyles = createStyles(() => ({
  row: { justifyContent: 'flex-end' },
  label: { minWidth: 220 },
}));
