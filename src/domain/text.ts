/** Returns the digits of `text`, whatever separators or invisible marks surround them. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Lays the digits of `text` over the `0`s of `pattern`, stopping at the last digit typed. */
export function applyMask(text: string, pattern: string): string {
  const digits = extractDigits(text);
  let masked = '';
  let digitIndex = 0;
  for (const symbol of pattern) {
    if (digitIndex === digits.length) break;
    masked += symbol === '0' ? digits[digitIndex++] : symbol;
  }
  return masked;
}

/** Counts code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Tells whether every word of `query` is in `texts`, ignoring case, accents and punctuation. */
export function matchesSearch(query: string, texts: string[]): boolean {
  const searchableText = normalizeForSearch(texts.join(' '));
  const words = normalizeForSearch(query).split(/[^a-z0-9]+/);
  return words.every((word) => searchableText.includes(word));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Spaces the digits out, so that a screen reader says them one by one. */
export function spellDigits(text: string): string {
  return Array.from(extractDigits(text)).join(' ');
}

export function formatProtocol(protocol: string): string {
  return applyMask(protocol, '0000 0000 0000');
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => word.charAt(0).toUpperCase());
  return initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('');
}
