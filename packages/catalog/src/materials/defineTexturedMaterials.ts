import type { Material } from './material';

type CategoryProperties = Pick<Material, 'category' | 'usages' | 'roughness'> &
  Partial<Pick<Material, 'metalness' | 'opacity'>> & { hasNormalMap?: boolean };

type MaterialProperties = Pick<Material, 'id' | 'name' | 'color' | 'unitPrice'> &
  Partial<CategoryProperties> & { tileSize: number };

/** Returns materials priced by area. An entry's own properties override `categoryProperties`. */
export function defineTexturedMaterials(
  categoryProperties: CategoryProperties,
  entries: MaterialProperties[],
): Material[] {
  return entries.map((entry) => {
    const { tileSize, hasNormalMap = true, ...properties } = { ...categoryProperties, ...entry };
    return { metalness: 0, opacity: 1, unit: 'm2', ...properties, texture: { tileSize, hasNormalMap } };
  });
}
