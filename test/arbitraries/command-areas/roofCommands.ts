import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const ROOF_COMMANDS: CommandDefinitions = {
  coverFloor: {
    run: ({ project, floorId, selectItem }) =>
      engine.coverFloor(project, { floorId, type: selectItem(engine.ROOF_TYPES) }),
  },
};
