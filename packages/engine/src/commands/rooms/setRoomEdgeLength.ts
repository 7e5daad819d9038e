import { TOLERANCE } from '../../foundation/math/scalar';
import { solveLengthLocks } from '../../geometry/length-locks/solveLengthLocks';
import { getLinkedEdgeIndices, type EdgeRef } from '../../geometry/rooms/edgeLocks';
import { findRoomLength } from '../../geometry/rooms/roomEdges';
import { getSpans, hasLength, isSpanLocked } from '../../geometry/rooms/spanLocks';
import { findEntity } from '../../model/queries/entities';
import { MAX_COORDINATE } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { applyLockSolution } from '../walls/applyLockSolution';

/** A smaller difference is the rounding of a room's polygon. */
const MIN_LENGTH_CHANGE = 1e-5;

/** Spans of equal length share a lock, so they are released together. */
function getLockedSpanLengths(room: Room, index: number, length: number | null): number[] {
  const spans = getSpans(room.polygon);
  const editedSpan = spans.find((span) => span.index === index);
  const otherLengths = spans
    .filter((span) => span !== editedSpan && isSpanLocked(room, span))
    .map((span) => span.length);
  if (!editedSpan) return otherLengths;
  return length === null
    ? otherLengths.filter((other) => !hasLength(editedSpan, other))
    : [...otherLengths, length];
}

/** Locks an edge or a span that is about to get `length`, or releases it if `length` is null. */
function setEdgeLock(project: Project, { roomId, edgeIndex }: EdgeRef, length: number | null): EditResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const linkedIndices = getLinkedEdgeIndices(room, edgeIndex);
  const lockedEdgeIndices = [...room.polygon.keys()].filter((index) =>
    linkedIndices.includes(index) ? length !== null : room.lockedEdgeIndices.includes(index),
  );
  const lockedSpanLengths = getLockedSpanLengths(room, edgeIndex, length);
  return updateEntity(project, 'rooms', roomId, { lockedEdgeIndices, lockedSpanLengths });
}

export const releaseLengthLocks = defineCommand((project: Project, edges: readonly EdgeRef[]) =>
  chainCommands(
    acceptEdit(project),
    ...edges.map(
      (edge): Edit =>
        (next) =>
          setEdgeLock(next, edge, null),
    ),
  ),
);

/**
 * Sets the inside length of a room's edge or span and locks it. Walls move so that the floor keeps its rooms and its other
 * locks. A `lockConflict` lists the locks that would have to be released.
 */
export const setRoomEdgeLength = defineCommand(
  (project: Project, roomId: string, edgeIndex: number, length: number) => {
    const room = findEntity(project, 'rooms', roomId);
    const edge = room && findRoomLength(project, room, edgeIndex);
    if (!edge) return rejectCommand('elementNotFound');
    if (length < TOLERANCE) return rejectCommand('outlineTooSmall');
    if (!(length <= MAX_COORDINATE))
      return rejectCommand('valueOutOfRange', { field: 'length', max: MAX_COORDINATE });
    if (!edge.isEditable) return rejectCommand('blockedByWalls');

    const typedLength = { roomId, edgeIndex, length };
    const locked = setEdgeLock(project, typedLength, length);
    if (Math.abs(length - edge.length) < MIN_LENGTH_CHANGE) return locked;
    return chainCommands(locked, (next) =>
      applyLockSolution(next, solveLengthLocks(next, room.floorId, { typedLength })),
    );
  },
);
