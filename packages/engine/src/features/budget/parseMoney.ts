import {
  hasAmbiguousSeparator,
  normalizeNumericText,
  parseGroupedDigits,
} from '../../foundation/units/parseNumber';
import { CURRENCIES, findCurrency, getCurrencyDigits } from './currencies';
import type { MoneyFormat } from './money';

type MoneyInputError = 'unreadable' | 'negative' | 'otherCurrency' | 'misplacedSeparator' | 'perUnit';
type ExchangeRateInputError = MoneyInputError | 'ambiguousSeparator';

/** What people write beside an amount, apart from the code and the symbols: in lowercase, without periods. */
const CURRENCY_NAME_PATTERNS: Partial<Record<string, RegExp>> = {
  USD: /^(us\$|u\$[sd]?|\$us|dollars?|d[oó]lar(es)?|dl?ls|bucks|b\/)$/,
  EUR: /^euros?$/,
  GBP: /^(pounds?|quid|libras?)$/,
  MXN: /^(pesos?|mn|mex\$)$/,
  ARS: /^pesos?$/,
  BOB: /^bolivianos?$/,
  CHF: /^s?fr$/,
  CLP: /^pesos?$/,
  COP: /^(pesos?|col\$|m\/cte)$/,
  CRC: /^col[oó]n(es)?$/,
  DOP: /^(pesos?|\$)$/,
  GTQ: /^quetzal(es)?$/,
  HNL: /^(lps|lempiras?)$/,
  INR: /^rs$/,
  NIO: /^c[oó]rdobas?$/,
  PEN: /^sol(es)?$/,
  PYG: /^(gs|guaran[ií](es)?)$/,
  UYU: /^(pesos?|\$u)$/,
  VES: /^bol[ií]var(es)?$/,
};

/** The currencies of which a dollar buys more than MIN_LARGE_RATE units. Their rate "4.100" is in thousands. */
const LARGE_RATE_CURRENCIES = ['ARS', 'CLP', 'COP', 'CRC', 'PYG', 'VES'];
const MIN_LARGE_RATE = 30;

/** Splits a text into the digits with their separators, and what precedes and follows them. */
const AMOUNT_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
/** Matches the period of `S/.50`, `Bs. 50` and `M.N.`, which is not a decimal separator. */
const ABBREVIATION_PERIOD_PATTERN = /([a-z/])\./g;
/** Matches the mark that closes a whole amount: `45.000.-`, `50,-`, `45.000=` and `45.000,oo`. */
const CLOSING_MARK_PATTERN = /(\d)(?:[.,](?:-+|oo)?|=)(?= ?[^\d\s.,]|$)/;
/** Matches `1'200.000`, where the apostrophe separates the millions, as in Colombia, Mexico and Peru. */
const MILLIONS_PATTERN = /^(\d{1,3})'(?=\d{3}([.,])\d{3}(?!\d))/;
/** Matches the unit after the amount of `45 €/m²`, `£25 per m2` and `50 c/u`. */
const PER_UNIT_PATTERN = /\d.*(?:\/ ?(?:m|f|s[qf]|y|g|l|u|ea)|\b(?:per|por|each|ea|cada|el|la)\b)/;

function isCurrencyName(word: string, code: string): boolean {
  const { symbol, localSymbol } = findCurrency(code) ?? {};
  const names = [code, `${code}$`, symbol, localSymbol].map((name) => name?.toLowerCase());
  return names.includes(word) || (CURRENCY_NAME_PATTERNS[code]?.test(word) ?? false);
}

/** Returns the digits and separators of the amount in `typedText`. Each word beside them must name `currency`. */
function extractDigits(typedText: string, currency: string): { digits: string } | MoneyInputError {
  const text = normalizeNumericText(typedText)
    .replace(ABBREVIATION_PERIOD_PATTERN, '$1')
    .replace(CLOSING_MARK_PATTERN, '$1');
  if (PER_UNIT_PATTERN.test(text)) return 'perUnit';
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return 'unreadable';

  const [, prefix, digits, suffix] = match;
  if (prefix.includes('-')) return 'negative';
  const words = `${prefix.replace('+', '')} ${suffix}`.split(' ').filter(Boolean);
  const unexpectedWord = words.find((word) => !isCurrencyName(word, currency));
  if (unexpectedWord === undefined) return { digits };
  return CURRENCIES.some(({ code }) => isCurrencyName(unexpectedWord, code)) ? 'otherCurrency' : 'unreadable';
}

/**
 * Returns the non-negative amount in `text`, whatever the language or region. One separator before exactly three
 * digits groups thousands, unless the amount starts with 0 or `currency` has three decimals.
 */
export function parseMoney(text: string, { currency }: MoneyFormat): number | MoneyInputError {
  const amount = extractDigits(text, currency);
  if (typeof amount === 'string') return amount;
  const value =
    getCurrencyDigits(currency) === 3
      ? parseGroupedDigits(amount.digits, 'decimal')
      : parseGroupedDigits(amount.digits.replace(MILLIONS_PATTERN, '$1$2'), 'group');
  return value ?? 'misplacedSeparator';
}

/**
 * Returns the units of `currency` for one dollar in `text`. Rates often have three decimals, so the size of the
 * currency decides: "18.345" is about 18 Mexican pesos, and "4.100" is 4100 Colombian pesos.
 */
export function parseExchangeRate(text: string, currency: string): number | ExchangeRateInputError {
  const amount = extractDigits(text, currency);
  if (typeof amount === 'string') return amount;
  const rate = parseGroupedDigits(amount.digits, 'decimal');
  if (rate === null) return 'misplacedSeparator';
  if (!hasAmbiguousSeparator(amount.digits)) return rate;
  if (!findCurrency(currency)) return 'ambiguousSeparator';
  return LARGE_RATE_CURRENCIES.includes(currency) && rate < MIN_LARGE_RATE ? Math.round(1000 * rate) : rate;
}
