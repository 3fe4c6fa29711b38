import type { Location } from '../location';

export function createLocation(): Location {
  return {};
}
