import { expect, type Page } from '@playwright/test';

import type { Account } from './people';

type Credentials = Pick<Account, 'cpf' | 'password'>;

/** Fills in and submits the Sign in screen, which must be open. */
export async function submitCredentials(page: Page, account: Credentials): Promise<void> {
  await page.getByLabel('CPF ou e-mail', { exact: true }).fill(account.cpf);
  await page.getByLabel('Senha', { exact: true }).fill(account.password);
  // The stack keeps Welcome, with its own "Entrar", mounted under this screen.
  await page.getByRole('button', { name: 'Entrar', exact: true }).last().click();
}

/** Opens the app, signs in from Welcome and waits for Home. */
export async function signIn(page: Page, account: Credentials): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Entrar', exact: true }).click();
  await submitCredentials(page, account);
  await expect(page.getByText('Acesso rápido')).toBeVisible();
}
