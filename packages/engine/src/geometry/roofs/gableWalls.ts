import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import { splitInterval, type Interval } from '../../foundation/math/interval';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { getPolygonEdges, getRegionDistance, getRegionRings } from '../../foundation/math/polygon';
import { interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import { getFloor } from '../../model/queries/floorQueries';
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
      if (start[1] * end[1] < 0)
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
  const profiles = [
    [0, 0],
    ...covers.map((cover) => [getHeight(cover, range.start), getHeight(cover, range.end)]),
  ];
  const crossings = profiles.flatMap((a, index) =>
    profiles
      .slice(0, index)
      .map((b) => interpolateValue(range.start, range.end, (a[0] - b[0]) / (a[0] - b[0] - a[1] + b[1]))),
  );
  return splitInterval(range, crossings).flatMap(({ start, end }) => {
    const middle = (start + end) / 2;
    const cover = findMinimum(covers, (candidate) => -getHeight(candidate, middle), -EDGE_TOLERANCE);
    if (!cover) return [];
    return [
      { ...cover, wallGeometry, start, end, bottomElevation, area: (end - start) * getHeight(cover, middle) },
    ];
  });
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
    const touchesRegion = (region: Region): boolean => getRegionDistance(midpoint, region) <= contactDistance;
    if (upperRegions.some(touchesRegion)) return [];
    const covers = roofsAbove.flatMap(({ placement, outline, planes }) => {
      const plane = findMinimum(planes, ({ region }) => getRegionDistance(midpoint, region), contactDistance);
      return plane && touchesRegion(outline) ? [{ placement, plane }] : [];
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
  (walls: WallGeometry[], placements: RoofPlacement[], upperRegions: Region[], floorElevation: number) => {
    const isOnOutline = createOutlineTest(placements.map(({ roof }) => roof));
    const hiddenRegions = placements
      .flatMap((placement) => getHiddenRoofParts(placement, placements))
      .map((part) => part.region);
    return walls
      .filter(({ wall, exteriorSide }) => exteriorSide || isOnOutline(wall))
      .flatMap((wallGeometry) => {
        // A wall that bounds no indoor room gets infill only if it reaches the roof's base.
        const carriedRoofs = boundsIndoorRoom(wallGeometry)
          ? placements
          : placements.filter(({ baseHeight }) => wallGeometry.wall.height > baseHeight - TOLERANCE);
        return computeWallInfill(wallGeometry, carriedRoofs, upperRegions, floorElevation);
      })
      .filter((gableWall) => !isInSharedAttic(gableWall, hiddenRegions));
  },
);

const NO_GABLE_WALLS: GableWall[] = [];

/** Returns the infill between a floor's outer walls and its roofs. A wall under two roofs rises to the higher one. */
export function getGableWalls(project: Project, floorId: string): GableWall[] {
  const placements = getRoofPlacements(project, floorId);
  if (placements.length === 0) return NO_GABLE_WALLS;
  const { walls } = getFloorWalls(project, floorId);
  return computeGableWalls(
    walls,
    placements,
    getUpperFootprint(project, floorId),
    getFloor(project, floorId).elevation,
  );
}
