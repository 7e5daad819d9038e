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
    run: ({ project, floorId, start, flag, selectItem }) => {
      const roomType = selectItem(engine.ROOM_TYPES);
      const outline = engine.getRoomPresetOutline(
        project,
        floorId,
        flag ? roomType : selectItem(engine.ROOM_SHAPES),
        start,
        0.1,
      );
      return engine.addRoomTemplate(project, { floorId, outline, roomType });
    },
  },
  updateRoom: {
    run: ({ project, roomId, flag }) =>
      engine.updateRoom(project, roomId, { isOutdoor: flag, wallPaintId: 'paint-sage' }),
  },
  setRoomEdgeLength: {
    keepsLockedLengths: true,
    run: ({ project, roomId, flag, length }) =>
      engine.setRoomEdgeLength(project, roomId, Number(flag), length),
  },
};
