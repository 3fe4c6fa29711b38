import type { PropsWithChildren, ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { createStyles, radius, size, spacing, typography } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { useIsCompact } from '../useIsCompact';

interface InputFrameProps extends PropsWithChildren {
  icon?: IconName;
  trailing?: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function InputFrame({ icon, trailing, isFocused, isInvalid, children }: InputFrameProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Row gap="sm" style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && !isCompact && <Icon name={icon} size={22} />}
      {children}
      {trailing}
    </Row>
  );
}

export function useInputStyle(): TextStyle {
  return useStyles().input;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
