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

/** Names the compass point nearest to the plan `direction`, which is in degrees from +x. */
export function getCompassName(t: TFunction<'site'>, direction: number, northAngle: number): string {
  const bearing = normalizeDegrees(90 - direction - northAngle);
  const index = Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return t(`compass.${COMPASS_POINTS[index]}`);
}
