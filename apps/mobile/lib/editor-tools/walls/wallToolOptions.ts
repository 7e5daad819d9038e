import { DEFAULT_WALL_THICKNESS, METERS_PER_INCH, type UnitSystem } from '@atrio/engine';

export const WALL_MODES = ['straight', 'curved', 'divider'] as const;
export type WallMode = (typeof WALL_MODES)[number];

export interface WallSize {
  thickness: number;
  /** Null for the height of the floor. */
  height: number | null;
}

export interface WallToolOptions extends WallSize {
  mode: WallMode;
}

export const WALL_PRESETS = ['outside', 'partition', 'half'] as const;
export type WallPreset = (typeof WALL_PRESETS)[number];

export const DEFAULT_WALL_SIZE: WallSize = { thickness: DEFAULT_WALL_THICKNESS, height: null };

export const PRESET_SIZES: Record<UnitSystem, Record<WallPreset, WallSize>> = {
  metric: {
    outside: DEFAULT_WALL_SIZE,
    partition: { thickness: 0.1, height: null },
    half: { thickness: 0.1, height: 1.1 },
  },
  imperial: {
    outside: DEFAULT_WALL_SIZE,
    partition: { thickness: 4.5 * METERS_PER_INCH, height: null },
    half: { thickness: 4.5 * METERS_PER_INCH, height: 42 * METERS_PER_INCH },
  },
};
