import type { RouteTable } from '../../navigation/routeTable';
import { BranchesScreen } from './BranchesScreen';

export type BranchesParams = {
  Branches: undefined;
};

export const branchesRoutes: RouteTable<BranchesParams> = {
  Branches: { component: BranchesScreen, path: 'branches' },
};
