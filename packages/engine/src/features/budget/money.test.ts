import { LANGUAGES } from '@atrio/catalog';

import { CURRENCIES } from './currencies';
import { formatMoney, parseMoney } from './money';

describe('formatMoney', () => {
  it.each([
    ['USD', 'en', '$1,250.50'],
    ['MXN', 'en', 'MX$1,250.50'],
    ['SEK', 'en', 'SEK\u00a01,250.50'],
    ['EUR', 'es', '1.250,50\u00a0€'],
  ] as const)('formats %s in %s as %s', (currency, language, expected) => {
    expect(formatMoney(1250.5, { currency, language })).toBe(expected);
  });
});

describe('parseMoney', () => {
  it.each([
    ['1,250.50', 1250.5],
    ['1.250,50', 1250.5],
    ['$50', 50],
    ['US$ 50', 50],
    ['50 USD', 50],
    ['50 usd', 50],
    ['50 eur', 'otherCurrency'],
    ['5 mil', 'unreadable'],
    ['0', 0],
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['€50', 'otherCurrency'],
    ['MX$50', 'otherCurrency'],
    ['', 'unreadable'],
    ['abc', 'unreadable'],
    ['40-50', 'unreadable'],
    ['10%', 'unreadable'],
  ])('reads %p as %p', (text, expected) => {
    expect(parseMoney(text, { currency: 'USD', language: 'en' })).toBe(expected);
  });

  it.each(LANGUAGES)('reads what formatMoney writes for every currency in %s', (language) => {
    for (const { code: currency } of CURRENCIES) {
      expect(parseMoney(formatMoney(1250.5, { currency, language }), { currency, language })).toBe(1250.5);
    }
  });
});
