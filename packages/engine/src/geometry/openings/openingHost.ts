import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { TOLERANCE, clampValue } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getLowestRoofBase } from '../headroom/roofUndersides';
import {
  getBuiltWallHeight,
  getSectionsBelow,
  getTopHeightRange,
  getTrimmedArea,
  getWallTop,
  sliceWallTop,
} from '../wall-tops/wallTop';
import { getWallLength } from '../walls/wallAxis';
import { type OpeningRectangle, findFreeOffset } from './openingFit';
import { computeNetWallArea, getOpeningInterval, getWallOpenings } from './openingQueries';

const withHeight = memoizeByReference((wall: Wall, height: number): Wall =>
  Math.abs(height - wall.height) < TOLERANCE || !Number.isFinite(height) ? wall : { ...wall, height },
);

function isClearOfRoofs(project: Project, wall: Wall, headHeight: number): boolean {
  return headHeight <= Math.min(wall.height, getLowestRoofBase(project, wall.floorId));
}

/** Returns `wall` with the least height that it has over `opening`: more in a gable, and less where a roof trims it. */
export function getOpeningHost(project: Project, opening: OpeningRectangle, wall: Wall): Wall {
  if (isClearOfRoofs(project, wall, opening.sill + opening.height)) return wall;
  const { start: minHeight } = getTopHeightRange(
    sliceWallTop(getWallTop(project, wall), getOpeningInterval(opening)),
  );
  return withHeight(wall, minHeight);
}

/** Like `findFreeOffset`, within the gable of `wall` and under the roof that trims it. */
export function findFreeOffsetUnderRoof(
  project: Project,
  opening: OpeningRectangle,
  wall: Wall,
  obstacles: OpeningRectangle[],
): number | undefined {
  const headHeight = opening.sill + opening.height;
  if (isClearOfRoofs(project, wall, headHeight)) return findFreeOffset(opening, wall, obstacles);
  // The margin keeps the opening under the roof when its offset is rounded.
  const lowParts = getSectionsBelow(getWallTop(project, wall), headHeight).map(({ start, end }) => ({
    offset: start - TOLERANCE,
    width: end - start + 2 * TOLERANCE,
    sill: 0,
    height: headHeight,
  }));
  return findFreeOffset(opening, { ...wall, height: headHeight }, obstacles.concat(lowParts));
}

/** Returns the greatest height that the top of an opening of `width` can have in `wall`. */
export function getMaxHeadHeight(project: Project, wall: Wall, width: number): number {
  const top = getWallTop(project, wall);
  const maxOffset = Math.max(getWallLength(wall) - width, 0);
  const heights = top
    .flatMap(({ start, end }) => [start, end - width / 2, end - width])
    .map((offset) => getOpeningInterval({ offset: clampValue(offset, 0, maxOffset), width }))
    .map((interval) => getTopHeightRange(sliceWallTop(top, interval)).start);
  return withHeight(wall, Math.max(...heights)).height;
}

/** Returns the area of one side of `wall` as built, in m²: with its own gable, and without openings or trimmed parts. */
export function getBuiltWallArea(project: Project, wall: Wall): number {
  const height = getBuiltWallHeight(project, wall);
  const netArea = computeNetWallArea(withHeight(wall, height), getWallOpenings(project, wall.id));
  return Math.max(netArea - getTrimmedArea(getWallTop(project, wall), height), 0);
}
