import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('blurs the snapshot on iOS and sets the secure flag on Android', async () => {
  await createScreenPrivacy().hideFromAppSwitcher();

  expect([
    jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls,
    jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls,
  ]).toEqual(Platform.OS === 'ios' ? [[[1]], []] : [[], [[]]]);
});
