import {
  findEntity,
  findRoomAt,
  findWallGeometry,
  getBounds,
  getBoundsCenter,
  getElementOutline,
  getFloor,
  getSpanAt,
  getVectorAngle,
  type Measurement,
  type WallGeometry,
} from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useCompassName } from '@/components/plan-editor/site/useCompassName';
import { useFloorName, useRoomName } from '@/components/plan-editor/useElementNames';
import { useLanguage, useProject } from '@/lib/hooks';

function joinNames(...names: (string | undefined)[]): string {
  return names.filter(Boolean).join(' · ');
}

/** Returns a function that names the element of a measurement by its kind, its rooms and its floor. */
export function useMeasurementName(): (measurement: Measurement) => string {
  const { t } = useTranslation(['budget', 'editor', 'site']);
  const project = useProject();
  const language = useLanguage();
  const getRoomName = useRoomName();
  const getFloorName = useFloorName();
  const getCompassName = useCompassName();

  function findRoomName(roomId: string | null): string | undefined {
    const room = roomId === null ? undefined : findEntity(project, 'rooms', roomId);
    return room && getRoomName(room);
  }

  /** Names the rooms on both sides of a wall, at `distance` from its start. */
  function getAdjacentRoomNames({ left, right }: WallGeometry, distance: number): string {
    const roomIds = new Set([left, right].map((spans) => getSpanAt(spans, distance).roomId));
    return [...roomIds].map(findRoomName).filter(Boolean).join(' / ');
  }

  function getWallName(wallId: string, roomName: string | undefined): string | undefined {
    const geometry = findWallGeometry(project, wallId);
    if (!geometry) return undefined;
    const { exteriorSide, direction, length } = geometry;
    if (!exteriorSide)
      return joinNames(t('editor:tools.wall'), roomName ?? getAdjacentRoomNames(geometry, length / 2));
    const facingAngle = getVectorAngle(direction) + (exteriorSide === 'left' ? 90 : -90);
    return joinNames(t('elements.facade', { direction: getCompassName(facingAngle) }), roomName);
  }

  function getOpeningName(openingId: string): string | undefined {
    const opening = findEntity(project, 'openings', openingId);
    const geometry = opening && findWallGeometry(project, opening.wallId);
    if (!opening || !geometry) return undefined;
    return joinNames(
      t(`editor:tools.${opening.kind}`),
      getAdjacentRoomNames(geometry, opening.offset + opening.width / 2),
    );
  }

  function getElementName({
    element,
    item,
    groupId,
    floorId,
    roomId,
    subject,
  }: Measurement): string | undefined {
    if (!element) return t(groupId === 'earthworks' ? 'elements.grading' : 'elements.wholeFloor');
    // The design may no longer have an element that a renovation works on.
    if (groupId === 'demolition' && (subject || element.kind === 'wall'))
      return joinNames(subject?.[language] ?? t('editor:tools.wall'), findRoomName(roomId ?? null));
    switch (element.kind) {
      case 'wall':
        return getWallName(element.id, findRoomName(roomId ?? null));
      case 'opening':
        return getOpeningName(element.id);
      case 'roofOpening': {
        const room = findRoomAt(
          project,
          floorId,
          getBoundsCenter(getBounds(getElementOutline(project, element))),
        );
        return room ? getRoomName(room) : item.name[language];
      }
      case 'room':
        return findRoomName(element.id);
      case 'object': {
        const object = findEntity(project, 'objects', element.id);
        const room = object && findRoomAt(project, floorId, [object.x, object.y]);
        return room ? getRoomName(room) : item.name[language];
      }
      case 'terrainFeature': {
        const feature = findEntity(project, 'terrainFeatures', element.id);
        return t(`site:terrain.kinds.${feature?.kind ?? 'paving'}`);
      }
      default:
        return t(`editor:tools.${element.kind}`);
    }
  }

  return (measurement) => {
    const floorName =
      project.floors.length > 1 ? getFloorName(getFloor(project, measurement.floorId)) : undefined;
    return joinNames(getElementName(measurement), floorName);
  };
}
