import { interpolateValue } from '@atrio/engine';
import {
  addBeam,
  addBox,
  addCushion,
  addLathe,
  addRod,
  addSurface,
  addTorus,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  liftOutline,
  mirrorX,
  mirrorY,
  smoothOutline,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addSlats } from '../../construction/carpentry';

function buildAdirondackChair(model: Model): void {
  const paint = asPrimary(FINISHES.teal);
  addSlats(model, {
    size: [0.56, 0.52, 0.025],
    position: [0, -0.08, 0.31],
    rotation: [-13, 0, 0],
    count: 5,
    material: paint,
  });
  withTransform(model, { position: [0, 0.16, 0.22], rotation: [-22, 0, 0] }, () => {
    for (const x of getCellCenters(5, 0.55))
      addBox(model, {
        size: [0.1, 0.025, 0.82 - 3 * x * x],
        position: [x, 0, 0],
        rotation: [0, x * 12, 0],
        bevel: 0.01,
        material: paint,
      });
    addBox(model, { size: [0.72, 0.04, 0.06], position: [0, 0.03, 0.31], material: paint });
  });
  mirrorX(model, () => {
    addBeam(model, {
      start: [0.27, -0.33, 0.32],
      end: [0.27, 0.52, 0.05],
      width: 0.03,
      height: 0.1,
      material: paint,
    });
    addBox(model, { size: [0.03, 0.1, 0.53], position: [0.3, -0.3, 0], material: paint });
    addBox(model, { size: [0.14, 0.74, 0.025], position: [0.33, -0.03, 0.53], bevel: 0.01, material: paint });
  });
}

function buildBistroChair(model: Model): void {
  const halfWidth = 0.2;
  const paint = asPrimary(FINISHES.sage);
  addSlats(model, {
    size: [2 * halfWidth, 0.36, 0.018],
    position: [0, -0.02, 0.45],
    count: 5,
    material: paint,
  });
  addSlats(model, {
    size: [2 * halfWidth, 0.18, 0.015],
    position: [0, 0.21, 0.75],
    rotation: [80, 0, 0],
    count: 2,
    coverage: 0.75,
    material: paint,
  });
  mirrorX(model, () => {
    addTube(model, {
      path: [
        [halfWidth, -0.22, 0],
        [halfWidth, 0.16, 0.45],
        [halfWidth, 0.23, 0.84],
      ],
      radius: 0.012,
      material: paint,
    });
    addTube(model, {
      path: [
        [halfWidth, 0.22, 0],
        [halfWidth, -0.19, 0.445],
        [halfWidth, 0.16, 0.445],
      ],
      radius: 0.012,
      material: paint,
    });
  });
  mirrorY(model, () =>
    addRod(model, {
      start: [-halfWidth, 0.15, 0.08],
      end: [halfWidth, 0.15, 0.08],
      radius: 0.008,
      material: paint,
    }),
  );
}

function buildDeckChair(model: Model): void {
  const halfWidth = 0.29;
  const stripeCount = 7;
  const rail = { width: 0.025, height: 0.045, material: FINISHES.oak };
  const getSlingPoint = (x: number, ratio: number): Vec3 => [
    x,
    interpolateValue(-0.48, 0.45, ratio),
    interpolateValue(0.37, 0.9, ratio) - 0.26 * Math.sin(Math.PI * ratio),
  ];
  mirrorX(model, () => {
    addBeam(model, { ...rail, start: [halfWidth, -0.45, 0.02], end: getSlingPoint(halfWidth, 1) });
    addBeam(model, {
      ...rail,
      start: [halfWidth - 0.025, 0.58, 0.02],
      end: getSlingPoint(halfWidth - 0.025, 0),
    });
    addBeam(model, { ...rail, start: [halfWidth + 0.025, 0.48, 0.05], end: [halfWidth + 0.025, 0.2, 0.66] });
  });
  for (const ratio of [0, 1])
    addRod(model, {
      start: getSlingPoint(-halfWidth, ratio),
      end: getSlingPoint(halfWidth, ratio),
      radius: 0.018,
      material: FINISHES.oak,
    });
  getCellCenters(stripeCount, 0.49).forEach((x, index) =>
    addSurface(model, {
      segments: [1, 8],
      getPoint: (u, v) => getSlingPoint(x + (u - 0.5) * 0.07, v),
      material: index % 2 === 0 ? asPrimary(FINISHES.blue) : FINISHES.white,
    }),
  );
}

function buildHangingChair(model: Model): void {
  const shellBottom = 0.42;
  const shell = smoothOutline(
    [
      [0, 0],
      [0.36, 0.1],
      [0.5, 0.45],
      [0.38, 0.95],
      [0, 1.25],
    ],
    2,
  );
  const wicker = { ...asPrimary(FINISHES.rattan), vertexVariation: 0.2 };
  addTorus(model, {
    radius: 0.52,
    tubeRadius: 0.028,
    position: [0, 0.08, 0.028],
    material: FINISHES.charcoal,
  });
  addTube(model, {
    path: [
      [0, 0.6, 0.03],
      [0, 0.68, 1.1],
      [0, 0.45, 1.8],
      [0, 0, 1.95],
    ],
    radius: 0.03,
    subdivisions: 3,
    material: FINISHES.charcoal,
  });
  addRod(model, { start: [0, 0, 1.65], end: [0, 0, 1.95], radius: 0.01, material: FINISHES.charcoal });
  withTransform(model, { position: [0, 0, shellBottom] }, () => {
    for (const angle of spaceEvenly(13, -30, 210))
      addTube(model, {
        path: shell.map(([radius, z]) => [...getPolarPoint(radius, angle), z]),
        radius: 0.016,
        segments: 3,
        material: wicker,
      });
    for (const [radius, z] of shell.slice(3, -1))
      addTube(model, {
        path: liftOutline(createArc({ radius, startAngle: -30, endAngle: 210, segments: 12 }), z),
        radius: 0.014,
        segments: 3,
        material: wicker,
      });
    addLathe(model, { profile: [...shell.slice(0, 4), [0, 0.2]], material: wicker });
    addCushion(model, { size: [0.66, 0.66, 0.16], position: [0, 0, 0.2], material: FINISHES.cream });
    addCushion(model, {
      size: [0.55, 0.55, 0.16],
      position: [0, 0.36, 0.56],
      rotation: [78, 0, 0],
      material: FINISHES.cream,
    });
  });
}

export const gardenChairs: ModelFamily = {
  kind: 'garden-chair',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Garden chairs', es: 'Sillas de jardín' },
  keywords: ['seat', 'outdoor', 'patio', 'asiento', 'exterior', 'terraza'],
  variants: [
    {
      id: 'garden-chair-adirondack',
      name: { en: 'Adirondack chair', es: 'Sillón Adirondack' },
      price: 230,
      build: buildAdirondackChair,
    },
    {
      id: 'garden-chair-folding',
      name: { en: 'Folding garden chair', es: 'Silla plegable de jardín' },
      price: 75,
      build: buildBistroChair,
    },
    {
      id: 'garden-chair-deck',
      name: { en: 'Deck chair', es: 'Hamaca de playa' },
      price: 65,
      build: buildDeckChair,
    },
    {
      id: 'garden-chair-hanging',
      name: { en: 'Hanging garden chair', es: 'Sillón colgante de jardín' },
      price: 390,
      build: buildHangingChair,
    },
  ],
};
