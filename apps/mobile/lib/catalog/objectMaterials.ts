import { type CatalogItem, findMaterial, getMaterialsByUsage, type Material } from '@atrio/catalog';

import { getFeaturedMaterials } from './featuredMaterials';

interface MaterialChoice {
  /** The part of the item that the material replaces. */
  part: 'body' | 'pot' | 'edging';
  featuredMaterials: Material[];
}

const POTTED_KINDS = new Set(['floor-plant', 'small-plant', 'topiary']);
const TEXTILE_KINDS = new Set([
  'sofa',
  'sectional-sofa',
  'armchair',
  'daybed',
  'ottoman',
  'bedroom-bench',
  'office-chair',
  'auditorium-seat',
  'curtain',
  'cushion',
  'rug',
]);
const EDGED_ITEM_IDS = new Set(['flower-bed-round']);

const CONTAINER_MATERIALS = [
  'paint-terracotta',
  'paint-white',
  'paint-charcoal',
  'concrete',
  'limestone',
  'terrazzo',
  'corten',
  'zinc',
  'cedar',
].flatMap((id) => findMaterial(id) ?? []);
const FURNITURE_MATERIALS = getMaterialsByUsage('object').filter(
  ({ category }) => category === 'paint' || category === 'timber',
);
const FABRIC_MATERIALS = getMaterialsByUsage('object').filter(({ category }) => category === 'fabric');

/** Returns the materials to offer for `item`, or null for a plant that grows in the ground. */
export function getMaterialChoice({ id, kind, category }: CatalogItem): MaterialChoice | null {
  if (POTTED_KINDS.has(kind)) return { part: 'pot', featuredMaterials: CONTAINER_MATERIALS };
  if (EDGED_ITEM_IDS.has(id)) return { part: 'edging', featuredMaterials: CONTAINER_MATERIALS };
  if (category === 'vegetation') return null;
  if (kind === 'garden-planter') return { part: 'body', featuredMaterials: CONTAINER_MATERIALS };
  if (TEXTILE_KINDS.has(kind)) return { part: 'body', featuredMaterials: FABRIC_MATERIALS };
  const featuredMaterials =
    category === 'architecture' ? getFeaturedMaterials('object') : FURNITURE_MATERIALS;
  return { part: 'body', featuredMaterials };
}
