import {
  formatDisplayQuantity,
  formatLineSize,
  formatRegionalNumber,
  getUnitSymbol,
  type ShoppingEntry,
} from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { restrictLineBreaks } from '@/lib/budget/restrictLineBreaks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

interface ShoppingTexts {
  name: string;
  /** Such as "3 cans". */
  count: string;
  /** The contents of one pack, or the size of one piece. Empty for a piece without a size. */
  packSize: string;
  /** The measured quantity with its waste. Empty for pieces. */
  requirement: string;
}

export function useShoppingTexts(): (entry: ShoppingEntry) => ShoppingTexts {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const formatValue = (value: number): string =>
    formatRegionalNumber(value, format, { fractionDigits: 3, minFractionDigits: 0 });

  return ({ line, pack, packCount, displayPackSize, wastePercent, requiredQuantity }) => {
    const name = line.name[format.language];
    const count = t(`shopping.packs.${pack.kind}`, { count: packCount });
    if (pack.kind === 'piece')
      return { name, count, packSize: formatLineSize(line, format), requirement: '' };
    return {
      name,
      count,
      packSize: t('shopping.packSize', {
        size: `${formatValue(displayPackSize)} ${getUnitSymbol(line.unit, format)}`,
      }),
      requirement: t('shopping.requirement', {
        quantity: formatRegionalNumber(line.displayQuantity, format),
        percent: formatValue(wastePercent),
        required: restrictLineBreaks(formatDisplayQuantity(requiredQuantity, line.unit, format)),
      }),
    };
  };
}
