import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createAccessState() {
  return {};
}

export function createAccessHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
