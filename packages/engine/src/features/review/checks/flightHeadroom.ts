import { memoizeByReference } from '../../../foundation/caches/referenceCache';
import { doBoundsIntersect, getBounds, getBoundsCenter } from '../../../foundation/math/bounds';
import { offsetShapes } from '../../../foundation/math/clipping';
import { findMinimum } from '../../../foundation/math/collections';
import { createCenteredInterval } from '../../../foundation/math/interval';
import type { Point, Point3 } from '../../../foundation/math/point';
import { isPointInAnyRegion, isPointInPolygon } from '../../../foundation/math/polygon';
import { roundCoordinate, TOLERANCE } from '../../../foundation/math/scalar';
import { roundPoint } from '../../../foundation/math/vector';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { findDoorAt } from '../../../geometry/openings/findDoorAt';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import { getRoofElevations } from '../../../geometry/roofs/roofElevation';
import { getUndersideElevation } from '../../../geometry/roofs/roofPlacement';
import { getSlabRegions } from '../../../geometry/slabs/slabRegions';
import { TREAD_THICKNESS } from '../../../geometry/stairs/stairGeometry';
import { MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import { getBuiltWallHeight } from '../../../geometry/wall-tops/wallTop';
import { getFloorWallGraph } from '../../../geometry/walls/wallGraph';
import { SLAB_THICKNESS } from '../../../model/schemas/floorSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { getFlights, type Flight } from '../flights';
import { clipToZone, createWallZone } from '../zones';

/** The clear height above one point of a flight. */
interface HeadroomSample {
  position: Point;
  headroom: number;
}

/** A wall may cover this much of the edge of a flight, as one that carries its stringer does. */
const MAX_WALL_OVERLAP = 0.16;

/** Returns the elevations of the undersides of one kind of element at a plan point. */
type UndersideQuery = (point: Point) => number[];

function createRoofQuery(project: Project): UndersideQuery {
  return (point) => getRoofElevations(project, point, getUndersideElevation);
}

function getMaxElevation({ treads }: Flight): number {
  return Math.max(treads[0].elevation, treads[treads.length - 1].elevation);
}

/** The slabs that a flight crosses have voids, so only the others can be too low. */
function createSlabQuery(project: Project, flight: Flight): UndersideQuery {
  const maxElevation = getMaxElevation(flight);
  const floors = project.floors.filter(
    ({ id, elevation }) =>
      elevation > maxElevation &&
      elevation < maxElevation + MIN_HEADROOM + SLAB_THICKNESS &&
      flight.voids.every(({ floor }) => floor.id !== id),
  );
  return (point) =>
    floors
      .filter(({ id }) => isPointInAnyRegion(point, getSlabRegions(project, id)))
      .map(({ elevation }) => elevation - SLAB_THICKNESS);
}

function createOtherFlightQuery(project: Project, flight: Flight): UndersideQuery {
  const bounds = getBounds(flight.outline);
  const maxElevation = getMaxElevation(flight) + MIN_HEADROOM;
  const treads = getFlights(project)
    .filter((other) => other !== flight && doBoundsIntersect(bounds, getBounds(other.outline)))
    .flatMap((other) => other.treads)
    .filter(({ elevation }) => elevation < maxElevation);
  return (point) =>
    treads
      .filter(({ polygon }) => isPointInPolygon(point, polygon))
      .map(({ elevation }) => elevation - TREAD_THICKNESS);
}

function getTreadPoints({ walkLine }: Flight): Point3[] {
  return walkLine.slice(1, -1);
}

/** Returns the headroom under the roofs, slabs and other flights above each tread. */
function measureOverheadClearance(project: Project, flight: Flight): HeadroomSample[] {
  const queries = [
    createRoofQuery(project),
    createSlabQuery(project, flight),
    createOtherFlightQuery(project, flight),
  ];
  return getTreadPoints(flight).flatMap((point) => {
    const position = toPlanPoint(point);
    return queries
      .flatMap((getUndersides) => getUndersides(position))
      .map((elevation) => ({ position, headroom: elevation - point[2] }))
      .filter(({ headroom }) => headroom > TOLERANCE);
  });
}

/** Returns the clear height under `wall` above a tread, which is 0 if the wall stands on it. */
function getWallHeadroom(project: Project, wall: Wall, position: Point, treadHeight: number): number {
  const door = findDoorAt(project, wall, position);
  const isInDoorway = door && door.sill <= treadHeight + MAX_STEP_HEIGHT;
  return Math.max((isInDoorway ? door.sill + door.height : -SLAB_THICKNESS) - treadHeight, 0);
}

/** Returns the treads of a flight without the margin along its outline that a wall may cover. */
const getTreadCores = memoizeByReference(({ outline, treads }: Flight) => {
  const cores = offsetShapes([outline], -MAX_WALL_OVERLAP);
  return treads.flatMap((tread) =>
    cores
      .map((core) => clipToZone(core.polygon, tread.polygon))
      .filter((polygon) => polygon.length > 0)
      .map((polygon) => ({ polygon, bounds: getBounds(polygon), elevation: tread.elevation })),
  );
});

/** Returns the headroom wherever a wall is on or above the treads. */
function measureWallClearance(project: Project, flight: Flight): HeadroomSample[] {
  return project.floors.flatMap((floor) => {
    const { index } = getFloorWallGraph(project, floor.id);
    return getTreadCores(flight).flatMap(({ polygon, bounds, elevation }) => {
      const treadHeight = elevation - floor.elevation;
      if (treadHeight < -SLAB_THICKNESS - MIN_HEADROOM) return [];
      return index
        .search(bounds)
        .filter(({ wall }) => treadHeight < getBuiltWallHeight(project, wall) - TOLERANCE)
        .flatMap(({ wall, length }) => {
          const zone = createWallZone(
            wall,
            { start: 0, end: length },
            createCenteredInterval(0, wall.thickness),
          );
          return clipToZone(polygon, zone).map((corner, _, corners) => ({
            position: roundPoint(getBoundsCenter(getBounds(corners))),
            headroom: getWallHeadroom(project, wall, corner, treadHeight),
          }));
        });
    });
  });
}

/** Returns the point of `flight` with the least headroom, if that is too little. It is 0 where a wall stands on it. */
export function findLowHeadroom(project: Project, flight: Flight): HeadroomSample | undefined {
  const samples = [...measureOverheadClearance(project, flight), ...measureWallClearance(project, flight)];
  return findMinimum(
    samples.filter(({ headroom }) => roundCoordinate(headroom) < MIN_HEADROOM),
    ({ headroom }) => headroom,
  );
}
