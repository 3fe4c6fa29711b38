import { useTranslation } from 'react-i18next';

import { Select } from '../../components/form/Select';
import { formatBenefit } from '../../domain/statements/benefits';
import { listYears } from '../../domain/statements/references';
import type { BenefitRecord, ReferenceRange, StatementType } from '../../services/api/generated';
import { MonthRangePicker } from './MonthRangePicker';

interface StatementFiltersProps {
  type: StatementType;
  benefits: BenefitRecord[];
  benefit: BenefitRecord;
  range: ReferenceRange | null | undefined;
  availableRange: ReferenceRange | null | undefined;
  onBenefitChange: (benefitId: string) => void;
  onRangeChange: (range: ReferenceRange) => void;
}

export function StatementFilters({
  type,
  benefits,
  benefit,
  range,
  availableRange,
  onBenefitChange,
  onRangeChange,
}: StatementFiltersProps) {
  const { t } = useTranslation();
  return (
    <>
      {benefits.length > 1 && (
        <Select
          label={t('statements.benefit')}
          options={benefits.map((option) => ({ value: option.id, label: formatBenefit(option) }))}
          value={benefit.id}
          onChange={(benefitId) => benefitId && onBenefitChange(benefitId)}
        />
      )}
      {type === 'benefit_payment' && range && availableRange && (
        <MonthRangePicker range={range} availableRange={availableRange} onChange={onRangeChange} />
      )}
      {type === 'income_tax' && range && availableRange && (
        <Select
          icon="event"
          label={t('statements.incomeTax.year')}
          options={listYears(availableRange).map((year) => ({ value: year, label: year }))}
          value={range.last}
          onChange={(year) => year && onRangeChange({ first: year, last: year })}
        />
      )}
    </>
  );
}
