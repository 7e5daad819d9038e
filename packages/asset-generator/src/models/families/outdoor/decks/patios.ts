import {
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  offsetOutline,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addPaving, createRadialBond, createRunningBond } from './parts/paving';

function buildSlabPatio(model: Model): void {
  const outline = createRectangle({ size: [4.5, 3.6] });
  addPaving(model, {
    outline,
    units: createRunningBond(outline, [0.9, 0.6], 0.025),
    material: FINISHES.limestone,
  });
}

function buildRoundPatio(model: Model): void {
  const radius = 2;
  const centerRadius = 0.4;
  const units = [
    createCircle({ radius: centerRadius - 0.03, segments: 12 }),
    ...createRadialBond({ innerRadius: centerRadius, outerRadius: radius, courseCount: 4, sweep: 360 }),
  ];
  addPaving(model, {
    outline: createCircle({ radius: radius + 0.02, segments: 32 }),
    units,
    material: FINISHES.sandstone,
  });
}

function buildFlagstonePatio(model: Model): void {
  const jitter = 0.22;
  const joints = spaceEvenly(7, -2.1, 2.1).map((y) =>
    spaceEvenly(8, -2.6, 2.6).map((x): Vec2 => [
      x + model.random(-jitter, jitter),
      y + model.random(-jitter, jitter),
    ]),
  );
  const units = joints
    .slice(1)
    .flatMap((upperRow, row) =>
      upperRow
        .slice(1)
        .map((corner, column) =>
          offsetOutline([joints[row][column], joints[row][column + 1], corner, upperRow[column]], -0.025),
        ),
    );
  addPaving(model, {
    outline: createRectangle({ size: [4.6, 3.6], radius: 1.2, segments: 4 }),
    units,
    material: FINISHES.granite,
    joint: createFinish('#5B6B45'),
  });
}

export const patios: ModelFamily = {
  kind: 'patio',
  category: 'decks',
  traits: { ...TRAITS.paving, groundFit: 'draped' },
  name: { en: 'Patios', es: 'Patios' },
  keywords: ['paving', 'terrace', 'pavimento', 'terraza', 'solado'],
  variants: [
    {
      id: 'patio-slabs',
      name: { en: 'Slab patio', es: 'Patio de losas' },
      price: 1700,
      build: buildSlabPatio,
    },
    {
      id: 'patio-round',
      name: { en: 'Round patio', es: 'Patio circular' },
      price: 1900,
      build: buildRoundPatio,
    },
    {
      id: 'patio-flagstone',
      name: { en: 'Flagstone patio', es: 'Patio de lajas' },
      price: 2400,
      build: buildFlagstonePatio,
    },
  ],
};
