import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { type AppointmentPhase, getPhase } from '../../domain/appointments';
import type { AppointmentView } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';

type Appearance = Pick<BadgeProps, 'tone' | 'icon'>;

const PHASE_APPEARANCES: Record<AppointmentPhase, Appearance> = {
  upcoming: { tone: 'info', icon: 'event' },
  awaitingOutcome: { tone: 'neutral', icon: 'hourglass-empty' },
  attended: { tone: 'success', icon: 'check-circle' },
  missed: { tone: 'warning', icon: 'event-busy' },
  cancelled: { tone: 'neutral', icon: 'block' },
};

const NOTICE_APPEARANCES = {
  rescheduledByAgency: { tone: 'warning', icon: 'edit-calendar' },
  cancelledByAgency: { tone: 'warning', icon: 'event-busy' },
  cancelledByUser: PHASE_APPEARANCES.cancelled,
  awaitingOutcome: PHASE_APPEARANCES.awaitingOutcome,
  attended: PHASE_APPEARANCES.attended,
  missed: PHASE_APPEARANCES.missed,
} satisfies Record<string, Appearance>;

function getNoticeKind(appointment: AppointmentView): keyof typeof NOTICE_APPEARANCES | undefined {
  const phase = getPhase(appointment, getCurrentTime());
  const isByAgency = appointment.changedBy !== null && appointment.changedBy !== 'user';
  if (phase === 'upcoming') return isByAgency ? 'rescheduledByAgency' : undefined;
  if (phase === 'cancelled') return isByAgency ? 'cancelledByAgency' : 'cancelledByUser';
  return phase;
}

export function AppointmentBadge({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const phase = getPhase(appointment, getCurrentTime());
  return <Badge {...PHASE_APPEARANCES[phase]} label={t(`assessments.phase.${phase}`)} />;
}

/** Says what became of a booking. One that stands as the user left it has no notice. */
export function AppointmentNotice({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const kind = getNoticeKind(appointment);
  if (!kind) return null;

  const isAgencyChange = kind === 'rescheduledByAgency' || kind === 'cancelledByAgency';
  return (
    <>
      <Notice
        {...NOTICE_APPEARANCES[kind]}
        title={t(`assessments.notice.${kind}.title`)}
        message={t(`assessments.notice.${kind}.message`)}
      />
      {isAgencyChange && appointment.changeMessage !== null && (
        <AppText>{t('assessments.notice.reason', { reason: appointment.changeMessage })}</AppText>
      )}
    </>
  );
}
