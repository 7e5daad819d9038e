import { COLLECTION_NAMES, findDanglingReference } from '../relations/relations';
import { getBudgetSettings } from '../schemas/budgetSettingsSchema';
import type { Building, Project } from '../schemas/projectSchema';
import type { DocumentPath } from './projectDocument';
import { ProjectFileError } from './projectFileError';

function assertUniqueField<Field extends string>(
  entities: readonly Record<NoInfer<Field>, unknown>[],
  field: Field,
  path: DocumentPath,
  usedValues = new Set<unknown>(),
): void {
  entities.forEach(({ [field]: value }, index) => {
    if (usedValues.has(value))
      throw new ProjectFileError('duplicateId', { path: [...path, index, field], value });
    usedValues.add(value);
  });
}

/** Ids are unique across all entity kinds, because derived geometry and review issues refer to an id alone. */
function assertUniqueIds(project: Project, path: DocumentPath): void {
  const usedIds = new Set<unknown>();
  for (const key of COLLECTION_NAMES) assertUniqueField(project[key], 'id', [...path, key], usedIds);
  assertUniqueField(project.floors, 'index', [...path, 'floors']);
  assertUniqueField(project.priceOverrides, 'materialOrItemId', [...path, 'priceOverrides']);
}

function assertReferences(project: Project, path: DocumentPath): void {
  for (const collectionName of COLLECTION_NAMES) {
    project[collectionName].forEach((entity, index) => {
      const reference = findDanglingReference(project, collectionName, entity);
      if (!reference) return;
      const referencePath = [...path, collectionName, index, ...reference.path];
      throw new ProjectFileError('danglingReference', { path: referencePath, value: reference.id });
    });
  }
}

/** One design is active, or none while the project holds an edit of its existing state. */
function assertActiveDesign({ designs, existingState }: Project, path: DocumentPath): void {
  if (!designs) return;
  assertUniqueField(designs, 'number', [...path, 'designs']);
  const activeIndices = designs.flatMap(({ building }, index) => (building ? [] : index));
  if (activeIndices.length > 1)
    throw new ProjectFileError('missingValue', { path: [...path, 'designs', activeIndices[1], 'building'] });
  if (activeIndices.length === 0 && !existingState)
    throw new ProjectFileError('missingValue', { path: [...path, 'existingState'] });
}

/** Checks the ids and references of `project`, of its existing state and of its inactive designs. */
export function assertIntegrity(project: Project, path: DocumentPath): void {
  function assertBuilding(building: Building | undefined, buildingPath: DocumentPath): void {
    if (!building) return;
    assertUniqueIds({ ...project, ...building }, buildingPath);
    assertReferences({ ...project, ...building }, buildingPath);
  }

  assertBuilding(project, path);
  assertBuilding(project.existingState, [...path, 'existingState']);
  project.designs?.forEach(({ building }, index) =>
    assertBuilding(building, [...path, 'designs', index, 'building']),
  );
  assertActiveDesign(project, path);
  assertUniqueField(getBudgetSettings(project).customLines, 'id', [...path, 'budgetSettings', 'customLines']);
}
