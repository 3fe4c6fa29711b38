import type { RouteTable } from '../../navigation/routeTable';
import { DeclarationsScreen } from './DeclarationsScreen';

export type DeclarationsParams = {
  Declarations: undefined;
};

export const declarationsRoutes: RouteTable<DeclarationsParams> = {
  Declarations: { component: DeclarationsScreen, path: 'declarations' },
};
