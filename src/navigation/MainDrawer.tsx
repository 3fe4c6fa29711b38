import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import { MainTabs } from './MainTabs';
import type { DrawerParams } from './types';

const Drawer = createDrawerNavigator<DrawerParams>();

export function MainDrawer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: '82%',
          maxWidth: 360,
          backgroundColor: colors.card,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('common.navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}
