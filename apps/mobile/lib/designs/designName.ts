import type { DesignKey, Project } from '@atrio/engine';
import type { TFunction } from 'i18next';

const LETTERS = 'ABCDEFGHIJ';

/** Returns the name of the design `key` among `designs`, or its localized default. */
export function getDesignName(t: TFunction<'designs'>, designs: Project['designs'], key: DesignKey): string {
  if (key === 'existing') return t('today');
  return (
    designs?.find(({ number }) => number === key)?.name || t('defaultName', { letter: LETTERS[key - 1] })
  );
}
