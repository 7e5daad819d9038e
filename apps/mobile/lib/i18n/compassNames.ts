import { normalizeDegrees } from '@atrio/engine';
import type { TFunction } from 'i18next';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** Converts a plan direction in degrees from +x to a compass bearing, or a bearing to a plan direction. */
export function convertBearing(degrees: number, northAngle: number): number {
  return normalizeDegrees(90 - degrees - northAngle);
}

/** Names the compass point nearest to the plan `direction`, which is in degrees from +x. */
export function getCompassName(t: TFunction<'site'>, direction: number, northAngle: number): string {
  const bearing = convertBearing(direction, northAngle);
  const index = Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return t(`compass.${COMPASS_POINTS[index]}`);
}
