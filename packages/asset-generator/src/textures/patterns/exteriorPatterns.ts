import { createJointedPattern, createSeamlessPattern, type JointedPatternOptions } from '../jointedPattern';
import { createCourseLayout, createGridLayout, createVoronoiLayout, transposeLayout } from '../layouts';
import { createGlassSurface } from '../surfaces/decorativeSurfaces';
import { createMottledSurface } from '../surfaces/mineralSurfaces';
import { addCourseOverlap, addRollProfile, createStreakedSurface } from '../surfaces/profiledSurfaces';
import { createVegetationSurface } from '../surfaces/vegetationSurface';
import type { Pattern } from '../texel';

const weatheredSurface = createMottledSurface({
  mottling: 0.08,
  mottleSize: 0.15,
  grain: 0.04,
  relief: 0.002,
});
const sheetMetalSurface = createMottledSurface({
  mottling: 0.025,
  mottleSize: 0.6,
  grain: 0.006,
  relief: 0.001,
});
const patinaSurface = createStreakedSurface({ contrast: 0.08, streakWidth: 0.12, relief: 0.0005 });

function createShinglePattern({
  surface = weatheredSurface,
  ...options
}: Pick<JointedPatternOptions, 'layout'> & Partial<JointedPatternOptions>): Pattern {
  return createJointedPattern({
    surface: addCourseOverlap(surface, { thickness: 0.012, shadow: 0.38 }),
    joint: { width: 0.006, depth: 0.003 },
    edgeRoughness: 0.002,
    brightnessVariation: 0.1,
    ...options,
  });
}

const standingSeamPattern = createJointedPattern({
  layout: transposeLayout(createCourseLayout({ height: 0.5 })),
  surface: sheetMetalSurface,
  joint: { width: 0.014, depth: -0.02 },
  bevelWidth: 0.018,
  brightnessVariation: 0.03,
});

