import type { CommandError } from '@atrio/engine';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** With `formatLimit`, the message of an out-of-range value states the allowed range. */
type GetCommandErrorMessage = (error: CommandError, formatLimit?: (limit: number) => string) => string;

export function useCommandErrorMessage(): GetCommandErrorMessage {
  const { t } = useTranslation();
  return useCallback(
    (error, formatLimit) => {
      if (error.code === 'valueOutOfRange' && formatLimit) {
        const [min, max] = [error.min, error.max].map((limit) =>
          limit === undefined ? null : formatLimit(limit),
        );
        if (min && max) return t('ranges.between', { min, max });
        if (min) return t('ranges.atLeast', { min });
        if (max) return t('ranges.atMost', { max });
      }
      return t(`commandErrors.${error.code}`);
    },
    [t],
  );
}
