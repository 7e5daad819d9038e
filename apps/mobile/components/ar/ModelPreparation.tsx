import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, ProgressBar } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useArController, useArState } from './arContext';
import { CameraFrame } from './CameraFrame';
import { GuidanceCard } from './GuidanceCard';
import { overlayStyles } from './overlayStyles';

const ICON_SIZE = 96;

export function ModelPreparation(): ReactNode {
  const { t } = useTranslation(['ar', 'common']);
  const { name } = useProject();
  const controller = useArController();
  const progress = useArState((state) => state.progress);
  const background = (
    <View style={overlayStyles.centered}>
      <Icon name={{ material: 'cube-scan' }} size={ICON_SIZE} color="textSecondary" />
    </View>
  );
  return (
    <CameraFrame background={background}>
      <GuidanceCard icon="home-outline" title={t('preparing')} message={name}>
        <ProgressBar label={t('preparing')} progress={progress} />
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={() => controller.cancelSession()}
        />
      </GuidanceCard>
    </CameraFrame>
  );
}
