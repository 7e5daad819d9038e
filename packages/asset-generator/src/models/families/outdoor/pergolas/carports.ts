import {
  addBeam,
  addBox,
  addRod,
  addSurface,
  addTube,
  asPrimary,
  FINISHES,
  mirrorX,
  mirrorY,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addGableRoof } from '../../construction/roofing';

const LENGTH = 5.4;
const CLEARANCE = 2.3;

function buildTimberCarport(model: Model): void {
  const width = 3.2;
  const rise = 0.95;
  const timber = asPrimary(FINISHES.oak);
  for (const y of spaceEvenly(3, -LENGTH / 2, LENGTH / 2)) {
    addBox(model, { size: [width, 0.12, 0.16], position: [0, y, CLEARANCE - 0.08], material: timber });
    addBox(model, { size: [0.1, 0.1, rise - 0.05], position: [0, y, CLEARANCE], material: timber });
    mirrorX(model, () => {
      addBox(model, { size: [0.15, 0.15, CLEARANCE + 0.1], position: [width / 2, y, 0], material: timber });
      addBeam(model, {
        start: [width / 2, y, CLEARANCE - 0.55],
        end: [width / 2 - 0.5, y, CLEARANCE],
        width: 0.08,
        material: timber,
      });
    });
  }
  addGableRoof(model, {
    size: [width + 0.6, LENGTH + 0.5, rise],
    position: [0, 0, CLEARANCE],
    courseCount: 7,
    material: FINISHES.terracotta,
  });
}

function buildCantileverCarport(model: Model): void {
  const aluminum = asPrimary(FINISHES.charcoal);
  const getRoofPoint = (u: number, y: number): Vec3 => [u * 3 - 1.5, y, CLEARANCE + 0.5 * Math.sin(u * 2)];
  for (const y of spaceEvenly(7, -LENGTH / 2, LENGTH / 2))
    addTube(model, {
      path: spaceEvenly(7, 0, 1).map((u) => getRoofPoint(u, y)),
      radius: 0.035,
      segments: 4,
      material: aluminum,
    });
  for (const u of [0, 0.5, 1])
    addRod(model, {
      start: getRoofPoint(u, -LENGTH / 2),
      end: getRoofPoint(u, LENGTH / 2),
      radius: 0.05,
      material: aluminum,
    });
  mirrorY(model, () => {
    addBeam(model, {
      start: [-1.5, LENGTH / 3, 0],
      end: getRoofPoint(0, LENGTH / 3),
      width: 0.18,
      height: 0.12,
      material: aluminum,
    });
    addBeam(model, {
      start: [-1.5, LENGTH / 3, 1.7],
      end: getRoofPoint(0.5, LENGTH / 3),
      width: 0.08,
      material: aluminum,
    });
  });
  addSurface(model, {
    segments: [6, 1],
    getPoint: (u, v) => getRoofPoint(u, (v - 0.5) * LENGTH),
    material: FINISHES.glass,
  });
}

export const carports: ModelFamily = {
  kind: 'carport',
  category: 'pergolas',
  traits: { ...TRAITS.passableObject, groundFit: 'footed' },
  name: { en: 'Carports', es: 'Cocheras abiertas' },
  keywords: ['garage', 'parking', 'garaje', 'marquesina'],
  variants: [
    {
      id: 'carport-timber',
      name: { en: 'Timber carport', es: 'Cochera de madera' },
      price: 5200,
      build: buildTimberCarport,
    },
    {
      id: 'carport-cantilever',
      name: { en: 'Cantilever carport', es: 'Marquesina para coche' },
      price: 3600,
      build: buildCantileverCarport,
    },
  ],
};
