import { TOLERANCE } from '../../foundation/math/scalar';
import { solveLengthLocks } from '../../geometry/length-locks/solveLengthLocks';
import { getLinkedEdgeIndices, type EdgeRef } from '../../geometry/rooms/edgeLocks';
import { getRoomEdges } from '../../geometry/rooms/roomEdges';
import { findEntity } from '../../model/queries/entities';
import { MAX_COORDINATE } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { applyLockSolution } from '../walls/applyLockSolution';

/** A smaller difference is the rounding of a room's polygon. */
const MIN_LENGTH_CHANGE = 1e-5;

function setEdgeLock(project: Project, { roomId, edgeIndex }: EdgeRef, isLocked: boolean): EditResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const linkedIndices = getLinkedEdgeIndices(room, edgeIndex);
  const lockedEdgeIndices = [...room.polygon.keys()].filter((index) =>
    linkedIndices.includes(index) ? isLocked : room.lockedEdgeIndices.includes(index),
  );
  return updateEntity(project, 'rooms', roomId, { lockedEdgeIndices });
}

export const releaseLengthLocks = defineCommand((project: Project, edges: readonly EdgeRef[]) =>
  chainCommands(
    acceptEdit(project),
    ...edges.map(
      (edge): Edit =>
        (next) =>
          setEdgeLock(next, edge, false),
    ),
  ),
);

/**
 * Sets the inside length of a room's edge and locks it. Walls move so that the floor keeps its rooms and its other
 * locks. A `lockConflict` lists the locks that would have to be released.
 */
export const setRoomEdgeLength = defineCommand(
  (project: Project, roomId: string, edgeIndex: number, length: number) => {
    const room = findEntity(project, 'rooms', roomId);
    const edge = room && getRoomEdges(project, room)[edgeIndex];
    if (!edge) return rejectCommand('elementNotFound');
    if (length < TOLERANCE) return rejectCommand('outlineTooSmall');
    if (!(length <= MAX_COORDINATE))
      return rejectCommand('valueOutOfRange', { field: 'length', max: MAX_COORDINATE });
    if (!edge.isEditable) return rejectCommand('blockedByWalls');

    const typedLength = { roomId, edgeIndex, length };
    const locked = setEdgeLock(project, typedLength, true);
    if (Math.abs(length - edge.length) < MIN_LENGTH_CHANGE) return locked;
    return chainCommands(locked, (next) =>
      applyLockSolution(next, solveLengthLocks(next, room.floorId, { typedLength })),
    );
  },
);
