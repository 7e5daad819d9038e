import type { LocalizedText } from '../localizedText';
import type { ItemTraits } from './itemTraits';

export const CATALOG_CATEGORIES = [
  'living',
  'dining',
  'bedroom',
  'children',
  'office',
  'kitchen',
  'appliances',
  'bathroom',
  'lighting',
  'services',
  'decor',
  'vegetation',
  'vehicles',
  'sports',
  'pools',
  'decks',
  'pergolas',
  'garden',
  'architecture',
] as const;
export type CatalogCategory = (typeof CATALOG_CATEGORIES)[number];

/** A heading of the catalog sheet, such as "Sofas and armchairs". */
export interface CatalogSection {
  id: string;
  category: CatalogCategory;
  name: LocalizedText;
}

/** The material names that a model may use. Models store their colors in vertex attributes. */
export const MODEL_MATERIAL_NAMES = [
  /** The main surface, which `PlacedObject.materialId` replaces. */
  'primary',
  'matte',
  'gloss',
  'glass',
  'water',
  /** Emits light while the interior lights are on. */
  'emissive',
  'evergreen',
  /** Changes color in spring and autumn and is hidden in winter. */
  'deciduous',
] as const;
export type ModelMaterialName = (typeof MODEL_MATERIAL_NAMES)[number];

/** A position in an item's frame, in meters: x right, y towards the back, z up, origin at the base center. */
export type ItemPosition = readonly [x: number, y: number, z: number];
export type ItemOutline = (readonly [x: number, y: number])[];

export type Mounting =
  /** Stands on the floor or terrain. */
  | { type: 'floor' }
  /** Stands on the object beneath it, or on the floor if there is none. */
  | { type: 'surface' }
  | { type: 'wall'; elevation: number }
  | { type: 'ceiling' }
  /** Stands on the roof over its position, or on the floor or terrain if there is none. */
  | { type: 'roof'; facesDownhill: boolean };

/**
 * A bundled model. Its GLB file is in meters with Y up and its front facing +Z, which is plan -y at
 * rotation 0. Its bounding box is centered on the origin in X and Z and starts at Y = 0, or at
 * Y = -groundCut.depth.
 */
export interface CatalogItem {
  id: string;
  category: CatalogCategory;
  sectionId: string;
  /** Identifier shared by the variants of one kind of object, such as `armchair`. */
  kind: string;
  name: LocalizedText;
  /** Search synonyms in both languages, in the form that `normalizeSearchText` returns. */
  keywords: string[];
  /** Bounding box width, depth and height, in meters. */
  footprint: { w: number; d: number; h: number };
  /** Estimated price in USD. */
  defaultPrice?: number;
  mounting: Mounting;
  snapsToWall: boolean;
  traits: ItemTraits;
  /** Height of the top surface that supports items with `surface` mounting. */
  surfaceHeight?: number;
  /** Ascending heights of the shelves and ledges that support items with `surface` mounting. */
  shelfHeights?: number[];
  lightPosition?: ItemPosition;
  /** The pit that the item removes from the terrain. */
  groundCut?: { outline: ItemOutline; depth: number };
  /** Horizontal surfaces that support the walk camera and other objects. */
  walkableSurfaces?: { outline: ItemOutline; height: number }[];
}
