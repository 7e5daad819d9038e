import { TOLERANCE, interpolateValue } from './scalar';

export interface Interval {
  start: number;
  end: number;
}

export function getIntervalLength({ start, end }: Interval): number {
  return end - start;
}

export function isInInterval(value: number, { start, end }: Interval): boolean {
  return value >= start && value <= end;
}

/** Returns the smallest interval that contains `values`. */
export function getValueRange(values: readonly number[]): Interval {
  return { start: Math.min(...values), end: Math.max(...values) };
}

/** Returns the common part of `a` and `b`, whose length is negative if they are disjoint. */
export function intersectIntervals(a: Interval, b: Interval): Interval {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}

/** Returns the parts of `interval` that no `cuts` cover and that are longer than TOLERANCE, in ascending order. */
export function subtractIntervals(interval: Interval, cuts: readonly Interval[]): Interval[] {
  const parts: Interval[] = [];
  let { start } = interval;
  [...cuts]
    .sort((a, b) => a.start - b.start)
    .forEach((cut) => {
      parts.push({ start, end: Math.min(cut.start, interval.end) });
      start = Math.max(start, cut.end);
    });
  return [...parts, { start, end: interval.end }].filter((part) => getIntervalLength(part) > TOLERANCE);
}

/** Returns the union of `intervals` within `limits`, in ascending order. */
export function mergeIntervals(intervals: readonly Interval[], limits: Interval): Interval[] {
  return subtractIntervals(limits, subtractIntervals(limits, intervals));
}

export function createCenteredInterval(center: number, length: number): Interval {
  return { start: center - length / 2, end: center + length / 2 };
}

export function doIntervalsOverlap(a: Interval, b: Interval): boolean {
  return getIntervalLength(intersectIntervals(a, b)) > TOLERANCE;
}

/** Returns the interior positions that divide `interval` into equal parts of at most `maxLength`. */
export function divideInterval({ start, end }: Interval, maxLength: number): number[] {
  const partCount = Math.ceil((end - start) / maxLength);
  return Array.from(
    { length: partCount - 1 },
    (_, index) => start + ((end - start) * (index + 1)) / partCount,
  );
}

/** Divides `interval` at the `positions` inside it. Returns the parts longer than TOLERANCE, in ascending order. */
export function splitInterval(interval: Interval, positions: readonly number[]): Interval[] {
  const cuts = positions
    .filter((position) => isInInterval(position, interval))
    .map((position) => ({ start: position, end: position }));
  return subtractIntervals(interval, cuts);
}

/** Divides `interval` wherever two linear functions cross. Function `i` runs from `startValues[i]` to `endValues[i]`. */
export function splitAtCrossings(interval: Interval, startValues: number[], endValues: number[]): Interval[] {
  const crossings = startValues.flatMap((startValue, index) =>
    startValues.slice(0, index).map((otherStartValue, otherIndex) => {
      const startGap = startValue - otherStartValue;
      const endGap = endValues[index] - endValues[otherIndex];
      return interpolateValue(interval.start, interval.end, startGap / (startGap - endGap));
    }),
  );
  return splitInterval(interval, crossings);
}
