import { doBoundsIntersect, isPointInBounds } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { offsetShapes } from '../../foundation/math/clipping';
import { getOutlineDistance, getRegionRings, isPointInAnyRegion } from '../../foundation/math/polygon';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { createGroundMesh, SAMPLE_CLEARANCE_RATIO } from './groundMesh';
import { findMeshHeight } from './meshHeight';
import type { HeightField } from './relief';
import { getGridPoints, type SampleGrid } from './sampleGrid';
import { getFreeArea, type TerrainCut } from './terrainCuts';

/** Height of a paved surface above the lawn beside it. */
const PAVING_RISE = 0.02;
/** Separates rings that touch at a point, which cannot be triangulated. The lawn's overlap covers it. */
const MESH_INSET = 0.0005;

function createPaving(
  feature: TerrainFeature,
  cuts: TerrainCut[],
  grids: SampleGrid[],
  getGroundHeight: HeightField,
): TerrainCut {
  const area = getFreeArea(feature.polygon, cuts);
  const regions = offsetShapes(area.regions, -MESH_INSET);
  const rings = regions.flatMap(getRegionRings);
  const getInteriorPoints = (grid: SampleGrid): Point[] =>
    getGridPoints(grid).filter(
      (point) =>
        isPointInBounds(point, area.bounds) &&
        isPointInAnyRegion(point, regions) &&
        rings.every((ring) => getOutlineDistance(point, ring) > grid.step * SAMPLE_CLEARANCE_RATIO),
    );
  const getPavedHeight: HeightField = (point) => getGroundHeight(point) + PAVING_RISE;
  const nearbyGrids = grids.filter(({ bounds }) => doBoundsIntersect(bounds, area.bounds));
  const mesh = createGroundMesh(regions, nearbyGrids, getPavedHeight, getInteriorPoints);
  return {
    ...area,
    source: { type: 'feature', feature },
    mesh,
    getHeight: (point) => findMeshHeight(mesh, point) ?? getPavedHeight(point),
  };
}

/** Returns `cuts` followed by the paving that they leave space for. Later paving covers earlier paving. */
export function appendPavings(
  cuts: TerrainCut[],
  features: TerrainFeature[],
  grids: SampleGrid[],
  getGroundHeight: HeightField,
): TerrainCut[] {
  const allCuts = [...cuts];
  for (const feature of features.filter(({ kind }) => kind === 'paving').reverse())
    allCuts.push(createPaving(feature, allCuts, grids, getGroundHeight));
  return allCuts;
}
