import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createStatementsState() {
  return {};
}

export function createStatementsHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
