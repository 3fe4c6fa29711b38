import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Coordinates } from '../../domain/distance';
import { useAdapters } from '../../platform/environment';
import type { Location, LocationPermission } from '../../platform/location';

const FIX_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'noFix';

export type DeviceLocation =
  | { status: 'checking' | 'undetermined' | 'locating' | LocationFailure }
  | { status: 'located'; position: Coordinates };

/** Reports each step. A fix that arrives after the timeout is still reported. */
async function locateDevice(
  location: Location,
  permissionPromise: Promise<LocationPermission>,
  report: (deviceLocation: DeviceLocation) => void,
): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await permissionPromise;
    // iOS reports every app as denied while the services are off, so they are checked first.
    if (permission !== 'undetermined' && !(await location.hasServicesEnabled())) {
      return report({ status: 'servicesOff' });
    }
    if (permission !== 'granted') {
      return report({ status: permission });
    }
    report({ status: 'locating' });
    timeoutId = setTimeout(() => report({ status: 'noFix' }), FIX_TIMEOUT_MS);
    report({ status: 'located', position: await location.getPosition() });
  } catch {
    report({ status: 'noFix' });
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Locates the phone if that is already allowed. Only `requestLocation` shows the system's prompt. */
export function useDeviceLocation() {
  const { location } = useAdapters();
  const [deviceLocation, setDeviceLocation] = useState<DeviceLocation>({ status: 'checking' });
  const attemptCount = useRef(0);

  const startAttempt = useCallback(
    (permissionPromise: Promise<LocationPermission>) => {
      const attemptNumber = ++attemptCount.current;
      void locateDevice(location, permissionPromise, (result) => {
        if (attemptNumber === attemptCount.current) setDeviceLocation(result);
      });
    },
    [location],
  );

  useEffect(() => startAttempt(location.getPermission()), [location, startAttempt]);

  const awaitsSettings = ['blocked', 'servicesOff'].includes(deviceLocation.status);
  useEffect(() => {
    if (!awaitsSettings) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startAttempt(location.getPermission());
    });
    return () => subscription.remove();
  }, [awaitsSettings, location, startAttempt]);

  return { deviceLocation, requestLocation: () => startAttempt(location.requestPermission()) };
}
