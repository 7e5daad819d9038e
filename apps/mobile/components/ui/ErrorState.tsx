import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry?: () => void;
  /** Further buttons, below Retry. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
      {onRetry && <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
