import {
  type CompleteStep,
  type Face,
  getFloorSolids,
  memoizeByReference,
  type Project,
  type Solid,
  splitIntoBatches,
} from '@atrio/engine';

import { BuildCache } from '../buildCache';
import { setGeometryBounds } from './geometryBounds';
import type { MeshPart, PartRole } from './meshPart';
import { type SolidMesh, SolidMeshBuilder } from './solidMeshBuilder';

const SOLIDS_PER_STEP = 64;
/** Bounds the builders' arrays, which take three times the memory of the meshes that they become. */
const SOLIDS_PER_CHUNK = 8192;

function getSolidRole(solid: Solid): PartRole {
  if (solid.layer === 'roofs' || solid.layer === 'drainage') return 'roof';
  return solid.isFacade ? 'facade' : 'interior';
}

export function createSolidParts(meshes: SolidMesh[], role: PartRole, floorId: string | null): MeshPart[] {
  return meshes.map(({ materialId, geometry, solidRanges }) => ({
    role,
    floorId,
    surface: { type: 'appearance', id: materialId },
    geometry: setGeometryBounds(geometry),
    solidRanges,
  }));
}

/** The faces that become one part. `faceLists[index]` belongs to `solids[index]`. */
interface FaceBatch {
  role: PartRole;
  solids: Solid[];
  faceLists: Face[][];
}

/** Groups faces by role and material. Door leaves get their own batches, because their vertices move. */
const getFaceBatches = memoizeByReference((solids: Solid[]): Map<string, FaceBatch> => {
  const batches = new Map<string, FaceBatch>();
  solids.forEach((solid) => {
    const role = getSolidRole(solid);
    const { faces } = solid;
    for (let start = 0, end = 0; start < faces.length; start = end) {
      const { materialId } = faces[start];
      while (end < faces.length && faces[end].materialId === materialId) end++;
      const key = `${role}/${solid.motion ? 'leaves' : 'fixed'}/${materialId}`;
      const batch = batches.get(key) ?? { role, solids: [], faceLists: [] };
      batches.set(key, batch);
      batch.solids.push(solid);
      batch.faceLists.push(end - start === faces.length ? faces : faces.slice(start, end));
    }
  });
  return batches;
});

const getChunks = memoizeByReference((solids: Solid[]) => splitIntoBatches(solids, SOLIDS_PER_CHUNK));

async function mergeBatch(
  { role, solids, faceLists }: FaceBatch,
  floorId: string,
  completeStep: () => Promise<void>,
): Promise<MeshPart[]> {
  const builder = new SolidMeshBuilder();
  for (let index = 0; index < solids.length; index++) {
    if (index % SOLIDS_PER_STEP === 0) await completeStep();
    builder.addSolid(solids[index], faceLists[index]);
  }
  return createSolidParts(builder.createMeshes(), role, floorId);
}

/** Returns the building parts of a floor. */
export async function buildFloorParts(
  project: Project,
  floorId: string,
  completeStep: CompleteStep,
  cache = new BuildCache(),
): Promise<MeshPart[]> {
  const chunks = getChunks(getFloorSolids(project, floorId));
  const parts: MeshPart[] = [];
  for (const [chunkIndex, solids] of chunks.entries()) {
    const batches = [...getFaceBatches(solids)];
    for (const [batchIndex, [key, batch]] of batches.entries()) {
      const progress = (chunkIndex + batchIndex / batches.length) / chunks.length;
      const batchParts = await cache.getValue(`solids/${floorId}/${chunkIndex}/${key}`, batch.solids, () =>
        mergeBatch(batch, floorId, () => completeStep(progress)),
      );
      parts.push(...batchParts);
    }
  }
  return parts;
}
