import { TabScreen } from '../TabScreen';

export function ServicesScreen() {
  return <TabScreen title="Services" />;
}
