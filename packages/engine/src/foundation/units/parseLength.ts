import { roundCoordinate } from '../math/scalar';
import { METERS_PER_FOOT, METERS_PER_INCH } from './conversions';
import type { ImperialUnit } from './lengthFormat';
import { normalizeNumericText, parseGroupedDigits } from './parseNumber';
import type { UnitSystem } from './unitSystem';

type LengthInputError = 'unreadable' | 'unclearFraction' | 'missingUnit' | 'mixedUnits' | 'minorPartTooLarge';

interface LengthUnit {
  /** In meters. */
  size: number;
  system: UnitSystem;
  namePattern: RegExp;
}

const UNITS = {
  meters: { size: 1, system: 'metric', namePattern: /^(m|mtr?s?|meters?|metres?|metros?)$/ },
  centimeters: { size: 0.01, system: 'metric', namePattern: /^(cms?|cent[ií]met(er|re|ro)s?)$/ },
  millimeters: { size: 0.001, system: 'metric', namePattern: /^(mms?|mill?[ií]met(er|re|ro)s?)$/ },
  feet: { size: METERS_PER_FOOT, system: 'imperial', namePattern: /^('|ft|foot|feet|pies?)$/ },
  inches: { size: METERS_PER_INCH, system: 'imperial', namePattern: /^("|ins?|inch(es)?|pu?lg|pulgadas?)$/ },
} satisfies Record<string, LengthUnit>;

const AMOUNT = String.raw`(?:\d+[ -]+)?\d+/\d+|\d{1,3}(?: \d{3})+(?:[.,]\d+)?|[.,]?\d[\d.,]*`;
const UNIT = `([a-zí]+|['"])`;
/** Matches an amount with an optional unit; a second amount and unit can follow a unit. */
const LENGTH_PATTERN = new RegExp(`^([-+±])? ?(${AMOUNT}) ?(?:${UNIT}(?:[ -]*(${AMOUNT}) ?(?:${UNIT})?)?)?$`);
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;
/** Matches the whole inches of `61/2`, which lacks the space before its halves, quarters or eighths. */
const UNSPACED_INCHES_PATTERN = /^\d+(?=(?:1\/2|[13]\/4|[1357]\/8)$)/;
/** Matches the Spanish decimal apostrophe of `12'5 cm`. */
const DECIMAL_APOSTROPHE_PATTERN = /'(?=\d+ ?[mc])/;
/** Matches the comma or conjunction after the first unit of `12 feet, 6 inches` and `3 metros y 20`. */
const CONJUNCTION_PATTERN = /([a-z'])(?:,| and | y | con ) ?/;
/** Matches the period of the abbreviation in `12ft.6in`. */
const ABBREVIATION_PERIOD_PATTERN = /([a-z])\./gi;
/** Matches the feet of `12 6`, `15 06` and `12-6 1/2`, as tape measurements are noted without marks. */
const UNMARKED_FEET_PATTERN = /^(-?\d+)[ -]+(?=(?:1[01]|0?\d)(?![\d/]))/;
const MAX_TEXT_LENGTH = 40;

function normalizeLengthText(text: string, unitSystem: UnitSystem): string {
  const normalizedText = normalizeNumericText(text.replace(ABBREVIATION_PERIOD_PATTERN, '$1 '))
    .replace(DECIMAL_APOSTROPHE_PATTERN, '.')
    .replace(CONJUNCTION_PATTERN, '$1 ');
  return unitSystem === 'imperial' ? normalizedText.replace(UNMARKED_FEET_PATTERN, "$1' ") : normalizedText;
}

function findUnit(name: string): LengthUnit | undefined {
  return Object.values(UNITS).find(({ namePattern }) => namePattern.test(name));
}

/** Meters have three decimals with either separator, feet and inches with a point, and smaller units never. */
function canHaveThreeDecimals(amount: string, unit: LengthUnit): boolean {
  return unit.system === 'imperial' ? amount.includes('.') : unit === UNITS.meters;
}

/** Returns `amount` of `unit` in meters. */
function parseAmount(amount: string, unit: LengthUnit): number | LengthInputError {
  const fraction = FRACTION_PATTERN.exec(
    unit === UNITS.inches ? amount.replace(UNSPACED_INCHES_PATTERN, '$& ') : amount,
  );
  if (fraction) {
    const [whole, numerator, denominator] = fraction.slice(1).map((digits = '0') => Number(digits));
    return numerator < denominator ? (whole + numerator / denominator) * unit.size : 'unclearFraction';
  }
  const value = parseGroupedDigits(amount, canHaveThreeDecimals(amount, unit) ? 'decimal' : 'group');
  return value === null ? 'unreadable' : value * unit.size;
}

/**
 * Returns the unit of a second `amount` that has none, as in `12' 6` and `3 m 50`. It is undefined where the text
 * is ambiguous: `3 m 5`, and `3'5` in a metric project, which is a Spanish spelling of 3.5.
 */
function findImpliedUnit(majorName: string, amount: string, unitSystem: UnitSystem): LengthUnit | undefined {
  if (majorName === "'" && unitSystem === 'metric') return undefined;
  const majorUnit = findUnit(majorName);
  if (majorUnit === UNITS.feet) return UNITS.inches;
  return majorUnit === UNITS.meters && /^\d\d$/.test(amount) ? UNITS.centimeters : undefined;
}

/**
 * Returns the length in `text` in meters, or the reason why it has none. A bare number is in meters for a metric
 * `unitSystem` and in `imperialUnit` otherwise.
 */
export function parseLengthInput(
  text: string,
  unitSystem: UnitSystem,
  imperialUnit: ImperialUnit,
): number | LengthInputError {
  const match = text.length <= MAX_TEXT_LENGTH && LENGTH_PATTERN.exec(normalizeLengthText(text, unitSystem));
  if (!match) return 'unreadable';
  const [, signText, majorAmount, majorName, minorAmount, minorName] = match;
  const sign = signText === '-' ? -1 : 1;

  const fieldUnit = UNITS[unitSystem === 'metric' ? 'meters' : imperialUnit];
  const majorUnit = majorName ? findUnit(majorName) : fieldUnit;
  if (!majorUnit) return 'unreadable';
  const majorLength = parseAmount(majorAmount, majorUnit);
  if (typeof majorLength === 'string') return majorLength;
  if (!minorAmount) return roundCoordinate(sign * majorLength);

  const minorUnit = minorName ? findUnit(minorName) : findImpliedUnit(majorName, minorAmount, unitSystem);
  if (!minorUnit) return 'missingUnit';
  if (minorUnit.system !== majorUnit.system) return 'mixedUnits';
  if (minorUnit.size >= majorUnit.size) return 'unreadable';
  const minorLength = parseAmount(minorAmount, minorUnit);
  if (typeof minorLength === 'string') return minorLength;
  if (roundCoordinate(minorLength) >= majorUnit.size) return 'minorPartTooLarge';
  return roundCoordinate(sign * (majorLength + minorLength));
}

/** Returns the result of `parseLengthInput`, with null for any error. */
export function parseLength(
  text: string,
  unitSystem: UnitSystem,
  imperialUnit: ImperialUnit = 'feet',
): number | null {
  const length = parseLengthInput(text, unitSystem, imperialUnit);
  return typeof length === 'number' ? length : null;
}
