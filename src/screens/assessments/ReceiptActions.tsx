import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button } from '../../components/Button';
import { showToast } from '../../components/ToastHost';
import { useAdapters } from '../../platform/environment';
import type { AppointmentView } from '../../services/api/generated';
import { buildCalendarEvent, buildReceipt } from './receipt';

export function ReceiptActions({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const { calendar } = useAdapters();

  const addToCalendar = async () => {
    const result = await calendar
      .openEventEditor(buildCalendarEvent(appointment))
      .catch(() => showToast({ tone: 'danger', title: t('assessments.detail.calendarFailed') }));
    if (result === 'saved') {
      showToast({ tone: 'success', title: t('assessments.detail.calendarSaved') });
    } else if (result === 'denied') {
      showToast({
        tone: 'info',
        title: t('assessments.detail.calendarDenied'),
        message: t('assessments.detail.calendarDeniedHint'),
        onPress: Linking.openSettings,
      });
    }
  };

  const shareReceipt = () =>
    Share.share({ message: buildReceipt(appointment) }).catch(() =>
      showToast({ tone: 'danger', title: t('assessments.detail.shareFailed') }),
    );

  return (
    <>
      <Button icon="event" label={t('assessments.detail.addToCalendar')} onPress={addToCalendar} />
      <Button
        variant="outlined"
        icon="share"
        label={t('assessments.detail.share')}
        onPress={shareReceipt}
      />
    </>
  );
}
