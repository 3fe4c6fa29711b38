import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { HelpLineButton } from '../../components/HelpLineButton';
import { showToast } from '../../components/ToastHost';
import { convertToBranchTime, formatLocalTime, isChangeable } from '../../domain/appointments';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { cacheAppointment } from '../../services/api/appointments';
import { getProblem } from '../../services/api/failure';
import { type AppointmentView, useCancelAppointmentMutation } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';
import { useAppDispatch, useIsOnline } from '../../store/hooks';

/** Reschedule and cancel, or the help line once the deadline has passed. */
export function ChangeBookingCard({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [cancelAppointment, cancellation] = useCancelAppointmentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: appointmentId, requestId, serviceName, branch } = appointment;

  const confirmCancellation = async () => {
    setIsConfirming(false);
    const { data: cancelledAppointment } = await cancelAppointment({ appointmentId });
    if (cancelledAppointment) {
      dispatch(cacheAppointment(cancelledAppointment));
      showToast({ tone: 'success', title: t('assessments.detail.cancelled') });
    }
  };

  const wasRefusedAsLate = getProblem(cancellation.error)?.code === 'change_deadline_passed';
  if (wasRefusedAsLate || !isChangeable(appointment, getCurrentTime())) {
    return (
      <Card title={t('assessments.detail.changeTitle')}>
        <AppText>{t('assessments.detail.changeClosed')}</AppText>
        <HelpLineButton variant="outlined" />
      </Card>
    );
  }

  const deadline = convertToBranchTime(appointment.changeDeadline, appointment);
  return (
    <Card title={t('assessments.detail.changeTitle')}>
      <AppText>
        {t('assessments.detail.changeUntil', {
          date: formatDate(deadline.localDate, DATE_PATTERNS.dayMonth),
          time: formatLocalTime(deadline),
        })}
      </AppText>
      {isOnline && (
        <Button
          variant="outlined"
          icon="edit-calendar"
          label={t('assessments.detail.reschedule')}
          onPress={() =>
            navigation.navigate('AssessmentTime', { requestId, serviceName, appointmentId, branch })
          }
        />
      )}
      <SubmitButton
        variant="danger"
        mutation={cancellation}
        label={t('assessments.detail.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="event-busy"
          title={t('assessments.detail.cancelTitle')}
          message={t('assessments.detail.cancelMessage')}
          dismissLabel={t('assessments.detail.keep')}
          confirmLabel={t('assessments.detail.confirmCancel')}
          onDismiss={() => setIsConfirming(false)}
          onConfirm={confirmCancellation}
        />
      )}
    </Card>
  );
}
