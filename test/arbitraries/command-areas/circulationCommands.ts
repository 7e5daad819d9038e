import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const CIRCULATION_COMMANDS: CommandDefinitions = {
  addStair: {
    run: ({ project, floorId, start: [x, y], selectItem }) =>
      engine.addStair(project, { floorId, x, y, shape: selectItem(engine.STAIR_SHAPES) }),
  },
  addRamp: {
    run: ({ project, floorId, start, end }) => engine.addRamp(project, { floorId, path: [start, end] }),
  },
  addElevator: {
    run: ({ project, start: [x, y] }) => engine.addElevator(project, { x, y }),
  },
};
