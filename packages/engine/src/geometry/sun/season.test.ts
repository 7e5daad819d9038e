import { getSeason } from './season';

describe('getSeason', () => {
  it.each([
    [1, 40, 'winter'],
    [3, 40, 'spring'],
    [8, 40, 'summer'],
    [11, 40, 'autumn'],
    [12, -33, 'summer'],
    [4, -33, 'autumn'],
  ])('maps month %d at latitude %d to %s', (month, latitude, expected) => {
    expect(getSeason({ year: 2027, month, day: 15 }, latitude)).toBe(expected);
  });
});
