import { normalizeDegrees } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';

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

/** Returns a function that names the compass point nearest to a plan direction in degrees from +x. */
export function useCompassName(): (direction: number) => string {
  const { t } = useTranslation('site');
  const { northAngle } = useProject();
  return (direction) => {
    const bearing = normalizeDegrees(90 - direction - northAngle);
    const index = Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
    return t(`compass.${COMPASS_POINTS[index]}`);
  };
}
