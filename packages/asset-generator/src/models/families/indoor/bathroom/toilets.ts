import {
  addBox,
  addCylinder,
  addLoft,
  addPrism,
  addRod,
  addRoundedBox,
  addSphere,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  offsetOutline,
  smoothOutline,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { createScaledSections } from '../parts/outlines';
import { addDecal, addKnobRow } from '../parts/panels';
import { addBasin } from '../parts/plumbing';

const RIM_HEIGHT = 0.4;
const BOWL_OUTLINE = smoothOutline(
  createSymmetricOutline([
    [0, -0.26],
    [0.13, -0.19],
    [0.18, -0.02],
    [0.16, 0.19],
    [0, 0.23],
  ]),
  3,
  true,
);

/** Adds the open bowl of a toilet or bidet, with its rim at `RIM_HEIGHT`. */
export function addSanitaryBowl(model: Model, { hasFoot }: { hasFoot: boolean }): void {
  const bowlHeight = 0.24;
  addBasin(model, {
    outline: BOWL_OUTLINE,
    height: bowlHeight,
    rimWidth: 0.04,
    baseScale: 0.62,
    position: [0, 0, RIM_HEIGHT - bowlHeight],
    material: asPrimary(FINISHES.ceramic),
  });
  const bottom = hasFoot ? 0 : RIM_HEIGHT - bowlHeight;
  addRoundedBox(model, {
    size: [0.25, 0.22, RIM_HEIGHT - bottom],
    position: [0, 0.28, bottom],
    radius: 0.03,
    material: asPrimary(FINISHES.ceramic),
  });
  if (hasFoot)
    addLoft(model, {
      sections: createScaledSections(BOWL_OUTLINE, [
        [0.72, 0],
        [0.62, 0.08],
        [0.64, RIM_HEIGHT - bowlHeight + 0.02],
      ]),
      position: [0, 0.03, 0],
      creaseAngle: 60,
      material: asPrimary(FINISHES.ceramic),
    });
}

function addSeat(model: Model, material: Finish): void {
  addPrism(model, {
    outline: BOWL_OUTLINE,
    holes: [offsetOutline(BOWL_OUTLINE, -0.06)],
    height: 0.022,
    bevel: 0.007,
    position: [0, 0, RIM_HEIGHT],
    material,
  });
}

function buildCloseCoupledToilet(model: Model): void {
  const tankHeight = 0.38;
  const tankY = 0.31;
  addSanitaryBowl(model, { hasFoot: true });
  addSeat(model, FINISHES.ceramic);
  addRoundedBox(model, {
    size: [0.37, 0.17, tankHeight],
    position: [0, tankY, RIM_HEIGHT - 0.01],
    radius: 0.03,
    material: asPrimary(FINISHES.ceramic),
  });
  addBox(model, {
    size: [0.39, 0.185, 0.03],
    position: [0, tankY, RIM_HEIGHT + tankHeight - 0.025],
    bevel: 0.01,
    material: asPrimary(FINISHES.ceramic),
  });
  addCylinder(model, {
    radius: 0.028,
    height: 0.008,
    segments: 10,
    position: [0, tankY, RIM_HEIGHT + tankHeight + 0.005],
    material: FINISHES.steel,
  });
}

function buildWallHungToilet(model: Model): void {
  const panelDepth = 0.16;
  const panelFront = 0.27;
  const panelHeight = 1.1;
  addSanitaryBowl(model, { hasFoot: false });
  addSeat(model, FINISHES.ceramic);
  addBox(model, {
    size: [0.6, panelDepth, panelHeight],
    position: [0, panelFront + panelDepth / 2, 0],
    bevel: 0.005,
    material: FINISHES.slate,
  });
  addBox(model, {
    size: [0.62, panelDepth + 0.01, 0.025],
    position: [0, panelFront + panelDepth / 2 - 0.005, panelHeight],
    bevel: 0.005,
    material: FINISHES.oak,
  });
  addDecal(model, {
    size: [0.22, 0.14],
    radius: 0.015,
    position: [0, panelFront, 0.9],
    material: FINISHES.chrome,
  });
  addKnobRow(model, {
    count: 2,
    width: 0.18,
    radius: 0.03,
    scale: [1, 0.3, 1],
    position: [0, panelFront, 0.9],
    material: FINISHES.steel,
  });
}

function buildHighTankToilet(model: Model): void {
  const tankBottom = 1.7;
  const tankY = 0.3;
  addSanitaryBowl(model, { hasFoot: true });
  addSeat(model, FINISHES.walnut);
  // Raised lid
  addPrism(model, {
    outline: BOWL_OUTLINE,
    height: 0.018,
    bevel: 0.005,
    position: [0, 0.24, RIM_HEIGHT + 0.24],
    rotation: [-95, 0, 0],
    material: FINISHES.walnut,
  });
  // Flush pipe
  addRod(model, {
    start: [0, tankY + 0.04, RIM_HEIGHT],
    end: [0, tankY + 0.04, tankBottom],
    radius: 0.018,
    material: FINISHES.brass,
  });
  // Tank
  addRoundedBox(model, {
    size: [0.44, 0.19, 0.26],
    position: [0, tankY, tankBottom],
    radius: 0.03,
    material: asPrimary(FINISHES.ceramic),
  });
  // Pull chain
  addRod(model, {
    start: [0.19, tankY - 0.05, tankBottom + 0.01],
    end: [0.19, tankY - 0.05, 1.25],
    radius: 0.005,
    material: FINISHES.brass,
  });
  addSphere(model, {
    radius: 0.018,
    segments: 6,
    scale: [1, 1, 2.5],
    position: [0.19, tankY - 0.05, 1.22],
    material: FINISHES.walnut,
  });
}

export const toilets: ModelFamily = {
  kind: 'toilet',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Toilet', es: 'Inodoro' },
  keywords: ['wc', 'loo', 'lavatory', 'váter', 'retrete', 'excusado', 'taza'],
  snapsToWall: true,
  variants: [
    {
      id: 'toilet',
      name: { en: 'Toilet', es: 'Inodoro' },
      price: 260,
      build: buildCloseCoupledToilet,
    },
    {
      id: 'toilet-wall-hung',
      name: { en: 'Wall-hung toilet', es: 'Inodoro suspendido' },
      price: 620,
      build: buildWallHungToilet,
    },
    {
      id: 'toilet-high-tank',
      name: { en: 'High-tank toilet', es: 'Inodoro de cisterna alta' },
      price: 780,
      build: buildHighTankToilet,
    },
  ],
};
