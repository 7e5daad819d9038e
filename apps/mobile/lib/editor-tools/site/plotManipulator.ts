import { findEntity, getPlotSides, type Plot, setPlotOutline, setPlotSideLength } from '@atrio/engine';

import type { LengthEdit } from '../editorTool';
import type { ElementManipulator } from '../elementHandle';
import { createLengthLabel, createLinePreview } from '../previewShapes';
import { createVertexHandles } from '../vertexHandles';

/** Returns the edit of a side, as number `position` of a sequence that goes once around `plot`. */
function createSideEdit(plot: Plot, sideIndex: number, position: number = 1): LengthEdit {
  const totalCount = plot.sides.length;
  return {
    title: 'plot:sideLength',
    segment: getPlotSides(plot)[sideIndex].segment,
    createCommand: (length) => (project) => setPlotSideLength(project, plot.id, sideIndex, length),
    sequence: {
      position,
      totalCount,
      findNextEdit: (project) => {
        const nextPlot = findEntity(project, 'plots', plot.id);
        return nextPlot && createSideEdit(nextPlot, (sideIndex + 1) % nextPlot.sides.length, position + 1);
      },
    },
  };
}

export const plotManipulator: ElementManipulator = {
  getHandles(plotId, context) {
    const points = findEntity(context.project, 'plots', plotId)?.polygon ?? [];
    return createVertexHandles(
      {
        points,
        shape: 'polygon',
        createCommand: (polygon) => (project) => setPlotOutline(project, plotId, polygon),
      },
      context,
    );
  },
  getLabels(plotId, { project, displayFormat }) {
    const plot = findEntity(project, 'plots', plotId);
    if (!plot) return [];
    return getPlotSides(plot).map(({ segment, outward }, index) => ({
      ...createLengthLabel(...segment, displayFormat),
      direction: outward,
      lengthEdit: createSideEdit(plot, index),
    }));
  },
  getHighlight(plotId, { project }) {
    const polygon = findEntity(project, 'plots', plotId)?.polygon;
    return polygon ? [createLinePreview([...polygon, polygon[0]])] : [];
  },
  getMoveResult: null,
};
