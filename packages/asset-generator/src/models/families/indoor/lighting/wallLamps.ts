import {
  addBox,
  addRod,
  addTube,
  asPrimary,
  FINISHES,
  getCellCenters,
  setLightPosition,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBulb, addFabricShade, addMetalShade } from '../parts/lamps';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addFrontDisc } from '../parts/panels';

function addWallArm(model: Model, { path, material }: { path: Vec2[]; material: Finish }): void {
  addFrontDisc(model, { radius: 0.055, depth: 0.02, bevel: 0.005, material });
  addTube(model, { path: createBentPath(createSidePath([[0, 0], ...path]), 0.04), radius: 0.008, material });
}

function buildShadeSconce(model: Model): void {
  const reach = 0.14;
  addWallArm(model, {
    path: [
      [-reach, 0],
      [-reach, 0.13],
    ],
    material: asPrimary(FINISHES.brass),
  });
  addFabricShade(model, { radius: 0.105, topRadius: 0.07, height: 0.15, position: [0, -reach, 0.09] });
}

function buildBarnSconce(model: Model): void {
  const reach = 0.24;
  addWallArm(model, {
    path: [
      [-0.08, 0],
      [-0.08, 0.14],
      [-reach, 0.14],
      [-reach, 0.05],
    ],
    material: asPrimary(FINISHES.blackMetal),
  });
  addMetalShade(model, {
    shape: 'cone',
    radius: 0.12,
    height: 0.12,
    position: [0, -reach, 0.06],
    material: asPrimary(FINISHES.blackMetal),
  });
}

function buildTwinGlobeSconce(model: Model): void {
  const reach = 0.09;
  const globeOffset = 0.15;
  addWallArm(model, { path: [[-reach, 0]], material: asPrimary(FINISHES.brass) });
  addRod(model, {
    start: [0, -reach, -globeOffset],
    end: [0, -reach, globeOffset],
    radius: 0.014,
    segments: 8,
    material: asPrimary(FINISHES.brass),
  });
  for (const z of [-globeOffset, globeOffset]) addBulb(model, { radius: 0.065, position: [0, -reach, z] });
}

function buildVanityLight(model: Model): void {
  const width = 0.6;
  addBox(model, {
    size: [width, 0.025, 0.07],
    position: [0, 0, -0.035],
    bevel: 0.008,
    material: asPrimary(FINISHES.blackMetal),
  });
  for (const x of getCellCenters(4, width)) {
    addFrontDisc(model, { radius: 0.022, depth: 0.05, position: [x, 0, 0], material: FINISHES.brass });
    addBulb(model, { radius: 0.048, position: [x, -0.09, 0] });
  }
  setLightPosition(model, [0, -0.1, 0]);
}

export const wallLamps: ModelFamily = {
  kind: 'wall-lamp',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Wall lamp', es: 'Aplique' },
  keywords: ['light', 'sconce', 'luz', 'lámpara de pared'],
  mounting: { type: 'wall', elevation: 1.6 },
  variants: [
    {
      id: 'wall-lamp',
      name: { en: 'Wall lamp', es: 'Aplique con pantalla' },
      price: 60,
      build: buildShadeSconce,
    },
    {
      id: 'wall-lamp-barn',
      name: { en: 'Gooseneck wall lamp', es: 'Aplique de cuello de cisne' },
      price: 70,
      build: buildBarnSconce,
    },
    {
      id: 'wall-lamp-globes',
      name: { en: 'Twin-globe wall lamp', es: 'Aplique de dos globos' },
      price: 95,
      build: buildTwinGlobeSconce,
    },
    {
      id: 'vanity-light',
      name: { en: 'Vanity light', es: 'Aplique de espejo' },
      price: 80,
      mounting: { type: 'wall', elevation: 1.95 },
      build: buildVanityLight,
    },
  ],
};
