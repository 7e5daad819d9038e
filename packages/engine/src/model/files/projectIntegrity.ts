import { COLLECTION_NAMES, findDanglingReference } from '../relations/relations';
import type { Project } from '../schemas/projectSchema';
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
export function assertUniqueIds(project: Project, path: DocumentPath): void {
  const usedIds = new Set<unknown>();
  for (const key of COLLECTION_NAMES) assertUniqueField(project[key], 'id', [...path, key], usedIds);
  assertUniqueField(project.floors, 'index', [...path, 'floors']);
  assertUniqueField(project.priceOverrides, 'materialOrItemId', [...path, 'priceOverrides']);
}

export function assertReferences(project: Project, path: DocumentPath): void {
  for (const collectionName of COLLECTION_NAMES) {
    project[collectionName].forEach((entity, index) => {
      const reference = findDanglingReference(project, collectionName, entity);
      if (!reference) return;
      const referencePath = [...path, collectionName, index, ...reference.path];
      throw new ProjectFileError('danglingReference', { path: referencePath, value: reference.id });
    });
  }
}
