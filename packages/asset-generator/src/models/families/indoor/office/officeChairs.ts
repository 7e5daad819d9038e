import {
  addBox,
  addFrontProfile,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addStarBase } from '../parts/legs';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addFrame, addRail, createUprightRectangle } from '../parts/panels';
import { addCurvedBack, addRoundPad } from '../parts/upholstery';

const SEAT_BOTTOM = 0.42;

function addSwivelSeat(
  model: Model,
  { material, baseMaterial }: { material: Finish; baseMaterial: Finish },
): void {
  const armHeight = 0.67;
  const armX = 0.29;
  // Arm bracket
  addRail(model, {
    length: 2 * armX,
    radius: 0.015,
    position: [0, 0.04, SEAT_BOTTOM],
    material: baseMaterial,
  });
  addStarBase(model, { radius: 0.31, height: SEAT_BOTTOM, material: baseMaterial, hasCasters: true });
  // Seat
  addRoundedBox(model, { size: [0.5, 0.48, 0.085], position: [0, 0, SEAT_BOTTOM], radius: 0.04, material });

  mirrorX(model, () => {
    // Arm
    addRod(model, {
      start: [armX, 0.04, SEAT_BOTTOM - 0.015],
      end: [armX, 0.04, armHeight],
      radius: 0.015,
      material: baseMaterial,
    });
    addBox(model, {
      size: [0.07, 0.26, 0.028],
      position: [armX, 0, armHeight],
      bevel: 0.012,
      material: FINISHES.black,
    });
  });
}

function buildTaskChair(model: Model): void {
  addSwivelSeat(model, { material: asPrimary(INDOOR_FINISHES.denim), baseMaterial: FINISHES.blackMetal });
  addTube(model, {
    path: createBentPath(
      createSidePath([
        [0.2, SEAT_BOTTOM],
        [0.28, SEAT_BOTTOM],
        [0.3, 0.78],
      ]),
      0.05,
    ),
    radius: 0.02,
    material: FINISHES.blackMetal,
  });
  addFrame(model, {
    outline: createUprightRectangle(0.46, 0.5, 0.09),
    border: 0.025,
    depth: 0.035,
    position: [0, 0.23, 0.55],
    rotation: [-8, 0, 0],
    material: FINISHES.blackMetal,
    panelMaterial: FINISHES.gray,
  });
}

function buildExecutiveChair(model: Model): void {
  const material = asPrimary(FINISHES.leather);
  addSwivelSeat(model, { material, baseMaterial: FINISHES.steel });
  withTransform(model, { position: [0, 0.22, SEAT_BOTTOM + 0.05], rotation: [-9, 0, 0] }, () => {
    for (const z of spaceEvenly(5, 0, 0.56))
      addRoundedBox(model, { size: [0.5, 0.09, 0.165], position: [0, 0, z], radius: 0.04, material });
  });
}

function buildGamingChair(model: Model): void {
  const backOutline = createSymmetricOutline([
    [0.22, 0],
    [0.26, 0.15],
    [0.22, 0.36],
    [0.28, 0.54],
    [0.16, 0.64],
    [0.12, 0.84],
  ]);
  addSwivelSeat(model, { material: FINISHES.charcoal, baseMaterial: FINISHES.blackMetal });
  // Seat bolsters
  mirrorX(model, () =>
    addRoundedBox(model, {
      size: [0.08, 0.47, 0.09],
      position: [0.22, 0, SEAT_BOTTOM + 0.03],
      radius: 0.035,
      material: asPrimary(FINISHES.red),
    }),
  );
  withTransform(model, { position: [0, 0.23, SEAT_BOTTOM + 0.05], rotation: [-9, 0, 0] }, () => {
    // Back and its center panel
    addFrontProfile(model, {
      outline: backOutline,
      depth: 0.08,
      bevel: 0.02,
      creaseAngle: 60,
      material: asPrimary(FINISHES.red),
    });
    addFrontProfile(model, {
      outline: backOutline,
      depth: 0.1,
      bevel: 0.02,
      scale: [0.68, 1, 0.97],
      creaseAngle: 60,
      material: FINISHES.charcoal,
    });
    // Headrest
    addRoundedBox(model, {
      size: [0.2, 0.07, 0.11],
      position: [0, -0.06, 0.64],
      radius: 0.033,
      material: asPrimary(FINISHES.red),
    });
  });
}

function buildShellDeskChair(model: Model): void {
  addStarBase(model, { radius: 0.29, height: SEAT_BOTTOM, material: FINISHES.brass, hasCasters: true });
  addRoundPad(model, {
    radius: 0.25,
    height: 0.09,
    position: [0, 0, SEAT_BOTTOM],
    material: asPrimary(FINISHES.blush),
  });
  addCurvedBack(model, {
    radius: 0.245,
    thickness: 0.055,
    height: 0.4,
    endHeight: 0.22,
    sweep: 210,
    flare: 0.12,
    position: [0, 0, SEAT_BOTTOM + 0.02],
    material: asPrimary(FINISHES.blush),
  });
}

export const officeChairs: ModelFamily = {
  kind: 'office-chair',
  category: 'office',
  traits: TRAITS.upholstery,
  name: { en: 'Office chair', es: 'Silla de oficina' },
  keywords: ['desk chair', 'swivel', 'silla de escritorio', 'giratoria'],
  variants: [
    {
      id: 'office-chair',
      name: { en: 'Office chair', es: 'Silla de oficina' },
      price: 220,
      build: buildTaskChair,
    },
    {
      id: 'office-chair-executive',
      name: { en: 'Executive chair', es: 'Sillón de dirección' },
      price: 540,
      build: buildExecutiveChair,
    },
    {
      id: 'office-chair-gaming',
      name: { en: 'Gaming chair', es: 'Silla gaming' },
      price: 290,
      build: buildGamingChair,
    },
    {
      id: 'office-chair-velvet',
      name: { en: 'Velvet desk chair', es: 'Silla de escritorio tapizada' },
      price: 170,
      build: buildShellDeskChair,
    },
  ],
};
