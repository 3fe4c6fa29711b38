import { http, HttpResponse, type RequestHandler } from 'msw';

import type {
  AccountExport,
  Device,
  DeviceCredentialGrant,
  DeviceSecretInput,
  PasswordChange,
  PasswordConfirmation,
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

export function createSecurityState() {
  const otherDevices: Device[] = [
    {
      id: generateId(),
      name: 'Samsung Galaxy A14',
      isCurrent: false,
      hasBiometrics: true,
      lastActiveAt: getRelativeInstant(-3),
    },
  ];
  return {
    otherDevices,
    deviceSecret: null as string | null,
    accountPassword: SEEDED_USER.password,
    activityReportCount: 0,
    isSessionDeleted: false,
  };
}

export function createSecurityHandlers(state: MemoryState): RequestHandler[] {
  const currentDeviceId = generateId();

  const requirePassword =
    (respond: () => Response) =>
    async ({ request }: { request: Request }) => {
      const { password } = (await request.json()) as PasswordConfirmation;
      return password === state.accountPassword
        ? respond()
        : createProblemResponse(403, 'wrong_password');
    };
  const requireSecret =
    (respond: () => Response) =>
    async ({ request }: { request: Request }) => {
      const { secret } = (await request.json()) as DeviceSecretInput;
      return secret === state.deviceSecret
        ? respond()
        : createProblemResponse(403, 'invalid_device_credential');
    };

  return [
    http.post(
      buildUrl('/sessions/device'),
      requireSecret(() => HttpResponse.json(SEEDED_SESSION, { status: 201 })),
    ),
    http.post(buildUrl('/sessions/current/activity'), () => {
      state.activityReportCount += 1;
      return createEmptyResponse();
    }),
    http.delete(buildUrl('/sessions/current'), () => {
      state.isSessionDeleted = true;
      state.deviceSecret = null;
      return createEmptyResponse();
    }),
    http.get(buildUrl('/devices'), () =>
      HttpResponse.json<Device[]>([
        {
          id: currentDeviceId,
          name: 'Motorola Moto G24',
          isCurrent: true,
          hasBiometrics: state.deviceSecret !== null,
          lastActiveAt: getRelativeInstant(0),
        },
        ...state.otherDevices,
      ]),
    ),
    http.put(
      buildUrl('/devices/current/credential'),
      requirePassword(() => {
        state.deviceSecret = generateId();
        return HttpResponse.json<DeviceCredentialGrant>({ secret: state.deviceSecret });
      }),
    ),
    http.post(buildUrl('/devices/current/credential/link'), requireSecret(createEmptyResponse)),
    http.delete(buildUrl('/devices/current/credential'), () => {
      state.deviceSecret = null;
      return createEmptyResponse();
    }),
    http.delete(buildUrl('/devices/:deviceId'), ({ params }) => {
      state.otherDevices = state.otherDevices.filter(({ id }) => id !== params.deviceId);
      return createEmptyResponse();
    }),
    http.put(buildUrl('/account/password'), async ({ request }) => {
      const { currentPassword, newPassword } = (await request.json()) as PasswordChange;
      if (currentPassword !== state.accountPassword) {
        return createProblemResponse(403, 'wrong_password');
      }
      Object.assign(state, { accountPassword: newPassword, deviceSecret: null, otherDevices: [] });
      return createEmptyResponse();
    }),
    http.post(
      buildUrl('/account/export'),
      requirePassword(() =>
        HttpResponse.json<AccountExport>({
          exportedAt: getRelativeInstant(0),
          tables: { insured_persons: [{ cpf: state.profile.cpf }] },
        }),
      ),
    ),
    http.post(buildUrl('/account/closure'), requirePassword(createEmptyResponse)),
  ];
}
