import {
  addBeam,
  addBox,
  addFrontProfile,
  addRod,
  addSurface,
  addTube,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';

function buildShadeSail(model: Model): void {
  const size = 4;
  const getPoint = (u: number, v: number): Vec3 => {
    const x = 2 * u - 1;
    const y = 2 * v - 1;
    return [
      (size / 2) * x * (0.8 + 0.2 * y * y),
      (size / 2) * y * (0.8 + 0.2 * x * x),
      2.6 + 0.3 * x * y + 0.2 * y,
    ];
  };
  addSurface(model, { segments: [8, 8], getPoint, material: asPrimary(FINISHES.sandstone) });
  for (const [u, v] of createRectangle({ size: [1, 1], center: [0.5, 0.5] })) {
    const [x, y, z] = getPoint(u, v);
    addRod(model, {
      start: [x * 0.92, y * 0.92, 0],
      end: [x, y, z + 0.1],
      radius: 0.045,
      material: FINISHES.steel,
    });
  }
}

function buildAwning(model: Model): void {
  const width = 3.6;
  const projection = 2.2;
  const drop = 0.5;
  const stripeCount = 15;
  const stripeWidth = width / stripeCount;
  addBox(model, {
    size: [width + 0.1, 0.18, 0.18],
    position: [0, 0, drop - 0.08],
    bevel: 0.04,
    material: FINISHES.white,
  });
  getCellCenters(stripeCount, width).forEach((x, index) => {
    const material = index % 2 === 0 ? asPrimary(FINISHES.green) : FINISHES.cream;
    addBeam(model, {
      start: [x, 0, drop],
      end: [x, -projection, 0],
      width: stripeWidth,
      height: 0.015,
      material,
    });
    addFrontProfile(model, {
      outline: createArc({ radius: stripeWidth / 2, startAngle: 180, endAngle: 360, segments: 5 }),
      depth: 0.015,
      position: [x, -projection, 0],
      scale: [1, 1, 1.6],
      material,
    });
  });
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [1.5, 0, drop - 0.07],
        [0.7, -projection / 2, drop / 2 - 0.07],
        [1.5, -projection + 0.05, -0.04],
      ],
      radius: 0.025,
      material: FINISHES.white,
    }),
  );
}

export const sunshades: ModelFamily = {
  kind: 'sunshade',
  category: 'pergolas',
  traits: TRAITS.passableObject,
  name: { en: 'Awnings and sails', es: 'Toldos' },
  keywords: ['shade', 'canopy', 'sombra', 'toldo'],
  variants: [
    { id: 'shade-sail', name: { en: 'Shade sail', es: 'Toldo vela' }, price: 620, build: buildShadeSail },
    {
      id: 'awning-striped',
      name: { en: 'Striped awning', es: 'Toldo de rayas' },
      price: 890,
      mounting: { type: 'wall', elevation: 1.9 },
      build: buildAwning,
    },
  ],
};
