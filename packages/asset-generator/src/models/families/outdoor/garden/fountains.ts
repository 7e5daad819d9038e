import { interpolatePoint, interpolateValue } from '@atrio/engine';
import {
  addFrontProfile,
  addLathe,
  addPrism,
  addSphere,
  addTube,
  asPrimary,
  createArc,
  createCircle,
  createFinish,
  FINISHES,
  offsetOutline,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { createArchBand, createArchCurve } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addRegion } from '../../construction/regions';
import { addFinial } from '../../construction/roofing';
import { addCoping, addLining } from '../pools/parts/basin';

const STONE = asPrimary(FINISHES.limestone);
const SPRAY = createFinish('#A9DDF0', 'water');

/** Adds a pedestal from `base` that carries a bowl of water with its rim at `top`. */
function addBowl(model: Model, { radius, base, top }: { radius: number; base: number; top: number }): void {
  const underside = top - radius * 0.35;
  const pedestal: Vec2[] = [
    [radius * 0.5, base],
    [radius * 0.18, interpolateValue(base, underside, 0.2)],
    [radius * 0.27, interpolateValue(base, underside, 0.45)],
    [radius * 0.14, underside],
  ];
  const bowl: Vec2[] = [
    [radius * 0.75, top - radius * 0.2],
    [radius, top],
    [radius * 0.9, top],
    [0, top - radius * 0.2],
  ];
  addLathe(model, { profile: [...pedestal, ...bowl], creaseAngle: 60, material: STONE });
  addRegion(model, {
    region: createCircle({ radius: radius * 0.88, segments: 16 }),
    position: [0, 0, top - radius * 0.02],
    material: FINISHES.water,
  });
}

function addRaisedBasin(model: Model, outline: Vec2[]): void {
  const height = 0.4;
  addPrism(model, {
    outline: offsetOutline(outline, 0.16),
    holes: [offsetOutline(outline, 0.03)],
    height,
    material: STONE,
  });
  addCoping(model, { outline, width: 0.22, level: height, material: STONE });
  addLining(model, { outline, floor: 0.08, waterLevel: height - 0.06, top: height });
}

/** Adds a parabolic stream in the xz plane between two [x, z] points. */
function addJet(model: Model, { start, end, rise }: { start: Vec2; end: Vec2; rise: number }): void {
  const path = spaceEvenly(7, 0, 1).map((ratio): Vec3 => {
    const [x, z] = interpolatePoint(start, end, ratio);
    return [x, 0, z + 4 * rise * ratio * (1 - ratio)];
  });
  addTube(model, { path, radius: 0.018, endRadius: 0.035, segments: 4, material: SPRAY });
}

function buildTieredFountain(model: Model): void {
  addRaisedBasin(model, createCircle({ radius: 1.3, segments: 8 }));
  addBowl(model, { radius: 0.75, base: 0.08, top: 1.2 });
  addBowl(model, { radius: 0.42, base: 1.05, top: 1.85 });
  addFinial(model, { height: 0.5, position: [0, 0, 1.8], material: STONE });
  repeatRadially(model, 6, () => addJet(model, { start: [0.74, 1.2], end: [1.05, 0.34], rise: 0.22 }));
}

function buildPlazaFountain(model: Model): void {
  const radius = 2.8;
  addRaisedBasin(model, createCircle({ radius }));
  addBowl(model, { radius: 0.9, base: 0.08, top: 1.1 });
  addLathe(model, {
    profile: [
      [0.06, 1],
      [0.1, 2.4],
      [0.26, 2.7],
      [0, 3],
    ],
    segments: 8,
    creaseAngle: 90,
    material: SPRAY,
  });
  repeatRadially(model, 12, () => addJet(model, { start: [radius, 0.4], end: [1.1, 0.34], rise: 1.1 }));
}

function buildWallFountain(model: Model): void {
  const panel: Arch = { shape: 'round', span: 0.85, springHeight: 1.15 };
  addFrontProfile(model, {
    outline: createArchCurve(panel),
    depth: 0.12,
    position: [0, 0.14, 0],
    material: FINISHES.teal,
  });
  addFrontProfile(model, {
    outline: createArchBand(panel, 0.16),
    depth: 0.22,
    position: [0, 0.12, 0],
    material: STONE,
  });
  addRaisedBasin(model, createArc({ radius: 0.5, startAngle: 180, endAngle: 360 }));
  addSphere(model, { radius: 0.11, position: [0, 0.07, 1.15], segments: 8, material: FINISHES.mustard });
  withTransform(model, { rotation: [0, 0, -90] }, () =>
    addJet(model, { start: [0, 1.13], end: [0.3, 0.34], rise: 0.2 }),
  );
}

export const fountains: ModelFamily = {
  kind: 'fountain',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Fountains', es: 'Fuentes' },
  keywords: ['water feature', 'agua', 'surtidor'],
  variants: [
    {
      id: 'fountain-tiered',
      name: { en: 'Tiered fountain', es: 'Fuente de dos tazas' },
      price: 3200,
      build: buildTieredFountain,
    },
    {
      id: 'fountain-plaza',
      name: { en: 'Plaza fountain', es: 'Fuente de plaza' },
      price: 18000,
      build: buildPlazaFountain,
    },
    {
      id: 'fountain-wall',
      name: { en: 'Wall fountain', es: 'Fuente de pared' },
      price: 980,
      snapsToWall: true,
      build: buildWallFountain,
    },
    {
      id: 'bird-bath',
      name: { en: 'Bird bath', es: 'Bebedero de pájaros' },
      price: 120,
      build: (model) => addBowl(model, { radius: 0.33, base: 0, top: 0.75 }),
    },
  ],
};
