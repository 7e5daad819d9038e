import { findMaterial, type Material } from '@atrio/catalog';

import type { Project } from '../schemas/projectSchema';
import { findEntity } from './entities';

/** Returns a catalog material, or a custom material with the name that `project` gives it. */
export function findProjectMaterial(project: Project, materialId: string): Material | undefined {
  const material = findMaterial(materialId);
  const name = findEntity(project, 'customMaterials', materialId)?.name;
  return material && name ? { ...material, name: { en: name, es: name } } : material;
}

export function getCustomMaterials(project: Project): Material[] {
  return project.customMaterials.flatMap(({ id }) => findProjectMaterial(project, id) ?? []);
}
