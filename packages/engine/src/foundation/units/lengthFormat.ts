import { roundCoordinate, TOLERANCE } from '../math/scalar';
import { INCHES_PER_FOOT, METERS_PER_INCH } from './conversions';
import { type DisplayFormat, formatRegionalNumber } from './numberFormat';

/** The unit of an imperial field: feet for lengths; inches for openings, thicknesses and steps. */
export type ImperialUnit = 'feet' | 'inches';

/** Single glyphs, because the narrow space of `1 7/8"` makes it look like `17/8"`. */
const EIGHTH_FRACTIONS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const EIGHTHS_PER_INCH = EIGHTH_FRACTIONS.length;
const EIGHTHS_PER_FOOT = EIGHTHS_PER_INCH * INCHES_PER_FOOT;

function formatInches(eighthCount: number): string {
  const inches = Math.floor(eighthCount / EIGHTHS_PER_INCH);
  const fraction = EIGHTH_FRACTIONS[eighthCount % EIGHTHS_PER_INCH];
  return inches === 0 && fraction !== '' ? `${fraction}"` : `${inches}${fraction}"`;
}

function formatImperialLength(meters: number, imperialUnit: ImperialUnit): string {
  const eighthCount = Math.round((Math.abs(meters) / METERS_PER_INCH) * EIGHTHS_PER_INCH);
  const sign = meters < 0 && eighthCount > 0 ? '-' : '';
  if (imperialUnit === 'inches' || eighthCount < EIGHTHS_PER_FOOT) return sign + formatInches(eighthCount);

  const feetText = `${sign}${Math.floor(eighthCount / EIGHTHS_PER_FOOT)}'`;
  const remainder = eighthCount % EIGHTHS_PER_FOOT;
  if (remainder === 0) return feetText;
  // Without the zero, 13' ⅞" is easily read as 13' 7".
  return `${feetText} ${remainder < EIGHTHS_PER_INCH ? '0' : ''}${formatInches(remainder)}`;
}

/** Formats `meters` for a label: `3.82 m`, or `12' 6½"` to the nearest eighth of an inch. */
export function formatLength(
  meters: number,
  format: DisplayFormat,
  imperialUnit: ImperialUnit = 'feet',
): string {
  // Floating-point error must not decide how a length that ends in 5 mm is rounded.
  const length = roundCoordinate(meters);
  return format.unitSystem === 'metric'
    ? `${formatRegionalNumber(length, format)} m`
    : formatImperialLength(length, imperialUnit);
}

/** Formats `meters` as editable text. A metric value has no unit and keeps its millimeters. */
export function formatLengthInput(meters: number, format: DisplayFormat, imperialUnit: ImperialUnit): string {
  return format.unitSystem === 'metric'
    ? formatRegionalNumber(meters, format, { fractionDigits: 3, minFractionDigits: 2, hasGrouping: false })
    : formatImperialLength(meters, imperialUnit);
}

/** Formats an elevation with its sign: `+2.70 m`, `-0.60 m` or `±0.00 m`. */
export function formatElevation(meters: number, format: DisplayFormat): string {
  const length = formatLength(Math.abs(meters), format);
  if (Math.abs(meters) < TOLERANCE) return `±${length}`;
  return `${meters < 0 ? '-' : '+'}${length}`;
}
