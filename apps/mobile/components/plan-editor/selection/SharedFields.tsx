import {
  acceptCommand,
  chainCommands,
  type Command,
  type CommandResult,
  type ElementRef,
  getWallRun,
  type Project,
  resolveElementSet,
  setWallMaterial,
  updateRoom,
  updateWalls,
  type Wall,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, SectionHeading } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { MaterialPicker } from '../materials/MaterialPicker';
import { useRunCommand } from '../useRunCommand';

/** Returns the value of `key` that all `entities` have, or null if they differ. */
function findSharedValue<Item, Key extends keyof Item>(entities: Item[], key: Key): Item[Key] | null {
  return entities.every((entity) => entity[key] === entities[0][key]) ? entities[0][key] : null;
}

/** Edits all walls, or all rooms, among `elements` at once. */
export function SharedFields({ elements }: { elements: ElementRef[] }): ReactNode {
  const { t } = useTranslation('editor');
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const { walls, rooms } = resolveElementSet(useProject(), elements);

  function runForEach(
    entities: { id: string }[],
    editEntity: (project: Project, id: string) => CommandResult,
  ): void {
    const commands = entities.map(
      ({ id }): Command =>
        (project) =>
          editEntity(project, id),
    );
    runCommand((project) => chainCommands(acceptCommand(project), ...commands));
  }

  function resizeWalls(changes: Partial<Pick<Wall, 'thickness' | 'height'>>): CommandResult {
    return applyCommand((project) => {
      const chords = walls.flatMap((wall) => getWallRun(project, wall));
      return updateWalls(project, new Map(chords.map(({ id }) => [id, changes])));
    });
  }

  return (
    <>
      {walls.length > 0 && (
        <>
          <SectionHeading title={t('selection.wallCount', { count: walls.length })} />
          <FieldRow>
            <LengthField
              label={t('fields.thickness')}
              placeholder={t('selection.mixed')}
              imperialUnit="inches"
              value={findSharedValue(walls, 'thickness')}
              range={LENGTH_RANGES.wallThickness}
              onCommit={(thickness) => resizeWalls({ thickness })}
            />
            <LengthField
              label={t('fields.height')}
              placeholder={t('selection.mixed')}
              value={findSharedValue(walls, 'height')}
              range={LENGTH_RANGES.wallHeight}
              onCommit={(height) => resizeWalls({ height })}
            />
          </FieldRow>
          <MaterialPicker
            label={t('wall.material')}
            usage="wall"
            materialId={findSharedValue(walls, 'materialId')}
            onSelect={(materialId) =>
              runForEach(walls, (project, wallId) => setWallMaterial(project, { wallId }, materialId))
            }
          />
        </>
      )}
      {rooms.length > 0 && (
        <>
          <MaterialPicker
            label={t('selection.flooring', { count: rooms.length })}
            usage="floor"
            materialId={findSharedValue(rooms, 'floorMaterialId')}
            onSelect={(floorMaterialId) =>
              runForEach(rooms, (project, id) => updateRoom(project, id, { floorMaterialId }))
            }
          />
          <MaterialPicker
            label={t('room.wallPaint')}
            usage="wallFinish"
            materialId={findSharedValue(rooms, 'wallPaintId')}
            onSelect={(wallPaintId) =>
              runForEach(rooms, (project, id) => updateRoom(project, id, { wallPaintId }))
            }
          />
        </>
      )}
    </>
  );
}
