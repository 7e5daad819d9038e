import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFloorName, useRoomName } from '@/components/plan-editor/useElementNames';

import { useViewerState } from '../viewerContext';
import { SceneCaption } from './SceneCaption';

/** Names the floor and room that the walker is in. */
export function WalkCaption(): ReactNode {
  const { t } = useTranslation('viewer');
  const getFloorName = useFloorName();
  const getRoomName = useRoomName();
  const location = useViewerState((state) => state.walkLocation);
  if (!location) return null;
  if (!location.isInBuilding) return <SceneCaption>{t('movement.outside')}</SceneCaption>;
  const floorName = getFloorName(location.floor);
  return (
    <SceneCaption>{location.room ? `${floorName} · ${getRoomName(location.room)}` : floorName}</SceneCaption>
  );
}
