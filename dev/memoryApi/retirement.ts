import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createRetirementState() {
  return {};
}

export function createRetirementHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
