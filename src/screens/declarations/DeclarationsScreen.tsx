import { Screen } from '../../components/Screen';

export function DeclarationsScreen() {
  return <Screen title="Declarations" />;
}
