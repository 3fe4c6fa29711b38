import * as ExpoLocation from 'expo-location';

import type { Location, LocationPermission } from '../location';

const RECENT_FIX = { maxAge: 5 * 60 * 1000, requiredAccuracy: 2000 };

function convertPermission(response: ExpoLocation.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export function createLocation(): Location {
  return {
    getPermission: async () =>
      convertPermission(await ExpoLocation.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await ExpoLocation.requestForegroundPermissionsAsync()),
    hasServicesEnabled: () => ExpoLocation.hasServicesEnabledAsync(),
    getPosition: async () => {
      const { coords } =
        (await ExpoLocation.getLastKnownPositionAsync(RECENT_FIX)) ??
        (await ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.Balanced }));
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
