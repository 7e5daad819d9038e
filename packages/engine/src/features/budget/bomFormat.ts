import type { LocalizedText, QuantityUnit } from '@atrio/catalog';

import { getDisplayUnit } from '../../foundation/units/conversions';
import { type DisplayFormat, formatRegionalNumber } from '../../foundation/units/numberFormat';
import type { BomLine } from './computeBom';
import { formatMoney, formatUnitPrice, type MoneyFormat } from './money';

/** The project's unit system and currency, with the app's language and the device's regional format. */
export type BudgetFormat = DisplayFormat & MoneyFormat;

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
  overridden: { en: 'Your price', es: 'Tu precio' },
} satisfies Record<string, LocalizedText>;

export function getUnitSymbol(unit: QuantityUnit, { unitSystem, language }: DisplayFormat): string {
  return unit === 'unit' ? BOM_TEXTS.unit[language] : getDisplayUnit(unit, unitSystem).symbol;
}

/** Formats a quantity that is already in the displayed unit, such as "87.30 ft²" or "4 units". */
export function formatDisplayQuantity(quantity: number, unit: QuantityUnit, format: DisplayFormat): string {
  const { language } = format;
  if (unit !== 'unit') return `${formatRegionalNumber(quantity, format)} ${getUnitSymbol(unit, format)}`;
  return `${formatRegionalNumber(quantity, format, { fractionDigits: 0 })} ${BOM_TEXTS[quantity === 1 ? 'unit' : 'units'][language]}`;
}

/** Returns the reason why `line` adds nothing to the total, or null if it is counted. */
export function getOmissionText(line: BomLine): LocalizedText | null {
  if (line.isExcluded) return BOM_TEXTS.excluded;
  return line.displayPrice === null ? BOM_TEXTS.noPrice : null;
}

/** Returns the cells of `line` for a screen or a printed table. */
export function formatBomLine(line: BomLine, format: BudgetFormat): BomLineTexts {
  const { language } = format;
  const quantity = formatDisplayQuantity(line.displayQuantity, line.unit, format);
  return {
    name: line.name[language],
    quantity: line.groupId === 'walls' ? `${quantity} ${BOM_TEXTS.perSide[language]}` : quantity,
    unitPrice: formatUnitPrice(line.displayPrice, format),
    total: getOmissionText(line)?.[language] ?? formatMoney(line.total, format),
  };
}
