import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyRequestsScreen } from '../screens/requests/MyRequestsScreen';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { createStyles, radius, spacing } from '../theme';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { routeName: 'Home', name: 'home', icon: 'home', component: HomeScreen },
  { routeName: 'Services', name: 'services', icon: 'apps', component: ServicesScreen },
  { routeName: 'MyRequests', name: 'requests', icon: 'assignment', component: MyRequestsScreen },
] as const;

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ routeName, component }) => (
        <Tabs.Screen key={routeName} name={routeName} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText
              variant={isSelected ? 'label' : 'caption'}
              color={color}
              isCentered
              isSizeCapped
            >
              {t(`common.navigation.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs / 2, paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.tint },
}));
