/** The in-memory API's uploads, and the routes that create or change a request. */
import { http, HttpResponse, type RequestHandler } from 'msw';

import { isOpenStatus } from '../../src/domain/requests';
import type {
  AnswerView,
  DocumentSubmission,
  PeriodReviewSubmission,
  PeriodReviewView,
  RequestDetail,
  RequestSubmission,
  ServiceTypeView,
  UploadReceipt,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { addEvent, buildPhoto, buildRequest, moveRequest } from './requestData';
import { SEEDED_USER } from './seededUser';
import { buildUrl, createProblemResponse, generateId, getRelativeInstant } from './support';

const FIRST_PROTOCOL = 202700015528;

const DOCUMENT_PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
<rect width="600" height="800" fill="#d9d2c0"/><rect x="110" y="130" width="380" height="540" fill="#fff"/>
<path d="M160 220h280M160 300h280M160 380h280M160 460h280M160 540h160" stroke="#d5dae2" stroke-width="22"/></svg>`;

function buildAnswers(service: ServiceTypeView, { answers }: RequestSubmission): AnswerView[] {
  return service.formFields.flatMap((field) => {
    const { key, label } = field;
    const value = answers?.[key];
    if (field.type === 'photo' || !value) return [];
    const options = field.type === 'choice' ? field.options : [];
    const choiceLabel = options.find((option) => option.value === value)?.label ?? null;
    const format = field.type === 'text' ? field.format : field.type;
    return [{ key, label, format, value, choiceLabel }];
  });
}

function buildPeriodReview(state: MemoryState, review: PeriodReviewSubmission): PeriodReviewView {
  return {
    periods: state.contributionPeriods.map(({ id, employerName, startDate, endDate }) => {
      const verdict = review.periods.find(({ periodId }) => periodId === id);
      const { confirmed = true, reason = null } = verdict ?? {};
      return { periodId: id, employerName, startDate, endDate, confirmed, reason };
    }),
    missingPeriods: (review.missingPeriods ?? []).map((period) => ({ endDate: null, ...period })),
  };
}

function findRefusal(state: MemoryState, service: ServiceTypeView, body: RequestSubmission) {
  const uploadIds = Object.values(body.photos ?? {}).flat();
  const openRetirement = state.requests.find(
    ({ serviceCategory, status }) => serviceCategory === 'retirement' && isOpenStatus(status),
  );
  if (service.requiresPassword && body.password !== SEEDED_USER.password) {
    return createProblemResponse(403, 'wrong_password');
  }
  if (service.category === 'retirement' && openRetirement) {
    const conflictingId = openRetirement.id;
    return createProblemResponse(409, 'retirement_already_requested', { conflictingId });
  }
  if (body.contactPreference === 'phone' && !state.profile.phone) {
    return createProblemResponse(409, 'contact_phone_missing');
  }
  if (uploadIds.some((id) => !state.unusedUploadIds.has(id))) {
    return createProblemResponse(409, 'upload_unavailable');
  }
  return undefined;
}

function insertRequest(state: MemoryState, service: ServiceTypeView, body: RequestSubmission) {
  const appealedRequest = state.requests.find(({ id }) => id === body.appealedRequestId);
  const request = buildRequest({
    protocol: String(FIRST_PROTOCOL + state.requests.length),
    serviceTypeId: service.id,
    serviceCode: service.code,
    serviceName: service.name,
    serviceCategory: service.category,
    requiresAssessment: service.requiresAssessment,
    contactPreference: body.contactPreference ?? 'app',
    answers: buildAnswers(service, body),
    attachments: service.formFields.flatMap(({ key, label }) =>
      (body.photos?.[key] ?? []).map((uploadId) => buildPhoto(label, uploadId)),
    ),
    periodReview: body.periodReview ? buildPeriodReview(state, body.periodReview) : null,
    appealedRequest: appealedRequest ?? null,
    createdAt: getRelativeInstant(0),
  });
  if (appealedRequest?.denial) appealedRequest.denial.appealRequestId = request.id;
  state.requests.unshift(request);
  return request;
}

function attachDocuments(request: RequestDetail, body: DocumentSubmission): void {
  request.attachments = [
    ...request.attachments.filter(({ uploadId }) => !body.replacedUploadIds?.includes(uploadId)),
    ...body.uploadIds.map((uploadId) => buildPhoto(null, uploadId)),
  ];
  addEvent(request, { kind: 'documents_sent', author: 'user', message: body.note || null });
  if (request.requirement) moveRequest(request, 'in_analysis', { author: 'user' });
}

export function createRequestWriteHandlers(state: MemoryState): RequestHandler[] {
  const resultsByKey = new Map<string | null, RequestDetail>();
  const findRequest = (requestId: unknown) => state.requests.find(({ id }) => id === requestId);

  return [
    http.post(buildUrl('/uploads'), () => {
      const receipt: UploadReceipt = { id: generateId(), expiresAt: getRelativeInstant(1) };
      state.unusedUploadIds.add(receipt.id);
      return HttpResponse.json(receipt, { status: 201 });
    }),
    http.get(
      buildUrl('/uploads/:id'),
      () => new HttpResponse(DOCUMENT_PICTURE, { headers: { 'Content-Type': 'image/svg+xml' } }),
    ),
    http.post<never, RequestSubmission>(buildUrl('/requests'), async ({ request }) => {
      const body = await request.json();
      const key = request.headers.get('Idempotency-Key');
      if (!resultsByKey.has(key)) {
        const service = state.serviceTypes.find(({ id }) => id === body.serviceTypeId);
        if (!service) return createProblemResponse(409, 'service_not_offered');
        const refusal = findRefusal(state, service, body);
        if (refusal) return refusal;
        resultsByKey.set(key, insertRequest(state, service, body));
      }
      return HttpResponse.json(resultsByKey.get(key), { status: 201 });
    }),
    http.post(buildUrl('/requests/:id/cancel'), ({ params }) => {
      const row = findRequest(params.id);
      if (!row) return createProblemResponse(404, 'not_found');
      if (row.status !== 'submitted') return createProblemResponse(409, 'illegal_transition');
      return HttpResponse.json(moveRequest(row, 'cancelled', { author: 'user' }));
    }),
    http.post<{ id: string }, DocumentSubmission>(
      buildUrl('/requests/:id/attachments'),
      async ({ params, request }) => {
        const row = findRequest(params.id);
        const key = request.headers.get('Idempotency-Key');
        if (!row) return createProblemResponse(404, 'not_found');
        if (!resultsByKey.has(key)) {
          if (!isOpenStatus(row.status)) return createProblemResponse(409, 'request_closed');
          resultsByKey.set(key, row);
          attachDocuments(row, await request.json());
        }
        return HttpResponse.json(row, { status: 201 });
      },
    ),
  ];
}
