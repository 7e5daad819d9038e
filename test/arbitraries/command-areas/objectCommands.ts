import { catalogItems } from '@atrio/catalog';
import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const OBJECT_COMMANDS: CommandDefinitions = {
  addObject: {
    addedKinds: ['object'],
    run: ({ project, floorId, start: [x, y], degrees, flag, selectItem }) =>
      engine.addObject(project, {
        floorId,
        catalogId: selectItem(catalogItems).id,
        x,
        y,
        rotation: degrees,
        snapTolerance: flag ? 1 : undefined,
      }),
  },
};
