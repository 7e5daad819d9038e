import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui';
import { NewerDataError } from '@/lib/services/newerDataError';

import { UpdateRequired } from './UpdateRequired';

interface LibraryErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces a list of projects that could not be loaded. */
export function LibraryError({ error, onRetry }: LibraryErrorProps): ReactNode {
  const { t } = useTranslation('projects');
  if (error instanceof NewerDataError) return <UpdateRequired error={error} />;
  return <ErrorState title={t('listError.title')} message={t('listError.message')} onRetry={onRetry} />;
}
