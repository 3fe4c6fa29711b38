import * as ExpoLocation from 'expo-location';

import { createLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(ExpoLocation);

function buildFix(latitude: number) {
  return { coords: { latitude, longitude: -43 } } as ExpoLocation.LocationObject;
}

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (response, expected) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue(
    response as ExpoLocation.LocationPermissionResponse,
  );

  expect(await createLocation().requestPermission()).toBe(expected);
});

it('prefers a recent fix', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(buildFix(-19));

  expect(await createLocation().getPosition()).toEqual({ lat: -19, lng: -43 });
});

it('waits for a new fix when there is no recent one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(buildFix(-20));

  expect(await createLocation().getPosition()).toEqual({ lat: -20, lng: -43 });
});
