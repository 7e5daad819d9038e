import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const OPENING_COMMANDS: CommandDefinitions = {
  addOpening: {
    addedKinds: ['opening'],
    run: ({ project, wallId, length, flag }) =>
      engine.addOpening(project, { wallId, kind: flag ? 'door' : 'window', offset: length }),
  },
  setOpeningWidth: {
    run: ({ project, openingId, length }) => engine.updateOpening(project, openingId, { width: length }),
  },
  setOpeningStyle: {
    run: ({ project, openingId, flag }) =>
      engine.setOpeningStyle(project, openingId, flag ? 'door-arched' : 'window-round'),
  },
};
