import type { RouteTable } from '../../navigation/routeTable';
import { ForgotPasswordScreen } from './passwordReset/ForgotPasswordScreen';
import { AgencyCodeScreen } from './registration/AgencyCodeScreen';
import { RegisterScreen } from './registration/RegisterScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AccessParams = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
  AgencyCode: undefined;
  ForgotPassword: { identifier: string };
};

export const accessRoutes: RouteTable<AccessParams> = {
  Welcome: { component: WelcomeScreen, path: 'welcome' },
  SignIn: { component: SignInScreen, path: 'sign-in' },
  Register: { component: RegisterScreen, path: 'register' },
  AgencyCode: { component: AgencyCodeScreen, path: 'agency-code' },
  // No deep link: its parameter is personal data.
  ForgotPassword: { component: ForgotPasswordScreen },
};
