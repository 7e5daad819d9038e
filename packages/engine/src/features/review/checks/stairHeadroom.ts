import { doBoundsIntersect, getBounds } from '../../../foundation/math/bounds';
import type { Point, Point3 } from '../../../foundation/math/point';
import { isPointInAnyRegion, isPointInPolygon } from '../../../foundation/math/polygon';
import { TOLERANCE } from '../../../foundation/math/scalar';
import { intersectSegments } from '../../../foundation/math/segment';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { findDoorAt } from '../../../geometry/openings/findDoorAt';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import { getRoofElevations } from '../../../geometry/roofs/roofElevation';
import { getUndersideElevation } from '../../../geometry/roofs/roofPlacement';
import { getSlabRegions } from '../../../geometry/slabs/slabRegions';
import {
  getStairGeometry,
  TREAD_THICKNESS,
  type StairGeometry,
} from '../../../geometry/stairs/stairGeometry';
import { MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import { getWallSegment } from '../../../geometry/walls/wallAxis';
import { getFloorWallGraph } from '../../../geometry/walls/wallGraph';
import { SLAB_THICKNESS } from '../../../model/schemas/floorSchema';
import type { Project } from '../../../model/schemas/projectSchema';

/** The clear height above one point of a stair's walking line. */
export interface HeadroomSample {
  position: Point;
  headroom: number;
}

/** Returns the elevations of the undersides of one kind of element at a plan point. */
type UndersideQuery = (point: Point) => number[];

function createRoofQuery(project: Project): UndersideQuery {
  return (point) => getRoofElevations(project, point, getUndersideElevation);
}

/** The slabs that a stair crosses have voids, so only those above its upper floor can be too low. */
function createSlabQuery(project: Project, { upperFloor }: StairGeometry): UndersideQuery {
  const maxElevation = upperFloor.elevation + MIN_HEADROOM + SLAB_THICKNESS;
  const floors = project.floors.filter(
    ({ elevation }) => elevation > upperFloor.elevation && elevation < maxElevation,
  );
  return (point) =>
    floors
      .filter(({ id }) => isPointInAnyRegion(point, getSlabRegions(project, id)))
      .map(({ elevation }) => elevation - SLAB_THICKNESS);
}

function createOtherStairQuery(project: Project, geometry: StairGeometry): UndersideQuery {
  const bounds = getBounds(geometry.outline);
  const treads = project.stairs
    .map((stair) => getStairGeometry(project, stair))
    .filter((other) => other !== geometry && doBoundsIntersect(bounds, getBounds(other.outline)))
    .flatMap((other) => other.treads)
    .filter(
      ({ elevation }) =>
        elevation > geometry.lowerFloor.elevation && elevation < geometry.upperFloor.elevation + MIN_HEADROOM,
    );
  return (point) =>
    treads
      .filter(({ polygon }) => isPointInPolygon(point, polygon))
      .map(({ elevation }) => elevation - TREAD_THICKNESS);
}

function getTreadPoints({ walkLine }: StairGeometry): Point3[] {
  return walkLine.slice(1, -1);
}

/** Returns the headroom under the roofs, slabs and other stairs above each tread. */
export function measureOverheadClearance(project: Project, geometry: StairGeometry): HeadroomSample[] {
  const queries = [
    createRoofQuery(project),
    createSlabQuery(project, geometry),
    createOtherStairQuery(project, geometry),
  ];
  return getTreadPoints(geometry).flatMap((point) => {
    const position = toPlanPoint(point);
    return queries
      .flatMap((getUndersides) => getUndersides(position))
      .map((elevation) => ({ position, headroom: elevation - point[2] }))
      .filter(({ headroom }) => headroom > TOLERANCE);
  });
}

/** Returns the headroom wherever a wall crosses the walking line. It is 0 at a wall that stands on the steps. */
export function measureWallClearance(project: Project, geometry: StairGeometry): HeadroomSample[] {
  const points = getTreadPoints(geometry);
  return project.floors.flatMap((floor) =>
    getFloorWallGraph(project, floor.id)
      .index.search(getBounds(points))
      .flatMap(({ wall }) =>
        points.slice(1).flatMap((point, index) => {
          const position = intersectSegments(
            toPlanPoint(points[index]),
            toPlanPoint(point),
            ...getWallSegment(wall),
          );
          const treadHeight = point[2] - floor.elevation;
          if (!position || treadHeight > wall.height - TOLERANCE) return [];
          const door = findDoorAt(project, wall, position);
          const isInDoorway = door && door.sill <= treadHeight + MAX_STEP_HEIGHT;
          const undersideHeight = isInDoorway ? door.sill + door.height : -SLAB_THICKNESS;
          return { position, headroom: Math.max(undersideHeight - treadHeight, 0) };
        }),
      ),
  );
}
