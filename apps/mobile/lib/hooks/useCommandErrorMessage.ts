import type { CommandError } from '@atrio/engine';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export type FormatLimit = (limit: number, bound: 'min' | 'max') => string;

/** With `formatLimit`, the message of an out-of-range value states the allowed range. */
type GetCommandErrorMessage = (error: CommandError, formatLimit?: FormatLimit) => string;

export function useCommandErrorMessage(): GetCommandErrorMessage {
  const { t } = useTranslation();
  return useCallback(
    (error, formatLimit) => {
      if (error.code === 'valueOutOfRange' && formatLimit) {
        const min = error.min !== undefined && formatLimit(error.min, 'min');
        const max = error.max !== undefined && formatLimit(error.max, 'max');
        if (min && max) return t('ranges.between', { min, max });
        if (min) return t('ranges.atLeast', { min });
        if (max) return t('ranges.atMost', { max });
      }
      return t(`commandErrors.${error.code}`);
    },
    [t],
  );
}
