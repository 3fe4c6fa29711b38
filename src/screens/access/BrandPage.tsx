import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, size, spacing, useTheme } from '../../theme';

/** Keeps the button under the last field above the keyboard. */
const KEYBOARD_OFFSET = size.button + spacing.xxl + spacing.lg;

/** The scrolling gradient page of Welcome and of the sign-in cards. */
export function BrandPage({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <LinearGradient
          colors={[colors.headerStart, colors.headerStart, colors.headerEnd, colors.tint]}
          locations={[0, 0.2, 0.65, 1]}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </LinearGradient>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.headerStart },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
