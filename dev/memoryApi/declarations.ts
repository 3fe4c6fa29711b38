import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createDeclarationsState() {
  return {};
}

export function createDeclarationsHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
