import { getBuildableRegions, type Plot, type Project, showsSite } from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';

/** Radius of the mark at a corner, as a multiple of the text size. */
const CORNER_MARK_RADIUS = 0.3;

function drawPlot(plot: Plot, { textSize }: SymbolOptions): Primitive[] {
  const tag = { layer: 'plot', elementId: plot.id } as const;
  const buildableRegions = plot.sides.some(({ setback }) => setback > 0) ? getBuildableRegions(plot) : [];
  return [
    ...buildableRegions.map(({ polygon }): Primitive => ({
      ...tag,
      type: 'polygon',
      points: polygon,
      lineWeight: 'thin',
      isDashed: true,
    })),
    { ...tag, type: 'polygon', points: plot.polygon, lineWeight: 'medium' },
    ...plot.polygon.map((center): Primitive => ({
      ...tag,
      type: 'arc',
      center,
      radius: CORNER_MARK_RADIUS * textSize,
      startAngle: 0,
      endAngle: 360,
      lineWeight: 'thin',
    })),
  ];
}

/** Returns the boundaries and dashed setback lines, which appear on the ground floor and the basements. */
export function drawPlots(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  if (!showsSite(project, floorId)) return [];
  return project.plots.flatMap((plot) => drawPlot(plot, options));
}
