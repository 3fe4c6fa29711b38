import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { ScreenFooter } from './ScreenFooter';
import { HEADER_OVERLAP, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollToViewContext } from './ScrollTarget';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The primary action. It stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** False when a child scrolls by itself, as CardList does. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
}

export function Screen({
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, y) =>
      scrollViewRef.current?.scrollTo({ y: y - spacing.xxl }),
    );
  }, []);
  const contentStyle = [styles.content, headerProps.overlapsHeader && styles.overlappingContent];

  return (
    <View style={styles.page}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, headerProps.overlapsHeader && styles.overlappingBody]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            <View
              ref={contentRef}
              collapsable={false}
              style={[contentStyle, !footer && { paddingBottom: insets.bottom + spacing.lg }]}
            >
              <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[contentStyle, styles.body]}>{children}</View>
        )}
      </View>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  overlappingBody: { marginTop: -HEADER_OVERLAP },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  overlappingContent: { paddingTop: 0 },
}));
