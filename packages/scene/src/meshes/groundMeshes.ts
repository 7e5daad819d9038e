import {
  createPlotSolids,
  expandBounds,
  type Face,
  getBoundsCorners,
  getTerrainBounds,
  getTerrainSolid,
  hasGround,
  LAWN_MATERIAL_ID,
  type Project,
  type Solid,
  toPoint3,
} from '@atrio/engine';

import { createSolidParts } from './floorMeshes';
import type { MeshPart } from './meshPart';
import { buildSolidMeshes } from './solidMeshBuilder';

export const HORIZON_DISTANCE = 6_000;
/**
 * Distances from the terrain's boundary to each ring of the lawn. The first overlaps the terrain to hide
 * cracks. Small triangles near the building keep the interpolated depth and UVs precise.
 */
const RING_OFFSETS = [-0.02, 60, 600, HORIZON_DISTANCE];

function createLawn(project: Project, terrain: Solid): Solid {
  const bounds = getTerrainBounds(project);
  const rings = RING_OFFSETS.map((offset) =>
    getBoundsCorners(expandBounds(bounds, offset)).map((corner) => toPoint3(corner, 0)),
  );
  const faces = rings.slice(1).flatMap((outer, ringIndex) =>
    rings[ringIndex].map((_, index, inner): Face => {
      const nextIndex = (index + 1) % inner.length;
      return {
        materialId: LAWN_MATERIAL_ID,
        vertices: [outer[index], outer[nextIndex], inner[nextIndex], inner[index]],
      };
    }),
  );
  return { ...terrain, faces };
}

/** Returns the terrain and a flat lawn from its boundary to the horizon. */
export function buildGroundParts(project: Project): MeshPart[] {
  if (!hasGround(project)) return [];
  const terrain = getTerrainSolid(project);
  return createSolidParts(buildSolidMeshes([terrain, createLawn(project, terrain)]), 'terrain', null);
}

export function buildPlotParts(project: Project): MeshPart[] {
  if (!hasGround(project)) return [];
  return createSolidParts(buildSolidMeshes(createPlotSolids(project)), 'terrain', null);
}
