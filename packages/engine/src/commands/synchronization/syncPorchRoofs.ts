import { isDeepEqual } from '../../foundation/caches/equality';
import { findMinimum } from '../../foundation/math/collections';
import { getPolygonDistance } from '../../foundation/math/polygon';
import { fitPorchRoof } from '../../geometry/porches/porchRoof';
import { findEntity } from '../../model/queries/entities';
import { isPorch } from '../../model/queries/roomUsage';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_ROOF_CORNER_COUNT, type Roof } from '../../model/schemas/roofSchema';
import type { Room } from '../../model/schemas/roomSchema';

const PORCH_OVERHANG = 0.25;
const DEFAULT_MATERIAL_ID = 'standing-seam';

function findPorch(project: Project, roomId: string): Room | undefined {
  const room = findEntity(project, 'rooms', roomId);
  return room && isPorch(room) && room.polygon.length <= MAX_ROOF_CORNER_COUNT ? room : undefined;
}

/** Returns a single plane with the covering of the nearest roof. */
function createPorchRoof(project: Project, porch: Room): Roof {
  const nearestRoof = findMinimum(project.roofs, ({ outline }) =>
    getPolygonDistance(porch.polygon[0], outline),
  );
  return {
    id: createId(),
    floorId: porch.floorId,
    porchId: porch.id,
    type: 'modern',
    ...fitPorchRoof(project, porch),
    overhang: PORCH_OVERHANG,
    materialId: nearestRoof?.materialId ?? DEFAULT_MATERIAL_ID,
    gutters: nearestRoof?.gutters ?? true,
    downpipeCount: 0,
    hasAutomaticDownpipes: true,
  };
}

/** A pitch that the user did not change follows the depth of the porch. */
function syncPorchRoof(previousProject: Project, project: Project, roof: Roof): Roof | Roof[] {
  if (!roof.porchId) return roof;
  const porch = findPorch(project, roof.porchId);
  if (!porch) return [];
  const previousPorch = findPorch(previousProject, porch.id);
  const hasDefaultPitch = previousPorch && fitPorchRoof(previousProject, previousPorch).pitch === roof.pitch;
  const shape = fitPorchRoof(project, porch, hasDefaultPitch ? undefined : roof.pitch);
  const fittedRoof = { ...roof, ...shape, floorId: porch.floorId };
  return isDeepEqual(roof, fittedRoof) ? roof : fittedRoof;
}

/** Covers each new porch, fits the existing porch roofs, and removes those whose porch no longer exists. */
export function syncPorchRoofs(previousProject: Project, project: Project): Project {
  const newPorches = project.rooms.filter(
    (room) =>
      isPorch(room) &&
      findPorch(project, room.id) &&
      !findPorch(previousProject, room.id) &&
      !project.roofs.some(({ porchId }) => porchId === room.id),
  );
  const roofs = [
    ...project.roofs.flatMap((roof) => syncPorchRoof(previousProject, project, roof)),
    ...newPorches.map((porch) => createPorchRoof(project, porch)),
  ];
  return isDeepEqual(roofs, project.roofs) ? project : { ...project, roofs };
}
