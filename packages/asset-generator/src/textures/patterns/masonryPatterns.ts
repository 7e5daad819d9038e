import { createJointedPattern, createSeamlessPattern, type JointedPatternOptions } from '../jointedPattern';
import {
  createCourseLayout,
  createGridLayout,
  createHerringboneLayout,
  createVoronoiLayout,
} from '../layouts';
import { applySmoothStep } from '../noise';
import {
  createBandedSurface,
  createMarbleSurface,
  createMottledSurface,
  createSpeckledSurface,
  type MarbleOptions,
} from '../surfaces/mineralSurfaces';
import { createWoodSurface } from '../surfaces/woodSurface';
import { adjustBrightness, type Pattern } from '../texel';

const roughStoneSurface = createMottledSurface({
  mottling: 0.12,
  mottleSize: 0.22,
  grain: 0.06,
  relief: 0.014,
});
const concreteSurface = createMottledSurface({
  mottling: 0.035,
  mottleSize: 0.6,
  grain: 0.03,
  relief: 0.002,
});

function createBrickPattern(options: Partial<JointedPatternOptions>): Pattern {
  return createJointedPattern({
    layout: createCourseLayout({ length: 0.24, height: 0.075 }),
    surface: createMottledSurface({ mottling: 0.08, mottleSize: 0.1, grain: 0.07, relief: 0.002 }),
    joint: { width: 0.01, depth: 0.005, color: '#C2B9AB' },
    edgeRoughness: 0.0018,
    brightnessVariation: 0.09,
    ...options,
  });
}

function createAshlarPattern(options: Partial<JointedPatternOptions>): Pattern {
  return createJointedPattern({
    layout: createCourseLayout({ length: 0.6, height: 0.3, lengthJitter: 0.4, heightJitter: 0.3 }),
    surface: createMottledSurface({ mottling: 0.05, grain: 0.04, relief: 0.005 }),
    joint: { width: 0.009, depth: 0.006, color: '#9C9280' },
    bevelWidth: 0.012,
    edgeRoughness: 0.002,
    brightnessVariation: 0.06,
    ...options,
  });
}

function createMarblePattern(options: MarbleOptions, jointColor: string): Pattern {
  return createJointedPattern({
    layout: createCourseLayout({ length: 1.2, height: 0.6 }),
    surface: createMarbleSurface(options),
    joint: { width: 0.003, depth: 0.001, color: jointColor },
    bevelWidth: 0.001,
    brightnessVariation: 0.015,
  });
}

function createGranitePattern(speckColors: string[]): Pattern {
  return createJointedPattern({
    layout: createGridLayout(0.6),
    surface: createSpeckledSurface({ speckColors, speckSize: 0.014, threshold: 0.32 }),
    joint: { width: 0.002, depth: 0.001 },
    bevelWidth: 0.001,
    brightnessVariation: 0.02,
  });
}

/** Formwork panels with a tie hole near each corner. */
function createConcretePanelPattern(): Pattern {
  const panel = { length: 1.8, height: 0.9 };
  const holeOffset = { x: 0.6, y: 0.225 };
  const holeRadius = 0.018;
  return createJointedPattern({
    layout: createCourseLayout({ ...panel, bond: 'stack' }),
    joint: { width: 0.008, depth: 0.004, color: '#85857F' },
    brightnessVariation: 0.03,
    surface: (sample) => {
      const texel = concreteSurface(sample);
      const x = Math.abs(sample.cell.localU - 0.5) * panel.length;
      const y = Math.abs(sample.cell.localV - 0.5) * panel.height;
      const hole = applySmoothStep(
        holeRadius * 1.2,
        holeRadius * 0.7,
        Math.hypot(x - holeOffset.x, y - holeOffset.y),
      );
      return { color: adjustBrightness(texel.color, -0.4 * hole), height: texel.height - hole * 0.008 };
    },
  });
}