export const exteriorPatterns: Record<string, Pattern> = {
  slate: createShinglePattern({
    layout: createCourseLayout({ length: 0.3, height: 0.21, lengthJitter: 0.1 }),
    accentColors: ['#3C4350', '#5E6670', '#535262', '#505C5E'],
  }),
  'clay-tile': createShinglePattern({
    layout: createCourseLayout({ length: 0.215, height: 0.33, bond: 'stack' }),
    surface: addRollProfile(weatheredSurface, { height: 0.05, shadow: 0.5 }),
    brightnessVariation: 0.06,
    accentColors: ['#9C4E33', '#D28A58', '#C4774A'],
  }),
  'clay-tile-flat': createShinglePattern({
    layout: createCourseLayout({ length: 0.19, height: 0.15 }),
    accentColors: ['#744032', '#B56A44'],
  }),
  'concrete-roof-tile': createShinglePattern({
    layout: createCourseLayout({ length: 0.3, height: 0.33, bond: 'stack' }),
    surface: addRollProfile(weatheredSurface, { height: 0.025, shadow: 0.25 }),
    brightnessVariation: 0.05,
  }),
  'asphalt-shingle': createShinglePattern({
    layout: createCourseLayout({ length: 0.3, height: 0.15, bond: 'random', lengthJitter: 0.5 }),
    surface: createMottledSurface({ mottling: 0.05, grain: 0.16, relief: 0.001 }),
    accentColors: ['#4F4C4A', '#7F7467'],
  }),
  'cedar-shake': createShinglePattern({
    layout: createCourseLayout({ length: 0.15, height: 0.21, bond: 'random', lengthJitter: 0.6 }),
    surface: createStreakedSurface({ contrast: 0.13, streakWidth: 0.025, relief: 0.002 }),
    accentColors: ['#75655A', '#B08A5E', '#8E8377'],
  }),
  'standing-seam': standingSeamPattern,
  'copper-patina': createJointedPattern({
    layout: createCourseLayout({ length: 0.5, height: 1.5, bond: 'stack' }),
    surface: patinaSurface,
    joint: { width: 0.012, depth: -0.012, color: '#44705F' },
    bevelWidth: 0.02,
    accentColors: ['#5B9484', '#83B7A2'],
  }),
  'corrugated-steel': createJointedPattern({
    layout: createCourseLayout({ length: 0.08, height: 2, bond: 'stack' }),
    surface: addRollProfile(sheetMetalSurface, { height: 0.014, shadow: 0.25 }),
    joint: { width: 0, depth: 0, color: '#858B90' },
    brightnessVariation: 0.01,
  }),
  thatch: createJointedPattern({
    layout: createCourseLayout({ height: 0.375 }),
    surface: addCourseOverlap(createStreakedSurface({ contrast: 0.22, streakWidth: 0.018, relief: 0.004 }), {
      thickness: 0.02,
      shadow: 0.25,
    }),
    joint: { width: 0, depth: 0 },
    edgeRoughness: 0.03,
    brightnessVariation: 0.03,
  }),
  'roof-membrane': createJointedPattern({
    layout: createCourseLayout({ length: 4, height: 1 }),
    surface: createMottledSurface({ mottling: 0.025, mottleSize: 0.5, grain: 0.07, relief: 0.002 }),
    joint: { width: 0.014, depth: 0.003, color: '#6A6C6F' },
    brightnessVariation: 0.025,
  }),
  'green-roof': createSeamlessPattern(
    createVegetationSurface({
      shadeColor: '#3B4726',
      tipColor: '#B7BD5E',
      patchColor: '#96553F',
      patchStrength: 0.9,
    }),
  ),

  grass: createSeamlessPattern(
    createVegetationSurface({
      shadeColor: '#3A5B25',
      tipColor: '#94B058',
      patchColor: '#829446',
      patchStrength: 0.4,
    }),
  ),
  soil: createSeamlessPattern(
    createMottledSurface({ mottling: 0.1, mottleSize: 0.2, grain: 0.13, relief: 0.016 }),
  ),
  gravel: createJointedPattern({
    layout: createVoronoiLayout({ length: 0.028, height: 0.022, jitter: 1 }),
    surface: weatheredSurface,
    joint: { width: 0.002, depth: 0.004 },
    bevelWidth: 0.007,
    brightnessVariation: 0.13,
    accentColors: ['#807D7A', '#D6CDBB', '#B09878'],
  }),
  sand: createSeamlessPattern(
    createMottledSurface({ mottling: 0.025, mottleSize: 0.3, grain: 0.05, relief: 0.012 }),
  ),
  cobblestone: createJointedPattern({
    layout: createCourseLayout({ length: 0.17, height: 0.125, bond: 'random', lengthJitter: 0.35 }),
    surface: createMottledSurface({ mottling: 0.08, mottleSize: 0.1, grain: 0.09, relief: 0.004 }),
    joint: { width: 0.012, depth: 0.012, color: '#4C473E' },
    bevelWidth: 0.024,
    edgeRoughness: 0.006,
    brightnessVariation: 0.11,
    accentColors: ['#74767A', '#A09482'],
  }),
  pavers: createJointedPattern({
    layout: createCourseLayout({ length: 0.9, height: 0.6 }),
    surface: createMottledSurface({ mottling: 0.03, mottleSize: 0.3, grain: 0.05, relief: 0.002 }),
    joint: { width: 0.01, depth: 0.005, color: '#7A756B' },
  }),
  asphalt: createSeamlessPattern(
    createMottledSurface({ mottling: 0.04, mottleSize: 0.4, grain: 0.2, relief: 0.004 }),
  ),

  titanium: createJointedPattern({
    layout: createCourseLayout({ length: 0.9, height: 0.6 }),
    surface: addCourseOverlap(createStreakedSurface({ contrast: 0.035, streakWidth: 0.5, relief: 0.012 }), {
      thickness: 0.004,
      shadow: 0.1,
    }),
    joint: { width: 0.006, depth: 0.002, color: '#7E7C77' },
    accentColors: ['#D3C7AC', '#ADB2BA'],
  }),
  corten: createJointedPattern({
    layout: createCourseLayout({ length: 0.9, height: 1.8, bond: 'stack' }),
    surface: createMottledSurface({ mottling: 0.11, mottleSize: 0.35, grain: 0.08, relief: 0.001 }),
    joint: { width: 0.01, depth: 0.006 },
    accentColors: ['#A45C30', '#763F29'],
  }),
  zinc: standingSeamPattern,

  'stained-glass': createJointedPattern({
    layout: createVoronoiLayout({ length: 0.15, height: 0.2, jitter: 0.85 }),
    surface: createGlassSurface([
      '#1F4FB5',
      '#2F7FD1',
      '#BE2637',
      '#E9A826',
      '#2A9460',
      '#6B3AA0',
      '#EADFB4',
      '#1F4FB5',
    ]),
    joint: { width: 0.009, depth: -0.003, color: '#1D1E22' },
  }),
  'glass-block': createJointedPattern({
    layout: createGridLayout(0.2),
    surface: createGlassSurface(),
    joint: { width: 0.012, depth: 0.004, color: '#ECEEEC' },
    bevelWidth: 0.016,
  }),
};
