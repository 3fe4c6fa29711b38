import { Screen } from '../../components/Screen';

export function RequestDetailScreen() {
  return <Screen title="RequestDetail" />;
}
