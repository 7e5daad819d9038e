import {
  buildCandidate,
  buildMask,
  buildRoomStrips,
  completeStage,
  DOOR_SYMBOL,
  PIXELS_PER_METER,
} from '@test/plan-pictures/stageInputs';

import { createStrip, type Strip } from '../math/strip';
import type { DetectedOpening } from '../openings/detectedOpening';
import { type Building, isolateBuilding, scoreBuilding } from './building';

const door = buildCandidate({ symbol: DOOR_SYMBOL });

function buildBuilding(pieces: Strip[], openings: DetectedOpening[] = [door]): Building {
  return completeStage(isolateBuilding(pieces, openings, buildMask([]), PIXELS_PER_METER));
}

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
    expect(buildBuilding([...buildRoomStrips(), strip]).pieces.includes(strip)).toBe(isKept);
  });
});

describe('scoreBuilding', () => {
  it('is positive for a room with a door', () => {
    expect(scoreBuilding(buildBuilding(buildRoomStrips()))).toBeGreaterThan(0);
  });

  it('is 0 for a frame without an opening', () => {
    expect(scoreBuilding(buildBuilding(buildRoomStrips(), []))).toBe(0);
  });

  it('is 0 for walls that enclose nothing', () => {
    expect(scoreBuilding(buildBuilding(buildRoomStrips().slice(0, 3)))).toBe(0);
  });
});
