import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { AppText, Caption } from './AppText';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Divider, Row } from './layout';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface ListRowProps {
  icon?: IconName;
  title: string;
  description?: string;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  icon,
  title,
  description,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const content = (
    <>
      {icon && !isCompact && <IconTile name={icon} />}
      <Column fills gap="none">
        <AppText variant="bodyMedium">{title}</AppText>
        {description !== undefined && <Caption>{description}</Caption>}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      style={[styles.row, styles.pressable]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  /** Replaces `value` for screen readers. */
  spokenValue?: string;
}

export function ValueRow({ label, value, spokenValue }: ValueRowProps) {
  const styles = useStyles();
  return (
    <Row spreads accessible role="group" aria-label={`${label}: ${spokenValue ?? value}`}>
      <AppText style={styles.text}>{label}</AppText>
      <AppText variant="bodyBold" style={styles.text}>
        {value}
      </AppText>
    </Row>
  );
}

/** Puts a divider between its children. */
export function DividedList({ children }: PropsWithChildren) {
  return (
    <Column gap="sm">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs / 2,
  },
  pressable: { borderRadius: radius.control },
  text: { flexShrink: 1 },
}));
