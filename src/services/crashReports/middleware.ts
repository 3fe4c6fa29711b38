import { isRejected, type Middleware } from '@reduxjs/toolkit';

import type { Environment } from '../../platform/environment';
import { isApiFailure } from '../api/failure';
import { sendReport } from './reports';

const STATIC_SEGMENT = /^[a-z-]*$/;

/** Drops the query, and replaces each path parameter with `{id}`. */
export function getRouteTemplate(url: string): string {
  return url
    .replace(/\?.*/s, '')
    .split('/')
    .map((segment) => (STATIC_SEGMENT.test(segment) ? segment : '{id}'))
    .join('/');
}

/** Reports the calls that the server failed. Refusals and network failures are not defects. */
export function createCrashReportMiddleware({ adapters }: Environment): Middleware {
  return () => (next) => (action) => {
    if (isRejected(action) && isApiFailure(action.payload) && action.payload.kind === 'server') {
      const { status, requestId = 'unknown' } = action.payload;
      const { baseQueryMeta: call } = action.meta as {
        baseQueryMeta?: { method: string; url: string };
      };
      const route = call ? `${call.method} ${getRouteTemplate(call.url)}` : 'A call';
      const error = new Error(`${route} returned ${status} (request id ${requestId})`);
      void sendReport(adapters.crashReporter, error, 'server');
    }
    return next(action);
  };
}
