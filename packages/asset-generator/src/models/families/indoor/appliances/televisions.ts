import {
  addBox,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { createSidePath } from '../parts/outlines';
import { addFrame, addFrontDisc, addVentSlots } from '../parts/panels';
import { addScreen } from '../parts/screens';

function buildStandingTelevision(model: Model): void {
  const footHeight = 0.07;
  mirrorX(model, () =>
    addTube(model, {
      path: createSidePath(
        [
          [-0.12, 0.008],
          [0, footHeight + 0.01],
          [0.12, 0.008],
        ],
        0.46,
      ),
      radius: 0.009,
      material: FINISHES.steel,
    }),
  );
  addScreen(model, { size: [1.23, 0.71], position: [0, 0, footHeight], material: asPrimary(FINISHES.black) });
}

function buildWallTelevision(model: Model): void {
  const soundbarHeight = 0.07;
  addBox(model, { size: [0.4, 0.03, 0.7], position: [0, 0.03, 0.02], material: FINISHES.charcoal });
  addRoundedBox(model, { size: [0.95, 0.09, soundbarHeight], radius: 0.025, material: FINISHES.charcoal });
  addScreen(model, {
    size: [1.45, 0.83],
    position: [0, 0, soundbarHeight + 0.04],
    material: asPrimary(FINISHES.black),
  });
}

function buildVintageTelevision(model: Model): void {
  const legHeight = 0.32;
  const caseHeight = 0.48;
  const frontY = -0.2;
  const centerHeight = legHeight + caseHeight / 2;
  addLegs(model, {
    shape: 'splayed',
    span: [0.52, 0.26],
    height: legHeight + 0.01,
    thickness: 0.04,
    material: asPrimary(FINISHES.teak),
  });
  // Cabinet
  addRoundedBox(model, {
    size: [0.72, 0.4, caseHeight],
    position: [0, 0, legHeight],
    radius: 0.03,
    material: asPrimary(FINISHES.teak),
  });
  // Screen
  addFrame(model, {
    outline: createRectangle({ size: [0.52, 0.4], radius: 0.07 }),
    border: 0.022,
    depth: 0.03,
    position: [-0.07, frontY - 0.008, centerHeight],
    material: FINISHES.cream,
    panelMaterial: INDOOR_FINISHES.portholeGlass,
  });
  // Tuning knobs
  for (const z of [0.05, 0.14])
    addFrontDisc(model, {
      radius: 0.03,
      depth: 0.025,
      position: [0.265, frontY, centerHeight + z],
      material: FINISHES.brass,
    });
  // Speaker
  addVentSlots(model, {
    size: [0.1, 0.16],
    count: 6,
    position: [0.265, frontY, centerHeight - 0.1],
    material: INDOOR_FINISHES.recess,
  });
  // Antenna
  mirrorX(model, () =>
    addRod(model, {
      start: [0, 0.05, legHeight + caseHeight],
      end: [0.18, 0.05, 1.1],
      radius: 0.005,
      material: FINISHES.steel,
    }),
  );
}

export const televisions: ModelFamily = {
  kind: 'television',
  category: 'appliances',
  traits: TRAITS.solidObject,
  name: { en: 'Television', es: 'Televisor' },
  keywords: ['tv', 'screen', 'tele', 'televisión', 'pantalla'],
  variants: [
    {
      id: 'tv',
      name: { en: '55-inch TV', es: 'Televisor de 55 pulgadas' },
      price: 550,
      mounting: { type: 'surface' },
      build: buildStandingTelevision,
    },
    {
      id: 'tv-wall',
      name: { en: 'Wall-mounted TV', es: 'Televisor de pared' },
      price: 1050,
      mounting: { type: 'wall', elevation: 0.85 },
      keywords: ['soundbar', 'barra de sonido'],
      build: buildWallTelevision,
    },
    {
      id: 'tv-vintage',
      name: { en: 'Vintage TV', es: 'Televisor antiguo' },
      price: 260,
      build: buildVintageTelevision,
    },
  ],
};
