import { http, HttpResponse, type RequestHandler } from 'msw';

import { extractDigits } from '../../src/domain/text';
import type {
  AccountInput,
  IdentityAnswersInput,
  IdentityCheckInput,
  PasswordResetConfirmation,
  QuestionSet,
  RegistrationCodeInput,
  RegistrationGrant,
  SignInInput,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { SEEDED_SESSION, SEEDED_USER } from './seededUser';
import {
  buildUrl,
  createEmptyResponse,
  createProblemResponse,
  generateId,
  getRelativeInstant,
} from './support';

/** The seeded person's other identity fields, as they are typed. */
export const TYPED_IDENTITY = {
  fullName: 'Helena Duarte Nogueira',
  birthDate: '10/01/1967',
  motherName: 'Lúcia Duarte',
};
export const AGENCY_CODE = 'K7MP-4XQA';
const RESET_CODE = '012345';
export const CORRECT_OPTION_INDEX = 2;

const MAX_ATTEMPTS = 3;
const MIN_CORRECT_ANSWERS = 3;
const MINUTES_PER_DAY = 24 * 60;
const QUESTIONS = [
  {
    text: 'Em qual destas empresas você trabalhou em 2015?',
    options: [
      'Transportes Vale Azul',
      'Padaria Flor do Trigo',
      'Tecelagem Santa Rita',
      'Mercado Bom Vizinho',
      'Construtora Pedra Alta',
    ],
  },
  {
    text: 'Em que ano começou seu primeiro emprego com registro ou sua primeira contribuição?',
    options: ['1986', '1989', '1992', '1995', '1998'],
  },
  {
    text: 'Em qual destas empresas você trabalhou em 2003?',
    options: [
      'Gráfica Aurora',
      'Laticínios Campo Belo',
      'Hotel Ipê Roxo',
      'Farmácia Boa Saúde',
      'Calçados Passo Firme',
    ],
  },
  {
    text: 'Em qual destas empresas você trabalhou em 2020?',
    options: [
      'Móveis Jequitibá',
      'Viação Rio Claro',
      'Confecções Linha Fina',
      'Auto Peças Trevo',
      'Escola Novo Saber',
    ],
  },
];

export function createAccessState() {
  return {
    access: {
      /** Sign-in works either way. This decides what registration answers. */
      hasAccount: false,
      password: SEEDED_USER.password,
      attemptsLeft: MAX_ATTEMPTS,
      resetRequestCount: 0,
    },
  };
}

function getInstantAfter(minuteCount: number): string {
  return getRelativeInstant(minuteCount / MINUTES_PER_DAY);
}

function isSeededIdentifier(identifier: string): boolean {
  return identifier === SEEDED_USER.email || extractDigits(identifier) === SEEDED_USER.cpf;
}

function createGrantResponse(isRecovery: boolean) {
  const grant: RegistrationGrant = {
    registrationToken: generateId(),
    expiresAt: getInstantAfter(30),
    isRecovery,
  };
  return HttpResponse.json(grant);
}

function createLockResponse() {
  return createProblemResponse(423, 'registration_locked', { unlockAt: getRelativeInstant(1) });
}

export function createAccessHandlers({ access }: MemoryState): RequestHandler[] {
  return [
    http.post<never, SignInInput>(buildUrl('/sessions'), async ({ request }) => {
      const { identifier, password } = await request.json();
      return isSeededIdentifier(identifier) && password === access.password
        ? HttpResponse.json(SEEDED_SESSION, { status: 201 })
        : createProblemResponse(403, 'wrong_credentials');
    }),

    http.post<never, IdentityCheckInput>(buildUrl('/identity/check'), async ({ request }) => {
      const { cpf, fullName } = await request.json();
      if (!isSeededIdentifier(cpf) || fullName !== TYPED_IDENTITY.fullName) {
        return createProblemResponse(403, 'identity_mismatch');
      }
      if (access.hasAccount) return createProblemResponse(409, 'account_exists');
      if (access.attemptsLeft === 0) return createLockResponse();
      const questionSet: QuestionSet = {
        id: generateId(),
        questions: QUESTIONS.map(({ text, options }) => ({
          id: generateId(),
          text,
          options: [...options, 'Nenhuma destas'],
        })),
        expiresAt: getInstantAfter(10),
        attemptsLeft: access.attemptsLeft,
      };
      return HttpResponse.json(questionSet);
    }),

    http.post<never, IdentityAnswersInput>(buildUrl('/identity/answers'), async ({ request }) => {
      const { optionIndexes } = await request.json();
      const correctCount = optionIndexes.filter((index) => index === CORRECT_OPTION_INDEX).length;
      if (correctCount >= MIN_CORRECT_ANSWERS) return createGrantResponse(false);
      access.attemptsLeft -= 1;
      return access.attemptsLeft === 0
        ? createLockResponse()
        : createProblemResponse(403, 'wrong_answers', { attemptsLeft: access.attemptsLeft });
    }),

    http.post<never, RegistrationCodeInput>(
      buildUrl('/identity/registration-code'),
      async ({ request }) => {
        const { cpf, code } = await request.json();
        return isSeededIdentifier(cpf) && code === AGENCY_CODE.replace('-', '')
          ? createGrantResponse(access.hasAccount)
          : createProblemResponse(403, 'invalid_registration_code');
      },
    ),

    http.post<never, AccountInput>(buildUrl('/accounts'), async ({ request }) => {
      access.password = (await request.json()).password;
      access.hasAccount = true;
      return HttpResponse.json(SEEDED_SESSION, { status: 201 });
    }),

    http.post(buildUrl('/password-reset'), () => {
      access.resetRequestCount += 1;
      return createEmptyResponse();
    }),

    http.post<never, PasswordResetConfirmation>(
      buildUrl('/password-reset/confirmation'),
      async ({ request }) => {
        const { identifier, code, newPassword } = await request.json();
        if (!isSeededIdentifier(identifier) || code !== RESET_CODE) {
          return createProblemResponse(403, 'invalid_reset_code');
        }
        access.password = newPassword;
        return createEmptyResponse();
      },
    ),
  ];
}
