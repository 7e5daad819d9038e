import { isDeepEqual } from '../../foundation/caches/equality';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getPolygonDistance, getRegionRings } from '../../foundation/math/polygon';
import { getRoofGeometry } from '../../geometry/roofs/placedRoof';
import { getUncoveredFootprint } from '../../geometry/roofs/uncoveredFootprint';
import {
  findEntity,
  getFloorEntities,
  type EntityChanges,
  type EntityInput,
} from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_ROOF_CORNER_COUNT, type Roof, type RoofType } from '../../model/schemas/roofSchema';
import { acceptEdit, rejectCommand, type EditResult } from '../entities/editResult';
import { addEntities, updateEntities, updateEntity } from '../entities/entityWriters';
import { rejectInvalidOutline } from '../entities/outlineValidation';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { syncDownpipeCount } from '../synchronization/syncRoofs';

export type RoofChanges = Omit<EntityChanges<'roofs'>, 'floorId'>;
export type RoofInput = Pick<Roof, 'floorId' | 'type' | 'outline'> & RoofChanges;

const DEFAULT_ROOF_OVERHANG = 0.5;

const ROOF_TYPE_DEFAULTS: Record<RoofType, Pick<Roof, 'pitch' | 'materialId'>> = {
  flat: { pitch: 2, materialId: 'roof-membrane' },
  gable: { pitch: 30, materialId: 'clay-tile' },
  hip: { pitch: 30, materialId: 'slate' },
  mansard: { pitch: 20, materialId: 'slate' },
  modern: { pitch: 10, materialId: 'standing-seam' },
};

function addRoofs(project: Project, inputs: RoofInput[]): EditResult {
  const roofs = inputs.map((input): EntityInput<'roofs'> => ({
    ...ROOF_TYPE_DEFAULTS[input.type],
    overhang: DEFAULT_ROOF_OVERHANG,
    gutters: true,
    downpipeCount: 0,
    hasAutomaticDownpipes: input.downpipeCount === undefined,
    ...input,
  }));
  return addEntities(project, 'roofs', roofs);
}

/** Adds a roof on a drawn `outline`. */
export const addRoof = defineCommand((project: Project, input: RoofInput) => {
  return rejectInvalidOutline(input.outline, MAX_ROOF_CORNER_COUNT) ?? addRoofs(project, [input]);
});

/**
 * Adds a roof that follows the walls to each uncovered part of the floors `floorIds`.
 * `createdId` identifies the roof nearest to `point`.
 */
export const coverFloors = defineCommand(
  (project: Project, floorIds: string[], style: Omit<RoofInput, 'floorId' | 'outline'>, point: Point) => {
    const parts = floorIds.flatMap((floorId) =>
      getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId)).map((region) => ({
        ...region,
        floorId,
      })),
    );
    const nearestPart = findMinimum(parts, ({ polygon }) => getPolygonDistance(point, polygon));
    if (!nearestPart) return rejectCommand('noUncoveredFootprint');
    if (parts.flatMap(getRegionRings).some((ring) => ring.length > MAX_ROOF_CORNER_COUNT)) {
      return rejectCommand('countLimitExceeded', { field: 'outline', max: MAX_ROOF_CORNER_COUNT });
    }
    const sortedParts = [nearestPart, ...parts.filter((part) => part !== nearestPart)];
    return addRoofs(
      project,
      sortedParts.map(({ floorId, polygon, holes }) => ({
        ...style,
        floorId,
        outline: polygon,
        holes,
        followsWalls: true,
      })),
    );
  },
);

export function coverFloor(
  project: Project,
  input: Omit<RoofInput, 'outline'>,
  point: Point = [0, 0],
): CommandResult {
  return coverFloors(project, [input.floorId], input, point);
}

/** A roof from a file without `hasAutomaticDownpipes` is automatic if it has the default count. */
export function hasAutomaticDownpipes(project: Project, roof: Roof): boolean {
  return (
    roof.hasAutomaticDownpipes ?? roof.downpipeCount === getRoofGeometry(project, roof).defaultDownpipeCount
  );
}

/** A pitch or material that the user chose is kept when the type changes, except the pitch of a flat roof. */
function getTypeChanges(roof: Roof, type: RoofType): RoofChanges {
  if (type === roof.type) return {};
  const [previous, next] = [ROOF_TYPE_DEFAULTS[roof.type], ROOF_TYPE_DEFAULTS[type]];
  const resetsPitch = roof.pitch === previous.pitch || roof.type === 'flat' || type === 'flat';
  return {
    pitch: resetsPitch ? next.pitch : roof.pitch,
    materialId: roof.materialId === previous.materialId ? next.materialId : roof.materialId,
    direction: undefined,
  };
}

/** Setting `outline` stops the roof from following the walls or its porch, and setting `downpipeCount` fixes the count. */
export const updateRoof = defineCommand((project: Project, roofId: string, changes: RoofChanges) => {
  const storedRoof = findEntity(project, 'roofs', roofId);
  if (!storedRoof) return rejectCommand('elementNotFound');
  const roof = syncDownpipeCount(project, storedRoof);
  if (isDeepEqual(roof, { ...roof, ...changes })) return acceptEdit(project);
  const rejection = changes.outline && rejectInvalidOutline(changes.outline, MAX_ROOF_CORNER_COUNT);
  if (rejection) return rejection;

  return updateEntity(project, 'roofs', roofId, {
    ...getTypeChanges(roof, changes.type ?? roof.type),
    followsWalls: changes.outline ? false : roof.followsWalls,
    ...((changes.outline || changes.followsWalls) && roof.porchId && { porchId: undefined }),
    downpipeCount: roof.downpipeCount,
    hasAutomaticDownpipes: changes.downpipeCount === undefined && hasAutomaticDownpipes(project, roof),
    ...changes,
  });
});

export const setFloorRoofMaterial = defineCommand((project: Project, floorId: string, materialId: string) => {
  const roofs = getFloorEntities(project.roofs, floorId);
  return updateEntities(project, 'roofs', new Map(roofs.map((roof) => [roof.id, { materialId }])));
});
