import {
  addBox,
  addLoft,
  addSphere,
  asPrimary,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addCasement } from '../../construction/panels';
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

/** Adds the part between `left` and `right` of a fold that sags by `sag` at the center of the blind. */
function addFold(
  model: Model,
  {
    left,
    right,
    top,
    bottom,
    sag,
    material,
  }: { left: number; right: number; top: number; bottom: number; sag: number; material: Finish },
): void {
  const profile: Vec2[] = [
    [-0.014, top],
    [-0.034, bottom + 0.11],
    [-0.06, bottom + 0.035],
    [-0.05, bottom],
    [-0.012, bottom + 0.02],
    [-0.008, top],
  ];
  const sections = spaceEvenly(Math.ceil((right - left) / 0.14) + 1, left, right).map((x) => {
    const drop = sag * (1 - ((2 * x) / WIDTH) ** 2);
    return profile.map(([y, z]): Vec3 => [x, y, z === top ? z : z - drop]);
  });
  addLoft(model, { sections, creaseAngle: 75, material });
}

function buildRomanBlind(model: Model): void {
  const height = 0.9;
  const cloth = asPrimary(FINISHES.sage);
  const stripes = [
    { left: 0, right: 0.4, material: cloth },
    { left: 0.4, right: 0.49, material: FINISHES.cream },
    { left: 0.49, right: WIDTH / 2, material: cloth },
  ];
  const folds = [
    { top: height, bottom: 0.6, sag: 0.02 },
    { top: 0.66, bottom: 0.38, sag: 0.045 },
    { top: 0.44, bottom: 0.23, sag: 0.075 },
    { top: 0.3, bottom: 0.11, sag: 0.11 },
  ];
  addHeadRail(model, { height, material: cloth });
  mirrorX(model, () => {
    for (const fold of folds) for (const stripe of stripes) addFold(model, { ...fold, ...stripe });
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
  traits: TRAITS.passableObject,
  name: { en: 'Blind', es: 'Estor' },
  keywords: ['shade', 'window', 'persiana', 'ventana'],
  mounting: { type: 'wall', elevation: 1.1 },
  thumbnail: {
    addContext: (model) => addCasement(model, { size: [WIDTH - 0.04, 1.3], position: [0, 0.08, -0.45] }),
  },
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
      footprint: { w: 1.2441, d: 0.0921, h: 0.9551 },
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
