import { getAppearance } from '@atrio/catalog';
import { interpolateValue, type Layer, LAYERS, type PaletteName } from '@atrio/engine';

import type { PolygonPrimitive, TextPrimitive } from '../primitives/primitive';

/** Colors are `#RRGGBB`. */
export interface Palette {
  background: string;
  /** Color of the `background` fill, which masks what lies beneath a symbol. */
  mask: string;
  minorGrid: string;
  majorGrid: string;
  /** `#RRGGBBAA` color of the floor below the one that is edited. */
  floorBelow: string;
  layerColors: Record<Layer, string>;
  /** `null` keeps muted text in its layer's color. */
  mutedText: string | null;
  /** Share of a material's color in a tinted fill; the remainder is `mask`. */
  tintRatio: number;
}

export const PALETTES: Record<PaletteName, Palette> = {
  standard: {
    background: '#F8FAFC',
    mask: '#FFFFFF',
    minorGrid: '#EDF1F6',
    majorGrid: '#DFE6EE',
    floorBelow: '#1E293B26',
    layerColors: {
      walls: '#1E293B',
      doors: '#475569',
      windows: '#2563EB',
      rooms: '#0F172A',
      dividers: '#475569',
      slabs: '#64748B',
      stairs: '#475569',
      ramps: '#475569',
      elevators: '#475569',
      railings: '#334155',
      roofs: '#7C4226',
      drainage: '#0E7490',
      terrain: '#3F6212',
      plot: '#86198F',
      objects: '#64748B',
      hatching: '#A8B3C2',
      dimensions: '#5B6B82',
      annotations: '#334155',
      measurements: '#0F766E',
      notes: '#92400E',
      electrical: '#C2410C',
      existing: '#475569',
      demolition: '#DC2626',
      additions: '#1D4ED8',
    },
    mutedText: '#55647A',
    tintRatio: 0.22,
  },
  cad: {
    background: '#000000',
    mask: '#000000',
    minorGrid: '#0E1116',
    majorGrid: '#1C222B',
    floorBelow: '#FFFFFF38',
    layerColors: {
      walls: '#FFFFFF',
      doors: '#FACC15',
      windows: '#22D3EE',
      rooms: '#D4D4D8',
      dividers: '#A1A1AA',
      slabs: '#8B8B94',
      stairs: '#FB923C',
      ramps: '#FDA4AF',
      elevators: '#A78BFA',
      railings: '#2DD4BF',
      roofs: '#F05252',
      drainage: '#60A5FA',
      terrain: '#A3B82E',
      plot: '#D65CD6',
      objects: '#E879F9',
      hatching: '#5B6472',
      dimensions: '#4ADE80',
      annotations: '#FEF3C7',
      measurements: '#99F6E4',
      notes: '#FDE68A',
      electrical: '#FF7043',
      existing: '#7C96C4',
      demolition: '#FF4D4D',
      additions: '#3B9BFF',
    },
    mutedText: null,
    tintRatio: 0,
  },
};

/** The palettes of the app's dark theme. Exported files never use them. */
export const DARK_PALETTES: Record<PaletteName, Palette> = {
  standard: {
    background: '#020617',
    mask: '#13161E',
    minorGrid: '#0B1223',
    majorGrid: '#182235',
    floorBelow: '#E2E8F033',
    layerColors: {
      walls: '#CBD5E1',
      doors: '#A8B5C7',
      windows: '#60A5FA',
      rooms: '#F8FAFC',
      dividers: '#A8B5C7',
      slabs: '#94A3B8',
      stairs: '#A8B5C7',
      ramps: '#A8B5C7',
      elevators: '#A8B5C7',
      railings: '#CBD5E1',
      roofs: '#E0A07E',
      drainage: '#4CC3DB',
      terrain: '#93BF62',
      plot: '#E49BF0',
      objects: '#94A3B8',
      hatching: '#526077',
      dimensions: '#A8B5C7',
      annotations: '#CBD5E1',
      measurements: '#5EEAD4',
      notes: '#FCD34D',
      electrical: '#FDBA74',
      existing: '#CBD5E1',
      demolition: '#F87171',
      additions: '#4F9DFF',
    },
    mutedText: '#B8C4D4',
    tintRatio: 0.2,
  },
  cad: PALETTES.cad,
};

const CHANNEL_OFFSETS = [1, 3, 5];

function mixColors(start: string, end: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const [startValue, endValue] = [start, end].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(interpolateValue(startValue, endValue, ratio))
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

/** Returns the color of `fill` on `layer`, or `null` if there is no fill. */
export function getFillColor(
  { fill, layer }: Pick<PolygonPrimitive, 'fill' | 'layer'>,
  palette: Palette,
): string | null {
  if (!fill) return null;
  if (fill === 'layer') return palette.layerColors[layer];
  if (fill === 'background' || palette.tintRatio === 0) return palette.mask;
  return mixColors(palette.mask, getAppearance(fill.materialId).color, palette.tintRatio);
}

export function getTextColor({ emphasis, layer }: TextPrimitive, palette: Palette): string {
  return (emphasis === 'muted' ? palette.mutedText : null) ?? palette.layerColors[layer];
}

/** Returns a copy of `palette` that draws every layer in `color`. */
export function createMonochromePalette(palette: Palette, color: string): Palette {
  const layerColors = { ...palette.layerColors };
  for (const layer of LAYERS) layerColors[layer] = color;
  return { ...palette, layerColors, mutedText: null, tintRatio: 0 };
}
