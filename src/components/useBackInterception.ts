import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

/** What the back arrow, Android's back button and the iOS swipe dispatch. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` in place of going back. Every other way to leave the screen still works. */
export function useBackInterception(
  isEnabled: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack(action);
    } else {
      navigation.dispatch(action);
    }
  });
}
