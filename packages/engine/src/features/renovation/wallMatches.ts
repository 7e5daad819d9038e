import { isDeepEqual } from '../../foundation/caches/equality';
import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds } from '../../foundation/math/bounds';
import {
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { getWallBounds, getWallLength, getWallPoint, toWallCoordinates } from '../../geometry/walls/wallAxis';
import { searchWalls } from '../../geometry/walls/wallQueries';
import { findEntity } from '../../model/queries/entities';
import type { Wall } from '../../model/schemas/wallSchema';
import type { ComparisonSide } from './comparison';
import { POSITION_TOLERANCE } from './renovationChanges';

/** The distances along a wall at which the other side has the same construction. */
export interface WallMatch extends Interval {
  otherWall: Wall;
}

export function isSignificant(interval: Interval): boolean {
  return getIntervalLength(interval) > POSITION_TOLERANCE;
}

/** Converts distances along `sourceWall` to distances along the collinear `targetWall`. */
export function projectInterval({ start, end }: Interval, sourceWall: Wall, targetWall: Wall): Interval {
  return getValueRange(
    [start, end].map((distance) => toWallCoordinates(targetWall, getWallPoint(sourceWall, distance))[0]),
  );
}

function hasSameConstruction(wall: Wall, otherWall: Wall): boolean {
  return (
    !wall.isRedone &&
    !otherWall.isRedone &&
    wall.materialId === otherWall.materialId &&
    wall.buildingSystem === otherWall.buildingSystem &&
    Math.abs(wall.thickness - otherWall.thickness) < POSITION_TOLERANCE
  );
}

/** Most walls are untouched, and need no search. */
export function isWallUntouched({ otherProject }: ComparisonSide, wall: Wall): boolean {
  return isDeepEqual(wall, findEntity(otherProject, 'walls', wall.id));
}

/** Returns the walls of the other side that lie on the center line of `wall`, whatever their ids and directions. */
export const findWallMatches = memoizeByReference((side: ComparisonSide, wall: Wall): WallMatch[] => {
  const otherFloorId = side.otherFloorIds.get(wall.floorId);
  if (!otherFloorId) return [];
  return searchWalls(side.otherProject, otherFloorId, expandBounds(getWallBounds(wall), POSITION_TOLERANCE))
    .filter((otherWall) => hasSameConstruction(wall, otherWall))
    .map((otherWall) => {
      const distances = projectInterval({ start: 0, end: getWallLength(otherWall) }, otherWall, wall);
      return { ...intersectIntervals(distances, { start: 0, end: getWallLength(wall) }), otherWall };
    })
    .filter(isSignificant)
    .filter(({ start, end, otherWall }) =>
      [start, end].every(
        (distance) =>
          Math.abs(toWallCoordinates(otherWall, getWallPoint(wall, distance))[1]) < POSITION_TOLERANCE,
      ),
    );
});
