import type { MemoryApi } from '../../../dev/memoryApi';
import {
  addEvent,
  buildDeniedRequest,
  buildPendingRequest,
  buildPhoto,
  buildRequest,
  moveRequest,
} from '../../../dev/memoryApi/requestData';
import type { RequestDetail } from '../../../src/services/api/generated';
import { addPhotos } from '../../support/requestForm';
import { buildQueryEntries, type GalleryEntry, LONG_MESSAGE, LONG_NAME } from '../entry';
import { requestFormEntries } from './requestForm';
import { pressButton } from '../../support/page';

const LONG_SERVICE_NAME = 'Benefício assistencial à pessoa com deficiência';

/** The `path` and `arrange` of a screen of the request that `createRequest` returns. */
function showRequest(createRequest: () => RequestDetail, pathSuffix = '') {
  return {
    arrange: ({ state }: MemoryApi) => state.requests.unshift(createRequest()),
    path: ({ state }: MemoryApi) => `/requests/${state.requests[0]?.id}${pathSuffix}`,
  };
}

function buildApprovedRequest(): RequestDetail {
  const request = buildRequest({ serviceName: LONG_SERVICE_NAME, protocol: '202606407712' });
  moveRequest(request, 'in_analysis', { dayOffset: -5 });
  addEvent(request, { kind: 'message_added', message: LONG_MESSAGE, dayOffset: -3 });
  return moveRequest(request, 'approved', { message: 'O primeiro pagamento sai no dia 5.' });
}

function buildFivePhotos() {
  return Array.from({ length: 5 }, () => buildPhoto('Certidão de óbito'));
}

function buildRetirementRequest(): RequestDetail {
  const dates = { startDate: '2001-03-01', endDate: '2008-11-30' };
  const reason = 'Saí em 2009, não em 2008.';
  return buildRequest({
    serviceName: 'Aposentadoria por idade',
    periodReview: {
      periods: [
        { periodId: '1', employerName: 'Padaria Aurora', ...dates, confirmed: true, reason: null },
        { periodId: '2', employerName: LONG_NAME, ...dates, confirmed: false, reason },
      ],
      missingPeriods: [{ employerName: 'Tecidos Serra', startDate: '1995-02-01', endDate: null }],
    },
  });
}

export const requestsEntries: GalleryEntry[] = [
  ...requestFormEntries,
  ...buildQueryEntries(
    {
      name: 'my-requests',
      path: '/requests',
      arrange: ({ state }) => state.requests.push(buildApprovedRequest(), buildDeniedRequest()),
      expectedText: 'Pensão por morte',
    },
    '/requests',
  ),
  {
    name: 'my-requests-empty',
    path: '/requests',
    arrange: ({ state }) => state.requests.splice(0),
    expectedText: 'Nenhum pedido ainda',
  },
  {
    name: 'my-requests-no-match',
    path: '/requests',
    act: (page) => page.getByRole('tab', { name: 'Em análise' }).click(),
    expectedText: 'Nenhum pedido nesta situação',
  },
  ...buildQueryEntries(
    { name: 'request-detail', ...showRequest(buildPendingRequest), expectedText: 'Andamento' },
    '/requests',
  ),
  {
    name: 'request-detail-submitted',
    ...showRequest(() => buildRequest({ requiresAssessment: true })),
    expectedText: 'Cancelar pedido',
  },
  {
    name: 'request-detail-cancel',
    ...showRequest(buildRequest),
    act: (page) => pressButton(page, 'Cancelar pedido'),
    expectedText: 'Cancelar este pedido?',
  },
  {
    name: 'request-detail-approved',
    ...showRequest(buildApprovedRequest),
    expectedText: 'aprovado',
  },
  { name: 'request-detail-denied', ...showRequest(buildDeniedRequest), expectedText: 'recorrer' },
  {
    name: 'request-answers-content',
    ...showRequest(buildPendingRequest, '/answers'),
    expectedText: 'Otávio Nogueira',
  },
  {
    name: 'request-answers-photo',
    ...showRequest(buildPendingRequest, '/answers'),
    act: (page) => pressButton(page, /^Ampliar/),
    expectedText: 'Certidão de óbito, foto 2',
  },
  {
    name: 'request-answers-periods',
    ...showRequest(buildRetirementRequest, '/answers'),
    expectedText: 'Padaria Aurora',
  },
  {
    name: 'send-documents-content',
    ...showRequest(buildPendingRequest, '/documents'),
    expectedText: 'O que a agência pediu',
  },
  {
    name: 'send-documents-replacement',
    ...showRequest(
      () => ({ ...buildPendingRequest(), attachments: buildFivePhotos() }),
      '/documents',
    ),
    act: async (page) => {
      await addPhotos(page);
      await page.getByRole('checkbox').first().click();
    },
    expectedText: 'Escolha o que substituir',
  },
  {
    name: 'send-documents-full',
    ...showRequest(() => buildRequest({ attachments: buildFivePhotos() }), '/documents'),
    expectedText: 'Este pedido já tem 5 fotos',
  },
];
