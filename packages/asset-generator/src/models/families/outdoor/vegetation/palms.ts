import type { Vector3 } from 'three';
import {
  addLoft,
  addSphere,
  createCircle,
  createFinish,
  getPolarPoint,
  liftOutline,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Random, type Vec3 } from '../../../kit';
import { createBark } from './parts/branches';
import { addFrondRosette, createRosette, traceSpine } from './parts/fronds';
import type { Spine } from './parts/fronds';
import { addLeaves, createEvergreen, GOLDEN_ANGLE, UP } from './parts/leaves';
import type { Leaf } from './parts/leaves';

const PALM_BARK = createBark('#8A7254');
const FAN_SEGMENT_COUNT = 15;

/** Adds a ringed trunk that curves towards +x by `lean`, and returns the position of its top. */
function addPalmTrunk(
  model: Model,
  trunk: { height: number; radius: number; lean?: number; ringCount: number },
): Vec3 {
  const { height, radius, lean = 0, ringCount } = trunk;
  const sections = spaceEvenly(ringCount * 2, 0, 1).map((level, index) => {
    const ringRadius = radius * (0.8 + 0.5 * (1 - level) ** 4) * (index % 2 === 0 ? 0.92 : 1.06);
    return liftOutline(
      createCircle({ radius: ringRadius, center: [lean * level ** 0.5 * level, 0], segments: 7 }),
      height * level,
    );
  });
  addLoft(model, { sections, creaseAngle: 60, material: PALM_BARK });
  return [lean, 0, height];
}

/** Returns a palmate leaf: a stalk along `spine` that ends in a pleated fan. */
function createFanLeaf(random: Random, spine: Spine, fanRadius: number): Leaf[] {
  const [base, , { position, tangent, side, normal }] = traceSpine(spine, 2);
  const brightness = random(0.75, 1.2);
  const getFanPoint = (radius: number, angle: number): Vector3 => {
    const [along, across] = getPolarPoint(radius, angle);
    return position
      .clone()
      .addScaledVector(tangent, along)
      .addScaledVector(side, across)
      .addScaledVector(UP, (-0.25 * radius ** 2) / fanRadius);
  };
  const stalk = [base.position, getFanPoint(fanRadius * 0.04, -90), getFanPoint(fanRadius * 0.04, 90)];
  const segments = spaceEvenly(FAN_SEGMENT_COUNT, -105, 105).map((angle) => [
    position,
    getFanPoint(fanRadius * 0.58, angle - 7.5),
    getFanPoint(fanRadius, angle),
    getFanPoint(fanRadius * 0.58, angle + 7.5),
  ]);
  return [stalk, ...segments].map((points, index) => ({
    points,
    normal,
    brightness: brightness * (index % 2 === 0 ? 0.85 : 1.1),
  }));
}

function addFanCrown(model: Model, crown: { origin: Vec3; count: number; fanRadius: number }): void {
  const spines = createRosette(model.random, {
    ...crown,
    minElevation: -35,
    droop: 40,
    length: crown.fanRadius * 1.5,
  });
  addLeaves(
    model,
    spines.flatMap((spine) => createFanLeaf(model.random, spine, crown.fanRadius)),
    createEvergreen('#568A42'),
  );
}

function buildDatePalm(model: Model): void {
  const origin = addPalmTrunk(model, { height: 5.2, radius: 0.46, ringCount: 14 });
  addSphere(model, {
    radius: 0.58,
    position: [0, 0, origin[2] - 0.4],
    scale: [1, 1, 1.25],
    segments: 8,
    material: createBark('#93703C'),
  });
  addFrondRosette(model, {
    origin,
    count: 60,
    minElevation: -12,
    droop: 55,
    length: 3.7,
    leaflets: { pairCount: 24, length: 0.52, lift: 0.3 },
    material: createEvergreen('#4F8236'),
  });
}

function buildCoconutPalm(model: Model): void {
  const origin = addPalmTrunk(model, { height: 8, radius: 0.2, lean: 1.7, ringCount: 18 });
  addFrondRosette(model, {
    origin,
    count: 24,
    minElevation: -5,
    droop: 80,
    length: 3.8,
    leaflets: { pairCount: 28, length: 0.8, lift: -0.6 },
    material: createEvergreen('#62983A'),
  });
  withTransform(model, { position: origin }, () =>
    repeatRadially(model, 6, () =>
      addSphere(model, {
        radius: 0.16,
        position: [0.27, 0, model.random(-0.45, -0.2)],
        segments: 6,
        material: createFinish('#7C7A30'),
      }),
    ),
  );
}

function buildFanPalm(model: Model): void {
  const origin = addPalmTrunk(model, { height: 10, radius: 0.26, ringCount: 18 });
  addFanCrown(model, { origin, count: 38, fanRadius: 0.95 });
  const deadLeaves = spaceEvenly(14, 0, 0.7).flatMap((drop, index) =>
    createFanLeaf(
      model.random,
      {
        origin: [0, 0, origin[2] - drop],
        azimuth: index * GOLDEN_ANGLE,
        elevation: -50,
        droop: 30,
        length: 0.8,
      },
      0.7,
    ),
  );
  addLeaves(model, deadLeaves, createEvergreen('#A58A58'));
}

function buildDwarfFanPalm(model: Model): void {
  const stemHeights = [1.7, 1.15, 0.8];
  repeatRadially(model, stemHeights.length, (index) => {
    const origin = addPalmTrunk(model, {
      height: stemHeights[index],
      radius: 0.12,
      lean: 0.35 + index * 0.2,
      ringCount: 6,
    });
    addFanCrown(model, { origin, count: 20, fanRadius: 0.36 });
  });
}

function buildSagoPalm(model: Model): void {
  const origin = addPalmTrunk(model, { height: 0.6, radius: 0.19, ringCount: 6 });
  addFrondRosette(model, {
    origin,
    count: 30,
    minElevation: 10,
    droop: 45,
    length: 1.05,
    leaflets: { pairCount: 22, length: 0.15, lift: 0.3 },
    material: createEvergreen('#387034'),
  });
}

export const palms: ModelFamily = {
  kind: 'palm',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Palms', es: 'Palmeras' },
  keywords: ['palm tree', 'tropical', 'palma', 'árbol'],
  variants: [
    {
      id: 'palm-date',
      name: { en: 'Canary date palm', es: 'Palmera canaria' },
      price: 1400,
      build: buildDatePalm,
    },
    { id: 'palm-coconut', name: { en: 'Coconut palm', es: 'Cocotero' }, price: 750, build: buildCoconutPalm },
    {
      id: 'palm-fan',
      name: { en: 'Mexican fan palm', es: 'Palmera washingtonia' },
      price: 820,
      build: buildFanPalm,
    },
    {
      id: 'palm-dwarf-fan',
      name: { en: 'Dwarf fan palm', es: 'Palmito' },
      price: 190,
      traits: { obstacle: 'stem' },
      build: buildDwarfFanPalm,
    },
    {
      id: 'palm-sago',
      name: { en: 'Sago palm', es: 'Cica' },
      price: 120,
      traits: { obstacle: 'stem' },
      build: buildSagoPalm,
    },
  ],
};
