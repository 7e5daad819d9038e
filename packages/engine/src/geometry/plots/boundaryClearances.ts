import { findMinimum } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { getClosestSegmentPoint, type Segment } from '../../foundation/math/segment';
import { getDistance } from '../../foundation/math/vector';
import type { Plot } from '../../model/schemas/plotSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getPlotBuildings } from './plotBuildings';
import { getPlotSides, type PlotSideGeometry } from './plotGeometry';

interface BoundaryClearance {
  side: PlotSideGeometry;
  /** The shortest line from a building to `side`. */
  line: Segment;
  distance: number;
}

function getConnectingLines({ polygon }: Region, side: Segment): Segment[] {
  return getPolygonEdges(polygon).flatMap((edge): Segment[] => [
    [edge[0], getClosestSegmentPoint(edge[0], ...side)],
    ...side.map((corner): Segment => [getClosestSegmentPoint(corner, ...edge), corner]),
  ]);
}

/** Returns the clearance of each side of `plot`, or none if the plot has no building. */
export function getBoundaryClearances(project: Project, plot: Plot): BoundaryClearance[] {
  const buildings = getPlotBuildings(project, plot);
  return getPlotSides(plot).flatMap((side) => {
    const [start] = side.segment;
    // Of the equal lines from a parallel wall, the one nearest to the start of the side is taken.
    const lines = buildings
      .flatMap((building) => getConnectingLines(building, side.segment))
      .sort((a, b) => getDistance(a[1], start) - getDistance(b[1], start));
    const line = findMinimum(lines, (candidate) => roundToStep(getDistance(...candidate), TOLERANCE));
    return line ? [{ side, line, distance: getDistance(...line) }] : [];
  });
}
