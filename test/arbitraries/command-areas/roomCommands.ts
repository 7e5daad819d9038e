import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const ROOM_COMMANDS: CommandDefinitions = {
  addDivider: {
    run: ({ project, floorId, start, end }) => engine.addDivider(project, { floorId, start, end }),
  },
  moveDividers: {
    run: ({ project, delta }) =>
      engine.moveDividers(
        project,
        project.dividers.slice(0, 1).map((divider) => engine.previewDividerMove(project, divider, delta)),
      ),
  },
  addRoomTemplate: {
    addedKinds: ['opening', 'object'],
    // It furnishes its neighbors again, around the new door, if their furniture is the unedited template's.
    getDeletedElements: ({ project, floorId }) =>
      engine.toElementRefs(
        'object',
        engine
          .getFloorEntities(project.objects, floorId)
          .filter(({ x, y }) => engine.findRoomAt(project, floorId, [x, y])?.templateType),
      ),
    run: ({ project, floorId, start, flag, selectItem }) => {
      const roomType = selectItem(engine.ROOM_TYPES);
      const outline = engine.getRoomPresetOutline(
        project,
        floorId,
        flag ? roomType : selectItem(engine.ROOM_SHAPES),
        start,
        0.1,
      );
      const attachedOutline = engine.isOutdoorType(roomType)
        ? engine.getAttachedOutline(project, { floorId, roomType, points: [start], gridSize: 0.1 })
        : null;
      return engine.addRoomTemplate(project, { floorId, outline: attachedOutline ?? outline, roomType });
    },
  },
  moveRoom: {
    getMovedElements: ({ roomId }) => [{ kind: 'room', id: roomId }],
    run: ({ project, roomId, delta: [x, y], flag }) =>
      engine.moveElement(project, { kind: 'room', id: roomId }, flag ? [x, 0] : [0, y]),
  },
  rotateRoom: {
    getMovedElements: ({ roomId }) => [{ kind: 'room', id: roomId }],
    run: ({ project, roomId, degrees }) =>
      engine.rotateElement(project, { kind: 'room', id: roomId }, degrees),
  },
  updateRoom: {
    run: ({ project, roomId, flag }) =>
      engine.updateRoom(project, roomId, { isOutdoor: flag, wallPaintId: 'paint-sage' }),
  },
  setRoomEdgeLength: {
    keepsLockedLengths: true,
    getTypedLength: ({ roomId, flag, length }) => ({ roomId, edgeIndex: Number(flag), length }),
    run: ({ project, roomId, flag, length }) =>
      engine.setRoomEdgeLength(project, roomId, Number(flag), length),
  },
};
