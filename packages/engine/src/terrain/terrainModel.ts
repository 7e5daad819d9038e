import type { Bounds } from '../math/point';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { memoizeByValue } from '../project/valueCache';
import { createGradingPads, getGradedHeight, type GradingPad } from './grading';
import { createLawnMesh, type LawnMesh } from './lawnMesh';
import { getReliefs, type HeightField, type Relief } from './reliefs';
import { createSampleGrid } from './sampleGrid';
import { createTerrainCuts, type TerrainCut } from './terrainCuts';
import type { TerrainFeature } from './terrainFeatureSchema';
import { getTerrainSite, type TerrainSite } from './terrainSite';

/** The ground of a project: reliefs add up, pads grade the sum, and cuts replace parts of the result. */
export interface TerrainModel {
  reliefs: Relief[];
  pads: GradingPad[];
  /** The graded ground, as if there were no cuts. */
  getGroundHeight: HeightField;
  cuts: TerrainCut[];
  bounds: Bounds;
}

const computeTerrainModel = memoizeByValue((features: TerrainFeature[], site: TerrainSite): TerrainModel => {
  const reliefs = getReliefs(features);
  const pads = createGradingPads(reliefs, site);
  const getGroundHeight: HeightField = (point) => getGradedHeight(reliefs, pads, point);
  const cuts = createTerrainCuts(features, site, getGroundHeight);
  return { reliefs, pads, getGroundHeight, cuts, bounds: site.bounds };
});

export const getLawnMesh = memoizeByReference(
  ({ reliefs, pads, getGroundHeight, cuts, bounds }: TerrainModel): LawnMesh => {
    const grids = [
      ...reliefs.map((relief) => relief.grid),
      ...pads.map((pad) => createSampleGrid(pad.bounds)),
    ];
    return createLawnMesh(bounds, grids, cuts, getGroundHeight);
  },
);

/** Returns the same object for as long as edits leave the ground unchanged. */
export const getTerrainModel = memoizeByReference((project: Project) =>
  computeTerrainModel(project.terrainFeatures, getTerrainSite(project)),
);
