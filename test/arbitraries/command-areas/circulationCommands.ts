import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const CIRCULATION_COMMANDS: CommandDefinitions = {
  addStair: {
    run: ({ project, floorId, start: [x, y], selectItem }) =>
      engine.addStair(project, { floorId, x, y, shape: selectItem(engine.STAIR_SHAPES) }),
  },
  reshapeStair: {
    run: ({ project, kindIndex, degrees, selectItem }) =>
      engine.reshapeStair(project, selectItem(project.stairs)?.id ?? 'missing', {
        shape: engine.STAIR_SHAPES[kindIndex % engine.STAIR_SHAPES.length],
        rotation: degrees,
      }),
  },
  fitRampToFloor: {
    getMovedElements: ({ project, selectItem }) => [{ kind: 'ramp', id: selectItem(project.ramps).id }],
    run: ({ project, floorId, selectItem }) =>
      engine.fitRampToFloor(project, selectItem(project.ramps)?.id ?? 'missing', floorId),
  },
  addRamp: {
    run: ({ project, floorId, start, end }) => engine.addRamp(project, { floorId, path: [start, end] }),
  },
  addElevator: {
    run: ({ project, start: [x, y] }) => engine.addElevator(project, { x, y }),
  },
};
