import type { CatalogCategory, LocalizedText, Mounting } from '@atrio/catalog';
import type { Model } from './model';

/** Placement rules. A variant's value overrides its family's. */
interface PlacementRules {
  /** Defaults to `{ type: 'floor' }`. */
  mounting?: Mounting;
  /** Defaults to false. */
  snapsToWall?: boolean;
}

/** One catalog item. Its footprint is measured from the geometry that `build` adds. */
export interface ModelDefinition extends PlacementRules {
  id: string;
  name: LocalizedText;
  /** Estimated price in USD. */
  price: number;
  /** Search synonyms in addition to the family's. */
  keywords?: string[];
  build: (model: Model) => void;
}

/** One kind of object, with one to six variants that differ in parts or profile. */
export interface ModelFamily extends PlacementRules {
  kind: string;
  category: CatalogCategory;
  name: LocalizedText;
  /** Search synonyms in both languages. */
  keywords?: string[];
  variants: ModelDefinition[];
}
