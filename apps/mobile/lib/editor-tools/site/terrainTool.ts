import { addTerrainFeature, type TerrainKind } from '@atrio/engine';

import type { EditorTool } from '../editorTool';
import { EMPTY_PATH, handlePathEvent, type PathState } from '../pathInput';
import { getOutlineFeedback } from './outlineFeedback';

export interface TerrainToolOptions {
  kind: TerrainKind;
}

export const terrainTool: EditorTool<PathState, TerrainToolOptions> = {
  initialState: EMPTY_PATH,
  defaultOptions: { kind: 'slope' },

  handleEvent(currentState, event, context) {
    const { state, completedPoints: polygon } = handlePathEvent(currentState, event, 'polygon', context);
    if (!polygon) return { state };
    return {
      state,
      command: (project) => addTerrainFeature(project, { kind: context.options.kind, polygon }),
      createdKind: 'terrainFeature',
    };
  },

  getFeedback: getOutlineFeedback,
};
