import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { Caption, Heading } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title's row. */
  aside?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, aside, onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <Row spreads>
          <Heading style={styles.title}>{title}</Heading>
          {typeof aside === 'string' ? <Caption>{aside}</Caption> : aside}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      style={[styles.card, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  title: { flexShrink: 1 },
}));
