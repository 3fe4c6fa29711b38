import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacy(): ScreenPrivacy {
  return {
    hideFromAppSwitcher: () =>
      Platform.OS === 'ios'
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.preventScreenCaptureAsync(),
  };
}
