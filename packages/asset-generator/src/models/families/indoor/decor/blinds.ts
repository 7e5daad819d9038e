import {
  addBox,
  addRoundedBox,
  addSphere,
  asPrimary,
  FINISHES,
  mirrorX,
  spaceEvenly,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addCord } from '../parts/lamps';
import { addRail, addVentSlots } from '../parts/panels';

const WIDTH = 1.2;

function addHeadRail(model: Model, { height, material }: { height: number; material: Finish }): void {
  const cordX = WIDTH / 2 + 0.012;
  addBox(model, { size: [WIDTH + 0.04, 0.06, 0.055], position: [0, 0, height], bevel: 0.012, material });
  addCord(model, { length: 0.75, position: [cordX, -0.02, height], material: FINISHES.gray });
  addSphere(model, {
    radius: 0.014,
    segments: 6,
    scale: [1, 1, 2],
    position: [cordX, -0.02, height - 0.76],
    material,
  });
}

function buildVenetianBlind(model: Model): void {
  const height = 1.1;
  addHeadRail(model, { height, material: asPrimary(FINISHES.oak) });
  for (const z of spaceEvenly(17, 0, height - 0.05))
    addBox(model, {
      size: [WIDTH, 0.05, 0.004],
      position: [0, 0, z],
      rotation: [42, 0, 0],
      material: asPrimary(FINISHES.oak),
    });
  mirrorX(model, () =>
    addBox(model, { size: [0.03, 0.042, height], position: [0.38, 0, 0], material: FINISHES.linen }),
  );
}

function buildRomanBlind(model: Model): void {
  const height = 0.9;
  const foldCount = 4;
  addHeadRail(model, { height, material: asPrimary(FINISHES.sage) });
  addBox(model, {
    size: [WIDTH, 0.012, height - 0.1],
    position: [0, -0.02, 0.1],
    material: asPrimary(FINISHES.sage),
  });
  for (const z of spaceEvenly(foldCount, 0, 0.27))
    addRoundedBox(model, {
      size: [WIDTH, 0.035, 0.16],
      position: [0, -0.05, z],
      rotation: [-16, 0, 0],
      radius: 0.017,
      material: asPrimary(FINISHES.sage),
    });
}

function buildRollerBlind(model: Model): void {
  const height = 1;
  addHeadRail(model, { height, material: FINISHES.gray });
  // Roll
  addRail(model, {
    length: WIDTH,
    radius: 0.05,
    segments: 12,
    position: [0, -0.02, height + 0.02],
    material: asPrimary(FINISHES.slate),
  });
  // Striped cloth
  addBox(model, { size: [WIDTH, 0.004, height], material: INDOOR_FINISHES.paper });
  addVentSlots(model, {
    size: [WIDTH, height],
    count: 7,
    position: [0, -0.002, height / 2],
    material: asPrimary(FINISHES.slate),
  });
  // Bottom bar
  addRail(model, { length: WIDTH + 0.01, radius: 0.016, material: FINISHES.gray });
}

export const blinds: ModelFamily = {
  kind: 'blind',
  category: 'decor',
  name: { en: 'Blind', es: 'Estor' },
  keywords: ['shade', 'window', 'persiana', 'ventana'],
  mounting: { type: 'wall', elevation: 1.1 },
  variants: [
    {
      id: 'blind-venetian',
      name: { en: 'Venetian blind', es: 'Persiana veneciana' },
      price: 85,
      build: buildVenetianBlind,
    },
    {
      id: 'blind-roman',
      name: { en: 'Roman blind', es: 'Estor plegable' },
      price: 75,
      mounting: { type: 'wall', elevation: 1.3 },
      build: buildRomanBlind,
    },
    {
      id: 'blind-roller',
      name: { en: 'Roller blind', es: 'Estor enrollable' },
      price: 55,
      mounting: { type: 'wall', elevation: 1.2 },
      build: buildRollerBlind,
    },
  ],
};
