export interface Coordinates {
  lat: number;
  lng: number;
}

export type WithDistance<Branch> = Branch & { distanceKm: number };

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

export function sortByDistance<Branch extends Coordinates>(
  branches: readonly Branch[],
  origin: Coordinates,
): WithDistance<Branch>[] {
  return branches
    .map((branch) => ({ ...branch, distanceKm: measureDistanceKm(origin, branch) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

function findNearestBranch<Branch extends Coordinates>(
  branches: readonly Branch[],
  origin: Coordinates,
): Branch | undefined {
  const distances = branches.map((branch) => measureDistanceKm(origin, branch));
  return branches[
    distances.indexOf(distances.reduce((first, second) => Math.min(first, second), Infinity))
  ];
}

/**
 * Returns the branches within NEARBY_RANGE_KM of `origin`, nearest first. If there are none, returns
 * the nearest 5 of `fallbackState`: the origin's state if it has a branch, else the nearest branch's.
 */
export function findNearbyBranches<Branch extends Coordinates & { state: string }>(
  branches: readonly Branch[],
  origin: Coordinates & { state?: Branch['state'] },
): { branches: WithDistance<Branch>[]; fallbackState?: Branch['state'] } {
  const branchesInRange = branches.filter(
    (branch) => measureDistanceKm(origin, branch) <= NEARBY_RANGE_KM,
  );
  if (branchesInRange.length > 0) {
    return { branches: sortByDistance(branchesInRange, origin) };
  }
  const hasBranchInState = branches.some(({ state }) => state === origin.state);
  const fallbackState = hasBranchInState
    ? origin.state
    : findNearestBranch(branches, origin)?.state;
  const branchesInState = branches.filter(({ state }) => state === fallbackState);
  return {
    branches: sortByDistance(branchesInState, origin).slice(0, FALLBACK_COUNT),
    fallbackState,
  };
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
