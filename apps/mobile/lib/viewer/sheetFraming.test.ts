import { getSheetFraming } from './sheetFraming';

const SMALL_PHONE = { width: 360, height: 640 };

describe('getSheetFraming', () => {
  it.each([SMALL_PHONE, { width: 800, height: 840 }])(
    'changes nothing without a sheet in a view of %j',
    (size) => {
      expect(getSheetFraming(size, 0, 'orbit')).toEqual({ verticalShift: 0, zoom: 1 });
    },
  );

  it('fits a building of 250 points between the top bar and a tall sheet', () => {
    const { verticalShift, zoom } = getSheetFraming(SMALL_PHONE, 370, 'orbit');
    const centerY = (0.5 - verticalShift) * 640;

    expect(centerY - 125 * zoom).toBeGreaterThan(96);
    expect(centerY + 125 * zoom).toBeLessThan(640 - 370);
  });

  it('keeps the field of view of a walk', () => {
    expect(getSheetFraming(SMALL_PHONE, 370, 'walk').zoom).toBe(1);
  });
});
