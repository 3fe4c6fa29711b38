import type { RouteTable } from '../../navigation/routeTable';
import { OmbudsmanDetailScreen } from './OmbudsmanDetailScreen';
import { OmbudsmanFormScreen } from './OmbudsmanFormScreen';
import { OmbudsmanScreen } from './OmbudsmanScreen';

export type OmbudsmanParams = {
  Ombudsman: undefined;
  OmbudsmanForm: undefined;
  OmbudsmanDetail: { messageId: string };
};

export const ombudsmanRoutes: RouteTable<OmbudsmanParams> = {
  Ombudsman: { component: OmbudsmanScreen, path: 'ombudsman' },
  OmbudsmanForm: { component: OmbudsmanFormScreen, path: 'ombudsman/new' },
  OmbudsmanDetail: { component: OmbudsmanDetailScreen, path: 'ombudsman/messages/:messageId' },
};
