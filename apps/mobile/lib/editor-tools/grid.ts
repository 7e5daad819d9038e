import { METERS_PER_FOOT, METERS_PER_INCH, type UnitSystem } from '@atrio/engine';

/** Distances between grid lines, in meters. */
export interface GridLevel {
  minor: number;
  major: number;
}

export const MIN_GRID_CELL_POINTS = 12;
const MIN_SNAP_STEP_POINTS = 2.5;

function createLevels(unitLength: number, spacings: [minor: number, major: number][]): GridLevel[] {
  return spacings.map(([minor, major]) => ({ minor: minor * unitLength, major: major * unitLength }));
}

export const GRID_LEVELS: Record<UnitSystem, GridLevel[]> = {
  metric: createLevels(1, [
    [0.1, 1],
    [0.5, 1],
    [1, 5],
    [5, 10],
    [10, 50],
    [50, 100],
    [500, 1000],
  ]),
  imperial: createLevels(METERS_PER_FOOT, [
    [0.25, 1],
    [1, 5],
    [2, 10],
    [5, 10],
    [20, 100],
    [100, 500],
    [2000, 10_000],
  ]),
};

const SNAP_STEPS: Record<UnitSystem, number[]> = {
  metric: [0.01, 0.05, 0.1, 0.5, 1],
  imperial: [0.5, 1, 3, 6, 12].map((inches) => inches * METERS_PER_INCH),
};

/** Returns the finest of `levels` whose lines are distinct at `scale` points for one meter. */
export function getGridLevel(levels: GridLevel[], scale: number): GridLevel {
  'worklet';
  return levels.find((level) => level.minor * scale >= MIN_GRID_CELL_POINTS) ?? levels[levels.length - 1];
}

/** Returns the finest step in meters that a finger can control at the zoom of `metersPerPoint`. */
export function getSnapStep(unitSystem: UnitSystem, metersPerPoint: number): number {
  const steps = SNAP_STEPS[unitSystem];
  return steps.find((step) => step >= MIN_SNAP_STEP_POINTS * metersPerPoint) ?? steps[steps.length - 1];
}
