const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?|\d*[.,]\d+)$/;
/** Matches groups of three digits, and a fraction after a different separator: `1.250.000` or `1,250.50`. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,'](\d*))?$/;

/** Converts `text` to lowercase, and its typographic quotes, dashes, spaces and fractions to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the number in `text`, or null if it is unreadable. A point or a comma is the decimal separator, and a
 * trailing degree or percent sign is ignored.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumericText(text).replace(/ ?[°º%]$/, '');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Returns true if the only separator of `digits` precedes exactly three digits: `1,200` is 1200 or 1.2. */
export function hasAmbiguousSeparator(digits: string): boolean {
  return /^[1-9]\d*[.,']\d{3}$/.test(digits);
}

/**
 * Returns the value of `digits`, which can have group separators, or null if a separator is misplaced. An
 * apostrophe separates groups in Switzerland and decimals in Spain. `ambiguousSeparator` decides `1,200`.
 */
export function parseGroupedDigits(digits: string, ambiguousSeparator: 'group' | 'decimal'): number | null {
  if (hasAmbiguousSeparator(digits))
    return parseDecimal(digits.replace(/\D/, ambiguousSeparator === 'group' ? '' : '.'));
  const grouped = GROUPED_PATTERN.exec(digits);
  if (!grouped) return parseDecimal(digits.replace(/'(?=\d)/, '.'));
  const [, integerText, , fraction = ''] = grouped;
  return parseDecimal(`${integerText.replace(/\D/g, '')}.${fraction}`);
}
