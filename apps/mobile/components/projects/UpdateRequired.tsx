import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { NewerDataError } from '@/lib/services/newerDataError';

export function UpdateRequired({ error, children }: PropsWithChildren<{ error: NewerDataError }>): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <EmptyState
      icon="arrow-up-circle-outline"
      tone="info"
      title={t('newerData.title')}
      message={t(`newerData.${error.scope}`)}
    >
      {children}
    </EmptyState>
  );
}
