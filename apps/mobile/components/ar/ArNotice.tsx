import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, type IconName } from '@/components/ui';
import type { ArFailureStatus } from '@/lib/ar/arController';
import { useServices } from '@/lib/hooks';
import { navigateBack } from '@/lib/navigation';

import { useArController } from './arContext';

interface ArNoticeProps {
  status: 'unsupported' | 'permissionDenied' | 'interrupted' | ArFailureStatus;
}

const ICONS = {
  unsupported: { material: 'cube-off-outline' },
  modelTooLarge: 'expand-outline',
  permissionDenied: { material: 'camera-off-outline' },
  interrupted: 'pause-outline',
} satisfies Record<string, IconName>;

/** Explains why AR is not running, and offers the next step. */
export function ArNotice({ status }: ArNoticeProps): ReactNode {
  const { t } = useTranslation(['ar', 'common']);
  const { systemSettings } = useServices();
  const controller = useArController();
  const backProps = { label: t('common:actions.back'), onPress: navigateBack };

  if (status === 'storageFull' || status === 'sessionFailed') {
    const key = status === 'storageFull' ? 'common:storageFull' : status;
    return (
      <ErrorState
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
        onRetry={() => controller.retryLastStep()}
      >
        <Button variant="secondary" {...backProps} />
      </ErrorState>
    );
  }

  const isFinal = status === 'unsupported' || status === 'modelTooLarge';
  return (
    <EmptyState
      icon={ICONS[status]}
      tone={status === 'permissionDenied' ? 'warning' : 'neutral'}
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
    >
      {status === 'permissionDenied' && (
        <Button
          icon="settings-outline"
          label={t('common:actions.openSystemSettings')}
          onPress={() => systemSettings.openAppSettings()}
        />
      )}
      {status === 'interrupted' && (
        <Button
          icon="play-outline"
          label={t('interrupted.action')}
          onPress={() => controller.startSession()}
        />
      )}
      <Button variant={isFinal ? 'primary' : 'secondary'} {...backProps} />
    </EmptyState>
  );
}
