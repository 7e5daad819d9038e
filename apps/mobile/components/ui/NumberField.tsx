import { formatNumber, parseDecimal } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/hooks/useLanguage';

import { DraftField, type CommitResult, type DraftFieldProps } from './DraftField';
import { KEYBOARD_TYPES, NUMERIC_INPUT_PROPS } from './numericInput';
import { commitInRange, type NumericValueProps } from './numericValue';

interface NumberFieldProps extends NumericValueProps, Omit<DraftFieldProps, 'value' | 'onCommit'> {
  /** Maximum count of displayed decimals. */
  fractionDigits?: number;
}

export function NumberField({
  value,
  onCommit,
  min,
  max,
  isSigned = (min ?? 0) < 0,
  fractionDigits = 2,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatValue(number: number): string {
    return formatNumber(number, language, { fractionDigits, minFractionDigits: 0, hasGrouping: false });
  }

  function commitText(text: string): CommitResult {
    const number = parseDecimal(text);
    return number === null ? t('input.invalidNumber') : commitInRange(number, { min, max, onCommit });
  }

  return (
    <DraftField
      {...NUMERIC_INPUT_PROPS}
      keyboardType={KEYBOARD_TYPES[isSigned ? 'signed' : 'unsigned']}
      value={value === null ? '' : formatValue(value)}
      formatLimit={formatValue}
      onCommit={commitText}
      {...fieldProps}
    />
  );
}
