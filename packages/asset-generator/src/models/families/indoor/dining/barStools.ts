import {
  addBox,
  addTorus,
  asPrimary,
  FINISHES,
  mirrorY,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { addSeatShell } from '../parts/chairs';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs, addLoopLegs, addPedestal, addRadialLegs } from '../parts/legs';
import { addRail, addUprights } from '../parts/panels';
import { addCurvedBack, addRoundPad } from '../parts/upholstery';

const SEAT_HEIGHT = 0.75;
const FOOTREST_HEIGHT = 0.28;

export function addFootRing(
  model: Model,
  { radius, height, material }: { radius: number; height: number; material: Finish },
): void {
  addTorus(model, {
    radius,
    tubeRadius: 0.01,
    tubeSegments: 4,
    segments: 12,
    position: [0, 0, height],
    material,
  });
  addRail(model, { length: 2 * radius, radius: 0.008, segments: 4, position: [0, 0, height], material });
}

export function addWoodenBarStool(model: Model, options: PartOptions & { height: number }): void {
  const { height, material } = options;
  withTransform(model, options, () => {
    addRadialLegs(model, {
      count: 4,
      height: height - 0.03,
      topRadius: 0.12,
      footRadius: 0.22,
      thickness: 0.036,
      material: FINISHES.oak,
    });
    addFootRing(model, { radius: 0.18, height: FOOTREST_HEIGHT, material: FINISHES.blackMetal });
    addRoundPad(model, { radius: 0.175, height: 0.055, position: [0, 0, height - 0.045], material });
  });
}

function buildSwivelStool(model: Model): void {
  addPedestal(model, {
    radius: 0.21,
    height: SEAT_HEIGHT - 0.04,
    stemRadius: 0.025,
    material: FINISHES.steel,
  });
  addFootRing(model, { radius: 0.16, height: FOOTREST_HEIGHT, material: FINISHES.steel });
  addSeatShell(model, {
    height: SEAT_HEIGHT - 0.04,
    backHeight: 0.22,
    material: asPrimary(FINISHES.charcoal),
  });
}

function buildUpholsteredStool(model: Model): void {
  const material = asPrimary(INDOOR_FINISHES.forest);
  addLegs(model, {
    shape: 'splayed',
    span: [0.22, 0.22],
    height: SEAT_HEIGHT - 0.06,
    thickness: 0.026,
    material: FINISHES.brass,
  });
  addFootRing(model, { radius: 0.235, height: FOOTREST_HEIGHT, material: FINISHES.brass });
  addRoundPad(model, { radius: 0.2, height: 0.08, position: [0, 0, SEAT_HEIGHT - 0.07], material });
  addUprights(model, {
    count: 2,
    width: 0.26,
    height: 0.2,
    radius: 0.009,
    position: [0, 0.15, SEAT_HEIGHT - 0.04],
    material: FINISHES.brass,
  });
  addCurvedBack(model, {
    radius: 0.2,
    thickness: 0.05,
    height: 0.14,
    sweep: 150,
    position: [0, 0, SEAT_HEIGHT + 0.12],
    material,
  });
}

function buildSteelStool(model: Model): void {
  const side = 0.34;
  addLoopLegs(model, {
    span: [side, side],
    height: SEAT_HEIGHT - 0.04,
    thickness: 0.022,
    material: FINISHES.blackMetal,
  });
  mirrorY(model, () =>
    addBox(model, {
      size: [side, 0.02, 0.02],
      position: [0, side / 2 - 0.011, FOOTREST_HEIGHT],
      material: FINISHES.blackMetal,
    }),
  );
  addBox(model, {
    size: [side + 0.05, side + 0.01, 0.04],
    position: [0, 0, SEAT_HEIGHT - 0.04],
    bevel: 0.01,
    material: asPrimary(FINISHES.teak),
  });
}

export const barStools: ModelFamily = {
  kind: 'bar-stool',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Bar stool', es: 'Taburete alto' },
  keywords: ['counter stool', 'banqueta', 'barra'],
  variants: [
    {
      id: 'bar-stool',
      name: { en: 'Bar stool', es: 'Taburete alto' },
      price: 80,
      build: (model) =>
        addWoodenBarStool(model, { height: SEAT_HEIGHT, material: asPrimary(FINISHES.leather) }),
    },
    {
      id: 'bar-stool-swivel',
      name: { en: 'Swivel bar stool', es: 'Taburete giratorio' },
      price: 110,
      build: buildSwivelStool,
    },
    {
      id: 'bar-stool-upholstered',
      name: { en: 'Upholstered bar stool', es: 'Taburete tapizado' },
      price: 170,
      build: buildUpholsteredStool,
    },
    {
      id: 'bar-stool-steel',
      name: { en: 'Steel bar stool', es: 'Taburete de acero' },
      price: 70,
      build: buildSteelStool,
    },
  ],
};
