import type { RouteTable } from '../../navigation/routeTable';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { EnableBiometricsScreen } from './EnableBiometricsScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { SecurityScreen } from './SecurityScreen';

export type SecurityParams = {
  Security: undefined;
  ChangePassword: undefined;
  EnableBiometrics: undefined;
  ExportData: undefined;
  CloseAccount: undefined;
};

// No link opens a password prompt, so a scammer's message cannot lead straight to one.
export const securityRoutes: RouteTable<SecurityParams> = {
  Security: { component: SecurityScreen, path: 'security' },
  ChangePassword: { component: ChangePasswordScreen },
  EnableBiometrics: { component: EnableBiometricsScreen },
  ExportData: { component: ExportDataScreen },
  CloseAccount: { component: CloseAccountScreen },
};
