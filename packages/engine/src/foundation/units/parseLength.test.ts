import fc from 'fast-check';

import vectors from '@test/vectors/lengths.json';

import { METERS_PER_INCH } from './conversions';
import { formatLengthInput } from './lengthFormat';
import { parseLength } from './parseLength';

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
  ])('reads %s in an imperial project', (text, expected) => {
    expect(parseLength(text, 'imperial')).toBeCloseTo(expected, 6);
  });
});
