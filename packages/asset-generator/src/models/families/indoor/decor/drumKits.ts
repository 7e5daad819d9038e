import {
  addCylinder,
  addLathe,
  addRod,
  asPrimary,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Transform,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRadialLegs } from '../parts/legs';
import { addRoundPad } from '../parts/upholstery';

function addDrum(model: Model, options: Transform & { radius: number; height: number }): void {
  const { radius, height } = options;
  withTransform(model, options, () => {
    addCylinder(model, { radius, height, material: asPrimary(FINISHES.teal) });
    addCylinder(model, {
      radius: radius - 0.01,
      height: height + 0.012,
      position: [0, 0, -0.006],
      material: INDOOR_FINISHES.paper,
    });
    for (const z of [-0.008, height - 0.017])
      addLathe(model, {
        profile: [
          [radius + 0.006, z],
          [radius + 0.006, z + 0.025],
          [radius - 0.01, z + 0.025],
        ],
        material: FINISHES.steel,
      });
  });
}

function addDrumStand(model: Model, [x, y, height]: Vec3): void {
  addRadialLegs(model, {
    count: 3,
    height: 0.24,
    topRadius: 0,
    footRadius: 0.2,
    thickness: 0.018,
    position: [x, y, 0],
    material: FINISHES.steel,
  });
  addRod(model, { start: [x, y, 0.2], end: [x, y, height], radius: 0.01, material: FINISHES.steel });
}

function buildDrumKit(model: Model): void {
  const bassRadius = 0.28;
  const snarePosition: Vec3 = [0.48, 0.35, 0.52];
  const cymbalPositions: Vec3[] = [
    [0.78, 0.15, 0.92],
    [-0.62, -0.08, 1.18],
  ];
  addDrum(model, {
    radius: bassRadius,
    height: 0.42,
    position: [0, 0.15, bassRadius + 0.005],
    rotation: [90, 0, 0],
  });
  mirrorX(model, () => {
    addRod(model, {
      start: [0, 0, 2 * bassRadius],
      end: [0.12, 0, 0.7],
      radius: 0.012,
      material: FINISHES.steel,
    });
    addDrum(model, { radius: 0.14, height: 0.18, position: [0.17, 0, 0.64], rotation: [-15, 0, 0] });
  });
  addRadialLegs(model, {
    count: 3,
    height: 0.4,
    topRadius: 0.2,
    footRadius: 0.25,
    thickness: 0.018,
    position: [-0.52, 0.38, 0],
    material: FINISHES.steel,
  });
  addDrum(model, { radius: 0.2, height: 0.36, position: [-0.52, 0.38, 0.24] });
  addDrumStand(model, snarePosition);
  addDrum(model, { radius: 0.18, height: 0.13, position: snarePosition });
  for (const position of cymbalPositions) {
    addDrumStand(model, position);
    addCylinder(model, {
      radius: 0.21,
      topRadius: 0.02,
      height: 0.025,
      position,
      rotation: [8, 0, 0],
      material: FINISHES.brass,
    });
  }
  addDrumStand(model, [0, 0.75, 0.45]);
  addRoundPad(model, { radius: 0.17, height: 0.08, position: [0, 0.75, 0.45], material: FINISHES.black });
}

export const drumKits: ModelFamily = {
  kind: 'drum-kit',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Drum kit', es: 'Batería' },
  keywords: ['drums', 'music', 'instrument', 'música', 'instrumento', 'tambor'],
  variants: [
    {
      id: 'drum-kit',
      name: { en: 'Drum kit', es: 'Batería' },
      price: 900,
      build: buildDrumKit,
    },
  ],
};
