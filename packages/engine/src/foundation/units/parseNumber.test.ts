import { parseDecimal } from './parseNumber';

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
