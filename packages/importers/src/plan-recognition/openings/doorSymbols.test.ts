import { renderDrawing } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { findDoorSymbol } from './doorSymbols';

async function findSymbol(path: string) {
  const { thinLines } = await renderDrawing(`<path d="${path}"/>`);
  return findDoorSymbol(thinLines, createStrip([100, 100], [160, 100], 8), 4);
}

describe('findDoorSymbol', () => {
  it.each([
    {
      name: 'a leaf and its arc',
      path: 'M100 104v60a60 60 0 0 0 60 -60',
      hingeSide: 'start',
      swingSign: 1,
      leafCount: 1,
    },
    {
      name: 'the opposite swing',
      path: 'M160 96v-60a60 60 0 0 0 -60 60',
      hingeSide: 'end',
      swingSign: -1,
      leafCount: 1,
    },
    {
      name: 'a leaf that is ajar, without an arc',
      path: 'M160 104l-42 42',
      hingeSide: 'end',
      swingSign: 1,
      leafCount: 1,
    },
    {
      name: 'a double door',
      path: 'M100 104v30a30 30 0 0 0 30 -30a30 30 0 0 0 30 30v-30',
      hingeSide: 'start',
      swingSign: 1,
      leafCount: 2,
    },
  ])('reads $name', async ({ path, hingeSide, swingSign, leafCount }) => {
    expect(await findSymbol(path)).toMatchObject({ hingeSide, swingSign, leafCount });
  });

  it.each([
    { name: 'a window', path: 'M100 96h60 M100 100h60 M100 104h60' },
    { name: 'the long edge of a counter', path: 'M100 104v150' },
  ])('finds no door in $name', async ({ path }) => {
    expect(await findSymbol(path)).toBeUndefined();
  });
});
