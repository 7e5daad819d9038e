import { type CompleteStep, getFloorSolids, type Project, type Solid } from '@atrio/engine';

import { setGeometryBounds } from './geometryBounds';
import type { MeshPart, PartRole } from './meshPart';
import { type SolidMesh, SolidMeshBuilder } from './solidMeshBuilder';

const SOLIDS_PER_STEP = 64;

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

/** Returns the building parts of a floor. Door leaves get their own parts, because their vertices move. */
export async function buildFloorParts(
  project: Project,
  floorId: string,
  completeStep: CompleteStep,
): Promise<MeshPart[]> {
  const solids = getFloorSolids(project, floorId);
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
