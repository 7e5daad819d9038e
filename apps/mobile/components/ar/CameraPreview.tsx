import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '@/components/ui';
import { useIsAppActive, useServices } from '@/lib/hooks';

import { useArController } from './arContext';
import { CameraFrame } from './CameraFrame';
import { GuidanceCard } from './GuidanceCard';

/** The live feed before a session. It is unmounted during preparation, which frees the camera for the session. */
export function CameraPreview(): ReactNode {
  const { t } = useTranslation('ar');
  const { arSession, camera } = useServices();
  const controller = useArController();
  const isAppActive = useIsAppActive();
  return (
    <CameraFrame background={isAppActive && <camera.Preview />}>
      <GuidanceCard icon="sunny-outline" title={t('preview.title')} message={t('preview.message')}>
        {arSession.usesGooglePlayServices && (
          <AppText variant="caption" color="textSecondary">
            {t('preview.googleNotice')}
          </AppText>
        )}
        <Button
          icon={{ material: 'cube-scan' }}
          label={t('preview.action')}
          onPress={() => controller.startSession()}
        />
      </GuidanceCard>
    </CameraFrame>
  );
}
