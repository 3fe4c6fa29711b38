/** Phone numbers and postal codes. The server's profile/contact_formats.py has the same rules. */
import { applyMask, extractDigits } from './text';

const CEP_LENGTH = 8;
const MOBILE_LENGTH = 11;

/** An area code, then a mobile or a landline number. */
const NATIONAL_NUMBER = '([1-9]{2}(?:9\\d{8}|[2-5]\\d{7}))';
const INTERNATIONAL_PHONE = new RegExp(`^550?${NATIONAL_NUMBER}$`);
/** The prefix is the country code, or the trunk 0 with or without a carrier code. */
const DOMESTIC_PHONE = new RegExp(`^(?:(?:00)?550?|0(?:\\d{2})?)?${NATIONAL_NUMBER}$`);

/** Returns the area code and the number as 10 or 11 digits, or undefined if `text` is not one. */
export function parsePhone(text: string): string | undefined {
  const pattern = text.includes('+') ? INTERNATIONAL_PHONE : DOMESTIC_PHONE;
  return pattern.exec(extractDigits(text))?.[1];
}

/** Masks a full or partial number. One with a prefix or extra digits stays as typed until valid. */
export function formatPhone(text: string): string {
  const phone = parsePhone(text);
  const digits = phone ?? extractDigits(text);
  const hasPrefix = text.includes('+') || digits.startsWith('0');
  if (!phone && (hasPrefix || digits.length > MOBILE_LENGTH)) {
    return text;
  }
  const isMobile = digits[2] === '9' || digits.length === MOBILE_LENGTH;
  return applyMask(digits, isMobile ? '(00) 00000-0000' : '(00) 0000-0000');
}

export function isValidCep(text: string): boolean {
  return extractDigits(text).length === CEP_LENGTH;
}

export function formatCep(text: string): string {
  return applyMask(text, '00000-000');
}
