import { formatExchangeRate, formatMoney, formatUnitPrice } from './money';

describe('formatMoney', () => {
  it.each([
    ['USD', 'en', '$1,250.50'],
    ['MXN', 'en', 'MX$1,250.50'],
    ['SEK', 'en', 'SEK\u00a01,250.50'],
    ['EUR', 'es', '1.250,50\u00a0€'],
    ['JPY', 'en', '¥1,251'],
    ['KWD', 'en', 'KWD\u00a01,250.500'],
  ] as const)('formats %s in %s as %s', (currency, language, expected) => {
    expect(formatMoney(1250.5, { currency, language })).toBe(expected);
  });

  it.each([
    ['MXN', 'es', 'MX', '.', ',', '$45,000.00'],
    ['USD', 'es', 'MX', '.', ',', 'US$45,000.00'],
    ['USD', 'es', 'US', '.', ',', '$45,000.00'],
    ['CLP', 'en', 'CL', ',', '.', '$45.000'],
    ['ARS', 'es', 'AR', ',', '.', '$45.000,00'],
    ['PEN', 'es', 'PE', '.', ',', 'S/\u00a045,000.00'],
    ['EUR', 'en', 'ES', ',', '.', '45.000,00\u00a0€'],
    ['GBP', 'es', 'GB', '.', ',', '£45,000.00'],
  ])('formats %s in %s as region %s does', (currency, language, regionCode, decimal, group, expected) => {
    const regionalFormat = { regionCode, decimal, group };
    expect(formatMoney(45_000, { currency, language, regionalFormat })).toBe(expected);
  });
});

describe('formatUnitPrice', () => {
  it.each([
    [1.125, '$1.1250'],
    [0.125, '$0.125'],
    [1125, '$1,125.00'],
  ])('writes %d as %s', (price, expected) => {
    expect(formatUnitPrice(price, { currency: 'USD', language: 'en' })).toBe(expected);
  });
});

describe('formatExchangeRate', () => {
  it('writes no three decimals, which look like thousands', () => {
    expect(formatExchangeRate(18.345, { language: 'es' })).toBe('18,3450');
  });
});
