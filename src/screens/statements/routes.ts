import type { RouteTable } from '../../navigation/routeTable';
import type { StatementType } from '../../services/api/generated';
import { StatementsScreen } from './StatementsScreen';

export type StatementsParams = {
  Statements: { type?: StatementType; benefitId?: string } | undefined;
};

export const statementsRoutes: RouteTable<StatementsParams> = {
  Statements: { component: StatementsScreen, path: 'statements' },
};
