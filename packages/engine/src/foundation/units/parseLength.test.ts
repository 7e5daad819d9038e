import fc from 'fast-check';

import vectors from '@test/vectors/lengths.json';

import { METERS_PER_INCH } from './conversions';
import { formatElevation, formatLength, formatLengthInput } from './lengthFormat';
import { parseLength, parseLengthInput } from './parseLength';

describe('parseLength', () => {
  it.each(vectors)('reads $text in a $unit project as $expected', ({ text, unit, expected }) => {
    expect(parseLength(text, unit)).toEqual(expected === null ? null : expect.closeTo(expected, 6));
  });

  it.each([
    ['3 m 50', 'metric', 3.5],
    ['3m 5cm', 'metric', 3.05],
    ['2,400 mm', 'metric', 2.4],
    ['2.400 mm', 'metric', 2.4],
    ['1 250 cm', 'metric', 12.5],
    ['2,400 m', 'metric', 2.4],
    ['3 metros y 20', 'metric', 3.2],
    ['12 feet, 6 inches', 'imperial', 3.81],
    ['2,5 metros', 'metric', 2.5],
    ['90\u00a0cm', 'metric', 0.9],
    ['−1,5', 'metric', -1.5],
    ['6½"', 'imperial', 0.1651],
    ["12' 6''", 'imperial', 3.81],
    ['12 ft. 6 in.', 'imperial', 3.81],
    ['12 pies 6 pulgadas', 'imperial', 3.81],
    [`12' 1/2"`, 'imperial', 3.6703],
    [`-1' 6"`, 'imperial', -0.4572],
    ["12'5 cm", 'metric', 0.125],
    ['2’40 m', 'metric', 2.4],
    ["0'9m", 'imperial', 0.9],
    ['3,5 mts.', 'metric', 3.5],
    ['3 mtrs', 'metric', 3],
    ['1.250,50 m', 'metric', 1250.5],
    ['12,500.5 mm', 'metric', 12.5005],
    ['8ft6', 'metric', 2.5908],
    ['6 foot 6 ins', 'metric', 1.9812],
    ['1,200 ft', 'imperial', 365.76],
    ["1,200'", 'imperial', 365.76],
    ['1,200', 'imperial', 365.76],
    ['1.250 ft', 'imperial', 0.381],
    ['12,5 pies', 'imperial', 3.81],
    ['12ft.6in.', 'imperial', 3.81],
    [`12',6"`, 'imperial', 3.81],
    [`12' - 6 - 1/2"`, 'imperial', 3.8227],
    [`3'61/2"`, 'imperial', 1.0795],
    ['353/4 in', 'imperial', 0.90805],
    ['14/16"', 'imperial', 0.022225],
    ['6 1⁄2"', 'imperial', 0.1651],
    ['30 plg', 'imperial', 0.762],
  ])('reads %s in a %s project as %d m', (text, unitSystem, expected) => {
    expect(parseLength(text, unitSystem)).toBeCloseTo(expected, 6);
  });

  it.each([
    ['3 m 5', 'metric'],
    ["3'5", 'metric'],
    ['12 15', 'imperial'],
    ['12 6', 'metric'],
    [`6" 12'`, 'imperial'],
    ['3 yards', 'imperial'],
    ['1e3', 'metric'],
    ['3 x 4', 'metric'],
  ])('rejects the ambiguous or unknown form %s in a %s project', (text, unitSystem) => {
    expect(parseLength(text, unitSystem)).toBeNull();
  });

  it('returns a length without floating-point error', () => {
    expect(parseLength(`12' 6"`, 'imperial')).toBe(3.81);
  });

  it('reads a bare number as inches in an inch field', () => {
    expect(parseLength('30 1/2', 'imperial', 'inches')).toBeCloseTo(0.7747, 6);
  });

  it.each(['feet', 'inches'])('reads the text of a field in %s to a sixteenth of an inch', (imperialUnit) => {
    const property = fc.property(fc.double({ min: -100, max: 100, noNaN: true }), (meters) => {
      const text = formatLengthInput(meters, { unitSystem: 'imperial', language: 'en' }, imperialUnit);
      const error = Math.abs(parseLength(text, 'imperial', imperialUnit) - meters);
      expect(error).toBeLessThan(METERS_PER_INCH / 16 + 1e-9);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('feet and inches without marks', () => {
  it.each([
    ['12 6', 3.81],
    ['12-6', 3.81],
    ['12 6"', 3.81],
    ['12 6 1/2', 3.8227],
    ['15 06', 4.7244],
    ['15-00', 4.572],
    ['12 - 6', 3.81],
    ['-1 6', -0.4572],
  ])('reads %s in an imperial project', (text, expected) => {
    expect(parseLength(text, 'imperial')).toBeCloseTo(expected, 6);
  });
});

describe('parseLengthInput', () => {
  it.each([
    ['3 m 5', 'metric', 'missingUnit'],
    ["3'5", 'metric', 'missingUnit'],
    ["12' 5 cm", 'imperial', 'mixedUnits'],
    ['3 m 5"', 'metric', 'mixedUnits'],
    [`3'61"`, 'imperial', 'minorPartTooLarge'],
    ['3 m 500 cm', 'metric', 'minorPartTooLarge'],
    ['111/16"', 'imperial', 'unclearFraction'],
    ['12/6', 'imperial', 'unclearFraction'],
    ['11/2', 'imperial', 'unclearFraction'],
    ['3 x 4', 'metric', 'unreadable'],
    ['3 m2', 'metric', 'missingUnit'],
  ])('refuses %s in a %s project with the cause %s', (text, unitSystem, expected) => {
    expect(parseLengthInput(text, unitSystem, 'feet')).toBe(expected);
  });
});

describe.each([
  { unitSystem: 'metric', language: 'en', tolerance: 0.005 },
  { unitSystem: 'metric', language: 'es', tolerance: 0.005 },
  { unitSystem: 'imperial', language: 'en', tolerance: METERS_PER_INCH / 16 },
])('in a $unitSystem project in $language', ({ tolerance, ...format }) => {
  it.each([formatLength, formatElevation])('parseLength reads the text of %p', (formatText) => {
    const property = fc.property(fc.integer({ min: -5_000_000, max: 5_000_000 }), (millimeters) => {
      const length = parseLength(formatText(millimeters / 1000, format), format.unitSystem) ?? NaN;
      expect(Math.abs(length - millimeters / 1000)).toBeLessThan(tolerance + 1e-6);
    });
    fc.assert(property, { seed: 1, numRuns: 500, examples: [[0]] });
  });
});
