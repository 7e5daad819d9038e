import { openingStyles } from '@atrio/catalog';
import {
  buildDoor,
  buildRectangleProject,
  buildWindow,
  GROUND_FLOOR_ID,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { getPrimitiveBounds } from '../../primitives/primitiveBounds';
import { drawOpenings } from './openingSymbols';

// The openings are in the south wall, which runs from (0, 0) to (8, 0).
const house = buildRectangleProject({ width: 8, floorCount: 2 });
const drawSymbol = (opening) => drawOpenings({ ...house, openings: [opening] }, GROUND_FLOOR_ID);
const getArcs = (opening) => drawSymbol(opening).filter((primitive) => primitive.type === 'arc');

it.each(openingStyles)('spans the width of $id', ({ id, kind, defaultSize }) => {
  const primitives = drawSymbol(buildDoor({ kind, styleId: id, ...defaultSize }));
  const { minX, maxX } = getPrimitiveBounds(primitives);
  expect(minX).toBeLessThanOrEqual(1);
  expect(maxX).toBeGreaterThan(0.999 + defaultSize.width);
});

it.each(openingStyles)('draws $id on the layer of its kind', ({ id, kind, defaultSize }) => {
  const primitives = drawSymbol(buildDoor({ kind, styleId: id, ...defaultSize }));
  expect(new Set(primitives.map((primitive) => primitive.layer))).toEqual(new Set([`${kind}s`]));
});

it.each([
  { hingeSide: 'start', swingSide: 'left', center: [1.03, 0.1], startAngle: 0 },
  { hingeSide: 'end', swingSide: 'left', center: [1.87, 0.1], startAngle: 90 },
  { hingeSide: 'end', swingSide: 'right', center: [1.87, -0.1], startAngle: 180 },
  { hingeSide: 'start', swingSide: 'right', center: [1.03, -0.1], startAngle: 270 },
])(
  'draws the swing of a door hinged at the $hingeSide to the $swingSide',
  ({ center, startAngle, ...fields }) => {
    expect(getArcs(buildDoor(fields))).toMatchObject([
      { center: center.map((value) => expect.closeTo(value)), startAngle, endAngle: (startAngle + 90) % 360 },
    ]);
  },
);

it.each([
  { styleId: 'door-doorway', arcCount: 0 },
  { styleId: 'door-sliding', arcCount: 0 },
  { styleId: 'door-double', arcCount: 2 },
])('draws $arcCount swings for $styleId', ({ styleId, arcCount }) => {
  expect(getArcs(buildDoor({ styleId }))).toHaveLength(arcCount);
});

it('draws only the part of a window that is inside its wall', () => {
  expect(
    getPrimitiveBounds(drawSymbol(buildWindow({ styleId: 'window-curtain-wall', offset: 7, width: 3 }))).maxX,
  ).toBe(8);
});

it('draws nothing on another floor', () => {
  expect(drawOpenings({ ...house, openings: [buildDoor()] }, UPPER_FLOOR_ID)).toEqual([]);
});