export const masonryPatterns: Record<string, Pattern> = {
  brick: createBrickPattern({ accentColors: ['#7E4033', '#BF7450', '#96493A', '#B36A4C'] }),
  'brick-yellow': createBrickPattern({
    accentColors: ['#B08D5B', '#DCC391', '#C49A6A'],
    joint: { width: 0.01, depth: 0.005, color: '#D8D2C4' },
  }),
  'brick-brown': createBrickPattern({
    accentColors: ['#45342F', '#8C5A40', '#5B4745'],
    joint: { width: 0.01, depth: 0.005, color: '#8F887E' },
  }),
  'brick-white': createBrickPattern({
    surface: createMottledSurface({ mottling: 0.025, mottleSize: 0.1, grain: 0.025, relief: 0.003 }),
    joint: { width: 0.01, depth: 0.005, color: '#CBC6BC' },
    brightnessVariation: 0.025,
  }),
  'brick-reclaimed': createBrickPattern({
    surface: createMottledSurface({ mottling: 0.18, mottleSize: 0.08, grain: 0.09, relief: 0.004 }),
    accentColors: ['#5E4840', '#D2B79B', '#B5583B', '#C58D62'],
    edgeRoughness: 0.004,
  }),
  'brick-charcoal': createBrickPattern({
    layout: createCourseLayout({ length: 0.48, height: 0.05, bond: 'random' }),
    joint: { width: 0.009, depth: 0.006, color: '#232426' },
    accentColors: ['#626265', '#38383C', '#57514D'],
  }),
  'brick-adobe': createBrickPattern({
    layout: createCourseLayout({ length: 0.4, height: 0.12, lengthJitter: 0.12 }),
    joint: { width: 0.018, depth: 0.008, color: '#987552' },
    bevelWidth: 0.016,
    edgeRoughness: 0.006,
    brightnessVariation: 0.06,
  }),
  'brick-herringbone': createBrickPattern({
    layout: createHerringboneLayout({ width: 0.1, aspectRatio: 2 }),
    joint: { width: 0.006, depth: 0.004, color: '#65564A' },
    accentColors: ['#7E4A3C', '#BA7A58'],
  }),

  limestone: createAshlarPattern({ accentColors: ['#BDB29B', '#E0D7C3', '#CDBB98'] }),
  sandstone: createAshlarPattern({
    surface: createBandedSurface({ contrast: 0.06, pitDarkness: 0.04 }),
    accentColors: ['#B98E5C', '#DCC093'],
  }),
  'sandstone-red': createAshlarPattern({
    surface: createBandedSurface({ contrast: 0.07, pitDarkness: 0.05 }),
    joint: { width: 0.009, depth: 0.006, color: '#7A4B3C' },
    accentColors: ['#96523F', '#BE7C5E'],
  }),
  'castle-stone': createAshlarPattern({
    layout: createCourseLayout({ length: 0.66, height: 0.34, lengthJitter: 0.55, heightJitter: 0.4 }),
    surface: roughStoneSurface,
    joint: { width: 0.02, depth: 0.016, color: '#625E55' },
    bevelWidth: 0.035,
    edgeRoughness: 0.009,
    accentColors: ['#7C7B77', '#B0A691', '#898B78', '#AAA8A2'],
  }),
  basalt: createAshlarPattern({
    surface: roughStoneSurface,
    joint: { width: 0.012, depth: 0.008, color: '#2C2D30' },
    accentColors: ['#3F4146', '#636364'],
  }),
  fieldstone: createJointedPattern({
    layout: createVoronoiLayout({ length: 0.38, height: 0.21, jitter: 0.95 }),
    surface: roughStoneSurface,
    joint: { width: 0.016, depth: 0.018, color: '#746D61' },
    bevelWidth: 0.035,
    edgeRoughness: 0.012,
    brightnessVariation: 0.09,
    accentColors: ['#7D7B77', '#C2AD88', '#93775C', '#BDB8AE'],
  }),
  ledgestone: createJointedPattern({
    layout: createCourseLayout({
      length: 0.4,
      height: 0.06,
      bond: 'random',
      lengthJitter: 0.7,
      heightJitter: 0.55,
    }),
    surface: roughStoneSurface,
    joint: { width: 0.006, depth: 0.012 },
    bevelWidth: 0.008,
    edgeRoughness: 0.003,
    brightnessVariation: 0.13,
    accentColors: ['#6F6C68', '#BFA47C', '#9C7350', '#B5AEA2'],
  }),
  travertine: createJointedPattern({
    layout: createCourseLayout({ length: 0.8, height: 0.4 }),
    surface: createBandedSurface({ contrast: 0.055, pitDarkness: 0.16 }),
    joint: { width: 0.004, depth: 0.001, color: '#B3A386' },
    brightnessVariation: 0.03,
  }),
  flagstone: createJointedPattern({
    layout: createVoronoiLayout({ length: 0.66, height: 0.5, jitter: 1 }),
    surface: createMottledSurface({ mottling: 0.08, mottleSize: 0.35, grain: 0.04, relief: 0.008 }),
    joint: { width: 0.022, depth: 0.01, color: '#655F52' },
    bevelWidth: 0.016,
    edgeRoughness: 0.01,
    accentColors: ['#8F8F8C', '#C2AE8C', '#A58F78'],
  }),
  'slate-tile': createJointedPattern({
    layout: createCourseLayout({ length: 0.6, height: 0.3 }),
    surface: createMottledSurface({ mottling: 0.12, mottleSize: 0.3, grain: 0.04, relief: 0.005 }),
    joint: { width: 0.006, depth: 0.002, color: '#85878A' },
    accentColors: ['#424A52', '#5E625C', '#625B56'],
  }),

  concrete: createSeamlessPattern(concreteSurface),
  'concrete-board-formed': createJointedPattern({
    layout: createCourseLayout({ length: 3, height: 0.15, bond: 'random' }),
    surface: createWoodSurface({ contrast: 0.24 }),
    joint: { width: 0.005, depth: -0.002, color: '#8A8882' },
  }),
  'concrete-panel': createConcretePanelPattern(),
  'concrete-block': createJointedPattern({
    layout: createCourseLayout({ length: 0.4, height: 0.2 }),
    surface: createMottledSurface({ mottling: 0.03, grain: 0.09, relief: 0.003 }),
    joint: { width: 0.011, depth: 0.004, color: '#85847F' },
    brightnessVariation: 0.04,
  }),
  'concrete-polished': createSeamlessPattern(
    createMottledSurface({ mottling: 0.05, mottleSize: 0.8, grain: 0.015, relief: 0 }),
  ),
  terrazzo: createSeamlessPattern(
    createSpeckledSurface({
      speckColors: ['#BF8465', '#F6F3EC', '#8B978A', '#55565A', '#CDB48A'],
      speckSize: 0.04,
      threshold: 0.58,
    }),
  ),

  'marble-carrara': createMarblePattern({ veinColor: '#7D828A', veinWidth: 0.03, clouding: 0.17 }, '#C4C4C2'),
  'marble-calacatta': createMarblePattern(
    { veinColor: '#8F7D60', veinWidth: 0.06, clouding: 0.05 },
    '#D2CDC2',
  ),
  'marble-cream': createMarblePattern({ veinColor: '#A9875A', veinWidth: 0.02, clouding: 0.2 }, '#C4B397'),
  'marble-black': createMarblePattern({ veinColor: '#D9D7D0', veinWidth: 0.014, clouding: 0.03 }, '#141416'),
  'marble-green': createMarblePattern({ veinColor: '#B5CFBF', veinWidth: 0.025, clouding: 0.16 }, '#1C332B'),

  'granite-gray': createGranitePattern(['#C9C9C7', '#6C6D72', '#303136']),
  'granite-black': createGranitePattern(['#44464C', '#18191B', '#5D5E60']),
  'granite-pink': createGranitePattern(['#D9BDAF', '#9A6F63', '#47403F']),
  'granite-white': createGranitePattern(['#EDEBE6', '#B0ADA8', '#67666A']),
};
