/** Returns text on one line, trimmed, with single spaces and no control characters. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns trimmed text, or null if none remains. NUL is removed because SQLite on iOS ends a bound string there. */
export function normalizeMemo(text: string | null): string | null {
  const memo = text?.replaceAll('\0', '').trim() ?? '';
  return memo === '' ? null : memo;
}

/** Text that matches needs no Unicode normalization, which is the slow part of folding. */
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Returns a key that is equal for names that differ only in case. SQLite's own folding covers ASCII alone. */
export function foldCase(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text.normalize('NFC').toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Letters whose stroke is not a combining mark, and the apostrophe that iOS keyboards type. */
const SEARCH_REPLACEMENTS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', '’': "'" };

/** Folds case, and removes accents and NUL, at which SQLite's GLOB stops. */
export function foldForSearch(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\0øłđ’]/g, (character) => SEARCH_REPLACEMENTS[character] ?? '');
}

/** Orders by UTF-16 code unit, which is correct for dates, timestamps and folded keys. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Cuts text to maxLength UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
