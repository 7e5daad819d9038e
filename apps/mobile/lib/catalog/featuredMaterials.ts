import { getMaterialsByUsage, type Material, type MaterialUsage } from '@atrio/catalog';
import { groupItems } from '@atrio/engine';

const FEATURED_MATERIAL_COUNT = 12;

const COMMON_MATERIAL_IDS: Partial<Record<MaterialUsage, string[]>> = {
  floor: [
    'oak-boards',
    'porcelain-tile',
    'gray-laminate',
    'carpet-oatmeal',
    'walnut-boards',
    'oak-herringbone',
    'porcelain-sand',
    'marble-carrara',
    'terracotta-tile',
    'concrete',
    'deck-boards',
    'grass',
  ],
  roof: ['clay-tile', 'slate', 'asphalt-shingle', 'standing-seam', 'concrete-roof-tile', 'cedar-shake'],
};

/** Returns the common choices for `usage`, and then the first materials of every category in turn. */
export function getFeaturedMaterials(usage: MaterialUsage): Material[] {
  const materials = getMaterialsByUsage(usage);
  if (usage === 'wallFinish') return materials.filter(({ category }) => category === 'paint');
  const commonMaterials = (COMMON_MATERIAL_IDS[usage] ?? []).flatMap((commonId) =>
    materials.filter(({ id }) => id === commonId),
  );
  const samples = [...groupItems(materials, (material) => material.category).values()]
    .flatMap((group) => group.map((material, index) => ({ material, index })))
    .sort((a, b) => a.index - b.index)
    .map(({ material }) => material);
  return [...new Set([...commonMaterials, ...samples])].slice(0, FEATURED_MATERIAL_COUNT);
}

/** The common choices for furniture, frames and skirting. */
export const JOINERY_MATERIALS = getMaterialsByUsage('object').filter(
  ({ category }) => category === 'paint' || category === 'timber',
);

export const WAINSCOT_MATERIALS = (['tile', 'timber', 'paint'] as const).flatMap((category) =>
  getMaterialsByUsage('wallFinish').filter((material) => material.category === category),
);
