export interface Coordinates {
  lat: number;
  lng: number;
}

export type WithDistance<Place> = Place & { distanceKm: number };

export const NEARBY_RANGE_KM = 100;

const FALLBACK_COUNT = 5;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function measureDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function sortByDistance<Place extends Coordinates>(
  places: readonly Place[],
  origin: Coordinates,
): WithDistance<Place>[] {
  return places
    .map((place) => ({ ...place, distanceKm: measureDistanceKm(origin, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

function findNearest<Place extends Coordinates>(
  places: readonly Place[],
  origin: Coordinates,
): Place | undefined {
  const distances = places.map((place) => measureDistanceKm(origin, place));
  return places[
    distances.indexOf(distances.reduce((first, second) => Math.min(first, second), Infinity))
  ];
}

/**
 * Returns the places within NEARBY_RANGE_KM of `origin`, nearest first. If there are none, returns
 * the nearest 5 of `fallbackState`: the origin's state if it has a place, else the nearest place's.
 */
export function findNearby<Place extends Coordinates & { state: string }>(
  places: readonly Place[],
  origin: Coordinates & { state?: Place['state'] },
): { places: WithDistance<Place>[]; fallbackState?: Place['state'] } {
  const placesInRange = places.filter(
    (place) => measureDistanceKm(origin, place) <= NEARBY_RANGE_KM,
  );
  if (placesInRange.length > 0) {
    return { places: sortByDistance(placesInRange, origin) };
  }
  const hasPlaceInState = places.some(({ state }) => state === origin.state);
  const fallbackState = hasPlaceInState ? origin.state : findNearest(places, origin)?.state;
  const placesInState = places.filter(({ state }) => state === fallbackState);
  return { places: sortByDistance(placesInState, origin).slice(0, FALLBACK_COUNT), fallbackState };
}

/** "1,2 km" below 10 km, and whole kilometres from there on. */
export function formatDistance(distanceKm: number): string {
  const fractionDigits = distanceKm < 9.95 ? 1 : 0;
  const number = Math.max(distanceKm, 0.1).toLocaleString('pt-BR', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `${number} km`;
}
