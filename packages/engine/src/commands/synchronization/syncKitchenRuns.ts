import { findMinimum } from '../../foundation/math/collections';
import { isInInterval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getProjectionRatio, intersectLines, type Segment } from '../../foundation/math/segment';
import {
  addVectors,
  areTransverse,
  getDirection,
  getDistance,
  getDotProduct,
  interpolatePoint,
  roundPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import { getPathChanges } from '../../geometry/kitchen-runs/kitchenPath';
import { findKitchenUnit } from '../../geometry/kitchen-runs/kitchenQueries';
import { getKitchenLegs, MIN_FRONT_WIDTH } from '../../geometry/kitchen-runs/kitchenSpans';
import { getWallBackings, MAX_FACE_GAP } from '../../geometry/kitchen-runs/legSurroundings';
import { getWorktopObjects, type PoseEntry } from '../../geometry/object-placement/carriedObjects';
import { getPosition } from '../../geometry/objects/volume';
import {
  getWallDirection,
  getWallPoint,
  getWallSegment,
  toWallCoordinates,
  type WallAxis,
} from '../../geometry/walls/wallAxis';
import { getWallFaceDistance } from '../../geometry/walls/wallQueries';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { kitchenRunSchema, type KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, type Edit, type EditResult } from '../entities/editResult';
import { updateEntities, updateEntity } from '../entities/entityWriters';

/** The walls of one floor before and after an edit. */
interface WallEdit {
  previousWalls: Wall[];
  walls: Wall[];
}

/** Returns the face of `previousWall` that was towards `point`, as it is after the edit. */
function findMovedFace({ walls }: WallEdit, previousWall: Wall, point: Point): Segment | undefined {
  const wall = walls.find(({ id }) => id === previousWall.id);
  if (!wall) return undefined;
  const alignment = getDotProduct(getWallDirection(previousWall), getWallDirection(wall));
  const leftOffset = (Math.sign(alignment * toWallCoordinates(previousWall, point)[1]) * wall.thickness) / 2;
  return [getWallPoint(wall, 0, leftOffset), getWallPoint(wall, 1, leftOffset)];
}

/** Returns the line of `leg` after the edit: its own, unless all walls behind it have moved. */
function getLegLine(edit: WallEdit, leg: WallAxis): Segment {
  const [backing] = getWallBackings(leg, edit.previousWalls);
  const hasWallMoved = backing && getWallBackings(leg, edit.walls).length === 0;
  return (hasWallMoved && findMovedFace(edit, backing.wall, getWallPoint(leg, 0, 1))) || getWallSegment(leg);
}

function projectOntoLine(point: Point, line: Segment): Point {
  return interpolatePoint(...line, getProjectionRatio(point, ...line));
}

/** Returns true if `wall` rises in front of `leg` and its face touches `end`. */
function isEndWall(wall: Wall, leg: WallAxis, end: Point): boolean {
  return (
    Math.abs(getWallFaceDistance(wall, end)) < MAX_FACE_GAP &&
    getWallSegment(wall).some((point) => toWallCoordinates(leg, point)[1] > MAX_FACE_GAP)
  );
}

/** Returns where `end` of `leg` is on `line`: at the wall that it touched or that moved over it, or else where it was. */
function getMovedEnd(edit: WallEdit, leg: WallAxis, line: Segment, [end, otherEnd]: Segment): Point {
  const restingEnd = projectOntoLine(end, line);
  if (edit.walls.some((wall) => isEndWall(wall, leg, restingEnd))) return restingEnd;
  const innerPoint = projectOntoLine(otherEnd, line);
  const stops = edit.previousWalls
    .filter((wall) => areTransverse(getWallDirection(wall), getWallDirection(leg)))
    .flatMap((wall) => {
      const face = findMovedFace(edit, wall, otherEnd);
      const stop = face && intersectExtensions(line, face);
      if (!stop) return [];
      if (isEndWall(wall, leg, end)) return [stop];
      const previousCrossing = intersectExtensions(line, getWallSegment(wall));
      const hasSweptEnd =
        previousCrossing &&
        getProjectionRatio(previousCrossing, innerPoint, restingEnd) > 1 &&
        isInInterval(getProjectionRatio(stop, innerPoint, restingEnd), { start: 0, end: 1 });
      return hasSweptEnd && edit.walls.some((other) => other.id === wall.id && isEndWall(other, leg, stop))
        ? [stop]
        : [];
    });
  return findMinimum(stops, (stop) => getDistance(stop, innerPoint)) ?? restingEnd;
}

function intersectExtensions(a: Segment, b: Segment): Point | null {
  return intersectLines(a[0], getDirection(...a), b[0], getDirection(...b));
}

/** Returns the path of `run` after the edit, without an outer leg that the edit used up. */
function getMovedPath(edit: WallEdit, { path }: KitchenRun): Point[] {
  const legs = getKitchenLegs(path);
  const lines = legs.map((leg) => getLegLine(edit, leg));
  const lastIndex = legs.length - 1;
  const movedPath = [
    getMovedEnd(edit, legs[0], lines[0], [path[0], path[1]]),
    ...lines.slice(1).map((line, index) => intersectExtensions(lines[index], line) ?? path[index + 1]),
    getMovedEnd(edit, legs[lastIndex], lines[lastIndex], [path[lastIndex + 1], path[lastIndex]]),
  ].map(roundPoint);
  const isUsedUp = (index: number): boolean =>
    getDotProduct(subtractVectors(movedPath[index + 1], movedPath[index]), getWallDirection(legs[index])) <
    MIN_FRONT_WIDTH;
  const remainingPath = movedPath.slice(isUsedUp(0) ? 1 : 0, isUsedUp(lastIndex) ? -1 : undefined);
  const isUnchanged = movedPath.every((point, index) => getDistance(point, path[index]) < TOLERANCE);
  const isValid = kitchenRunSchema.shape.path.safeParse(remainingPath).success;
  return isValid && !isUnchanged ? remainingPath : path;
}

/** Returns the poses that keep the objects on the worktop of `run` at their distance from the wall. */
function getWorktopPoses(previousProject: Project, edit: WallEdit, run: KitchenRun): PoseEntry[] {
  return getWorktopObjects(previousProject, run).flatMap((object): PoseEntry[] => {
    const position = getPosition(object);
    const leg = findKitchenUnit(previousProject, run, position)?.leg;
    if (!leg) return [];
    const backPoint = projectOntoLine(position, getWallSegment(leg));
    const [x, y] = roundPoint(
      addVectors(position, subtractVectors(projectOntoLine(backPoint, getLegLine(edit, leg)), backPoint)),
    );
    return [[object.id, { x, y, rotation: object.rotation }]];
  });
}

/** Keeps the kitchen runs, and what stands on them, on the walls that moved since `previousProject`. */
export function syncKitchenRuns(previousProject: Project, project: Project): EditResult {
  const edits = project.kitchenRuns.flatMap((run): Edit[] => {
    const [previousWalls, walls] = [previousProject, project].map((version) =>
      getFloorEntities(version.walls, run.floorId),
    );
    if (walls === previousWalls || findEntity(previousProject, 'kitchenRuns', run.id) !== run) return [];
    const path = getMovedPath({ previousWalls, walls }, run);
    if (path === run.path) return [];
    const poses = getWorktopPoses(previousProject, { previousWalls, walls }, run).filter(
      ([id]) => findEntity(project, 'objects', id) === findEntity(previousProject, 'objects', id),
    );
    return [
      (next) => updateEntity(next, 'kitchenRuns', run.id, getPathChanges(run, path)),
      (next) => updateEntities(next, 'objects', new Map(poses)),
    ];
  });
  return chainCommands(acceptEdit(project), ...edits);
}
