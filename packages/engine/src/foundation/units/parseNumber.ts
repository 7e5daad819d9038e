import type { Language } from '@atrio/catalog';

import { SEPARATORS } from './numberFormat';

const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?|\d*[.,]\d+)$/;
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const CURRENCY = String.raw`(?:[A-Z]{0,3}[$€£¥₡₲₹]|[A-Z]{3}|S/)`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'g');

/**
 * Returns the number in `text`, or null if it is unreadable. A point or a comma is the decimal separator, and a
 * trailing degree or percent sign is ignored.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/ ?[°º%]$/, '');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/**
 * Returns the amount in `text`, which can have digit groups and a currency sign, or null if it is unreadable.
 * `language` decides whether the only separator of "1,250" is a decimal separator.
 */
export function parsePrice(text: string, language: Language): number | null {
  const amountText = text.trim().replace(/\s+/g, ' ').replace(CURRENCY_AFFIX_PATTERN, '');
  const grouped = GROUPED_PATTERN.exec(amountText);
  if (!grouped) return parseDecimal(amountText);

  const [, integerText, groupSeparator, fraction] = grouped;
  const groups = integerText.split(groupSeparator);
  const hasOneSeparator = groups.length === 2 && fraction === undefined;
  if (hasOneSeparator && groupSeparator === SEPARATORS[language].decimal) return parseDecimal(amountText);
  return parseDecimal(`${groups.join('')}.${fraction ?? ''}`);
}
