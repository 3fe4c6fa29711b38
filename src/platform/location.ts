import type { Coordinates } from '../domain/distance';

/** `blocked` is denied for good: only the system's settings can change it. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Location {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout, and rejects when the system gives up. */
  getPosition(): Promise<Coordinates>;
}
