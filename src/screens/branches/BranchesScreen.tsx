import { Screen } from '../../components/Screen';

export function BranchesScreen() {
  return <Screen title="Branches" />;
}
