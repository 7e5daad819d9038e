import {
  addBox,
  addRoundedBox,
  asPrimary,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addPedestal } from '../parts/legs';
import { addDecal, addFrontDisc, addFrontRing, addRail, addVentSlots } from '../parts/panels';

function buildProjector(model: Model): void {
  const bodyHeight = 0.11;
  const frontY = -0.135;
  const mountHeight = 0.2;
  // Case
  addRoundedBox(model, {
    size: [0.36, 0.27, bodyHeight],
    radius: 0.025,
    material: asPrimary(FINISHES.white),
  });
  addPedestal(model, {
    radius: 0.08,
    height: mountHeight,
    stemRadius: 0.018,
    position: [0, 0, bodyHeight + mountHeight],
    rotation: [180, 0, 0],
    material: FINISHES.charcoal,
  });
  // Lens
  addFrontDisc(model, {
    radius: 0.045,
    depth: 0.035,
    position: [0.08, frontY, bodyHeight / 2],
    material: FINISHES.charcoal,
  });
  addFrontDisc(model, {
    radius: 0.033,
    depth: 0.038,
    segments: 16,
    position: [0.08, frontY, bodyHeight / 2],
    material: INDOOR_FINISHES.display,
  });
  // Vents
  addVentSlots(model, {
    size: [0.14, 0.06],
    count: 5,
    position: [-0.07, frontY, bodyHeight / 2],
    material: FINISHES.charcoal,
  });
}

function buildProjectionScreen(model: Model): void {
  const width = 2.2;
  const height = 1.35;
  // Cassette
  addRoundedBox(model, {
    size: [width + 0.14, 0.09, 0.09],
    position: [0, 0, height],
    radius: 0.025,
    material: asPrimary(FINISHES.gray),
  });
  // Border
  addBox(model, { size: [width, 0.008, height], material: FINISHES.black });
  // Screen
  addDecal(model, {
    size: [width - 0.1, height - 0.16],
    position: [0, -0.004, height / 2 - 0.02],
    material: INDOOR_FINISHES.paper,
  });
  // Bottom bar and pull ring
  addRail(model, { length: width + 0.05, radius: 0.016, material: asPrimary(FINISHES.gray) });
  addFrontRing(model, {
    radius: 0.035,
    tubeRadius: 0.007,
    segments: 10,
    position: [0, 0, -0.05],
    material: FINISHES.black,
  });
}

export const projectors: ModelFamily = {
  kind: 'projector',
  category: 'appliances',
  traits: TRAITS.solidObject,
  name: { en: 'Projector', es: 'Proyector' },
  keywords: ['home cinema', 'theater', 'cine'],
  variants: [
    {
      id: 'projector',
      name: { en: 'Ceiling projector', es: 'Proyector de techo' },
      price: 720,
      mounting: { type: 'ceiling' },
      build: buildProjector,
    },
    {
      id: 'projection-screen',
      name: { en: 'Projection screen', es: 'Pantalla de proyección' },
      price: 180,
      mounting: { type: 'wall', elevation: 0.85 },
      build: buildProjectionScreen,
    },
  ],
};
