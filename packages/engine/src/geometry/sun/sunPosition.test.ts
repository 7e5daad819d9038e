import sunVectors from '@test/vectors/sun.json';

import { getSiteInstant, resolveSite } from './siteTime';
import { computeSunPosition, getSunDirection } from './sunPosition';

const TOLERANCE_DEGREES = 0.2;

/** Returns the unit plan direction of a shadow at noon in mid-April, when clock noon is solar noon. */
function getNoonShadowDirection(latitude, northAngle) {
  const site = resolveSite({ latitude, longitude: 0, northAngle });
  const noon = getSiteInstant(site, { year: 2027, month: 4, day: 15 }, 12 * 60);
  const [x, y] = getSunDirection(computeSunPosition(noon, latitude, 0), northAngle);
  return [-x / Math.hypot(x, y), -y / Math.hypot(x, y)];
}

describe('computeSunPosition', () => {
  it.each(sunVectors)(
    'matches the ephemeris on $date at $latitude, $longitude',
    ({ date, latitude, longitude, expected }) => {
      const { azimuth, altitude } = computeSunPosition(new Date(date), latitude, longitude);

      expect(Math.abs(azimuth - expected.azimuth)).toBeLessThan(TOLERANCE_DEGREES);
      expect(Math.abs(altitude - expected.altitude)).toBeLessThan(TOLERANCE_DEGREES);
    },
  );

  it('omits refraction, so that antipodes have opposite altitudes at sunrise', () => {
    const sunrise = new Date('2027-03-20T06:10:00Z');

    expect(computeSunPosition(sunrise, 40, 0).altitude).toBeCloseTo(
      -computeSunPosition(sunrise, -40, 180).altitude,
      1,
    );
  });
});

describe('noon shadows', () => {
  it('point north at 40° N', () => {
    expect(getNoonShadowDirection(40, 0)).toEqual([expect.closeTo(0), expect.closeTo(1)]);
  });

  it('point south at 33° S', () => {
    expect(getNoonShadowDirection(-33, 0)).toEqual([expect.closeTo(0), expect.closeTo(-1)]);
  });

  it('point along plan +x when northAngle is 90°', () => {
    expect(getNoonShadowDirection(40, 90)).toEqual([expect.closeTo(1), expect.closeTo(0)]);
  });
});
