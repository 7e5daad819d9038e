import { getDaylight, getSiteInstant, resolveSite } from './siteTime';

const JUNE_SOLSTICE = { year: 2027, month: 6, day: 21 };

describe('resolveSite', () => {
  it('uses latitude 40 and longitude 0 when no location is set', () => {
    expect(resolveSite({ northAngle: 0 })).toMatchObject({
      latitude: 40,
      longitude: 0,
      isDefaultLocation: true,
    });
  });

  it.each([
    [-70.7, -5],
    [-3.7, 0],
    [139.7, 9],
  ])('derives the UTC offset at longitude %d as %d hours', (longitude, expected) => {
    expect(resolveSite({ latitude: 0, longitude, northAngle: 0 }).utcOffset).toBe(expected);
  });
});

describe('getSiteInstant', () => {
  it('applies a fractional UTC offset', () => {
    const site = resolveSite({ utcOffset: 5.5, northAngle: 0 });

    expect(getSiteInstant(site, JUNE_SOLSTICE, 60)).toEqual(new Date('2027-06-20T19:30:00Z'));
  });

  it("uses the device's time zone with the device's location", () => {
    const site = resolveSite({ utcOffset: 'device', northAngle: 0 });

    expect(getSiteInstant(site, JUNE_SOLSTICE, 15 * 60)).toEqual(new Date(2027, 5, 21, 15));
  });
});

describe('getDaylight', () => {
  it('returns sunrise and sunset in local time', () => {
    const { sunrise, sunset } = getDaylight(
      resolveSite({ latitude: 40, longitude: 135, northAngle: 0 }),
      JUNE_SOLSTICE,
    );

    expect([sunrise / 60, sunset / 60]).toEqual([expect.closeTo(4.52, 1), expect.closeTo(19.54, 1)]);
  });

  it.each([
    [80, 'polarDay'],
    [-80, 'polarNight'],
  ])('reports latitude %d in June as %s', (latitude, type) => {
    expect(getDaylight(resolveSite({ latitude, northAngle: 0 }), JUNE_SOLSTICE)).toEqual({ type });
  });
});
