import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { shiftDivider } from '../../geometry/walls/dividerMotion';
import { createWallAxis, getWallSegment, mapWallAxis } from '../../geometry/walls/wallAxis';
import { getFloorEntities } from '../../model/queries/entities';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH } from '../../model/schemas/wallSchema';
import { chainCommands, rejectCommand, type Rejection } from '../entities/editResult';
import { addEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { getHostChanges, moveDividerEnds, storeDividers } from '../walls/moveDividerEnds';
import { isTooShort } from '../walls/wallMoveCommands';

interface DividerInput {
  floorId: string;
  start: Point;
  end: Point;
}

function rejectShortDivider(): Rejection {
  return rejectCommand('dividerTooShort', { field: 'length', min: MIN_WALL_LENGTH });
}

export const addDivider = defineCommand((project: Project, { floorId, start, end }: DividerInput) => {
  const divider = { floorId, ...createWallAxis(start, end) };
  return isTooShort(divider) ? rejectShortDivider() : addEntity(project, 'dividers', divider);
});

/** Returns `divider` moved by `delta` along the walls and dividers that it ends on, for `moveDividers`. */
export function previewDividerMove(project: Project, divider: Divider, delta: Point): Divider {
  return shiftDivider(divider, delta, getHostChanges(project, project, divider.floorId));
}

/** Returns the dividers of a floor that end at `corner`, with that end at `target`, for `moveDividers`. */
export function previewDividerCornerMove(
  project: Project,
  floorId: string,
  corner: Point,
  target: Point,
): Divider[] {
  const isAtCorner = (point: Point): boolean => getDistance(point, corner) <= TOLERANCE;
  return getFloorEntities(project.dividers, floorId)
    .filter((divider) => getWallSegment(divider).some(isAtCorner))
    .map((divider) => mapWallAxis(divider, (point) => (isAtCorner(point) ? target : point)));
}

/** Stores `movedDividers`, and stretches the dividers that end on them. */
export const moveDividers = defineCommand((project: Project, movedDividers: Divider[]) => {
  if (movedDividers.some(isTooShort)) return rejectShortDivider();
  return chainCommands(storeDividers(project, movedDividers), (next) => moveDividerEnds(project, next));
});
