import { completeStage, PIXELS_PER_METER } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { assembleWalls } from './assembleWalls';

describe('assembleWalls', () => {
  it.each([
    { name: 'thickens a line to the minimum thickness', thickness: 1, expected: [0.05] },
    { name: 'splits a block above the maximum thickness into layers', thickness: 80, expected: [0.8, 0.8] },
  ])('$name', ({ thickness, expected }) => {
    const strips = completeStage(assembleWalls([createStrip([0, 0], [100, 0], thickness)], PIXELS_PER_METER));
    expect(strips.map((strip) => strip.thickness / PIXELS_PER_METER)).toEqual(
      expected.map((value) => expect.closeTo(value, 1.5)),
    );
  });
});
