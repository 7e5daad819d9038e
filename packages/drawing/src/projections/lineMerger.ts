import {
  flatMapInSteps,
  getIntervalLength,
  groupItems,
  type Interval,
  type Point,
  type Point3,
  splitIntoBatches,
  subtractIntervals,
  type Task,
} from '@atrio/engine';

import type { LineWeight, PolylinePrimitive } from '../primitives/primitive';
import { getProjectedDistance } from './viewPlane';

type LineStyle = Pick<PolylinePrimitive, 'layer' | 'lineWeight'>;

/** A range of positions on a line, whose point at position `t` is `t * direction` plus `offset` to the left. */
interface LineSpan extends Interval {
  direction: Point;
  offset: number;
  style: LineStyle;
}

/** Lines point along (1, `SORT_SLOPE`), to which no common roof pitch is perpendicular. */
const SORT_SLOPE = 0.123;
/** Collinear spans join across a gap of this length, and shorter spans are omitted. In meters. */
const MIN_LINE_LENGTH = 0.004;
/** Lines are collinear if their angles, in radians, and their offsets, in meters, fall in the same bins. */
const ANGLE_BIN_SIZE = 0.00101;
const OFFSET_BIN_SIZE = 0.00203;
const ANGLE_BIN_COUNT = Math.ceil((2 * Math.PI) / ANGLE_BIN_SIZE);
const WEIGHT_RANKS: Record<LineWeight, number> = { heavy: 0, medium: 1, thin: 2, hairline: 3 };
const LINES_PER_STEP = 10;

/** Returns a key that is equal for collinear lines with the same direction. */
function getLineKey({ direction, offset }: LineSpan): number {
  const angleBin = Math.round(Math.atan2(direction[1], direction[0]) / ANGLE_BIN_SIZE);
  return Math.round(offset / OFFSET_BIN_SIZE) * ANGLE_BIN_COUNT + angleBin;
}

function getStyleKey({ layer, lineWeight }: LineStyle): string {
  return layer + lineWeight;
}

/** Joins those of the collinear `spans` that overlap or touch. */
function joinSpans(spans: LineSpan[]): LineSpan[] {
  const joinedSpans: LineSpan[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const previous = joinedSpans.at(-1);
    if (previous && span.start <= previous.end + MIN_LINE_LENGTH)
      previous.end = Math.max(previous.end, span.end);
    else joinedSpans.push(span);
  }
  return joinedSpans;
}

/** Returns the collinear `spans` without overlaps. Of two styles, the heavier one remains. */
function removeOverlaps(spans: LineSpan[]): LineSpan[] {
  if (spans.length === 1) return spans;
  const styleGroups = [...groupItems(spans, ({ style }) => getStyleKey(style)).values()]
    .map(joinSpans)
    .sort((a, b) => WEIGHT_RANKS[a[0].style.lineWeight] - WEIGHT_RANKS[b[0].style.lineWeight]);
  return styleGroups.reduce((heavierSpans, group) =>
    heavierSpans.concat(
      group.flatMap((span) => {
        const cuts = heavierSpans.filter(({ start, end }) => start < span.end && end > span.start);
        return subtractIntervals(span, cuts).map((part) => ({ ...span, ...part }));
      }),
    ),
  );
}

function drawSpan({ start, end, direction, offset, style }: LineSpan): PolylinePrimitive {
  const getPoint = (position: number): Point => [
    direction[0] * position - direction[1] * offset,
    direction[1] * position + direction[0] * offset,
  ];
  return { type: 'polyline', points: [getPoint(start), getPoint(end)], ...style };
}

/** Collects parts of edges, and draws each point of them once. */
export class LineMerger {
  private readonly spansByKey = new Map<number, LineSpan[]>();

  /** `part` is in meters from `start` towards `end`. An empty one is ignored. */
  addPart(start: Point3, end: Point3, part: Interval, style: LineStyle): void {
    if (part.start >= part.end) return;
    const deltaX = end[0] - start[0];
    const deltaY = end[1] - start[1];
    const isForward = deltaX + deltaY * SORT_SLOPE >= 0;
    const factor = (isForward ? 1 : -1) / getProjectedDistance(start, end);
    const direction: Point = [deltaX * factor, deltaY * factor];
    const position = direction[0] * start[0] + direction[1] * start[1];
    const span = {
      start: isForward ? position + part.start : position - part.end,
      end: isForward ? position + part.end : position - part.start,
      direction,
      offset: direction[0] * start[1] - direction[1] * start[0],
      style,
    };
    const key = getLineKey(span);
    const spans = this.spansByKey.get(key);
    if (spans) spans.push(span);
    else this.spansByKey.set(key, [span]);
  }

  *drawLines(): Task<PolylinePrimitive[]> {
    const lines = yield* flatMapInSteps(
      splitIntoBatches([...this.spansByKey.values()], LINES_PER_STEP),
      (batch) =>
        batch
          .flatMap(removeOverlaps)
          .filter((span) => getIntervalLength(span) >= MIN_LINE_LENGTH)
          .map(drawSpan),
    );
    // Renderers draw consecutive lines of one style as one path.
    return [...groupItems(lines, getStyleKey).values()].flat();
  }
}
