import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

import { createStyles, radius, spacing } from '../theme';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { useDialogRegistration } from './DialogHost';
import { Illustration, type IllustrationProps } from './Illustration';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

interface AppDialogProps extends Partial<IllustrationProps>, PropsWithChildren {
  title: string;
  message?: string;
  onDismiss: () => void;
}

/** Shown while it is mounted. Its children render in a portal, outside the navigator's context. */
export function AppDialog({ icon, emblem, title, message, onDismiss, children }: AppDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  useDialogRegistration();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={styles.container}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          contentContainerStyle={[styles.dialog, isCompact && styles.compactDialog]}
        >
          <ScrollView
            role="dialog"
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
          >
            {icon && !isCompact && <Illustration icon={icon} emblem={emblem} />}
            <Heading variant="header" isCentered>
              {title}
            </Heading>
            {message !== undefined && <AppText isCentered>{message}</AppText>}
            {children}
          </ScrollView>
        </Modal>
      </KeyboardAvoidingView>
    </Portal>
  );
}

interface ConfirmDialogProps extends AppDialogProps {
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. The safe choice is the prominent one. */
export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <AppDialog {...dialogProps}>
      <Button label={dismissLabel} onPress={dialogProps.onDismiss} />
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
    </AppDialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  dialog: {
    maxHeight: '92%',
    marginHorizontal: spacing.xl,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  compactDialog: { marginHorizontal: spacing.md },
  scroller: { borderRadius: radius.dialog },
  content: { gap: spacing.md, padding: spacing.xl },
  compactContent: { paddingHorizontal: spacing.lg },
}));
