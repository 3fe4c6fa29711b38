import type { MemoryApi } from '../../../dev/memoryApi';
import { buildInboxEntry } from '../../../dev/memoryApi/inbox';
import { getRelativeInstant } from '../../../dev/memoryApi/support';
import { buildQueryEntries, type GalleryEntry } from '../entry';
import { findText } from '../../support/page';

function fillInbox({ state }: MemoryApi): void {
  const request = state.requests[0]!;
  const buildReadDates = (dayCount: number) => ({
    createdAt: getRelativeInstant(-dayCount),
    readAt: getRelativeInstant(0),
  });
  state.inboxEntries = [
    buildInboxEntry(request, { kind: 'requirement_reminder' }),
    buildInboxEntry(state.ombudsmanMessages[1]!, {
      kind: 'ombudsman_answered',
      createdAt: getRelativeInstant(-1),
    }),
    buildInboxEntry(request, { status: 'pending_requirement', ...buildReadDates(4) }),
    buildInboxEntry(request, { kind: 'message_added', ...buildReadDates(5) }),
    buildInboxEntry(state.requests[1]!, { status: 'approved', ...buildReadDates(20) }),
  ];
}

export const inboxEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    { name: 'inbox', path: '/inbox', arrange: fillInbox, expectedText: 'A Ouvidoria respondeu' },
    '/notifications',
  ),
  { name: 'inbox-empty', path: '/inbox', expectedText: 'Nenhum aviso ainda' },
  {
    name: 'inbox-toast',
    path: '/',
    arrange: fillInbox,
    act: async (page, { state }) => {
      const notification = buildInboxEntry(state.requests[0]!, { status: 'approved' });
      await page.routeWebSocket(/\/live$/, (socket) =>
        socket.onMessage(() => socket.send(JSON.stringify({ type: 'notification', notification }))),
      );
      await page.reload();
      await findText(page, 'Pedidos abertos').waitFor();
    },
    expectedText: 'Seu pedido foi aprovado',
  },
  {
    name: 'crash-recovery',
    path: '/',
    // A response that breaks its schema makes Home throw while rendering.
    arrange: ({ state }) => Object.assign(state.profile, { displayName: null }),
    expectedText: 'Algo deu errado no aplicativo',
  },
];
