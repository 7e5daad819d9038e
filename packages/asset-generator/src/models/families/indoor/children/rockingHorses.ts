import {
  addFrontProfile,
  addRod,
  addRoundedBox,
  addSphere,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  mirrorX,
  mirrorY,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { createFrontPath } from '../parts/outlines';
import { addFrontDisc } from '../parts/panels';

function buildRockingHorse(model: Model): void {
  const material = asPrimary(FINISHES.pine);
  const rocker = createArc({ radius: 0.8, center: [0, 0.82], startAngle: -122, endAngle: -58 });
  const headOutline: Vec2[] = [
    [-0.1, 0.42],
    [-0.19, 0.68],
    [-0.24, 0.74],
    [-0.26, 0.68],
    [-0.41, 0.57],
    [-0.38, 0.51],
    [-0.27, 0.55],
    [-0.24, 0.38],
  ];
  mirrorY(model, () => {
    // Rocker
    addTube(model, {
      path: createFrontPath(rocker),
      radius: 0.02,
      position: [0, 0.14, 0],
      material: FINISHES.red,
    });
    // Legs
    mirrorX(model, () =>
      addRod(model, {
        start: [0.27, 0.14, 0.07],
        end: [0.16, 0.04, 0.36],
        radius: 0.018,
        endRadius: 0.028,
        material,
      }),
    );
    // Eye
    addSphere(model, {
      radius: 0.011,
      segments: 6,
      position: [-0.28, 0.035, 0.62],
      material: FINISHES.black,
    });
  });
  // Body
  addRoundedBox(model, { size: [0.5, 0.16, 0.15], position: [0, 0, 0.31], radius: 0.07, material });
  // Head
  addFrontProfile(model, { outline: headOutline, depth: 0.07, bevel: 0.014, material });
  // Saddle
  addRoundedBox(model, {
    size: [0.19, 0.175, 0.1],
    position: [0.03, 0, 0.375],
    radius: 0.04,
    material: FINISHES.red,
  });
  // Mane
  addRod(model, { start: [-0.19, 0, 0.69], end: [-0.09, 0, 0.46], radius: 0.028, material: FINISHES.walnut });
  // Hand grip
  addFrontDisc(model, { radius: 0.011, depth: 0.24, position: [-0.21, 0.12, 0.56], material: FINISHES.red });
  // Tail
  addTube(model, {
    path: createFrontPath([
      [0.23, 0.42],
      [0.32, 0.42],
      [0.36, 0.24],
    ]),
    radius: 0.028,
    endRadius: 0.01,
    subdivisions: 3,
    material: FINISHES.walnut,
  });
}

export const rockingHorses: ModelFamily = {
  kind: 'rocking-horse',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Rocking horse', es: 'Caballo balancín' },
  keywords: ['toy', 'kids', 'juguete', 'niños'],
  variants: [
    {
      id: 'rocking-horse',
      name: { en: 'Rocking horse', es: 'Caballo balancín' },
      price: 85,
      build: buildRockingHorse,
    },
  ],
};
