import type { RouteTable } from '../../navigation/routeTable';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AccessParams = {
  Welcome: undefined;
  SignIn: { login?: string } | undefined;
};

export const accessRoutes: RouteTable<AccessParams> = {
  Welcome: { component: WelcomeScreen, path: 'welcome' },
  SignIn: { component: SignInScreen, path: 'sign-in' },
};
