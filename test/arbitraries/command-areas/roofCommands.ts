import { roofOpeningStyles } from '@atrio/catalog';
import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const ROOF_COMMANDS: CommandDefinitions = {
  coverFloor: {
    run: ({ project, floorId, selectItem }) =>
      engine.coverFloor(project, { floorId, type: selectItem(engine.ROOF_TYPES) }),
  },
  updateRoof: {
    run: ({ project, selectItem, length, flag }) =>
      engine.updateRoof(
        project,
        selectItem(project.roofs)?.id ?? 'missing',
        flag ? { pitch: 10 * length } : { type: selectItem(engine.ROOF_TYPES) },
      ),
  },
  addRoofOpening: {
    run: ({ project, floorId, selectItem, start }) =>
      engine.addRoofOpening(project, {
        floorId: selectItem(project.roofs)?.floorId ?? floorId,
        styleId: selectItem(roofOpeningStyles).id,
        position: start,
      }),
    addedKinds: ['roofOpening'],
  },
  updateRoofOpening: {
    run: ({ project, selectItem, length, flag }) =>
      engine.updateRoofOpening(
        project,
        selectItem(project.roofOpenings)?.id ?? 'missing',
        flag ? { width: length } : { height: length, styleId: selectItem(roofOpeningStyles).id },
      ),
  },
};
