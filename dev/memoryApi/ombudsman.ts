import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createOmbudsmanState() {
  return {};
}

export function createOmbudsmanHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
