import type { RouteTable } from '../../navigation/routeTable';
import { BranchDetailScreen } from './BranchDetailScreen';
import { BranchesScreen } from './BranchesScreen';

export type BranchesParams = {
  Branches: undefined;
  BranchDetail: { branchId: string };
};

export const branchesRoutes: RouteTable<BranchesParams> = {
  Branches: { component: BranchesScreen, path: 'branches' },
  BranchDetail: { component: BranchDetailScreen, path: 'branches/:branchId' },
};
