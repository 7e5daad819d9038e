import { formatArea, formatPercent, getPavingSlope, type TerrainFeature } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayFormat, useProject } from '@/lib/hooks';

import { TerrainSheet } from './TerrainSheet';

export function PavingProperties({ feature }: { feature: TerrainFeature }): ReactNode {
  const { t } = useTranslation('plot');
  const displayFormat = useDisplayFormat();
  const { area, maxGradientPercent } = getPavingSlope(useProject(), feature);
  const percent = Math.round(maxGradientPercent);
  const gradientText =
    percent > 0
      ? t('paving.gradient', { percent: formatPercent(percent, displayFormat.language) })
      : t('paving.level');
  return <TerrainSheet feature={feature} summaryParts={[formatArea(area, displayFormat), gradientText]} />;
}
