import type { ModelMaterialName } from '@atrio/catalog';
import type { BufferGeometry, Matrix4 } from 'three';

import type { SolidRange } from './solidMeshBuilder';

/** The unit that display options show or hide. */
export type PartRole =
  | 'facade'
  | 'interior'
  | 'roof'
  | 'ceiling'
  | 'terrain'
  | 'indoorObjects'
  | 'outdoorObjects'
  /** Objects that fill a pit in the terrain, such as pools. */
  | 'sunkenObjects';

export type Surface =
  /** A catalog `Appearance`. The geometry has a `uv` attribute. */
  | { type: 'appearance'; id: string }
  /** A material that catalog models share. The geometry has a linear `color` attribute. */
  | { type: 'model'; id: ModelMaterialName };

/** The geometry of one draw call, in three's axes. */
export interface MeshPart {
  role: PartRole;
  /** `null` for terrain. */
  floorId: string | null;
  surface: Surface;
  geometry: BufferGeometry;
  /** Empty for objects. */
  solidRanges: SolidRange[];
  /** Set when `geometry` is drawn once for each matrix. The matrices hold no scale. */
  instanceMatrices?: Matrix4[];
}

export function getSurfaceKey(surface: Surface): string {
  return `${surface.type}/${surface.id}`;
}
