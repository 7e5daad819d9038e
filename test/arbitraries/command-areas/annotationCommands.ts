import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const ANNOTATION_COMMANDS: CommandDefinitions = {
  addNote: {
    run: ({ project, floorId, start, end }) =>
      engine.addNote(project, { floorId, position: start, arrowTip: end, text: 'Socket' }),
  },
  addDimension: {
    run: ({ project, floorId, start, end }) => {
      const [from, to] = engine.snapMeasurement(project, floorId, [start, end], {
        tolerance: 1,
        gridSize: 0.1,
      });
      return engine.addDimension(project, { floorId, start: from.point, end: to.point });
    },
  },
};
