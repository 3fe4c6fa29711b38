import type { RouteTable } from '../../navigation/routeTable';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: RouteTable<ProfileParams> = {
  Profile: { component: ProfileScreen, path: 'profile' },
};
