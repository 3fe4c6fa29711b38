import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { extractDigits } from '../domain/text';
import { useConfig } from '../platform/environment';
import { Button, type ButtonProps } from './Button';
import { showToast } from './ToastHost';

export function HelpLineButton({ variant = 'text' }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const number = useConfig().helpLineNumber;

  const openDialler = () =>
    Linking.openURL(`tel:${extractDigits(number)}`).catch(() =>
      showToast({ tone: 'info', title: t('common.helpLine.noDialler', { number }) }),
    );

  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('common.helpLine.call', { number })}
      onPress={openDialler}
    />
  );
}
