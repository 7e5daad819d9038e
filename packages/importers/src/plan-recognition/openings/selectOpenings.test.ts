import {
  buildCandidate,
  buildMask,
  buildRoomStrips,
  completeStage,
  DOOR_SYMBOL,
  PIXELS_PER_METER,
  renderDrawing,
} from '@test/plan-pictures/stageInputs';

import { createStrip, type Strip } from '../math/strip';
import type { OpeningCandidate } from './detectedOpening';
import { selectOpenings } from './selectOpenings';

const [top, ...otherWalls] = buildRoomStrips();

async function selectOrigins(walls: Strip[], candidates: OpeningCandidate[], svg = '') {
  const openings = completeStage(
    selectOpenings(candidates, buildMask(walls), await renderDrawing(svg), PIXELS_PER_METER),
  );
  return openings.map(({ origin }) => origin);
}

/** Returns a wall across the room at `y`, with a gap from x = 150 to `gapEnd`. */
function buildJambs(y: number, gapEnd: number): Strip[] {
  return [createStrip([45, y], [150, y], 10), createStrip([gapEnd, y], [355, y], 10)];
}

describe('selectOpenings', () => {
  it('closes a wide blank gap in the facade', async () => {
    const gap = buildCandidate(createStrip([150, 100], [240, 100], 10));
    expect(await selectOrigins([...otherWalls, ...buildJambs(100, 240)], [gap])).toEqual([gap.origin]);
  });

  it('leaves a wide blank gap between rooms open', async () => {
    const gap = buildCandidate(createStrip([150, 200], [240, 200], 10));
    expect(await selectOrigins([top, ...otherWalls, ...buildJambs(200, 240)], [gap])).toEqual([]);
  });

  it('keeps the better of two candidates for one gap', async () => {
    const doorway = buildCandidate(createStrip([150, 101], [190, 101], 10));
    const window = buildCandidate({ ...createStrip([150, 100], [190, 100], 10), lineCount: 3 });
    expect(await selectOrigins(buildJambs(100, 190), [doorway, window])).toEqual([window.origin]);
  });

  it('keeps the thinner of two equal candidates for one gap', async () => {
    const thick = buildCandidate(createStrip([150, 101], [190, 101], 20));
    const thin = buildCandidate(createStrip([150, 100], [190, 100], 10));
    expect(await selectOrigins(buildJambs(100, 190), [thick, thin])).toEqual([thin.origin]);
  });

  it('does not use one arc for a second door along the open leaf', async () => {
    const door = buildCandidate({ ...createStrip([150, 200], [210, 200], 10), symbol: DOOR_SYMBOL });
    const leaf = buildCandidate({
      ...createStrip([147, 205], [147, 265], 6),
      symbol: DOOR_SYMBOL,
      cornerCount: 2,
    });
    const walls = [top, ...otherWalls, ...buildJambs(200, 210), createStrip([147, 265], [147, 300], 6)];
    expect(await selectOrigins(walls, [door, leaf], '<path d="M150 205v60a60 60 0 0 0 60 -60"/>')).toEqual([
      door.origin,
    ]);
  });
});
