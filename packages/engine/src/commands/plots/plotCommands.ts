import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { getPlotSides } from '../../geometry/plots/plotGeometry';
import { findEntity } from '../../model/queries/entities';
import { MAX_PLOT_CORNER_COUNT, MAX_SETBACK, type Plot, type PlotSide } from '../../model/schemas/plotSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { rejectCommand } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { rejectInvalidOutline } from '../entities/outlineValidation';
import { defineCommand } from '../synchronization/defineCommand';
import { resizePlotSide } from './resizePlotSide';

/** Adds a plot without setbacks, because those depend on local rules. */
export const addPlot = defineCommand(
  (project: Project, polygon: Point[]) =>
    rejectInvalidOutline(polygon, MAX_PLOT_CORNER_COUNT) ??
    addEntity(project, 'plots', { polygon, sides: polygon.map(() => ({ setback: 0 })) }),
);

/** Gives each side of `polygon` the setback of the side that it replaces. A changed length is no longer measured. */
function inheritSides(plot: Plot, polygon: Point[]): PlotSide[] {
  const sides = getPlotSides(plot);
  return getPolygonEdges(polygon).map((edge, index) => {
    const nearestSide =
      findMinimum(sides, ({ segment }) =>
        Math.min(getDistance(segment[0], edge[0]), getDistance(segment[1], edge[1])),
      ) ?? sides[0];
    const { setback, isMeasured, length } = polygon.length === sides.length ? sides[index] : nearestSide;
    return { setback, isMeasured: isMeasured && Math.abs(getDistance(...edge) - length) < TOLERANCE };
  });
}

export const setPlotOutline = defineCommand((project: Project, plotId: string, polygon: Point[]) => {
  const plot = findEntity(project, 'plots', plotId);
  if (!plot) return rejectCommand('elementNotFound');
  return (
    rejectInvalidOutline(polygon, MAX_PLOT_CORNER_COUNT) ??
    updateEntity(project, 'plots', plotId, { polygon, sides: inheritSides(plot, polygon) })
  );
});

/** Sets the length of one side, and keeps the lengths that were set before. */
export const setPlotSideLength = defineCommand(
  (project: Project, plotId: string, sideIndex: number, length: number) => {
    const plot = findEntity(project, 'plots', plotId);
    if (!plot?.sides[sideIndex]) return rejectCommand('elementNotFound');
    if (!(length > TOLERANCE)) return rejectCommand('outlineTooSmall');
    const polygon = resizePlotSide(plot, sideIndex, length);
    if (!polygon) return rejectCommand('sidesDoNotMeet');
    const sides = plot.sides.map((side, index) =>
      index === sideIndex ? { ...side, isMeasured: true } : side,
    );
    return (
      rejectInvalidOutline(polygon, MAX_PLOT_CORNER_COUNT) ??
      updateEntity(project, 'plots', plotId, { polygon, sides })
    );
  },
);

/** Sets the setback of one side, or of all sides without a `sideIndex`. */
export const setPlotSetback = defineCommand(
  (project: Project, plotId: string, setback: number, sideIndex?: number) => {
    const plot = findEntity(project, 'plots', plotId);
    if (!plot?.sides[sideIndex ?? 0]) return rejectCommand('elementNotFound');
    if (!(setback >= 0 && setback <= MAX_SETBACK))
      return rejectCommand('valueOutOfRange', { field: 'setback', min: 0, max: MAX_SETBACK });
    const sides = plot.sides.map((side, index) =>
      index === (sideIndex ?? index) ? { ...side, setback } : side,
    );
    return updateEntity(project, 'plots', plotId, { sides });
  },
);
