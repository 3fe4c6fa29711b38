/** Builds the in-memory API's requests, and changes them as an operator would. */
import type {
  RequestDetail,
  RequestEventView,
  RequestPhotoView,
  RequestStatus,
} from '../../src/services/api/generated';
import { generateId, getRelativeDate, getRelativeInstant } from './support';

const DEADLINE_DAY_COUNT = 30;

export function buildPhoto(label: string | null, uploadId = generateId()): RequestPhotoView {
  return { uploadId, fieldKey: null, label, sentAt: getRelativeInstant(0), replacedAt: null };
}

export function buildRequest(overrides: Partial<RequestDetail> = {}): RequestDetail {
  const { createdAt = getRelativeInstant(-6) } = overrides;
  return {
    id: generateId(),
    protocol: '202700014821',
    serviceTypeId: generateId(),
    serviceCode: 'death_pension',
    serviceName: 'Pensão por morte',
    serviceCategory: 'benefits',
    requiresAssessment: false,
    status: 'submitted',
    contactPreference: 'app',
    requirementDueDate: null,
    requirement: null,
    denial: null,
    events: [
      {
        id: generateId(),
        kind: 'status_changed',
        status: 'submitted',
        message: null,
        author: 'user',
        at: createdAt,
      },
    ],
    answers: [],
    attachments: [],
    periodReview: null,
    appealedRequest: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

type EventOptions = Partial<Pick<RequestEventView, 'kind' | 'author' | 'message'>> & {
  /** Days from now. */
  dayOffset?: number;
};

export function addEvent(request: RequestDetail, options: EventOptions): void {
  const { kind = 'status_changed', author = 'operator', message = null, dayOffset = 0 } = options;
  const at = getRelativeInstant(dayOffset);
  request.events.push({ id: generateId(), kind, status: request.status, author, message, at });
  request.updatedAt = at;
}

export function moveRequest(
  request: RequestDetail,
  status: RequestStatus,
  options: EventOptions = {},
): RequestDetail {
  const { message = null, dayOffset = 0 } = options;
  const dueDate = getRelativeDate(dayOffset + DEADLINE_DAY_COUNT);
  request.status = status;
  request.requirement = status === 'pending_requirement' ? { message, dueDate } : null;
  request.requirementDueDate = request.requirement && dueDate;
  request.denial =
    status === 'denied' ? { reason: message, appealDueDate: dueDate, appealRequestId: null } : null;
  addEvent(request, options);
  return request;
}

export function buildPendingRequest(): RequestDetail {
  const request = buildRequest({
    answers: (
      [
        ['deceasedName', 'Nome completo de quem faleceu', 'plain', 'Otávio Nogueira', null],
        ['deceasedCpf', 'CPF de quem faleceu', 'cpf', '01234567890', null],
        ['deathDate', 'Data do falecimento', 'date', getRelativeDate(-40), null],
        ['relationship', 'O que você é dessa pessoa?', 'choice', 'spouse', 'Esposa ou marido'],
      ] as const
    ).map(([key, label, format, value, choiceLabel]) => ({
      key,
      label,
      format,
      value,
      choiceLabel,
    })),
    attachments: [buildPhoto('Certidão de óbito'), buildPhoto('Certidão de óbito')],
  });
  moveRequest(request, 'in_analysis', { dayOffset: -5 });
  return moveRequest(request, 'pending_requirement', {
    dayOffset: -4,
    message: 'Envie uma foto legível da certidão de casamento, frente e verso.',
  });
}

export function buildDeniedRequest(): RequestDetail {
  const request = buildRequest({
    protocol: '202602331908',
    serviceCode: 'accident_benefit',
    serviceName: 'Auxílio-acidente',
    createdAt: getRelativeInstant(-50),
  });
  moveRequest(request, 'in_analysis', { dayOffset: -45 });
  return moveRequest(request, 'denied', {
    dayOffset: -10,
    message: 'O laudo não mostra que a sequela reduz a sua capacidade de trabalho.',
  });
}
