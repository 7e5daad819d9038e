import type { QuantityUnit } from '@atrio/catalog';
import { formatUnitPrice, getUnitSymbol, type parseMoney } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

type PriceError = Exclude<ReturnType<typeof parseMoney>, number>;

const EXAMPLE_PRICE = 1250;

export function usePriceErrorMessage(): (error: PriceError, unit: QuantityUnit) => string {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  return (error, unit) =>
    t(`price.errors.${error}`, {
      currency: format.currency,
      example: formatUnitPrice(EXAMPLE_PRICE, format),
      unit: getUnitSymbol(unit, format),
    });
}
