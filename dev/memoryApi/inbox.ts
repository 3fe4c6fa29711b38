import { http, HttpResponse, type RequestHandler } from 'msw';

import type { InboxEntry } from '../../src/services/api/generated';
import type { MemoryState } from '.';
import {
  buildUrl,
  createEmptyResponse,
  createProblemResponse,
  generateId,
  getRelativeInstant,
  slicePage,
} from './support';

export function buildInboxEntry(
  subject: { id: string; protocol: string },
  overrides: Partial<InboxEntry> = {},
): InboxEntry {
  return {
    id: generateId(),
    kind: 'status_changed',
    subjectId: subject.id,
    protocol: subject.protocol,
    status: 'in_analysis',
    createdAt: getRelativeInstant(0),
    readAt: null,
    ...overrides,
  };
}

export function createInboxState() {
  /** Newest first. */
  const inboxEntries: InboxEntry[] = [];
  return { inboxEntries };
}

export function createInboxHandlers(state: MemoryState): RequestHandler[] {
  const markRead = (entries: InboxEntry[]) => {
    entries.forEach((entry) => (entry.readAt ??= getRelativeInstant(0)));
    return entries.length > 0 ? createEmptyResponse() : createProblemResponse(404, 'not_found');
  };

  return [
    http.get(buildUrl('/notifications'), ({ request }) =>
      HttpResponse.json(slicePage(state.inboxEntries, request)),
    ),
    http.get(buildUrl('/notifications/unread-count'), () =>
      HttpResponse.json({ count: state.inboxEntries.filter(({ readAt }) => !readAt).length }),
    ),
    http.post(buildUrl('/notifications/:id/read'), ({ params }) =>
      markRead(state.inboxEntries.filter(({ id }) => id === params.id)),
    ),
    http.post(buildUrl('/notifications/:id/read-through'), ({ params }) => {
      const index = state.inboxEntries.findIndex(({ id }) => id === params.id);
      return markRead(index < 0 ? [] : state.inboxEntries.slice(index));
    }),
  ];
}
