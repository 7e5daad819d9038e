import {
  formatRegionalNumber,
  getSeparators,
  type NumberFormatOptions,
  type NumberLocale,
} from '../../foundation/units/numberFormat';
import { BASE_CURRENCY, CURRENCIES, findCurrency, getCurrencyDigits } from './currencies';

export interface MoneyFormat extends NumberLocale {
  /** ISO 4217 code. */
  currency: string;
}

export const MAX_UNIT_PRICE_DIGITS = 4;
const EXCHANGE_RATE_DIGITS = 6;

const NO_BREAK_SPACE = '\u00a0';
/** The regions with a decimal comma that write the symbol before the amount, as those with a point do. */
const LEADING_SYMBOL_REGIONS = ['AR', 'AT', 'BO', 'BR', 'CL', 'CO', 'CR', 'EC', 'NL', 'PY', 'UY', 'VE', 'ZA'];

/** Returns the count of decimals that a typed unit price in `currency` keeps. */
export function getUnitPriceDigits(currency: string): number {
  return getCurrencyDigits(currency) === 0 ? 0 : MAX_UNIT_PRICE_DIGITS;
}

/** In Mexico, "$" is the peso and the dollar is "US$". A currency's code starts with the code of its region. */
function getCurrencySymbol({ currency, regionalFormat }: MoneyFormat): string {
  const localCurrency = CURRENCIES.find(({ code }) => code.slice(0, 2) === regionalFormat?.regionCode);
  if (currency === localCurrency?.code && localCurrency.localSymbol) return localCurrency.localSymbol;
  if (currency === BASE_CURRENCY && localCurrency?.localSymbol === '$') return 'US$';
  return findCurrency(currency)?.symbol ?? currency;
}

function addCurrencySymbol(amountText: string, format: MoneyFormat): string {
  const symbol = getCurrencySymbol(format);
  const isSymbolLeading =
    getSeparators(format).decimal === '.' ||
    LEADING_SYMBOL_REGIONS.includes(format.regionalFormat?.regionCode ?? '');
  if (!isSymbolLeading) return amountText + NO_BREAK_SPACE + symbol;
  return /[a-z/]$/i.test(symbol) ? symbol + NO_BREAK_SPACE + amountText : symbol + amountText;
}

/** Writes 1.125 as "1.1250", because "1.125" would be read back as 1125. */
function padAmbiguousFraction(text: string, locale: NumberLocale): string {
  const [integerText, fraction = ''] = text.split(getSeparators(locale).decimal);
  return fraction.length === 3 && integerText !== '0' ? `${text}0` : text;
}

/** Formats `amount` as "$1,250.50", "CHF 1,250.50", "1.250,50 €" or, without cents, "$45.000". */
export function formatMoney(amount: number, format: MoneyFormat, options?: NumberFormatOptions): string {
  const fractionDigits = getCurrencyDigits(format.currency);
  return addCurrencySymbol(formatRegionalNumber(amount, format, { fractionDigits, ...options }), format);
}

/** Formats `price` with all its typed decimals. Returns an empty string if it is null. */
export function formatUnitPrice(price: number | null, format: MoneyFormat): string {
  if (price === null) return '';
  const priceText = formatRegionalNumber(price, format, {
    fractionDigits: getUnitPriceDigits(format.currency),
    minFractionDigits: getCurrencyDigits(format.currency),
  });
  const hasThreeDecimals = getCurrencyDigits(format.currency) === 3;
  return addCurrencySymbol(hasThreeDecimals ? priceText : padAmbiguousFraction(priceText, format), format);
}

export function formatExchangeRate(exchangeRate: number, locale: NumberLocale): string {
  const options = { fractionDigits: EXCHANGE_RATE_DIGITS, minFractionDigits: 0, hasGrouping: false };
  return padAmbiguousFraction(formatRegionalNumber(exchangeRate, locale, options), locale);
}
