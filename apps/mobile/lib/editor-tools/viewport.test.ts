import { getVisibleBounds, revealBounds } from './viewport';

const RECT = { x: 0, y: 0, width: 400, height: 200 };
const VIEWPORT = { originX: 0, originY: 200, scale: 50 };

describe('revealBounds', () => {
  it('keeps a viewport that already shows the bounds', () => {
    expect(revealBounds({ minX: 1, minY: 1, maxX: 2, maxY: 2 }, RECT, VIEWPORT)).toBe(VIEWPORT);
  });

  it('pans by the smallest distance that shows the bounds', () => {
    const viewport = revealBounds({ minX: 1, minY: -1, maxX: 2, maxY: 2 }, RECT, VIEWPORT);

    expect(getVisibleBounds(RECT, viewport)).toEqual({ minX: 0, minY: -1, maxX: 8, maxY: 3 });
  });

  it('zooms out for bounds that are larger than the rectangle', () => {
    expect(revealBounds({ minX: 0, minY: 0, maxX: 2, maxY: 8 }, RECT, VIEWPORT).scale).toBe(25);
  });

  it('centers the bounds when it zooms out', () => {
    const viewport = revealBounds({ minX: 0, minY: 0, maxX: 2, maxY: 8 }, RECT, VIEWPORT);

    expect(getVisibleBounds(RECT, viewport)).toMatchObject({ minX: -7, maxX: 9 });
  });
});
