import {
  addBox,
  addCylinder,
  addFrontProfile,
  addPrism,
  addRod,
  addTorus,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  getPolarPoint,
  mirrorX,
  mirrorY,
  repeatRadially,
  smoothOutline,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';

function buildSeesaw(model: Model): void {
  const pivotHeight = 0.48;
  mirrorY(model, () =>
    addTube(model, {
      path: [
        [-0.35, 0.16, 0.02],
        [0, 0.13, pivotHeight],
        [0.35, 0.16, 0.02],
      ],
      radius: 0.035,
      subdivisions: 4,
      material: FINISHES.blue,
    }),
  );
  withTransform(model, { position: [0, 0, pivotHeight], rotation: [0, 13, 0] }, () => {
    addBox(model, { size: [2.6, 0.22, 0.06], bevel: 0.02, material: asPrimary(FINISHES.mustard) });
    mirrorX(model, () => {
      addBox(model, {
        size: [0.38, 0.3, 0.04],
        position: [1.12, 0, 0.06],
        bevel: 0.018,
        material: FINISHES.red,
      });
      addTorus(model, {
        radius: 0.12,
        tubeRadius: 0.018,
        position: [0.82, 0, 0.17],
        rotation: [0, 90, 0],
        segments: 10,
        material: FINISHES.blue,
      });
    });
  });
}

function buildSpringRider(model: Model): void {
  const springTop = 0.42;
  const horseSide: Vec2[] = [
    [-0.36, 0],
    [-0.2, 0.08],
    [0.18, 0.08],
    [0.36, -0.02],
    [0.34, 0.2],
    [0.47, 0.26],
    [0.3, 0.31],
    [0.02, 0.26],
    [-0.14, 0.36],
    [-0.22, 0.58],
    [-0.26, 0.67],
    [-0.32, 0.58],
    [-0.52, 0.44],
    [-0.47, 0.36],
    [-0.35, 0.4],
    [-0.34, 0.2],
    [-0.46, 0.08],
  ];
  const coil = spaceEvenly(33, 0, 1).map((level): Vec3 => [
    ...getPolarPoint(0.09, level * 4 * 360),
    0.03 + level * springTop,
  ]);
  addCylinder(model, { radius: 0.24, height: 0.04, material: FINISHES.charcoal });
  addTube(model, { path: coil, radius: 0.018, segments: 4, material: FINISHES.blue });
  withTransform(model, { position: [0, 0, springTop - 0.08] }, () => {
    addFrontProfile(model, {
      outline: smoothOutline(horseSide, 2, true),
      depth: 0.1,
      material: asPrimary(FINISHES.red),
    });
    addBox(model, {
      size: [0.28, 0.26, 0.05],
      position: [0.08, 0, 0.26],
      bevel: 0.02,
      material: FINISHES.mustard,
    });
    for (const z of [0.12, 0.42])
      addRod(model, {
        start: [-0.24, -0.18, z],
        end: [-0.24, 0.18, z],
        radius: 0.018,
        material: FINISHES.mustard,
      });
    addRod(model, {
      start: [-0.34, -0.056, 0.5],
      end: [-0.34, 0.056, 0.5],
      radius: 0.018,
      material: FINISHES.black,
    });
  });
}

function buildRoundabout(model: Model): void {
  const radius = 0.95;
  const sectorFinishes = [FINISHES.red, FINISHES.mustard, FINISHES.blue];
  addCylinder(model, { radius: 0.09, height: 0.85, segments: 10, material: asPrimary(FINISHES.gray) });
  repeatRadially(model, 6, (index) => {
    addPrism(model, {
      outline: [[0, 0], ...createArc({ radius, startAngle: 0, endAngle: 60, segments: 4 })],
      height: 0.08,
      position: [0, 0, 0.08],
      material: sectorFinishes[index % sectorFinishes.length],
    });
    addTube(model, {
      path: [
        [0, 0, 0.78],
        [radius - 0.25, 0, 0.78],
        [radius - 0.1, 0, 0.62],
        [radius - 0.1, 0, 0.15],
      ],
      radius: 0.02,
      material: FINISHES.steel,
    });
  });
}

export const rideOnToys: ModelFamily = {
  kind: 'playground-ride',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Playground rides', es: 'Juegos de parque' },
  keywords: ['playground', 'children', 'parque', 'niños'],
  variants: [
    {
      id: 'seesaw',
      name: { en: 'Seesaw', es: 'Balancín' },
      price: 340,
      keywords: ['subibaja'],
      build: buildSeesaw,
    },
    {
      id: 'spring-rider',
      name: { en: 'Spring rider', es: 'Caballito de muelle' },
      price: 590,
      build: buildSpringRider,
    },
    {
      id: 'playground-roundabout',
      name: { en: 'Merry-go-round', es: 'Carrusel giratorio' },
      price: 1900,
      build: buildRoundabout,
    },
  ],
};
