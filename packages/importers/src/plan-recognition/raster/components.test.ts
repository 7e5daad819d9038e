import { completeStage, parseMask } from '@test/plan-pictures/stageInputs';

import { findComponents, findExterior } from './components';

describe('findComponents', () => {
  it('unites branches that meet in a later row', () => {
    const components = completeStage(findComponents(parseMask('#.#', '#.#', '###')));
    expect(components).toMatchObject([{ area: 7, minX: 0, minY: 0, maxX: 3, maxY: 3 }]);
  });

  it('separates pixels that share only a corner', () => {
    expect(completeStage(findComponents(parseMask('#.', '.#')))).toHaveLength(2);
  });
});

describe('findExterior', () => {
  it('excludes enclosed pixels', () => {
    const ring = parseMask('.....', '.###.', '.#.#.', '.###.');
    expect(completeStage(findExterior(ring))).toEqual(parseMask('#####', '#...#', '#...#', '#...#'));
  });
});
