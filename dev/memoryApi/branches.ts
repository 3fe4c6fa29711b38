import { http, HttpResponse, type RequestHandler } from 'msw';

import type { BranchView, MunicipalityView, StateCode } from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { buildUrl, generateId } from './support';

export function buildBranch(overrides: Partial<BranchView> = {}): BranchView {
  return {
    id: generateId(),
    name: 'Agência Centro',
    state: 'MG',
    city: 'Belo Horizonte',
    address: 'Rua das Acácias, 120 · Centro',
    lat: -19.91,
    lng: -43.9378,
    hours: 'Seg. a sex., 7h às 17h',
    offersAssessment: true,
    ...overrides,
  };
}

export const CENTRAL_BRANCH = buildBranch();

export const CONTAGEM_BRANCH = buildBranch({
  name: 'Agência Contagem',
  city: 'Contagem',
  address: 'Av. das Indústrias, 2300 · Eldorado',
  lat: -19.9402,
  lng: -44.0451,
});

export function createBranchesState() {
  const municipalities: Partial<Record<StateCode, MunicipalityView[]>> = {
    MG: [
      { ibgeCode: '3106200', name: 'Belo Horizonte', lat: -19.9208, lng: -43.9378 },
      { ibgeCode: '3135209', name: 'Januária', lat: -15.49, lng: -44.36 },
      { ibgeCode: '3156700', name: 'Sabará', lat: -19.89, lng: -43.81 },
    ],
  };
  return {
    municipalities,
    branches: [
      buildBranch({
        name: 'Agência Manaus',
        state: 'AM',
        city: 'Manaus',
        address: 'Rua dos Igarapés, 45 · Centro',
        lat: -3.13,
        lng: -60.02,
      }),
      CONTAGEM_BRANCH,
      buildBranch({
        name: 'Agência Floresta',
        address: 'Av. dos Ipês, 845 · Floresta',
        lat: -19.9,
        lng: -43.909,
        offersAssessment: false,
      }),
      CENTRAL_BRANCH,
    ],
  };
}

export function createBranchesHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/branches'), () => HttpResponse.json(state.branches)),
    http.get(buildUrl('/municipalities'), ({ request }) => {
      const stateCode = new URL(request.url).searchParams.get('state') as StateCode;
      return HttpResponse.json(state.municipalities[stateCode] ?? []);
    }),
  ];
}
