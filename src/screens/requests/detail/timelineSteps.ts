import type { IconName } from '../../../components/Icon';
import { DATE_PATTERNS, formatInstant, getBrasiliaDate } from '../../../domain/dates';
import { isOpenStatus } from '../../../domain/requests';
import { t } from '../../../i18n';
import type { RequestDetail, RequestEventView } from '../../../services/api/generated';
import { getToday } from '../../../services/clock';
import type { Tone } from '../../../theme';
import { REQUEST_STATUS_BADGES } from '../requestStatus';

export interface TimelineStep {
  id: string;
  tone: Tone;
  icon: IconName;
  title: string;
  description: string;
  message: string | null;
}

const DONE_MARKER = { tone: 'success', icon: 'check' } as const;
const MESSAGE_MARKER = { tone: 'info', icon: 'chat' } as const;

function describeEventTitle({ kind, status }: RequestEventView): string {
  if (kind !== 'status_changed') return t(`requests.timeline.kind.${kind}`);
  return status === 'submitted'
    ? t('requests.timeline.submitted')
    : REQUEST_STATUS_BADGES[status].label;
}

function describeEventOrigin({ at, author }: RequestEventView): string {
  const isThisYear = getBrasiliaDate(at).slice(0, 4) === getToday().slice(0, 4);
  const day = formatInstant(at, isThisYear ? DATE_PATTERNS.dayMonth : DATE_PATTERNS.numeric);
  const time = formatInstant(at, DATE_PATTERNS.time);
  return `${day}, ${time} · ${t(`requests.timeline.author.${author}`)}`;
}

/** The event that gave the request its status. */
export function findCurrentMove(events: RequestEventView[]): RequestEventView | undefined {
  return events.filter(({ kind }) => kind === 'status_changed').at(-1);
}

function buildPastSteps({ status, events, requirement, denial }: RequestDetail): TimelineStep[] {
  const currentMove = findCurrentMove(events);
  return events.map((event) => {
    const isCurrent = event === currentMove && event.status !== 'submitted';
    const pastMarker = event.kind === 'message_added' ? MESSAGE_MARKER : DONE_MARKER;
    const { tone, icon } = isCurrent ? REQUEST_STATUS_BADGES[event.status] : pastMarker;
    const isMessageOnTop =
      isCurrent && (requirement !== null || denial !== null || status === 'approved');
    return {
      id: event.id,
      tone,
      icon,
      title: describeEventTitle(event),
      description: describeEventOrigin(event),
      message: isMessageOnTop ? null : event.message,
    };
  });
}

function buildNextSteps({ status, events, requiresAssessment }: RequestDetail): TimelineStep[] {
  const isAhead = {
    assessment:
      requiresAssessment && events.every((event) => event.status !== 'assessment_scheduled'),
    analysis: status === 'submitted' || status === 'assessment_scheduled',
    decision: true,
  };
  return (['assessment', 'analysis', 'decision'] as const)
    .filter((name) => isOpenStatus(status) && isAhead[name])
    .map((name) => ({
      id: name,
      tone: 'neutral',
      icon: 'more-horiz',
      title: t(`requests.timeline.next.${name}.title`),
      description: t(`requests.timeline.next.${name}.description`),
      message: null,
    }));
}

/** The request's events, then the steps that are still to come. */
export function buildTimelineSteps(request: RequestDetail): TimelineStep[] {
  return [...buildPastSteps(request), ...buildNextSteps(request)];
}
