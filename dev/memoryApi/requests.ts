import { http, HttpResponse, type RequestHandler } from 'msw';

import { isOpenStatus } from '../../src/domain/requests';
import type { MemoryState } from '.';
import { buildPendingRequest, buildRequest } from './requestData';
import { createRequestWriteHandlers } from './requestWrites';
import { buildUrl, createProblemResponse, slicePage } from './support';

export function createRequestsState() {
  return {
    requests: [
      buildPendingRequest(),
      buildRequest({
        protocol: '202700009317',
        serviceCode: 'temporary_disability',
        serviceName: 'Auxílio por incapacidade temporária',
        requiresAssessment: true,
      }),
    ],
    /** Clearing it expires every upload. */
    unusedUploadIds: new Set<string>(),
  };
}

export function createRequestsHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/requests'), ({ request }) => {
      const status = new URL(request.url).searchParams.get('status');
      const rows = state.requests.filter((row) => !status || row.status === status);
      return HttpResponse.json(slicePage(rows, request));
    }),
    http.get(buildUrl('/requests/open'), () =>
      HttpResponse.json(state.requests.filter(({ status }) => isOpenStatus(status))),
    ),
    http.get(buildUrl('/requests/:id'), ({ params }) => {
      const row = state.requests.find(({ id }) => id === params.id);
      return row ? HttpResponse.json(row) : createProblemResponse(404, 'not_found');
    }),
    ...createRequestWriteHandlers(state),
  ];
}
