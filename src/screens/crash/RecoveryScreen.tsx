import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HelpLineButton } from '../../components/HelpLineButton';
import { MessageView } from '../../components/MessageView';
import { HeaderGradient } from '../../components/ScreenHeader';
import { ToastHost } from '../../components/ToastHost';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createStyles, radius, spacing } from '../../theme';

/** Stands in for the navigator, so it cannot use Screen, whose header navigates. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(t('crash.title'));
  // The error may have come before the navigator hid the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View style={styles.page}>
      <HeaderGradient style={styles.header}>
        <Heading variant="header" color="onHeader" isSizeCapped style={styles.title}>
          {t('common.appName')}
        </Heading>
      </HeaderGradient>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <MessageView
          icon="build"
          emblem="priority-high"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button icon="refresh" label={t('crash.restart')} onPress={onRestart} />
          <HelpLineButton />
        </MessageView>
      </ScrollView>
      <ToastHost />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    padding: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  title: { marginVertical: spacing.sm },
  content: { flexGrow: 1, padding: spacing.lg },
}));
