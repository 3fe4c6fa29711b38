import { useTranslation } from 'react-i18next';

import { HelpLineButton } from '../../components/HelpLineButton';
import type { IconName } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import type { StatementType } from '../../services/api/generated';
import { ServiceButton } from './ServiceButton';

/** A type with no entries at all, or a chosen range with none. */
type EmptyCase = StatementType | 'range';

const ICONS: Record<EmptyCase, IconName> = {
  benefit_payment: 'payments',
  income_tax: 'request-quote',
  contribution: 'work-history',
  payroll_loan: 'account-balance',
  range: 'event-busy',
};

interface EmptyStatementProps {
  emptyCase: EmptyCase;
  hasBenefit: boolean;
}

export function EmptyStatement({ emptyCase, hasBenefit }: EmptyStatementProps) {
  const { t } = useTranslation();
  return (
    <MessageView
      icon={ICONS[emptyCase]}
      title={t(`statements.empty.${emptyCase}.title`)}
      message={t(`statements.empty.${emptyCase}.message`)}
    >
      {emptyCase === 'contribution' && <ServiceButton serviceCode="correct_employment_record" />}
      {emptyCase === 'payroll_loan' && hasBenefit && <ServiceButton serviceCode="loan_block" />}
      {emptyCase !== 'range' && <HelpLineButton />}
    </MessageView>
  );
}
