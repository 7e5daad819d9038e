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
  deleteFloor: {
    getDeletedElements: ({ project, floorId }) => engine.getFloorElements(project, floorId),
    run: ({ project, floorId }) => engine.deleteFloor(project, floorId),
  },
};
