import {
  addBox,
  addCylinder,
  addLathe,
  addSideProfile,
  addSphere,
  addSurface,
  addTube,
  asPrimary,
  createArc,
  createFinish,
  FINISHES,
  getPolarPoint,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addBookStack } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addPedestal } from '../parts/legs';
import { createFrontPath } from '../parts/outlines';

function buildGlobe(model: Model): void {
  const radius = 0.15;
  const centerHeight = 0.27;
  const continents = [
    { longitude: -100, latitude: 38, size: 0.5 },
    { longitude: -72, latitude: -14, size: 0.4 },
    { longitude: -68, latitude: -38, size: 0.22 },
    { longitude: 0, latitude: 5, size: 0.48 },
    { longitude: 45, latitude: 48, size: 0.62 },
    { longitude: 125, latitude: -25, size: 0.3 },
  ];
  addPedestal(model, {
    radius: 0.1,
    height: centerHeight - radius - 0.015,
    stemRadius: 0.012,
    material: asPrimary(FINISHES.walnut),
  });
  withTransform(model, { position: [0, 0, centerHeight], rotation: [0, 23, 0] }, () => {
    addSphere(model, { radius, segments: 20, material: createFinish('#5E9CC0') });
    addTube(model, {
      path: createFrontPath(
        createArc({ radius: radius + 0.014, startAngle: -95, endAngle: 95, segments: 12 }),
      ),
      radius: 0.007,
      material: FINISHES.brass,
    });
    for (const { longitude, latitude, size } of continents) {
      const coastRadii = Array.from({ length: 10 }, () => size * model.random(0.65, 1.1));
      const getPoint = (u: number, v: number): Vec3 => {
        const polarAngle = v * coastRadii[Math.round(u * coastRadii.length) % coastRadii.length];
        return [
          ...getPolarPoint((radius + 0.002) * Math.sin(polarAngle), 360 * u),
          (radius + 0.002) * Math.cos(polarAngle),
        ];
      };
      addSurface(model, {
        segments: [coastRadii.length, 3],
        getPoint,
        rotation: [0, 90 - latitude, longitude],
        material: INDOOR_FINISHES.cane,
      });
    }
  });
}

function buildKnotSculpture(model: Model): void {
  const plinthHeight = 0.95;
  const knotScale = 0.075;
  const trefoil = spaceEvenly(37, 0, 2 * Math.PI).map((angle): Vec3 => [
    knotScale * (Math.sin(angle) + 2 * Math.sin(2 * angle)),
    knotScale * Math.sin(3 * angle),
    knotScale * (Math.cos(angle) - 2 * Math.cos(2 * angle)),
  ]);
  addBox(model, { size: [0.32, 0.32, plinthHeight], bevel: 0.008, material: asPrimary(FINISHES.charcoal) });
  addTube(model, {
    path: trefoil,
    radius: 0.032,
    segments: 8,
    position: [0, 0, plinthHeight + 3 * knotScale + 0.025],
    material: FINISHES.brass,
  });
}

function buildBust(model: Model): void {
  const material = asPrimary(FINISHES.limestone);
  const chestProfile: Vec2[] = [
    [0, 0.09],
    [0.07, 0.09],
    [0.16, 0.2],
    [0.15, 0.25],
    [0.06, 0.29],
    [0, 0.3],
  ];
  addPedestal(model, { radius: 0.085, height: 0.1, stemRadius: 0.03, material: FINISHES.charcoal });
  // Chest
  addLathe(model, { profile: chestProfile, scale: [1, 0.55, 1], creaseAngle: 70, material });
  // Neck
  addCylinder(model, { radius: 0.038, height: 0.08, segments: 10, position: [0, 0, 0.27], material });
  // Head
  addSphere(model, {
    radius: 0.072,
    segments: 14,
    scale: [0.9, 1, 1.22],
    position: [0, -0.012, 0.4],
    material,
  });
  // Nose
  addSideProfile(model, {
    outline: [
      [0, 0.03],
      [-0.022, -0.015],
      [0, -0.022],
    ],
    width: 0.018,
    position: [0, -0.08, 0.395],
    material,
  });
  // Hair
  addSphere(model, {
    radius: 0.075,
    scale: [0.98, 1, 0.9],
    position: [0, 0.012, 0.435],
    material: FINISHES.sandstone,
  });
  addSphere(model, { radius: 0.038, segments: 8, position: [0, 0.09, 0.44], material: FINISHES.sandstone });
  // Eyes
  mirrorX(model, () =>
    addSphere(model, {
      radius: 0.008,
      segments: 6,
      scale: [1.5, 1, 0.7],
      position: [0.026, -0.074, 0.415],
      material: FINISHES.sandstone,
    }),
  );
}

export const ornaments: ModelFamily = {
  kind: 'ornament',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Ornament', es: 'Adorno' },
  keywords: ['accessory', 'accesorio'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'desk-globe',
      name: { en: 'Globe', es: 'Globo terráqueo' },
      price: 60,
      build: buildGlobe,
    },
    {
      id: 'sculpture-knot',
      name: { en: 'Sculpture on plinth', es: 'Escultura con peana' },
      price: 680,
      mounting: { type: 'floor' },
      keywords: ['art', 'arte'],
      build: buildKnotSculpture,
    },
    {
      id: 'sculpture-bust',
      name: { en: 'Bust', es: 'Busto' },
      price: 140,
      keywords: ['sculpture', 'statue', 'escultura', 'estatua'],
      build: buildBust,
    },
    {
      id: 'book-stack',
      name: { en: 'Stack of books', es: 'Pila de libros' },
      price: 70,
      build: (model) => addBookStack(model, { count: 4, topCoverMaterial: asPrimary(FINISHES.rust) }),
    },
  ],
};
