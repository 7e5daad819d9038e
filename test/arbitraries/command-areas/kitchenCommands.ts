import * as engine from '@atrio/engine';

import type { CommandContext, CommandDefinitions } from './commandDefinition';

function getFloorObjects({ project, floorId }: CommandContext): engine.ElementRef[] {
  return engine.toElementRefs('object', engine.getFloorEntities(project.objects, floorId));
}

export const KITCHEN_COMMANDS: CommandDefinitions = {
  addKitchenRun: {
    // It replaces or moves the objects in its way.
    getDeletedElements: getFloorObjects,
    getMovedElements: getFloorObjects,
    run: ({ project, floorId, start, end }) => {
      const track = engine.findWallTrack(project, floorId, start);
      if (!track) return engine.addKitchenRun(project, floorId, [start, end]);
      const path = engine.traceKitchenPath(
        track,
        engine.getTrackDistance(track, start),
        engine.getTrackDistance(track, end),
      );
      return engine.addKitchenRun(project, floorId, path);
    },
  },
  setKitchenUnit: {
    run: ({ project, start, selectItem }) =>
      engine.setKitchenUnit(project, selectItem(project.kitchenRuns)?.id ?? 'missing', start, {
        kind: selectItem(engine.KITCHEN_UNIT_KINDS),
      }),
  },
};
