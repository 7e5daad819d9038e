import type { Material, MaterialPhoto, MaterialUsage } from './material';
import { PAINT_PROPERTIES } from './paintMaterials';

/** How a material that the user made looks. With a `photo`, `color` is the photo's mean color. */
export interface CustomAppearance {
  /** `#RRGGBB` */
  color: string;
  photo?: MaterialPhoto;
}

// The id of a custom material states its appearance. Drawings, meshes and their caches therefore need no project,
// and a material that changes its appearance gets a new id.
const COLOR_ID_PATTERN = /^color-([0-9A-F]{6})-[\w-]{1,40}$/;
const PHOTO_ID_PATTERN = /^photo-([0-9A-F]{6})-([1-9]\d{1,6})x([1-9]\d{1,6})-([\w-]{1,40})$/;
/** An id holds sizes in tenths of a millimeter, in which whole inches are exact. */
const SIZE_UNITS_PER_METER = 10_000;

/** The catalog's frame for a photo of the user's. */
export const OWN_PHOTO_ITEM_ID = 'picture-own-photo';
export const CUSTOM_MATERIAL_USAGES: MaterialUsage[] = ['wallFinish', 'floor', 'object'];
/** Estimated price in USD for 1 m² of a custom tile, wallpaper or flooring. */
export const CUSTOM_AREA_PRICE = 30;
const PHOTO_PROPERTIES = {
  category: 'tile',
  roughness: 0.7,
  unit: 'm2',
  unitPrice: CUSTOM_AREA_PRICE,
} as const;

/** `key` distinguishes equal colors. The image id does that for a photo. */
export function createCustomMaterialId({ color, photo }: CustomAppearance, key: string): string {
  const digits = color.slice(1).toUpperCase();
  if (!photo) return `color-${digits}-${key}`;
  const size = [photo.width, photo.height].map((length) => Math.round(length * SIZE_UNITS_PER_METER));
  return `photo-${digits}-${size.join('x')}-${photo.imageId}`;
}

/** Returns undefined if `id` is not that of a custom material. */
export function parseCustomMaterialId(id: string): CustomAppearance | undefined {
  const [, digits, width, height, imageId] = COLOR_ID_PATTERN.exec(id) ?? PHOTO_ID_PATTERN.exec(id) ?? [];
  if (!digits) return undefined;
  const color = `#${digits}`;
  if (!imageId) return { color };
  const toMeters = (size: string): number => Number(size) / SIZE_UNITS_PER_METER;
  return { color, photo: { imageId, width: toMeters(width), height: toMeters(height) } };
}

/** Returns the material that `id` describes, named by its color. The user's name for it is in the project. */
export function findCustomMaterial(id: string): Material | undefined {
  const appearance = parseCustomMaterialId(id);
  if (!appearance) return undefined;
  const { color, photo } = appearance;
  return {
    ...PAINT_PROPERTIES,
    ...(photo && { ...PHOTO_PROPERTIES, texture: { tileSize: photo.width, hasNormalMap: false, photo } }),
    id,
    color,
    name: { en: color, es: color },
    usages: CUSTOM_MATERIAL_USAGES,
  };
}
