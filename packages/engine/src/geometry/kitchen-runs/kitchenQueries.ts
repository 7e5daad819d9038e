import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { toRegion } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Point, Region } from '../../foundation/math/point';
import { getPolygonDistance, isPointInRegion } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import type { ElementRef } from '../../model/queries/elementRef';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Volume } from '../objects/volume';
import { getWallLength } from '../walls/wallAxis';
import { WORKTOP_DEPTH, WORKTOP_HEIGHT, type KitchenUnit } from './baseUnits';
import {
  getKitchenLayout,
  getKitchenRunAnchor,
  WALL_UNIT_DEPTH,
  WALL_UNIT_HEIGHTS,
  type KitchenLayout,
} from './kitchenLayout';
import {
  createLegSpans,
  getKitchenLegs,
  getSpanCenter,
  getSpanOutline,
  getSpanVolume,
  type KitchenSpan,
} from './kitchenSpans';

export function getKitchenRunLength({ path }: Pick<KitchenRun, 'path'>): number {
  return sumBy(getKitchenLegs(path), getWallLength);
}

/** Returns the outline of `spans`, each of which is mitered to the next. */
function getJoinedOutline(spans: KitchenSpan[]): Point[] {
  const outlines = spans.map((span) => getSpanOutline(span, WORKTOP_DEPTH));
  const [backStart, , , frontStart] = outlines[0];
  return [
    backStart,
    ...outlines.map((outline) => outline[1]),
    ...outlines.map((outline) => outline[2]).reverse(),
    frontStart,
  ];
}

/** Returns the outline of `run` without regard to what interrupts it. */
export function getKitchenRunOutline({ path }: KitchenRun): Point[] {
  return getJoinedOutline(createLegSpans(getKitchenLegs(path)));
}

/** Returns the worktop of `layout`: one region, unless a door interrupts it. */
export const getWorktopRegions = memoizeByReference(({ baseSpans }: KitchenLayout): Region[] => {
  const startIndices = [...baseSpans.keys()].filter((index) => baseSpans[index].startMiter === 0);
  return startIndices.map((start, index) =>
    toRegion(getJoinedOutline(baseSpans.slice(start, startIndices[index + 1]))),
  );
});

/** Returns the base unit of `run` nearest to `point`. */
export function findKitchenUnit(project: Project, run: KitchenRun, point: Point): KitchenUnit | undefined {
  return findMinimum(
    getKitchenLayout(project, run).units.filter(({ kind }) => kind !== 'filler'),
    (unit) => getPolygonDistance(point, getSpanOutline(unit, WORKTOP_DEPTH)),
  );
}

/** Narrows `element` to the unit nearest to `point` if it is a kitchen run. */
export function selectKitchenUnit(project: Project, element: ElementRef, point: Point): ElementRef {
  const run = findEntity(project, 'kitchenRuns', element.id);
  const unit = run && findKitchenUnit(project, run, point);
  return unit ? { ...element, unitPosition: getSpanCenter(unit, WALL_UNIT_DEPTH / 2) } : element;
}

export function getFloorKitchenLayouts(project: Project, floorId: string): KitchenLayout[] {
  return getFloorEntities(project.kitchenRuns, floorId).map((run) => getKitchenLayout(project, run));
}

export function getBaseUnitVolumes({ baseSpans }: KitchenLayout): Volume[] {
  return baseSpans.map((span) => getSpanVolume(span, WORKTOP_DEPTH, { start: 0, end: WORKTOP_HEIGHT }));
}

export function getWallUnitVolumes({ wallUnits, hoods }: KitchenLayout): Volume[] {
  return [...wallUnits, ...hoods].map((span) => getSpanVolume(span, WALL_UNIT_DEPTH, WALL_UNIT_HEIGHTS));
}

export function getRoomKitchenRuns(project: Project, room: Room): KitchenRun[] {
  return getFloorEntities(project.kitchenRuns, room.floorId).filter((run) =>
    isPointInRegion(getKitchenRunAnchor(run), room),
  );
}
