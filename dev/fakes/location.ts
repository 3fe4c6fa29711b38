import type { Coordinates } from '../../src/domain/distance';
import type { Location, LocationPermission } from '../../src/platform/location';

const BELO_HORIZONTE: Coordinates = { lat: -19.9208, lng: -43.9378 };

export function createLocation() {
  const fake = {
    permission: 'undetermined' as LocationPermission,
    /** What the user answers to the system's prompt. */
    promptAnswer: 'granted' as LocationPermission,
    promptCount: 0,
    areServicesEnabled: true,
    position: Promise.resolve(BELO_HORIZONTE),

    getPermission: async (): Promise<LocationPermission> => fake.permission,
    requestPermission: async (): Promise<LocationPermission> => {
      if (fake.permission === 'undetermined' || fake.permission === 'denied') {
        fake.promptCount += 1;
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    hasServicesEnabled: async (): Promise<boolean> => fake.areServicesEnabled,
    getPosition: (): Promise<Coordinates> => fake.position,
  };
  return fake satisfies Location;
}
