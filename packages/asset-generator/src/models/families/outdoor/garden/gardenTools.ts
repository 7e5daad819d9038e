import {
  addCylinder,
  addLoft,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
  mirrorXY,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addWheel } from '../vehicles/parts/wheels';

function buildWheelbarrow(model: Model): void {
  const createTraySection = ({ width, length, z }: { width: number; length: number; z: number }): Vec3[] =>
    liftOutline(createRectangle({ size: [width, length], radius: 0.12 }), z);
  const sections = [
    createTraySection({ width: 0.38, length: 0.5, z: 0.36 }),
    createTraySection({ width: 0.66, length: 0.92, z: 0.62 }),
    createTraySection({ width: 0.61, length: 0.87, z: 0.62 }),
    createTraySection({ width: 0.35, length: 0.47, z: 0.39 }),
  ];
  addLoft(model, { sections, material: asPrimary(FINISHES.green) });
  mirrorX(model, () => {
    addWheel(model, { radius: 0.19, width: 0.05, position: [0.02, -0.52, 0], rim: FINISHES.red });
    addTube(model, {
      path: [
        [0.07, -0.52, 0.19],
        [0.18, -0.2, 0.35],
        [0.24, 0.35, 0.4],
        [0.28, 0.8, 0.6],
      ],
      radius: 0.017,
      material: FINISHES.steel,
    });
    addTube(model, {
      path: [
        [0.2, 0, 0.36],
        [0.25, 0.3, 0.015],
        [0.24, 0.36, 0.4],
      ],
      radius: 0.015,
      material: FINISHES.steel,
    });
    addRod(model, {
      start: [0.272, 0.72, 0.565],
      end: [0.285, 0.86, 0.625],
      radius: 0.023,
      material: FINISHES.black,
    });
  });
}

function buildLawnMower(model: Model): void {
  const handle: Vec3[] = [
    [-0.2, 0.22, 0.2],
    [-0.22, 0.85, 0.92],
    [-0.16, 0.93, 1],
    [0.16, 0.93, 1],
    [0.22, 0.85, 0.92],
    [0.2, 0.22, 0.2],
  ];
  addRoundedBox(model, {
    size: [0.48, 0.7, 0.17],
    position: [0, 0, 0.05],
    radius: 0.07,
    material: asPrimary(FINISHES.red),
  });
  addCylinder(model, {
    radius: 0.16,
    height: 0.17,
    position: [0, -0.04, 0.21],
    bevel: 0.04,
    material: FINISHES.black,
  });
  addRoundedBox(model, {
    size: [0.36, 0.42, 0.3],
    position: [0, 0.52, 0.1],
    radius: 0.07,
    material: FINISHES.charcoal,
  });
  addTube(model, { path: handle, radius: 0.014, material: FINISHES.steel });
  mirrorXY(model, () => addWheel(model, { radius: 0.1, width: 0.05, position: [0.26, 0.24, 0] }));
}

export const gardenTools: ModelFamily = {
  kind: 'garden-tool',
  category: 'garden',
  traits: { ...TRAITS.solidObject, groundFit: 'tilted' },
  name: { en: 'Garden tools', es: 'Herramientas de jardín' },
  keywords: ['gardening', 'jardinería'],
  variants: [
    { id: 'wheelbarrow', name: { en: 'Wheelbarrow', es: 'Carretilla' }, price: 90, build: buildWheelbarrow },
    { id: 'lawn-mower', name: { en: 'Lawn mower', es: 'Cortacésped' }, price: 380, build: buildLawnMower },
  ],
};
