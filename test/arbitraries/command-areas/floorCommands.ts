import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const FLOOR_COMMANDS: CommandDefinitions = {
  addFloor: {
    run: ({ project, flag, length }) =>
      engine.addFloor(project, { position: flag ? 'above' : 'basement', copiesOuterWalls: length > 1 }),
  },
  setFloorHeight: {
    run: ({ project, floorId, length }) => engine.updateFloor(project, floorId, { height: length }),
  },
  addAttic: {
    run: ({ project, length }) => engine.addAttic(project, length / 3),
  },
  convertToAttic: {
    run: ({ project, floorId, length }) => engine.convertToAttic(project, floorId, length / 3),
  },
  setKneeWallHeight: {
    run: ({ project, floorId, length, flag }) =>
      engine.setKneeWallHeight(project, floorId, flag ? length / 3 : undefined),
  },
  setOpenToBelow: {
    run: ({ project, roomId, flag }) => engine.updateRoom(project, roomId, { isOpenToBelow: flag }),
  },
  setRoomLevel: {
    run: ({ project, roomId, length }) => engine.updateRoom(project, roomId, { level: (length - 3) / 2 }),
  },
  setFloorElevation: {
    run: ({ project, floorId, delta }) =>
      engine.updateFloor(project, floorId, {
        elevation: engine.getFloor(project, floorId).elevation + delta[0] / 2,
      }),
  },
  deleteFloor: {
    getDeletedElements: ({ project, floorId }) => engine.getFloorElements(project, floorId),
    run: ({ project, floorId }) => engine.deleteFloor(project, floorId),
  },
};
