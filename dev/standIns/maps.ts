import type { Maps } from '../../src/platform/maps';

export function createMaps(): Maps {
  return {};
}
