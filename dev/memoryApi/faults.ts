/** The switch that makes the in-memory API fail or wait. */
import { delay, getResponse, http, HttpResponse, type RequestHandler } from 'msw';

import type { Problem } from '../../src/services/api/generated';
import { buildUrl, createProblemResponse } from './support';

export interface Fault {
  /** Every method by default. */
  method?: string;
  /** A path prefix. Every path by default. */
  path?: string;
  /** `Infinity` never answers. */
  delayMs?: number;
  /** 0 drops the connection. Without a status, the route answers after the delay. */
  status?: number;
  problem?: Partial<Problem>;
  /** The route runs first, as when only its response is lost. */
  isAfterRoute?: boolean;
}

const DEFAULT_CODES: Record<number, Problem['code']> = {
  401: 'unauthenticated',
  409: 'illegal_transition',
  423: 'registration_locked',
};

export function createFaultHandler(getFault: () => Fault | undefined, routes: RequestHandler[]) {
  return http.all(buildUrl('/*'), async ({ request }) => {
    const fault = getFault();
    if (!fault) return;
    const { method = request.method, path = '/', delayMs, status, problem } = fault;
    if (method !== request.method || !request.url.startsWith(buildUrl(path))) return;

    if (delayMs) await (delayMs === Infinity ? new Promise(() => {}) : delay(delayMs));
    if (status === undefined) return;
    if (fault.isAfterRoute) await getResponse(routes, request.clone());
    return status === 0
      ? HttpResponse.error()
      : createProblemResponse(status, DEFAULT_CODES[status] ?? 'internal_error', problem);
  });
}
