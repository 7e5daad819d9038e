import * as engine from '@atrio/engine';

import type { CommandContext, CommandDefinitions } from './commandDefinition';

function selectSlopeId({ project, selectItem }: CommandContext): string {
  return selectItem(project.terrainFeatures.filter(({ kind }) => kind === 'slope'))?.id ?? 'missing';
}

function selectPlotId({ project, selectItem }: CommandContext): string {
  return selectItem(project.plots)?.id ?? 'missing';
}

export const TERRAIN_COMMANDS: CommandDefinitions = {
  addTerrainFeature: {
    run: ({ project, start, length, degrees, selectItem }) =>
      engine.addTerrainFeature(project, {
        kind: selectItem(engine.TERRAIN_KINDS),
        polygon: engine.createRectangle(start, length, 2 * length, degrees),
      }),
  },
  addPlot: {
    run: ({ project, start, length, degrees }) =>
      engine.addPlot(project, engine.createRectangle(start, 5 * length, 8 * length, degrees)),
  },
  setPlotSideLength: {
    run: (context) =>
      engine.setPlotSideLength(context.project, selectPlotId(context), context.index % 4, 8 * context.length),
  },
  setPlotSetback: {
    run: (context) =>
      engine.setPlotSetback(context.project, selectPlotId(context), context.length, context.index % 4),
  },
  resizeSlope: {
    run: (context) =>
      engine.resizeSlope(context.project, selectSlopeId(context), { length: 5 * context.length }),
  },
  setSlopeGradient: {
    run: (context) => engine.setSlopeGradient(context.project, selectSlopeId(context), 5 * context.length),
  },
  setSlopeHeightAtBuilding: {
    run: (context) =>
      engine.setSlopeHeightAtBuilding(context.project, selectSlopeId(context), context.delta[0]),
  },
};
