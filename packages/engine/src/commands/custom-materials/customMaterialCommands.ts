import { createCustomMaterialId, type CustomAppearance, parseCustomMaterialId } from '@atrio/catalog';

import { isDeepEqual } from '../../foundation/caches/equality';
import {
  getCustomItemIds,
  getUsedMaterialIds,
  mapMaterialIds,
  type MaterialField,
  replaceCustomMaterialIds,
} from '../../model/materials/materialReferences';
import { findEntity } from '../../model/queries/entities';
import { getImageIds } from '../../model/queries/traceImageQueries';
import type { CustomMaterial } from '../../model/schemas/customMaterialSchema';
import { createId } from '../../model/schemas/ids';
import { DEFAULT_WORKTOP_MATERIAL_ID } from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_FLOOR_MATERIAL_ID, DEFAULT_WALL_PAINT_ID } from '../../model/schemas/roomSchema';
import { MAX_TRACE_IMAGE_COUNT } from '../../model/schemas/traceImageSchema';
import { acceptEdit, chainCommands, type EditResult, rejectCommand } from '../entities/editResult';
import { insertEntities, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';

export interface CustomMaterialInput extends CustomAppearance {
  name: string;
}

/** What a field holds after its material is deleted, by `name` or by `ownerName`. Any other field gets white paint. */
const DEFAULT_MATERIAL_IDS = new Map<string, string | null | undefined>([
  ['floorMaterialId', DEFAULT_FLOOR_MATERIAL_ID],
  ['stairs', DEFAULT_FLOOR_MATERIAL_ID],
  ['worktopMaterialId', DEFAULT_WORKTOP_MATERIAL_ID],
  ['splashbackMaterialId', null],
  ['leftFinishId', null],
  ['rightFinishId', null],
  ['finishId', undefined],
  ['ceilingMaterialId', undefined],
  ['openings', undefined],
  ['objects', undefined],
]);

function getDefaultMaterialId({ name, ownerName }: MaterialField): string | null | undefined {
  const key = [name, ownerName].find((candidate) => DEFAULT_MATERIAL_IDS.has(candidate));
  return key ? DEFAULT_MATERIAL_IDS.get(key) : DEFAULT_WALL_PAINT_ID;
}

function insertCustomMaterials(project: Project, materials: CustomMaterial[]): EditResult {
  return chainCommands(insertEntities(project, 'customMaterials', materials), (next) =>
    getImageIds(next).length > MAX_TRACE_IMAGE_COUNT
      ? rejectCommand('countLimitExceeded', { field: 'photo', max: MAX_TRACE_IMAGE_COUNT })
      : acceptEdit(next),
  );
}

/** Removes `materialId` from `customMaterials` and its items from `priceOverrides`. Elements keep the id. */
function removeMaterialEntries(project: Project, materialId: string): Project {
  const itemIds = getCustomItemIds(materialId);
  return {
    ...project,
    customMaterials: project.customMaterials.filter(({ id }) => id !== materialId),
    priceOverrides: project.priceOverrides.filter(
      ({ materialOrItemId }) => !itemIds.includes(materialOrItemId),
    ),
  };
}

/** Adds the custom materials of `sourceProject` that `copiedEntities` use and that `project` lacks. */
export function copyCustomMaterials(
  project: Project,
  sourceProject: Project,
  copiedEntities: object,
): EditResult {
  const missingMaterials = sourceProject.customMaterials.filter(
    ({ id }) => !findEntity(project, 'customMaterials', id),
  );
  if (missingMaterials.length === 0) return acceptEdit(project);
  const usedIds = getUsedMaterialIds(copiedEntities);
  return insertCustomMaterials(
    project,
    missingMaterials.filter(({ id }) => usedIds.has(id)),
  );
}

/** Adds a color or a photo to the project. `createdId` is its material id. */
export const addCustomMaterial = defineCommand(
  (project: Project, { name, ...appearance }: CustomMaterialInput) => {
    const id = createCustomMaterialId(appearance, createId());
    return findEntity(project, 'customMaterials', id)
      ? acceptEdit(project, [id])
      : insertCustomMaterials(project, [{ id, name: name.trim() }]);
  },
);

/** Changes a custom material wherever it is used. Another appearance gives it a new id. */
export const updateCustomMaterial = defineCommand(
  (project: Project, materialId: string, { name, ...appearance }: CustomMaterialInput) => {
    const newId = createCustomMaterialId(appearance, createId());
    const renamed = updateEntity(project, 'customMaterials', materialId, { name: name.trim() });
    if (isDeepEqual(parseCustomMaterialId(newId), parseCustomMaterialId(materialId))) return renamed;
    // Two sizes of one photo become one material if they get the same size.
    return chainCommands(renamed, (next) =>
      acceptEdit(
        replaceCustomMaterialIds(removeMaterialEntries(next, newId), new Map([[materialId, newId]])),
      ),
    );
  },
);

/** Removes a custom material with its price. The surfaces that had it return to their defaults. */
export const deleteCustomMaterial = defineCommand((project: Project, materialId: string) => {
  if (!findEntity(project, 'customMaterials', materialId)) return rejectCommand('elementNotFound');
  return acceptEdit(
    mapMaterialIds(removeMaterialEntries(project, materialId), (id, field) =>
      id === materialId ? getDefaultMaterialId(field) : id,
    ),
  );
});
