import { completeStage, renderInk } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { removeTextures } from './removeTextures';

const wall = createStrip([50, 100], [350, 100], 10);
const striped = createStrip([50, 200], [150, 200], 10);
const SVG = '<g stroke-width="10"><path d="M50 100H350"/><path d="M50 200H150" stroke-dasharray="2"/></g>';

describe('removeTextures', () => {
  it('removes a striped shape beside solid walls', async () => {
    expect(completeStage(removeTextures([wall, striped], await renderInk(SVG)))).toEqual([wall]);
  });

  it('keeps walls that are all hatched', async () => {
    expect(completeStage(removeTextures([striped], await renderInk(SVG)))).toEqual([striped]);
  });
});
