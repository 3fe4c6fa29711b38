import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getBrasiliaDate } from '../../src/domain/dates';
import type { BranchView } from '../../src/services/api/generated';
import type { ApiClient } from './apiClient';

const DAY_MS = 24 * 60 * 60 * 1000;

type BranchOptions = Pick<BranchView, 'state' | 'city' | 'lat' | 'lng'> & { timeZone: string };

export const PARINTINS: BranchOptions = {
  state: 'AM',
  city: 'Parintins',
  lat: -2.63,
  lng: -56.74,
  timeZone: 'America/Manaus',
};

export const SANTAREM: BranchOptions = {
  state: 'PA',
  city: 'Santarém',
  lat: -2.44,
  lng: -54.71,
  timeZone: 'America/Santarem',
};

/** Creates a branch that offers assessments, with a name of its own. */
export async function createBranch(
  operatorApi: ApiClient,
  options: BranchOptions,
): Promise<BranchView> {
  const code = randomUUID().slice(0, 8);
  const branch = {
    code,
    name: `Agência ${code}`,
    address: 'Rua dos Igarapés, 45',
    hours: 'Seg. a sex., 7h às 17h',
    offersAssessment: true,
    ...options,
  };
  await operatorApi.put('/operator/branches', { branches: [branch] });
  const records = await operatorApi.get<(BranchView & { code: string })[]>('/operator/branches');
  const record = records.find((candidate) => candidate.code === code);
  if (!record) throw new Error(`Branch ${code} is not in the operator's list.`);
  return record;
}

/** Publishes 08:00 and 09:00 ten days from today. */
export async function publishSlots(operatorApi: ApiClient, branch: BranchView): Promise<void> {
  const date = getBrasiliaDate(Date.now() + 10 * DAY_MS);
  await operatorApi.post(`/operator/branches/${branch.id}/slots`, {
    firstDate: date,
    lastDate: date,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    times: ['08:00', '09:00'],
  });
}

export async function grantLocation(
  page: Page,
  { lat, lng }: Pick<BranchView, 'lat' | 'lng'>,
): Promise<void> {
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await page.context().grantPermissions(['geolocation']);
}
