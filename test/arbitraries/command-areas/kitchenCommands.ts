import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const KITCHEN_COMMANDS: CommandDefinitions = {
  addKitchenRun: {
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
