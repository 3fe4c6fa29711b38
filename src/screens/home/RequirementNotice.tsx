import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import type { RequestSummary } from '../../services/api/generated';
import { getToday } from '../../services/clock';

export function RequirementNotice({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, serviceName, requirementDueDate: dueDate } = request;
  if (!dueDate) {
    return null;
  }

  const date = formatDate(dueDate, DATE_PATTERNS.dayMonth);
  return (
    <Notice
      tone="warning"
      icon="upload-file"
      title={t('home.requirement.title')}
      message={t(dueDate < getToday() ? 'home.requirement.overdue' : 'home.requirement.dueDate', {
        serviceName,
        date,
      })}
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
    />
  );
}
