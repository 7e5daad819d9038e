import { findFloorAbove } from '../floors/floorQueries';
import { subtractVectors } from '../math/vector';
import { type CommandResult, rejectCommand } from '../project/commandResult';
import { type EntityChanges, type EntityInput, findEntity } from '../project/entities';
import { addEntity, updateEntity } from '../project/entityCommands';
import type { Project } from '../project/projectSchema';
import { getStairCenter } from './stairGeometry';
import { DEFAULT_STAIR_SIZE, type Stair } from './stairSchema';

/** `toFloorId` defaults to the floor above `floorId`. */
export type StairInput = Pick<Stair, 'floorId' | 'shape' | 'x' | 'y'> & Partial<EntityInput<'stairs'>>;

export function addStair(project: Project, input: StairInput): CommandResult {
  if (!findEntity(project, 'floors', input.floorId)) return rejectCommand('elementNotFound');
  const toFloorId = input.toFloorId ?? findFloorAbove(project, input.floorId)?.id;
  if (toFloorId === undefined) return rejectCommand('noFloorAbove');
  if (toFloorId === input.floorId) return rejectCommand('valueOutOfRange', { field: 'toFloorId' });
  return addEntity(project, 'stairs', { ...DEFAULT_STAIR_SIZE, rotation: 0, ...input, toFloorId });
}

export function updateStair(
  project: Project,
  stairId: string,
  changes: EntityChanges<'stairs'>,
): CommandResult {
  const stair = findEntity(project, 'stairs', stairId);
  if (!stair) return rejectCommand('elementNotFound');
  const { floorId, toFloorId } = { ...stair, ...changes };
  if (floorId === toFloorId) return rejectCommand('valueOutOfRange', { field: 'toFloorId' });
  return updateEntity(project, 'stairs', stairId, changes);
}

/** Changes the shape, turn or rotation of a stair and moves it so that its center stays in place. */
export function reshapeStair(
  project: Project,
  stairId: string,
  changes: Partial<Pick<Stair, 'shape' | 'turn' | 'rotation'>>,
): CommandResult {
  const stair = findEntity(project, 'stairs', stairId);
  if (!stair) return rejectCommand('elementNotFound');
  const offset = subtractVectors(
    getStairCenter(project, stair),
    getStairCenter(project, { ...stair, ...changes }),
  );
  return updateStair(project, stairId, { ...changes, x: stair.x + offset[0], y: stair.y + offset[1] });
}
