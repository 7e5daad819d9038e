import type { Opening } from '@atrio/engine';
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
import { isolateBuilding } from './building';
import { createElements } from './createElements';

function createOpenings(openings: DetectedOpening[], partitions: Strip[] = []): Opening[] {
  const strips = [...buildRoomStrips(), ...partitions];
  const building = completeStage(isolateBuilding(strips, openings, buildMask([]), PIXELS_PER_METER));
  return completeStage(createElements(strips, building)).openings;
}

describe('createElements', () => {
  it('positions an opening along its wall in meters', () => {
    expect(createOpenings([buildCandidate()])).toMatchObject([{ offset: 1.1, width: 0.8 }]);
  });

  it.each([
    { styleId: 'door-hinged', symbol: DOOR_SYMBOL },
    { styleId: 'door-double', symbol: { ...DOOR_SYMBOL, leafCount: 2 } },
    { styleId: 'door-hinged', lineCount: 0 },
    { styleId: 'window-casement', lineCount: 3 },
    { styleId: 'window-casement', lineCount: 0, length: 100 },
  ])('chooses $styleId for facade opening %#', ({ styleId, ...fields }) => {
    expect(createOpenings([buildCandidate(fields)])).toMatchObject([{ styleId }]);
  });

  it.each([
    { styleId: 'door-doorway', lineCount: 0 },
    { styleId: 'door-sliding', lineCount: 3 },
  ])('chooses $styleId for $lineCount lines between rooms', ({ styleId, lineCount }) => {
    const openings = createOpenings(
      [buildCandidate({ origin: [100, 200], lineCount })],
      [createStrip([50, 200], [350, 200], 10)],
    );
    expect(openings).toMatchObject([{ styleId }]);
  });

  it('shortens an opening that overlaps an earlier one', () => {
    const openings = createOpenings([buildCandidate(), buildCandidate({ origin: [130, 100] })]);
    expect(openings[1]).toMatchObject({ offset: 1.9, width: 0.6 });
  });

  it('removes a partition that consists of a door which walls block on both sides', () => {
    const strips = [
      ...buildRoomStrips(),
      ...[188, 212].map((y) => createStrip([50, y], [350, y], 4)),
      createStrip([95, 200], [145, 200], 6),
    ];
    const door = buildCandidate({ origin: [100, 200], thickness: 6 });
    const building = completeStage(isolateBuilding(strips, [], buildMask([]), PIXELS_PER_METER));
    const { walls } = completeStage(createElements(strips, { ...building, openings: [door] }));
    expect(walls).toHaveLength(strips.length - 1);
  });

  it('reverses a door that would swing into a wall', () => {
    const openings = createOpenings(
      [buildCandidate({ symbol: DOOR_SYMBOL })],
      [createStrip([50, 132], [350, 132], 6)],
    );
    expect(openings).toMatchObject([{ swingSide: 'left' }]);
  });
});
