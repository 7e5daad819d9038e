import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NoticeBanner, Screen } from '@/components/ui';

import { useArController } from './arContext';
import { PhoneIllustration } from './PhoneIllustration';

/** Explains AR and its use of the camera before the system asks for the permission. */
export function Introduction(): ReactNode {
  const { t } = useTranslation('ar');
  const controller = useArController();
  const footer = (
    <>
      <NoticeBanner tone="neutral" icon="lock-closed-outline" message={t('introduction.privacy')} />
      <Button label={t('introduction.action')} onPress={() => controller.requestPermission()} />
    </>
  );
  return (
    <Screen title={t('title')} isScrollable={false} footer={footer}>
      <EmptyState
        illustration={<PhoneIllustration />}
        title={t('introduction.title')}
        message={t('introduction.message')}
      />
    </Screen>
  );
}
