import {
  addBox,
  addCylinder,
  addSphere,
  addTube,
  asPrimary,
  FINISHES,
  liftOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec3,
} from '../../../kit';
import { addLegs, addPedestal } from '../parts/legs';
import { addDecal, addFrontDisc, addFrontRing } from '../parts/panels';

/** Adds a speaker box with one driver for each of `driverRadii`, from the top down. */
function addSpeakerBox(model: Model, options: PartOptions & { size: Vec3; driverRadii: number[] }): void {
  const { size, driverRadii, material } = options;
  const [width, depth, height] = size;
  const driverGap = 0.035;
  withTransform(model, options, () => {
    // Case
    addBox(model, { size, bevel: 0.008, material });
    // Baffle
    addDecal(model, {
      size: [width - 0.02, height - 0.02],
      position: [0, -depth / 2, height / 2],
      material: FINISHES.charcoal,
    });
    let top = height;
    for (const radius of driverRadii) {
      const position: Vec3 = [0, -depth / 2 - 0.003, top - driverGap - radius];
      // Driver
      addFrontRing(model, { radius, tubeRadius: 0.006, segments: 14, position, material: FINISHES.steel });
      addFrontDisc(model, { radius, depth: 0.003, segments: 14, position, material: FINISHES.black });
      addSphere(model, { radius: 0.35 * radius, segments: 6, position, material: FINISHES.copper });
      top -= 2 * radius + driverGap;
    }
  });
}

function buildTowerSpeaker(model: Model): void {
  addBox(model, { size: [0.28, 0.34, 0.03], bevel: 0.006, material: FINISHES.black });
  addSpeakerBox(model, {
    size: [0.22, 0.29, 0.98],
    driverRadii: [0.03, 0.06, 0.08, 0.08],
    position: [0, 0, 0.03],
    material: asPrimary(FINISHES.teak),
  });
}

function buildStandSpeaker(model: Model): void {
  const standHeight = 0.62;
  addPedestal(model, { radius: 0.16, height: standHeight, material: FINISHES.blackMetal });
  addSpeakerBox(model, {
    size: [0.2, 0.25, 0.32],
    driverRadii: [0.028, 0.07],
    position: [0, 0, standHeight],
    material: asPrimary(FINISHES.oak),
  });
}

function buildTurntable(model: Model): void {
  const deckTop = 0.075;
  const platterX = -0.045;
  addLegs(model, { shape: 'round', span: [0.35, 0.26], height: 0.02, material: FINISHES.black });
  // Deck
  addBox(model, {
    size: [0.44, 0.35, deckTop - 0.02],
    position: [0, 0, 0.02],
    bevel: 0.006,
    material: asPrimary(FINISHES.teak),
  });
  // Platter
  addCylinder(model, {
    radius: 0.155,
    height: 0.014,
    segments: 28,
    position: [platterX, 0, deckTop],
    material: FINISHES.steel,
  });
  // Record and label
  addCylinder(model, {
    radius: 0.15,
    height: 0.004,
    segments: 28,
    position: [platterX, 0, deckTop + 0.014],
    material: FINISHES.blackMetal,
  });
  addCylinder(model, {
    radius: 0.048,
    height: 0.002,
    position: [platterX, 0, deckTop + 0.018],
    material: FINISHES.red,
  });
  // Tonearm
  addCylinder(model, {
    radius: 0.022,
    height: 0.045,
    segments: 10,
    position: [0.17, 0.11, deckTop],
    material: FINISHES.steel,
  });
  addTube(model, {
    path: liftOutline(
      [
        [0.175, 0.15],
        [0.15, -0.03],
        [0.07, -0.09],
      ],
      deckTop + 0.036,
    ),
    radius: 0.006,
    material: FINISHES.chrome,
  });
  // Speed knob
  addCylinder(model, {
    radius: 0.016,
    height: 0.012,
    segments: 10,
    position: [0.18, -0.135, deckTop],
    material: FINISHES.steel,
  });
}

export const audioEquipment: ModelFamily = {
  kind: 'audio-equipment',
  category: 'appliances',
  traits: TRAITS.solidObject,
  name: { en: 'Audio equipment', es: 'Equipo de sonido' },
  keywords: ['hi-fi', 'music', 'stereo', 'música'],
  variants: [
    {
      id: 'speaker-tower',
      name: { en: 'Tower speaker', es: 'Altavoz de columna' },
      price: 340,
      keywords: ['parlante', 'bocina'],
      build: buildTowerSpeaker,
    },
    {
      id: 'speaker-stand',
      name: { en: 'Bookshelf speaker', es: 'Altavoz con soporte' },
      price: 210,
      keywords: ['parlante', 'bocina'],
      build: buildStandSpeaker,
    },
    {
      id: 'turntable',
      name: { en: 'Turntable', es: 'Tocadiscos' },
      price: 260,
      mounting: { type: 'surface' },
      keywords: ['record player', 'vinyl', 'vinilo'],
      build: buildTurntable,
    },
  ],
};
