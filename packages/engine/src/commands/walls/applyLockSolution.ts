import { getPolygonEdges } from '../../foundation/math/polygon';
import { addVectors, getDistance } from '../../foundation/math/vector';
import type { LockSolution } from '../../geometry/length-locks/solveLengthLocks';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getLockedSegments, LOCK_TOLERANCE, type LockConflict } from '../../geometry/rooms/edgeLocks';
import { getSpans, hasLength } from '../../geometry/rooms/spanLocks';
import { createWallAxis, getWallSegment } from '../../geometry/walls/wallAxis';
import { findEntity } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { syncFloorRooms } from '../synchronization/syncRooms';
import { applyWallAxes, isReversed, isTooShort } from './wallMoveCommands';

/** Returns the walls that move, and the dividers in the form of walls. */
function getMovedLines(project: Project, { displacements }: LockSolution): Wall[] {
  const bodies = new Set(Array.from(displacements.keys(), ({ body }) => body));
  return [...bodies].map((body) => {
    const wall = findEntity(project, 'walls', body.wall.id) ?? body.wall;
    const [start, end] = getWallSegment(wall).map((point, index) =>
      addVectors(point, displacements.get(body.endpoints[index]) ?? [0, 0]),
    );
    return { ...wall, ...createWallAxis(start, end) };
  });
}

/** Stores `movedWalls`, and removes those that are left no length, such as a step in a facade that closes. */
function moveWalls(project: Project, movedWalls: Wall[]): EditResult {
  const collapsedWalls = movedWalls.filter(
    (wall) =>
      isReversed(project, wall) ||
      (isTooShort(wall) && !isTooShort(findEntity(project, 'walls', wall.id) ?? wall)),
  );
  if (collapsedWalls.some(({ id }) => getWallOpenings(project, id).length > 0))
    return rejectCommand('blockedByWalls');
  return applyWallAxes(
    removeEntities(project, collapsedWalls),
    movedWalls.filter((wall) => !collapsedWalls.includes(wall)),
  );
}

/** Returns by how much the edges of `room` miss the ends of a locked edge of `expectedRoom`. */
function measureDisagreement(room: Room, expectedRoom: Room, edgeIndex: number): number {
  const [start, end] = getPolygonEdges(expectedRoom.polygon)[edgeIndex];
  return Math.min(
    ...getPolygonEdges(room.polygon).map((edge) => getDistance(edge[0], start) + getDistance(edge[1], end)),
  );
}

function hasLockedSpans(room: Room, expectedRoom: Room): boolean {
  return expectedRoom.lockedSpanLengths.every((length) =>
    getSpans(room.polygon).some((span) => hasLength(span, length)),
  );
}

/**
 * Synchronizes the rooms of `project`, unless its walls enclose other rooms than `solution` expects or miss a lock.
 * The solver does not see walls that collide, or the notch that unequal thicknesses leave in a shallow corner.
 */
function verifyRooms(project: Project, { floorId, polygons, keptLocks }: LockSolution): EditResult {
  const expectedRooms = project.rooms.map((room) => {
    const polygon = polygons.get(room.id);
    return polygon ? { ...room, polygon } : room;
  });
  const syncedProject = syncFloorRooms({ ...project, rooms: expectedRooms }, floorId, project);
  if (syncedProject.rooms.length !== expectedRooms.length) return rejectCommand('blockedByWalls');

  const conflicts: LockConflict[] = [];
  for (const expectedRoom of expectedRooms) {
    const room = findEntity(syncedProject, 'rooms', expectedRoom.id);
    if (!room || !hasLockedSpans(room, expectedRoom)) return rejectCommand('blockedByWalls');
    if (room.lockedEdgeIndices.length >= getLockedSegments(expectedRoom).length) continue;
    const missedLocks = keptLocks
      .filter(({ roomId, edgeIndex }) => roomId === room.id && edgeIndex < expectedRoom.polygon.length)
      .map((lock) => ({ ...lock, disagreement: measureDisagreement(room, expectedRoom, lock.edgeIndex) }))
      .filter(({ disagreement }) => disagreement > LOCK_TOLERANCE);
    if (missedLocks.length === 0) return rejectCommand('blockedByWalls');
    conflicts.push(...missedLocks);
  }
  return conflicts.length > 0 ? rejectCommand('lockConflict', { conflicts }) : acceptEdit(syncedProject);
}

/** Moves the walls of `project`, which has the change that `solution` was computed for, so that its locks hold. */
export function applyLockSolution(project: Project, solution: LockSolution): EditResult {
  const { conflicts, isBlocked } = solution;
  if (isBlocked) return rejectCommand('blockedByWalls');
  if (conflicts.length > 0) return rejectCommand('lockConflict', { conflicts });
  const movedLines = getMovedLines(project, solution);
  const dividerAxes = new Map(
    movedLines
      .filter(({ id }) => findEntity(project, 'dividers', id))
      .map(({ id, x1, y1, x2, y2 }) => [id, { x1, y1, x2, y2 }]),
  );
  return chainCommands(
    moveWalls(
      project,
      movedLines.filter(({ id }) => !dividerAxes.has(id)),
    ),
    (next) => updateEntities(next, 'dividers', dividerAxes),
    (next) => verifyRooms(next, solution),
  );
}
