import { buildMask, buildRoomStrips, completeStage, PIXELS_PER_METER } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { isolateBuilding } from './building';

describe('isolateBuilding', () => {
  it.each([
    {
      name: 'removes a scale bar beside the plan',
      strip: createStrip([50, 350], [250, 350], 8),
      isKept: false,
    },
    {
      name: 'removes a small shape in a room',
      strip: createStrip([150, 200], [180, 200], 20),
      isKept: false,
    },
    {
      name: 'keeps a freestanding wall in a room',
      strip: createStrip([150, 200], [250, 200], 6),
      isKept: true,
    },
  ])('$name', ({ strip, isKept }) => {
    const building = completeStage(
      isolateBuilding([...buildRoomStrips(), strip], [], buildMask([]), PIXELS_PER_METER),
    );
    expect(building.pieces.includes(strip)).toBe(isKept);
  });
});
