import AsyncStorage from '@react-native-async-storage/async-storage';

import { OWNER_KEY } from './keys';

/** The user whose cache, session and device credential are on this phone. */
export interface Owner {
  userId: string;
  /** By the phone's own clock. */
  lastActiveAt: number;
  clockOffsetMs: number;
}

export async function readOwner(): Promise<Owner | undefined> {
  try {
    const owner = JSON.parse((await AsyncStorage.getItem(OWNER_KEY)) ?? '');
    const isValid =
      typeof owner.userId === 'string' &&
      Number.isFinite(owner.lastActiveAt) &&
      Number.isFinite(owner.clockOffsetMs);
    return isValid ? owner : undefined;
  } catch {
    return undefined;
  }
}

export function writeOwner(owner: Owner): Promise<void> {
  return AsyncStorage.setItem(OWNER_KEY, JSON.stringify(owner));
}
