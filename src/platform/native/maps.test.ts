import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createMaps } from './maps';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({}));

it.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
] as const)('on %s with hasMapsKey %s, having a map is %s', (system, hasMapsKey, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  Object.assign(Constants.expoConfig ?? {}, { extra: { hasMapsKey } });

  expect(createMaps().BranchMap !== undefined).toBe(expected);
});
