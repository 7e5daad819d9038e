import {
  addBox,
  addCylinder,
  addRod,
  addTorus,
  asPrimary,
  FINISHES,
  getPolarPoint,
  mirrorX,
  mirrorXY,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec3 } from '../../../kit';

const BEAM_HEIGHT = 2.25;
const SEAT_HEIGHT = 0.48;

function addSwingFrame(model: Model, width: number, material: Finish): void {
  addRod(model, {
    start: [-width / 2 - 0.12, 0, BEAM_HEIGHT],
    end: [width / 2 + 0.12, 0, BEAM_HEIGHT],
    radius: 0.06,
    segments: 8,
    material,
  });
  mirrorXY(model, () =>
    addRod(model, {
      start: [width / 2 + 0.15, 0.9, 0.02],
      end: [width / 2, 0, BEAM_HEIGHT],
      radius: 0.05,
      segments: 8,
      material,
    }),
  );
  mirrorX(model, () =>
    addRod(model, {
      start: [width / 2 + 0.08, -0.5, 1],
      end: [width / 2 + 0.08, 0.5, 1],
      radius: 0.035,
      material,
    }),
  );
}

function addRope(model: Model, beamX: number, end: Vec3): void {
  addRod(model, { start: [beamX, 0, BEAM_HEIGHT], end, radius: 0.012, segments: 4, material: FINISHES.gray });
}

function buildDoubleSwing(model: Model): void {
  addSwingFrame(model, 2.7, asPrimary(FINISHES.teak));
  for (const { x, material } of [
    { x: -0.6, material: FINISHES.red },
    { x: 0.6, material: FINISHES.blue },
  ]) {
    addBox(model, { size: [0.5, 0.22, 0.05], position: [x, 0, SEAT_HEIGHT], bevel: 0.02, material });
    for (const ropeX of [x - 0.21, x + 0.21]) addRope(model, ropeX, [ropeX, 0, SEAT_HEIGHT]);
  }
}

function buildNestSwing(model: Model): void {
  const radius = 0.52;
  addSwingFrame(model, 2.2, asPrimary(FINISHES.teal));
  addTorus(model, { radius, tubeRadius: 0.06, position: [0, 0, SEAT_HEIGHT], material: FINISHES.mustard });
  addCylinder(model, {
    radius: radius * 0.5,
    topRadius: radius,
    height: 0.08,
    position: [0, 0, SEAT_HEIGHT - 0.1],
    material: FINISHES.charcoal,
  });
  mirrorXY(model, () => addRope(model, 0.6, [...getPolarPoint(radius, 45), SEAT_HEIGHT]));
}

export const swings: ModelFamily = {
  kind: 'swing',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Swings', es: 'Columpios' },
  keywords: ['playground', 'children', 'parque', 'niños'],
  variants: [
    {
      id: 'swing-double',
      name: { en: 'Double swing', es: 'Columpio doble' },
      price: 460,
      build: buildDoubleSwing,
    },
    { id: 'swing-nest', name: { en: 'Nest swing', es: 'Columpio nido' }, price: 390, build: buildNestSwing },
  ],
};
