import {
  type CommandResult,
  type EntityChanges,
  findBlockedStairEnd,
  findEntity,
  formatStepLength,
  getStairGeometry,
  MAX_COMFORTABLE_RISER,
  reshapeStair,
  type Stair,
  TOLERANCE,
  updateStair,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow, LengthField, NoticeBanner, SegmentedControl } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import type { ElementPropertiesProps } from '../editorProps';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { FloorChoice } from '../properties/FloorChoice';
import { PoseFields } from '../properties/PoseFields';
import { propertyStyles } from '../properties/propertyStyles';
import { PoseRotationRow } from '../properties/RotationRow';
import { RailingChoice } from './RailingChoice';
import { StairShapeChoice } from './StairShapeChoice';

const TURNS: Stair['turn'][] = ['left', 'right'];

export function StairProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('structures');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const stair = findEntity(project, 'stairs', elementId);
  if (!stair) return null;

  const { treads, builtRiser, builtTread } = getStairGeometry(project, stair);
  const blockedEnd = findBlockedStairEnd(project, stair);
  const formatStep = (length: number): string => formatStepLength(length, displayFormat);
  const applyChanges = (changes: EntityChanges<'stairs'>): CommandResult =>
    applyCommand((current) => updateStair(current, elementId, changes));
  const applyInPlace = (changes: EntityChanges<'stairs'>): CommandResult =>
    applyCommand((current) => reshapeStair(current, elementId, changes));

  const moreFields = (
    <>
      <RailingChoice railing={stair.railing} onChange={(railing) => applyChanges({ railing })} />
      <MaterialPicker
        label={t('stair.material')}
        usage="floor"
        materialId={stair.materialId}
        onSelect={(materialId) => applyChanges({ materialId })}
      />
      <PoseFields pose={stair} onMove={applyChanges} onRotate={(rotation) => applyInPlace({ rotation })} />
      {project.floors.length > 2 && (
        <>
          <FloorChoice
            label={t('startsOn')}
            floorId={stair.floorId}
            excludedFloorId={stair.toFloorId}
            onChange={(floorId) => applyChanges({ floorId })}
          />
          <FloorChoice
            label={t('leadsTo')}
            floorId={stair.toFloorId}
            excludedFloorId={stair.floorId}
            onChange={(toFloorId) => applyChanges({ toFloorId })}
          />
        </>
      )}
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'stair', id: elementId }}
      title={t('stair.title')}
      subtitle={t('stair.summary', { count: treads.length, riser: formatStep(builtRiser) })}
      moreFields={moreFields}
    >
      {blockedEnd && (
        <NoticeBanner
          tone="warning"
          message={t(`stair.blocked.${blockedEnd}`)}
          style={propertyStyles.block}
        />
      )}
      <View style={propertyStyles.leadingBlock}>
        <StairShapeChoice
          shape={stair.shape}
          turn={stair.turn}
          onChange={(shape) => applyInPlace({ shape })}
        />
      </View>
      <FieldRow>
        <LengthField
          label={t('width')}
          value={stair.width}
          range={LENGTH_RANGES.stairWidth}
          onCommit={(width) => applyChanges({ width })}
        />
        <LengthField
          label={t('stair.riser')}
          value={stair.riser}
          imperialUnit="inches"
          range={LENGTH_RANGES.stairRiser}
          onCommit={(riser) => applyChanges({ riser })}
        />
        <LengthField
          label={t('stair.tread')}
          value={stair.tread}
          imperialUnit="inches"
          range={LENGTH_RANGES.stairTread}
          onCommit={(tread) => applyChanges({ tread })}
        />
      </FieldRow>
      {builtRiser > MAX_COMFORTABLE_RISER + Number.EPSILON && (
        <NoticeBanner
          tone="warning"
          message={t('stair.steepRiser', { limit: formatStep(MAX_COMFORTABLE_RISER) })}
          style={propertyStyles.block}
        />
      )}
      {builtTread < stair.tread - TOLERANCE && (
        <NoticeBanner
          message={t('stair.reducedTread', { tread: formatStep(builtTread) })}
          style={propertyStyles.block}
        />
      )}
      {stair.shape !== 'straight' && (
        <SegmentedControl
          options={TURNS.map((value) => ({ value, label: t(`stair.turn.${value}`) }))}
          value={stair.turn}
          onChange={(turn) => applyInPlace({ turn })}
          accessibilityLabel={t('stair.turn.label')}
          style={propertyStyles.block}
        />
      )}
      <PoseRotationRow rotation={stair.rotation} onRotate={(rotation) => applyInPlace({ rotation })} />
    </ElementSheet>
  );
}
