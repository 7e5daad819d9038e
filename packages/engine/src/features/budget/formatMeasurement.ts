import type { LocalizedText } from '@atrio/catalog';

import { sumBy } from '../../foundation/math/scalar';
import type { UnitSystem } from '../../foundation/units/unitSystem';
import { type DisplayFormat, formatRegionalNumber } from '../../foundation/units/numberFormat';
import { BOM_TEXTS, formatDisplayQuantity, getUnitSymbol } from './bomFormat';
import type { BomLine } from './bomLine';
import {
  evaluateMeasurement,
  PAINT_COAT_COUNT,
  PAINT_COVERAGE,
  type Measurement,
  type Term,
} from './measurement';
import { getUnitSize } from './prices';
import { roundDecimal } from './rounding';

/** A measurement whose operands are in displayed units, and rounded as they are printed. */
interface PrintedMeasurement extends Measurement {
  sideCount: number;
  paintCoverage: number;
}

const MIN_FRACTION_DIGITS = 2;
const MAX_FRACTION_DIGITS = 6;
const SIDES_TEXT: LocalizedText = { en: 'sides', es: 'caras' };

/** Returns the quantity of `measurement` in the displayed unit, rounded to 2 decimals. */
function getDisplayQuantity(measurement: Measurement, unitSystem: UnitSystem): number {
  return roundDecimal(evaluateMeasurement(measurement) / getUnitSize(measurement.item.unit, unitSystem));
}

/** Returns true if the printed results of the measurements do not sum to the printed quantity of `line`. */
export function hasRoundingDifference(line: BomLine, unitSystem: UnitSystem): boolean {
  const sum = sumBy(line.measurements, (measurement) => getDisplayQuantity(measurement, unitSystem));
  return roundDecimal(sum) !== line.displayQuantity;
}

/** Converts and rounds the operands, to the fewest decimals from `fractionDigits` that reproduce the result. */
function roundOperands(
  measurement: Measurement,
  unitSystem: UnitSystem,
  fractionDigits: number,
): PrintedMeasurement {
  const { item, terms, sideCount = 1 } = measurement;
  const termUnit = item.unit === 'l' ? 'm2' : item.unit;
  const roundOperand = (value: number): number => roundDecimal(value, fractionDigits);
  const printed = {
    ...measurement,
    terms: terms.map(({ operands, isSubtracted, pitch = 0 }) => {
      const unitSize = getUnitSize(operands.length === 1 ? termUnit : 'm', unitSystem);
      return {
        operands: operands.map((operand) => roundOperand(operand / unitSize)),
        isSubtracted,
        pitch: roundOperand(pitch),
      };
    }),
    sideCount: roundOperand(sideCount),
    paintCoverage: roundOperand(
      (PAINT_COVERAGE * getUnitSize('l', unitSystem)) / getUnitSize('m2', unitSystem),
    ),
  };
  const printedResult = roundDecimal(evaluateMeasurement(printed, printed.paintCoverage));
  return printedResult === getDisplayQuantity(measurement, unitSystem) ||
    fractionDigits === MAX_FRACTION_DIGITS
    ? printed
    : roundOperands(measurement, unitSystem, fractionDigits + 1);
}

function formatOperand(value: number, format: DisplayFormat, minFractionDigits: number = 0): string {
  return formatRegionalNumber(value, format, { fractionDigits: MAX_FRACTION_DIGITS, minFractionDigits });
}

function formatSum(terms: Term[], format: DisplayFormat): string {
  const termTexts = terms.map(({ operands, isSubtracted, pitch }, index) => {
    const product = operands
      .map((operand) => formatOperand(operand, format, MIN_FRACTION_DIGITS))
      .join(' × ');
    const quotient = pitch ? `${product} ÷ cos ${formatOperand(pitch, format)}°` : product;
    return index === 0 ? quotient : `${isSubtracted ? '−' : '+'} ${quotient}`;
  });
  return termTexts.join(' ');
}

function formatFactors(
  { item, sideCount, paintCoverage }: PrintedMeasurement,
  format: DisplayFormat,
): string {
  const { language } = format;
  const sides = sideCount === 1 ? '' : ` × ${formatOperand(sideCount, format)} ${SIDES_TEXT[language]}`;
  if (item.unit !== 'l') return sides;
  const coverage = `${formatOperand(paintCoverage, format)} ${getUnitSymbol('m2', format)}/${getUnitSymbol('l', format)}`;
  return `${sides} ÷ ${coverage} × ${PAINT_COAT_COUNT} ${BOM_TEXTS.coats[language]}`;
}

/** Formats the arithmetic of `measurement`, such as "4.00 × 2.50 − 0.90 × 2.10 = 8.11 m²". */
export function formatMeasurement(measurement: Measurement, format: DisplayFormat): string {
  const result = formatDisplayQuantity(
    getDisplayQuantity(measurement, format.unitSystem),
    measurement.item.unit,
    format,
  );
  const printed = roundOperands(measurement, format.unitSystem, MIN_FRACTION_DIGITS);
  const sum = formatSum(printed.terms, format);
  const factors = formatFactors(printed, format);
  const expression = factors && printed.terms.length > 1 ? `(${sum})${factors}` : sum + factors;
  const hasOperator = /[×÷+−]/.test(expression);
  return hasOperator ? `${expression} = ${result}` : result;
}
