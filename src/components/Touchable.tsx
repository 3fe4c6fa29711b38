import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { size, useTheme } from '../theme';
import { useRecordActivity } from './ActivityContext';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** A button of at least the minimum touch size, which shows that it was pressed. */
export function Touchable({ children, style, onPress, ...rippleProps }: TouchableProps) {
  const { colors } = useTheme();
  const recordActivity = useRecordActivity();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.ripple}
      // Before Android 9, a borderless ripple is drawn behind the view and spills out of it.
      background={{ color: colors.ripple, foreground: true }}
      style={[{ minHeight: size.touchTarget }, style]}
      onPress={
        onPress &&
        ((event) => {
          recordActivity();
          onPress(event);
        })
      }
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
