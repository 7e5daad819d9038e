import {
  type CatalogItem,
  findMaterial,
  getMaterialsByUsage,
  type ItemTraits,
  type Material,
} from '@atrio/catalog';

import { getFeaturedMaterials, JOINERY_MATERIALS } from './featuredMaterials';

interface MaterialChoice {
  /** The part of the item that the material replaces. */
  part: 'body' | 'pot' | 'edging';
  featuredMaterials: Material[];
}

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
const FABRIC_MATERIALS = getMaterialsByUsage('object').filter(({ category }) => category === 'fabric');

const MATERIAL_CHOICES: Record<ItemTraits['primarySurface'], MaterialChoice | null> = {
  furniture: { part: 'body', featuredMaterials: JOINERY_MATERIALS },
  textile: { part: 'body', featuredMaterials: FABRIC_MATERIALS },
  building: { part: 'body', featuredMaterials: getFeaturedMaterials('object') },
  planter: { part: 'body', featuredMaterials: CONTAINER_MATERIALS },
  pot: { part: 'pot', featuredMaterials: CONTAINER_MATERIALS },
  edging: { part: 'edging', featuredMaterials: CONTAINER_MATERIALS },
  photo: null,
  none: null,
};

/** Returns the materials to offer for an item, or null if it takes a photo or has no replaceable surface. */
export function getMaterialChoice({ traits }: CatalogItem): MaterialChoice | null {
  return MATERIAL_CHOICES[traits.primarySurface];
}

/** Returns true if the user can give an item a material or a photo. */
export function hasReplaceableSurface({ traits }: CatalogItem): boolean {
  return traits.primarySurface !== 'none';
}
