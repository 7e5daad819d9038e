import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import {
  doIntervalsOverlap,
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  splitAtCrossings,
  splitInterval,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { interpolateValue, sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getFloor, isAttic } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  findUndersideAt,
  getLowestRoofBase,
  getPlaneHeight,
  getRoofUndersides,
  type HeightPlane,
  type RoofUnderside,
} from '../headroom/roofUndersides';
import { getWallGables, includesGable } from '../roofs/gableWalls';
import { getOutlineRegion } from '../roofs/roofCoverage';
import { getCrossingDistances } from '../wall-pieces/wallPieces';
import { getWallPoint } from '../walls/wallAxis';
import { findWallGeometry, type WallGeometry } from '../walls/wallGeometry';

/** A part of a wall, between two distances from its start, whose top is straight along the center line. */
export interface TopSection extends Interval {
  /** The wall ends at the lowest of these. */
  planes: HeightPlane[];
  startHeight: number;
  endHeight: number;
}

/** The top of a wall as built: a roof trims the wall, or the wall rises to it as a gable. */
export type WallTop = TopSection[];

function createSections(wall: Wall, range: Interval, planes: HeightPlane[]): TopSection[] {
  const getHeights = (distance: number): number[] =>
    planes.map((plane) => getPlaneHeight(plane, getWallPoint(wall, distance)));
  return splitAtCrossings(range, [0, ...getHeights(range.start)], [0, ...getHeights(range.end)]).map(
    ({ start, end }) => ({
      start,
      end,
      planes,
      startHeight: Math.max(Math.min(...getHeights(start)), 0),
      endHeight: Math.max(Math.min(...getHeights(end)), 0),
    }),
  );
}

function getFaceOffsets({ thickness }: Wall): number[] {
  return [0, thickness / 2, -thickness / 2];
}

/** A wall that a roof only ends against, or only reaches with its overhang, keeps its height. */
function isUnderRoof(point: Point, undersides: (RoofUnderside | undefined)[]): boolean {
  const roof = undersides[0]?.roof;
  return (
    roof !== undefined &&
    undersides.every((underside) => underside?.roof === roof) &&
    getRegionDistance(point, getOutlineRegion(roof)) < TOLERANCE
  );
}

const computeWallTop = memoizeByReference(
  (geometry: WallGeometry, undersides: RoofUnderside[], gables: Interval[], isKneeWall: boolean): WallTop => {
    const { wall, length } = geometry;
    const levelPlane: HeightPlane = { originHeight: wall.height, gradient: [0, 0] };
    const regions = undersides.map(({ region }) => region);
    const distances = getFaceOffsets(wall).flatMap((leftOffset) =>
      getCrossingDistances(geometry, regions, leftOffset),
    );
    const outlines = [...new Set(undersides.map(({ roof }) => roof))].map(getOutlineRegion);
    distances.push(...getCrossingDistances(geometry, outlines));
    const gableEnds = gables.flatMap(({ start, end }) => [start, end]);
    return splitInterval({ start: 0, end: length }, distances).flatMap((range) => {
      const middle = (range.start + range.end) / 2;
      const covers = getFaceOffsets(wall).map((leftOffset) =>
        findUndersideAt(undersides, getWallPoint(wall, middle, leftOffset)),
      );
      const planes = [...new Set(covers.flatMap((cover) => cover?.plane ?? []))];
      const isTrimmed = isUnderRoof(getWallPoint(wall, middle), covers);
      const levelPlanes = isTrimmed ? [levelPlane, ...planes] : [levelPlane];
      return (isTrimmed || isKneeWall ? [range] : splitInterval(range, gableEnds)).flatMap((part) => {
        const rises =
          planes.length > 0 && (isKneeWall || gables.some((gable) => doIntervalsOverlap(gable, part)));
        return createSections(wall, part, rises ? planes : levelPlanes);
      });
    });
  },
);

export function getWallTop(project: Project, { id }: Wall): WallTop {
  const geometry = findWallGeometry(project, id);
  if (!geometry) return [];
  const { wall, outline, exteriorSide } = geometry;
  const gables = getWallGables(project, wall);
  const isKneeWall = exteriorSide !== null && isAttic(getFloor(project, wall.floorId));
  const isLevel =
    !isKneeWall && gables.length === 0 && wall.height <= getLowestRoofBase(project, wall.floorId);
  const bounds = getBounds(outline);
  const undersides = isLevel
    ? []
    : getRoofUndersides(project, wall.floorId).filter((underside) =>
        doBoundsIntersect(underside.bounds, bounds),
      );
  return computeWallTop(geometry, internArray(undersides), gables, isKneeWall);
}

function getSectionHeight({ start, end, startHeight, endHeight }: TopSection, distance: number): number {
  return interpolateValue(startHeight, endHeight, (distance - start) / (end - start));
}

/** Returns the part of `top` within `range`. */
export function sliceWallTop(top: WallTop, range: Interval): WallTop {
  return top
    .filter((section) => doIntervalsOverlap(section, range))
    .map((section) => {
      const { start, end } = intersectIntervals(section, range);
      return {
        ...section,
        start,
        end,
        startHeight: getSectionHeight(section, start),
        endHeight: getSectionHeight(section, end),
      };
    });
}

export function getTopHeightRange(top: WallTop): Interval {
  return getValueRange(top.flatMap(({ startHeight, endHeight }) => [startHeight, endHeight]));
}

/** Returns the parts of `top` that are lower than `height`. */
export function getSectionsBelow(top: WallTop, height: number): WallTop {
  return top.flatMap((section) => {
    const { start, end, startHeight, endHeight } = section;
    if (Math.min(startHeight, endHeight) > height - TOLERANCE) return [];
    const crossing = interpolateValue(start, end, (height - startHeight) / (endHeight - startHeight));
    return sliceWallTop([section], {
      start: startHeight > height ? crossing : start,
      end: endHeight > height ? crossing : end,
    });
  });
}

/** Returns the area in m² by which one side of a wall with `top` falls short of `height`. */
export function getTrimmedArea(top: WallTop, height: number): number {
  return sumBy(
    getSectionsBelow(top, height),
    (section) => getIntervalLength(section) * (height - (section.startHeight + section.endHeight) / 2),
  );
}

/** Returns the height of the highest point of a wall, without a gable that is part of the roof. */
export function getBuiltWallHeight(project: Project, wall: Wall): number {
  if (!includesGable(project, wall)) return wall.height;
  return Math.max(getTopHeightRange(getWallTop(project, wall)).end, 0);
}
