import {
  addBox,
  addSideProfile,
  asPrimary,
  createCircle,
  FINISHES,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { addBookRow, addVase } from '../parts/contents';
import { ACCENT_FINISHES, getCyclicFinish, INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrame } from '../parts/panels';

function buildBracketShelves(model: Model): void {
  const width = 0.9;
  const depth = 0.22;
  const thickness = 0.028;
  for (const { z, side } of [
    { z: 0, side: 1 },
    { z: 0.42, side: -1 },
  ]) {
    addBox(model, {
      size: [width, depth, thickness],
      position: [0, 0, z - thickness],
      bevel: 0.004,
      material: asPrimary(FINISHES.oak),
    });
    mirrorX(model, () =>
      addSideProfile(model, {
        outline: [
          [depth / 2, 0],
          [-0.07, 0],
          [-0.07, -0.015],
          [0.08, -0.04],
          [depth / 2, -0.14],
        ],
        width: 0.015,
        position: [0.38, 0, z - thickness],
        material: FINISHES.blackMetal,
      }),
    );
    addBookRow(model, { size: [0.42, depth - 0.04, 0.27], position: [side * 0.14, 0, z] });
    addVase(model, {
      radius: 0.06,
      height: 0.18,
      position: [-side * 0.25, 0, z],
      material: side > 0 ? INDOOR_FINISHES.clay : FINISHES.teal,
    });
  }
}

function buildHexagonShelves(model: Model): void {
  const radius = 0.2;
  const depth = 0.14;
  const border = 0.016;
  const apothem = radius * Math.cos(Math.PI / 6);
  const centers: Vec2[] = [
    [-1.5 * radius, 0],
    [0, apothem],
    [1.5 * radius, 0],
  ];
  centers.forEach(([x, z], index) => {
    addFrame(model, {
      outline: createCircle({ radius, segments: 6 }),
      border,
      depth,
      position: [x, 0, z],
      material: asPrimary(FINISHES.teak),
    });
    addVase(model, {
      radius: 0.05,
      height: 0.13 + 0.03 * index,
      position: [x, -0.01, z - apothem + border],
      material: getCyclicFinish(ACCENT_FINISHES, index + 3),
    });
  });
}

export const wallShelves: ModelFamily = {
  kind: 'wall-shelf',
  category: 'living',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Wall shelf', es: 'Estante de pared' },
  keywords: ['floating shelf', 'balda', 'repisa'],
  mounting: { type: 'wall', elevation: 1.25 },
  variants: [
    {
      id: 'wall-shelf-brackets',
      name: { en: 'Bracket shelves', es: 'Baldas con escuadras' },
      price: 55,
      build: buildBracketShelves,
    },
    {
      id: 'wall-shelf-hexagons',
      name: { en: 'Hexagon shelves', es: 'Estantes hexagonales' },
      price: 45,
      build: buildHexagonShelves,
    },
    {
      id: 'wall-shelf-box',
      name: { en: 'Box shelf', es: 'Estante con compartimentos' },
      price: 80,
      build: (model) =>
        addCabinet(model, {
          size: [1.1, 0.24, 0.34],
          columns: [['books'], ['vase'], ['door']],
          material: asPrimary(FINISHES.oak),
          front: { material: FINISHES.sage, handle: { shape: 'knob', material: FINISHES.oak } },
          elevation: 1.25,
        }),
    },
  ],
};
