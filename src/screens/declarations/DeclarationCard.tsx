import { useTranslation } from 'react-i18next';

import { Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { ValueRow } from '../../components/ListRow';
import { formatInstant } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { formatBenefitNumber } from '../../domain/statements/benefits';
import { spellDigits } from '../../domain/text';
import type { DeclarationRecord } from '../../services/api/generated';
import { describeDeclaredPeriod } from '../../services/describeStatement';
import { BenefitStatusBadge } from './BenefitStatusBadge';
import { ShareDeclarationButton } from './ShareDeclarationButton';
import { VerificationCode } from './VerificationCode';

export function DeclarationCard({ declaration }: { declaration: DeclarationRecord }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="xs">
        <Heading>{declaration.benefitKind}</Heading>
        <Row spreads>
          <Caption>
            {t('declarations.issuedOn', { date: formatInstant(declaration.issuedAt) })}
          </Caption>
          <BenefitStatusBadge isActive={declaration.benefitActive} />
        </Row>
      </Column>
      <Column gap="sm">
        <ValueRow
          label={t('declarations.benefitNumber')}
          value={formatBenefitNumber(declaration.benefitNumber)}
          spokenValue={spellDigits(declaration.benefitNumber)}
        />
        <ValueRow label={t('declarations.period')} value={describeDeclaredPeriod(declaration)} />
        <ValueRow
          label={t('declarations.monthlyAmount')}
          value={formatMoney(declaration.monthlyAmount)}
        />
      </Column>
      <VerificationCode code={declaration.verificationCode} />
      <ShareDeclarationButton variant="outlined" declaration={declaration} />
    </Card>
  );
}
