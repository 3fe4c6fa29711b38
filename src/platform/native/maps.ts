import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Maps } from '../maps';
import { BranchMap } from './BranchMap';

export function createMaps(): Maps {
  // Android's MapView crashes without a Google key. Apple's needs none.
  const canDrawMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;
  return canDrawMap ? { BranchMap } : {};
}
