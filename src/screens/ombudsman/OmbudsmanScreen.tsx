import { Screen } from '../../components/Screen';

export function OmbudsmanScreen() {
  return <Screen title="Ombudsman" />;
}
