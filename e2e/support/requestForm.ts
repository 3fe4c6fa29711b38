/** What a user does on the request form. */
import type { Page } from '@playwright/test';

import { choosePhotos, generateJpeg } from './photos';

/** Adds `files` from the gallery to the first photo field. */
export async function addPhotos(page: Page, files = [generateJpeg()]): Promise<void> {
  await page.getByRole('button', { name: 'Adicionar foto' }).first().click();
  await choosePhotos(page.getByRole('button', { name: 'Escolher da galeria' }), files);
}

/** Fills in the open form of "Auxílio por incapacidade temporária". */
export async function fillDisabilityForm(page: Page, files = [generateJpeg()]): Promise<void> {
  await page.getByLabel('Último dia de trabalho', { exact: true }).fill('18122024');
  await page.getByRole('radio', { name: 'Não', exact: true }).click();
  await addPhotos(page, files);
  await page.getByText(`${files.length} de 5 fotos`).waitFor();
}
