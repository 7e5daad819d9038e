import {
  addBox,
  addFrontProfile,
  addLoft,
  addTube,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
  withTransform,
  type Model,
  type PartOptions,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { createFrontPath } from './outlines';
import { addDecal, addFrontDisc, addVentSlots } from './panels';

const COAT_DEPTH = 0.08;
const COAT_SECTIONS = [
  { width: 0.07, z: 0 },
  { width: 0.13, z: -0.04 },
  { width: 0.3, z: -0.11 },
  { width: 0.25, z: -0.38 },
  { width: 0.36, z: -0.82 },
];

function createCoatSection({ width, z }: { width: number; z: number }, depth: number): Vec3[] {
  return liftOutline(createRectangle({ size: [width, depth], radius: 0.03, segments: 2 }), z);
}

/** Adds a belted coat that hangs from `position`. */
export function addCoat(model: Model, options: PartOptions): void {
  const { material } = options;
  const frontY = -COAT_DEPTH / 2;
  const lapel: Vec2[] = [
    [0.03, -0.015],
    [0.09, -0.07],
    [0.065, -0.1],
    [0.095, -0.125],
    [0, -0.27],
    [0, -0.2],
  ];
  const sleeve: Vec3[] = [
    [0.1, 0, -0.11],
    [0.17, 0, -0.19],
    [0.195, 0, -0.38],
    [0.19, -0.008, -0.58],
  ];
  withTransform(model, options, () => {
    addLoft(model, {
      sections: COAT_SECTIONS.map((section) => createCoatSection(section, COAT_DEPTH)),
      creaseAngle: 70,
      material,
    });
    // Belt and buckle
    addLoft(model, {
      sections: [-0.36, -0.4].map((z) => createCoatSection({ width: 0.27, z }, COAT_DEPTH + 0.008)),
      material: FINISHES.walnut,
    });
    addDecal(model, { size: [0.045, 0.05], position: [0, frontY - 0.004, -0.38], material: FINISHES.brass });
    // Front opening
    addDecal(model, { size: [0.006, 0.42], position: [0, frontY, -0.61], material: FINISHES.walnut });
    mirrorX(model, () => {
      addTube(model, { path: sleeve, radius: 0.042, endRadius: 0.034, subdivisions: 2, material });
      addFrontProfile(model, {
        outline: lapel,
        depth: 0.014,
        position: [0, frontY, 0],
        material: FINISHES.cream,
      });
      // Pocket and button
      addDecal(model, {
        size: [0.07, 0.012],
        position: [0.075, frontY, -0.53],
        rotation: [0, 30, 0],
        material: FINISHES.walnut,
      });
      addFrontDisc(model, {
        radius: 0.011,
        depth: 0.006,
        position: [0.04, frontY, -0.3],
        material: FINISHES.walnut,
      });
    });
  });
}

/** Adds a straw hat whose brim is centered on `position` and whose crown faces the front. */
export function addHat(model: Model, transform: Transform): void {
  const disc = { segments: 14, material: INDOOR_FINISHES.cane };
  withTransform(model, transform, () => {
    addFrontDisc(model, { ...disc, radius: 0.125, depth: 0.008 });
    addFrontDisc(model, { ...disc, radius: 0.076, depth: 0.028, material: FINISHES.navy });
    addFrontDisc(model, { ...disc, radius: 0.068, depth: 0.07, bevel: 0.018 });
  });
}

/** Adds a striped scarf whose two ends hang from `position`. */
export function addScarf(model: Model, transform: Transform): void {
  const ends = [
    { length: 0.68, tilt: 2, y: 0 },
    { length: 0.55, tilt: -4, y: -0.016 },
  ];
  withTransform(model, transform, () => {
    for (const { length, tilt, y } of ends)
      withTransform(model, { position: [0, y, 0], rotation: [0, tilt, 0] }, () => {
        addBox(model, { size: [0.07, 0.016, length], position: [0, 0, -length], material: FINISHES.mustard });
        addVentSlots(model, {
          size: [0.07, 0.12],
          count: 3,
          position: [0, -0.008, 0.08 - length],
          material: FINISHES.white,
        });
      });
  });
}

/** Adds a bag whose strap hangs from `position`. */
export function addShoulderBag(model: Model, transform: Transform): void {
  const [width, depth, height] = [0.22, 0.06, 0.19];
  const top = -0.36;
  const strap = createFrontPath([
    [-0.09, top],
    [-0.012, 0],
    [0.012, 0],
    [0.09, top],
  ]);
  withTransform(model, transform, () => {
    addTube(model, { path: strap, radius: 0.007, segments: 4, material: FINISHES.leather });
    addBox(model, {
      size: [width, depth, height],
      position: [0, 0, top - height],
      bevel: 0.018,
      material: FINISHES.teal,
    });
    // Flap and clasp
    addDecal(model, {
      size: [width - 0.02, 0.1],
      radius: 0.025,
      position: [0, -depth / 2, top - 0.055],
      material: FINISHES.leather,
    });
    addFrontDisc(model, {
      radius: 0.013,
      depth: 0.008,
      position: [0, -depth / 2, top - 0.095],
      material: FINISHES.brass,
    });
  });
}
