import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { applyOffsets, intersectShapes, subtractShapes, unionShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import {
  getLabelPosition,
  getPolygonArea,
  getPolygonDistance,
  getRegionArea,
} from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { getGroundFloor } from '../../model/queries/floorQueries';
import type { Plot } from '../../model/schemas/plotSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorExtent } from '../floors/floorExtent';

/** Areas in m². */
export interface PlotCoverage {
  area: number;
  builtArea: number;
  coveragePercent: number;
}

/** Anything narrower that remains around an open yard is a garden wall. */
const MIN_BUILDING_WIDTH = 0.8;

function getGroundFloorBuildings(project: Project, floorId: string): Region[] {
  const extent = getFloorExtent(project, floorId);
  const yards = subtractShapes(
    getFloorEntities(project.rooms, floorId).filter(({ isOutdoor }) => isOutdoor),
    project.roofs.map(({ outline, holes = [] }) => ({ polygon: outline, holes })),
  );
  if (yards.length === 0) return extent;
  return applyOffsets(subtractShapes(extent, yards), [-MIN_BUILDING_WIDTH / 2, MIN_BUILDING_WIDTH / 2]);
}

/** Returns the floors above ground as seen from the sky, with porches and balconies but without eaves and open yards. */
const getBuildings = memoizeByReference((project: Project): Region[] => {
  const groundFloor = getGroundFloor(project);
  return unionShapes([
    ...getGroundFloorBuildings(project, groundFloor.id),
    ...project.floors
      .filter(({ index }) => index > groundFloor.index)
      .flatMap(({ id }) => getFloorExtent(project, id)),
  ]);
});

/** Returns the buildings whose centers are on `plot`, or nearer to it than to any other plot. */
export const getPlotBuildings = memoizeByReference((project: Project, plot: Plot): Region[] =>
  getBuildings(project).filter((building) => {
    const center = getLabelPosition(building);
    return findMinimum(project.plots, ({ polygon }) => getPolygonDistance(center, polygon)) === plot;
  }),
);

export function getPlotCoverage(project: Project, { polygon }: Plot): PlotCoverage {
  const area = getPolygonArea(polygon);
  const builtArea = sumBy(intersectShapes(getBuildings(project), [polygon]), getRegionArea);
  return { area, builtArea, coveragePercent: area > 0 ? (100 * builtArea) / area : 0 };
}
