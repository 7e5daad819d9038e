import { getCenterLineFootprint } from '../building/centerLineFootprint';
import { findFloorAbove, getFloor } from '../floors/floorQueries';
import { doBoundsIntersect, expandBounds, getBounds } from '../math/bounds';
import { subtractShapes } from '../math/clipping';
import { findMinimum, groupItems } from '../math/collections';
import type { Point, Region } from '../math/point';
import { isPointInRegion } from '../math/polygon';
import { getRegionEdges, removeSlivers } from '../math/regionEdges';
import { sumBy, toRadians } from '../math/scalar';
import type { Segment } from '../math/segment';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { internArray, memoizeByReference } from '../project/referenceCache';
import { memoizeByValue } from '../project/valueCache';
import { getWallPoint, getWallSegment } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import type { Wall } from '../walls/wallSchema';
import { getOutlineRegion, type RoofObstacles, WALL_CONTACT_DISTANCE } from './roofCoverage';
import { computeRoofGeometry, type RoofGeometry } from './roofGeometry';
import { getPlaneRise, MANSARD_LOWER_PITCH, type RoofPlane } from './roofPlanes';
import type { Roof } from './roofSchema';
import { getSegmentOverlap } from './segmentOverlap';
import { getUpperFootprint, MIN_ROOF_WIDTH } from './uncoveredFootprint';

/** The properties of a building that shape one of its roofs. */
interface RoofSupport {
  obstacles: RoofObstacles;
  floorElevation: number;
  baseHeight: number;
  atticHeight: number;
  maxWallThickness: number;
}

/** A roof on its building. */
export interface PlacedRoof {
  roof: Roof;
  geometry: RoofGeometry;
  /** Height of the bearing above the roof's floor. */
  baseHeight: number;
  baseElevation: number;
  /** Bottom of the space under the roof that no room uses. It is above the base if the eaves reach below the ceilings. */
  atticElevation: number;
  /** Elevation of the upper surface at the lowest eave. */
  eaveElevation: number;
  /** Vertical distance from the upper surface to the underside. */
  depth: number;
}

const ROOF_THICKNESS = 0.18;
/** A roof is raised onto a wall that exceeds the prevailing wall height by at most this much. */
const MAX_BEARING_STEP = 0.5;
/** Minimum vertical distance from the top of a thick wall to the roof's upper surface. */
const MIN_WALL_COVER = 0.04;

export function isWallOnEdges(wall: Wall, edges: Segment[]): boolean {
  const segment = getWallSegment(wall);
  return edges.some((edge) => getSegmentOverlap(edge, segment, WALL_CONTACT_DISTANCE));
}

export function boundsIndoorRoom({ left, right }: WallGeometry): boolean {
  return [...left, ...right].some((span) => !span.isExterior);
}

/** Returns the height that the greatest length of `walls` has, raised onto walls that are slightly higher. */
function getBearingHeight(walls: WallGeometry[]): number | undefined {
  const groups = [...groupItems(walls, ({ wall }) => wall.height)];
  const prevailingGroup = findMinimum(groups, ([, group]) => -sumBy(group, ({ length }) => length));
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

function getRoofSupport(project: Project, roof: Roof): RoofSupport {
  const floor = getFloor(project, roof.floorId);
  const outline = getOutlineRegion(roof);
  const edges = getRegionEdges(outline);
  const { walls } = getFloorWalls(project, floor.id);
  const outlineWalls = walls.filter(({ wall }) => isWallOnEdges(wall, edges));
  const bearingWalls = findBearingWalls(walls, outlineWalls, outline);
  const bearingHeight = getBearingHeight(bearingWalls);
  const baseHeight = roof.baseHeight ?? bearingHeight ?? floor.height;

  const floorAbove = findFloorAbove(project, floor.id);
  const upperWalls = floorAbove ? getFloorEntities(project.walls, floorAbove.id) : [];
  const higherWalls = [
    ...outlineWalls.map(({ wall }) => wall).filter((wall) => wall.height > baseHeight + ROOF_THICKNESS),
    ...upperWalls.filter((wall) => isWallOnEdges(wall, edges)),
  ];
  const isAboveCeilings = baseHeight > floor.height + MAX_BEARING_STEP;
  const indoorRegions = isAboveCeilings ? [] : getCenterLineFootprint(project, floor.id);
  const reach = expandBounds(getBounds(roof.outline), roof.overhang + WALL_CONTACT_DISTANCE);
  const isInReach = (region: Region): boolean => doBoundsIntersect(reach, getBounds(region.polygon));
  return {
    obstacles: {
      upperRegions: getUpperFootprint(project, floor.id).filter(isInReach),
      adjoiningRegions: removeSlivers(
        subtractShapes(indoorRegions.filter(isInReach), [outline]),
        MIN_ROOF_WIDTH,
      ),
      higherWalls: higherWalls.map(getWallSegment),
    },
    floorElevation: floor.elevation,
    baseHeight,
    atticHeight: Math.max(baseHeight, Math.min(bearingHeight ?? 0, floor.height)),
    maxWallThickness: Math.max(0, ...bearingWalls.map(({ wall }) => wall.thickness)),
  };
}

const placeRoof = memoizeByValue((roof: Roof, support: RoofSupport): PlacedRoof => {
  const { obstacles, floorElevation, baseHeight, atticHeight, maxWallThickness } = support;
  const baseElevation = floorElevation + baseHeight;
  const slope = Math.tan(toRadians(roof.pitch));
  const depth = ROOF_THICKNESS / Math.cos(toRadians(roof.pitch));
  const outlineRise = Math.max(depth, (slope * maxWallThickness) / 2 + MIN_WALL_COVER);
  // A mansard stands on a level soffit, because its steep overhang would otherwise hang over the windows.
  const eaveRise = roof.type === 'mansard' ? ROOF_THICKNESS : outlineRise - slope * roof.overhang;
  const geometry = computeRoofGeometry(roof, obstacles);
  return {
    roof,
    geometry,
    baseHeight,
    baseElevation,
    atticElevation: floorElevation + atticHeight,
    eaveElevation: baseElevation + eaveRise,
    depth,
  };
});

/** Returns the same object for as long as `roof` and the parts of the building that it touches are unchanged. */
export const getPlacedRoof = memoizeByReference((project: Project, roof: Roof) =>
  placeRoof(roof, getRoofSupport(project, roof)),
);

export function getPlacedRoofs(project: Project, floorId: string): PlacedRoof[] {
  return internArray(getFloorEntities(project.roofs, floorId).map((roof) => getPlacedRoof(project, roof)));
}

/** Returns the geometry of `roof`, which has no overhang or gutter where it meets a higher wall. */
export function getRoofGeometry(project: Project, roof: Roof): RoofGeometry {
  return getPlacedRoof(project, roof).geometry;
}

export function getSurfaceElevation(placedRoof: PlacedRoof, plane: RoofPlane, point: Point): number {
  return placedRoof.eaveElevation + getPlaneRise(plane, point);
}

export function getUndersideElevation(placedRoof: PlacedRoof, plane: RoofPlane, point: Point): number {
  return plane.pitch === MANSARD_LOWER_PITCH
    ? placedRoof.baseElevation
    : getSurfaceElevation(placedRoof, plane, point) - placedRoof.depth;
}
