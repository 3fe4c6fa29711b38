import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createSecurityState() {
  return {};
}

export function createSecurityHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
