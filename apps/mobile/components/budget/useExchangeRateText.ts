import { BASE_CURRENCY, formatExchangeRate, getExchangeRate } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useProjectStore } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

/** Returns a text such as "1 USD = 0.92 EUR", or null if the project is in dollars or has no rate. */
export function useExchangeRateText(): string | null {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const { currency } = format;
  const exchangeRate = useProjectStore((state) => getExchangeRate(state.project));
  if (currency === BASE_CURRENCY || exchangeRate === null) return null;
  return t('currency.rate', { rate: formatExchangeRate(exchangeRate, format), currency });
}
