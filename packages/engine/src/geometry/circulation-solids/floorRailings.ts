import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import type { Point, Point3, Region } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getPolygonDistance, getRegionDistance } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance } from '../../foundation/math/segment';
import { getCrossProduct } from '../../foundation/math/vector';
import { toPlanPoint } from '../../foundation/math/vector3';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Ramp } from '../../model/schemas/rampSchema';
import type { Stair } from '../../model/schemas/stairSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  MIN_HEADROOM,
  MIN_STRAIGHT_RUN_LENGTH,
  type Railing,
  type RailingSegment,
} from '../railings/railing';
import { getPlanDirection, getPlanLength, trimSegment } from '../railings/railingSegments';
import { getRampGeometry, type RampGeometry } from '../ramps/rampGeometry';
import { getSlabOutline } from '../slabs/slabRegions';
import { getStairGeometry, type StairGeometry } from '../stairs/stairGeometry';
import type { StairTread } from '../stairs/stairTread';
import { getWallEnd, getWallStart } from '../walls/wallAxis';
import { getWallGraph } from '../walls/wallGraph';
import { getRoomRailings } from './roomRailings';

// Both limits are off the grid, so that rounding never decides a comparison with them.
/** A parallel wall whose face is within this distance replaces the railing. */
const MAX_WALL_GAP = 0.2 + TOLERANCE / 3;
const MAX_PARALLEL_SINE = 0.2;
/** A guard within this distance of a riser stands across the step. */
const MIN_RISER_DISTANCE = 0.1 + TOLERANCE / 3;

function trimAtWalls(segment: RailingSegment, floor: Floor, walls: Wall[]): RailingSegment[] {
  if (getPlanLength(segment) < MIN_STRAIGHT_RUN_LENGTH) return [segment];
  const direction = getPlanDirection(segment);
  const getReach = (wall: Wall): number => wall.thickness / 2 + MAX_WALL_GAP;
  const parallelWalls = getWallGraph(walls)
    .index.search(expandBounds(getBounds([segment.start, segment.end]), MAX_WALL_GAP))
    .filter((body) => Math.abs(getCrossProduct(direction, body.direction)) < MAX_PARALLEL_SINE)
    .map((body) => body.wall);
  const isBesideWall = (point: Point3, wall: Wall): boolean =>
    point[2] < floor.elevation + wall.height &&
    getSegmentDistance(toPlanPoint(point), getWallStart(wall), getWallEnd(wall)) < getReach(wall);
  return trimSegment(segment, (point) => !parallelWalls.some((wall) => isBesideWall(point, wall)));
}

const buildRailing = memoizeByReference(
  (
    segments: RailingSegment[],
    element: Stair | Ramp,
    floor: Floor,
    walls: Wall[],
    footDepth: number,
  ): Railing => ({
    elementId: element.id,
    style: element.railing,
    segments: segments.flatMap((segment) => trimAtWalls(segment, floor, walls)),
    footDepth,
  }),
);

/** Returns the stairs that rise from a floor. The array is a valid cache key. */
function getRisingStairs(project: Project, floorId: string): StairGeometry[] {
  const stairs = project.stairs.map((stair) => getStairGeometry(project, stair));
  return internArray(stairs.filter(({ lowerFloor }) => lowerFloor.id === floorId));
}

/** Returns the treads that leave no headroom under them. */
function getLowTreads({ treads, lowerFloor }: StairGeometry): StairTread[] {
  return treads.filter(({ elevation }) => elevation < lowerFloor.elevation + MIN_HEADROOM);
}

/** Keeps the parts of `guards` that stand on the slab and do not block a stair that continues upwards. */
const trimGuards = memoizeByReference(
  (guards: RailingSegment[], slabRegions: Region[], risingStairs: StairGeometry[]) => {
    const reach = expandBounds(
      getBounds(guards.flatMap(({ start, end }) => [start, end])),
      MIN_RISER_DISTANCE,
    );
    const isInReach = (polygon: Point[]): boolean => doBoundsIntersect(reach, getBounds(polygon));
    const nearbyRegions = slabRegions.filter(({ polygon }) => isInReach(polygon));
    const nearbyStairs = risingStairs.filter(({ outline }) => isInReach(outline));
    const lowTreads = nearbyStairs.flatMap(getLowTreads);
    const findLowTreadsNear = createPointLookup(lowTreads, ({ polygon }) =>
      expandBounds(getBounds(polygon), TOLERANCE),
    );
    const firstTreads = nearbyStairs.map(({ treads }) => treads[0]);
    const isOnFreeSlab = (point: Point): boolean =>
      nearbyRegions.some((region) => getRegionDistance(point, region) < TOLERANCE / 3) &&
      !findLowTreadsNear(point).some(({ polygon }) => getPolygonDistance(point, polygon) < TOLERANCE / 3) &&
      !firstTreads.some(
        ({ innerEdge, outerEdge }) =>
          getSegmentDistance(point, innerEdge[0], outerEdge[0]) < MIN_RISER_DISTANCE,
      );
    return guards.flatMap((segment) => trimSegment(segment, (point) => isOnFreeSlab(toPlanPoint(point))));
  },
);

/** Returns the railing of `element` if it rises from the floor, and its guard if it cuts the floor's slab. */
export function getElementRailings(
  project: Project,
  floorId: string,
  element: Stair | Ramp,
  geometry: StairGeometry | RampGeometry,
): Railing[] {
  if (element.railing === 'none') return [];
  const floor = getFloor(project, floorId);
  const walls = getFloorEntities(project.walls, floorId);
  const railings: Railing[] = [];
  if (geometry.lowerFloor.id === floorId) {
    const footDepth = 'builtRiser' in geometry ? geometry.builtRiser : 0;
    railings.push(buildRailing(geometry.railings, element, floor, walls, footDepth));
  }
  const slabVoid = geometry.voids.find((candidate) => candidate.floor.id === floorId);
  if (slabVoid) {
    const guards = trimGuards(
      slabVoid.guards,
      getSlabOutline(project, floorId),
      getRisingStairs(project, floorId),
    );
    railings.push(buildRailing(guards, element, floor, walls, 0));
  }
  return railings;
}

/** Returns the base lines of all built railings and guards of a floor. */
export function getRailings(project: Project, floorId: string): RailingSegment[] {
  return [
    ...project.stairs.flatMap((stair) =>
      getElementRailings(project, floorId, stair, getStairGeometry(project, stair)),
    ),
    ...project.ramps.flatMap((ramp) =>
      getElementRailings(project, floorId, ramp, getRampGeometry(project, ramp)),
    ),
    ...getRoomRailings(project, floorId),
  ].flatMap((railing) => railing.segments);
}
