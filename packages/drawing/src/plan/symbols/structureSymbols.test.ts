import { STAIR_SHAPES } from '@atrio/engine';
import { GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildElevator, buildHall, buildRamp, buildStair } from '@test/builders/structures';

import { drawElevators } from './elevatorSymbols';
import { drawRamps } from './rampSymbols';
import { drawStairs } from './stairSymbols';

const options = { displayFormat: { unitSystem: 'metric', language: 'es' }, textSize: 0.2 };
const getTexts = (primitives) => primitives.flatMap((primitive) => primitive.text ?? []);
const getVisibilityByFloor = (project, drawSymbols) =>
  project.floors.map((floor) => drawSymbols(project, floor.id, options).length > 0);

describe.each(STAIR_SHAPES)('a %s stair', (shape) => {
  const project = buildHall({ stairs: [buildStair({ shape })] });

  it('appears on both of its floors and on no other', () => {
    expect(getVisibilityByFloor(project, drawStairs)).toEqual([true, true, false]);
  });

  it('is dashed above its break line on the lower floor only', () => {
    const hasDashes = (floorId) =>
      drawStairs(project, floorId, options).some((primitive) => primitive.isDashed);
    expect([GROUND_FLOOR_ID, UPPER_FLOOR_ID].map(hasDashes)).toEqual([true, false]);
  });

  it('is drawn when an imported file leads it to its own floor', () => {
    const stairs = [buildStair({ shape, toFloorId: GROUND_FLOOR_ID })];
    expect(getVisibilityByFloor(buildHall({ stairs }), drawStairs)).toEqual([true, false, false]);
  });
});

it('labels a stair with its risers as built', () => {
  const project = buildHall({ stairs: [buildStair({ riser: 0.19 })] });
  expect(getTexts(drawStairs(project, GROUND_FLOOR_ID, options))).toEqual(['15 × 0,18 m']);
});

it('labels a ramp with its slope', () => {
  expect(
    getTexts(drawRamps(buildHall({ ramps: [buildRamp({ slope: -6.5 })] }), GROUND_FLOOR_ID, options)),
  ).toEqual(['6,5 %']);
});

it.each([
  { slope: 8, tip: [15, 5] },
  { slope: -8, tip: [5, 5] },
])('points the arrow of a ramp with slope $slope uphill', ({ slope, tip }) => {
  const primitives = drawRamps(buildHall({ ramps: [buildRamp({ slope })] }), GROUND_FLOOR_ID, options);
  expect(primitives.find((primitive) => primitive.type === 'polyline').points.at(-1)).toEqual(tip);
});

it('draws a ramp on the floor that it reaches', () => {
  expect(getVisibilityByFloor(buildHall({ ramps: [buildRamp({ slope: 27 })] }), drawRamps)).toEqual([
    true,
    true,
    false,
  ]);
});

it('closes the shaft of an elevator on a floor that it passes', () => {
  const project = buildHall({ elevators: [buildElevator({ floorIds: ['floor-0', 'floor-2'] })] });
  expect(
    project.floors.map((floor) => drawElevators(project, floor.id).some((primitive) => primitive.holes)),
  ).toEqual([false, true, false]);
});
