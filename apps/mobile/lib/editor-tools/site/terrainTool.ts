import { addPlot, addTerrainFeature, TERRAIN_KINDS } from '@atrio/engine';

import type { EditorTool } from '../editorTool';
import { EMPTY_PATH, handlePathEvent, type PathState } from '../pathInput';
import { getOutlineFeedback } from './outlineFeedback';

export const SITE_KINDS = ['plot', ...TERRAIN_KINDS] as const;
export type SiteKind = (typeof SITE_KINDS)[number];

export interface TerrainToolOptions {
  kind: SiteKind;
}

export const terrainTool: EditorTool<PathState, TerrainToolOptions> = {
  initialState: EMPTY_PATH,
  defaultOptions: { kind: 'slope' },

  handleEvent(currentState, event, context) {
    const { state, completedPoints: polygon } = handlePathEvent(currentState, event, 'polygon', context);
    if (!polygon) return { state };
    const { kind } = context.options;
    if (kind === 'plot')
      return { state, command: (project) => addPlot(project, polygon), createdKind: 'plot' };
    return {
      state,
      command: (project) => addTerrainFeature(project, { kind, polygon }),
      createdKind: 'terrainFeature',
    };
  },

  getFeedback: getOutlineFeedback,
};
