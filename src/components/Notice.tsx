import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing, type Tone, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  onPress?: () => void;
}

/** A tinted panel. A screen reader announces one whose tone is danger. */
export function Notice({ tone, icon, title, message, onPress, children }: NoticeProps) {
  const style = [useStyles().notice, { backgroundColor: useTheme().tones[tone].fill }];
  const isCompact = useIsCompact();
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);

  const content = (
    <>
      <Row>
        {!isCompact && <Icon name={icon} tone={tone} />}
        <Column fills gap="none">
          {title !== undefined && (
            <AppText variant="bodyBold" tone={tone}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="caption" tone={tone}>
              {message}
            </AppText>
          )}
        </Column>
        {onPress && <Icon name="chevron-right" tone={tone} />}
      </Row>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createStyles(() => ({
  notice: {
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
}));
