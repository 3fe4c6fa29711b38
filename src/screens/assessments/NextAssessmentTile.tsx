import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatTile } from '../../components/StatTile';
import { formatLocalTime, listUpcoming } from '../../domain/appointments';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { useListAppointmentsQuery } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';

export function NextAssessmentTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: appointments } = useListAppointmentsQuery();
  const [appointment] = listUpcoming(appointments ?? [], getCurrentTime());
  const label = t('assessments.tile.label');

  if (!appointment) {
    return (
      <StatTile
        tone="neutral"
        label={label}
        // Until the list has loaded, "none" might be false.
        value={t(appointments ? 'assessments.tile.none' : 'assessments.tile.unknown')}
        detail={appointments && t('assessments.tile.noneDetail')}
        onPress={() => navigation.navigate('Assessments')}
      />
    );
  }
  return (
    <StatTile
      tone="success"
      label={label}
      value={formatDate(appointment.localDate, DATE_PATTERNS.dayShortMonth)}
      detail={t('assessments.tile.detail', {
        time: formatLocalTime(appointment),
        weekday: formatDate(appointment.localDate, 'EEEE'),
      })}
      onPress={() => navigation.navigate('AssessmentDetail', { appointmentId: appointment.id })}
    />
  );
}
