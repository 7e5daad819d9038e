import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingView, Screen } from '@/components/ui';

import { useArState } from './arContext';
import { ArNotice } from './ArNotice';
import { CameraPreview } from './CameraPreview';
import { Introduction } from './Introduction';
import { ModelPreparation } from './ModelPreparation';
import { SessionView } from './SessionView';

/** The view of the controller's status. */
export function ArContent(): ReactNode {
  const { t } = useTranslation('ar');
  const status = useArState((state) => state.status);
  switch (status) {
    case 'permissionRequired':
      return <Introduction />;
    case 'previewing':
      return <CameraPreview />;
    case 'preparing':
      return <ModelPreparation />;
    case 'running':
      return <SessionView />;
    default:
      return (
        <Screen title={t('title')} isScrollable={false}>
          {status === 'checking' ? <LoadingView /> : <ArNotice status={status} />}
        </Screen>
      );
  }
}
