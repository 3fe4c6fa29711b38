import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { formatProtocol, spellDigits } from '../domain/text';
import { createStyles, radius, size, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { showToast } from './ToastHost';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface ProtocolProps {
  protocol: string;
  /** `header` is a line under the screen's title; `panel` is the large number in a dialog. */
  variant: 'header' | 'panel';
}

/** A protocol number that a tap copies. */
export function Protocol({ protocol, variant }: ProtocolProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isPanel = variant === 'panel';
  const color = isPanel ? 'primary' : 'onHeaderSecondary';
  const number = formatProtocol(protocol);

  const copyProtocol = async () => {
    await Clipboard.setStringAsync(protocol);
    showToast({ tone: 'success', title: t('common.protocol.copied') });
  };

  return (
    <Touchable
      aria-label={t('common.protocol.copy', { digits: spellDigits(protocol) })}
      onPress={copyProtocol}
      style={[styles.row, styles[variant]]}
    >
      <AppText
        variant={isPanel ? 'header' : 'body'}
        color={color}
        isSizeCapped
        style={styles.number}
      >
        {isPanel || isCompact ? number : t('common.protocol.label', { number })}
      </AppText>
      <Icon name="content-copy" size={isPanel ? size.icon : size.smallIcon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
  },
  header: { marginVertical: -spacing.md },
  panel: { justifyContent: 'center', padding: spacing.md, backgroundColor: colors.tint },
  number: { flexShrink: 1 },
}));
