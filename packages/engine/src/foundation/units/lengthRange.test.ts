import { formatLength } from './lengthFormat';
import { roundLengthLimit, suggestLengths } from './lengthRange';

const DOOR_WIDTH = { min: 0.1, max: 15, typical: [0.3, 5] };

describe('suggestLengths', () => {
  it.each([
    ['3', 'imperial', ["3'"]],
    ['2 1/2', 'imperial', ["2 1/2'"]],
    ['90', 'metric', ['90 cm']],
    ['82,5', 'metric', ['82,5 cm']],
  ])('offers another unit for %s, which is outside the %s range', (text, unitSystem, expected) => {
    expect(suggestLengths(text, DOOR_WIDTH, unitSystem, 'inches')).toEqual(expected);
  });

  it('prefers the unit that gives a typical length', () => {
    expect(suggestLengths('900', DOOR_WIDTH, 'metric', 'inches')).toEqual(['900 mm']);
  });

  it("also offers the field's unit if its length is valid but not typical", () => {
    expect(suggestLengths('6', DOOR_WIDTH, 'imperial', 'inches')).toEqual(["6'", '6"']);
  });

  it.each([
    ['a typical number', '36'],
    ['a valid number that is typical in no unit', '300'],
    ['a number that is valid in no unit', '9000'],
    ['a length with a unit', '3"'],
    ['feet and inches without marks', '90 6'],
  ])('offers nothing for %s', (_description, text) => {
    expect(suggestLengths(text, DOOR_WIDTH, 'imperial', 'inches')).toEqual([]);
  });
});

describe('roundLengthLimit', () => {
  it.each([
    [5000, 'max', "16000'"],
    [-5000, 'min', "-16000'"],
    [15, 'max', "49'"],
    [1, 'max', `3' 3"`],
    [0.5, 'min', `1' 8"`],
    [0.05, 'min', '2"'],
    [0.762, 'max', `2' 6"`],
    [0, 'min', '0"'],
  ])('rounds %d m as a %s to %s', (limit, bound, expected) => {
    const format = { unitSystem: 'imperial', language: 'en' };
    expect(formatLength(roundLengthLimit(limit, bound, 'imperial'), format)).toBe(expected);
  });

  it('rounds a metric max down to a centimeter', () => {
    expect(roundLengthLimit(2.348, 'max', 'metric')).toBe(2.34);
  });
});
