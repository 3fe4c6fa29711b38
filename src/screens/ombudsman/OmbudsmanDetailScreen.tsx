import { Screen } from '../../components/Screen';

export function OmbudsmanDetailScreen() {
  return <Screen title="OmbudsmanDetail" />;
}
