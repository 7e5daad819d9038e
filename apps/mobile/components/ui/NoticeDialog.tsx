import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface NoticeDialogProps {
  title: string;
  message: string;
  onRetry?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Reports the outcome of an operation, with Retry if it can be repeated. */
export function NoticeDialog({ onRetry, ...dialogProps }: NoticeDialogProps): ReactNode {
  const { t } = useTranslation();
  return <Dialog {...dialogProps} confirm={onRetry && { label: t('actions.retry'), onPress: onRetry }} />;
}
