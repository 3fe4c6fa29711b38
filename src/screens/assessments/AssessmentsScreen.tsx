import { Screen } from '../../components/Screen';

export function AssessmentsScreen() {
  return <Screen title="Assessments" />;
}
