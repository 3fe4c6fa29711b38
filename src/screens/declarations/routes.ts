import type { RouteTable } from '../../navigation/routeTable';
import { DeclarationFormScreen } from './DeclarationFormScreen';
import { DeclarationsScreen } from './DeclarationsScreen';

export type DeclarationsParams = {
  Declarations: undefined;
  DeclarationForm: undefined;
};

export const declarationsRoutes: RouteTable<DeclarationsParams> = {
  Declarations: { component: DeclarationsScreen, path: 'declarations' },
  DeclarationForm: { component: DeclarationFormScreen, path: 'declarations/new' },
};
