import { findMaterial, type MaterialCategory } from '@atrio/catalog';

const UNIFORM_CATEGORIES: MaterialCategory[] = ['paint', 'plaster', 'carpet'];

/** Returns true for boards, tiles and other materials that look different when they are turned. */
export function hasDirection(materialId: string): boolean {
  const material = findMaterial(materialId);
  return (
    material !== undefined && material.texture !== null && !UNIFORM_CATEGORIES.includes(material.category)
  );
}
