import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { memoizeByValue } from '../../foundation/caches/valueCache';
import type { Bounds } from '../../foundation/math/point';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { createGradedHeightField, createGradingPads, type GradingPad } from './grading';
import { createLawnMesh } from './lawnMesh';
import { appendPavings } from './pavings';
import type { HeightField, Relief } from './relief';
import { getReliefs } from './reliefs';
import { createSampleGrid, type SampleGrid } from './sampleGrid';
import { getTerrainBounds } from './terrainBounds';
import { createCutQuery, createTerrainCuts, type CutQuery, type TerrainCut } from './terrainCuts';
import { getTerrainSite, type TerrainSite } from './terrainSite';

/** The ground of a project: reliefs add up, pads grade the sum, and cuts replace parts of the result. */
export interface TerrainModel {
  reliefs: Relief[];
  pads: GradingPad[];
  grids: SampleGrid[];
  /** The graded ground, as if there were no cuts. */
  getGroundHeight: HeightField;
  cuts: TerrainCut[];
  findCutAt: CutQuery;
}

const computeTerrainModel = memoizeByValue((features: TerrainFeature[], site: TerrainSite): TerrainModel => {
  const reliefs = getReliefs(features);
  const pads = createGradingPads(reliefs, site);
  const getGroundHeight = createGradedHeightField(reliefs, pads);
  const grids = [...reliefs.map((relief) => relief.grid), ...pads.map((pad) => createSampleGrid(pad.bounds))];
  const planarCuts = createTerrainCuts(features, site, getGroundHeight);
  const cuts = appendPavings(planarCuts, features, grids, getGroundHeight).filter(
    ({ regions }) => regions.length > 0,
  );
  return { reliefs, pads, grids, getGroundHeight, cuts, findCutAt: createCutQuery(cuts) };
});

/** Returns the same object for as long as edits leave the ground unchanged. */
export const getTerrainModel = memoizeByReference((project: Project) =>
  computeTerrainModel(project.terrainFeatures, getTerrainSite(project)),
);

const computeLawnMesh = memoizeByValue(({ grids, getGroundHeight, cuts }: TerrainModel, bounds: Bounds) =>
  createLawnMesh(bounds, grids, cuts, getGroundHeight),
);

/** Returns the same object for as long as edits leave the ground and its bounds unchanged. */
export const getLawnMesh = memoizeByReference((project: Project) =>
  computeLawnMesh(getTerrainModel(project), getTerrainBounds(project)),
);
