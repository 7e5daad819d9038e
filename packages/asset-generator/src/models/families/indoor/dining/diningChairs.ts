import {
  addBeam,
  addBox,
  addFrontProfile,
  addRod,
  addTube,
  asPrimary,
  createArc,
  createSymmetricOutline,
  FINISHES,
  getPolarPoint,
  liftOutline,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBentwoodChair, addLadderBackChair, addUpholsteredChair, addWindsorChair } from '../parts/chairs';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addUprights, createArchedOutline } from '../parts/panels';

function buildWishboneChair(model: Model): void {
  const seatHeight = 0.45;
  const railHeight = 0.72;
  const railRadius = 0.26;
  const material = asPrimary(FINISHES.oak);
  const splatOutline = createSymmetricOutline([
    [0.025, seatHeight - 0.02],
    [0.022, 0.57],
    [0.075, railHeight],
    [0.045, railHeight],
    [0, 0.6],
  ]);
  addLegs(model, { shape: 'tapered', span: [0.42, 0.36], height: seatHeight, thickness: 0.04, material });
  // Seat
  addBox(model, {
    size: [0.44, 0.42, 0.04],
    position: [0, 0, seatHeight - 0.035],
    bevel: 0.015,
    material: INDOOR_FINISHES.cane,
  });
  // Arm rail and its supports
  addTube(model, {
    path: liftOutline(
      createArc({ radius: railRadius, startAngle: -10, endAngle: 190, segments: 12 }),
      railHeight,
    ),
    radius: 0.016,
    material,
  });
  mirrorX(model, () => {
    addRod(model, {
      start: [0.21, 0.18, seatHeight],
      end: [...getPolarPoint(railRadius, 25), railHeight],
      radius: 0.019,
      endRadius: 0.013,
      material,
    });
    // Stretcher
    addBox(model, { size: [0.014, 0.36, 0.03], position: [0.21, 0, 0.24], material });
  });
  // Splat
  addFrontProfile(model, {
    outline: splatOutline,
    depth: 0.012,
    position: [0, 0.115, 0.01],
    rotation: [-11.5, 0, 0],
    material,
  });
}

function buildCrossBackChair(model: Model): void {
  const seatHeight = 0.45;
  const backHeight = 0.42;
  const postX = 0.19;
  const material = asPrimary(FINISHES.sage);
  addLegs(model, { shape: 'turned', span: [2 * postX, 0.36], height: seatHeight - 0.03, material });
  // Seat
  addBox(model, {
    size: [0.45, 0.43, 0.03],
    position: [0, 0, seatHeight - 0.03],
    bevel: 0.01,
    material: FINISHES.oak,
  });
  withTransform(model, { position: [0, 0.18, seatHeight], rotation: [-9, 0, 0] }, () => {
    // Posts
    addUprights(model, { count: 2, width: 2 * postX, height: backHeight, radius: 0.018, material });
    // Crest rail
    addFrontProfile(model, {
      outline: createArchedOutline({ width: 0.44, height: 0.08, rise: 0.03 }),
      depth: 0.04,
      position: [0, 0, backHeight - 0.04],
      material,
    });
    // Cross
    mirrorX(model, () =>
      addBeam(model, {
        start: [-postX, 0, 0.02],
        end: [postX, 0, backHeight - 0.04],
        width: 0.012,
        height: 0.03,
        material,
      }),
    );
  });
}

export const diningChairs: ModelFamily = {
  kind: 'dining-chair',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Dining chair', es: 'Silla de comedor' },
  keywords: ['seat', 'asiento'],
  variants: [
    {
      id: 'chair-ladder-back',
      name: { en: 'Dining chair', es: 'Silla de comedor' },
      price: 85,
      build: (model) => addLadderBackChair(model, asPrimary(FINISHES.teak)),
    },
    {
      id: 'chair-windsor',
      name: { en: 'Windsor chair', es: 'Silla Windsor' },
      price: 120,
      build: (model) => addWindsorChair(model, asPrimary(FINISHES.charcoal)),
    },
    {
      id: 'chair-upholstered',
      name: { en: 'Upholstered chair', es: 'Silla tapizada' },
      price: 140,
      build: (model) => addUpholsteredChair(model, asPrimary(INDOOR_FINISHES.sand)),
    },
    {
      id: 'chair-bentwood',
      name: { en: 'Bentwood chair', es: 'Silla de madera curvada' },
      price: 150,
      keywords: ['bistro', 'café'],
      build: (model) => addBentwoodChair(model, asPrimary(FINISHES.walnut)),
    },
    {
      id: 'chair-wishbone',
      name: { en: 'Wishbone chair', es: 'Silla nórdica' },
      price: 210,
      build: buildWishboneChair,
    },
    {
      id: 'chair-cross-back',
      name: { en: 'Cross-back chair', es: 'Silla de cruceta' },
      price: 95,
      build: buildCrossBackChair,
    },
  ],
};
