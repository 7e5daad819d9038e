import type { LocalizedText } from '../localizedText';

export type QuantityUnit = 'm2' | 'm3' | 'm' | 'l' | 'unit' | 'h' | '%';

export const MATERIAL_CATEGORY_NAMES = {
  brick: { en: 'Brick', es: 'Ladrillo' },
  stone: { en: 'Stone', es: 'Piedra' },
  concrete: { en: 'Concrete', es: 'Hormigón' },
  timber: { en: 'Timber', es: 'Madera' },
  marble: { en: 'Marble', es: 'Mármol' },
  granite: { en: 'Granite', es: 'Granito' },
  tile: { en: 'Tiles', es: 'Cerámica' },
  plaster: { en: 'Plaster', es: 'Revocos' },
  paint: { en: 'Paint', es: 'Pintura' },
  carpet: { en: 'Carpet', es: 'Moqueta' },
  fabric: { en: 'Fabric and leather', es: 'Telas y cuero' },
  roofing: { en: 'Roofing', es: 'Cubiertas' },
  ground: { en: 'Ground', es: 'Exteriores' },
  metal: { en: 'Metal', es: 'Metal' },
  glass: { en: 'Glass', es: 'Vidrio' },
} satisfies Record<string, LocalizedText>;
export type MaterialCategory = keyof typeof MATERIAL_CATEGORY_NAMES;

/** A picker that offers a material. */
export type MaterialUsage = 'wall' | 'wallFinish' | 'floor' | 'roof' | 'ground' | 'object';

/** A user's stored image. One copy of it on a surface measures `width` × `height` meters. */
export interface MaterialPhoto {
  imageId: string;
  width: number;
  height: number;
}

export interface MaterialTexture {
  /** Width of the texture tile, in meters. A bundled tile is square. */
  tileSize: number;
  hasNormalMap: boolean;
  /** Takes the place of a bundled image. */
  photo?: MaterialPhoto;
}

/** The rendering parameters of a surface. */
export interface Appearance {
  id: string;
  /** sRGB hex color. With a `texture` it is the dominant color of the image and does not tint it. */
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
