import { Screen } from '../../components/Screen';

export function RequestFormScreen() {
  return <Screen title="RequestForm" />;
}
