import type { RouteTable } from '../../navigation/routeTable';
import { OmbudsmanScreen } from './OmbudsmanScreen';
import { OmbudsmanDetailScreen } from './OmbudsmanDetailScreen';

export type OmbudsmanParams = {
  Ombudsman: undefined;
  OmbudsmanDetail: { messageId: string };
};

export const ombudsmanRoutes: RouteTable<OmbudsmanParams> = {
  Ombudsman: { component: OmbudsmanScreen, path: 'ombudsman' },
  OmbudsmanDetail: { component: OmbudsmanDetailScreen, path: 'ombudsman/messages/:messageId' },
};
