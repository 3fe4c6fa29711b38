import { i18n, t } from '../../i18n';
import type { Problem } from './generated';

/** The `error` of every query and mutation. */
export type ApiFailure =
  | { kind: 'refused'; problem: Problem }
  | { kind: 'server'; status: number; requestId: string | undefined }
  | { kind: 'network' };

export function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** Returns the server's reason for refusing a call. Anything else is worth a retry. */
export function getProblem(error: unknown): Problem | undefined {
  return isApiFailure(error) && error.kind === 'refused' ? error.problem : undefined;
}

/** Translates a problem's code. The server's own text is never shown. */
export function describeProblem(problem: Problem): string {
  const messages: Partial<Record<string, string>> = i18n.getResource(
    'pt-BR',
    'translation',
    'problems',
  );
  return messages[problem.code] ?? t('common.failure.refused');
}
