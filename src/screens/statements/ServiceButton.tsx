import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

const SERVICE_BUTTONS = {
  correct_employment_record: { icon: 'edit', labelKey: 'statements.contributions.correct' },
  loan_block: { icon: 'block', labelKey: 'statements.loans.block' },
} as const;

/** Opens the request form of the service that goes with a statement. */
export function ServiceButton({ serviceCode }: { serviceCode: keyof typeof SERVICE_BUTTONS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, labelKey } = SERVICE_BUTTONS[serviceCode];
  return (
    <Button
      variant="outlined"
      icon={icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate('RequestForm', { serviceCode })}
    />
  );
}
