import { isDeepEqual } from '../../foundation/caches/equality';
import {
  getIntervalLength,
  intersectIntervals,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { roundCoordinate, sumBy } from '../../foundation/math/scalar';
import {
  getOpeningInterval,
  getOpeningOutline,
  getWallOpenings,
} from '../../geometry/openings/openingQueries';
import { getWallPoint } from '../../geometry/walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../../geometry/walls/wallGeometry';
import { findEntity } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { intersectShapes } from '../../foundation/math/clipping';
import { findLargestRegion } from '../../foundation/math/polygon';
import type { Comparison, ComparisonSide } from './comparison';
import { POSITION_TOLERANCE, type HoleChange, type WallChange, type WorkLocation } from './renovationChanges';
import { findWallMatches, isSignificant, isWallUntouched, projectInterval } from './wallMatches';

/** A rectangle in the elevation of a wall. */
type WallArea = Pick<WallChange, 'distances' | 'heights'>;

export function getWallGeometries(project: Project): WallGeometry[] {
  return project.floors.flatMap(({ id }) => getFloorWalls(project, id).walls);
}

function getPartRectangle(wall: Wall, { start, end }: Interval): Point[] {
  return getOpeningOutline({ offset: start, width: end - start }, wall);
}

/** A part that reaches an end of its wall has the join of that end. */
function getPartOutline({ wall, length, outline }: WallGeometry, distances: Interval): Point[] {
  if (length - getIntervalLength(distances) < POSITION_TOLERANCE) return outline;
  const rectangle = getPartRectangle(wall, distances);
  return findLargestRegion(intersectShapes([outline], [rectangle]))?.polygon ?? rectangle;
}

function locatePart(side: ComparisonSide, wall: Wall, { start, end }: Interval): WorkLocation {
  return side.locateWork(wall.floorId, getWallPoint(wall, (start + end) / 2));
}

function hasArea({ distances, heights }: WallArea): boolean {
  return isSignificant(distances) && isSignificant(heights);
}

/** Returns the parts of a wall where the other side has no wall, and those above a lower wall. */
function getUnmatchedAreas(side: ComparisonSide, { wall, length }: WallGeometry): WallArea[] {
  if (isWallUntouched(side, wall)) return [];
  const matches = findWallMatches(side, wall)
    .map(({ start, end, otherWall }) => ({ start, end, height: otherWall.height }))
    .sort((a, b) => b.height - a.height);
  return [...matches, { start: 0, end: length, height: 0 }]
    .flatMap(({ start, end, height }, index) =>
      subtractIntervals({ start, end }, matches.slice(0, index)).map((distances) => ({
        distances,
        heights: { start: height, end: wall.height },
      })),
    )
    .filter(hasArea);
}

function getUnmatchedWalls(side: ComparisonSide, action: WallChange['action']): WallChange[] {
  return getWallGeometries(side.project).flatMap((geometry) =>
    getUnmatchedAreas(side, geometry).map((area) => ({
      ...area,
      ...locatePart(side, geometry.wall, area.distances),
      action,
      geometry,
      outline: getPartOutline(geometry, area.distances),
    })),
  );
}

/** A wall that the existing state lacks and that the user marked as existing is not new. */
export function compareWalls({ existing, design }: Comparison): WallChange[] {
  const isNew = ({ geometry: { wall } }: WallChange): boolean =>
    !wall.isExisting || findEntity(existing.project, 'walls', wall.id) !== undefined;
  return [...getUnmatchedWalls(existing, 'remove'), ...getUnmatchedWalls(design, 'add').filter(isNew)];
}

export function getOpeningHeights({ sill, height }: Opening): Interval {
  return { start: sill, end: sill + height };
}

function getAreaSize({ distances, heights }: WallArea): [number, number] {
  return [roundCoordinate(getIntervalLength(distances)), roundCoordinate(getIntervalLength(heights))];
}

/** Returns the parts of the openings of `wall` at which the other side has a solid wall. */
function getUnmatchedHoles(side: ComparisonSide, wall: Wall, action: HoleChange['action']): HoleChange[] {
  const openings = getWallOpenings(side.project, wall.id);
  if (openings.length === 0) return [];
  if (isWallUntouched(side, wall) && isDeepEqual(openings, getWallOpenings(side.otherProject, wall.id)))
    return [];
  const matches = findWallMatches(side, wall);
  const otherHoles = matches.flatMap(({ otherWall }) =>
    getWallOpenings(side.otherProject, otherWall.id).map((opening) => ({
      distances: projectInterval(getOpeningInterval(opening), otherWall, wall),
      heights: getOpeningHeights(opening),
    })),
  );
  return openings.flatMap((opening) =>
    mergeIntervals(matches, getOpeningInterval(opening)).flatMap((distances) => {
      const heights = getOpeningHeights(opening);
      const size = getAreaSize({ distances, heights });
      const openSizes = otherHoles
        .map((hole) => ({
          distances: intersectIntervals(hole.distances, distances),
          heights: intersectIntervals(hole.heights, heights),
        }))
        .filter(hasArea)
        .map(getAreaSize);
      const solidArea = size[0] * size[1] - sumBy(openSizes, ([width, height]) => width * height);
      if (solidArea <= POSITION_TOLERANCE * Math.max(...size)) return [];
      const outline = getPartRectangle(wall, distances);
      return { ...locatePart(side, wall, distances), action, opening, size, openSizes, outline };
    }),
  );
}

/** Like `compareWalls`, it cuts no hole for an opening that only the user's switch marks as existing. */
export function compareHoles({ existing, design }: Comparison): HoleChange[] {
  const isNew = ({ opening }: HoleChange): boolean =>
    !opening.isExisting || findEntity(existing.project, 'openings', opening.id) !== undefined;
  return [
    ...design.project.walls.flatMap((wall) => getUnmatchedHoles(design, wall, 'cut')).filter(isNew),
    ...existing.project.walls.flatMap((wall) => getUnmatchedHoles(existing, wall, 'close')),
  ];
}
