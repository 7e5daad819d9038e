import { createJointedPattern, createSeamlessPattern, type JointedPatternOptions } from '../jointedPattern';
import { createBasketLayout, createCourseLayout, createHerringboneLayout, transposeLayout } from '../layouts';
import { addCourseOverlap } from '../surfaces/profiledSurfaces';
import { createWoodSurface } from '../surfaces/woodSurface';
import type { Pattern } from '../texel';

const hardwoodSurface = createWoodSurface({ contrast: 0.42 });
const softwoodSurface = createWoodSurface({ contrast: 0.55, hasKnots: true });

function createFloorboardPattern(options: Partial<JointedPatternOptions>): Pattern {
  return createJointedPattern({
    layout: createCourseLayout({ length: 1.2, height: 0.16, bond: 'random', lengthJitter: 0.3 }),
    surface: hardwoodSurface,
    joint: { width: 0.0025, depth: 0.001 },
    bevelWidth: 0.002,
    brightnessVariation: 0.06,
    ...options,
  });
}

function createCladdingPattern(options: Partial<JointedPatternOptions>): Pattern {
  return createJointedPattern({
    layout: transposeLayout(createCourseLayout({ height: 0.15 })),
    surface: softwoodSurface,
    joint: { width: 0.008, depth: 0.006 },
    brightnessVariation: 0.08,
    ...options,
  });
}

const clapboardPattern = createJointedPattern({
  layout: createCourseLayout({ height: 0.15 }),
  surface: addCourseOverlap(createWoodSurface({ contrast: 0.07 }), { thickness: 0.012, shadow: 0.22 }),
  joint: { width: 0.003, depth: 0 },
  brightnessVariation: 0.012,
});

export const timberPatterns: Record<string, Pattern> = {
  'oak-boards': createFloorboardPattern({ accentColors: ['#B58A58', '#D4B284'] }),
  'walnut-boards': createFloorboardPattern({
    surface: createWoodSurface({ contrast: 0.65 }),
    accentColors: ['#5F402D', '#906848'],
  }),
  'pine-boards': createFloorboardPattern({
    surface: softwoodSurface,
    brightnessVariation: 0.04,
    accentColors: ['#CFA062'],
  }),
  'ash-boards': createFloorboardPattern({
    surface: createWoodSurface({ contrast: 0.28 }),
    brightnessVariation: 0.035,
  }),
  'gray-laminate': createFloorboardPattern({ accentColors: ['#8C857C', '#B2AA9E'] }),
  'oak-herringbone': createFloorboardPattern({
    layout: createHerringboneLayout({ width: 0.08, aspectRatio: 5 }),
    accentColors: ['#A97C4B', '#D0AA78'],
  }),
  'teak-parquet': createFloorboardPattern({
    layout: createBasketLayout({ squareSize: 0.4, stripCount: 5 }),
    accentColors: ['#8B5A30', '#BA8650'],
  }),
  'deck-boards': createFloorboardPattern({
    layout: createCourseLayout({ length: 2.4, height: 0.14, bond: 'random' }),
    joint: { width: 0.008, depth: 0.008 },
    accentColors: ['#7D5335', '#A77A50'],
  }),
  cedar: createCladdingPattern({ accentColors: ['#935A34', '#C4905C'] }),
  'charred-timber': createCladdingPattern({
    surface: createWoodSurface({ contrast: 1 }),
    brightnessVariation: 0.14,
  }),
  'barn-boards': createCladdingPattern({
    layout: transposeLayout(createCourseLayout({ height: 0.2 })),
    surface: hardwoodSurface,
  }),
  'clapboard-white': clapboardPattern,
  'clapboard-blue': clapboardPattern,
  'oak-slats': createCladdingPattern({
    layout: transposeLayout(createCourseLayout({ height: 0.05 })),
    surface: hardwoodSurface,
    joint: { width: 0.013, depth: 0.008, color: '#33281E' },
  }),
  'pine-log': createSeamlessPattern(softwoodSurface),
  'oak-beam': createSeamlessPattern(createWoodSurface({ contrast: 0.8, hasKnots: true })),
};
