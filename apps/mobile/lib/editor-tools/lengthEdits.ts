import { type DimensionPrimitive, getDimensionText, getTextBounds } from '@atrio/drawing';
import {
  type Bounds,
  type Command,
  findEntity,
  findMinimum,
  getBoundsCenter,
  getDirection,
  getDistance,
  getFloorEntities,
  getSegmentDistance,
  getWallEnd,
  getWallLength,
  getWallStart,
  moveWall,
  type Point,
  scaleVector,
  setWallLength,
  TOLERANCE,
  type Wall,
} from '@atrio/engine';

import type { EditorContext, LengthEdit, PreviewLabel } from './editorTool';
import { getPillPoint, placeLabels } from './labelPlacement';
import { getTouchRadius } from './touchTarget';

export function createWallLengthEdit(wall: Wall): LengthEdit {
  return {
    title: 'editor:lengthDialog.wall',
    segment: [getWallStart(wall), getWallEnd(wall)],
    createCommand: (length) => (project) => setWallLength(project, wall.id, length),
  };
}

/** Returns the edit that moves the partition at the `end` of a dimension along `facade`. */
function findSpacingEdit(
  { start, end }: DimensionPrimitive,
  facade: Wall,
  { project, floorId }: EditorContext,
): LengthEdit | undefined {
  const partition = findMinimum(
    getFloorEntities(project.walls, floorId).filter((wall) => wall !== facade),
    (wall) => getSegmentDistance(end, getWallStart(wall), getWallEnd(wall)),
    facade.thickness,
  );
  if (!partition) return undefined;
  const spacing = getDistance(start, end);
  return {
    title: 'editor:lengthDialog.spacing',
    segment: [start, end],
    createCommand: (length) => (currentProject) =>
      moveWall(currentProject, partition.id, scaleVector(getDirection(start, end), length - spacing)),
  };
}

/** Returns true if `point` is in `bounds`, enlarged where necessary to the size of a touch target. */
function isInTouchTarget(point: Point, bounds: Bounds, context: EditorContext): boolean {
  const [centerX, centerY] = getBoundsCenter(bounds);
  const radius = getTouchRadius(context);
  return (
    Math.abs(point[0] - centerX) <= Math.max(bounds.maxX - centerX, radius) &&
    Math.abs(point[1] - centerY) <= Math.max(bounds.maxY - centerY, radius)
  );
}

/** Returns the command that releases the lock at `point`. Its touch target ends where the label's text starts. */
export function findLockRelease(
  labels: PreviewLabel[],
  point: Point,
  context: EditorContext,
): Command | undefined {
  return placeLabels(labels, context.metersPerPoint).find(
    (placedLabel) =>
      placedLabel.label.lengthEdit?.releaseLock &&
      getDistance(point, getPillPoint(placedLabel, 0)) <= getTouchRadius(context),
  )?.label.lengthEdit?.releaseLock;
}

export function findLabelEdit(
  labels: PreviewLabel[],
  point: Point,
  context: EditorContext,
): LengthEdit | undefined {
  return placeLabels(labels, context.metersPerPoint).find(({ bounds }) =>
    isInTouchTarget(point, bounds, context),
  )?.label.lengthEdit;
}

/** Returns the edit of the dimension whose text is at `point`, unless `point` is nearer to the measured wall. */
export function findDimensionEdit(point: Point, context: EditorContext): LengthEdit | undefined {
  const getTextDistance = (candidate: DimensionPrimitive): number =>
    getDistance(point, getDimensionText(candidate).position);
  const candidates = context.dimensions.filter(
    (candidate) =>
      getTextDistance(candidate) < getSegmentDistance(point, candidate.start, candidate.end) &&
      isInTouchTarget(point, getTextBounds(getDimensionText(candidate)), context),
  );
  const dimension = findMinimum(candidates, getTextDistance);
  const wall = dimension?.elementId ? findEntity(context.project, 'walls', dimension.elementId) : undefined;
  if (!dimension || !wall) return undefined;
  const isWholeWall = Math.abs(getDistance(dimension.start, dimension.end) - getWallLength(wall)) < TOLERANCE;
  return isWholeWall ? createWallLengthEdit(wall) : findSpacingEdit(dimension, wall, context);
}
