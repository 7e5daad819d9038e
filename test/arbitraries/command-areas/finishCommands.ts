import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const FINISH_COMMANDS: CommandDefinitions = {
  setWallFinish: {
    run: ({ project, wallId, flag }) =>
      engine.setWallFinish(project, wallId, flag ? 'left' : 'right', 'paint-sage'),
  },
};
