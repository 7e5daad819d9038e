import {
  addBox,
  addCushion,
  addFrontProfile,
  addRod,
  addSphere,
  addSurface,
  addTorus,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  mirrorX,
  repeatRadially,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addBowl } from '../parts/contents';
import { addRadialLegs, addStarBase } from '../parts/legs';
import { createSidePath } from '../parts/outlines';
import { addUprights, createArchedOutline } from '../parts/panels';
import { addCurvedBack, addRoundPad } from '../parts/upholstery';

function buildRockingChair(model: Model): void {
  const width = 0.52;
  const seatHeight = 0.42;
  const backHeight = 0.66;
  const material = asPrimary(FINISHES.teak);
  const rocker = createArc({ radius: 1.1, center: [0, 1.12], startAngle: -110, endAngle: -63 });
  mirrorX(model, () => {
    // Rocker
    addTube(model, { path: createSidePath(rocker, width / 2), radius: 0.02, material });
    // Legs
    addRod(model, { start: [width / 2, -0.22, 0.04], end: [width / 2, -0.2, 0.65], radius: 0.018, material });
    addRod(model, {
      start: [width / 2, 0.24, 0.04],
      end: [width / 2 - 0.02, 0.19, seatHeight],
      radius: 0.018,
      material,
    });
    // Armrest
    addBox(model, { size: [0.06, 0.54, 0.022], position: [width / 2, 0.01, 0.645], bevel: 0.008, material });
  });
  // Seat
  addBox(model, {
    size: [width + 0.02, 0.48, 0.035],
    position: [0, 0, seatHeight - 0.035],
    bevel: 0.012,
    material,
  });
  addCushion(model, {
    size: [width - 0.06, 0.42, 0.07],
    position: [0, -0.02, seatHeight - 0.01],
    material: FINISHES.cream,
  });
  withTransform(model, { position: [0, 0.21, seatHeight], rotation: [-14, 0, 0] }, () => {
    // Spindles and crest rail
    addUprights(model, { count: 7, width: width - 0.04, height: backHeight, radius: 0.012, material });
    addFrontProfile(model, {
      outline: createArchedOutline({ width: width + 0.04, height: 0.12, rise: 0.05 }),
      depth: 0.03,
      position: [0, 0, backHeight - 0.04],
      material,
    });
  });
}

function buildSwivelChair(model: Model): void {
  const shellBottom = 0.28;
  const material = asPrimary(FINISHES.red);
  addStarBase(model, { radius: 0.36, height: shellBottom, material: FINISHES.chrome, hasCasters: false });
  addBowl(model, {
    radius: 0.36,
    height: 0.13,
    segments: 16,
    position: [0, 0, shellBottom - 0.02],
    material,
  });
  addRoundPad(model, { radius: 0.31, height: 0.12, position: [0, -0.03, shellBottom + 0.06], material });
  addCurvedBack(model, {
    radius: 0.32,
    thickness: 0.07,
    height: 0.74,
    endHeight: 0.2,
    sweep: 230,
    flare: 0.16,
    position: [0, 0, shellBottom + 0.08],
    material,
  });
}

function buildButterflyChair(model: Model): void {
  const getSlingPoint = (u: number, v: number): Vec3 => {
    const side = 2 * u - 1;
    const edgeHeight = 0.55 - 0.85 * v + 1.25 * v ** 2;
    const halfWidth = 0.38 - 0.32 * v * (1 - v);
    return [side * halfWidth, (v - 0.5) * (0.56 + 0.18 * side ** 2), edgeHeight - 0.14 * (1 - side ** 2)];
  };
  addSurface(model, { segments: [8, 10], getPoint: getSlingPoint, material: asPrimary(FINISHES.leather) });
  mirrorX(model, () => {
    const frontFoot: Vec3 = [0.26, -0.28, 0.008];
    const rearFoot: Vec3 = [0.26, 0.28, 0.008];
    const bars = [
      [frontFoot, getSlingPoint(1, 1)],
      [rearFoot, getSlingPoint(1, 0)],
      [frontFoot, getSlingPoint(0, 0)],
      [rearFoot, getSlingPoint(0, 1)],
    ];
    for (const [start, end] of bars)
      addRod(model, { start, end, radius: 0.008, material: FINISHES.blackMetal });
  });
}

function buildPapasanChair(model: Model): void {
  const bowlRadius = 0.55;
  const baseHeight = 0.28;
  addRadialLegs(model, {
    count: 10,
    height: baseHeight,
    topRadius: 0.26,
    footRadius: 0.34,
    thickness: 0.025,
    material: FINISHES.rattan,
  });
  addTorus(model, { radius: 0.34, tubeRadius: 0.02, position: [0, 0, 0.015], material: FINISHES.rattan });
  withTransform(model, { position: [0, 0.08, baseHeight - 0.04], rotation: [26, 0, 0] }, () => {
    addBowl(model, { radius: bowlRadius, height: 0.3, segments: 16, material: FINISHES.rattan });
    addRoundPad(model, {
      radius: 0.26,
      height: 0.12,
      position: [0, 0, 0.06],
      material: asPrimary(FINISHES.cream),
    });
    repeatRadially(model, 10, () =>
      addSphere(model, {
        radius: 0.15,
        segments: 8,
        scale: [1.55, 1, 0.55],
        position: [0.36, 0, 0.25],
        rotation: [0, -38, 0],
        material: asPrimary(FINISHES.cream),
      }),
    );
  });
}

export const loungeChairs: ModelFamily = {
  kind: 'lounge-chair',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'Lounge chair', es: 'Butaca' },
  keywords: ['armchair', 'sillón'],
  variants: [
    {
      id: 'rocking-chair',
      name: { en: 'Rocking chair', es: 'Mecedora' },
      price: 320,
      build: buildRockingChair,
    },
    {
      id: 'swivel-lounge-chair',
      name: { en: 'Swivel lounge chair', es: 'Butaca giratoria' },
      price: 940,
      build: buildSwivelChair,
    },
    {
      id: 'butterfly-chair',
      name: { en: 'Butterfly chair', es: 'Silla mariposa' },
      price: 260,
      build: buildButterflyChair,
    },
    {
      id: 'papasan-chair',
      name: { en: 'Papasan chair', es: 'Sillón papasan' },
      price: 240,
      keywords: ['rattan', 'ratán'],
      build: buildPapasanChair,
    },
  ],
};
