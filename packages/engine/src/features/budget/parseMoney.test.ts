import fc from 'fast-check';

import { CURRENCIES } from './currencies';
import { formatUnitPrice, getUnitPriceDigits } from './money';
import { parseExchangeRate, parseMoney } from './parseMoney';

describe.each(['en', 'es'])('parseMoney in language %s', (language) => {
  it.each([
    ['1,250.50', 'USD', 1250.5],
    ['1.250,50', 'USD', 1250.5],
    ['$50', 'USD', 50],
    ['$.50', 'USD', 0.5],
    ['$50.', 'USD', 50],
    ['US$ 50', 'USD', 50],
    ['U$S 50', 'USD', 50],
    ['50 usd', 'USD', 50],
    ['50 Dollars', 'USD', 50],
    ['0', 'USD', 0],
    ['0.125', 'USD', 0.125],
    ['0,125', 'USD', 0.125],
    ['1.1250', 'USD', 1.125],
    ['£1,200', 'GBP', 1200],
    ['20 quid', 'GBP', 20],
    ['9,5', 'EUR', 9.5],
    ['1.200€', 'EUR', 1200],
    ['1\u202f250,50 €', 'EUR', 1250.5],
    ["12'50 euros", 'EUR', 12.5],
    ['1.250’50', 'EUR', 1250.5],
    ['50,- €', 'EUR', 50],
    ['1,200', 'MXN', 1200],
    ['$1,200.00 M.N.', 'MXN', 1200],
    ['$350 MXN', 'MXN', 350],
    ["1'200,000.50", 'MXN', 1_200_000.5],
    ['$ 45.000', 'CLP', 45_000],
    ['$45.000.-', 'CLP', 45_000],
    ['1.250.000 pesos', 'CLP', 1_250_000],
    ["1'200.000", 'COP', 1_200_000],
    ['$1´200.000,oo', 'COP', 1_200_000],
    ['1200.000', 'COP', 1_200_000],
    ['45.000=', 'COP', 45_000],
    ['S/.50', 'PEN', 50],
    ['s/. 1,200', 'PEN', 1200],
    ['S/.0.50', 'PEN', 0.5],
    ['Bs.50', 'BOB', 50],
    ['Q.1,200', 'GTQ', 1200],
    ['L. 50', 'HNL', 50],
    ['Gs. 50.000', 'PYG', 50_000],
    ['RD$1,200', 'DOP', 1200],
    ['$U 1.200', 'UYU', 1200],
    ["1'250.50", 'CHF', 1250.5],
    ['1.250', 'KWD', 1.25],
  ])('reads %s in %s as %d', (text, currency, expected) => {
    expect(parseMoney(text, { currency, language })).toBe(expected);
  });

  it.each([
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['50 eur', 'otherCurrency'],
    ['€50', 'otherCurrency'],
    ['MX$50', 'otherCurrency'],
    ['$50 pesos', 'otherCurrency'],
    ['1,25,0', 'misplacedSeparator'],
    ['1,250,50', 'misplacedSeparator'],
    ['12 50', 'misplacedSeparator'],
    ['$3.50/sq ft', 'perUnit'],
    ['45 $/m²', 'perUnit'],
    ['25 per m2', 'perUnit'],
    ['50 c/u', 'perUnit'],
    ['', 'unreadable'],
    ['$', 'unreadable'],
    ['abc', 'unreadable'],
    ['5 mil', 'unreadable'],
    ['1.2k', 'unreadable'],
    ['2M', 'unreadable'],
    ['99¢', 'unreadable'],
    ['40-50', 'unreadable'],
    ['50 + IVA', 'unreadable'],
    ['10%', 'unreadable'],
  ])('refuses %p with the cause %s', (text, expected) => {
    expect(parseMoney(text, { currency: 'USD', language })).toBe(expected);
  });

  it('reads any displayed unit price', () => {
    const currencies = fc.constantFrom('KWD', ...CURRENCIES.map(({ code }) => code));
    const separators = fc.constantFrom(['.', ','], [',', '.'], [',', '\u202f'], ['.', '’']);
    const property = fc.property(
      currencies,
      currencies,
      separators,
      fc.nat(),
      (currency, localCurrency, [decimal, group], amount) => {
        const price = amount / 10 ** getUnitPriceDigits(currency);
        const regionalFormat = { regionCode: localCurrency.slice(0, 2), decimal, group };
        const format = { currency, language, regionalFormat };
        expect(parseMoney(formatUnitPrice(price, format), format)).toBe(price);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

describe('parseExchangeRate', () => {
  it.each([
    ['0,92', 'EUR', 0.92],
    ['0.786 £', 'GBP', 0.786],
    ['1,350', 'CAD', 1.35],
    ['$18.345', 'MXN', 18.345],
    ['149.325', 'JPY', 149.325],
    ['943.270', 'CLP', 943.27],
    ['1.350', 'ARS', 1350],
    ['4,100', 'COP', 4100],
    ['4.100,25', 'COP', 4100.25],
    ['1.350', 'KRW', 'ambiguousSeparator'],
    ['18 EUR', 'MXN', 'otherCurrency'],
  ])('reads %s for %s as %p', (text, currency, expected) => {
    expect(parseExchangeRate(text, currency)).toBe(expected);
  });
});
