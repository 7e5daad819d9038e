import { completeStage, describeStrips } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { mergeStrips, separateStrips } from './mergeStrips';

/** One pixel is one centimeter. */
const PIXELS_PER_METER = 100;
const wall = createStrip([0, 0], [600, 0], 20);

describe('mergeStrips', () => {
  it('unites a wall, its door and its continuation', () => {
    const pieces = [wall, createStrip([680, 1], [900, 1], 22), createStrip([680, 0], [600, 0], 20)];
    expect(describeStrips(completeStage(mergeStrips(pieces, PIXELS_PER_METER)))).toEqual([
      [0, 0, 900, 0, 20],
    ]);
  });

  it('keeps a change of thickness', () => {
    const pieces = [wall, createStrip([600, 10], [900, 10], 40)];
    expect(describeStrips(completeStage(mergeStrips(pieces, PIXELS_PER_METER)))).toEqual(
      describeStrips(pieces),
    );
  });
});

describe('separateStrips', () => {
  it('sets a pier against the face of its wall', () => {
    const strips = completeStage(
      separateStrips([wall, createStrip([200, 20.5], [320, 20.5], 61)], PIXELS_PER_METER),
    );
    expect(describeStrips(strips)).toEqual([
      [0, 0, 600, 0, 20],
      [200, 30, 320, 30, 42],
    ]);
  });

  it('keeps the continuation of a thin wall that grazes another', () => {
    const strips = completeStage(
      separateStrips([wall, createStrip([500, 12], [800, 12], 8)], PIXELS_PER_METER),
    );
    expect(describeStrips(strips)).toContainEqual([599, 12, 800, 12, 8]);
  });

  it('ends a wall at a long thicker section', () => {
    const strips = completeStage(
      separateStrips([wall, createStrip([300, 10], [600, 10], 40)], PIXELS_PER_METER),
    );
    expect(describeStrips(strips)).toEqual([
      [0, 0, 301, 0, 20],
      [300, 10, 600, 10, 40],
    ]);
  });
});
