import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Column } from '../components/layout';
import { HeaderGradient } from '../components/ScreenHeader';
import { Touchable } from '../components/Touchable';
import { redactCpf } from '../domain/cpf';
import { SignOutButton } from '../screens/session/SignOutButton';
import { useGetProfileQuery } from '../services/api/generated';
import { createStyles, radius, spacing } from '../theme';

const MENU_ITEMS = [
  { name: 'home', icon: 'home', routeName: 'Home' },
  { name: 'retirement', icon: 'elderly', routeName: 'RetirementCalculator' },
  { name: 'statements', icon: 'receipt-long', routeName: 'Statements' },
  { name: 'declarations', icon: 'verified', routeName: 'Declarations' },
  { name: 'assessments', icon: 'medical-services', routeName: 'Assessments' },
  { name: 'branches', icon: 'place', routeName: 'Branches' },
  { name: 'ombudsman', icon: 'campaign', routeName: 'Ombudsman' },
  { name: 'profile', icon: 'badge', routeName: 'Profile' },
  { name: 'security', icon: 'shield', routeName: 'Security' },
  { name: 'help', icon: 'help', routeName: 'Help' },
] as const;

export function DrawerMenu({ navigation, state }: DrawerContentComponentProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { data: profile } = useGetProfileQuery();
  const [tabsRoute] = state.routes;
  const tabName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';

  const openRoute = (routeName: string) => {
    navigation.closeDrawer();
    if (routeName === 'Home') {
      navigation.navigate('Tabs', { screen: 'Home' });
    } else {
      navigation.navigate(routeName);
    }
  };

  return (
    <ScrollView
      aria-hidden={!isOpen}
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <HeaderGradient style={styles.header}>
        {profile && (
          <>
            <Avatar name={profile.displayName} />
            <Column gap="none" style={styles.identity}>
              <AppText variant="section" color="onHeader" isSizeCapped>
                {profile.displayName}
              </AppText>
              <AppText color="onHeaderSecondary" isSizeCapped>
                {t('common.navigation.cpf', { cpf: redactCpf(profile.cpf) })}
              </AppText>
            </Column>
          </>
        )}
      </HeaderGradient>
      <View style={styles.items}>
        {MENU_ITEMS.map(({ name, icon, routeName }) => (
          <Touchable
            key={name}
            focusable={isOpen}
            onPress={() => openRoute(routeName)}
            style={[styles.item, routeName === tabName && styles.currentItem]}
          >
            <Icon name={icon} />
            <AppText variant={routeName === tabName ? 'bodyBold' : 'body'} style={styles.itemLabel}>
              {t(`common.navigation.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.signOut}>
        <SignOutButton />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  identity: { flex: 1, minWidth: 160 },
  items: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  currentItem: { backgroundColor: colors.tint },
  itemLabel: { flex: 1 },
  signOut: { paddingHorizontal: spacing.lg },
}));
