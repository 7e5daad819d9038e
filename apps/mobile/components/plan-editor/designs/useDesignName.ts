import { type DesignKey, getDesigns } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useProjectStore } from '@/lib/hooks';

const LETTERS = 'ABCDEFGHIJ';

export function useDesignName(): (key: DesignKey) => string {
  const { t } = useTranslation('designs');
  const designs = useProjectStore(({ project }) => getDesigns(project));
  return (key) =>
    key === 'existing'
      ? t('today')
      : designs.find(({ number }) => number === key)?.name || t('defaultName', { letter: LETTERS[key - 1] });
}
