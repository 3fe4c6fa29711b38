import type { RouteTable } from '../../navigation/routeTable';
import { InboxScreen } from './InboxScreen';

export type InboxParams = {
  Inbox: undefined;
};

export const inboxRoutes: RouteTable<InboxParams> = {
  Inbox: { component: InboxScreen, path: 'inbox' },
};
