import {
  addBox,
  addCylinder,
  addPrism,
  addRoundedBox,
  addSphere,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrontRing } from '../parts/panels';

function buildPedalBin(model: Model): void {
  const radius = 0.15;
  const height = 0.58;
  // Base
  addCylinder(model, { radius: radius + 0.004, height: 0.04, segments: 20, material: FINISHES.black });
  // Body
  addCylinder(model, {
    radius,
    height: height - 0.04,
    segments: 20,
    position: [0, 0, 0.04],
    material: asPrimary(FINISHES.steel),
  });
  // Lid
  addCylinder(model, {
    radius: radius + 0.004,
    height: 0.02,
    segments: 20,
    position: [0, 0, height],
    material: FINISHES.black,
  });
  addSphere(model, {
    radius,
    segments: 20,
    scale: [1, 1, 0.3],
    position: [0, 0, height + 0.02],
    material: asPrimary(FINISHES.steel),
  });
  // Pedal
  addBox(model, {
    size: [0.1, 0.07, 0.015],
    position: [0, -radius - 0.02, 0.02],
    rotation: [-10, 0, 0],
    bevel: 0.005,
    material: FINISHES.black,
  });
}

function buildRecyclingBins(model: Model): void {
  const binWidth = 0.27;
  const depth = 0.34;
  const height = 0.52;
  const lidFinishes = [FINISHES.blue, FINISHES.mustard, FINISHES.green];
  const outline = createRectangle({ size: [binWidth - 0.015, depth], radius: 0.03 });
  getCellCenters(3, 3 * binWidth).forEach((x, index) =>
    withTransform(model, { position: [x, 0, 0] }, () => {
      // Body
      addPrism(model, { outline, height, material: asPrimary(INDOOR_FINISHES.stone) });
      // Lid
      addRoundedBox(model, {
        size: [binWidth - 0.005, depth + 0.015, 0.06],
        position: [0, 0, height - 0.01],
        radius: 0.02,
        material: lidFinishes[index],
      });
      // Recycling mark
      addFrontRing(model, {
        radius: 0.05,
        tubeRadius: 0.009,
        segments: 3,
        position: [0, -depth / 2, 0.32],
        material: lidFinishes[index],
      });
      // Pedal
      addBox(model, {
        size: [0.1, 0.05, 0.014],
        position: [0, -depth / 2 - 0.02, 0.02],
        material: FINISHES.black,
      });
    }),
  );
}

export const wasteBins: ModelFamily = {
  kind: 'waste-bin',
  category: 'kitchen',
  traits: TRAITS.solidObject,
  name: { en: 'Waste bin', es: 'Cubo de basura' },
  keywords: ['trash can', 'garbage', 'rubbish', 'papelera', 'basurero'],
  variants: [
    {
      id: 'pedal-bin',
      name: { en: 'Pedal bin', es: 'Cubo de pedal' },
      price: 60,
      build: buildPedalBin,
    },
    {
      id: 'kitchen-recycling-bins',
      name: { en: 'Sorting bins', es: 'Cubos de reciclaje' },
      price: 85,
      keywords: ['recycling'],
      build: buildRecyclingBins,
    },
  ],
};
