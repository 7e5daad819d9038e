import {
  type CompleteStep,
  createSubtask,
  getFloorSolids,
  type Project,
  type Solid,
  splitIntoBatches,
} from '@atrio/engine';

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

/** Merges `solids` by role and material. Door leaves get their own parts, because their vertices move. */
async function mergeSolids(
  solids: Solid[],
  floorId: string,
  completeStep: CompleteStep,
): Promise<MeshPart[]> {
  const batches = new Map<string, { role: PartRole; builder: SolidMeshBuilder }>();
  for (let index = 0; index < solids.length; index++) {
    if (index % SOLIDS_PER_STEP === 0) await completeStep(index / solids.length);
    const solid = solids[index];
    const role = getSolidRole(solid);
    const key = solid.motion ? `${role}/leaves` : role;
    const batch = batches.get(key) ?? { role, builder: new SolidMeshBuilder() };
    batches.set(key, batch);
    batch.builder.addSolid(solid);
  }
  return [...batches.values()].flatMap(({ role, builder }) =>
    createSolidParts(builder.createMeshes(), role, floorId),
  );
}

/** Returns the building parts of a floor. */
export async function buildFloorParts(
  project: Project,
  floorId: string,
  completeStep: CompleteStep,
): Promise<MeshPart[]> {
  const chunks = splitIntoBatches(getFloorSolids(project, floorId), SOLIDS_PER_CHUNK);
  const parts: MeshPart[] = [];
  for (const [index, solids] of chunks.entries()) {
    const completeChunkStep = createSubtask(completeStep, index / chunks.length, (index + 1) / chunks.length);
    parts.push(...(await mergeSolids(solids, floorId, completeChunkStep)));
  }
  return parts;
}
