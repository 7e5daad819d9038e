import { addCylinder, addLathe, addPrism, createFinish, createRectangle, FINISHES } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { createRingSector } from '../../construction/shapes';
import { addArchedPavilion } from '../parts/domeShapes';
import {
  addBlindArch,
  addMolding,
  createPolygonPlan,
  MARBLE,
  repeatOnFaces,
  STONE_TRIM,
} from '../parts/stonework';
import { ROMAN_BRICK, ROTUNDA } from './cofferedDome';

const DOOR_HALF_ANGLE = 6;
const DOOR_HEIGHT = 11;
const LINING_THICKNESS = 0.2;

function buildRotunda(model: Model): void {
  const { innerRadius, outerRadius, height, segments } = ROTUNDA;
  const doorStart = -90 - DOOR_HALF_ANGLE;
  const doorEnd = -90 + DOOR_HALF_ANGLE;
  addPrism(model, {
    outline: createRingSector({ ...ROTUNDA, startAngle: doorEnd, endAngle: doorStart + 360 }),
    height,
    material: ROMAN_BRICK,
  });
  addPrism(model, {
    outline: createRingSector({ ...ROTUNDA, startAngle: doorStart, endAngle: doorEnd, segments: 2 }),
    height: height - DOOR_HEIGHT,
    position: [0, 0, DOOR_HEIGHT],
    material: ROMAN_BRICK,
  });
  const lining = { innerRadius: innerRadius - LINING_THICKNESS, outerRadius: innerRadius, segments };
  addPrism(model, {
    outline: createRingSector({ ...lining, startAngle: doorEnd, endAngle: doorStart + 360 }),
    height,
    material: FINISHES.limestone,
  });
  for (const top of [13, height - 0.1]) {
    addLathe(model, {
      profile: [
        [outerRadius - 0.1, top - 1],
        [outerRadius + 0.8, top - 0.3],
        [outerRadius - 0.1, top],
      ],
      segments,
      material: STONE_TRIM,
    });
    addLathe(model, {
      profile: [
        [innerRadius + 0.1, top],
        [innerRadius - 0.7, top - 0.3],
        [innerRadius + 0.1, top - 1.2],
      ],
      segments,
      material: FINISHES.marble,
    });
  }
  repeatOnFaces(model, { count: 8, width: 2 * lining.innerRadius - 0.4 }, (index) => {
    if (index > 0)
      addBlindArch(model, {
        shape: 'round',
        span: 6,
        springHeight: 7.5,
        infill: createFinish('#6E4038'),
        material: FINISHES.marble,
      });
  });
  repeatOnFaces(model, { count: 16, width: 2 * outerRadius, level: 15 }, () =>
    addBlindArch(model, {
      shape: 'round',
      span: 4.5,
      springHeight: 1,
      infill: createFinish('#9C7456'),
      material: ROMAN_BRICK,
    }),
  );
}

function buildWindowedDrum(model: Model): void {
  const width = 8;
  const height = 4;
  const sideCount = 12;
  const outline = createPolygonPlan({ width, sideCount });
  const bandProfile = createRectangle({ size: [0.9, 0.5], center: [0, 0.25] });
  for (const z of [0, height - 0.5])
    addMolding(model, { outline, profile: bandProfile, position: [0, 0, z], material: STONE_TRIM });
  addArchedPavilion(model, {
    width,
    height: height - 1,
    sideCount,
    shape: 'round',
    position: [0, 0, 0.5],
    material: MARBLE,
  });
  for (const [x, y] of outline)
    addCylinder(model, {
      radius: 0.22,
      height: height - 1,
      position: [x, y, 0.5],
      segments: 8,
      material: MARBLE,
    });
}

export const drums: ModelFamily = {
  kind: 'drum',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Drums and rotundas', es: 'Tambores y rotondas' },
  keywords: ['dome base', 'round', 'cúpula', 'tambor'],
  variants: [
    {
      id: 'drum-rotunda',
      name: { en: 'Roman rotunda', es: 'Rotonda romana' },
      price: 8200000,
      keywords: ['pantheon', 'panteón'],
      build: buildRotunda,
    },
    {
      id: 'drum-arcaded',
      name: { en: 'Arcaded drum', es: 'Tambor con arcos' },
      price: 44000,
      build: buildWindowedDrum,
    },
  ],
};
