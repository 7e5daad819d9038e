import {
  addBox,
  addCylinder,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  repeatRadially,
  withTransform,
  type Model,
} from '../../../kit';
import { addRock } from '../../construction/masonry';
import { addSunkenBasin, WATER_LEVEL } from '../../outdoor/pools/parts/basin';
import { addWaterLily } from '../../outdoor/pools/parts/waterLily';
import { addStrapRosette } from '../../outdoor/vegetation/parts/fronds';
import { createEvergreen } from '../../outdoor/vegetation/parts/leaves';
import { CASTLE_STONE } from '../parts/stonework';

const LENGTH = 20;
const WIDTH = 5.5;

/** Adds the boulders and water lilies along the back bank. */
function addBankDetails(model: Model): void {
  for (const x of getCellCenters(14, LENGTH - 1))
    addRock(model, {
      size: [model.random(0.7, 1.2), model.random(0.6, 0.9), model.random(0.35, 0.5)],
      position: [x + model.random(-0.3, 0.3), WIDTH / 2 - 0.15, WATER_LEVEL - 0.2],
      rotation: [0, 0, model.random(-20, 20)],
      material: CASTLE_STONE,
    });
  for (const x of [-7.4, -6.8, -6.1, 2.6, 3.2, 6.4])
    addWaterLily(model, [x, WIDTH / 2 - model.random(1, 1.8)]);
}

export function buildMoat(model: Model): void {
  addSunkenBasin(model, {
    outline: createRectangle({ size: [LENGTH, WIDTH] }),
    depth: 2,
    copingWidth: 0.5,
    coping: CASTLE_STONE,
    lining: asPrimary(FINISHES.slate),
    water: createFinish('#4A8580', 'water'),
  });
  mirrorY(model, () => {
    for (const x of [-8.5, -5, 4.5, 8]) {
      addStrapRosette(model, {
        origin: [x + model.random(-0.5, 0.5), WIDTH / 2 - 0.5, WATER_LEVEL],
        count: 14,
        minElevation: 68,
        droop: 20,
        length: 1.5,
        width: 0.12,
        segments: 2,
        material: createEvergreen('#6A9444'),
      });
    }
  });
  repeatRadially(model, 2, () => addBankDetails(model));
}

/** Adds a wall between two towers behind the moat, as the context of its thumbnail. */
export function addCastleFront(model: Model): void {
  const wallHeight = 4.5;
  const tower = { radius: 2, height: 7 };
  const merlon = { size: [0.9, 0.6, 0.9], material: CASTLE_STONE } as const;
  withTransform(model, { position: [0, WIDTH / 2 + 2.4, 0] }, () => {
    addBox(model, { size: [LENGTH - 4, 1.6, wallHeight], material: CASTLE_STONE });
    for (const x of getCellCenters(8, LENGTH - 7))
      addBox(model, { ...merlon, position: [x, -0.5, wallHeight] });
    mirrorX(model, () =>
      withTransform(model, { position: [LENGTH / 2 - 1.5, 0, 0] }, () => {
        addCylinder(model, { ...tower, material: CASTLE_STONE });
        repeatRadially(model, 7, () =>
          addBox(model, { ...merlon, position: [0, tower.radius - 0.35, tower.height] }),
        );
      }),
    );
  });
}
