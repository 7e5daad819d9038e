import { doBoundsIntersect } from '@atrio/engine';

import { placeLabels } from './labelPlacement';

const METERS_PER_POINT = 0.02;
const VISIBLE_BOUNDS = { minX: -4, minY: -6, maxX: 4, maxY: 6 };
const POINTER = { pointerPoint: [0, 0], visibleBounds: VISIBLE_BOUNDS };

describe('placeLabels', () => {
  it('moves a label from under the finger to above it', () => {
    const [{ bounds }] = placeLabels([{ text: '0.40 m', position: [0, -1] }], METERS_PER_POINT, POINTER);

    expect(bounds.minY).toBeGreaterThan(30 * METERS_PER_POINT);
  });

  it('moves a label beside a finger that is at the top of the view', () => {
    const label = { text: '4.00 m', position: [1, 5.5] };
    const [{ bounds }] = placeLabels([label], METERS_PER_POINT, { ...POINTER, pointerPoint: [1, 5.5] });

    expect(bounds).toMatchObject({ maxX: expect.closeTo(0.3), maxY: expect.closeTo(VISIBLE_BOUNDS.maxY) });
  });

  it('keeps a measurement near the edge on screen after the gesture', () => {
    const { minX } = POINTER.visibleBounds;
    const label = { text: '10.00 m', position: [minX + 0.1, 0], direction: [-1, 0] };
    const [{ bounds }] = placeLabels([label], METERS_PER_POINT, { ...POINTER, pointerPoint: null });

    expect(bounds.minX).toBeCloseTo(minX);
  });

  it('keeps the label of a long wall on screen', () => {
    const [{ bounds }] = placeLabels([{ text: '40.00 m', position: [-20, 0] }], METERS_PER_POINT, POINTER);

    expect(bounds.minX).toBeCloseTo(VISIBLE_BOUNDS.minX);
  });

  it('moves a colliding label of the selection to the other side of its edge', () => {
    const label = { text: '1.00 m', position: [2, 2] };
    const [, second] = placeLabels([label, label], METERS_PER_POINT);

    expect(second.bounds.maxY).toBeLessThan(2);
  });

  it('separates two labels at the same position', () => {
    const label = { text: '1.00 m', position: [2, 2] };
    const [first, second] = placeLabels([label, label], METERS_PER_POINT, POINTER);

    expect(doBoundsIntersect(first.bounds, second.bounds)).toBe(false);
  });
});
