import type { RouteTable } from '../../navigation/routeTable';
import { SecurityScreen } from './SecurityScreen';

export type SecurityParams = {
  Security: undefined;
};

export const securityRoutes: RouteTable<SecurityParams> = {
  Security: { component: SecurityScreen, path: 'security' },
};
