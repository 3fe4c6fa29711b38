/** Steps through the signed-out screens, for the end-to-end tests and the gallery. */
import type { Page } from '@playwright/test';
import { fillField, pressButton } from './page';

interface TypedIdentity {
  cpf: string;
  fullName: string;
  birthDate: string;
  motherName: string;
}

export async function submitIdentity(page: Page, identity: TypedIdentity): Promise<void> {
  await fillField(page, 'CPF', identity.cpf);
  await fillField(page, 'Nome completo', identity.fullName);
  await fillField(page, 'Data de nascimento', identity.birthDate);
  await fillField(page, 'Nome da mãe', identity.motherName);
  await page.getByRole('combobox', { name: 'Estado onde nasceu' }).selectOption('MG');
  await pressButton(page, 'Continuar');
}

export async function submitAnswers(page: Page, optionIndexes: number[]): Promise<void> {
  for (const [questionIndex, optionIndex] of optionIndexes.entries()) {
    await page.getByText(`Pergunta ${questionIndex + 1} de 4`).waitFor();
    await page.getByRole('radio').nth(optionIndex).click();
    await pressButton(page, questionIndex < 3 ? 'Próxima' : 'Confirmar');
  }
}

export async function submitAgencyCode(page: Page, cpf: string, code: string): Promise<void> {
  await fillField(page, 'CPF', cpf);
  await fillField(page, 'Código', code);
  await pressButton(page, 'Continuar');
}

/** Starts on Sign in. */
export async function requestResetCode(page: Page, identifier: string): Promise<void> {
  await fillField(page, 'CPF ou e-mail', identifier);
  await pressButton(page, 'Esqueci minha senha');
  await pressButton(page, 'Enviar código');
}
