import {
  formatLength,
  formatLengthInput,
  isBareNumber,
  parseLengthInput,
  roundLengthLimit,
  suggestLengths,
  type ImperialUnit,
  type LengthRange,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayFormat } from '@/lib/hooks/useDisplayFormat';

import { DraftField, type CommitResult, type DraftFieldProps } from './DraftField';
import { KEYBOARD_TYPES, NUMERIC_INPUT_PROPS } from './numericInput';
import { commitInRange, type NumericValueProps } from './numericValue';

interface LengthFieldProps
  extends Pick<NumericValueProps, 'value' | 'onCommit'>, Omit<DraftFieldProps, 'value' | 'onCommit'> {
  range: LengthRange;
  imperialUnit?: ImperialUnit;
}

/** Edits a length in the open project's units. `value` and the committed value are in meters. */
export function LengthField({
  value,
  onCommit,
  range,
  imperialUnit = 'feet',
  ...fieldProps
}: LengthFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useDisplayFormat();
  const { unitSystem } = format;
  const isMetric = unitSystem === 'metric';
  const metricKeyboardType = KEYBOARD_TYPES[range.min < 0 ? 'signed' : 'unsigned'];
  const fieldUnit = isMetric ? 'meters' : imperialUnit;

  /** Text such as `8' 6"` or `90 cm` displays its own unit. */
  function getUnitSuffix(text: string): string | undefined {
    return text === '' || isBareNumber(text) ? t(`input.unitSymbols.${fieldUnit}`) : undefined;
  }

  function commitText(text: string): CommitResult {
    const meters = parseLengthInput(text, unitSystem, imperialUnit);
    if (typeof meters === 'string')
      return t(`input.lengthErrors.${meters}`, { example: t(`input.lengthExamples.${unitSystem}`) });
    const suggestions = suggestLengths(text, range, unitSystem, imperialUnit);
    if (suggestions.length === 0) return commitInRange(meters, { ...range, onCommit });
    const message = t('input.suggestion', { unit: t(`input.unitNames.${fieldUnit}`), text: suggestions[0] });
    return { message, suggestions };
  }

  return (
    <DraftField
      {...NUMERIC_INPUT_PROPS}
      keyboardType={isMetric ? metricKeyboardType : KEYBOARD_TYPES.imperial}
      value={value === null ? '' : formatLengthInput(value, format, imperialUnit)}
      getSuffix={getUnitSuffix}
      formatLimit={(limit, bound) => formatLength(roundLengthLimit(limit, bound, unitSystem), format)}
      onCommit={commitText}
      {...fieldProps}
    />
  );
}
