import {
  addBox,
  addFrontProfile,
  addRod,
  addSideProfile,
  addSurface,
  asPrimary,
  createFinish,
  FINISHES,
  getCellCenters,
  mirrorX,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addSlats } from '../../construction/carpentry';
import { addCasement } from '../../construction/panels';
import { addRoofSlope } from '../../construction/roofing';
import { createRingSector } from '../../construction/shapes';
import { addThatch, THATCH } from '../../construction/thatch';
import { addConicalCap } from '../parts/fortification';

const ZINC = createFinish('#8995A0', 'primary');

function buildBarrelRoof(model: Model): void {
  const radius = 3;
  const length = 8;
  const arc = { startAngle: 0, endAngle: 180, segments: 12 };
  addFrontProfile(model, {
    outline: createRingSector({ ...arc, innerRadius: radius - 0.12, outerRadius: radius }),
    depth: length,
    material: ZINC,
  });
  for (const y of spaceEvenly(7, -length / 2, length / 2)) {
    addFrontProfile(model, {
      outline: createRingSector({ ...arc, innerRadius: radius - 0.32, outerRadius: radius + 0.06 }),
      depth: 0.14,
      position: [0, y, 0],
      material: FINISHES.oak,
    });
  }
}

function buildSawtoothRoof(model: Model): void {
  const width = 8;
  const toothDepth = 3;
  const rise = 1.6;
  for (const y of getCellCenters(3, 3 * toothDepth)) {
    withTransform(model, { position: [0, y, 0] }, () => {
      addSideProfile(model, {
        outline: [
          [0, 0],
          [toothDepth, 0],
          [0, rise],
        ],
        width,
        material: FINISHES.brick,
      });
      addRoofSlope(model, {
        size: [toothDepth, width + 0.3, rise],
        rotation: [0, 0, 90],
        courseCount: 4,
        thickness: 0.06,
        material: ZINC,
      });
      for (const x of getCellCenters(4, width - 0.2))
        addCasement(model, { size: [1.85, rise - 0.35], position: [x, -0.02, 0.22] });
    });
  }
}

function buildButterflyRoof(model: Model): void {
  const wingSpan = 4.6;
  const length = 7;
  addBox(model, { size: [0.4, length + 0.5, 0.3], material: FINISHES.charcoal });
  mirrorX(model, () =>
    withTransform(model, { position: [0, 0, 0.05], rotation: [0, -15, 0] }, () => {
      addSlats(model, {
        size: [wingSpan - 0.1, length, 0.2],
        position: [wingSpan / 2, 0, 0],
        count: 8,
        coverage: 0.15,
        material: FINISHES.oak,
      });
      addBox(model, { size: [wingSpan, length, 0.1], position: [wingSpan / 2, 0, 0.2], material: ZINC });
      addSlats(model, {
        size: [wingSpan, length, 0.06],
        position: [wingSpan / 2, 0, 0.3],
        count: 12,
        coverage: 0.1,
        material: FINISHES.slate,
      });
    }),
  );
}

function buildSaddleRoof(model: Model): void {
  const size = 9;
  const rise = 4.5;
  const footingHeight = 0.5;
  const getPoint = (u: number, v: number): Vec3 => [
    (u - 0.5) * size,
    (v - 0.5) * size,
    footingHeight + rise * (u * v + (1 - u) * (1 - v)),
  ];
  addSurface(model, { segments: [10, 10], getPoint, material: asPrimary(FINISHES.cream) });
  for (const ratio of spaceEvenly(6, 0, 1)) {
    addRod(model, {
      start: getPoint(ratio, 0),
      end: getPoint(ratio, 1),
      radius: 0.09,
      segments: 4,
      material: FINISHES.oak,
    });
    addRod(model, {
      start: getPoint(0, ratio),
      end: getPoint(1, ratio),
      radius: 0.09,
      segments: 4,
      material: FINISHES.oak,
    });
  }
  repeatRadially(model, 2, () =>
    addBox(model, {
      size: [1, 1, footingHeight + 0.3],
      position: [size / 2 - 0.2, 0.2 - size / 2, 0],
      bevel: 0.1,
      material: FINISHES.concrete,
    }),
  );
}

export const specialRoofs: ModelFamily = {
  kind: 'special-roof',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Special roofs', es: 'Cubiertas singulares' },
  keywords: ['roof', 'tejado', 'techo'],
  variants: [
    {
      id: 'roof-conical',
      name: { en: 'Conical roof', es: 'Cubierta cónica' },
      price: 14000,
      build: (model) => addConicalCap(model, { width: 5, level: 0, material: asPrimary(FINISHES.slate) }),
    },
    {
      id: 'roof-barrel',
      name: { en: 'Barrel roof', es: 'Cubierta de cañón' },
      price: 19000,
      keywords: ['vault', 'bóveda'],
      build: buildBarrelRoof,
    },
    {
      id: 'roof-sawtooth',
      name: { en: 'Sawtooth roof', es: 'Cubierta en diente de sierra' },
      price: 26000,
      build: buildSawtoothRoof,
    },
    {
      id: 'roof-butterfly',
      name: { en: 'Butterfly roof', es: 'Cubierta de mariposa' },
      price: 16000,
      build: buildButterflyRoof,
    },
    {
      id: 'roof-saddle',
      name: { en: 'Saddle roof', es: 'Paraboloide hiperbólico' },
      price: 31000,
      build: buildSaddleRoof,
    },
    {
      id: 'roof-thatched',
      name: { en: 'Round thatched roof', es: 'Cubierta redonda de paja' },
      price: 9800,
      build: (model) => addThatch(model, { radius: 3.6, rise: 3.4, material: asPrimary(THATCH) }),
    },
  ],
};
