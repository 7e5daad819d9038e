import {
  asPrimary,
  createCircle,
  FINISHES,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet, addLowCabinet } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addBasin, addLeverFaucet } from '../parts/plumbing';
import { addDeckBasin } from './washbasins';

const DEPTH = 0.46;
const RIM_HEIGHT = 0.86;
const BASIN_HEIGHT = 0.1;

function buildSingleVanity(model: Model): void {
  const width = 0.7;
  addCabinet(model, {
    size: [width, DEPTH, RIM_HEIGHT - BASIN_HEIGHT],
    columns: [['door'], ['door']],
    material: asPrimary(INDOOR_FINISHES.denim),
    front: { profile: 'shaker', handle: { shape: 'knob', material: FINISHES.brass } },
    legs: { shape: 'tapered', height: 0.12, material: INDOOR_FINISHES.denim },
  });
  addDeckBasin(model, {
    size: [width + 0.02, DEPTH + 0.02, BASIN_HEIGHT],
    cornerRadius: 0.02,
    baseScale: 1,
    faucetMaterial: FINISHES.brass,
    position: [0, -0.01, RIM_HEIGHT],
  });
}

function buildFloatingVanity(model: Model): void {
  const width = 0.9;
  const cabinetHeight = 0.44;
  addCabinet(model, {
    size: [width, DEPTH, cabinetHeight],
    columns: [['drawer', 'drawer']],
    material: asPrimary(FINISHES.oak),
  });
  addDeckBasin(model, {
    size: [width + 0.01, DEPTH + 0.02, BASIN_HEIGHT],
    cornerRadius: 0.015,
    baseScale: 1,
    faucetMaterial: FINISHES.blackMetal,
    position: [0, -0.01, cabinetHeight + BASIN_HEIGHT],
  });
}

function buildDoubleVanity(model: Model): void {
  const width = 1.5;
  addCabinet(model, {
    size: [width, DEPTH, RIM_HEIGHT - BASIN_HEIGHT],
    columns: [['door'], ['drawer', 'drawer', 'drawer'], ['door']],
    material: asPrimary(INDOOR_FINISHES.forest),
    front: { profile: 'shaker', handle: { shape: 'cup', material: FINISHES.brass } },
    plinthHeight: 0.08,
  });
  mirrorX(model, () =>
    addDeckBasin(model, {
      size: [width / 2 + 0.01, DEPTH + 0.02, BASIN_HEIGHT],
      cornerRadius: 0.008,
      baseScale: 1,
      faucetMaterial: FINISHES.brass,
      position: [width / 4, -0.01, RIM_HEIGHT],
    }),
  );
}

function buildVesselVanity(model: Model): void {
  const counterHeight = 0.74;
  const bowlX = -0.15;
  addLowCabinet(model, {
    size: [1, DEPTH + 0.04, counterHeight],
    columns: [['door'], ['linen', 'linen']],
    columnWeights: [3, 2],
    material: asPrimary(FINISHES.teak),
    front: { profile: 'slatted' },
    legs: { shape: 'square', height: 0.16, thickness: 0.03, material: FINISHES.blackMetal },
  });
  addBasin(model, {
    outline: createCircle({ radius: 0.19 }),
    height: 0.13,
    rimWidth: 0.012,
    baseScale: 0.55,
    position: [bowlX, -0.04, counterHeight],
    material: FINISHES.ceramic,
  });
  addLeverFaucet(model, {
    height: 0.26,
    position: [bowlX, 0.19, counterHeight],
    material: FINISHES.blackMetal,
  });
}

export const vanities: ModelFamily = {
  kind: 'vanity',
  category: 'bathroom',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Bathroom vanity', es: 'Mueble de lavabo' },
  keywords: ['sink', 'washbasin', 'cabinet', 'lavamanos', 'mueble de baño'],
  snapsToWall: true,
  variants: [
    {
      id: 'vanity',
      name: { en: 'Bathroom vanity', es: 'Mueble de lavabo' },
      price: 420,
      build: buildSingleVanity,
    },
    {
      id: 'vanity-floating',
      name: { en: 'Floating vanity', es: 'Mueble de lavabo suspendido' },
      price: 560,
      mounting: { type: 'wall', elevation: 0.32 },
      build: buildFloatingVanity,
    },
    {
      id: 'vanity-double',
      name: { en: 'Double vanity', es: 'Mueble de lavabo doble' },
      price: 1150,
      build: buildDoubleVanity,
    },
    {
      id: 'vanity-vessel',
      name: { en: 'Vessel sink vanity', es: 'Mueble con lavabo sobre encimera' },
      price: 690,
      build: buildVesselVanity,
    },
  ],
};
