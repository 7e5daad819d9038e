import {
  findEntity,
  getVectorAngle,
  type Project,
  type WallGeometry,
  type WallSide,
  type WallSpan,
} from '@atrio/engine';
import type { TFunction } from 'i18next';

import { getRoomName } from './elementNames';

function joinRoomNames(t: TFunction<'editor'>, project: Project, spans: readonly WallSpan[]): string {
  const names = spans.map(({ roomId }) => {
    const room = roomId && findEntity(project, 'rooms', roomId);
    return room ? getRoomName(t, room) : t('wall.outside');
  });
  return [...new Set(names)].join(', ');
}

/** Names each side of a wall by the rooms that it faces. Sides with equal names also get their compass point. */
export function getWallSideNames(
  t: TFunction<'editor'>,
  project: Project,
  geometry: WallGeometry,
  getCompassName: (direction: number) => string,
): Record<WallSide, string> {
  const left = joinRoomNames(t, project, geometry.left);
  const right = joinRoomNames(t, project, geometry.right);
  if (left !== right) return { left, right };
  const angle = getVectorAngle(geometry.direction);
  return {
    left: `${left} (${getCompassName(angle + 90)})`,
    right: `${right} (${getCompassName(angle - 90)})`,
  };
}
