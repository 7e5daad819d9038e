import { isDeepEqual } from '../../foundation/caches/equality';
import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds, mergeBounds } from '../../foundation/math/bounds';
import { intersectShapes, offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import { findMinimum, groupItems } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import { isPointInRegion } from '../../foundation/math/polygon';
import { getRegionEdges, removeSlivers } from '../../foundation/math/regionEdges';
import { roundToStep, sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove, getFloor } from '../../model/queries/floorQueries';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getCenterLineFootprint } from '../floors/centerLineFootprint';
import { getWallBounds, getWallPoint, getWallSegment } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { splitAtThinParts } from './regionCleanup';
import { getOutlineRegion, WALL_CONTACT_DISTANCE, type RoofObstacles } from './roofCoverage';
import { getSegmentOverlap } from './segmentOverlap';
import { getUpperFootprint, MIN_ROOF_WIDTH } from './uncoveredFootprint';

/** The properties of a building that shape one of its roofs. */
export interface RoofSupport {
  obstacles: RoofObstacles;
  floorElevation: number;
  baseHeight: number;
  atticHeight: number;
  maxWallThickness: number;
}

export const ROOF_THICKNESS = 0.18;
/** A roof is raised onto a wall that exceeds the prevailing wall height by at most this much. */
const MAX_BEARING_STEP = 0.5;

/** Returns a function that tells whether a wall runs along the outline of one of `roofs`. */
export function createOutlineTest(roofs: Roof[]): (wall: Wall) => boolean {
  const edges = roofs.map(getOutlineRegion).flatMap(getRegionEdges);
  const edgeReaches = edges.map((edge) => expandBounds(getBounds(edge), WALL_CONTACT_DISTANCE));
  const reach = mergeBounds(edgeReaches);
  return (wall) => {
    const bounds = getWallBounds(wall);
    return (
      doBoundsIntersect(reach, bounds) &&
      edges.some(
        (edge, index) =>
          doBoundsIntersect(edgeReaches[index], bounds) &&
          getSegmentOverlap(edge, getWallSegment(wall), WALL_CONTACT_DISTANCE),
      )
    );
  };
}

export function boundsIndoorRoom({ left, right }: WallGeometry): boolean {
  return [...left, ...right].some((span) => !span.isExterior);
}

/** Returns the height that the greatest length of `walls` has, raised onto walls that are slightly higher. */
function getBearingHeight(walls: WallGeometry[]): number | undefined {
  const groups = [...groupItems(walls, ({ wall }) => wall.height)];
  const prevailingGroup = findMinimum(
    groups,
    ([, group]) =>
      -roundToStep(
        sumBy(group, ({ length }) => length),
        TOLERANCE,
      ),
  );
  const heights = groups.map(([height]) => height);
  return (
    prevailingGroup &&
    Math.max(...heights.filter((height) => height <= prevailingGroup[0] + MAX_BEARING_STEP))
  );
}

/** Returns the walls along the outline, or the facades within it if the outline follows no wall. */
function findBearingWalls(
  walls: WallGeometry[],
  outlineWalls: WallGeometry[],
  outline: Region,
): WallGeometry[] {
  const roomWalls = outlineWalls.filter(boundsIndoorRoom);
  if (roomWalls.length > 0) return roomWalls;
  return walls.filter(
    ({ wall, length, exteriorSide }) =>
      exteriorSide && isPointInRegion(getWallPoint(wall, length / 2), outline),
  );
}

const computeRoofSupport = memoizeByReference(
  (
    roof: Roof,
    floor: Floor,
    walls: WallGeometry[],
    upperWalls: Wall[],
    footprint: Region[],
    upperFootprint: Region[],
  ): RoofSupport => {
    const outline = getOutlineRegion(roof);
    const isOnOutline = createOutlineTest([roof]);
    const outlineWalls = walls.filter(({ wall }) => isOnOutline(wall));
    const bearingWalls = findBearingWalls(walls, outlineWalls, outline);
    const bearingHeight = getBearingHeight(bearingWalls);
    const baseHeight = roof.baseHeight ?? bearingHeight ?? floor.height;

    const higherWalls = [
      ...outlineWalls.map(({ wall }) => wall).filter((wall) => wall.height > baseHeight + ROOF_THICKNESS),
      ...upperWalls.filter(isOnOutline),
    ];
    const reach = offsetShapes([roof.outline], roof.overhang + WALL_CONTACT_DISTANCE);
    const isInReach = (region: Region): boolean => intersectShapes([region], reach).length > 0;
    const isAboveCeilings = baseHeight > floor.height + MAX_BEARING_STEP;
    const indoorRegions = isAboveCeilings
      ? []
      : footprint.filter((region) => !isDeepEqual(region, outline) && isInReach(region));
    return {
      obstacles: {
        upperRegions: upperFootprint.filter(isInReach),
        adjoiningRegions: removeSlivers(
          subtractShapes(indoorRegions, [outline]).flatMap(splitAtThinParts),
          MIN_ROOF_WIDTH,
        ),
        higherWalls: higherWalls.map(getWallSegment),
      },
      floorElevation: floor.elevation,
      baseHeight,
      atticHeight: Math.max(baseHeight, Math.min(bearingHeight ?? 0, floor.height)),
      maxWallThickness: Math.max(0, ...bearingWalls.map(({ wall }) => wall.thickness)),
    };
  },
);

export function getRoofSupport(project: Project, roof: Roof): RoofSupport {
  const { floorId } = roof;
  const floorAbove = findFloorAbove(project, floorId);
  return computeRoofSupport(
    roof,
    getFloor(project, floorId),
    getFloorWalls(project, floorId).walls,
    floorAbove ? getFloorEntities(project.walls, floorAbove.id) : internArray([]),
    getCenterLineFootprint(project, floorId),
    getUpperFootprint(project, floorId),
  );
}
