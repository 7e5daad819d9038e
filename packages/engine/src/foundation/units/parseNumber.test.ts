import { parseDecimal, parsePrice } from './parseNumber';

describe('parseDecimal', () => {
  it.each([
    ['40.416', 40.416],
    ['40,416', 40.416],
    [' -3,7 ', -3.7],
    ['30°', 30],
    ['8 %', 8],
    ['5.', 5],
  ])('reads %s as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '-', 'abc', '1.2.3', '1e5', '0x10', 'Infinity'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parsePrice', () => {
  describe.each(['en', 'es'])('in language %s', (language) => {
    it.each([
      ['1,250.50', 1250.5],
      ['1.250,50', 1250.5],
      ['1 250,50 €', 1250.5],
      ['1.250.000', 1_250_000],
      ['$50', 50],
      ['50 USD', 50],
      ['9,5', 9.5],
      ['0.125', 0.125],
      ['0', 0],
      ['-5', -5],
    ])('reads %s as %d', (text, expected) => {
      expect(parsePrice(text, language)).toBe(expected);
    });

    it.each(['', '$', '5k', '5 mil', '1,25,0', '1,250,50', '10-20'])('rejects %j', (text) => {
      expect(parsePrice(text, language)).toBeNull();
    });
  });

  it.each([
    ['1,250', 'en', 1250],
    ['1,250', 'es', 1.25],
    ['1.250', 'en', 1.25],
    ['1.250', 'es', 1250],
  ])('reads %s in language %s as %d', (text, language, expected) => {
    expect(parsePrice(text, language)).toBe(expected);
  });
});
