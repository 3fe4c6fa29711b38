import { findNearbyBranches, formatDistance, measureDistanceKm } from './distance';

/** One degree of latitude is 111.2 km. */
function buildBranch(lat: number, state = 'MG') {
  return { lat, lng: 0, state };
}

const ORIGIN = { lat: 0, lng: 0 };

it('measures São Paulo to Rio de Janeiro', () => {
  const distanceKm = measureDistanceKm(
    { lat: -23.5505, lng: -46.6333 },
    { lat: -22.9068, lng: -43.1729 },
  );

  expect(distanceKm).toBeCloseTo(360.7, 0);
});

it('lists the branches within 100 km of any state, nearest first', () => {
  const branches = [buildBranch(0.89), buildBranch(0.91), buildBranch(0.1, 'SP')];

  const nearby = findNearbyBranches(branches, { ...ORIGIN, state: 'MG' });

  expect(nearby.branches.map(({ lat }) => lat)).toEqual([0.1, 0.89]);
  expect(nearby.fallbackState).toBeUndefined();
});

it("falls back to the nearest 5 of the origin's state", () => {
  const branches = [buildBranch(1, 'SP'), ...[7, 6, 5, 4, 3, 2].map((lat) => buildBranch(lat))];

  const nearby = findNearbyBranches(branches, { ...ORIGIN, state: 'MG' });

  expect(nearby.branches.map(({ lat }) => lat)).toEqual([2, 3, 4, 5, 6]);
});

it.each([undefined, 'RR'])("uses the nearest branch's state when the origin's is %s", (state) => {
  const branches = [buildBranch(2), buildBranch(1, 'SP')];

  expect(findNearbyBranches(branches, { ...ORIGIN, state }).fallbackState).toBe('SP');
});

it.each([
  [0, '0,1 km'],
  [1.24, '1,2 km'],
  [9.96, '10 km'],
  [1234.5, '1.235 km'],
])('formats %d as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
