import type { RouteTable } from '../../navigation/routeTable';
import { StatementsScreen } from './StatementsScreen';

export type StatementsParams = {
  Statements:
    { type?: 'benefit_payment' | 'income_tax' | 'contribution' | 'payroll_loan' } | undefined;
};

export const statementsRoutes: RouteTable<StatementsParams> = {
  Statements: { component: StatementsScreen, path: 'statements' },
};
