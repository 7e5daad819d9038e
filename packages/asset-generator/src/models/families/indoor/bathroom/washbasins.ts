import {
  addLathe,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addFoldedStack } from '../parts/contents';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addBasin, addLeverFaucet } from '../parts/plumbing';
import { addRack } from '../parts/tables';

const RIM_HEIGHT = 0.85;

/** Adds a ceramic basin with a faucet deck at its back. `position` is the center of its rim. */
export function addDeckBasin(
  model: Model,
  options: Transform & { size: Vec3; cornerRadius: number; baseScale: number; faucetMaterial: Finish },
): void {
  const { size, cornerRadius, baseScale, faucetMaterial } = options;
  const [width, depth, height] = size;
  const outline = createRectangle({ size: [width, depth], radius: cornerRadius, segments: 4 });
  const opening = createRectangle({
    size: [Math.min(width - 0.07, 0.52), depth - 0.14],
    center: [0, -0.04],
    radius: Math.max(0.06, cornerRadius - 0.04),
    segments: 4,
  });
  withTransform(model, options, () => {
    addBasin(model, {
      outline,
      opening,
      height,
      baseScale,
      position: [0, 0, -height],
      material: FINISHES.ceramic,
    });
    addLeverFaucet(model, { position: [0, depth / 2 - 0.055, 0], material: faucetMaterial });
  });
}

function addDrainTrap(
  model: Model,
  { top, wallY, material }: { top: number; wallY: number; material: Finish },
): void {
  const pipe: Vec2[] = [
    [-0.03, top],
    [-0.03, top - 0.22],
    [0.06, top - 0.22],
    [0.06, top - 0.12],
    [wallY, top - 0.12],
  ];
  addTube(model, { path: createBentPath(createSidePath(pipe), 0.035), radius: 0.018, material });
}

function buildPedestalBasin(model: Model): void {
  const bowlHeight = 0.17;
  const columnProfile: Vec2[] = [
    [0.14, 0],
    [0.13, 0.04],
    [0.09, 0.12],
    [0.08, 0.45],
    [0.12, RIM_HEIGHT - bowlHeight + 0.02],
  ];
  addLathe(model, {
    profile: columnProfile,
    creaseAngle: 70,
    position: [0, 0.03, 0],
    material: asPrimary(FINISHES.ceramic),
  });
  addDeckBasin(model, {
    size: [0.58, 0.46, bowlHeight],
    cornerRadius: 0.17,
    baseScale: 0.7,
    faucetMaterial: FINISHES.steel,
    position: [0, 0, RIM_HEIGHT],
  });
}

function buildWallBasin(model: Model): void {
  const depth = 0.38;
  const bowlHeight = 0.12;
  addDeckBasin(model, {
    size: [0.5, depth, bowlHeight],
    cornerRadius: 0.04,
    baseScale: 0.95,
    faucetMaterial: asPrimary(FINISHES.blackMetal),
  });
  addDrainTrap(model, { top: -bowlHeight, wallY: depth / 2, material: asPrimary(FINISHES.blackMetal) });
}

function buildConsoleBasin(model: Model): void {
  const width = 0.8;
  const depth = 0.48;
  const bowlHeight = 0.13;
  const frameHeight = RIM_HEIGHT - bowlHeight;
  const shelfHeight = 0.2;
  addRack(model, {
    size: [width - 0.03, depth - 0.03, frameHeight],
    shelfHeights: [shelfHeight],
    material: asPrimary(FINISHES.teak),
    postMaterial: FINISHES.brass,
  });
  addDeckBasin(model, {
    size: [width, depth, bowlHeight],
    cornerRadius: 0.025,
    baseScale: 1,
    faucetMaterial: FINISHES.brass,
    position: [0, 0, RIM_HEIGHT],
  });
  addDrainTrap(model, { top: frameHeight, wallY: depth / 2, material: FINISHES.brass });
  addFoldedStack(model, {
    size: [0.3, 0.26],
    materials: [FINISHES.navy, FINISHES.white],
    position: [0.14, -0.04, shelfHeight],
  });
}

export const washbasins: ModelFamily = {
  kind: 'washbasin',
  category: 'bathroom',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Washbasin', es: 'Lavabo' },
  keywords: ['sink', 'basin', 'lavamanos'],
  snapsToWall: true,
  variants: [
    {
      id: 'washbasin-pedestal',
      name: { en: 'Pedestal washbasin', es: 'Lavabo con pedestal' },
      price: 190,
      build: buildPedestalBasin,
    },
    {
      id: 'washbasin-wall',
      name: { en: 'Wall-hung washbasin', es: 'Lavabo suspendido' },
      price: 160,
      mounting: { type: 'wall', elevation: 0.49 },
      build: buildWallBasin,
    },
    {
      id: 'washbasin-console',
      name: { en: 'Console washbasin', es: 'Lavabo con consola' },
      price: 540,
      build: buildConsoleBasin,
    },
  ],
};
