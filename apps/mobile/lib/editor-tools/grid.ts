import { METERS_PER_FOOT, METERS_PER_INCH, type UnitSystem } from '@atrio/engine';

/** Distances between grid lines, in meters. */
export interface GridLevel {
  minor: number;
  major: number;
}

export const MIN_GRID_CELL_POINTS = 12;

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

/** Each step in meters applies from a zoom of `minScale` points for one meter. */
const SNAP_STEPS: Record<UnitSystem, { step: number; minScale: number }[]> = {
  metric: [
    { step: 0.01, minScale: 280 },
    { step: 0.05, minScale: 75 },
    { step: 0.1, minScale: 18 },
    { step: 0.5, minScale: 6 },
    { step: 1, minScale: 0 },
  ],
  imperial: [
    { step: METERS_PER_INCH / 2, minScale: 280 },
    { step: METERS_PER_INCH, minScale: 100 },
    { step: 3 * METERS_PER_INCH, minScale: 45 },
    { step: 6 * METERS_PER_INCH, minScale: 15 },
    { step: METERS_PER_FOOT, minScale: 0 },
  ],
};

/** Returns the finest of `levels` whose lines are distinct at `scale` points for one meter. */
export function getGridLevel(levels: GridLevel[], scale: number): GridLevel {
  'worklet';
  return levels.find((level) => level.minor * scale >= MIN_GRID_CELL_POINTS) ?? levels[levels.length - 1];
}

/** Returns the finest step in meters that a finger can control at the zoom of `metersPerPoint`. */
export function getSnapStep(unitSystem: UnitSystem, metersPerPoint: number): number {
  const steps = SNAP_STEPS[unitSystem];
  return (steps.find(({ minScale }) => 1 / metersPerPoint >= minScale) ?? steps[steps.length - 1]).step;
}
