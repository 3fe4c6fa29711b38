import type { SessionGrant } from '../../src/services/api/generated';

export const SEEDED_USER = {
  id: '6f1c2a54-8d0b-4c57-9a3e-5b7d1e2f4a60',
  cpf: '11144477735',
  email: 'helena@example.com',
  password: 'girassol42',
};

export const SEEDED_SESSION: SessionGrant = { token: 'seeded-token', userId: SEEDED_USER.id };
