import { materials } from '@atrio/catalog';
import { DARK_PALETTES, getFillColor } from '@atrio/drawing';
import { LAYERS } from '@atrio/engine';
import { getContrastRatio, MIN_CONTRAST_RATIO } from '@test/assertions/contrast';

import { type ColorName, themes } from '@/constants/theme';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];

/** The backgrounds on which each text color may appear. */
const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: [
    ...SURFACES,
    'border',
    'accentBackground',
    'successBackground',
    'warningBackground',
    'dangerBackground',
  ],
  textSecondary: ['background', 'surface'],
  primary: [...SURFACES, 'border', 'accentBackground'],
  accent: [...SURFACES, 'accentBackground'],
  success: [...SURFACES, 'successBackground'],
  warning: [...SURFACES, 'warningBackground'],
  danger: [...SURFACES, 'dangerBackground'],
  textOnFill: ['primary', 'primaryPressed', 'accent', 'success', 'warning', 'danger', 'dangerPressed'],
  inverseText: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
  inverseSuccess: ['inverseSurface'],
  inverseDanger: ['inverseSurface'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

function expectLegible(color: string, backgroundColors: string[]) {
  const ratios = backgroundColors.map((backgroundColor) => getContrastRatio(color, backgroundColor));
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe.each(Object.values(themes))('contrast in the $name theme', ({ colors, previewColors }) => {
  it.each(COLOR_PAIRS)('is sufficient for %s on %s', (textColor, background) => {
    expectLegible(colors[textColor], [colors[background]]);
  });

  it('is sufficient for the labels of tool previews', () => {
    expectLegible(colors.textOnFill, [previewColors.valid.stroke, previewColors.invalid.stroke]);
  });
});

describe('contrast in the dark standard palette', () => {
  const palette = DARK_PALETTES.standard;

  it.each(LAYERS.filter((layer) => layer !== 'hatching'))('is sufficient for the %s layer', (layer) => {
    expectLegible(palette.layerColors[layer], [
      palette.background,
      palette.mask,
      themes.dark.colors.surfaceMuted,
    ]);
  });

  it.each([
    ['name', palette.layerColors.rooms],
    ['area', palette.mutedText],
  ])('is sufficient for the %s of a room on every material', (_, color) => {
    const fillColors = materials.map(({ id }) =>
      getFillColor({ layer: 'rooms', fill: { materialId: id } }, palette),
    );

    expectLegible(color, fillColors);
  });
});
