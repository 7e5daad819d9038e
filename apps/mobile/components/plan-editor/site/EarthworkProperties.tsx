import {
  COMFORTABLE_GRADIENT_PERCENT,
  type CommandResult,
  formatArea,
  formatNumber,
  formatQuantity,
  getEarthworks,
  getFeatureSurface,
  getPolygonArea,
  setAccessRampGradient,
  TERRAIN_KIND_TRAITS,
  type TerrainFeature,
  type TerrainKind,
  type TerrainFeatureChanges,
  updateTerrainFeature,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FieldRow, LengthField, NoticeBanner } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { propertyStyles } from '../properties/propertyStyles';
import { useRunCommand } from '../useRunCommand';
import { DirectionRow } from './DirectionRow';
import { TerrainSheet } from './TerrainSheet';

const MAX_DRIVABLE_GRADIENT_PERCENT = 25;

interface EarthworkPropertiesProps {
  feature: TerrainFeature;
  kind: Exclude<TerrainKind, 'slope' | 'paving'>;
}

export function EarthworkProperties({ feature, kind }: EarthworkPropertiesProps): ReactNode {
  const { t } = useTranslation('site');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();

  const { isCut, hasDirection } = TERRAIN_KIND_TRAITS[kind];
  const { direction, gradientPercent } = getFeatureSurface(project, feature);
  const earthwork = getEarthworks(project).find(({ featureId }) => featureId === feature.id);
  const applyChanges = (changes: TerrainFeatureChanges): CommandResult =>
    applyCommand((current) => updateTerrainFeature(current, feature.id, changes));
  const lengthenRamp = (): CommandResult =>
    runCommand((current) => setAccessRampGradient(current, feature.id, COMFORTABLE_GRADIENT_PERCENT));
  const summaryParts = [
    hasDirection
      ? t('terrain.gradient', {
          percent: formatNumber(gradientPercent, displayFormat.language, { fractionDigits: 0 }),
        })
      : formatArea(getPolygonArea(feature.polygon), displayFormat),
  ];
  if (earthwork) {
    const volume = formatQuantity(earthwork.cutVolume + earthwork.fillVolume, 'm3', displayFormat);
    summaryParts.push(t('terrain.volume', { volume }));
  }

  return (
    <TerrainSheet feature={feature} summaryParts={summaryParts}>
      {kind === 'accessRamp' && gradientPercent > MAX_DRIVABLE_GRADIENT_PERCENT && (
        <NoticeBanner
          tone="warning"
          message={t('terrain.steepRamp', { percent: MAX_DRIVABLE_GRADIENT_PERCENT })}
          action={{ label: t('terrain.lengthenRamp'), onPress: lengthenRamp }}
          style={propertyStyles.leadingBlock}
        />
      )}
      <FieldRow>
        <LengthField
          label={t(isCut ? 'terrain.depth' : 'terrain.height')}
          value={feature.depthOrHeight}
          range={LENGTH_RANGES.terrainHeight}
          onCommit={(depthOrHeight) => applyChanges({ depthOrHeight })}
        />
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t(`terrain.descriptions.${kind}`)}
      </AppText>
      {hasDirection && (
        <DirectionRow
          direction={direction}
          isCustom={feature.direction !== undefined}
          onChange={(angle) => applyChanges({ direction: angle })}
        />
      )}
    </TerrainSheet>
  );
}
