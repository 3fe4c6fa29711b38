import type { RouteTable } from '../../navigation/routeTable';
import { AddressScreen } from './AddressScreen';
import { EmailScreen } from './EmailScreen';
import { PhoneScreen } from './PhoneScreen';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParams = {
  Profile: undefined;
  ProfileAddress: undefined;
  ProfilePhone: undefined;
  ProfileEmail: undefined;
};

export const profileRoutes: RouteTable<ProfileParams> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  ProfileAddress: { component: AddressScreen, path: 'profile/address' },
  ProfilePhone: { component: PhoneScreen, path: 'profile/phone' },
  ProfileEmail: { component: EmailScreen, path: 'profile/email' },
};
