import type { Language } from '@atrio/catalog';
import { BASE_CURRENCY, formatNumber, getExchangeRate } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useProjectStore } from '@/lib/hooks';

import { useBudgetFormat } from './useBudgetFormat';

export function formatExchangeRate(exchangeRate: number, language: Language): string {
  return formatNumber(exchangeRate, language, {
    fractionDigits: 6,
    minFractionDigits: 0,
    hasGrouping: false,
  });
}

/** Returns a text such as "1 USD = 0.92 EUR", or null if the project is in dollars or has no rate. */
export function useExchangeRateText(): string | null {
  const { t } = useTranslation('budget');
  const { currency, language } = useBudgetFormat();
  const exchangeRate = useProjectStore((state) => getExchangeRate(state.project));
  if (currency === BASE_CURRENCY || exchangeRate === null) return null;
  return t('currency.rate', { rate: formatExchangeRate(exchangeRate, language), currency });
}
