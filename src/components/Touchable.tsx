import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { size, useTheme } from '../theme';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** A button of at least the minimum touch size, which shows that it was pressed. */
export function Touchable({ children, style, ...rippleProps }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.ripple}
      style={[{ minHeight: size.touchTarget }, style]}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
