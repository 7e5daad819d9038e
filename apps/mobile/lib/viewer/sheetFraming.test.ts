import { getRevealShift, getSheetFraming } from './sheetFraming';

const SMALL_PHONE = { width: 360, height: 640 };

describe('getSheetFraming', () => {
  it.each([SMALL_PHONE, { width: 800, height: 840 }])(
    'changes nothing without a sheet in a view of %j',
    (size) => {
      expect(getSheetFraming(size, { right: 0, bottom: 0 }, 'orbit')).toEqual({
        horizontalShift: 0,
        verticalShift: 0,
        zoom: 1,
      });
    },
  );

  it('fits a building of 250 points between the top bar and a tall sheet', () => {
    const { verticalShift, zoom } = getSheetFraming(SMALL_PHONE, { right: 0, bottom: 370 }, 'orbit');
    const centerY = (0.5 - verticalShift) * 640;

    expect(centerY - 125 * zoom).toBeGreaterThan(96);
    expect(centerY + 125 * zoom).toBeLessThan(640 - 370);
  });

  it('fits a building of 600 points beside a side panel', () => {
    const { horizontalShift, zoom } = getSheetFraming(
      { width: 844, height: 390 },
      { right: 407, bottom: 0 },
      'orbit',
    );
    const centerX = (0.5 - horizontalShift) * 844;

    expect(centerX - 300 * zoom).toBeGreaterThan(0);
    expect(centerX + 300 * zoom).toBeLessThan(844 - 407);
  });

  it('keeps the field of view of a walk', () => {
    expect(getSheetFraming(SMALL_PHONE, { right: 0, bottom: 370 }, 'walk').zoom).toBe(1);
  });
});

describe('getRevealShift', () => {
  const size = { width: 400, height: 800 };

  it('lifts a selection from under a sheet to above it', () => {
    const [, shiftY] = getRevealShift(size, { right: 0, bottom: 400 }, [0.5, 0.8]);

    expect(0.8 - shiftY).toBeCloseTo(0.4, 1);
  });

  it('leaves the image in place without a sheet', () => {
    expect(getRevealShift(size, { right: 0, bottom: 0 }, [0.95, 0.95])).toEqual([0, 0]);
  });
});
