import {
  buildCandidate,
  buildMask,
  buildRoomStrips,
  buildStripLoop,
  completeStage,
  DOOR_SYMBOL,
  PIXELS_PER_METER,
} from '@test/plan-pictures/stageInputs';

import { createStrip, type Strip } from '../math/strip';
import type { DetectedOpening } from '../openings/detectedOpening';
import { type Building, isolateBuilding } from './building';
import { scoreBuilding } from './scoreBuilding';

const door = buildCandidate({ symbol: DOOR_SYMBOL });

function buildBuilding(pieces: Strip[], openings: DetectedOpening[] = [door]): Building {
  return completeStage(isolateBuilding(pieces, openings, buildMask([]), PIXELS_PER_METER));
}

describe('scoreBuilding', () => {
  it('is positive for a room with a door', () => {
    expect(scoreBuilding(buildBuilding(buildRoomStrips()))).toBeGreaterThan(0);
  });

  it('is 0 for a frame without an opening', () => {
    expect(scoreBuilding(buildBuilding(buildRoomStrips(), []))).toBe(0);
  });

  it('is 0 if no opening is in the facade', () => {
    const pieces = [...buildRoomStrips(), createStrip([50, 200], [350, 200], 10)];
    expect(scoreBuilding(buildBuilding(pieces, [{ ...door, origin: [100, 200] }]))).toBe(0);
  });

  it('is 0 for a small enclosure without a door', () => {
    const pieces = buildStripLoop([
      [80, 100],
      [200, 100],
      [200, 200],
      [80, 200],
    ]);
    expect(scoreBuilding(buildBuilding(pieces, [buildCandidate({ lineCount: 2 })]))).toBe(0);
  });

  it('is 0 for walls that enclose nothing', () => {
    expect(scoreBuilding(buildBuilding(buildRoomStrips().slice(0, 3)))).toBe(0);
  });
});
