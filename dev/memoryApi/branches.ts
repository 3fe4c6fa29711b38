import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createBranchesState() {
  return {};
}

export function createBranchesHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
