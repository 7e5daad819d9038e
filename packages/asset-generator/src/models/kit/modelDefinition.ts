import type { CatalogCategory, CatalogItem, ItemTraits, LocalizedText, Mounting } from '@atrio/catalog';
import type { Model } from './model';

export interface ThumbnailOptions {
  /** Degrees to the right of the item's front. */
  azimuth?: number;
  /** Degrees above the horizon. */
  altitude?: number;
  /** Adds surroundings that only the thumbnail shows, in pale gray, such as the columns under a roof. */
  addContext?: (model: Model) => void;
}

export type PlanMarks = 'books' | 'diagonals' | 'drum' | 'hangers' | 'lamp' | 'shower' | 'snowflake';

/** A variant's value overrides its family's. */
interface InheritedOptions {
  /** Defaults to `{ type: 'floor' }`. */
  mounting?: Mounting;
  /** Defaults to false. */
  snapsToWall?: boolean;
  thumbnail?: ThumbnailOptions;
}

/** One catalog item. Its footprint is measured from the geometry that `build` adds. */
export interface ModelDefinition extends InheritedOptions {
  id: string;
  name: LocalizedText;
  /** Estimated price in USD. */
  price: number;
  /** The traits in which the variant differs from its family. */
  traits?: Partial<ItemTraits>;
  /** Search synonyms in addition to the family's. */
  keywords?: string[];
  /** Scales the geometry to this size, so that a redesigned item keeps the footprint that projects rely on. */
  footprint?: CatalogItem['footprint'];
  build: (model: Model) => void;
}

/** One kind of object, with one to six variants that differ in parts or profile. */
export interface ModelFamily extends InheritedOptions {
  kind: string;
  category: CatalogCategory;
  traits: ItemTraits;
  /** Drafting marks that replace the detail lines of the plan symbol. */
  planMarks?: PlanMarks;
  /** Measures the shelves and ledges of each variant that sets no surface height. */
  hasShelves?: boolean;
  name: LocalizedText;
  /** Search synonyms in both languages. */
  keywords?: string[];
  variants: ModelDefinition[];
}
