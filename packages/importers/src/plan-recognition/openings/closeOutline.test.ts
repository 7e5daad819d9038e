import { getVectorAngle } from '@atrio/engine';
import {
  buildRoomStrips,
  completeStage,
  PIXELS_PER_METER,
  renderDrawing,
} from '@test/plan-pictures/stageInputs';

import type { Strip } from '../math/strip';
import { closeOutline } from './closeOutline';

async function findGlazing(strips: Strip[], path: string): Promise<Strip[]> {
  const drawing = await renderDrawing(`<path d="${path}"/>`);
  return completeStage(closeOutline(strips, drawing, PIXELS_PER_METER));
}

describe('closeOutline', () => {
  it('follows the three sides of a bay', async () => {
    const glazing = await findGlazing(buildRoomStrips().slice(1), 'M48 96l50 -50H302l50 50');
    expect(
      glazing.map(({ direction }) => Math.round(((getVectorAngle(direction) + 360) % 180) / 45) % 4).sort(),
    ).toEqual([0, 1, 3]);
  });

  it('leaves a terrace without walls', async () => {
    expect(await findGlazing(buildRoomStrips(), 'M48 96V20H352V96')).toEqual([]);
  });
});
