import {
  type CommandResult,
  convertToAttic,
  findFloorAbove,
  type Floor,
  isAttic,
  roundCoordinate,
  setKneeWallHeight,
  SLAB_THICKNESS,
  updateFloor,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, SwitchRow } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { useRunCommand } from '../useRunCommand';

/** The heights of a full storey or the knee walls of an attic. The highest of several floors can be either. */
export function FloorHeightFields({ floor }: { floor: Floor }): ReactNode {
  const { t } = useTranslation(['editor', 'levels']);
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const isTopFloor = !findFloorAbove(useProject(), floor.id);

  function changeHeight(height: number): CommandResult {
    return applyCommand((project) => updateFloor(project, floor.id, { height }));
  }

  return (
    <>
      {floor.kneeWallHeight === undefined ? (
        <FieldRow>
          <LengthField
            label={t('floors.height')}
            value={floor.height}
            range={LENGTH_RANGES.floorHeight}
            onCommit={changeHeight}
          />
          <LengthField
            label={t('floors.ceilingHeight')}
            value={floor.height - SLAB_THICKNESS}
            range={LENGTH_RANGES.ceilingHeight}
            onCommit={(ceilingHeight) => changeHeight(roundCoordinate(ceilingHeight + SLAB_THICKNESS))}
          />
        </FieldRow>
      ) : (
        <LengthField
          label={t('levels:attic.kneeWallHeight')}
          value={floor.kneeWallHeight}
          range={LENGTH_RANGES.kneeWallHeight}
          onCommit={(height) => applyCommand((project) => setKneeWallHeight(project, floor.id, height))}
        />
      )}
      {(isAttic(floor) || (isTopFloor && floor.index > 0)) && (
        <SwitchRow
          title={t('levels:attic.title')}
          subtitle={t('levels:attic.switchDescription')}
          value={isAttic(floor)}
          onChange={(value) =>
            runCommand((project) =>
              value ? convertToAttic(project, floor.id) : setKneeWallHeight(project, floor.id, undefined),
            )
          }
        />
      )}
    </>
  );
}
