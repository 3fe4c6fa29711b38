import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { formatLocalTime, getPhase } from '../../domain/appointments';
import { DATE_PATTERNS } from '../../domain/dates';
import type { AppointmentView } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';
import { DirectionsButton } from '../branches/DirectionsButton';
import { formatCity } from '../branches/formatAddress';
import { RequestRow } from '../requests/RequestRow';
import { AppointmentBadge, AppointmentNotice } from './AppointmentStatus';
import { ChangeBookingCard } from './ChangeBookingCard';
import { describeDay } from './describeStart';
import { ITEMS_TO_BRING } from './receipt';
import { ReceiptActions } from './ReceiptActions';

export function AppointmentDetails({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, requestId, protocol } = appointment;
  const isUpcoming = getPhase(appointment, getCurrentTime()) === 'upcoming';

  return (
    <>
      <Card>
        <Column gap="xs">
          <Heading>{describeDay(appointment.localDate, DATE_PATTERNS.long)}</Heading>
          <Row spreads>
            <AppText variant="display" color="heading">
              {formatLocalTime(appointment)}
            </AppText>
            <AppointmentBadge appointment={appointment} />
          </Row>
          <Caption>{t('assessments.detail.localTime')}</Caption>
        </Column>
        <AppointmentNotice appointment={appointment} />
        {isUpcoming && <ReceiptActions appointment={appointment} />}
      </Card>
      <Card title={t('assessments.detail.where')}>
        <ListRow
          icon="location-on"
          title={branch.name}
          description={`${branch.address}\n${formatCity(branch)}`}
          onPress={() => navigation.navigate('BranchDetail', { branchId: branch.id })}
        />
        {appointment.status === 'booked' && <DirectionsButton branch={branch} variant="outlined" />}
      </Card>
      {isUpcoming && <WhatToBringCard />}
      {isUpcoming && <ChangeBookingCard appointment={appointment} />}
      <Card title={t('assessments.detail.request')}>
        <RequestRow
          serviceName={appointment.serviceName}
          protocol={protocol}
          onPress={() => navigation.navigate('RequestDetail', { requestId }, { pop: true })}
        />
      </Card>
    </>
  );
}

function WhatToBringCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('assessments.detail.whatToBring')}>
      {ITEMS_TO_BRING.map((item) => (
        <Row key={item}>
          <Icon name="check" tone="success" />
          <Column fills>
            <AppText>{t(`assessments.detail.items.${item}`)}</AppText>
          </Column>
        </Row>
      ))}
      <Caption>{t('assessments.detail.arriveEarly')}</Caption>
    </Card>
  );
}
