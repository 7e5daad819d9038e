import {
  type CommandResult,
  type EntityChanges,
  findEntity,
  fitRampToFloor,
  formatLength,
  getFloor,
  getRampGeometry,
  MAX_RAMP_SLOPE,
  updateRamp,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, NoticeBanner, NumberField } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { showToast } from '@/lib/stores/toastStore';

import type { ElementPropertiesProps } from '../editorProps';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { FloorChoice } from '../properties/FloorChoice';
import { propertyStyles } from '../properties/propertyStyles';
import { useFloorName } from '../useElementNames';
import { DirectionChoice } from './DirectionChoice';
import { RailingChoice } from './RailingChoice';

const MAX_ACCESSIBLE_SLOPE = 10;

export function RampProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('structures');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const getFloorName = useFloorName();
  const ramp = findEntity(project, 'ramps', elementId);
  if (!ramp) return null;

  const { length, rise, toFloor } = getRampGeometry(project, ramp);
  const steepness = Math.abs(ramp.slope);
  const isDescending = ramp.slope < 0;
  const applyChanges = (changes: EntityChanges<'ramps'>): CommandResult =>
    applyCommand((current) => updateRamp(current, elementId, changes));
  const applySteepness = (percent: number): CommandResult =>
    applyChanges({ slope: isDescending ? -percent : percent });

  function applyDestination(toFloorId: string): void {
    const result = applyCommand((current) => fitRampToFloor(current, elementId, toFloorId));
    if (result.ok) return;
    showToast({
      tone: 'danger',
      message: t('ramp.tooShort', { floorName: getFloorName(getFloor(project, toFloorId)) }),
    });
  }

  const subtitle = t(isDescending ? 'ramp.descendingSummary' : 'ramp.risingSummary', {
    length: formatLength(length, displayFormat),
    rise: formatLength(Math.abs(rise), displayFormat),
  });
  const moreFields = (
    <>
      <RailingChoice railing={ramp.railing} onChange={(railing) => applyChanges({ railing })} />
      <MaterialPicker
        label={t('ramp.material')}
        usage="floor"
        materialId={ramp.materialId}
        onSelect={(materialId) => applyChanges({ materialId })}
      />
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'ramp', id: elementId }}
      title={t('ramp.title')}
      subtitle={subtitle}
      moreFields={moreFields}
    >
      <FieldRow>
        <LengthField
          label={t('width')}
          value={ramp.width}
          range={LENGTH_RANGES.rampWidth}
          onCommit={(width) => applyChanges({ width })}
        />
        <NumberField
          label={t('ramp.slope')}
          value={steepness}
          suffix="%"
          min={0}
          max={MAX_RAMP_SLOPE}
          onCommit={applySteepness}
        />
        <LengthField
          label={t('ramp.rise')}
          value={Math.abs(rise)}
          range={{ ...LENGTH_RANGES.rampRise, max: (length * MAX_RAMP_SLOPE) / 100 }}
          onCommit={(height) => applySteepness((100 * height) / length)}
        />
      </FieldRow>
      {steepness > MAX_ACCESSIBLE_SLOPE && (
        <NoticeBanner
          message={t('ramp.steepSlope', { limit: MAX_ACCESSIBLE_SLOPE })}
          style={propertyStyles.block}
        />
      )}
      {steepness > 0 && (
        <DirectionChoice
          direction={isDescending ? 'down' : 'up'}
          onChange={(direction) => applyChanges({ slope: direction === 'down' ? -steepness : steepness })}
          style={propertyStyles.block}
        />
      )}
      <FloorChoice
        label={t(toFloor ? 'leadsTo' : 'ramp.fitToFloor')}
        floorId={toFloor?.id ?? null}
        excludedFloorId={ramp.floorId}
        onChange={applyDestination}
      />
    </ElementSheet>
  );
}
