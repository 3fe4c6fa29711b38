import { isBlankAnswer, normalizeAnswer } from '../../../domain/answerFormats';
import { isValidCpf } from '../../../domain/cpf';
import { countCharacters } from '../../../domain/text';
import { t } from '../../../i18n';
import type { TextFormField } from '../../../services/api/generated';
import { getToday } from '../../../services/clock';

function describeFormatError({ format, minValue, maxValue }: TextFormField): string {
  switch (format) {
    case 'plain':
    case 'multiline':
      return t('fieldErrors.invalid');
    case 'cpf':
      return t('fieldErrors.invalid_cpf');
    case 'integer':
      return t('requests.form.integerRange', { minValue, maxValue });
    default:
      return t(`requests.form.invalid.${format}`);
  }
}

function isWellFormed({ format, pattern, minValue, maxValue }: TextFormField, value: string) {
  if (pattern && !new RegExp(pattern).test(value)) return false;
  if (format === 'cpf') return isValidCpf(value);
  return format !== 'integer' || (Number(value) >= minValue && Number(value) <= maxValue);
}

/** Applies the rules of the server's `parse_text_answer`, and returns the message for a breach. */
export function findAnswerError(field: TextFormField, text: string): string | undefined {
  const { format, required, minLength, maxLength } = field;
  if (isBlankAnswer(text)) return required ? t('fieldErrors.required') : undefined;

  const value = normalizeAnswer(text, format);
  if (!isWellFormed(field, value)) return describeFormatError(field);
  if (countCharacters(value) < minLength) return t('common.form.minLength', { minLength });
  if (countCharacters(value) > maxLength) return t('common.form.maxLength', { maxLength });
  if (format === 'month' && `${value}-01` > getToday()) return t('requests.form.futureMonth');
  return undefined;
}
