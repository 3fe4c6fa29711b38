import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DividedList, ListRow } from '../../components/ListRow';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DividedList>
      {DOCUMENT_NAMES.map((name) => (
        <ListRow
          key={name}
          title={t(`help.${name}.title`)}
          description={t(`help.${name}.summary`)}
          onPress={() => navigation.navigate('LegalDocument', { name })}
        />
      ))}
    </DividedList>
  );
}
