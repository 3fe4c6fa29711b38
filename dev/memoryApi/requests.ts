import { http, HttpResponse, type RequestHandler } from 'msw';

import type { RequestDetail } from '../../src/services/api/generated';
import type { MemoryState } from '.';
import {
  buildUrl,
  createProblemResponse,
  generateId,
  getRelativeDate,
  getRelativeInstant,
  slicePage,
} from './support';

export function buildRequest(overrides: Partial<RequestDetail> = {}): RequestDetail {
  const createdAt = getRelativeInstant(-6);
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
    photos: [],
    periodReview: null,
    appealedRequest: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function createRequestsState() {
  const dueDate = getRelativeDate(26);
  return {
    requests: [
      buildRequest({
        status: 'pending_requirement',
        requirementDueDate: dueDate,
        requirement: {
          dueDate,
          message: 'Envie uma foto legível da certidão de casamento, frente e verso.',
        },
      }),
      buildRequest({
        protocol: '202700009317',
        serviceCode: 'temporary_disability',
        serviceName: 'Auxílio por incapacidade temporária',
        requiresAssessment: true,
      }),
    ],
  };
}

export function createRequestsHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/requests'), ({ request }) => {
      const status = new URL(request.url).searchParams.get('status');
      return HttpResponse.json(
        slicePage(
          state.requests.filter((row) => !status || row.status === status),
          request,
        ),
      );
    }),
    http.get(buildUrl('/requests/open'), () =>
      HttpResponse.json(
        state.requests.filter((row) => !['approved', 'denied', 'cancelled'].includes(row.status)),
      ),
    ),
    http.get(buildUrl('/requests/:id'), ({ params }) => {
      const row = state.requests.find(({ id }) => id === params.id);
      return row ? HttpResponse.json(row) : createProblemResponse(404, 'not_found');
    }),
  ];
}
