import { getBoundsCenter } from '@atrio/engine';

import { revealWithBuilding } from './planFraming';
import { getVisibleBounds } from './viewport';

const RECTS = {
  canvasRect: { x: 0, y: 0, width: 400, height: 600 },
  visibleRect: { x: 0, y: 0, width: 400, height: 250 },
};
const BUILDING = { minX: 0, minY: 0, maxX: 10, maxY: 10 };
const CHAIR = { minX: 4, minY: 6, maxX: 5, maxY: 7 };

describe('revealWithBuilding', () => {
  it('centers a building that a sheet partly covers', () => {
    const viewport = revealWithBuilding(CHAIR, BUILDING, RECTS, { originX: 50, originY: 450, scale: 30 });

    expect(getBoundsCenter(getVisibleBounds(RECTS.visibleRect, viewport))).toEqual([
      expect.closeTo(5),
      expect.closeTo(5),
    ]);
  });

  it('keeps a close view that shows the selection', () => {
    const closeViewport = { originX: -300, originY: 750, scale: 100 };

    expect(revealWithBuilding(CHAIR, BUILDING, RECTS, closeViewport)).toBe(closeViewport);
  });
});
