import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles, radius, spacing } from '../theme';
import type { IconName } from './Icon';
import { Notice } from './Notice';

const VISIBILITY_MS = 6000;

interface ToastContent {
  tone: 'success' | 'info' | 'danger';
  title: string;
  message?: string;
  onPress?: () => void;
}

const ICONS: Record<ToastContent['tone'], IconName> = {
  success: 'check-circle',
  info: 'notifications',
  danger: 'error',
};

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.title);
  Toast.show({ type: 'notice', props: content, visibilityTime: VISIBILITY_MS });
}

function ToastNotice({ onPress, ...content }: ToastContent) {
  const openSubject = () => {
    Toast.hide();
    onPress?.();
  };
  return (
    <View style={useStyles().toast}>
      <Notice {...content} icon={ICONS[content.tone]} onPress={onPress && openSubject} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <ToastNotice {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createStyles(({ cardShadow }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: cardShadow,
  },
}));
