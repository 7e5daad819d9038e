import {
  addCylinder,
  asPrimary,
  FINISHES,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addDisc, FACEPLATE_THUMBNAIL } from './faceplate';

const VALVE_SPACING = 0.15;

function addAngleValve(model: Model, x: number, capFinish: Finish): void {
  const chrome = asPrimary(FINISHES.steel);
  addDisc(model, { radius: 0.027, center: [x, 0], depth: 0.007, material: chrome });
  addDisc(model, { radius: 0.01, center: [x, 0], depth: 0.055, material: chrome });
  addDisc(model, { radius: 0.017, center: [x, 0], depth: 0.07, material: FINISHES.chrome });
  addDisc(model, { radius: 0.011, center: [x, 0], depth: 0.073, material: capFinish });
  addCylinder(model, {
    radius: 0.008,
    height: 0.04,
    segments: 10,
    position: [x, -0.035, -0.045],
    material: FINISHES.brass,
  });
}

function buildHotAndColdPoint(model: Model): void {
  addAngleValve(model, -VALVE_SPACING / 2, FINISHES.red);
  addAngleValve(model, VALVE_SPACING / 2, FINISHES.blue);
}

function buildDrainPoint(model: Model): void {
  addDisc(model, { radius: 0.04, depth: 0.008, material: asPrimary(FINISHES.white) });
  addDisc(model, { radius: 0.024, depth: 0.04, material: FINISHES.gray });
  addDisc(model, { radius: 0.02, depth: 0.041, material: FINISHES.black });
}

export const waterPoints: ModelFamily = {
  kind: 'water-point',
  category: 'services',
  traits: TRAITS.solidObject,
  name: { en: 'Water point', es: 'Toma de agua' },
  keywords: ['plumbing', 'supply', 'valve', 'fontanería', 'plomería', 'llave de paso'],
  mounting: { type: 'wall', elevation: 0.5 },
  thumbnail: FACEPLATE_THUMBNAIL,
  variants: [
    {
      id: 'water-point-cold',
      name: { en: 'Cold water point', es: 'Toma de agua fría' },
      price: 110,
      traits: { serviceSymbol: 'coldWater' },
      build: (model) => addAngleValve(model, 0, FINISHES.blue),
    },
    {
      id: 'water-point-mixed',
      name: { en: 'Hot and cold water point', es: 'Toma de agua fría y caliente' },
      price: 190,
      traits: { serviceSymbol: 'hotAndColdWater' },
      build: buildHotAndColdPoint,
    },
    {
      id: 'drain-point',
      name: { en: 'Drain point', es: 'Desagüe' },
      price: 120,
      traits: { serviceSymbol: 'drain' },
      keywords: ['waste pipe'],
      mounting: { type: 'wall', elevation: 0.4 },
      build: buildDrainPoint,
    },
  ],
};
