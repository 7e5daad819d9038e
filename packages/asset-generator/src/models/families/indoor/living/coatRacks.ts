import {
  addBox,
  addFrontProfile,
  addRod,
  addTube,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  repeatRadially,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { createSidePath } from '../parts/outlines';
import { addTufting } from '../parts/upholstery';

function addCoat(model: Model, options: PartOptions): void {
  const outline = createSymmetricOutline([
    [0.04, 0],
    [0.17, -0.1],
    [0.22, -0.6],
    [0.16, -0.61],
    [0.18, -0.82],
  ]);
  withTransform(model, options, () => {
    addFrontProfile(model, {
      outline,
      depth: 0.08,
      bevel: 0.018,
      creaseAngle: 60,
      material: options.material,
    });
    addTufting(model, {
      size: [0.1, 0.5],
      columnCount: 1,
      rowCount: 5,
      position: [0, -0.04, -0.38],
      material: FINISHES.charcoal,
    });
  });
}

export function addHookRail(model: Model, options: PartOptions & { width: number }): void {
  const { width, material } = options;
  const hookPositions = getCellCenters(5, width);
  withTransform(model, options, () => {
    addBox(model, { size: [width, 0.02, 0.11], bevel: 0.005, material });
    for (const x of hookPositions)
      addTube(model, {
        path: createSidePath(
          [
            [0, 0.05],
            [-0.05, 0.03],
            [-0.08, 0.08],
          ],
          x,
        ),
        radius: 0.008,
        material: FINISHES.brass,
      });
    addCoat(model, { position: [hookPositions[1], -0.055, 0.04], material: FINISHES.rust });
  });
}

function buildCoatStand(model: Model): void {
  const height = 1.75;
  const material = asPrimary(FINISHES.walnut);
  addRod(model, { start: [0, 0, 0.3], end: [0, 0, height], radius: 0.022, segments: 8, material });
  repeatRadially(model, 4, () => {
    addTube(model, {
      path: createSidePath([
        [0.28, 0.01],
        [0.2, 0.16],
        [0.06, 0.3],
        [0.02, 0.55],
      ]),
      radius: 0.015,
      subdivisions: 2,
      material,
    });
    addTube(model, {
      path: createSidePath([
        [0.01, height - 0.3],
        [0.13, height - 0.22],
        [0.22, height - 0.08],
        [0.19, height + 0.02],
      ]),
      radius: 0.012,
      subdivisions: 2,
      material,
    });
  });
  addCoat(model, { position: [0, -0.13, height - 0.22], material: FINISHES.mustard });
}

export const coatRacks: ModelFamily = {
  kind: 'coat-rack',
  category: 'living',
  name: { en: 'Coat rack', es: 'Perchero' },
  keywords: ['hooks', 'hanger', 'entryway', 'colgador', 'recibidor'],
  variants: [
    {
      id: 'coat-stand',
      name: { en: 'Coat stand', es: 'Perchero de pie' },
      price: 70,
      build: buildCoatStand,
    },
    {
      id: 'coat-hooks',
      name: { en: 'Coat hooks', es: 'Perchero de pared' },
      price: 35,
      mounting: { type: 'wall', elevation: 0.85 },
      build: (model) => addHookRail(model, { width: 0.85, material: asPrimary(FINISHES.oak) }),
    },
  ],
};
