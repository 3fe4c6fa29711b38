import { type PropsWithChildren, useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { useTheme } from '.';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { isDark, colors } = useTheme();
  const paperTheme = useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    const { primary, onPrimary, backdrop, card: surface } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, onPrimary, backdrop, surface } };
  }, [isDark, colors]);

  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
