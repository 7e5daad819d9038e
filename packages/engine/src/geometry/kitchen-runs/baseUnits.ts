import { findMinimum, groupItems } from '../../foundation/math/collections';
import { getIntervalLength, subtractIntervals, type Interval } from '../../foundation/math/interval';
import { clampValue, sumBy, TOLERANCE } from '../../foundation/math/scalar';
import {
  KITCHEN_UNIT_WIDTHS,
  type ChosenUnit,
  type KitchenUnitKind,
} from '../../model/schemas/kitchenRunSchema';
import { getSpanInterval, MIN_FRONT_WIDTH, sliceSpan, type KitchenSpan } from './kitchenSpans';

/** A base unit. A corner unit consists of one on each of its legs. */
export interface KitchenUnit extends KitchenSpan {
  kind: KitchenUnitKind | 'corner' | 'filler';
  choice?: ChosenUnit;
}

export const WORKTOP_DEPTH = 0.62;
export const WORKTOP_HEIGHT = 0.9;
/** From the wall to the face of the fronts. */
export const BASE_UNIT_DEPTH = 0.6;
const CORNER_DOOR_WIDTH = 0.3;

export function hasHob({ kind }: KitchenUnit): boolean {
  return kind === 'hob' || kind === 'hobAndOven';
}

/** Returns the widths that a unit of `kind` can have. */
export function getUnitWidthRange(kind: KitchenUnitKind): { min: number; max: number } {
  const { min, standard, max } = KITCHEN_UNIT_WIDTHS;
  if (kind === 'cupboard' || kind === 'drawers') return { min, max };
  return { min: standard, max: kind === 'sink' || kind === 'hob' ? max : standard };
}

/** Returns the part of `span` between its corner units, which take all of it if no door would fit between them. */
function getStraightInterval(span: KitchenSpan): Interval {
  const front = getSpanInterval(span, BASE_UNIT_DEPTH);
  const cornerCount = Math.sign(span.startMiter) + Math.sign(span.endMiter);
  const length = getIntervalLength(front);
  const doorWidth =
    length - cornerCount * CORNER_DOOR_WIDTH < MIN_FRONT_WIDTH ? length / cornerCount : CORNER_DOOR_WIDTH;
  return {
    start: front.start + (span.startMiter ? doorWidth : 0),
    end: front.end - (span.endMiter ? doorWidth : 0),
  };
}

function doChoicesFit(choices: ChosenUnit[], length: number): boolean {
  return sumBy(choices, ({ width }) => width) < length + TOLERANCE;
}

/** Returns the `choices` that fit into `length` together. Storage is left out before appliances. */
function selectFittingChoices(choices: ChosenUnit[], length: number): ChosenUnit[] {
  const fittingChoices: ChosenUnit[] = [];
  for (const choice of [...choices].sort(
    (a, b) => getUnitWidthRange(b.kind).min - getUnitWidthRange(a.kind).min,
  )) {
    if (doChoicesFit([...fittingChoices, choice], length)) fittingChoices.push(choice);
  }
  return fittingChoices;
}

/** Returns the choices of each of `spans`. One that its own span has no room for moves to the nearest that has. */
function distributeChoices(spans: KitchenSpan[], choices: ChosenUnit[]): ChosenUnit[][] {
  const choicesBySpan = groupItems(choices, ({ legIndex, distance }) =>
    findMinimum(
      spans.filter((span) => span.legIndex === legIndex),
      ({ start, end }) => Math.max(start - distance, distance - end),
    ),
  );
  const slots = spans.map((span, index) => {
    const length = getIntervalLength(getStraightInterval(span));
    const requested = choicesBySpan.get(span) ?? [];
    return { span, index, length, requested, assigned: selectFittingChoices(requested, length) };
  });
  for (const { index, requested, assigned } of slots) {
    for (const choice of requested.filter((candidate) => !assigned.includes(candidate))) {
      const target = findMinimum(
        slots.filter((slot) => doChoicesFit([...slot.assigned, choice], slot.length)),
        (slot) => Math.abs(slot.index - index),
      );
      if (!target) continue;
      const { legIndex, start, end } = target.span;
      target.assigned.push({ ...choice, legIndex, distance: target.index < index ? end : start });
    }
  }
  return slots.map(({ assigned }) => assigned.sort((a, b) => a.distance - b.distance));
}

/** Positions `choices` inside `limits`, as near to their distances as leaves room for the others and no useless gap. */
function positionChoices(span: KitchenSpan, choices: ChosenUnit[], limits: Interval): KitchenUnit[] {
  let minStart = limits.start;
  return choices.map((choice, index) => {
    const maxStart = limits.end - sumBy(choices.slice(index), ({ width }) => width);
    const clampedStart = clampValue(choice.distance - choice.width / 2, minStart, maxStart);
    const start =
      [minStart, maxStart].find((limit) => Math.abs(clampedStart - limit) < MIN_FRONT_WIDTH) ?? clampedStart;
    minStart = start + choice.width;
    return { ...sliceSpan(span, { start, end: minStart }), kind: choice.kind, choice };
  });
}

function fillWithCupboards(span: KitchenSpan, gap: Interval): KitchenUnit[] {
  const length = getIntervalLength(gap);
  const count = Math.max(1, Math.round(length / KITCHEN_UNIT_WIDTHS.standard));
  const getBoundary = (index: number): number => gap.start + (index * length) / count;
  return Array.from({ length: count }, (_, index) => ({
    ...sliceSpan(span, { start: getBoundary(index), end: getBoundary(index + 1) }),
    kind: length < MIN_FRONT_WIDTH ? 'filler' : 'cupboard',
  }));
}

function fillSpan(span: KitchenSpan, choices: ChosenUnit[]): KitchenUnit[] {
  const limits = getStraightInterval(span);
  const chosenUnits = positionChoices(span, choices, limits);
  const cornerUnits = [
    { start: span.start, end: limits.start },
    { start: limits.end, end: span.end },
  ]
    .filter((interval) => getIntervalLength(interval) > TOLERANCE)
    .map((interval): KitchenUnit => ({ ...sliceSpan(span, interval), kind: 'corner' }));
  const cupboards = subtractIntervals(limits, chosenUnits).flatMap((gap) => fillWithCupboards(span, gap));
  return [...cornerUnits, ...chosenUnits, ...cupboards].sort((a, b) => a.start - b.start);
}

/** Returns the units that fill `spans` exactly, in order. */
export function createBaseUnits(spans: KitchenSpan[], choices: ChosenUnit[]): KitchenUnit[] {
  return distributeChoices(spans, choices).flatMap((spanChoices, index) =>
    fillSpan(spans[index], spanChoices),
  );
}
