import { roundCoordinate } from '../math/scalar';
import { METERS_PER_FOOT, METERS_PER_INCH } from './conversions';
import type { ImperialUnit } from './lengthFormat';
import type { UnitSystem } from './unitSystem';

const METER = 1;
const CENTIMETER = 0.01;
const MILLIMETER = 0.001;

const UNIT_NAMES = [
  { size: METER, pattern: /^(m|mts?|meters?|metres?|metros?)$/ },
  { size: CENTIMETER, pattern: /^(cms?|centimeters?|centimetres?|cent[ií]metros?)$/ },
  { size: MILLIMETER, pattern: /^(mm|millimeters?|millimetres?|mil[ií]metros?)$/ },
  { size: METERS_PER_FOOT, pattern: /^('|ft|foot|feet|pies?)$/ },
  { size: METERS_PER_INCH, pattern: /^("|in|inch|inches|pulg|pulgadas?)$/ },
];

const AMOUNT = String.raw`(?:\d+[ -])?\d+/\d+|\d+[.,]?\d*|[.,]\d+`;
const UNIT = String.raw`([a-zí]+|['"])(?:\.(?!\d))?`;
/** Matches an amount with an optional unit; a second amount and unit can follow a unit. */
const LENGTH_PATTERN = new RegExp(`^([-+])? ?(${AMOUNT}) ?(?:${UNIT}(?:[ -]*(${AMOUNT}) ?(?:${UNIT})?)?)?$`);
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
/** Matches the digit group separator of `2,400 mm` and `1.250 cm`. These units never have three decimals. */
const GROUPED_AMOUNT_PATTERN = /^([-+]?[1-9]\d{0,2})[., ](?=\d{3}(?:[.,]\d)? ?(?:mm|mil|cm|cent))/;
/** Matches the comma or conjunction after the first unit of `12 feet, 6 inches` and `3 metros y 20`. */
const CONJUNCTION_PATTERN = /([a-z'])(?:,| and| y| con) /;
/** Matches the feet of `12 6` and `12-6 1/2`, as tape measurements are noted without marks. */
const UNMARKED_FEET_PATTERN = /^(\d+)[ -](?=(?:1[01]|\d)(?![\d/]))/;
const MAX_TEXT_LENGTH = 40;

/** Replaces typographic quotes, dashes and fractions with ASCII, and removes group separators and conjunctions. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(GROUPED_AMOUNT_PATTERN, '$1')
    .replace(CONJUNCTION_PATTERN, '$1 ');
}

function parseAmount(text: string): number {
  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) return Number(text.replace(',', '.'));
  const [, whole = '0', numerator, denominator] = fraction;
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Returns the size of the unit `name` in meters, or NaN for an unknown unit. */
function getNamedUnitSize(name: string): number {
  return UNIT_NAMES.find(({ pattern }) => pattern.test(name))?.size ?? NaN;
}

/**
 * Returns the unit size of a second `amount` without a unit, as in `12' 6` and `3 m 50`. It is NaN where the
 * text is ambiguous: `3 m 5`, and `3'5` in a metric project, which is a Spanish spelling of 3.5.
 */
function getImpliedUnitSize(majorSize: number, amount: string, unitSystem: UnitSystem): number {
  if (majorSize === METERS_PER_FOOT && unitSystem === 'imperial') return METERS_PER_INCH;
  return majorSize === METER && /^\d\d$/.test(amount) ? CENTIMETER : NaN;
}

function getFieldUnitSize(unitSystem: UnitSystem, imperialUnit: ImperialUnit): number {
  if (unitSystem === 'metric') return METER;
  return imperialUnit === 'feet' ? METERS_PER_FOOT : METERS_PER_INCH;
}

/**
 * Returns the length in `text` in meters, or null if it is unreadable. A bare number is in meters for a metric
 * `unitSystem` and in `imperialUnit` otherwise.
 */
export function parseLength(
  text: string,
  unitSystem: UnitSystem,
  imperialUnit: ImperialUnit = 'feet',
): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeText(text);
  const match = LENGTH_PATTERN.exec(
    unitSystem === 'imperial' ? normalizedText.replace(UNMARKED_FEET_PATTERN, "$1' ") : normalizedText,
  );
  if (!match) return null;
  const [, sign, majorAmount, majorUnit, minorAmount, minorUnit] = match;

  const majorSize = majorUnit ? getNamedUnitSize(majorUnit) : getFieldUnitSize(unitSystem, imperialUnit);
  let meters = parseAmount(majorAmount) * majorSize;
  if (minorAmount) {
    const minorSize = minorUnit
      ? getNamedUnitSize(minorUnit)
      : getImpliedUnitSize(majorSize, minorAmount, unitSystem);
    if (minorSize >= majorSize) return null;
    meters += parseAmount(minorAmount) * minorSize;
  }

  if (!Number.isFinite(meters)) return null;
  return roundCoordinate(sign === '-' ? -meters : meters);
}
