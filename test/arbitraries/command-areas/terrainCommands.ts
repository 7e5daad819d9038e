import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const TERRAIN_COMMANDS: CommandDefinitions = {
  addTerrainFeature: {
    run: ({ project, start, length, degrees, selectItem }) =>
      engine.addTerrainFeature(project, {
        kind: selectItem(engine.TERRAIN_KINDS),
        polygon: engine.createRectangle(start, length, 2 * length, degrees),
      }),
  },
};
