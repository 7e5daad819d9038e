import type { Point } from '../../foundation/math/point';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { transformPoint, type PlanTransform } from '../../foundation/math/transform';
import { getDotProduct } from '../../foundation/math/vector';
import { slideOpenings } from '../../geometry/openings/openingFit';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getWallDirection, getWallLength, type WallAxis, type WallEnd } from '../../geometry/walls/wallAxis';
import { findWallCurve } from '../../geometry/walls/wallCurves';
import { findWallBody, hasVolume } from '../../geometry/walls/wallGraph';
import { computeEndpointMove, computeLengthChange, computeWallMove } from '../../geometry/walls/wallMotion';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { chainCommands, rejectCommand, type EditResult, type Rejection } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { moveDividerEnds } from './moveDividerEnds';

export function isTooShort(wall: WallAxis): boolean {
  return roundCoordinate(getWallLength(wall)) < MIN_WALL_LENGTH;
}

export function rejectShortWall(): Rejection {
  return rejectCommand('wallTooShort', { field: 'length', min: MIN_WALL_LENGTH });
}

/** Stores the endpoints of `movedWalls`, slides their openings and stretches the dividers that end on them. */
export function applyWallAxes(project: Project, movedWalls: Wall[]): EditResult {
  const axes = new Map<string, WallAxis>();
  const openingChanges = new Map<string, { offset: number }>();
  for (const movedWall of movedWalls) {
    const { id, x1, y1, x2, y2 } = movedWall;
    const wall = findEntity(project, 'walls', id);
    if (!wall) return rejectCommand('elementNotFound');
    // `syncCurves` divides a curve again when its chords become short.
    const isChord = findWallCurve(project, id) && hasVolume({ length: getWallLength(movedWall) });
    if (isTooShort(movedWall) && !isTooShort(wall) && !isChord) return rejectShortWall();
    axes.set(id, { x1, y1, x2, y2 });
    slideOpenings(getWallOpenings(project, id), wall, movedWall).forEach((opening) =>
      openingChanges.set(opening.id, { offset: opening.offset }),
    );
  }
  return chainCommands(
    updateEntities(project, 'walls', axes),
    (next) => updateEntities(next, 'openings', openingChanges),
    (next) => moveDividerEnds(project, next),
  );
}

export function isReversed(project: Project, movedWall: Wall): boolean {
  const wall = findEntity(project, 'walls', movedWall.id) ?? movedWall;
  return getDotProduct(getWallDirection(wall), getWallDirection(movedWall)) < 0;
}

/** Commits `movedWalls`, unless one of them was shortened past zero length. */
function stretchWalls(project: Project, movedWalls: Wall[]): EditResult {
  if (movedWalls.some((wall) => isReversed(project, wall))) return rejectShortWall();
  return applyWallAxes(project, movedWalls);
}

/** Returns the walls that `moveWall` would change, without validation. It is fast enough for each pointer event. */
export function previewWallMove(project: Project, wallId: string, delta: Point): Wall[] {
  const body = findWallBody(project, wallId);
  return body ? computeWallMove([body], delta) : [];
}

/** Moves a wall with the walls that continue it, and stretches the walls that are joined to them. */
export const moveWall = defineCommand((project: Project, wallId: string, delta: Point) => {
  if (!findEntity(project, 'walls', wallId)) return rejectCommand('elementNotFound');
  return stretchWalls(project, previewWallMove(project, wallId, delta));
});

/** Returns the walls that `moveCorner` would change, without validation. It is fast enough for each pointer event. */
export function previewCornerMove(project: Project, wallId: string, end: WallEnd, target: Point): Wall[] {
  const endpoint = (findWallCurve(project, wallId) ?? findWallBody(project, wallId))?.endpoints[
    end === 'start' ? 0 : 1
  ];
  return endpoint ? computeEndpointMove([endpoint], () => target) : [];
}

/** Moves one end of a wall or of its curve to `target`, with every wall that ends at the same point. */
export const moveCorner = defineCommand((project: Project, wallId: string, end: WallEnd, target: Point) => {
  if (!findEntity(project, 'walls', wallId)) return rejectCommand('elementNotFound');
  return applyWallAxes(project, previewCornerMove(project, wallId, end, target));
});

/** Sets the center-line length of a wall by moving a free end, or else its end with the wall across it. */
export const setWallLength = defineCommand((project: Project, wallId: string, length: number) => {
  const body = findWallBody(project, wallId);
  if (!body) return rejectCommand('elementNotFound');
  if (length < MIN_WALL_LENGTH) return rejectShortWall();
  const movedWalls = computeLengthChange(body, length);
  const isInexact = movedWalls.some(
    (wall) => wall.id === wallId && Math.abs(getWallLength(wall) - length) > TOLERANCE,
  );
  return isInexact ? rejectCommand('blockedByWalls') : stretchWalls(project, movedWalls);
});

/** Moves or rotates `walls` together, and stretches the walls that are joined to them. */
export function transformWalls(project: Project, walls: Wall[], transform: PlanTransform): EditResult {
  const bodies = walls.flatMap(({ id }) => findWallBody(project, id) ?? []);
  if (transform.degrees === 0) return stretchWalls(project, computeWallMove(bodies, transform.translation));
  const endpoints = bodies.flatMap((body) => body.endpoints);
  return applyWallAxes(
    project,
    computeEndpointMove(endpoints, (point) => transformPoint(point, transform)),
  );
}
