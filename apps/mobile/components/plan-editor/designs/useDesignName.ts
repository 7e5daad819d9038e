import { type DesignKey, getDesigns } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { getDesignName } from '@/lib/designs/designName';
import { useProjectStore } from '@/lib/hooks';

export function useDesignName(): (key: DesignKey) => string {
  const { t } = useTranslation('designs');
  const designs = useProjectStore(({ project }) => getDesigns(project));
  return (key) => getDesignName(t, designs, key);
}
