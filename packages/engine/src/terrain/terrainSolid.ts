import { getBoundsCorners } from '../math/bounds';
import type { Bounds } from '../math/point';
import type { Project } from '../project/projectSchema';
import { createPrism } from '../solids/primitives';
import type { Solid } from '../solids/solid';

export function getTerrainBounds(_project: Project): Bounds {
  return { minX: -30, minY: -30, maxX: 40, maxY: 40 };
}

export function getTerrainSolid(project: Project): Solid {
  const outline = getBoundsCorners(getTerrainBounds(project));
  const faces = createPrism({ outline, bottom: -1, top: -0.02, materialId: 'soil', topMaterialId: 'grass' });
  return { elementId: 'terrain', layer: 'terrain', faces };
}
