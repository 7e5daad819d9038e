import type { RegionalFormat } from '@atrio/engine';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** Returns the number format of the device's region, or undefined if the device reports no separators. */
export function useRegionalFormat(): RegionalFormat | undefined {
  const [{ regionCode, decimalSeparator: decimal, digitGroupingSeparator: group }] = useLocales();
  return useMemo(
    () => (decimal && group ? { regionCode, decimal, group } : undefined),
    [regionCode, decimal, group],
  );
}
