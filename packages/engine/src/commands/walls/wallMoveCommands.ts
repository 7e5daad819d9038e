import type { Point } from '../../foundation/math/point';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getDotProduct } from '../../foundation/math/vector';
import { slideOpenings } from '../../geometry/openings/openingFit';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getWallDirection, getWallLength, type WallAxis, type WallEnd } from '../../geometry/walls/wallAxis';
import { findWallBody } from '../../geometry/walls/wallGraph';
import {
  computeEndpointMove,
  computeLengthChange,
  computeSingleWallMove,
  computeWallMove,
} from '../../geometry/walls/wallMotion';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { chainCommands, rejectCommand, type CommandResult } from '../entities/commandResult';
import { updateEntities } from '../entities/entityCommands';
import { syncBuilding } from '../synchronization/syncBuilding';

export function isTooShort(wall: WallAxis): boolean {
  return roundCoordinate(getWallLength(wall)) < MIN_WALL_LENGTH;
}

export function rejectShortWall(): CommandResult {
  return rejectCommand('wallTooShort', { field: 'length', min: MIN_WALL_LENGTH });
}

/** Stores the endpoints of `movedWalls` and slides their openings. It does not update rooms or roofs. */
export function applyWallAxes(project: Project, movedWalls: Wall[]): CommandResult {
  const axes = new Map<string, WallAxis>();
  const openingChanges = new Map<string, { offset: number }>();
  for (const movedWall of movedWalls) {
    const { id, x1, y1, x2, y2 } = movedWall;
    const wall = findEntity(project, 'walls', id);
    if (!wall) return rejectCommand('elementNotFound');
    if (isTooShort(movedWall) && !isTooShort(wall)) return rejectShortWall();
    axes.set(id, { x1, y1, x2, y2 });
    slideOpenings(getWallOpenings(project, id), wall, movedWall).forEach((opening) =>
      openingChanges.set(opening.id, { offset: opening.offset }),
    );
  }
  return chainCommands(updateEntities(project, 'walls', axes), (next) =>
    updateEntities(next, 'openings', openingChanges),
  );
}

function isReversed(project: Project, movedWall: Wall): boolean {
  const wall = findEntity(project, 'walls', movedWall.id) ?? movedWall;
  return getDotProduct(getWallDirection(wall), getWallDirection(movedWall)) < 0;
}

/** Commits `movedWalls`, unless one of them was shortened past zero length. */
function stretchWalls(project: Project, movedWalls: Wall[], previousProject = project): CommandResult {
  if (movedWalls.some((wall) => isReversed(project, wall))) return rejectShortWall();
  return syncBuilding(previousProject, applyWallAxes(project, movedWalls));
}

/** Returns the walls that `moveWall` would change, without validation. It is fast enough for each pointer event. */
export function previewWallMove(project: Project, wallId: string, delta: Point): Wall[] {
  const body = findWallBody(project, wallId);
  return body ? computeWallMove(body, delta) : [];
}

/** Moves a wall with the walls that continue it, and stretches the walls that are joined to them. */
export function moveWall(project: Project, wallId: string, delta: Point): CommandResult {
  if (!findEntity(project, 'walls', wallId)) return rejectCommand('elementNotFound');
  return stretchWalls(project, previewWallMove(project, wallId, delta));
}

/**
 * Moves a wall sideways without the walls that continue it, which leaves a step in their line. It removes the joined
 * walls without openings that `shift` leaves no length.
 */
export function moveSingleWall(project: Project, wallId: string, shift: Point): CommandResult {
  const body = findWallBody(project, wallId);
  if (!body) return rejectCommand('elementNotFound');
  const movedWalls = computeSingleWallMove(body, shift);
  const collapsedIds = movedWalls
    .filter((wall) => isTooShort(wall) || isReversed(project, wall))
    .map(({ id }) => id)
    .filter((id) => getWallOpenings(project, id).length === 0);
  if (collapsedIds.length === 0) return stretchWalls(project, movedWalls);

  const remainder = { ...project, walls: project.walls.filter(({ id }) => !collapsedIds.includes(id)) };
  const detachedBody = findWallBody(remainder, wallId);
  if (!detachedBody) return rejectShortWall();
  return stretchWalls(remainder, computeSingleWallMove(detachedBody, shift), project);
}

/** Returns the walls that `moveCorner` would change, without validation. It is fast enough for each pointer event. */
export function previewCornerMove(project: Project, wallId: string, end: WallEnd, target: Point): Wall[] {
  const endpoint = findWallBody(project, wallId)?.endpoints[end === 'start' ? 0 : 1];
  return endpoint ? computeEndpointMove([endpoint], () => target) : [];
}

/** Moves one end of a wall to `target`, with every wall that ends at the same point. */
export function moveCorner(project: Project, wallId: string, end: WallEnd, target: Point): CommandResult {
  if (!findEntity(project, 'walls', wallId)) return rejectCommand('elementNotFound');
  return syncBuilding(project, applyWallAxes(project, previewCornerMove(project, wallId, end, target)));
}

/** Sets the center-line length of a wall by moving a free end, or else its end with the wall across it. */
export function setWallLength(project: Project, wallId: string, length: number): CommandResult {
  const body = findWallBody(project, wallId);
  if (!body) return rejectCommand('elementNotFound');
  if (length < MIN_WALL_LENGTH) return rejectShortWall();
  const movedWalls = computeLengthChange(body, length);
  const isInexact = movedWalls.some(
    (wall) => wall.id === wallId && Math.abs(getWallLength(wall) - length) > TOLERANCE,
  );
  return isInexact ? rejectCommand('blockedByWalls') : stretchWalls(project, movedWalls);
}
