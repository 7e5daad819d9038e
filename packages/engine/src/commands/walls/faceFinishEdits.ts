import { findMaterial } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { findFaceFinish, getFacePosition } from '../../geometry/walls/faceFinishes';
import { type FaceSpan, getRoomFaceSpans } from '../../geometry/walls/faceSpans';
import { findEntity } from '../../model/queries/entities';
import type { FaceFinish, FaceFinishChanges } from '../../model/schemas/finishSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { EXPOSED_FINISH_ID } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

export interface FaceSpanEdit extends FaceSpan {
  changes: FaceFinishChanges;
}

export function isGlass(materialId: string): boolean {
  return findMaterial(materialId)?.category === 'glass';
}

/** Returns `finishes` after `edits`, without those that change nothing, or undefined if none remains. */
function applyEdits(finishes: FaceFinish[], edits: FaceSpanEdit[]): FaceFinish[] | undefined {
  const replacements = edits.flatMap(({ geometry: { wall }, side, span, changes }) =>
    span.roomIntervals.map((interval) => {
      const part = { ...interval, wall, side };
      const previous = findFaceFinish(finishes, part);
      return { previous, next: { ...previous, ...changes, ...getFacePosition(part) } };
    }),
  );
  const nextFinishes = [
    ...replacements.map(({ next }) => next),
    ...finishes.filter((finish) => !replacements.some(({ previous }) => previous === finish)),
  ].filter(({ finishId, isRotated, wainscot }) =>
    [finishId, isRotated, wainscot].some((value) => value !== undefined),
  );
  return nextFinishes.length > 0 ? nextFinishes : undefined;
}

/** Changes single faces of rooms. It ignores a span that faces no room. */
export function editFaceSpans(project: Project, edits: FaceSpanEdit[]): EditResult {
  const changesById = new Map<string, Partial<Room>>();
  groupItems(edits, ({ span }) => span.roomId).forEach((roomEdits, roomId) => {
    const room = roomId && findEntity(project, 'rooms', roomId);
    if (room) changesById.set(room.id, { faceFinishes: applyEdits(room.faceFinishes ?? [], roomEdits) });
  });
  return updateEntities(project, 'rooms', changesById);
}

/** Returns true if the side has a finish of its own that would hide the paint of its room. Glass stays clear. */
function hidesRoomPaint({ geometry: { wall }, side }: FaceSpan): boolean {
  const finishId = wall[`${side}FinishId`];
  return finishId !== null && !(finishId === EXPOSED_FINISH_ID && isGlass(wall.materialId));
}

/** Returns the face finishes with which the wall finishes among `changes` show on every face of `room`. */
export function coverRoomFaces(project: Project, room: Room, changes: Partial<Room>): Room['faceFinishes'] {
  const finishes = (room.faceFinishes ?? []).map((finish) => ({
    ...finish,
    ...('wallPaintId' in changes && { finishId: undefined }),
    ...('isWallFinishRotated' in changes && { isRotated: undefined }),
    ...('wainscot' in changes && { wainscot: undefined }),
  }));
  const finishId = changes.wallPaintId;
  const hiddenSpans = finishId ? getRoomFaceSpans(project, room).filter(hidesRoomPaint) : [];
  return applyEdits(
    finishes,
    hiddenSpans.map((faceSpan) => ({ ...faceSpan, changes: { finishId } })),
  );
}
