import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DividedList, ListRow } from '../../components/ListRow';

const DOCUMENTS = [
  { name: 'terms', icon: 'description' },
  { name: 'privacy', icon: 'privacy-tip' },
] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DividedList>
      {DOCUMENTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`help.${name}.title`)}
          description={t(`help.${name}.summary`)}
          onPress={() => navigation.navigate('LegalDocument', { name })}
        />
      ))}
    </DividedList>
  );
}
