import {
  addCylinder,
  addFrontProfile,
  addLathe,
  addTube,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  mirrorY,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Transform,
  type Vec2,
} from '../../../kit';
import { createBentPath, createSidePath } from '../parts/outlines';

const LENGTH = 0.9;
const BILGE_RADIUS = 0.34;

function addBarrel(model: Model, options: Transform): void {
  const getRadius = (z: number): number => BILGE_RADIUS - 0.07 * ((2 * z) / LENGTH - 1) ** 2;
  const staves = spaceEvenly(7, 0, LENGTH).map((z): Vec2 => [getRadius(z), z]);
  const headRadius = getRadius(0) - 0.025;
  const headRecess = 0.03;
  const hoopWidth = 0.045;
  const staveCount = 16;
  withTransform(model, options, () => {
    addCylinder(model, {
      radius: headRadius + 0.01,
      height: LENGTH - 2 * headRecess,
      position: [0, 0, headRecess],
      material: FINISHES.oak,
    });
    repeatRadially(model, staveCount, () =>
      addLathe(model, {
        profile: [
          [headRadius, headRecess],
          [headRadius, 0],
          ...staves,
          [headRadius, LENGTH],
          [headRadius, LENGTH - headRecess],
        ],
        endAngle: 360 / staveCount,
        segments: 1,
        material: asPrimary({ ...FINISHES.teak, partVariation: 0.2 }),
      }),
    );
    for (const z of [0.02, 0.24, LENGTH - 0.24 - hoopWidth, LENGTH - 0.02 - hoopWidth]) {
      addLathe(model, {
        profile: [z, z + hoopWidth].map((height) => [getRadius(height) + 0.005, height]),
        segments: staveCount,
        material: FINISHES.charcoal,
      });
    }
  });
}

function buildCask(model: Model): void {
  const axisHeight = BILGE_RADIUS + 0.18;
  const tapHeight = axisHeight - 0.17;
  const cradleOutline = createSymmetricOutline([
    [0.32, 0],
    [0.28, 0.36],
    [0, 0.2],
  ]);
  mirrorY(model, () =>
    addFrontProfile(model, {
      outline: cradleOutline,
      depth: 0.07,
      position: [0, 0.26, 0],
      material: FINISHES.walnut,
    }),
  );
  addBarrel(model, { position: [0, LENGTH / 2, axisHeight], rotation: [90, 0, 0] });
  addTube(model, {
    path: createBentPath(
      createSidePath([
        [-0.4, tapHeight],
        [-0.54, tapHeight],
        [-0.54, tapHeight - 0.07],
      ]),
      0.03,
    ),
    radius: 0.018,
    material: FINISHES.brass,
  });
}

export const barrels: ModelFamily = {
  kind: 'barrel',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Barrel', es: 'Barril' },
  keywords: ['wine', 'cellar', 'tonel', 'vino', 'bodega'],
  variants: [
    {
      id: 'barrel',
      name: { en: 'Oak barrel', es: 'Barril de roble' },
      price: 180,
      build: (model) => addBarrel(model, {}),
    },
    {
      id: 'wine-cask',
      name: { en: 'Wine cask', es: 'Barrica con soporte' },
      price: 290,
      build: buildCask,
    },
  ],
};
