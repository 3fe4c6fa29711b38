import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics instance',
  recordError: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('records an error under its source', () => {
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }] as ReturnType<typeof getApps>);
  const error = new Error('TypeError');

  createCrashReporter().recordError(error, 'render');

  expect(recordError).toHaveBeenCalledWith('crashlytics instance', error, 'render');
});

it('records nothing in a build without the Firebase files', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createCrashReporter().recordError(new Error('TypeError'), 'render');

  expect(recordError).not.toHaveBeenCalled();
});

it('records nothing when the native module is missing', () => {
  jest.mocked(getApps).mockImplementation(() => {
    throw new Error('Native module RNFBAppModule not found');
  });

  createCrashReporter().recordError(new Error('TypeError'), 'render');

  expect(recordError).not.toHaveBeenCalled();
});
