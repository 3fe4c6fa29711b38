import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useConfig } from '../../platform/environment';

export function LegalDocumentScreen({ route }: RouteProps<'LegalDocument'>) {
  const { t } = useTranslation();
  const number = useConfig().helpLineNumber;
  // A deep link may carry any name.
  const name = route.params.name === 'privacy' ? 'privacy' : 'terms';
  const sections = t(`help.${name}.sections`, { returnObjects: true, number });
  return (
    <Screen title={t(`help.${name}.title`)} subtitle={t(`help.${name}.summary`)}>
      {sections.map(({ title, text }) => (
        <Card key={title} title={title}>
          {text.split('\n\n').map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
