import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { findMinimum, groupItems } from '../../foundation/math/collections';
import { splitAtCrossings, splitInterval, type Interval } from '../../foundation/math/interval';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import {
  getPolygonEdges,
  getRegionDistance,
  getRegionRings,
  isPointInRegion,
} from '../../foundation/math/polygon';
import { getRegionEdges } from '../../foundation/math/regionEdges';
import { interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance, type Segment } from '../../foundation/math/segment';
import { getCrossProduct, getDirection, getLeftNormal } from '../../foundation/math/vector';
import { getFloor, isAttic } from '../../model/queries/floorQueries';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallBounds, getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { getHiddenRoofParts } from './hiddenRoofParts';
import { getOutlineRegion } from './roofCoverage';
import { getRoofPlacements, getUndersideElevation, type RoofPlacement } from './roofPlacement';
import { searchRoofPlanes } from './roofPlaneIndex';
import type { RoofPlane } from './roofPlanes';
import { boundsIndoorRoom, createOutlineTest } from './roofSupport';
import { EDGE_TOLERANCE } from './segmentOverlap';
import { getUpperFootprint } from './uncoveredFootprint';

/** A roof plane above a wall. */
interface Cover {
  placement: RoofPlacement;
  plane: RoofPlane;
}

/** The part of a wall between two distances from its start that rises from its top to one roof plane. */
export interface GableWall extends Cover {
  wallGeometry: WallGeometry;
  start: number;
  end: number;
  bottomElevation: number;
  /** Area of one side in m². */
  area: number;
}

const MAX_ALIGNED_SINE = 0.1;

function getContactDistance(wall: Wall): number {
  return wall.thickness / 2 + TOLERANCE;
}

const getBoundedEdges = memoizeByReference((ring: Point[]) =>
  getPolygonEdges(ring).map((edge) => ({ edge, bounds: getBounds(edge) })),
);

/** Returns the distances along `wall` at which the boundary of `region` crosses it or has a corner on it. */
function getBoundaryPositions(wall: Wall, wallBounds: Bounds, region: Region): number[] {
  const contactDistance = getContactDistance(wall);
  return getRegionRings(region)
    .flatMap((ring) => getBoundedEdges(ring).filter(({ bounds }) => doBoundsIntersect(bounds, wallBounds)))
    .flatMap(({ edge }) => {
      const start = toWallCoordinates(wall, edge[0]);
      const end = toWallCoordinates(wall, edge[1]);
      const positions = Math.abs(start[1]) <= contactDistance ? [start[0]] : [];
      if (start[1] * end[1] < 0 && Math.abs(start[1] - end[1]) > EDGE_TOLERANCE)
        positions.push(interpolateValue(start[0], end[0], start[1] / (start[1] - end[1])));
      return positions;
    });
}

/** Returns the parts of `range` in which the highest of `covers` is above the top of the wall. */
function createGableWalls(
  wallGeometry: WallGeometry,
  range: Interval,
  covers: Cover[],
  bottomElevation: number,
): GableWall[] {
  const getHeight = ({ placement, plane }: Cover, position: number): number =>
    getUndersideElevation(placement, plane, getWallPoint(wallGeometry.wall, position)) - bottomElevation;
  const getHeights = (position: number): number[] => [
    0,
    ...covers.map((cover) => getHeight(cover, position)),
  ];
  return splitAtCrossings(range, getHeights(range.start), getHeights(range.end)).flatMap(({ start, end }) => {
    const middle = (start + end) / 2;
    const cover = findMinimum(covers, (candidate) => -getHeight(candidate, middle), -EDGE_TOLERANCE);
    if (!cover) return [];
    return [
      { ...cover, wallGeometry, start, end, bottomElevation, area: (end - start) * getHeight(cover, middle) },
    ];
  });
}

/** Returns true if `point` of a wall is in `region`, or beside an edge of it. An oblique edge ends it at the center line. */
function isOnRegion({ wall, direction }: WallGeometry, point: Point, region: Region): boolean {
  const isBeside = (edge: Segment): boolean =>
    getSegmentDistance(point, ...edge) <= getContactDistance(wall) &&
    [direction, getLeftNormal(direction)].some(
      (axis) => Math.abs(getCrossProduct(axis, getDirection(...edge))) < MAX_ALIGNED_SINE,
    );
  return isPointInRegion(point, region) || getRegionEdges(region).some(isBeside);
}

