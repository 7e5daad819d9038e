import type { Point } from '../../foundation/math/point';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import type { TerrainSite } from './terrainSite';

interface RampDestination {
  polygon: Point[];
  depth: number;
}

/** Returns the basement floors, from the highest down, and the pits that an access ramp can lead to. */
export function getRampDestinations(features: TerrainFeature[], site: TerrainSite): RampDestination[] {
  const basementFloors = site.foundations
    .filter(({ elevation }) => elevation < site.groundFloorElevation)
    .reverse();
  return [
    ...basementFloors.map(({ region, elevation }) => ({ polygon: region.polygon, depth: -elevation })),
    ...features
      .filter(
        ({ kind, depthOrHeight }) => (kind === 'basement' || kind === 'excavation') && depthOrHeight > 0,
      )
      .map(({ polygon, depthOrHeight }) => ({ polygon, depth: depthOrHeight })),
  ];
}
