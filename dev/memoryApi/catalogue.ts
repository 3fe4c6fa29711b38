import type { RequestHandler } from 'msw';

import type { MemoryState } from '.';

export function createCatalogueState() {
  return {};
}

export function createCatalogueHandlers(state: MemoryState): RequestHandler[] {
  return [];
}
