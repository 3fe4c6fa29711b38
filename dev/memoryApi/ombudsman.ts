import { http, HttpResponse, type RequestHandler } from 'msw';

import type { OmbudsmanDetail, OmbudsmanMessageInput } from '../../src/services/api/generated';
import type { MemoryState } from '.';
import {
  buildUrl,
  createProblemResponse,
  generateId,
  getRelativeDate,
  getRelativeInstant,
  slicePage,
} from './support';

const DEADLINE_DAYS = 30;

export function buildOmbudsmanMessage(
  daysAgo: number,
  overrides: Partial<OmbudsmanDetail> = {},
): OmbudsmanDetail {
  return {
    id: generateId(),
    protocol: '202700015230',
    kind: 'complaint',
    subject: 'Demora na análise',
    text: 'Meu pedido está parado desde dezembro e não recebi nenhum aviso.',
    status: 'received',
    dueDate: getRelativeDate(DEADLINE_DAYS - daysAgo),
    createdAt: getRelativeInstant(-daysAgo),
    requestId: null,
    requestProtocol: null,
    requestServiceName: null,
    answer: null,
    answeredAt: null,
    closedAt: null,
    ...overrides,
  };
}

export function createOmbudsmanState() {
  return {
    ombudsmanMessages: [
      buildOmbudsmanMessage(2),
      buildOmbudsmanMessage(24, {
        protocol: '202600871442',
        kind: 'suggestion',
        subject: 'Mais cadeiras na Agência Centro',
        text: 'Esperei quase uma hora em pé. Seria bom ter mais cadeiras para os idosos.',
        status: 'answered',
        answer: 'Obrigado pela sugestão. A Agência Centro recebeu 20 cadeiras nesta semana.',
        answeredAt: getRelativeInstant(-9),
      }),
      buildOmbudsmanMessage(80, {
        protocol: '202600790118',
        kind: 'compliment',
        subject: 'Atendimento por telefone',
        text: 'A atendente explicou tudo com muita calma. Fiquei muito satisfeita.',
        status: 'closed',
        answer: 'Ficamos felizes. Seu elogio foi enviado à equipe.',
        answeredAt: getRelativeInstant(-75),
        closedAt: getRelativeInstant(-70),
      }),
    ],
  };
}

export function createOmbudsmanHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/ombudsman'), ({ request }) =>
      HttpResponse.json(slicePage(state.ombudsmanMessages, request)),
    ),
    http.get(buildUrl('/ombudsman/:id'), ({ params }) => {
      const message = state.ombudsmanMessages.find(({ id }) => id === params.id);
      return message ? HttpResponse.json(message) : createProblemResponse(404, 'not_found');
    }),
    http.post<never, OmbudsmanMessageInput>(buildUrl('/ombudsman'), async ({ request }) => {
      const { kind, subject, text, requestId } = await request.json();
      const linkedRequest = state.requests.find(({ id }) => id === requestId);
      const message = buildOmbudsmanMessage(0, {
        protocol: String(202700016000 + state.ombudsmanMessages.length),
        kind,
        subject: subject.trim(),
        text: text.trim(),
        requestId: linkedRequest?.id ?? null,
        requestProtocol: linkedRequest?.protocol ?? null,
        requestServiceName: linkedRequest?.serviceName ?? null,
      });
      state.ombudsmanMessages.unshift(message);
      return HttpResponse.json(message, { status: 201 });
    }),
  ];
}
