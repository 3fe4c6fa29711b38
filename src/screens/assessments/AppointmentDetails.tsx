import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { getPhase } from '../../domain/appointments';
import { DATE_PATTERNS } from '../../domain/dates';
import { formatProtocol } from '../../domain/text';
import type { AppointmentView } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';
import { DirectionsButton } from '../branches/DirectionsButton';
import { formatAddress } from '../branches/formatAddress';
import { AppointmentBadge, AppointmentNotice } from './AppointmentStatus';
import { ChangeBookingCard } from './ChangeBookingCard';
import { describeDay, formatLocalTime } from './describeStart';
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
        <Row spreads>
          <AppText variant="display" color="heading">
            {formatLocalTime(appointment)}
          </AppText>
          <AppointmentBadge appointment={appointment} />
        </Row>
        <Column gap="none">
          <AppText variant="section">
            {describeDay(appointment.localDate, DATE_PATTERNS.long)}
          </AppText>
          <Caption>{t('assessments.detail.localTime')}</Caption>
        </Column>
        <AppointmentNotice appointment={appointment} />
        {isUpcoming && <ReceiptActions appointment={appointment} />}
      </Card>
      <Card title={t('assessments.detail.where')}>
        <ListRow
          icon="location-on"
          title={branch.name}
          description={formatAddress(branch)}
          onPress={() => navigation.navigate('BranchDetail', { branchId: branch.id })}
        />
        {appointment.status === 'booked' && <DirectionsButton branch={branch} variant="outlined" />}
      </Card>
      {isUpcoming && <WhatToBringCard />}
      {isUpcoming && <ChangeBookingCard appointment={appointment} />}
      <Card>
        <ListRow
          icon="description"
          title={appointment.serviceName}
          description={t('common.protocol.label', { number: formatProtocol(protocol) })}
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
