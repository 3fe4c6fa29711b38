import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { SizeCapContext } from './fontScaling';

/** A taller footer scrolls, so that the page above it stays readable. */
const MAX_HEIGHT_FRACTION = 0.45;

interface ScreenFooterProps extends PropsWithChildren {
  onHeightChange: (height: number) => void;
}

export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        persistentScrollbar
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
      >
        <SizeCapContext value>{children}</SizeCapContext>
      </ScrollView>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
