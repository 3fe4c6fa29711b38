import { useState } from 'react';

import type { Coordinates } from '../../domain/distance';
import type { StateCode } from '../../services/api/generated';
import type { City } from './cities';
import { useDeviceLocation } from './useDeviceLocation';

export interface CityChoice {
  state?: StateCode;
  city?: City;
}

/** The point that distances are measured from: the city that the user chose, or else the phone. */
export function useSearchOrigin() {
  const { deviceLocation, requestLocation } = useDeviceLocation();
  // Set from the user's first step toward a manual choice, so that a late fix overrides none.
  const [cityChoice, setCityChoice] = useState<CityChoice>();
  const position = deviceLocation.status === 'located' ? deviceLocation.position : undefined;
  const origin: (Coordinates & { state?: StateCode }) | undefined = cityChoice
    ? cityChoice.city
    : position;

  return {
    origin,
    locationStatus: deviceLocation.status,
    cityChoice,
    setCityChoice,
    switchToDeviceLocation: () => {
      setCityChoice(undefined);
      requestLocation();
    },
  };
}

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;
