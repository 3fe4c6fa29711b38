import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { countDaysBetween, DATE_PATTERNS, formatDate } from '../../../domain/dates';
import type { DenialView, RequestDetail, RequirementView } from '../../../services/api/generated';
import { getToday } from '../../../services/clock';
import type { Tone } from '../../../theme';
import { REQUEST_STATUS_BADGES } from '../requestStatus';
import { findCurrentMove } from './timelineSteps';

const APPEAL_SERVICE_CODE = 'appeal';

/** Where the request stands, and what the user has to do about it. */
export function StatusNotice({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { id, status, events, requirement, denial } = request;
  // RequestAssessmentCard shows the booking in its place.
  if (status === 'assessment_scheduled') {
    return null;
  }

  const { tone, icon } = REQUEST_STATUS_BADGES[status];
  const hasMessage = status === 'submitted' || status === 'in_analysis' || status === 'cancelled';
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={t(`requests.detail.notice.${status}`)}
      message={hasMessage ? t(`requests.detail.noticeMessage.${status}`) : undefined}
    >
      {requirement && <Requirement requestId={id} requirement={requirement} />}
      {status === 'approved' && (
        <AgencyMessage tone="success">{findCurrentMove(events)?.message}</AgencyMessage>
      )}
      {denial && <Denial requestId={id} denial={denial} />}
    </Notice>
  );
}

function Requirement(props: { requestId: string; requirement: RequirementView }) {
  const { requestId, requirement } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AgencyMessage tone="warning">{requirement.message}</AgencyMessage>
      <Deadline kind="requirement" tone="warning" dueDate={requirement.dueDate} />
      <Button
        icon="add-a-photo"
        label={t('requests.documents.title')}
        onPress={() => navigation.navigate('SendDocuments', { requestId })}
      />
    </>
  );
}

function Denial({ requestId, denial }: { requestId: string; denial: DenialView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason, appealDueDate, appealRequestId } = denial;
  const openAppealForm = () =>
    navigation.navigate('RequestForm', {
      serviceCode: APPEAL_SERVICE_CODE,
      appealedRequestId: requestId,
    });
  const showAppeal = () =>
    navigation.dispatch(StackActions.push('RequestDetail', { requestId: appealRequestId }));

  return (
    <>
      <AgencyMessage tone="danger">{reason}</AgencyMessage>
      {appealRequestId ? (
        <Button icon="gavel" label={t('requests.detail.showAppeal')} onPress={showAppeal} />
      ) : (
        <>
          <Deadline kind="appeal" tone="danger" dueDate={appealDueDate} />
          <Button icon="gavel" label={t('requests.detail.appeal')} onPress={openAppealForm} />
        </>
      )}
    </>
  );
}

function AgencyMessage({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return children ? <AppText tone={tone}>{children}</AppText> : null;
}

function Deadline(props: { kind: 'requirement' | 'appeal'; tone: Tone; dueDate: string }) {
  const { kind, tone, dueDate } = props;
  const { t } = useTranslation();
  const count = countDaysBetween(getToday(), dueDate);
  return (
    <AppText variant="bodyBold" tone={tone}>
      {count < 0
        ? t(`requests.detail.${kind}Overdue`, { date: formatDate(dueDate) })
        : t('requests.detail.deadline', {
            label: t(`requests.detail.${kind}Deadline`),
            date: formatDate(dueDate, DATE_PATTERNS.dayMonth),
            count,
          })}
    </AppText>
  );
}
