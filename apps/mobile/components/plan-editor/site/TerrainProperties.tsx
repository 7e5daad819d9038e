import {
  COMFORTABLE_GRADIENT_PERCENT,
  type CommandResult,
  findEntity,
  formatArea,
  formatNumber,
  formatQuantity,
  getEarthworks,
  getFeatureSurface,
  getPolygonArea,
  getTerrainMaterialId,
  setAccessRampGradient,
  TERRAIN_KIND_TRAITS,
  type TerrainFeatureChanges,
  updateTerrainFeature,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FieldRow, LengthField, NoticeBanner } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import type { ElementPropertiesProps } from '../editorProps';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { propertyStyles } from '../properties/propertyStyles';
import { RotationRow } from '../properties/RotationRow';
import { useRunCommand } from '../useRunCommand';
import { DirectionRow } from './DirectionRow';
import { TerrainKindChoice } from './TerrainKindChoice';

const MAX_DRIVABLE_GRADIENT_PERCENT = 25;

export function TerrainProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('site');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const feature = findEntity(project, 'terrainFeatures', elementId);
  if (!feature) return null;

  const { isCut, hasDirection } = TERRAIN_KIND_TRAITS[feature.kind];
  const { direction, gradientPercent } = getFeatureSurface(project, feature);
  const earthwork = getEarthworks(project).find(({ featureId }) => featureId === elementId);
  const applyChanges = (changes: TerrainFeatureChanges): CommandResult =>
    applyCommand((current) => updateTerrainFeature(current, elementId, changes));
  const lengthenRamp = (): CommandResult =>
    runCommand((current) => setAccessRampGradient(current, elementId, COMFORTABLE_GRADIENT_PERCENT));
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
    <ElementSheet
      element={{ kind: 'terrainFeature', id: elementId }}
      title={t(`terrain.kinds.${feature.kind}`)}
      subtitle={summaryParts.join(' · ')}
      moreFields={<RotationRow element={{ kind: 'terrainFeature', id: elementId }} />}
    >
      {feature.kind === 'accessRamp' && gradientPercent > MAX_DRIVABLE_GRADIENT_PERCENT && (
        <NoticeBanner
          tone="warning"
          message={t('terrain.steepRamp', { percent: MAX_DRIVABLE_GRADIENT_PERCENT })}
          action={{ label: t('terrain.lengthenRamp'), onPress: lengthenRamp }}
          style={propertyStyles.leadingBlock}
        />
      )}
      <View style={propertyStyles.leadingBlock}>
        <TerrainKindChoice kind={feature.kind} onChange={(kind) => applyChanges({ kind })} />
      </View>
      <FieldRow>
        <LengthField
          label={t(isCut ? 'terrain.depth' : 'terrain.height')}
          value={feature.depthOrHeight}
          range={LENGTH_RANGES.terrainHeight}
          onCommit={(depthOrHeight) => applyChanges({ depthOrHeight })}
        />
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t(`terrain.descriptions.${feature.kind}`)}
      </AppText>
      {hasDirection && (
        <DirectionRow
          direction={direction}
          isCustom={feature.direction !== undefined}
          onChange={(angle) => applyChanges({ direction: angle })}
        />
      )}
      {isCut && (
        <MaterialPicker
          label={t('terrain.surface')}
          usage="ground"
          materialId={getTerrainMaterialId(feature)}
          onSelect={(materialId) => applyChanges({ materialId })}
        />
      )}
    </ElementSheet>
  );
}
