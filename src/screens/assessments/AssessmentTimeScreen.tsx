import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { HelpLineButton } from '../../components/HelpLineButton';
import { ListRow } from '../../components/ListRow';
import { MessageView } from '../../components/MessageView';
import { Notice } from '../../components/Notice';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { formatLocalTime } from '../../domain/appointments';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { formatDistance } from '../../domain/distance';
import type { RouteProps } from '../../navigation/types';
import { useListFreeDatesQuery } from '../../services/api/appointments';
import { useListAppointmentsQuery } from '../../services/api/generated';
import { describeStart } from './describeStart';
import { SlotPicker } from './SlotPicker';
import { useSlotConfirmation } from './useSlotConfirmation';

export function AssessmentTimeScreen({ navigation, route }: RouteProps<'AssessmentTime'>) {
  const { t } = useTranslation();
  const { requestId, serviceName, appointmentId, branch } = route.params;
  const query = useListFreeDatesQuery({ branchId: branch.id }, { refetchOnMountOrArgChange: true });
  const currentBooking = useListAppointmentsQuery().data?.find(({ id }) => id === appointmentId);
  const { slot, selectSlot, confirmSlot, mutation, wasSlotLost } = useSlotConfirmation(
    requestId,
    appointmentId,
  );
  const changeBranch = () => navigation.popTo('AssessmentBooking', { requestId, appointmentId });

  const confirmLabel = slot
    ? t('assessments.booking.confirm', {
        date: formatDate(slot.localDate, 'dd/MM'),
        time: formatLocalTime(slot),
      })
    : t('assessments.booking.chooseTime');
  const hasFooter = Boolean(query.currentData?.length) || !mutation.isUninitialized;
  const distance = branch.distanceKm === undefined ? '' : ` · ${formatDistance(branch.distanceKm)}`;

  return (
    <Screen
      title={t(appointmentId ? 'assessments.booking.rescheduleTitle' : 'assessments.booking.title')}
      subtitle={serviceName}
      onRefresh={query.refetch}
      footer={
        hasFooter && (
          <SubmitButton
            mutation={mutation}
            icon={slot && 'event-available'}
            label={confirmLabel}
            isDisabled={!slot}
            onPress={confirmSlot}
          />
        )
      }
    >
      {currentBooking?.status === 'booked' && (
        <Notice
          tone="info"
          icon="event"
          title={describeStart(currentBooking, DATE_PATTERNS.dayMonth)}
          message={t('assessments.booking.currentBooking')}
        />
      )}
      <Card>
        <ListRow
          icon="location-on"
          title={branch.name}
          description={`${branch.city}${distance}`}
          accessibilityLabel={t('assessments.booking.changeBranch', { name: branch.name })}
          trailing={
            <AppText variant="bodyBold" color="primary" isSizeCapped>
              {t('assessments.booking.change')}
            </AppText>
          }
          onPress={changeBranch}
        />
      </Card>
      <QueryStateView query={query}>
        {(freeDates) =>
          freeDates[0] ? (
            <SlotPicker
              branchId={branch.id}
              freeDates={freeDates}
              initialDate={freeDates[0]}
              wasSlotLost={wasSlotLost}
              slot={slot}
              onChange={selectSlot}
            />
          ) : (
            <MessageView
              icon="event-busy"
              title={t('assessments.booking.noSlotsTitle')}
              message={t('assessments.booking.noSlotsAtBranch')}
            >
              <Button label={t('assessments.booking.chooseOtherBranch')} onPress={changeBranch} />
              <HelpLineButton />
            </MessageView>
          )
        }
      </QueryStateView>
    </Screen>
  );
}
