import type { Language } from '@atrio/catalog';

import { formatNumber, type NumberFormatOptions } from '../../foundation/units/numberFormat';
import { parsePrice } from '../../foundation/units/parseNumber';
import { findCurrency } from './currencies';

export interface MoneyFormat {
  /** ISO 4217 code. */
  currency: string;
  language: Language;
}

type MoneyInputError = 'unreadable' | 'negative' | 'otherCurrency';

/** A unit price that the user typed keeps up to four decimals. */
export const UNIT_PRICE_DIGITS = { fractionDigits: 4, minFractionDigits: 2 };

const NO_BREAK_SPACE = '\u00a0';

function getCurrencySymbol(currency: string): string {
  return findCurrency(currency)?.symbol ?? currency;
}

/** Formats `amount` as "$1,250.50", "CHF 1,250.50" or, in Spanish, "1.250,50 €". */
export function formatMoney(
  amount: number,
  { currency, language }: MoneyFormat,
  options?: NumberFormatOptions,
): string {
  const symbol = getCurrencySymbol(currency);
  const amountText = formatNumber(amount, language, options);
  if (language === 'es') return amountText + NO_BREAK_SPACE + symbol;
  return symbol === currency ? symbol + NO_BREAK_SPACE + amountText : symbol + amountText;
}

/** Converts a known currency code in `text` to uppercase. Any other word, such as "mil", stays unreadable. */
function normalizeCurrencyCode(text: string): string {
  return text.replace(/[a-z]+/i, (word) => findCurrency(word.toUpperCase())?.code ?? word);
}

/** Returns the non-negative amount in `typedText`. A currency sign or code in it must match `currency`. */
export function parseMoney(typedText: string, { currency, language }: MoneyFormat): number | MoneyInputError {
  const text = normalizeCurrencyCode(typedText);
  const unsignedText = text.replace(/^(\D*)[-−–]/, '$1');
  const amount = parsePrice(unsignedText, language);
  if (amount === null) return 'unreadable';
  if (unsignedText !== text) return 'negative';

  const typedSymbol = text.replace(/[\d\s.,'+]/g, '');
  if (/[%°º]/.test(typedSymbol)) return 'unreadable';
  // The first two letters of a code are its country, so "$" and "US$" both match USD.
  const qualifiedSymbol = currency.slice(0, 2) + getCurrencySymbol(currency).slice(-1);
  const isSameCurrency =
    [currency, getCurrencySymbol(currency)].includes(typedSymbol) || qualifiedSymbol.endsWith(typedSymbol);
  return isSameCurrency ? amount : 'otherCurrency';
}
