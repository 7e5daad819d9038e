import { getActiveDesignKey } from '@atrio/engine';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useProjectStore } from '@/lib/hooks';

/** Says why a renovation has nothing to list or price. */
export function NoWorkState({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('designs');
  const state = useProjectStore(({ project }) =>
    getActiveDesignKey(project) === 'existing' ? 'today' : 'empty',
  );
  return (
    <EmptyState
      icon={state === 'today' ? 'home-outline' : 'hammer-outline'}
      title={t(`work.${state}Title`)}
      message={t(`work.${state}Message`)}
    >
      {children}
    </EmptyState>
  );
}
