import { randomUUID } from 'node:crypto';

import { HttpResponse } from 'msw';

import { getBrasiliaDate } from '../../src/domain/dates';
import type { Problem } from '../../src/services/api/generated';

export const MEMORY_API_URL = 'http://127.0.0.1:8999';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAGE_SIZE = 20;

export const generateId: () => string = randomUUID;

export function buildUrl(path: string): string {
  return `${MEMORY_API_URL}${path}`;
}

/** The instant `dayCount` days from now. A negative count is in the past. */
export function getRelativeInstant(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function getRelativeDate(dayCount: number): string {
  return getBrasiliaDate(getRelativeInstant(dayCount));
}

export function createProblemResponse(
  status: number,
  code: Problem['code'],
  extensions: Partial<Problem> = {},
) {
  const problem: Problem = { status, code, title: code, detail: code, ...extensions };
  return HttpResponse.json(problem, { status, headers: { 'X-Request-Id': '5f0c2a9be41d7368' } });
}

export function createEmptyResponse() {
  return new HttpResponse(null, { status: 204 });
}

/** The page of `items` that the request's cursor asks for. */
export function slicePage<Item>(items: Item[], request: Request) {
  const start = Number(new URL(request.url).searchParams.get('cursor'));
  const end = start + PAGE_SIZE;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
