import { getProblem } from '../../../services/api/failure';
import type { Problem } from '../../../services/api/generated';

const INTERRUPTION_CODES = [
  'account_exists',
  'insufficient_record',
  'questions_expired',
  'registration_expired',
  'registration_locked',
  'wrong_answers',
] as const satisfies Problem['code'][];

/** A refusal that replaces the step with an explanation. Any other is shown beside the form. */
export interface Interruption extends Pick<Problem, 'attemptsLeft' | 'unlockAt'> {
  code: (typeof INTERRUPTION_CODES)[number];
}

export function getInterruption(error: unknown): Interruption | undefined {
  const problem = getProblem(error);
  const code = INTERRUPTION_CODES.find((candidate) => candidate === problem?.code);
  return code && { ...problem, code };
}