function computeWallInfill(
  wallGeometry: WallGeometry,
  placements: RoofPlacement[],
  upperRegions: Region[],
  floorElevation: number,
): GableWall[] {
  const { wall, length } = wallGeometry;
  const contactDistance = getContactDistance(wall);
  const wallBounds = expandBounds(getWallBounds(wall), contactDistance);
  const roofsAbove = placements
    .map((placement) => ({
      placement,
      outline: getOutlineRegion(placement.roof),
      planes: searchRoofPlanes(placement.surface.planes, wallBounds),
    }))
    .filter(({ planes }) => planes.length > 0);
  const regions = roofsAbove.flatMap(({ outline, planes }) => [
    outline,
    ...planes.map((plane) => plane.region),
  ]);
  const positions = [...regions, ...upperRegions].flatMap((region) =>
    getBoundaryPositions(wall, wallBounds, region),
  );

  return splitInterval({ start: 0, end: length }, positions).flatMap((range) => {
    const midpoint = getWallPoint(wall, (range.start + range.end) / 2);
    const touchesRegion = (region: Region): boolean => isOnRegion(wallGeometry, midpoint, region);
    if (upperRegions.some(touchesRegion)) return [];
    const covers = roofsAbove.flatMap(({ placement, outline, planes }) => {
      if (!touchesRegion(outline)) return [];
      // Two planes can meet in a step along the wall.
      const distances = planes.map(({ region }) => getRegionDistance(midpoint, region));
      const maxDistance = Math.min(contactDistance, Math.min(...distances) + TOLERANCE);
      return planes
        .filter((_, index) => distances[index] <= maxDistance)
        .map((plane) => ({ placement, plane }));
    });
    return createGableWalls(wallGeometry, range, covers, floorElevation + wall.height);
  });
}

/** Returns true for the infill above a partition that follows only a hidden edge of a lower roof. */
function isInSharedAttic(
  { wallGeometry, placement, start, end }: GableWall,
  hiddenRegions: Region[],
): boolean {
  const { wall, exteriorSide } = wallGeometry;
  const midpoint = getWallPoint(wall, (start + end) / 2);
  return (
    !exteriorSide &&
    hiddenRegions.some((region) => getRegionDistance(midpoint, region) <= getContactDistance(wall)) &&
    !createOutlineTest([placement.roof])(wall)
  );
}

const computeGableWalls = memoizeByReference(
  (walls: WallGeometry[], placements: RoofPlacement[], upperRegions: Region[], floor: Floor) => {
    const isAtticPartition = (wall: Wall): boolean =>
      isAttic(floor) && wall.height > floor.height - TOLERANCE;
    const isOnOutline = createOutlineTest(placements.map(({ roof }) => roof));
    const hiddenRegions = placements
      .flatMap((placement) => getHiddenRoofParts(placement, placements))
      .map((part) => part.region);
    return walls
      .filter(({ wall, exteriorSide }) => exteriorSide || isOnOutline(wall) || isAtticPartition(wall))
      .flatMap((wallGeometry) => {
        // A wall that bounds no indoor room gets infill only if it reaches the roof's base.
        const carriedRoofs = boundsIndoorRoom(wallGeometry)
          ? placements
          : placements.filter(({ baseHeight }) => wallGeometry.wall.height > baseHeight - TOLERANCE);
        return computeWallInfill(wallGeometry, carriedRoofs, upperRegions, floor.elevation);
      })
      .filter(
        (gableWall) =>
          isAtticPartition(gableWall.wallGeometry.wall) || !isInSharedAttic(gableWall, hiddenRegions),
      );
  },
);

const NO_GABLE_WALLS: GableWall[] = [];

/**
 * Returns the infill between a floor's roofs and its outer walls, and in an attic its full-height partitions too.
 * A wall under two roofs rises to the higher one.
 */
export function getGableWalls(project: Project, floorId: string): GableWall[] {
  const placements = getRoofPlacements(project, floorId);
  if (placements.length === 0) return NO_GABLE_WALLS;
  const { walls } = getFloorWalls(project, floorId);
  return computeGableWalls(
    walls,
    placements,
    getUpperFootprint(project, floorId),
    getFloor(project, floorId),
  );
}

const groupByWallId = memoizeByReference((gableWalls: GableWall[]) =>
  groupItems(gableWalls, ({ wallGeometry }) => wallGeometry.wall.id),
);

export function getWallGables(project: Project, wall: Wall): GableWall[] {
  return groupByWallId(getGableWalls(project, wall.floorId)).get(wall.id) ?? NO_GABLE_WALLS;
}

const getHeadHeightsByWallId = memoizeByReference((openings: Opening[]) => {
  const heights = new Map<string, number>();
  openings.forEach(({ wallId, sill, height }) =>
    heights.set(wallId, Math.max(sill + height, heights.get(wallId) ?? 0)),
  );
  return heights;
});

/**
 * Returns true if `wall` is built up to the roof in one piece, because its gable faces a room or holds an opening.
 * Any other gable is a part of the roof, and is hidden with it.
 */
export function includesGable(project: Project, wall: Wall): boolean {
  const headHeight = getHeadHeightsByWallId(project.openings).get(wall.id) ?? 0;
  return headHeight > wall.height + TOLERANCE || isAttic(getFloor(project, wall.floorId));
}
