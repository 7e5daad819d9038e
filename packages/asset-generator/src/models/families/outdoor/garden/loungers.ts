import {
  addBeam,
  addBox,
  addRod,
  addRoundedBox,
  addSurface,
  addTube,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';

function buildSunLounger(model: Model): void {
  const width = 0.68;
  const frameHeight = 0.27;
  const hingeY = 0.3;
  const teak = asPrimary(FINISHES.teak);
  addCornerPosts(model, { size: [width - 0.06, 1.5, frameHeight], thickness: 0.055, material: teak });
  addSlats(model, {
    size: [width - 0.04, 2, 0.02],
    position: [0, 0, frameHeight],
    count: 16,
    material: teak,
  });
  addRoundedBox(model, {
    size: [width - 0.06, 1.28, 0.08],
    position: [0, hingeY - 0.64, frameHeight + 0.02],
    radius: 0.035,
    material: FINISHES.cream,
  });
  withTransform(model, { position: [0, hingeY, frameHeight + 0.02], rotation: [35, 0, 0] }, () => {
    addRoundedBox(model, {
      size: [width - 0.06, 0.75, 0.08],
      position: [0, 0.375, 0],
      radius: 0.035,
      material: FINISHES.cream,
    });
    addRoundedBox(model, {
      size: [0.42, 0.2, 0.08],
      position: [0, 0.6, 0.07],
      radius: 0.04,
      material: FINISHES.navy,
    });
  });
  mirrorX(model, () => {
    addBox(model, {
      size: [0.04, 2, 0.08],
      position: [width / 2, 0, frameHeight - 0.05],
      bevel: 0.01,
      material: teak,
    });
    addBeam(model, { start: [0.25, 0.9, frameHeight], end: [0.25, 0.72, 0.6], width: 0.03, material: teak });
  });
}

function buildHammock(model: Model): void {
  const halfLength = 1.75;
  const hookHeight = 1.2;
  const bedHalfLength = 1.05;
  const stripeCount = 5;
  const stand = spaceEvenly(13, -1, 1).map((ratio): Vec3 => [
    ratio * halfLength,
    0,
    0.1 + (hookHeight - 0.05) * Math.abs(ratio) ** 2.5,
  ]);
  addTube(model, { path: stand, radius: 0.055, material: FINISHES.teak });
  mirrorX(model, () => {
    addBox(model, { size: [0.1, 1.1, 0.1], position: [0.55, 0, 0], bevel: 0.02, material: FINISHES.teak });
    addRod(model, {
      start: [bedHalfLength, -0.52, 0.85],
      end: [bedHalfLength, 0.52, 0.85],
      radius: 0.02,
      material: FINISHES.teak,
    });
    for (const y of spaceEvenly(5, -0.5, 0.5))
      addRod(model, {
        start: [bedHalfLength, y, 0.85],
        end: [halfLength, 0, hookHeight],
        radius: 0.007,
        segments: 3,
        material: FINISHES.linen,
      });
  });
  getCellCenters(stripeCount, 1).forEach((y, index) =>
    addSurface(model, {
      segments: [10, 1],
      getPoint: (u, v) => [
        (2 * u - 1) * bedHalfLength,
        y + (v - 0.5) / stripeCount,
        0.85 - 0.33 * Math.sin(Math.PI * u),
      ],
      material: index % 2 === 0 ? asPrimary(FINISHES.rust) : FINISHES.cream,
    }),
  );
}

export const loungers: ModelFamily = {
  kind: 'lounger',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Loungers', es: 'Tumbonas' },
  keywords: ['sunbed', 'pool', 'outdoor', 'reposera', 'camastro'],
  variants: [
    { id: 'sun-lounger', name: { en: 'Sun lounger', es: 'Tumbona' }, price: 340, build: buildSunLounger },
    {
      id: 'hammock',
      name: { en: 'Hammock with stand', es: 'Hamaca con soporte' },
      price: 310,
      build: buildHammock,
    },
  ],
};
