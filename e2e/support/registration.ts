/** Registers a person through the screens, on the real server. */
import type { Page } from '@playwright/test';

import { formatDate } from '../../src/domain/dates';
import { submitAnswers, submitIdentity } from './access';
import type { TestDatabase } from './database';
import { fillField, pressButton } from './page';
import { generateEmail, type Person } from './people';

export const NEW_PASSWORD = 'jabuticaba77';
const OPTION_COUNT = 6;

export async function startRegistration(page: Page, person: Person): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Criar conta');
  await submitIdentity(page, {
    ...person,
    birthDate: formatDate(person.birthDate),
    motherName: person.motherName ?? '',
  });
}

/** Answers the open set, with the first `correctCount` answers right and the others wrong. */
export async function answerQuestions(
  page: Page,
  database: TestDatabase,
  { person, correctCount }: { person: Person; correctCount: number },
): Promise<void> {
  await page.getByText('Pergunta 1 de 4').waitFor();
  const questions = await database.query<{ correct_index: number }>(
    `SELECT correct_index
     FROM identity_verifications JOIN identity_questions USING (person_id)
     WHERE person_id = $1 AND id = ANY (question_ids)
     ORDER BY array_position(question_ids, id)`,
    [person.id],
  );
  await submitAnswers(
    page,
    questions.map(({ correct_index: correctIndex }, index) =>
      index < correctCount ? correctIndex : (correctIndex + 1) % OPTION_COUNT,
    ),
  );
}

export async function submitNewAccount(page: Page): Promise<void> {
  await fillField(page, 'E-mail', generateEmail());
  await fillField(page, 'Senha', NEW_PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Criar minha conta');
}
