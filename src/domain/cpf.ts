import { applyMask, extractDigits } from './text';

function computeCheckDigit(digits: number[]): number {
  const sum = digits.reduce(
    (total, digit, index) => total + digit * (digits.length + 1 - index),
    0,
  );
  return ((sum * 10) % 11) % 10;
}

export function isValidCpf(text: string): boolean {
  const digits = Array.from(extractDigits(text), Number);
  return (
    digits.length === 11 &&
    new Set(digits).size > 1 &&
    digits[9] === computeCheckDigit(digits.slice(0, 9)) &&
    digits[10] === computeCheckDigit(digits.slice(0, 10))
  );
}

export function formatCpf(text: string): string {
  return applyMask(text, '000.000.000-00');
}

/** Shows the middle six digits only, as Brazilian public bodies do. */
export function redactCpf(cpf: string): string {
  return `•••${formatCpf(cpf).slice(3, 12)}••`;
}
