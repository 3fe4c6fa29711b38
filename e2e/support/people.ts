import { randomInt, randomUUID } from 'node:crypto';

import type { TestDatabase } from './database';

const PASSWORD = 'girassol42';
/** The server's hash of PASSWORD, at the lowest bcrypt cost. */
const PASSWORD_HASH =
  '$bcrypt-sha256$v=2,t=2b,r=4$ocN3J4hNRJMHGFeGyXZt1e$ojQV/o3aMnYNcCQoa8G3gNaYZRJQSfu';

export interface Period {
  employerName: string;
  startDate: string;
  endDate: string | null;
  category?: 'employee' | 'self-employed' | 'optional' | 'domestic';
  monthlyBase?: string;
  indicator?: string;
}

export interface Person {
  id: string;
  cpf: string;
  fullName: string;
  socialName: string | null;
  sex: 'female' | 'male';
  birthDate: string;
  motherName: string | null;
  birthState: string | null;
  periods: Period[];
}

export interface Account extends Person {
  email: string;
  password: string;
}

export type PersonOptions = Partial<Person>;
export type AccountOptions = PersonOptions & { email?: string; phone?: string; address?: object };

/** Enough history for the identity questions. */
const DEFAULT_PERIODS: Period[] = [
  { employerName: 'Tecelagem Santa Rita', startDate: '2001-03-01', endDate: '2004-08-31' },
  { employerName: 'Padaria Flor do Trigo', startDate: '2006-02-01', endDate: '2009-11-30' },
  { employerName: 'Transportes Serra Azul', startDate: '2011-05-02', endDate: '2014-06-30' },
  { employerName: 'Mercado Boa Colheita', startDate: '2016-01-04', endDate: '2019-09-30' },
];

function computeCheckDigit(digits: number[]): number {
  const sum = digits.reduce(
    (total, digit, index) => total + digit * (digits.length + 1 - index),
    0,
  );
  return ((sum * 10) % 11) % 10;
}

export function generateCpf(): string {
  const digits = Array.from({ length: 9 }, () => randomInt(10));
  digits.push(computeCheckDigit(digits));
  digits.push(computeCheckDigit(digits));
  return digits.join('');
}

export function generateEmail(): string {
  return `pessoa.${randomUUID().slice(0, 8)}@example.com`;
}

export async function insertPerson(
  database: TestDatabase,
  options: PersonOptions,
): Promise<Person> {
  const person: Person = {
    id: randomUUID(),
    cpf: generateCpf(),
    fullName: "Maria d'Ávila Conceição",
    socialName: null,
    sex: 'female',
    birthDate: '1966-03-01',
    motherName: 'Lúcia Conceição',
    birthState: 'MG',
    periods: DEFAULT_PERIODS,
    ...options,
  };
  const { periods, ...personRow } = person;
  await database.insertRow('insured_persons', personRow);
  for (const period of periods) {
    await database.insertRow('contribution_periods', {
      id: randomUUID(),
      sourceId: randomUUID(),
      personId: person.id,
      category: 'employee',
      monthlyBase: '1800.00',
      ...period,
    });
  }
  return person;
}

export async function insertAccount(
  database: TestDatabase,
  { email = generateEmail(), phone, address, ...personOptions }: AccountOptions,
): Promise<Account> {
  const person = await insertPerson(database, personOptions);
  const now = new Date();
  await database.insertRow('users', {
    id: person.id,
    email,
    phone,
    address,
    passwordHash: PASSWORD_HASH,
    verifiedAt: now,
    termsAcceptedAt: now,
    createdAt: now,
  });
  return { ...person, email, password: PASSWORD };
}
