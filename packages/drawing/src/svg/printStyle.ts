import { createMonochromePalette, type Palette, PALETTES } from '../palettes/palettes';
import type { LineWeight } from '../primitives/primitive';

/** Pen widths of the ISO 128 series, in millimeters. */
export const PEN_WIDTHS: Record<LineWeight, number> = {
  hairline: 0.13,
  thin: 0.18,
  medium: 0.35,
  heavy: 0.7,
};

/** Cap height of Helvetica, Arial and Roboto, in ems. */
export const CAP_HEIGHT = 0.72;

const INK = '#161C28';
const LIGHT_INK = '#4A5361';
const HATCH_INK = '#A3A3A3';

const { electrical, demolition, additions } = PALETTES.standard.layerColors;

/** Sheets print in ink on white paper, whatever the project's palette. Only the work to do has a color. */
export const PRINT_PALETTE: Palette = {
  ...PALETTES.standard,
  layerColors: {
    ...createMonochromePalette(PALETTES.standard, INK).layerColors,
    objects: LIGHT_INK,
    terrain: LIGHT_INK,
    plot: INK,
    hatching: HATCH_INK,
    electrical,
    demolition,
    additions,
  },
};
