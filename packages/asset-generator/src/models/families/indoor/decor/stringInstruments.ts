import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addFrontProfile,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  createFinish,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  smoothOutline,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createFrontPath } from '../parts/outlines';
import {
  addDecal,
  addFrontDisc,
  addKnobRow,
  addRail,
  addRungs,
  addUprights,
  addVentSlots,
} from '../parts/panels';

const ACOUSTIC_BODY = createSymmetricOutline([
  [0, 0],
  [0.15, 0.04],
  [0.19, 0.16],
  [0.12, 0.3],
  [0.145, 0.41],
  [0.09, 0.485],
  [0, 0.49],
]);
const ELECTRIC_BODY = createSymmetricOutline([
  [0, 0],
  [0.13, 0.03],
  [0.16, 0.13],
  [0.11, 0.26],
  [0.14, 0.36],
  [0.11, 0.45],
  [0.06, 0.37],
  [0, 0.37],
]);
const CELLO_BODY = createSymmetricOutline([
  [0, 0],
  [0.17, 0.05],
  [0.22, 0.2],
  [0.18, 0.33],
  [0.115, 0.38],
  [0.12, 0.48],
  [0.17, 0.53],
  [0.15, 0.69],
  [0, 0.75],
]);

interface InstrumentOptions {
  body: Vec2[];
  depth: number;
  bridgeHeight: number;
  nutHeight: number;
  material: Finish;
}

/** Adds an upright body with its soundboard at y = 0, and its neck, head and strings. */
function addInstrument(
  model: Model,
  { body, depth, bridgeHeight, nutHeight, material }: InstrumentOptions,
): void {
  const neckBottom = interpolateValue(bridgeHeight, nutHeight, 0.36);
  // Body
  addFrontProfile(model, {
    outline: smoothOutline(body, 3, true),
    depth,
    bevel: 0.006,
    position: [0, depth / 2, 0],
    material,
  });
  // Neck
  addBox(model, {
    size: [0.052, 0.03, nutHeight - neckBottom],
    position: [0, 0.005, neckBottom],
    bevel: 0.006,
    material: INDOOR_FINISHES.recess,
  });
  // Head and tuning pegs
  addBox(model, { size: [0.072, 0.022, 0.16], position: [0, 0.008, nutHeight], bevel: 0.008, material });
  addRungs(model, {
    count: 3,
    width: 0.115,
    height: 0.085,
    radius: 0.007,
    position: [0, 0.008, nutHeight + 0.04],
    material: FINISHES.steel,
  });
  // Bridge
  addBox(model, {
    size: [0.12, 0.014, 0.025],
    position: [0, -0.006, bridgeHeight - 0.02],
    material: INDOOR_FINISHES.recess,
  });
  // Strings
  addUprights(model, {
    count: 4,
    width: 0.034,
    height: nutHeight - bridgeHeight,
    radius: 0.0015,
    position: [0, -0.012, bridgeHeight],
    material: FINISHES.chrome,
  });
}

/** Adds a floor stand and calls `addParts` in the frame of an instrument that leans on it. */
function addOnStand(model: Model, addParts: () => void): void {
  const apex: Vec3 = [0, 0.19, 0.5];
  addRod(model, { start: [0, 0.34, 0], end: apex, radius: 0.009, material: FINISHES.blackMetal });
  mirrorX(model, () => {
    addRod(model, { start: [0.18, 0.02, 0], end: apex, radius: 0.009, material: FINISHES.blackMetal });
    addTube(model, {
      path: [
        [0.14, 0.06, 0.115],
        [0.09, -0.03, 0.125],
        [0.09, -0.035, 0.16],
      ],
      radius: 0.009,
      material: FINISHES.blackMetal,
    });
  });
  withTransform(model, { position: [0, 0, 0.13], rotation: [-12, 0, 0] }, addParts);
}

function buildAcousticGuitar(model: Model): void {
  addOnStand(model, () => {
    addInstrument(model, {
      body: ACOUSTIC_BODY,
      depth: 0.1,
      bridgeHeight: 0.16,
      nutHeight: 0.82,
      material: asPrimary(FINISHES.oak),
    });
    addFrontDisc(model, {
      radius: 0.048,
      depth: 0.003,
      position: [0, 0, 0.335],
      material: INDOOR_FINISHES.recess,
    });
  });
}

function buildElectricGuitar(model: Model): void {
  const amplifierX = 0.48;
  addOnStand(model, () => {
    addInstrument(model, {
      body: ELECTRIC_BODY,
      depth: 0.05,
      bridgeHeight: 0.11,
      nutHeight: 0.78,
      material: asPrimary(FINISHES.red),
    });
    // Pickguard
    addDecal(model, { size: [0.14, 0.2], radius: 0.05, position: [0.01, 0, 0.24], material: FINISHES.white });
    // Pickups
    addVentSlots(model, {
      size: [0.075, 0.15],
      count: 3,
      position: [0, -0.004, 0.24],
      material: FINISHES.black,
    });
  });
  // Amplifier
  addRoundedBox(model, {
    size: [0.46, 0.24, 0.42],
    position: [amplifierX, 0.15, 0],
    radius: 0.02,
    material: FINISHES.black,
  });
  addDecal(model, {
    size: [0.4, 0.27],
    position: [amplifierX, 0.03, 0.17],
    material: FINISHES.weatheredWood,
  });
  addKnobRow(model, {
    count: 6,
    width: 0.36,
    radius: 0.012,
    position: [amplifierX, 0.03, 0.36],
    material: FINISHES.brass,
  });
}

function buildCello(model: Model): void {
  addOnStand(model, () => {
    addInstrument(model, {
      body: CELLO_BODY,
      depth: 0.11,
      bridgeHeight: 0.34,
      nutHeight: 1.05,
      material: asPrimary(createFinish('#9A4E22')),
    });
    addFrontProfile(model, {
      outline: createSymmetricOutline([
        [0.012, 0.02],
        [0.035, 0.32],
      ]),
      depth: 0.016,
      position: [0, -0.006, 0],
      material: INDOOR_FINISHES.recess,
    });
    addRail(model, { length: 0.06, radius: 0.035, position: [0, 0, 1.22], material: FINISHES.walnut });
    mirrorX(model, () =>
      addTube(model, {
        path: createFrontPath([
          [0.11, 0.26],
          [0.085, 0.28],
          [0.075, 0.41],
          [0.055, 0.43],
        ]),
        radius: 0.006,
        segments: 4,
        material: INDOOR_FINISHES.recess,
      }),
    );
  });
}

export const stringInstruments: ModelFamily = {
  kind: 'string-instrument',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'String instrument', es: 'Instrumento de cuerda' },
  keywords: ['music', 'música'],
  variants: [
    {
      id: 'guitar-acoustic',
      name: { en: 'Acoustic guitar', es: 'Guitarra española' },
      price: 280,
      build: buildAcousticGuitar,
    },
    {
      id: 'guitar-electric',
      name: { en: 'Electric guitar with amp', es: 'Guitarra eléctrica con amplificador' },
      price: 820,
      build: buildElectricGuitar,
    },
    {
      id: 'cello',
      name: { en: 'Cello', es: 'Violonchelo' },
      price: 1900,
      build: buildCello,
    },
  ],
};
