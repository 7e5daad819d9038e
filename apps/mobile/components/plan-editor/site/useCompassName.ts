import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';
import { getCompassName } from '@/lib/i18n/compassNames';

/** Returns a function that names the compass point nearest to a plan direction in degrees from +x. */
export function useCompassName(): (direction: number) => string {
  const { t } = useTranslation('site');
  const { northAngle } = useProject();
  return (direction) => getCompassName(t, direction, northAngle);
}
