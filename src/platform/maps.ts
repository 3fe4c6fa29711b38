import type { ComponentType } from 'react';

import type { Coordinates } from '../domain/distance';

export interface BranchMapProps {
  branch: Coordinates & { name: string };
}

export interface Maps {
  /** A map with one marker, which fills its parent. Absent where no map can be drawn. */
  BranchMap?: ComponentType<BranchMapProps>;
}
