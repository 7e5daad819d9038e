import { CURRENCIES, findCurrency, getCurrenciesNeedingRate, setCurrency } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow, Sheet } from '@/components/ui';
import { useLanguage, useProject } from '@/lib/hooks';

import { ExchangeRateDialog } from './ExchangeRateDialog';
import { useChangeCurrency } from './useChangeCurrency';
import { useExchangeRateText } from './useExchangeRateText';

/** A sheet of currencies, followed by the dialog for the exchange rate of the chosen one. */
export function CurrencyPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('budget');
  const project = useProject();
  const language = useLanguage();
  const rateText = useExchangeRateText();
  const changeCurrency = useChangeCurrency();
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null);
  const codes = new Set([project.currency, ...CURRENCIES.map(({ code }) => code)]);

  function chooseCurrency(code: string): void {
    if (getCurrenciesNeedingRate(project, code).length > 0) return setChosenCurrency(code);
    changeCurrency((currentProject) => setCurrency(currentProject, code));
    onClose();
  }

  if (chosenCurrency) return <ExchangeRateDialog currency={chosenCurrency} onClose={onClose} />;
  return (
    <Sheet title={t('currency.title')} onClose={onClose}>
      {[...codes].map((code) => (
        <RadioRow
          key={code}
          title={findCurrency(code)?.name[language] ?? code}
          subtitle={code === project.currency && rateText ? rateText : code}
          isSelected={code === project.currency}
          onPress={() => chooseCurrency(code)}
        />
      ))}
    </Sheet>
  );
}
