import { formatLength, formatLengthInput } from './lengthFormat';

const IMPERIAL = { unitSystem: 'imperial', language: 'en' };

describe('formatLength', () => {
  it.each([
    ['en', '3.50 m'],
    ['es', '3,50 m'],
  ])('writes meters in language %s as %s', (language, expected) => {
    expect(formatLength(3.5, { unitSystem: 'metric', language })).toBe(expected);
  });

  it.each([
    [3.8227, `12' 6½"`],
    [4.9244, `16' 1⅞"`],
    [3.6576, `12'`],
    [0.01905, '¾"'],
    [0, '0"'],
    [-0.4572, `-1' 6"`],
  ])('writes %d m as %s', (meters, expected) => {
    expect(formatLength(meters, IMPERIAL)).toBe(expected);
  });

  it('writes the same text for two lengths that differ by floating-point error', () => {
    const format = { unitSystem: 'metric', language: 'en' };
    expect(formatLength(16.525 + 1e-12, format)).toBe(formatLength(16.525 - 1e-12, format));
  });

  it('carries rounded inches into the next foot', () => {
    expect(formatLength(3.657, IMPERIAL)).toBe(`12'`);
  });

  it('writes no feet for an inch field', () => {
    expect(formatLength(0.762, IMPERIAL, 'inches')).toBe('30"');
  });
});

describe('formatLengthInput', () => {
  it.each([
    [0.125, '0.125'],
    [4, '4.00'],
    [1250, '1250.00'],
  ])('writes %d m as %s', (meters, expected) => {
    expect(formatLengthInput(meters, { unitSystem: 'metric', language: 'en' }, 'feet')).toBe(expected);
  });
});

it('writes 0 inches between feet and a fraction', () => {
  expect(formatLength(3.9846, { unitSystem: 'imperial', language: 'en' })).toBe(`13' 0⅞"`);
});
