import { groupItems } from '../../foundation/math/collections';
import { sumBy } from '../../foundation/math/scalar';
import { formatRegionalNumber } from '../../foundation/units/numberFormat';
import {
  type BudgetFormat,
  formatDisplayQuantity,
  formatLineSize,
  getDisplayPaintedArea,
  getUnitSymbol,
} from './bomFormat';
import { BOM_GROUP_NAMES, compareByGroup, getBomLineKey } from './bomGroups';
import { type BomLine, groupBySize } from './bomLine';
import { evaluateMeasurement, type Measurement } from './measurement';
import { getUnitSize } from './prices';
import { roundDecimal } from './rounding';

const HOURS_PER_UNIT_DIGITS = 5;

function sumDisplayQuantity(measurements: Measurement[], { unitSystem }: BudgetFormat): number {
  return sumBy(measurements, evaluateMeasurement) / getUnitSize(measurements[0].item.unit, unitSystem);
}

function formatSum(measurements: Measurement[], format: BudgetFormat): string {
  return formatDisplayQuantity(
    roundDecimal(sumDisplayQuantity(measurements, format)),
    measurements[0].item.unit,
    format,
  );
}

/** Returns the quantity of each wall thickness or opening size in `line`. */
export function formatSizeParts(line: BomLine, format: BudgetFormat): { size: string; quantity: string }[] {
  return groupBySize(line.measurements.filter(({ size }) => size)).map((measurements) => ({
    size: formatLineSize({ measurements }, format),
    quantity: formatSum(measurements, format),
  }));
}

/** Returns the area of a paint line, or the quantity of each size, such as "0.10 m thick: 8.11 m²". Otherwise empty. */
export function formatLineDetails(line: BomLine, format: BudgetFormat): string {
  if (line.unit === 'l') return formatDisplayQuantity(getDisplayPaintedArea(line, format), 'm2', format);
  return formatSizeParts(line, format)
    .map(({ size, quantity }) => `${size}: ${quantity}`)
    .join(' · ');
}

/** Returns the arithmetic of a labor line for each line that it installs, such as "8.11 m² × 1.2 h/m² = 9.73 h". */
export function formatLaborParts(
  line: BomLine,
  format: BudgetFormat,
): { name: string; arithmetic: string }[] {
  const { language } = format;
  const tasks = line.measurements
    .flatMap((labor) => (labor.work ? { labor, work: labor.work } : []))
    .sort((a, b) => compareByGroup(a.work, b.work));
  const tasksByLine = groupItems(tasks, ({ work }) => getBomLineKey(work.groupId, work.item.itemId));
  return Array.from(tasksByLine.values(), (lineTasks) => {
    const work = lineTasks.map((task) => task.work);
    const labor = lineTasks.map((task) => task.labor);
    const [{ groupId, item }] = work;
    const hoursPerUnit = formatRegionalNumber(
      sumDisplayQuantity(labor, format) / sumDisplayQuantity(work, format),
      format,
      {
        fractionDigits: HOURS_PER_UNIT_DIGITS,
        minFractionDigits: 0,
      },
    );
    return {
      name: `${item.name[language]} · ${BOM_GROUP_NAMES[groupId][language]}`,
      arithmetic: `${formatSum(work, format)} × ${hoursPerUnit} h/${getUnitSymbol(item.unit, format)} = ${formatSum(labor, format)}`,
    };
  });
}
