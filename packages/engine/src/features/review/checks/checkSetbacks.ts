import { subtractShapes } from '../../../foundation/math/clipping';
import { findMinimum } from '../../../foundation/math/collections';
import { findLargestRegion, getLabelPosition, getRegionArea } from '../../../foundation/math/polygon';
import { removeSlivers } from '../../../foundation/math/regionEdges';
import { sumBy } from '../../../foundation/math/scalar';
import { getBoundaryClearances } from '../../../geometry/plots/boundaryClearances';
import { getPlotBuildings } from '../../../geometry/plots/plotBuildings';
import { getGroundFloor } from '../../../model/queries/floorQueries';
import type { Plot } from '../../../model/schemas/plotSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

const MAX_INTRUSION = 0.005;

function findBoundaryIssue(project: Project, plot: Plot, floorId: string): ReviewIssue | undefined {
  const outsideParts = removeSlivers(
    subtractShapes(getPlotBuildings(project, plot), [plot.polygon]),
    MAX_INTRUSION,
  );
  const largestPart = findLargestRegion(outsideParts);
  if (!largestPart) return undefined;
  return createIssue('beyondSetback', {
    messageKey: 'beyondBoundary',
    elementId: plot.id,
    floorId,
    position: getLabelPosition(largestPart),
    measurement: sumBy(outsideParts, getRegionArea),
  });
}

function findSetbackIssue(project: Project, plot: Plot, floorId: string): ReviewIssue | undefined {
  const clearance = findMinimum(
    getBoundaryClearances(project, plot),
    ({ distance, side }) => distance - side.setback,
    -MAX_INTRUSION,
  );
  if (!clearance) return undefined;
  return createIssue('beyondSetback', {
    elementId: plot.id,
    floorId,
    position: clearance.line[0],
    measurement: clearance.side.setback - clearance.distance,
  });
}

/** Reports, on the ground floor, each plot whose buildings cross its boundary or else one of its setbacks. */
export function checkSetbacks(project: Project, floorId: string): ReviewIssue[] {
  if (floorId !== getGroundFloor(project).id) return [];
  return project.plots.flatMap(
    (plot) => findBoundaryIssue(project, plot, floorId) ?? findSetbackIssue(project, plot, floorId) ?? [],
  );
}
