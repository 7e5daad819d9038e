import type { LocalizedText } from '../localizedText';

export type QuantityUnit = 'm2' | 'm3' | 'm' | 'l' | 'unit';

export type MaterialCategory =
  | 'brick'
  | 'stone'
  | 'concrete'
  | 'timber'
  | 'marble'
  | 'granite'
  | 'tile'
  | 'roofing'
  | 'plaster'
  | 'paint'
  | 'ground'
  | 'metal'
  | 'glass';

/** A picker that offers a material. */
export type MaterialUsage = 'wall' | 'wallFinish' | 'floor' | 'roof' | 'ground' | 'object';

export interface MaterialTexture {
  /** Edge length of the square texture tile, in meters. */
  tileSize: number;
  hasNormalMap: boolean;
}

/** The rendering parameters of a surface. */
export interface Appearance {
  id: string;
  /** sRGB hex color. With a `texture` it is the mean color of the image and does not tint it. */
  color: string;
  roughness: number;
  metalness: number;
  opacity: number;
  texture: MaterialTexture | null;
}

export interface Material extends Appearance {
  name: LocalizedText;
  category: MaterialCategory;
  usages: MaterialUsage[];
  /** Estimated price in USD for one `unit`. */
  unitPrice: number;
  unit: QuantityUnit;
}
