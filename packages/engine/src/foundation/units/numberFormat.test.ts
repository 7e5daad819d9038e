import { formatAngle, formatArea, formatNumber, formatPercent, formatQuantity } from './numberFormat';

describe('formatNumber', () => {
  it.each([
    ['en', '1,248,916.40'],
    ['es', '1.248.916,40'],
  ])('groups digits in language %s as %s', (language, expected) => {
    expect(formatNumber(1_248_916.4, language)).toBe(expected);
  });

  it('writes no sign for a value that rounds to zero', () => {
    expect(formatNumber(-0.001, 'en')).toBe('0.00');
  });

  it('writes no decimal separator when fractionDigits is 0', () => {
    expect(formatNumber(-999.6, 'en', { fractionDigits: 0 })).toBe('-1,000');
  });
});

describe('formatArea', () => {
  it.each([
    ['metric', '10.64 m²'],
    ['imperial', '114.5 ft²'],
  ])('writes 10.64 m² in a %s project as %s', (unitSystem, expected) => {
    expect(formatArea(10.64, { unitSystem, language: 'en' })).toBe(expected);
  });
});

describe('formatQuantity', () => {
  it('converts liters to US gallons', () => {
    expect(formatQuantity(47.29, 'l', { unitSystem: 'imperial', language: 'en' })).toBe('12.49 gal');
  });
});

describe('formatAngle', () => {
  it('omits a zero fraction', () => {
    expect(formatAngle(90, 'es')).toBe('90°');
  });
});

describe('formatPercent', () => {
  it.each([
    ['en', '6.5%'],
    ['es', '6,5 %'],
  ])('in %s returns "%s"', (language, expectedText) => {
    expect(formatPercent(6.5, language)).toBe(expectedText);
  });
});
