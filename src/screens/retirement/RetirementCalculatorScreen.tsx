import { Screen } from '../../components/Screen';

export function RetirementCalculatorScreen() {
  return <Screen title="RetirementCalculator" />;
}
