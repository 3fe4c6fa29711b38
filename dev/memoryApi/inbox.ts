import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createInboxState() {
  return {};
}

export function createInboxHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
