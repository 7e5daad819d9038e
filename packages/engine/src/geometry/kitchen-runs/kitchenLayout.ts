import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds, getBounds } from '../../foundation/math/bounds';
import {
  doIntervalsOverlap,
  isInInterval,
  splitInterval,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getRoofHeightAt } from '../headroom/roofUndersides';
import type { Volume } from '../objects/volume';
import { getBuiltOpenings } from '../openings/doorLevels';
import { createWallVolume, getOpeningVolume } from '../openings/wallVolumes';
import { getLevelAt } from '../rooms/roomLevels';
import { getBuiltWallHeight } from '../wall-tops/wallTop';
import { getWallLength, getWallPoint, type WallAxis } from '../walls/wallAxis';
import { searchWalls } from '../walls/wallQueries';
import { createBaseUnits, hasHob, WORKTOP_DEPTH, WORKTOP_HEIGHT, type KitchenUnit } from './baseUnits';
import {
  createSpans,
  FRONT_PROJECTION,
  getKitchenLegs,
  getSpanInterval,
  getSpanOutline,
  sliceSpan,
  type KitchenSpan,
} from './kitchenSpans';
import { canInterruptLeg, getBlockedIntervals, getWallBackings } from './legSurroundings';

/** A part of a run that hangs on a wall. */
export interface MountedSpan extends KitchenSpan {
  wall: Wall;
}

export interface KitchenLayout {
  /** Doors, low windows and crossing walls interrupt a run. */
  baseSpans: KitchenSpan[];
  isFreestanding: boolean;
  units: KitchenUnit[];
  wallUnits: MountedSpan[];
  hoods: MountedSpan[];
  splashbacks: (MountedSpan & { top: number })[];
}

export const WALL_UNIT_DEPTH = 0.35;
export const WALL_UNIT_HEIGHTS: Interval = { start: 1.45, end: 2.15 };
export const HOOD_ELEVATION = 1.58;
/** A worktop may pass a window whose sill is slightly below it. */
const BASE_CLEARANCE_HEIGHTS: Interval = { start: 0, end: 0.78 };
const MIN_WALL_DOOR_WIDTH = 0.25;
export const SPLASHBACK_THICKNESS = 0.006;
/** Farther walls have no opening that a run could block. */
const WALL_SEARCH_MARGIN = 1.4;

/** Divides `span` above the joints of `units`, so that the doors of both rows line up. */
function divideAboveUnits(span: KitchenSpan, units: KitchenUnit[]): KitchenSpan[] {
  const front = getSpanInterval(span, WALL_UNIT_DEPTH);
  const joints: number[] = [];
  for (const { end } of units.filter(({ leg }) => leg === span.leg)) {
    if (Math.min(end - (joints.at(-1) ?? front.start), front.end - end) >= MIN_WALL_DOOR_WIDTH)
      joints.push(end);
  }
  return splitInterval(span, joints).map((interval) => sliceSpan(span, interval));
}

function mountSpan(span: KitchenSpan, walls: Wall[]): MountedSpan[] {
  const backing = getWallBackings(span.leg, walls).find((interval) => doIntervalsOverlap(interval, span));
  return backing ? [{ ...span, wall: backing.wall }] : [];
}

/** Returns the panels between the worktop of `span` and the wall units, hoods, window sills and low walls above it. */
function createSplashbacks(
  span: KitchenSpan,
  hoods: KitchenSpan[],
  walls: Wall[],
  openings: Volume[],
): KitchenLayout['splashbacks'] {
  const windows = getBlockedIntervals(span.leg, openings, SPLASHBACK_THICKNESS, {
    start: WORKTOP_HEIGHT,
    end: WALL_UNIT_HEIGHTS.start,
  });
  const ownHoods = hoods.filter(({ leg }) => leg === span.leg);
  const joints = [...windows, ...ownHoods, ...getWallBackings(span.leg, walls)].flatMap(({ start, end }) => [
    start,
    end,
  ]);
  return splitInterval(span, joints)
    .flatMap((interval) => mountSpan(sliceSpan(span, interval), walls))
    .map((panel) => {
      const coversPanel = (interval: Interval): boolean =>
        isInInterval((panel.start + panel.end) / 2, interval);
      const maxTop = ownHoods.some(coversPanel) ? WALL_UNIT_HEIGHTS.end : WALL_UNIT_HEIGHTS.start;
      return {
        ...panel,
        top: Math.min(maxTop, panel.wall.height, ...windows.filter(coversPanel).map(({ z }) => z)),
      };
    })
    .filter(({ top }) => top > WORKTOP_HEIGHT + TOLERANCE);
}

