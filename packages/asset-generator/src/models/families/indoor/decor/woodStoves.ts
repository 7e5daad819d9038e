import {
  addBox,
  addCylinder,
  addTube,
  asPrimary,
  FINISHES,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addBarHandle } from '../parts/cabinetFronts';
import { addFlames } from '../parts/fire';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addFrame, addKnobRow, createUprightRectangle } from '../parts/panels';

const FLUE_TOP = 1.75;

function addStoveDoor(model: Model, { size, position }: { size: Vec2; position: Vec3 }): void {
  const [width, height] = size;
  withTransform(model, { position }, () => {
    addFrame(model, {
      outline: createUprightRectangle(width, height, 0.04),
      border: 0.03,
      depth: 0.07,
      material: FINISHES.black,
      panelMaterial: INDOOR_FINISHES.recess,
    });
    addFlames(model, { width: width - 0.14, height: 0.65 * height, position: [0, -0.005, 0.03] });
    addBarHandle(model, {
      length: 0.14,
      isVertical: true,
      position: [width / 2 - 0.015, -0.035, height / 2],
      material: FINISHES.oak,
    });
  });
}

function addFlue(model: Model, { bottom, wallY }: { bottom: number; wallY: number }): void {
  addTube(model, {
    path: createBentPath(
      createSidePath([
        [0.03, bottom],
        [0.03, FLUE_TOP],
        [wallY, FLUE_TOP],
      ]),
      0.12,
    ),
    radius: 0.065,
    segments: 10,
    material: FINISHES.black,
  });
}

function buildCastIronStove(model: Model): void {
  const width = 0.58;
  const depth = 0.42;
  const legHeight = 0.16;
  const bodyHeight = 0.56;
  addLegs(model, {
    shape: 'splayed',
    span: [width - 0.1, depth - 0.1],
    height: legHeight + 0.01,
    thickness: 0.06,
    material: asPrimary(FINISHES.charcoal),
  });
  addBox(model, {
    size: [width, depth, bodyHeight],
    position: [0, 0, legHeight],
    bevel: 0.02,
    material: asPrimary(FINISHES.charcoal),
  });
  addBox(model, {
    size: [width + 0.06, depth + 0.06, 0.03],
    position: [0, 0, legHeight + bodyHeight],
    bevel: 0.01,
    material: asPrimary(FINISHES.charcoal),
  });
  addStoveDoor(model, { size: [0.46, 0.42], position: [0, -depth / 2 - 0.005, legHeight + 0.07] });
  addFlue(model, { bottom: legHeight + bodyHeight, wallY: 0.4 });
}

function buildRoundStove(model: Model): void {
  const radius = 0.25;
  const height = 1.15;
  addCylinder(model, { radius, height, bevel: 0.015, segments: 20, material: asPrimary(FINISHES.cream) });
  addBox(model, {
    size: [0.34, 0.12, 0.94],
    position: [0, 0.055 - radius, 0.08],
    bevel: 0.01,
    material: FINISHES.charcoal,
  });
  addStoveDoor(model, { size: [0.34, 0.46], position: [0, -radius - 0.01, 0.54] });
  for (const z of spaceEvenly(3, 0.17, 0.37))
    addKnobRow(model, {
      count: 3,
      width: 0.29,
      radius: 0.039,
      position: [0, 0.02 - radius, z],
      material: FINISHES.oak,
    });
  addFlue(model, { bottom: height, wallY: 0.4 });
}

export const woodStoves: ModelFamily = {
  kind: 'wood-stove',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Wood stove', es: 'Estufa de leña' },
  keywords: ['log burner', 'fireplace', 'heating', 'chimenea', 'calefacción'],
  snapsToWall: true,
  variants: [
    {
      id: 'wood-stove',
      name: { en: 'Cast iron stove', es: 'Estufa de hierro fundido' },
      price: 1300,
      build: buildCastIronStove,
    },
    {
      id: 'wood-stove-round',
      name: { en: 'Round wood stove', es: 'Estufa de leña cilíndrica' },
      price: 1900,
      build: buildRoundStove,
    },
  ],
};
