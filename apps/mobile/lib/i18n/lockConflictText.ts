import {
  type DisplayFormat,
  findEntity,
  findRoomLength,
  formatLength,
  formatLengthInput,
  type LockConflict,
  METERS_PER_INCH,
  type Project,
  type Room,
} from '@atrio/engine';
import type { TFunction } from 'i18next';

const MIN_IMPERIAL_LENGTH = METERS_PER_INCH / 8;

/** Unlike `formatLength`, never rounds a disagreement to zero. */
function formatDisagreement(meters: number, format: DisplayFormat): string {
  return format.unitSystem === 'metric'
    ? `${formatLengthInput(meters, format, 'feet')} m`
    : formatLength(Math.max(meters, MIN_IMPERIAL_LENGTH), format);
}

/** Returns the message that names the locks in the way of an edit, and the label of the offer to release them. */
export function getLockConflictText(
  t: TFunction<'locks'>,
  conflicts: LockConflict[],
  {
    project,
    format,
    getRoomName,
  }: { project: Project; format: DisplayFormat; getRoomName: (room: Room) => string },
): { message: string; releaseLabel: string } {
  const lockNames = new Set(
    conflicts.flatMap(({ roomId, edgeIndex }) => {
      const room = findEntity(project, 'rooms', roomId);
      const edge = room && findRoomLength(project, room, edgeIndex);
      if (!edge) return [];
      const length = formatLength(edge.length, format);
      return t('conflictingLock', { length, room: getRoomName(room) });
    }),
  );
  const count = lockNames.size;
  return {
    message: t('conflict', {
      count,
      disagreement: formatDisagreement(
        Math.max(...conflicts.map(({ disagreement }) => disagreement)),
        format,
      ),
      locks: [...lockNames].join('; '),
    }),
    releaseLabel: t('releaseAndApply', { count }),
  };
}
