import { TabScreen } from '../TabScreen';

export function MyRequestsScreen() {
  return <TabScreen title="MyRequests" />;
}
