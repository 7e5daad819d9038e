import { getArModelLayout } from '@atrio/scene';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ArContent } from '@/components/ar/ArContent';
import { ArProvider } from '@/components/ar/ArProvider';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useProject, useReturnToPlan } from '@/lib/hooks';

export function ArScreen(): ReactNode {
  const { t } = useTranslation('ar');
  const project = useProject();
  const returnToPlan = useReturnToPlan();
  const layout = useMemo(() => getArModelLayout(project), [project]);

  if (!layout) {
    return (
      <Screen title={t('title')} isScrollable={false}>
        <EmptyState icon={{ material: 'cube-scan' }} title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('empty.action')} onPress={returnToPlan} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ArProvider project={project} layout={layout}>
      <ArContent />
    </ArProvider>
  );
}
