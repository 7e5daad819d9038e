import { catalogItems } from '@atrio/catalog';
import * as engine from '@atrio/engine';

import type { CommandContext, CommandDefinitions } from './commandDefinition';

function selectObject({ project, selectItem }: CommandContext): engine.ElementRef {
  return { kind: 'object', id: selectItem(project.objects)?.id ?? 'missing' };
}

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
  resizeObject: {
    getMovedElements: (context) => [selectObject(context)],
    run: (context) =>
      engine.resizeObject(context.project, selectObject(context).id, {
        dimension: 'width',
        length: context.length,
        keepsProportions: context.flag,
      }),
  },
  mirrorObject: {
    getMovedElements: (context) => [selectObject(context)],
    run: (context) => engine.mirrorObject(context.project, selectObject(context).id),
  },
};
