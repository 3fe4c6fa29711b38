import type { Location } from '../../src/platform/location';

export function createLocation(): Location {
  return {};
}
