import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type PartialState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveUpdates } from '../screens/inbox/LiveUpdates';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus, selectUserId } from '../store/sessionSlice';
import { useTheme } from '../theme';
import { MainDrawer } from './MainDrawer';
import { publicRoutes, signedInRoutes, signedOutRoutes } from './routes';
import type { RouteEntry } from './routeTable';
import type { RootParams } from './types';
import { useSessionLinking } from './useSessionLinking';

const Stack = createStackNavigator<RootParams>();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

void SplashScreen.preventAutoHideAsync();

function renderRoutes(routes: Record<string, RouteEntry>) {
  return Object.entries(routes).map(([name, { component }]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootParams}
      component={component as ComponentType}
    />
  ));
}

export function RootNavigator({ initialState }: { initialState?: PartialState<NavigationState> }) {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const status = useAppSelector(selectSessionStatus);
  const isSignedIn = status === 'signedIn';
  const navigationRef = useNavigationContainerRef<RootParams>();
  const linking = useSessionLinking(useAppSelector(selectUserId), navigationRef);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.page, card: colors.card },
    };
  }, [isDark, colors]);

  if (status === 'restoring') {
    return null;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSignedIn && <Stack.Screen name="Main" component={MainDrawer} />}
        {renderRoutes(isSignedIn ? signedInRoutes : signedOutRoutes)}
        <Stack.Group navigationKey={status}>{renderRoutes(publicRoutes)}</Stack.Group>
      </Stack.Navigator>
      {isSignedIn && <LiveUpdates />}
    </NavigationContainer>
  );
}
