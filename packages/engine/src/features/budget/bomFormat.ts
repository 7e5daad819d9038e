import type { LocalizedText, QuantityUnit } from '@atrio/catalog';

import { sumBy } from '../../foundation/math/scalar';
import { getDisplayUnit, isMeasureUnit } from '../../foundation/units/conversions';
import { formatLengthInput } from '../../foundation/units/lengthFormat';
import { type DisplayFormat, formatRegionalNumber } from '../../foundation/units/numberFormat';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { BomLine } from './bomLine';
import { evaluateMeasurement, getPaintedArea } from './measurement';
import { formatMoney, formatUnitPrice, type MoneyFormat } from './money';
import { getUnitSize } from './prices';
import { roundDecimal } from './rounding';

/** The project's unit system and currency, with the app's language and the device's regional format. */
export type BudgetFormat = DisplayFormat & MoneyFormat;

export interface LocationNames {
  getFloorName: (floor: Floor) => string;
  getRoomName: (room: Room) => string;
}

interface BomLineTexts {
  name: string;
  quantity: string;
  unitPrice: string;
  total: string;
}

export const BOM_TEXTS = {
  unit: { en: 'unit', es: 'ud.' },
  units: { en: 'units', es: 'uds.' },
  perSide: { en: 'per side', es: 'por cara' },
  noPrice: { en: 'No price', es: 'Sin precio' },
  excluded: { en: 'Left out', es: 'Excluido' },
  ownLabor: { en: 'By you', es: 'Lo haces tú' },
  notMeasured: { en: 'Not included', es: 'No incluye' },
  coats: { en: 'coats', es: 'manos' },
  thick: { en: 'thick', es: 'de grosor' },
  of: { en: 'of', es: 'de' },
  sharedWork: { en: 'Structure and shared work', es: 'Estructura y trabajos comunes' },
  wholeProject: { en: 'Whole project', es: 'Todo el proyecto' },
  overridden: { en: 'Your price', es: 'Tu precio' },
} satisfies Record<string, LocalizedText>;

export function getUnitSymbol(unit: QuantityUnit, { unitSystem, language }: DisplayFormat): string {
  if (isMeasureUnit(unit)) return getDisplayUnit(unit, unitSystem).symbol;
  return unit === 'unit' ? BOM_TEXTS.unit[language] : unit;
}

/** Formats a quantity that is already in the displayed unit, such as "87.30 ft²" or "4 units". */
export function formatDisplayQuantity(quantity: number, unit: QuantityUnit, format: DisplayFormat): string {
  const { language } = format;
  if (unit !== 'unit') return `${formatRegionalNumber(quantity, format)} ${getUnitSymbol(unit, format)}`;
  return `${formatRegionalNumber(quantity, format, { minFractionDigits: 0 })} ${BOM_TEXTS[quantity === 1 ? 'unit' : 'units'][language]}`;
}

/** Returns the reason why `line` adds nothing to the total, or null if it is counted. */
export function getOmissionText(line: BomLine): LocalizedText | null {
  if (line.isExcluded) return line.groupId === 'labor' ? BOM_TEXTS.ownLabor : BOM_TEXTS.excluded;
  return line.displayPrice === null ? BOM_TEXTS.noPrice : null;
}

/** Returns the area that a line of paint covers, in the displayed unit. */
export function getDisplayPaintedArea({ measurements }: BomLine, { unitSystem }: DisplayFormat): number {
  return roundDecimal(
    getPaintedArea(sumBy(measurements, evaluateMeasurement)) / getUnitSize('m2', unitSystem),
  );
}

/** Formats the size of a line that has only one, such as "0.115 m thick" or "0.90 × 2.10 m". Empty if it has none. */
export function formatLineSize(
  { measurements }: Pick<BomLine, 'measurements'>,
  format: DisplayFormat,
): string {
  const size = measurements.at(0)?.size;
  if (!size) return '';
  const lengths = size.map((length) => formatLengthInput(length, format, 'inches')).join(' × ');
  const text = format.unitSystem === 'metric' ? `${lengths} m` : lengths;
  return size.length === 1 ? `${text} ${BOM_TEXTS.thick[format.language]}` : text;
}

function formatLineQuantity(line: BomLine, format: BudgetFormat): string {
  const { language } = format;
  if (line.unit === '%') {
    const percent = formatRegionalNumber(line.displayQuantity, format, { minFractionDigits: 0 });
    return `${percent}% ${BOM_TEXTS.of[language]} ${formatMoney(line.unitPrice * 100, format)}`;
  }
  const quantity = formatDisplayQuantity(line.displayQuantity, line.unit, format);
  if (line.unit === 'l')
    return `${quantity} · ${formatDisplayQuantity(getDisplayPaintedArea(line, format), 'm2', format)}`;
  return line.groupId === 'walls' ? `${quantity} ${BOM_TEXTS.perSide[language]}` : quantity;
}

/** Returns the cells of `line` for a screen or a printed table. */
export function formatBomLine(line: BomLine, format: BudgetFormat): BomLineTexts {
  const { language } = format;
  return {
    name: line.name[language],
    quantity: formatLineQuantity(line, format),
    unitPrice: line.unit === '%' ? '' : formatUnitPrice(line.displayPrice, format),
    total: getOmissionText(line)?.[language] ?? formatMoney(line.total, format),
  };
}
