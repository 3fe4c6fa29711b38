import { http, HttpResponse, type RequestHandler } from 'msw';

import { extractDigits } from '../../src/domain/text';
import type {
  EmailChangeConfirmation,
  EmailChangeInput,
  Profile,
  ProfileUpdate,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { SEEDED_USER } from './seededUser';
import {
  buildUrl,
  createEmptyResponse,
  createProblemResponse,
  getRelativeDate,
  getRelativeInstant,
} from './support';

export const EMAIL_CHANGE_CODE = '048213';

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
    address: {
      cep: '30130010',
      street: 'Rua dos Jasmins',
      number: '48',
      complement: null,
      district: 'Floresta',
      city: 'Belo Horizonte',
      state: 'MG',
    },
    bankAccount: { bankCode: '104', accountKind: 'checking', accountSuffix: '21-4' },
    verifiedAt: getRelativeInstant(-6),
    createdAt: getRelativeInstant(-6),
  };
  return { profile };
}

export function createProfileHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/profile'), () => HttpResponse.json(state.profile)),
    http.patch<never, ProfileUpdate>(buildUrl('/profile'), async ({ request }) => {
      const { phone, address } = await request.json();
      if (phone !== undefined) state.profile.phone = phone;
      if (address !== undefined) {
        state.profile.address = address && {
          number: null,
          complement: null,
          ...address,
          cep: extractDigits(address.cep),
        };
      }
      return HttpResponse.json(state.profile);
    }),
    http.post<never, EmailChangeInput>(buildUrl('/profile/email-change'), async ({ request }) => {
      const { password } = await request.json();
      return password === SEEDED_USER.password
        ? createEmptyResponse()
        : createProblemResponse(403, 'wrong_password');
    }),
    http.post<never, EmailChangeConfirmation>(
      buildUrl('/profile/email-change/confirmation'),
      async ({ request }) => {
        const { email, code } = await request.json();
        if (code !== EMAIL_CHANGE_CODE) return createProblemResponse(403, 'invalid_email_code');
        state.profile.email = email;
        return HttpResponse.json(state.profile);
      },
    ),
  ];
}
