import { Screen } from '../../components/Screen';

export function StatementsScreen() {
  return <Screen title="Statements" />;
}
