import {
  createCenteredInterval,
  doIntervalsOverlap,
  getIntervalLength,
  intersectIntervals,
  mergeIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { areParallel, getDirection } from '../../foundation/math/vector';
import { layOutStraightWall } from '../../geometry/openings/curveLayout';
import { getCornerDistances } from '../../geometry/openings/openingPlacement';
import {
  getOpeningCenter,
  getOpeningInterval,
  getWallOpenings,
} from '../../geometry/openings/openingQueries';
import { getStretchPiers } from '../../geometry/walls/piers';
import {
  createWallAxis,
  getSideSign,
  getWallPoint,
  getWallSegment,
  sliceWall,
  type WallSide,
} from '../../geometry/walls/wallAxis';
import { findWallCurve, getCurveBase, getWallRun, type WallCurve } from '../../geometry/walls/wallCurves';
import {
  findEndpointAt,
  findWallBody,
  getFloorWallGraph,
  searchWallBodies,
} from '../../geometry/walls/wallGraph';
import { getWallStretch, isWholeWall } from '../../geometry/walls/wallStretches';
import type { ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { replaceRun } from '../synchronization/curveWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { removeUnmountedObjects } from '../synchronization/syncMountedObjects';
import { syncFloorRooms } from '../synchronization/syncRooms';
import { cutWall, isolateInterval, mergeFragments } from './wallFragments';
import { applyWallAxes, isReversed, isTooShort, rejectShortWall } from './wallMoveCommands';

export interface PierOptions {
  side: WallSide;
  width: number;
  /** Projection from the wall's face. */
  depth: number;
  /** Clear distance from the corner at the start of the stretch. */
  cornerDistance: number;
}

/** Removes a stretch with its openings and piers. The other stretches of `wall` stay. */
export function removeStretch(project: Project, wall: Wall, { stretchIndex }: ElementRef): EditResult {
  const stretch = getWallStretch(project, wall, stretchIndex);
  const projectWithoutPiers = removeEntities(project, getStretchPiers(project, wall, stretch));
  return isWholeWall(wall, stretch)
    ? acceptEdit(removeEntities(projectWithoutPiers, getWallRun(project, wall)))
    : cutWall(projectWithoutPiers, wall, [stretch]);
}

/** Makes a stretch a wall of its own, which keeps the wall's id. */
export const separateStretch = defineCommand((project: Project, { id, stretchIndex }: ElementRef) => {
  const wall = findEntity(project, 'walls', id);
  if (!wall) return rejectCommand('elementNotFound');
  return isolateInterval(project, wall, getWallStretch(project, wall, stretchIndex));
});

function replaceWithDivider(project: Project, wall: Wall, element: ElementRef): EditResult {
  const segment = getWallSegment(sliceWall(wall, getWallStretch(project, wall, element.stretchIndex)));
  return chainCommands(
    addEntity(project, 'dividers', { floorId: wall.floorId, ...createWallAxis(...segment) }),
    (next) => removeStretch(next, wall, element),
  );
}

/** Replaces `curve` with one straight divider between its ends, unless that removes a room. */
function openUpCurve(project: Project, curve: WallCurve): EditResult {
  const base = getCurveBase(curve);
  const openings = curve.chords.flatMap(({ id }) => getWallOpenings(project, id));
  return chainCommands(
    replaceRun(removeEntities(project, openings), curve.chords, layOutStraightWall(base, [])),
    (next) => replaceWithDivider(next, base, { kind: 'wall', id: base.id }),
    (next) =>
      syncFloorRooms(next, base.floorId, project).rooms.length < project.rooms.length
        ? rejectCommand('curveEnclosesRoom')
        : acceptEdit(next),
  );
}

/** Replaces a stretch or a curve, and its openings, with one divider, so that the rooms on both sides remain. */
export const openUpStretch = defineCommand((project: Project, element: ElementRef) => {
  const wall = findEntity(project, 'walls', element.id);
  if (!wall) return rejectCommand('elementNotFound');
  const curve = findWallCurve(project, wall.id);
  return chainCommands(
    curve ? openUpCurve(project, curve) : replaceWithDivider(project, wall, element),
    (next) => acceptEdit(removeUnmountedObjects(project, next, curve?.chords)),
  );
});

/**
 * Connects the `corner` that a stretch of `wall` left to its new position, `target`. A wall that ends alone at `corner`
 * and points that way is resized. Otherwise a return wall is added, except along existing walls.
 */
function connectCorner(project: Project, wall: Wall, corner: Point, target: Point): EditResult {
  const bodies = searchWallBodies(getFloorWallGraph(project, wall.floorId), corner, 0);
  const [endpoint, ...otherEndpoints] = bodies.flatMap((body) => findEndpointAt(body, corner) ?? []);
  const isResizable =
    endpoint && otherEndpoints.length === 0 && areParallel(endpoint.direction, getDirection(corner, target));
  if (!isResizable) return mergeFragments(project, [{ wall, openings: [] }]);

  const [start, end] = endpoint.body.endpoints.map((other) => (other === endpoint ? target : other.point));
  const resizedWall = { ...endpoint.body.wall, ...createWallAxis(start, end) };
  if (isTooShort(resizedWall))
    return getWallOpenings(project, resizedWall.id).length > 0
      ? rejectCommand('blockedByOpening')
      : acceptEdit(removeEntities(project, [endpoint.body.wall]));
  return isReversed(project, resizedWall) ? rejectShortWall() : applyWallAxes(project, [resizedWall]);
}

/**
 * Returns the part of a wall that becomes a bay. From corner to corner it would only move the wall, so there it is
 * the middle third, widened to contain the openings that it would cut.
 */
export function getBayInterval(project: Project, wall: Wall, stretchIndex?: number): Interval {
  const stretch = getWallStretch(project, wall, stretchIndex);
  const isContinued = findWallBody(project, wall.id)?.endpoints.some(({ continuation }) => continuation);
  if (isContinued || !isWholeWall(wall, stretch)) return stretch;
  const middleThird = { start: stretch.end / 3, end: (2 * stretch.end) / 3 };
  const openingIntervals = getWallOpenings(project, wall.id).map((opening) =>
    createCenteredInterval(getOpeningCenter(opening), opening.width + 2 * wall.thickness),
  );
  return (
    mergeIntervals([middleThird, ...openingIntervals], stretch).find((interval) =>
      doIntervalsOverlap(interval, middleThird),
    ) ?? middleThird
  );
}

/** Returns the first return wall, the front and the second return wall of `interval` moved by `leftOffset`. */
export function getBayWalls(wall: Wall, { start, end }: Interval, leftOffset: number): Wall[] {
  const path = [
    getWallPoint(wall, start),
    getWallPoint(wall, start, leftOffset),
    getWallPoint(wall, end, leftOffset),
    getWallPoint(wall, end),
  ];
  return path.slice(1).map((point, index) => ({ ...wall, ...createWallAxis(path[index], point) }));
}

/** Moves `interval` of a wall sideways with its openings, which makes a bay or a recess. Its front keeps `wallId`. */
export const addBay = defineCommand(
  (project: Project, wallId: string, interval: Interval, leftOffset: number) => {
    const wall = findEntity(project, 'walls', wallId);
    if (!wall) return rejectCommand('elementNotFound');
    if (Math.abs(leftOffset) < TOLERANCE) return acceptEdit(project);
    const bayWalls = getBayWalls(wall, interval, leftOffset);
    if (bayWalls.some(isTooShort)) return rejectShortWall();

    const [firstReturn, front, secondReturn] = bayWalls;
    const corners = getWallSegment(sliceWall(wall, interval));
    const targets = getWallSegment(front);
    return chainCommands(
      isolateInterval(project, wall, interval),
      (next) => updateEntity(next, 'walls', wallId, front),
      ...[firstReturn, secondReturn].map(
        (returnWall, index): Edit =>
          (next) =>
            connectCorner(next, returnWall, corners[index], targets[index]),
      ),
    );
  },
);

/** Returns the part of a stretch between the faces of the walls that bound it. */
export function getClearStretch(project: Project, wall: Wall, stretchIndex?: number): Interval {
  const { start, end } = getWallStretch(project, wall, stretchIndex);
  const corners = getCornerDistances(project, wall, (start + end) / 2);
  return { start: Math.max(start, corners.start), end: Math.min(end, corners.end) };
}

/** Adds a pier or a chimney breast: a wall of `depth` thickness that stands against one face of a stretch. */
export const addPier = defineCommand(
  (
    project: Project,
    { id, stretchIndex }: ElementRef,
    { side, width, depth, cornerDistance }: PierOptions,
  ) => {
    const wall = findEntity(project, 'walls', id);
    if (!wall) return rejectCommand('elementNotFound');
    if (width < MIN_WALL_LENGTH) return rejectShortWall();
    const stretch = getClearStretch(project, wall, stretchIndex);
    if (cornerDistance < 0 || cornerDistance + width > getIntervalLength(stretch) + TOLERANCE)
      return rejectCommand('pierDoesNotFit');

    const start = stretch.start + cornerDistance;
    const coversOpening = getWallOpenings(project, id).some(
      (opening) =>
        getIntervalLength(intersectIntervals(getOpeningInterval(opening), { start, end: start + width })) >
        TOLERANCE,
    );
    if (coversOpening) return rejectCommand('blockedByOpening');
    const leftOffset = (getSideSign(side) * (wall.thickness + depth)) / 2;
    const finishId = wall[`${side}FinishId`];
    return addEntity(project, 'walls', {
      ...wall,
      ...createWallAxis(getWallPoint(wall, start, leftOffset), getWallPoint(wall, start + width, leftOffset)),
      thickness: depth,
      leftFinishId: finishId,
      rightFinishId: finishId,
    });
  },
);
