import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';

/** The switch for `Project.isPartOfBuilding`. */
export function PartOfBuildingRow(props: Omit<ComponentProps<typeof SwitchRow>, 'title'>): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SwitchRow title={t('partOfBuilding.title')} subtitle={t('partOfBuilding.description')} {...props} />
  );
}
