import { formatLength, formatLengthInput, parseLength, type ImperialUnit } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayFormat } from '@/lib/hooks/useDisplayFormat';

import { DraftField, type CommitResult, type DraftFieldProps } from './DraftField';
import { KEYBOARD_TYPES, NUMERIC_INPUT_PROPS } from './numericInput';
import { commitInRange, type NumericValueProps } from './numericValue';

interface LengthFieldProps extends NumericValueProps, Omit<DraftFieldProps, 'value' | 'onCommit'> {
  imperialUnit?: ImperialUnit;
}

/** Edits a length in the open project's units. `value`, `min`, `max` and the committed value are in meters. */
export function LengthField({
  value,
  onCommit,
  min,
  max,
  isSigned = (min ?? 0) < 0,
  imperialUnit = 'feet',
  ...fieldProps
}: LengthFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useDisplayFormat();
  const isMetric = format.unitSystem === 'metric';
  const metricKeyboardType = KEYBOARD_TYPES[isSigned ? 'signed' : 'unsigned'];

  function commitText(text: string): CommitResult {
    const meters = parseLength(text, format.unitSystem, imperialUnit);
    if (meters === null) return t(isMetric ? 'input.invalidMetricLength' : 'input.invalidImperialLength');
    return commitInRange(meters, { min, max, onCommit });
  }

  return (
    <DraftField
      {...NUMERIC_INPUT_PROPS}
      keyboardType={isMetric ? metricKeyboardType : KEYBOARD_TYPES.imperial}
      value={value === null ? '' : formatLengthInput(value, format, imperialUnit)}
      suffix={isMetric ? 'm' : undefined}
      formatLimit={(limit) => formatLength(limit, format, imperialUnit)}
      onCommit={commitText}
      {...fieldProps}
    />
  );
}
