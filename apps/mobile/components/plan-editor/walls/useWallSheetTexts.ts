import {
  formatArea,
  formatLength,
  getBuiltWallArea,
  getIntervalLength,
  getWallLength,
  getWallOpenings,
  getWallRun,
  type Interval,
  isWholeWall,
  sumBy,
  type Wall,
} from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useDisplayFormat, useProject } from '@/lib/hooks';

interface WallSheetTexts {
  title: string;
  subtitle: string;
  deletedMessage?: string;
}

/** Returns a function that describes the selection: a stretch, a whole wall or a curve. */
export function useWallSheetTexts(): (wall: Wall, stretch: Interval) => WallSheetTexts {
  const { t } = useTranslation(['editor', 'wallShapes']);
  const project = useProject();
  const displayFormat = useDisplayFormat();

  return (wall, stretch) => {
    const run = getWallRun(project, wall);
    const wallLength = formatLength(sumBy(run, getWallLength), displayFormat);
    if (!isWholeWall(wall, stretch)) {
      const length = formatLength(getIntervalLength(stretch), displayFormat);
      return {
        title: t('wallShapes:stretch.title'),
        subtitle: t('wallShapes:stretch.subtitle', { length, wallLength }),
        deletedMessage: t('wallShapes:stretch.deleted'),
      };
    }
    const area = sumBy(run, (part) => getBuiltWallArea(project, part));
    const areaText = t('wall.area', { area: formatArea(area, displayFormat) });
    if (run.length > 1)
      return { title: t('wallShapes:curve.title'), subtitle: `${wallLength} · ${areaText}` };
    const count = getWallOpenings(project, wall.id).length;
    return {
      title: t('wall.title'),
      subtitle: count > 0 ? `${areaText} · ${t('wall.openingCount', { count })}` : areaText,
    };
  };
}
