import {
  type CommandResult,
  findSlopeHeightAtBuilding,
  formatLength,
  formatQuantity,
  getEarthworks,
  getFeatureSurface,
  getSlopeSize,
  resizeSlope,
  setSlopeGradient,
  setSlopeHeightAtBuilding,
  type TerrainFeature,
  type TerrainFeatureChanges,
  updateTerrainFeature,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, ListRow, NumberField } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { convertBearing } from '@/lib/i18n/compassNames';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { useRunCommand } from '../useRunCommand';
import { DirectionRow } from './DirectionRow';
import { TerrainSheet } from './TerrainSheet';

/** The sheet offers to level a slope that misses the ground floor by more than this many meters. */
const MAX_LEVEL_DIFFERENCE = 0.2;

export function SlopeProperties({ feature }: { feature: TerrainFeature }): ReactNode {
  const { t } = useTranslation('plot');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();

  const { id } = feature;
  const size = getSlopeSize(feature);
  const { direction, gradientPercent } = getFeatureSurface(project, feature);
  const heightAtBuilding = findSlopeHeightAtBuilding(project, feature);
  const grading = getEarthworks(project).find(({ source }) => source === 'grading');
  const applyChanges = (changes: TerrainFeatureChanges): CommandResult =>
    applyCommand((current) => updateTerrainFeature(current, id, changes));
  const summaryParts = [
    t('slope.fall', { height: formatLength(Math.abs(feature.depthOrHeight), displayFormat) }),
  ];
  if (grading && heightAtBuilding !== undefined) {
    const volume = formatQuantity(grading.cutVolume + grading.fillVolume, 'm3', displayFormat);
    summaryParts.push(t('slope.grading', { volume }));
  }

  return (
    <TerrainSheet
      feature={feature}
      summaryParts={summaryParts}
      moreFields={
        <FieldRow>
          <NumberField
            label={t('slope.bearing')}
            value={convertBearing(direction, project.northAngle)}
            suffix="°"
            min={0}
            max={360}
            fractionDigits={1}
            onCommit={(bearing) => applyChanges({ direction: convertBearing(bearing, project.northAngle) })}
          />
          <LengthField
            label={t('slope.height')}
            value={feature.depthOrHeight}
            range={LENGTH_RANGES[feature.datum ? 'slopeFall' : 'terrainHeight']}
            onCommit={(depthOrHeight) => applyChanges({ depthOrHeight })}
          />
          {heightAtBuilding !== undefined && (
            <LengthField
              label={t('slope.heightAtBuilding')}
              value={heightAtBuilding}
              range={LENGTH_RANGES.terrainHeight}
              onCommit={(height) => applyCommand((current) => setSlopeHeightAtBuilding(current, id, height))}
            />
          )}
        </FieldRow>
      }
    >
      <FieldRow>
        <NumberField
          label={t('slope.gradient')}
          value={gradientPercent}
          suffix="%"
          fractionDigits={1}
          onCommit={(percent) => applyCommand((current) => setSlopeGradient(current, id, percent))}
        />
        {(['length', 'width'] as const).map((key) => (
          <LengthField
            key={key}
            label={t(`slope.${key}`)}
            value={size[key]}
            range={LENGTH_RANGES.siteLength}
            onCommit={(value) => applyCommand((current) => resizeSlope(current, id, { [key]: value }))}
          />
        ))}
      </FieldRow>
      <DirectionRow
        direction={direction}
        isCustom={false}
        onChange={(angle) => applyChanges({ direction: angle })}
      />
      {heightAtBuilding !== undefined && Math.abs(heightAtBuilding) > MAX_LEVEL_DIFFERENCE && (
        <ListRow
          icon={{ material: 'spirit-level' }}
          color="accent"
          title={t('slope.level')}
          subtitle={t(heightAtBuilding > 0 ? 'slope.aboveFloor' : 'slope.belowFloor', {
            height: formatLength(Math.abs(heightAtBuilding), displayFormat),
          })}
          trailing={null}
          onPress={() => runCommand((current) => setSlopeHeightAtBuilding(current, id, 0))}
        />
      )}
    </TerrainSheet>
  );
}
