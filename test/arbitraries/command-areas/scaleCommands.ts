import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const SCALE_COMMANDS: CommandDefinitions = {
  scaleFloor: {
    // It replaces unedited template furniture.
    addedKinds: ['object'],
    getDeletedElements: ({ project, floorId }) =>
      engine.toElementRefs(
        'object',
        engine.getScaleGroup(project, floorId).flatMap((id) => engine.getFloorEntities(project.objects, id)),
      ),
    keepsLockedLengths: true,
    run: ({ project, floorId, length, start }) => {
      const factor = 0.85 + length / 10;
      return engine.scaleFloor(project, floorId, { factor, offset: engine.scaleVector(start, 1 - factor) });
    },
  },
};
