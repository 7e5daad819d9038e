import { getPolygonEdges } from '../../foundation/math/polygon';
import { intersectSegments } from '../../foundation/math/segment';
import { subtractVectors } from '../../foundation/math/vector';
import { getStairCenter, getStairOutline } from '../../geometry/stairs/stairGeometry';
import { findBlockedStairEnd } from '../../geometry/walkable-surfaces/blockedStairEnd';
import { getWallSegment } from '../../geometry/walls/wallAxis';
import {
  findEntity,
  getFloorEntities,
  type EntityChanges,
  type EntityInput,
} from '../../model/queries/entities';
import { findFloorAbove } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_STAIR_SIZE, type Stair } from '../../model/schemas/stairSchema';
import { rejectCommand } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

/** `toFloorId` defaults to the floor above `floorId`. */
export type StairInput = Pick<Stair, 'floorId' | 'shape' | 'x' | 'y'> & Partial<EntityInput<'stairs'>>;

type StairReshape = Partial<Pick<Stair, 'shape' | 'turn' | 'rotation'>>;

export const addStair = defineCommand((project: Project, input: StairInput) => {
  if (!findEntity(project, 'floors', input.floorId)) return rejectCommand('elementNotFound');
  const toFloorId = input.toFloorId ?? findFloorAbove(project, input.floorId)?.id;
  if (toFloorId === undefined) return rejectCommand('noFloorAbove');
  if (toFloorId === input.floorId) return rejectCommand('valueOutOfRange', { field: 'toFloorId' });
  return addEntity(project, 'stairs', { ...DEFAULT_STAIR_SIZE, rotation: 0, ...input, toFloorId });
});

export const updateStair = defineCommand(
  (project: Project, stairId: string, changes: EntityChanges<'stairs'>) => {
    const stair = findEntity(project, 'stairs', stairId);
    if (!stair) return rejectCommand('elementNotFound');
    const { floorId, toFloorId } = { ...stair, ...changes };
    if (floorId === toFloorId) return rejectCommand('valueOutOfRange', { field: 'toFloorId' });
    return updateEntity(project, 'stairs', stairId, changes);
  },
);

/** Returns `changes` with the position that keeps the center of `stair` in place. */
function getCenteredChanges(project: Project, stair: Stair, changes: StairReshape): Partial<Stair> {
  const offset = subtractVectors(
    getStairCenter(project, stair),
    getStairCenter(project, { ...stair, ...changes }),
  );
  return { ...changes, x: stair.x + offset[0], y: stair.y + offset[1] };
}

function isClearOfWalls(project: Project, stair: Stair): boolean {
  const edges = getPolygonEdges(getStairOutline(project, stair));
  const crossesWall = getFloorEntities(project.walls, stair.floorId).some((wall) =>
    edges.some((edge) => intersectSegments(...edge, ...getWallSegment(wall))),
  );
  return !crossesWall && !findBlockedStairEnd(project, stair);
}

/**
 * Changes the shape, turn or rotation of a stair around its center. A new shape that would run into a wall instead
 * keeps the first step in place, and turns to the side that is free.
 */
export function reshapeStair(project: Project, stairId: string, changes: StairReshape): CommandResult {
  const stair = findEntity(project, 'stairs', stairId);
  if (!stair) return rejectCommand('elementNotFound');
  const centeredChanges = getCenteredChanges(project, stair, changes);
  const mirroredChanges: StairReshape = { turn: stair.turn === 'left' ? 'right' : 'left', ...changes };
  const candidates = changes.shape ? [centeredChanges, changes, mirroredChanges] : [];
  const clearChanges = candidates.find((candidate) => isClearOfWalls(project, { ...stair, ...candidate }));
  return updateStair(project, stairId, clearChanges ?? centeredChanges);
}
