import { http, HttpResponse, type RequestHandler } from 'msw';

import type { Profile } from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { SEEDED_USER } from './seededUser';
import { buildUrl, getRelativeDate, getRelativeInstant } from './support';

export function createProfileState() {
  const today = getRelativeDate(0);
  const profile: Profile = {
    id: SEEDED_USER.id,
    cpf: SEEDED_USER.cpf,
    fullName: 'Helena Duarte Nogueira',
    socialName: null,
    displayName: 'Helena Duarte Nogueira',
    sex: 'female',
    birthDate: `${Number(today.slice(0, 4)) - 60}${today.slice(4)}`,
    motherName: 'Lúcia Duarte',
    birthState: 'MG',
    email: SEEDED_USER.email,
    phone: '31900000148',
    verifiedAt: getRelativeInstant(-6),
  };
  return { profile };
}

export function createProfileHandlers(state: MemoryState): RequestHandler[] {
  return [http.get(buildUrl('/profile'), () => HttpResponse.json(state.profile))];
}
