import { createCustomMaterialId, findCatalogItem, parseCustomMaterialId } from '@atrio/catalog';
import { getObjectSize, type PlacedObject } from '@atrio/engine';

/** Returns the material of the main surface of `object`. The photo of a picture takes the picture's size. */
export function getObjectMaterialId(object: PlacedObject): string | undefined {
  const materialId = object.materialId ?? undefined;
  if (!materialId || findCatalogItem(object.catalogId)?.traits.primarySurface !== 'photo') return materialId;
  const appearance = parseCustomMaterialId(materialId);
  if (!appearance?.photo) return materialId;
  const { width, height } = getObjectSize(object);
  return createCustomMaterialId({ ...appearance, photo: { ...appearance.photo, width, height } }, object.id);
}
