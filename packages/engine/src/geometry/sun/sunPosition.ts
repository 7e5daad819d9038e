import { getPosition } from 'suncalc';

import type { Point3 } from '../../foundation/math/point';
import { toRadians } from '../../foundation/math/scalar';

export interface SunPosition {
  /** Degrees clockwise from true north. */
  azimuth: number;
  /** Degrees above the horizon, without atmospheric refraction. */
  altitude: number;
}

/** suncalc applies the refraction of this apparent altitude to every lower one. */
const APPARENT_HORIZON_ALTITUDE = 0.48;
const ARC_MINUTES_PER_DEGREE = 60;

/** Returns the refraction in degrees by Bennett's formula. */
function getRefraction(apparentAltitude: number): number {
  const altitude = Math.max(apparentAltitude, APPARENT_HORIZON_ALTITUDE);
  return 1 / Math.tan(toRadians(altitude + 7.31 / (altitude + 4.4))) / ARC_MINUTES_PER_DEGREE;
}

export function computeSunPosition(date: Date, latitude: number, longitude: number): SunPosition {
  const { azimuth, altitude } = getPosition(date, latitude, longitude);
  return { azimuth, altitude: altitude - getRefraction(altitude) };
}

/** Returns the unit vector towards the sun in plan axes. `northAngle` runs clockwise from +y to true north. */
export function getSunDirection({ azimuth, altitude }: SunPosition, northAngle: number): Point3 {
  const bearing = toRadians(azimuth + northAngle);
  const horizontalLength = Math.cos(toRadians(altitude));
  return [
    Math.sin(bearing) * horizontalLength,
    Math.cos(bearing) * horizontalLength,
    Math.sin(toRadians(altitude)),
  ];
}
