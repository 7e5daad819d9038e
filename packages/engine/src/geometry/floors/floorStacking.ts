import { findMinimum } from '../../foundation/math/collections';
import { getIntervalLength, getValueRange, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { sumBy } from '../../foundation/math/scalar';
import { getDotProduct, getLeftNormal, offsetPoint } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import { getWallDirection, getWallSegment } from '../walls/wallAxis';
import { getFloorWalls } from '../walls/wallGeometry';

/** Maps a plan point to `offset` + `factor` × point. */
export interface PlanScaling {
  factor: number;
  offset: Point;
}

/** A wall that is perpendicular to an axis: its `position` on that axis, and its interval across it. */
interface WallLine extends Interval {
  position: number;
  isFacade: boolean;
}

/** The walls of two floors that are perpendicular to `axis`, longest first. */
interface AxisLines {
  axis: Point;
  lines: WallLine[];
  targets: WallLine[];
}

/** In meters. A wall stands on another if their center lines are nearer. */
const MAX_LINE_DISTANCE = 0.2;
/** The sine of 3°. */
const MAX_AXIS_SINE = 0.052;
const MIN_STACKED_FRACTION = 0.85;
/** A scale that is estimated from doors or from wall thicknesses can be wrong by this factor. */
const MAX_ESTIMATE_FACTOR = 1.6;
/** The longest walls on each axis from which factors and offsets are tried. */
const FACTOR_LINE_COUNT = 4;
const OFFSET_LINE_COUNT = 6;
/** The length of stacked wall that outweighs one meter of overhang. */
const OVERHANG_WEIGHT = 3;

function getWallLines(project: Project, floorId: string, axis: Point, crossAxis: Point): WallLine[] {
  return getFloorWalls(project, floorId)
    .walls.filter(({ wall }) => Math.abs(getDotProduct(getWallDirection(wall), axis)) < MAX_AXIS_SINE)
    .sort((a, b) => b.length - a.length)
    .map(({ wall, isExterior }) => ({
      ...getValueRange(getWallSegment(wall).map((point) => getDotProduct(point, crossAxis))),
      position: sumBy(getWallSegment(wall), (point) => getDotProduct(point, axis)) / 2,
      isFacade: isExterior,
    }));
}

/** The two axes are square to the longest wall of the target floor. */
function getAxisLines(project: Project, floorId: string, targetFloorId: string): AxisLines[] {
  const longest = findMinimum(getFloorWalls(project, targetFloorId).walls, ({ length }) => -length);
  const direction: Point = longest ? getWallDirection(longest.wall) : [1, 0];
  const axes = [direction, getLeftNormal(direction)];
  return axes.map((axis, index) => ({
    axis,
    lines: getWallLines(project, floorId, axis, axes[1 - index]),
    targets: getWallLines(project, targetFloorId, axis, axes[1 - index]),
  }));
}

/** Returns the shift along one axis that puts the most length of the scaled `lines` on `targets`. */
function findAxisShift(axisLines: AxisLines, factor: number): number | undefined {
  const lines = axisLines.lines.slice(0, OFFSET_LINE_COUNT);
  const targets = axisLines.targets.slice(0, OFFSET_LINE_COUNT);
  const [range, targetRange] = [axisLines.lines, axisLines.targets].map((items) =>
    getValueRange(items.map(({ position }) => position)),
  );

  function getCost(shift: number): number {
    const stackedLength = sumBy(lines, (line) =>
      sumBy(targets, (target) => {
        const weight = 1 - Math.abs(shift + factor * line.position - target.position) / MAX_LINE_DISTANCE;
        return weight > 0
          ? weight * Math.min(factor * getIntervalLength(line), getIntervalLength(target))
          : 0;
      }),
    );
    const totalExtent =
      Math.max(shift + factor * range.end, targetRange.end) -
      Math.min(shift + factor * range.start, targetRange.start);
    return OVERHANG_WEIGHT * totalExtent - stackedLength;
  }

  const shifts = lines.flatMap((line) => targets.map(({ position }) => position - factor * line.position));
  return findMinimum(shifts, getCost);
}

function findShifts(axes: AxisLines[], factor: number): number[] | undefined {
  const shifts = axes.map((axisLines) => findAxisShift(axisLines, factor));
  return shifts.every((shift) => shift !== undefined) ? shifts : undefined;
}

function scaleLines(axes: AxisLines[], factor: number, shifts: number[]): AxisLines[] {
  return axes.map((axisLines, index) => ({
    ...axisLines,
    lines: axisLines.lines.map(({ position, start, end, isFacade }) => ({
      position: shifts[index] + factor * position,
      start: shifts[1 - index] + factor * start,
      end: shifts[1 - index] + factor * end,
      isFacade,
    })),
  }));
}

function getStackedLength(line: WallLine, targets: WallLine[]): number {
  return sumBy(targets, ({ position, start, end }) =>
    Math.abs(position - line.position) < MAX_LINE_DISTANCE
      ? Math.max(0, Math.min(end, line.end) - Math.max(start, line.start))
      : 0,
  );
}

function areFacadesOnTargets(axes: Omit<AxisLines, 'axis'>[]): boolean {
  const facades = axes.flatMap(({ lines, targets }) =>
    lines.filter(({ isFacade }) => isFacade).map((line) => ({ line, targets })),
  );
  return (
    sumBy(facades, ({ line, targets }) => getStackedLength(line, targets)) >
    MIN_STACKED_FRACTION * sumBy(facades, ({ line }) => getIntervalLength(line))
  );
}

function areLinesStacked(axes: AxisLines[]): boolean {
  return (
    areFacadesOnTargets(axes) ||
    areFacadesOnTargets(axes.map(({ lines, targets }) => ({ lines: targets, targets: lines })))
  );
}

/** Returns the mean distance of the lines from their nearest targets, each limited to MAX_LINE_DISTANCE. */
function measureMismatch(axes: AxisLines[]): number {
  const errors = axes.flatMap(({ lines, targets }) =>
    lines.map((line) => ({
      length: getIntervalLength(line),
      distance: Math.min(
        MAX_LINE_DISTANCE,
        ...targets.map(({ position }) => Math.abs(position - line.position)),
      ),
    })),
  );
  return sumBy(errors, ({ length, distance }) => length * distance) / sumBy(errors, ({ length }) => length);
}

/** Returns true if nearly all the facades of either floor are in line with walls of the other. */
export function areFloorsStacked(project: Project, floorId: string, otherFloorId: string): boolean {
  return areLinesStacked(getAxisLines(project, floorId, otherFloorId));
}

/** Returns the scaling by `factor` that puts the most walls of a floor on those of the target, if any are parallel. */
export function findStackedScaling(
  project: Project,
  floorId: string,
  targetFloorId: string,
  factor: number,
): PlanScaling | undefined {
  const axes = getAxisLines(project, floorId, targetFloorId);
  const offset = findShifts(axes, factor)?.reduce<Point>(
    (sum, shift, index) => offsetPoint(sum, axes[index].axis, shift),
    [0, 0],
  );
  return offset && { factor, offset };
}

/** Returns the factor at which a floor of an estimated size is stacked on the target, if there is one. */
export function findStackingFactor(
  project: Project,
  floorId: string,
  targetFloorId: string,
): number | undefined {
  const axes = getAxisLines(project, floorId, targetFloorId);
  const getSpacings = (lines: WallLine[]): number[] =>
    lines
      .slice(0, FACTOR_LINE_COUNT)
      .flatMap((line, index) =>
        lines.slice(0, index).map(({ position }) => Math.abs(position - line.position)),
      );
  const matches = axes
    .flatMap(({ lines, targets }) =>
      getSpacings(lines).flatMap((spacing) => getSpacings(targets).map((target) => target / spacing)),
    )
    .filter((factor) => factor < MAX_ESTIMATE_FACTOR && factor > 1 / MAX_ESTIMATE_FACTOR)
    .flatMap((factor) => {
      const shifts = findShifts(axes, factor);
      return shifts ? { factor, scaledAxes: scaleLines(axes, factor, shifts) } : [];
    })
    .filter(({ scaledAxes }) => areLinesStacked(scaledAxes));
  return findMinimum(matches, ({ scaledAxes }) => measureMismatch(scaledAxes))?.factor;
}
