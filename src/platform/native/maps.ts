import type { Maps } from '../maps';

export function createMaps(): Maps {
  return {};
}
