import type { ModelMaterialName } from '@atrio/catalog';
import type { Solid } from '@atrio/engine';
import type { BufferGeometry } from 'three';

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
  /** A catalog `Appearance`. */
  | { type: 'appearance'; id: string }
  /** A material that catalog models share. It is multiplied by their vertex colors. */
  | { type: 'model'; id: ModelMaterialName };

/** The geometry of one draw call, in three's axes. */
export interface MeshPart {
  role: PartRole;
  /** `null` for terrain. */
  floorId: string | null;
  surface: Surface;
  /** An `ObjectGeometry` for objects. */
  geometry: BufferGeometry;
  /** Empty for objects. */
  solidRanges: SolidRange[];
}

export function getSurfaceKey(surface: Surface): string {
  return `${surface.type}/${surface.id}`;
}

export function findVertexSolid({ solidRanges }: MeshPart, vertexIndex: number): Solid | undefined {
  return solidRanges.find(({ start, end }) => vertexIndex >= start && vertexIndex < end)?.solid;
}