const computeLayout = memoizeByReference(
  (run: KitchenRun, walls: Wall[], openings: Opening[]): KitchenLayout => {
    const legs = getKitchenLegs(run.path);
    const openingVolumes = walls.flatMap((wall) =>
      openings.filter(({ wallId }) => wallId === wall.id).map((opening) => getOpeningVolume(opening, wall)),
    );
    const getObstacleCuts = (leg: WallAxis, depth: number, heights: Interval): Interval[] => {
      // The miter of a corner keeps a leg out of the wall behind the next one.
      const cornerWalls = legs
        .filter((_, index) => Math.abs(index - legs.indexOf(leg)) === 1)
        .flatMap((adjacentLeg) => getWallBackings(adjacentLeg, walls).map(({ wall }) => wall));
      const crossingVolumes = walls
        .filter((wall) => !cornerWalls.includes(wall) && canInterruptLeg(wall, leg))
        .map((wall) => createWallVolume(wall));
      return [
        ...getBlockedIntervals(leg, openingVolumes, depth, heights),
        ...getBlockedIntervals(leg, crossingVolumes, depth + FRONT_PROJECTION, heights),
      ];
    };
    const getUpperCuts = (leg: WallAxis): Interval[] => {
      const backings = getWallBackings(leg, walls).filter(({ wall }) => wall.height >= WALL_UNIT_HEIGHTS.end);
      return [
        ...subtractIntervals({ start: 0, end: getWallLength(leg) }, backings),
        ...getObstacleCuts(leg, WALL_UNIT_DEPTH, WALL_UNIT_HEIGHTS),
      ];
    };

    const baseSpans = createSpans(legs, WORKTOP_DEPTH, (leg) =>
      getObstacleCuts(leg, WORKTOP_DEPTH, BASE_CLEARANCE_HEIGHTS),
    );
    const units = createBaseUnits(baseSpans, run.chosenUnits);
    const hoods = units.filter(
      (unit) => hasHob(unit) && !getUpperCuts(unit.leg).some((cut) => doIntervalsOverlap(cut, unit)),
    );
    const wallSpans = createSpans(run.hasWallUnits ? legs : [], WALL_UNIT_DEPTH, (leg) => [
      ...getUpperCuts(leg),
      ...units.filter((unit) => unit.leg === leg && hasHob(unit)),
    ]);
    return {
      baseSpans,
      isFreestanding: legs.every((leg) => getWallBackings(leg, walls).length === 0),
      units,
      wallUnits: wallSpans
        .flatMap((span) => divideAboveUnits(span, units))
        .flatMap((span) => mountSpan(span, walls)),
      hoods: hoods.flatMap((hood) => mountSpan(hood, walls)),
      splashbacks: baseSpans.flatMap((span) => createSplashbacks(span, hoods, walls, openingVolumes)),
    };
  },
);

/** Returns a point on the longest leg of `run`, which decides its room and its floor level. */
export function getKitchenRunAnchor({ path }: KitchenRun): Point {
  const [leg] = getKitchenLegs(path).sort((a, b) => getWallLength(b) - getWallLength(a));
  return getWallPoint(leg, getWallLength(leg) / 2, WORKTOP_DEPTH / 2);
}

const withHeight = memoizeByReference((wall: Wall, height: number): Wall => ({ ...wall, height }));
const withSillHeight = memoizeByReference((opening: Opening, sill: number): Opening => ({
  ...opening,
  sill,
}));
const withUpperUnits = memoizeByReference(
  (layout: KitchenLayout, wallUnits: MountedSpan[], hoods: MountedSpan[]): KitchenLayout => ({
    ...layout,
    wallUnits,
    hoods,
  }),
);

/**
 * Returns the parts of `run`, with heights above the floor of its room. The result keeps its identity until the run or
 * a wall, opening or roof near it changes.
 */
export const getKitchenLayout = memoizeByReference((project: Project, run: KitchenRun): KitchenLayout => {
  const { floorId } = run;
  const level = getLevelAt(project, floorId, getKitchenRunAnchor(run));
  const bounds = expandBounds(getBounds(run.path), WALL_SEARCH_MARGIN);
  const walls = searchWalls(project, floorId, bounds)
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((wall) => withHeight(wall, getBuiltWallHeight(project, wall) - level));
  const openings = walls
    .flatMap(({ id }) => getBuiltOpenings(project, id))
    .map((opening) => withSillHeight(opening, opening.sill - level));
  const layout = computeLayout(run, internArray(walls), internArray(openings));
  const fitsUnderRoof = (span: KitchenSpan): boolean =>
    getSpanOutline(span, WALL_UNIT_DEPTH).every(
      (point) => getRoofHeightAt(project, floorId, point) >= level + WALL_UNIT_HEIGHTS.end,
    );
  return withUpperUnits(
    layout,
    internArray(layout.wallUnits.filter(fitsUnderRoof)),
    internArray(layout.hoods.filter(fitsUnderRoof)),
  );
});
