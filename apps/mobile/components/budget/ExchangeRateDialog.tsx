import {
  computeBudget,
  exchangeRateSchema,
  formatExchangeRate,
  formatMoney,
  getCurrenciesNeedingRate,
  getExchangeRate,
  parseExchangeRate,
  setCurrency,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Dialog, TextField } from '@/components/ui';
import { KEYBOARD_TYPES, NUMERIC_INPUT_PROPS } from '@/components/ui/numericInput';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { useChangeCurrency } from './useChangeCurrency';

const EXAMPLE_RATE = 0.92;

interface ExchangeRateDialogProps {
  /** The project's next currency, or its current one to change only the rate. */
  currency: string;
  onClose: () => void;
}

export function ExchangeRateDialog({ currency, onClose }: ExchangeRateDialogProps): ReactNode {
  const { t } = useTranslation('budget');
  const project = useProject();
  const format = useBudgetFormat();
  const changeCurrency = useChangeCurrency();
  const currentRate = getExchangeRate(project);
  const [textsByCurrency, setTextsByCurrency] = useState<Partial<Record<string, string>>>(
    currentRate === null ? {} : { [project.currency]: formatExchangeRate(currentRate, format) },
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const fields = getCurrenciesNeedingRate(project, currency).map((code) => {
    const text = textsByCurrency[code] ?? '';
    const parsedRate = parseExchangeRate(text, code);
    const errorMessage =
      parsedRate === 'ambiguousSeparator'
        ? t('currency.ambiguousRate', { text })
        : t('currency.invalidRate', { example: formatExchangeRate(EXAMPLE_RATE, format) });
    return { code, text, errorMessage, rate: exchangeRateSchema.safeParse(parsedRate).data };
  });
  const rates = Object.fromEntries(fields.map(({ code, rate }) => [code, rate]));
  const preview = setCurrency(project, currency, rates);

  function submitRates(): void {
    setHasSubmitted(true);
    if (fields.some(({ rate }) => rate === undefined)) return;
    changeCurrency((currentProject) => setCurrency(currentProject, currency, rates));
    onClose();
  }

  const overridesNote = t(
    currency === project.currency ? 'currency.overridesKept' : 'currency.overridesConverted',
  );
  return (
    <Dialog
      title={t('currency.rateTitle')}
      message={
        project.priceOverrides.length > 0
          ? `${t('currency.rateMessage')} ${overridesNote}`
          : t('currency.rateMessage')
      }
      confirm={{ label: t('currency.apply'), onPress: submitRates }}
      onClose={onClose}
    >
      {fields.map(({ code, text, errorMessage, rate }, index) => (
        <TextField
          key={code}
          {...NUMERIC_INPUT_PROPS}
          autoFocus={index === 0}
          label={t('currency.rateLabel', { currency: code })}
          suffix={code}
          keyboardType={KEYBOARD_TYPES.unsigned}
          value={text}
          errorMessage={hasSubmitted && rate === undefined ? errorMessage : null}
          onChangeText={(nextText) => setTextsByCurrency({ ...textsByCurrency, [code]: nextText })}
          onSubmitEditing={submitRates}
        />
      ))}
      {preview.ok && (
        <AppText variant="bodyStrong">
          {t('currency.newTotal', {
            total: formatMoney(computeBudget(preview.project).total, { ...format, currency }),
          })}
        </AppText>
      )}
    </Dialog>
  );
}
