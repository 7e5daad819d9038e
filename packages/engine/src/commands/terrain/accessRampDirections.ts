import { getVectorAngle } from '../../foundation/math/vector';
import { getTerrainModel } from '../../geometry/terrain/terrainModel';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';

/**
 * Returns `features` with a stored `direction` for each access ramp. The default chooses between equal edges by their
 * order, which a reflection reverses.
 */
export function storeRampDirections(project: Project, features: TerrainFeature[]): TerrainFeature[] {
  return features.map((feature) => {
    const cut = getTerrainModel(project).cuts.find(
      ({ source }) => source.type === 'feature' && source.feature.id === feature.id,
    );
    return cut?.downhill
      ? { ...feature, direction: feature.direction ?? getVectorAngle(cut.downhill) }
      : feature;
  });
}
