import {
  findProjectMaterial,
  getFaceSpans,
  type WallFaceRef,
  type WallGeometry,
  type WallSide,
} from '@atrio/engine';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage, useProject } from '@/lib/hooks';
import { getCompassName } from '@/lib/i18n/compassNames';
import { getFloorName, getRoomName, type NamedFloor, type NamedRoom } from '@/lib/i18n/elementNames';
import { getWallSideNames } from '@/lib/i18n/wallSideNames';

export function useFloorName(): (floor: NamedFloor) => string {
  const { t } = useTranslation('editor');
  return useCallback((floor) => getFloorName(t, floor), [t]);
}

export function useRoomName(): (room: NamedRoom) => string {
  const { t } = useTranslation('editor');
  return useCallback((room) => getRoomName(t, room), [t]);
}

export function useWallSideNames(): (geometry: WallGeometry) => Record<WallSide, string> {
  const { t } = useTranslation('editor');
  const { t: translateSite } = useTranslation('site');
  const project = useProject();
  return (geometry) =>
    getWallSideNames(t, project, geometry, (direction) =>
      getCompassName(translateSite, direction, project.northAngle),
    );
}

/** Names a face by its room. If that room is on both sides of the wall, the name has the compass point. */
export function useWallFaceName(): (face: WallFaceRef) => string {
  const project = useProject();
  const getSideNames = useWallSideNames();
  return (face) => {
    const [{ geometry, span }] = getFaceSpans(project, face);
    return getSideNames({ ...geometry, [face.side]: [span] })[face.side];
  };
}

export function useMaterialName(): (materialId: string) => string {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const project = useProject();
  return (id) => findProjectMaterial(project, id)?.name[language] ?? t('materials.unknown', { id });
}
