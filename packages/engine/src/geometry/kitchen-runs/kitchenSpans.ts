import { getIntervalLength, subtractIntervals, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getCrossProduct, getDotProduct, getVectorAngle, roundPoint } from '../../foundation/math/vector';
import type { Volume } from '../objects/volume';
import {
  createWallAxis,
  getWallDirection,
  getWallLength,
  getWallPoint,
  type WallAxis,
} from '../walls/wallAxis';

/** An uninterrupted part of a leg, between two distances from the leg's start. */
export interface KitchenSpan extends Interval {
  leg: WallAxis;
  legIndex: number;
  /** How far an end recedes for each meter of depth: 0 for a square end and 1 at a right-angled corner. */
  startMiter: number;
  endMiter: number;
}

/** The narrowest front in meters that has a door. */
export const MIN_FRONT_WIDTH = 0.15;
/** How far handles and cornices project beyond the depth of a unit, in meters. */
export const FRONT_PROJECTION = 0.04;

export function getKitchenLegs(path: Point[]): WallAxis[] {
  return path.slice(1).map((end, index) => createWallAxis(path[index], end));
}

function getMiter(leg: WallAxis | undefined, nextLeg: WallAxis | undefined): number {
  if (!leg || !nextLeg) return 0;
  const [direction, nextDirection] = [leg, nextLeg].map(getWallDirection);
  const turn = Math.atan2(getCrossProduct(direction, nextDirection), getDotProduct(direction, nextDirection));
  return Math.max(0, Math.tan(turn / 2));
}

/** Returns the extent of `span` at `depth` meters from its back. */
export function getSpanInterval({ start, end, startMiter, endMiter }: KitchenSpan, depth: number): Interval {
  return { start: start + depth * startMiter, end: end - depth * endMiter };
}

/** Returns the counter-clockwise outline of `span` up to `depth` meters from its back. */
export function getSpanOutline(span: KitchenSpan, depth: number): Point[] {
  const front = getSpanInterval(span, depth);
  const corners: Point[] = [
    [span.start, 0],
    [span.end, 0],
    [front.end, depth],
    [front.start, depth],
  ];
  return corners.map((corner) => roundPoint(getWallPoint(span.leg, ...corner)));
}

export function getSpanCenter({ leg, start, end }: Interval & { leg: WallAxis }, depth: number): Point {
  return getWallPoint(leg, (start + end) / 2, depth);
}

export function getSpanVolume(span: Interval & { leg: WallAxis }, depth: number, heights: Interval): Volume {
  const [x, y] = getSpanCenter(span, depth / 2);
  const rotation = getVectorAngle(getWallDirection(span.leg));
  return {
    x,
    y,
    z: heights.start,
    rotation,
    width: getIntervalLength(span),
    depth,
    height: getIntervalLength(heights),
  };
}

export function sliceSpan(span: KitchenSpan, { start, end }: Interval): KitchenSpan {
  return {
    leg: span.leg,
    legIndex: span.legIndex,
    start,
    end,
    startMiter: start < span.start + TOLERANCE ? span.startMiter : 0,
    endMiter: end > span.end - TOLERANCE ? span.endMiter : 0,
  };
}

/** Returns one span for the whole of each of `legs`. */
export function createLegSpans(legs: WallAxis[]): KitchenSpan[] {
  return legs.map((leg, legIndex) => ({
    leg,
    legIndex,
    start: 0,
    end: getWallLength(leg),
    startMiter: getMiter(legs[legIndex - 1], leg),
    endMiter: getMiter(leg, legs[legIndex + 1]),
  }));
}

/** Returns the distance that keeps a square end of `depth` out of the other wall of a corner with `miter`. */
function getSquareEndInset(miter: number, depth: number): number {
  return miter > 1 ? ((depth + FRONT_PROJECTION) * (miter - 1 / miter)) / 2 : 0;
}

/** Returns the parts of `legs` outside their cuts that have room for a front at `depth`. Two that meet are mitered. */
export function createSpans(
  legs: WallAxis[],
  depth: number,
  getCuts: (leg: WallAxis) => Interval[],
): KitchenSpan[] {
  const hasRoomForFront = (span: KitchenSpan): boolean =>
    getIntervalLength(getSpanInterval(span, depth)) >= MIN_FRONT_WIDTH;
  const legSpans = createLegSpans(legs);
  const spans = legSpans
    .flatMap((span) =>
      subtractIntervals(span, getCuts(span.leg)).map((interval) => sliceSpan(span, interval)),
    )
    .filter(hasRoomForFront);
  const areJoined = (span?: KitchenSpan, nextSpan?: KitchenSpan): boolean =>
    Boolean(span?.endMiter && nextSpan?.startMiter && nextSpan.legIndex === span.legIndex + 1);
  return spans
    .map((span, index) => {
      const { end, startMiter, endMiter } = legSpans[span.legIndex];
      const squareStart = {
        start: Math.max(span.start, getSquareEndInset(startMiter, depth)),
        startMiter: 0,
      };
      const squareEnd = { end: Math.min(span.end, end - getSquareEndInset(endMiter, depth)), endMiter: 0 };
      return {
        ...span,
        ...(!areJoined(spans[index - 1], span) && squareStart),
        ...(!areJoined(span, spans[index + 1]) && squareEnd),
      };
    })
    .filter(hasRoomForFront);
}
