import { Screen } from '../../components/Screen';

export function RetirementApplicationScreen() {
  return <Screen title="RetirementApplication" />;
}
