import type { Page } from '@playwright/test';

import { buildBranch, CENTRAL_BRANCH } from '../../../dev/memoryApi/branches';
import { buildQueryEntries, type GalleryEntry, LONG_NAME } from '../entry';
import { pressButton } from '../../support/page';

const path = '/branches';

export async function shareLocation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Usar minha localização' }).waitFor();
  await page.context().setGeolocation({ latitude: -19.9208, longitude: -43.9378 });
  await page.context().grantPermissions(['geolocation']);
  await pressButton(page, 'Usar minha localização');
}

async function chooseCityAfterDenial(page: Page, city: string): Promise<void> {
  await pressButton(page, 'Usar minha localização');
  await page.getByLabel('Estado').selectOption('MG');
  await page.getByLabel('Cidade', { exact: true }).selectOption({ label: city });
}

export const branchesEntries: GalleryEntry[] = [
  { name: 'branches-explanation', path, expectedText: 'Onde você está?' },
  ...buildQueryEntries(
    { name: 'branches', path, act: shareLocation, expectedText: 'Agência Floresta' },
    '/branches',
  ),
  {
    name: 'branches-city-choice',
    path,
    act: (page) => pressButton(page, 'Escolher a cidade'),
    expectedText: 'Escolha o estado antes',
  },
  {
    name: 'branches-denied',
    path,
    act: (page) => chooseCityAfterDenial(page, 'Sabará'),
    expectedText: 'Agência Floresta',
  },
  {
    name: 'branches-out-of-range',
    path,
    act: (page) => chooseCityAfterDenial(page, 'Januária'),
    expectedText: 'Nenhuma agência em até 100 km',
  },
  {
    name: 'branches-long-text',
    path,
    arrange: ({ state }) => {
      const address = `Avenida ${LONG_NAME}, 12.345, bloco B, 2º andar`;
      const hours = 'Segunda a quinta, 7h às 12h e 13h às 17h; sexta, 7h às 13h';
      state.branches = [buildBranch({ name: `Agência ${LONG_NAME}`, address, hours })];
    },
    act: shareLocation,
    expectedText: 'Faz perícia',
  },
  {
    name: 'branches-empty',
    path,
    arrange: ({ state }) => {
      state.branches = [];
    },
    expectedText: 'A lista de agências ainda não foi publicada',
  },
  ...buildQueryEntries(
    { name: 'branch-detail', path: `${path}/${CENTRAL_BRANCH.id}`, expectedText: 'Antes de ir' },
    '/branches',
  ),
  { name: 'branch-missing', path: `${path}/closed`, expectedText: 'Agência não encontrada' },
];
