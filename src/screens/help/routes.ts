import type { RouteTable } from '../../navigation/routeTable';
import { HelpScreen } from './HelpScreen';
import { LegalDocumentScreen } from './LegalDocumentScreen';

export type HelpParams = {
  Help: undefined;
  LegalDocument: { name: 'terms' | 'privacy' };
};

export const helpRoutes: RouteTable<HelpParams> = {
  Help: { component: HelpScreen, path: 'help' },
  LegalDocument: { component: LegalDocumentScreen, path: 'legal/:name' },
};
