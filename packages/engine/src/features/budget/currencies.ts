import type { LocalizedText } from '@atrio/catalog';

import type { Project } from '../../model/schemas/projectSchema';

interface Currency {
  /** ISO 4217 code. */
  code: string;
  /** Defaults to `code`. */
  symbol?: string;
  /** The symbol in the currency's own country. Defaults to `symbol`. */
  localSymbol?: string;
  name: LocalizedText;
}

/** The currency of all default prices. */
export const BASE_CURRENCY = 'USD';

export const CURRENCIES: Currency[] = [
  { code: 'USD', symbol: '$', name: { en: 'US dollar', es: 'Dólar estadounidense' } },
  { code: 'EUR', symbol: '€', name: { en: 'Euro', es: 'Euro' } },
  { code: 'GBP', symbol: '£', name: { en: 'Pound sterling', es: 'Libra esterlina' } },
  { code: 'MXN', symbol: 'MX$', localSymbol: '$', name: { en: 'Mexican peso', es: 'Peso mexicano' } },
  { code: 'ARS', symbol: 'AR$', localSymbol: '$', name: { en: 'Argentine peso', es: 'Peso argentino' } },
  { code: 'AUD', symbol: 'A$', localSymbol: '$', name: { en: 'Australian dollar', es: 'Dólar australiano' } },
  { code: 'BOB', localSymbol: 'Bs', name: { en: 'Boliviano', es: 'Boliviano' } },
  { code: 'BRL', symbol: 'R$', name: { en: 'Brazilian real', es: 'Real brasileño' } },
  { code: 'CAD', symbol: 'CA$', localSymbol: '$', name: { en: 'Canadian dollar', es: 'Dólar canadiense' } },
  { code: 'CHF', name: { en: 'Swiss franc', es: 'Franco suizo' } },
  { code: 'CLP', symbol: 'CL$', localSymbol: '$', name: { en: 'Chilean peso', es: 'Peso chileno' } },
  { code: 'CNY', symbol: 'CN¥', localSymbol: '¥', name: { en: 'Chinese yuan', es: 'Yuan chino' } },
  { code: 'COP', symbol: 'CO$', localSymbol: '$', name: { en: 'Colombian peso', es: 'Peso colombiano' } },
  { code: 'CRC', symbol: '₡', name: { en: 'Costa Rican colón', es: 'Colón costarricense' } },
  { code: 'DOP', symbol: 'RD$', name: { en: 'Dominican peso', es: 'Peso dominicano' } },
  { code: 'GTQ', localSymbol: 'Q', name: { en: 'Guatemalan quetzal', es: 'Quetzal guatemalteco' } },
  { code: 'HNL', localSymbol: 'L', name: { en: 'Honduran lempira', es: 'Lempira hondureño' } },
  { code: 'INR', symbol: '₹', name: { en: 'Indian rupee', es: 'Rupia india' } },
  { code: 'JPY', symbol: '¥', name: { en: 'Japanese yen', es: 'Yen japonés' } },
  { code: 'NIO', symbol: 'C$', name: { en: 'Nicaraguan córdoba', es: 'Córdoba nicaragüense' } },
  {
    code: 'NZD',
    symbol: 'NZ$',
    localSymbol: '$',
    name: { en: 'New Zealand dollar', es: 'Dólar neozelandés' },
  },
  { code: 'PEN', symbol: 'S/', name: { en: 'Peruvian sol', es: 'Sol peruano' } },
  { code: 'PYG', symbol: '₲', name: { en: 'Paraguayan guaraní', es: 'Guaraní paraguayo' } },
  { code: 'UYU', symbol: 'UY$', localSymbol: '$', name: { en: 'Uruguayan peso', es: 'Peso uruguayo' } },
  { code: 'VES', localSymbol: 'Bs', name: { en: 'Venezuelan bolívar', es: 'Bolívar venezolano' } },
  { code: 'ZAR', localSymbol: 'R', name: { en: 'South African rand', es: 'Rand sudafricano' } },
];

/** Imported projects can have any code. Colombian prices omit the centavos that ISO 4217 lists. */
const ZERO_DECIMAL_CURRENCIES = ['CLP', 'COP', 'ISK', 'JPY', 'KRW', 'PYG', 'UGX', 'VND', 'XAF', 'XOF'];
const THREE_DECIMAL_CURRENCIES = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Returns the count of decimals in an amount of the currency `code`. */
export function getCurrencyDigits(code: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(code)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(code) ? 3 : 2;
}

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}

/** Returns the units of the project's currency for one US dollar, or null if an imported project has no rate. */
export function getExchangeRate({ currency, exchangeRate }: Project): number | null {
  return currency === BASE_CURRENCY ? 1 : (exchangeRate ?? null);
}
