import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import type { ServiceTypeView } from '../../services/api/generated';
import type { ServiceEstimate } from './serviceEstimates';
import type { RetirementRecord } from './useRetirementRecord';

interface EligibilityNoticesProps {
  record: RetirementRecord;
  option: ServiceEstimate<ServiceTypeView>;
  earliestOption: ServiceEstimate<ServiceTypeView> | undefined;
}

/** Warns that an application for `option` is likely to be denied. It renders nothing otherwise. */
export function EligibilityNotices({ record, option, earliestOption }: EligibilityNoticesProps) {
  const { t } = useTranslation();
  if (record.isRetired) {
    return (
      <Notice
        tone="warning"
        icon="warning"
        title={t('retirement.retired.title')}
        message={t('retirement.application.retiredMessage')}
      />
    );
  }
  const eligibleDate = option.estimate?.eligibleDate;
  if (eligibleDate === record.today) {
    return null;
  }

  const earliestDate = earliestOption?.estimate?.eligibleDate;
  return (
    <>
      <Notice
        tone="warning"
        icon="warning"
        title={t('retirement.application.notEligibleTitle')}
        message={t('retirement.application.notEligibleMessage')}
      />
      {earliestDate !== undefined && earliestDate !== eligibleDate && (
        <Notice
          tone="info"
          icon="lightbulb"
          title={t('retirement.application.earlierService', {
            service: earliestOption?.service.name,
          })}
          message={
            earliestDate === record.today
              ? t('retirement.rules.met')
              : t('retirement.card.estimate', {
                  date: formatDate(earliestDate, DATE_PATTERNS.long),
                })
          }
        />
      )}
    </>
  );
}
