import { readFileSync } from 'node:fs';

import { PALETTES } from '@atrio/drawing';
import { Skia } from '@shopify/react-native-skia';

import { renderPlanImage } from './renderPlanImage';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(FONT_PATH)));

function renderLabel(text: string) {
  const label = {
    type: 'text',
    layer: 'rooms',
    text,
    position: [0, 0],
    size: 1,
    rotation: 0,
    alignment: 'center',
  };
  return renderPlanImage([label], {
    bounds: { minX: -4, minY: -1, maxX: 4, maxY: 1 },
    width: 80,
    height: 20,
    padding: 0,
    pixelRatio: 1,
    palette: PALETTES.standard,
    typefaces: { regular: typeface, strong: typeface },
  });
}

it.each([...'ñ²½′″°×−'])('draws the character %s', (character) => {
  expect(renderLabel(`1${character}`)).not.toBe(renderLabel('1□'));
});

it.each([
  ['Nursery 🧸', 'Nursery □'],
  ['厨房', '□□'],
  ['👍🏽', '□'],
  ['🛏️', '□'],
])('draws "%s", which has characters that the font lacks, as "%s"', (text, expectedText) => {
  expect(renderLabel(text)).toBe(renderLabel(expectedText));
});

it('has a glyph for the replacement character', () => {
  expect(Skia.Font(typeface, 1).getGlyphIDs('□')).not.toContain(0);
});
