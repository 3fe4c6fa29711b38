/** The formats of a form's answers. The canonical forms equal those of the server's formats.py. */
import type { AnswerView, TextFormat } from '../services/api/generated';
import { formatCpf } from './cpf';
import { formatDate } from './dates';
import { formatMoney } from './money';
import { formatBenefitNumber } from './statements/benefits';

/** The direction marks and zero-width characters that chat apps add to copied text. */
const INVISIBLE_MARKS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const BRAZILIAN_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const DECIMAL_AMOUNT = /^(\d+)\.(\d{1,2})$/;

function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

function normalizeParagraphs(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[^0-9a-z]/gi, '');
}

function normalizeInteger(text: string): string {
  return normalizeLine(text).replace(/^0+/, '') || '0';
}

function normalizeMoney(text: string): string {
  const amount = normalizeLine(text).replace(/^R\$/i, '').replace(/ /g, '');
  const [, reais, centavos = ''] =
    BRAZILIAN_AMOUNT.exec(amount) ?? DECIMAL_AMOUNT.exec(amount) ?? [];
  return reais
    ? `${normalizeInteger(reais.replace(/\./g, ''))}.${centavos.padEnd(2, '0')}`
    : amount;
}

function normalizeMonth(text: string): string {
  const line = normalizeLine(text);
  const [, month, year] = /^(\d{1,2})[-/. ]?(\d{4})$/.exec(line) ?? [];
  return month ? `${year}-${month.padStart(2, '0')}` : line;
}

function normalizeBankCode(text: string): string {
  const digits = removeSeparators(text);
  return digits && digits.padStart(3, '0');
}

function normalizeBankBranch(text: string): string {
  const branch = normalizeLine(text).toUpperCase().replace(/\./g, '');
  const [, number, checkDigit] = /^(\d{1,4})\W*([\dX])?$/.exec(branch) ?? [];
  return number ? [number.padStart(4, '0'), checkDigit].filter(Boolean).join('-') : branch;
}

function normalizeBankAccount(text: string): string {
  const account = removeSeparators(text).toUpperCase();
  return `${account.slice(0, -1)}-${account.slice(-1)}`;
}

const NORMALIZERS: Record<TextFormat, (text: string) => string> = {
  plain: normalizeLine,
  multiline: normalizeParagraphs,
  cpf: removeSeparators,
  money: normalizeMoney,
  integer: normalizeInteger,
  month: normalizeMonth,
  benefit_number: removeSeparators,
  bank_code: normalizeBankCode,
  bank_branch: normalizeBankBranch,
  bank_account: normalizeBankAccount,
};

export function isBlankAnswer(text: string): boolean {
  return normalizeLine(text) === '';
}

/** Returns the canonical form of `text`. It is valid if it matches its field's `pattern`. */
export function normalizeAnswer(text: string, format: TextFormat): string {
  return NORMALIZERS[format](text);
}

/** Inserts the slash of `mm/aaaa` while leaving a typed `3/2026` as it is. */
export function maskTypedMonth(text: string): string {
  return text
    .replace(/\D+/g, '/')
    .replace(/^\//, '')
    .replace(/^(0\d|1[0-2]|[2-9])(\d)/, '$1/$2');
}

/** Writes a canonical value as people read it. */
export function formatAnswer(value: string, format: AnswerView['format']): string {
  switch (format) {
    case 'date':
      return formatDate(value);
    case 'month':
      return formatDate(`${value}-01`, 'MM/yyyy');
    case 'cpf':
      return formatCpf(value);
    case 'money':
      return formatMoney(value);
    case 'benefit_number':
      return formatBenefitNumber(value);
    default:
      return value;
  }
}
