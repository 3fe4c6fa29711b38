import { Screen } from '../../components/Screen';

export function LegalDocumentScreen() {
  return <Screen title="LegalDocument" />;
}
