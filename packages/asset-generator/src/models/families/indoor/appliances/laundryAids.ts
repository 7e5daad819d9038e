import {
  addBox,
  addLoft,
  addPrism,
  addTube,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addHangingTowel } from '../bathroom/towelRails';
import { ACCENT_FINISHES, getCyclicFinish, INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createBentPath, createScaledSections, createSidePath } from '../parts/outlines';
import { addRail } from '../parts/panels';
import { addCrossLegs } from '../parts/tables';

function buildIroningBoard(model: Model): void {
  const height = 0.86;
  const boardOutline = createSymmetricOutline([
    [0.19, -0.6],
    [0.19, 0.15],
    [0.14, 0.42],
    [0.05, 0.6],
    [0, 0.62],
  ]);
  const soleOutline = createSymmetricOutline([
    [0.06, -0.11],
    [0.058, 0.02],
    [0, 0.14],
  ]);
  withTransform(model, { rotation: [0, 0, 90] }, () => {
    addCrossLegs(model, { span: [0.26, 0.85], height, thickness: 0.02, material: FINISHES.steel });
    addPrism(model, {
      outline: boardOutline,
      height: 0.03,
      bevel: 0.01,
      position: [0, 0, height],
      material: asPrimary(INDOOR_FINISHES.denim),
    });
    withTransform(model, { position: [0, -0.36, height + 0.03] }, () => {
      addLoft(model, {
        sections: createScaledSections(soleOutline, [
          [1, 0],
          [1, 0.02],
          [0.8, 0.065],
        ]),
        material: FINISHES.white,
      });
      addTube(model, {
        path: createBentPath(
          createSidePath([
            [0.06, 0.05],
            [0.03, 0.13],
            [-0.08, 0.12],
            [-0.08, 0.05],
          ]),
          0.025,
        ),
        radius: 0.016,
        material: FINISHES.rust,
      });
    });
  });
}

function buildDryingRack(model: Model): void {
  const width = 1.1;
  const depth = 0.56;
  const height = 0.95;
  addCrossLegs(model, {
    span: [width, depth],
    height,
    thickness: 0.018,
    material: asPrimary(FINISHES.steel),
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.02, depth, 0.02],
      position: [width / 2, 0, height - 0.01],
      material: asPrimary(FINISHES.steel),
    }),
  );
  spaceEvenly(6, -0.27, 0.27).forEach((y, index) => {
    addRail(model, {
      length: width,
      radius: 0.006,
      segments: 5,
      position: [0, y, height],
      material: asPrimary(FINISHES.steel),
    });
    if (index % 2 === 0)
      addHangingTowel(model, {
        size: [0.38, 0.45],
        position: [-0.28 + 0.14 * index, y, height],
        material: getCyclicFinish(ACCENT_FINISHES, index + 2),
      });
  });
}

export const laundryAids: ModelFamily = {
  kind: 'laundry-aid',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Laundry aid', es: 'Accesorio de lavandería' },
  keywords: ['clothes', 'ropa', 'colada'],
  variants: [
    {
      id: 'ironing-board',
      name: { en: 'Ironing board', es: 'Tabla de planchar' },
      price: 85,
      keywords: ['iron', 'plancha'],
      build: buildIroningBoard,
    },
    {
      id: 'drying-rack',
      name: { en: 'Drying rack', es: 'Tendedero plegable' },
      price: 35,
      build: buildDryingRack,
    },
  ],
};
