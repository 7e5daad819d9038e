import { createMonochromePalette, type Palette, PALETTES } from '../palettes/palettes';

export const PLAN_STYLES = ['color', 'monochrome'] as const;
export type PlanStyle = (typeof PLAN_STYLES)[number];

const PAPER_PALETTE = { ...PALETTES.standard, background: PALETTES.standard.mask };

export const STYLE_PALETTES: Record<PlanStyle, Palette> = {
  color: {
    ...PAPER_PALETTE,
    layerColors: {
      ...createMonochromePalette(PAPER_PALETTE, '#24282F').layerColors,
      windows: '#3F7CA6',
      doors: '#4B4F57',
      objects: '#57534E',
      terrain: PAPER_PALETTE.layerColors.terrain,
      hatching: PAPER_PALETTE.layerColors.hatching,
    },
    mutedText: '#535A66',
    tintRatio: 0.72,
  },
  monochrome: createMonochromePalette(PAPER_PALETTE, '#000000'),
};
