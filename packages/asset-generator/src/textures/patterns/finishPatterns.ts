import { createJointedPattern, createSeamlessPattern, type JointedPatternOptions } from '../jointedPattern';
import { createCourseLayout, createGridLayout, createVoronoiLayout } from '../layouts';
import { addCheckerColors, createEncausticSurface } from '../surfaces/decorativeSurfaces';
import { createMottledSurface, createStratifiedSurface } from '../surfaces/mineralSurfaces';
import type { Pattern } from '../texel';

const ceramicSurface = createMottledSurface({
  mottling: 0.022,
  mottleSize: 0.3,
  grain: 0.006,
  relief: 0.0004,
});
const metroLayout = createCourseLayout({ length: 0.2, height: 0.1 });

function createTilePattern(groutColor: string, options?: Partial<JointedPatternOptions>): Pattern {
  return createJointedPattern({
    layout: createGridLayout(0.6),
    surface: ceramicSurface,
    joint: { width: 0.005, depth: 0.002, color: groutColor },
    bevelWidth: 0.002,
    brightnessVariation: 0.018,
    ...options,
  });
}

const stuccoPattern = createSeamlessPattern(
  createMottledSurface({ mottling: 0.012, mottleSize: 0.12, grain: 0.022, relief: 0.003 }),
);
const carpetPattern = createSeamlessPattern(
  createMottledSurface({ mottling: 0.025, mottleSize: 0.06, grain: 0.14, relief: 0 }),
);

export const finishPatterns: Record<string, Pattern> = {
  'porcelain-tile': createTilePattern('#A3A8AB'),
  'porcelain-graphite': createTilePattern('#35373A', {
    surface: createMottledSurface({ mottling: 0.08, mottleSize: 0.3, grain: 0.02, relief: 0.0004 }),
  }),
  'porcelain-sand': createTilePattern('#B0A38E', {
    layout: createCourseLayout({ length: 1.2, height: 0.6 }),
  }),
  'subway-white': createTilePattern('#A9ABAA', { layout: metroLayout, bevelWidth: 0.007 }),
  'subway-green': createTilePattern('#D6D8D0', {
    layout: metroLayout,
    bevelWidth: 0.007,
    accentColors: ['#2B5A4F', '#5A927F'],
  }),
  'terracotta-tile': createTilePattern('#C9B79E', {
    layout: createGridLayout(0.3),
    surface: createMottledSurface({ mottling: 0.07, grain: 0.03, relief: 0.002 }),
    bevelWidth: 0.01,
    edgeRoughness: 0.0015,
    accentColors: ['#A35C3E', '#D09468'],
  }),
  'hexagon-tile': createTilePattern('#F0F0EC', {
    layout: createVoronoiLayout({ length: 0.18, height: 0.16, jitter: 0 }),
    accentColors: ['#9FA6A8', '#E6E7E3'],
  }),
  'checker-tile': createTilePattern('#8F8D88', {
    layout: createGridLayout(0.3),
    surface: addCheckerColors(ceramicSurface, 0.3, ['#ECE9E1', '#2E2F33']),
  }),
  'mosaic-blue': createTilePattern('#DCE7EA', {
    layout: createGridLayout(0.04),
    accentColors: ['#2B6FA3', '#93CEDC', '#3F9DB0'],
  }),
  'cement-tile': createTilePattern('#C9C4B8', {
    layout: createGridLayout(0.2),
    surface: createEncausticSurface({ ground: '#E9E4D8', outline: '#3F6387', accent: '#C58F4C' }),
  }),

  'stucco-white': stuccoPattern,
  'stucco-sand': stuccoPattern,
  'stucco-terracotta': stuccoPattern,
  'lime-plaster': createSeamlessPattern(
    createMottledSurface({ mottling: 0.025, mottleSize: 0.4, grain: 0.01, relief: 0.006 }),
  ),
  'adobe-plaster': createSeamlessPattern(
    createMottledSurface({ mottling: 0.035, mottleSize: 0.35, grain: 0.04, relief: 0.01 }),
  ),
  'rammed-earth': createSeamlessPattern(
    createStratifiedSurface({
      layerHeight: 0.14,
      layerColors: ['#A5714C', '#D0B088', '#BD8A5C', '#C7A27C', '#A8835F'],
    }),
  ),
  microcement: createSeamlessPattern(
    createMottledSurface({ mottling: 0.04, mottleSize: 0.4, grain: 0.01, relief: 0 }),
  ),

  'carpet-oatmeal': carpetPattern,
  'carpet-gray': carpetPattern,
  'carpet-navy': carpetPattern,
};
