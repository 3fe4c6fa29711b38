import { type NavigationAction, StackActions } from '@react-navigation/native';

import type { TabParams } from './types';

/** Closes the screens over the tabs and selects `tabName`. */
export function showTab(
  navigation: { dispatch: (action: NavigationAction) => void },
  tabName: keyof TabParams,
): void {
  navigation.dispatch(StackActions.popTo('Main', { screen: 'Tabs', params: { screen: tabName } }));
}
