import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createAssessmentsState() {
  return {};
}

export function createAssessmentsHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
