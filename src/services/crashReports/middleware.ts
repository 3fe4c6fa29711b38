import type { Middleware } from '@reduxjs/toolkit';

import type { Environment } from '../../platform/environment';

export function createCrashReportMiddleware(_: Environment): Middleware {
  return () => (next) => next;
}
