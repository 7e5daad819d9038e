import {
  findEntity,
  getBounds,
  getDirection,
  getLeftNormal,
  getRoomEdges,
  getRoomSpans,
  scaleVector,
} from '@atrio/engine';

import type { ElementManipulator } from '../elementHandle';
import { createLengthLabel } from '../previewShapes';
import { createRoomLengthEdit } from './roomLengthEdits';

/** A room that is smaller on screen has its labels outside. Sizes are in points. */
const MIN_INSIDE_LABEL_SIZE = { width: 150, height: 130 };
const MIN_LABELED_EDGE_POINTS = 12;

export const roomManipulator: ElementManipulator = {
  getLabels(roomId, { project, displayFormat, metersPerPoint }) {
    const room = findEntity(project, 'rooms', roomId);
    if (!room) return [];
    const { minX, minY, maxX, maxY } = getBounds(room.polygon);
    const hasSpaceInside =
      maxX - minX >= MIN_INSIDE_LABEL_SIZE.width * metersPerPoint &&
      maxY - minY >= MIN_INSIDE_LABEL_SIZE.height * metersPerPoint;
    const lockedSpans = getRoomSpans(project, room).filter(({ isLocked }) => isLocked);
    return [...lockedSpans, ...getRoomEdges(project, room)]
      .filter(({ isEditable, length }) => isEditable && length >= MIN_LABELED_EDGE_POINTS * metersPerPoint)
      .sort((a, b) => Number(b.isLocked) - Number(a.isLocked) || b.length - a.length)
      .map((edge) => ({
        ...createLengthLabel(edge.start, edge.end, displayFormat),
        direction: scaleVector(getLeftNormal(getDirection(edge.start, edge.end)), hasSpaceInside ? 1 : -1),
        lengthEdit: createRoomLengthEdit(project, room, edge),
      }));
  },
  getHandles: null,
  getHighlight: null,
  getMoveResult: null,
};
