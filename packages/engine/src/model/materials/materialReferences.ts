import type { Project } from '../schemas/projectSchema';

/** A field that holds the id of a material. */
export interface MaterialField {
  name: string;
  /** The name of the array or field that holds the field's object, such as `rooms` or `skirting`. */
  ownerName: string;
}

type MapMaterialId = (materialId: string, field: MaterialField) => string | null | undefined;

/** Matches `materialId`, `floorMaterialId`, `leftFinishId`, `wallPaintId` and every field that is named like them. */
const MATERIAL_FIELD_PATTERN = /(material|finish|paint)Id$/i;
const PIECE_ITEM_SUFFIX = '-piece';

/** Returns the JSON `value` with its material ids mapped. A part in which none changes keeps its identity. */
function mapValue(value: unknown, field: MaterialField, mapId: MapMaterialId): unknown {
  if (typeof value === 'string') return MATERIAL_FIELD_PATTERN.test(field.name) ? mapId(value, field) : value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    const items = value.map((item) => mapValue(item, field, mapId));
    return items.every((item, index) => item === value[index]) ? value : items;
  }
  return Object.entries(value).reduce((result, [name, child]) => {
    const mappedChild = mapValue(child, { name, ownerName: field.name }, mapId);
    return mappedChild === child ? result : { ...result, [name]: mappedChild };
  }, value);
}

/** Maps the material ids of all elements in `entities`, which is a project or a part of one. */
export function mapMaterialIds<Entities extends object>(entities: Entities, mapId: MapMaterialId): Entities {
  return mapValue(entities, { name: '', ownerName: '' }, mapId) as Entities;
}

export function getUsedMaterialIds(entities: object): Set<string> {
  const materialIds = new Set<string>();
  mapMaterialIds(entities, (materialId) => {
    materialIds.add(materialId);
    return materialId;
  });
  return materialIds;
}

/** Returns the id of the budget item that prices a custom color by area, as flooring. Its own id prices it as paint. */
export function getAreaItemId(materialId: string): string {
  return `${materialId}-area`;
}

/** Returns the id of the budget item that prices a custom material on one product. */
export function getPieceItemId(materialId: string): string {
  return materialId + PIECE_ITEM_SUFFIX;
}

export function getPieceMaterialId(pieceItemId: string): string {
  return pieceItemId.slice(0, -PIECE_ITEM_SUFFIX.length);
}

/** Returns the ids of all budget items of a custom material. */
export function getCustomItemIds(materialId: string): string[] {
  return [materialId, getAreaItemId(materialId), getPieceItemId(materialId)];
}

/** Gives custom materials their `newIds`, in the project's list, its elements, its prices and its budget lines. */
export function replaceCustomMaterialIds(project: Project, newIds: ReadonlyMap<string, string>): Project {
  if (newIds.size === 0) return project;
  const newItemIds = new Map(
    [...newIds].flatMap(([id, newId]) =>
      getCustomItemIds(id).map((itemId, index) => [itemId, getCustomItemIds(newId)[index]] as const),
    ),
  );
  const mapId = (id: string): string => newItemIds.get(id) ?? id;
  const mapKey = (key: string): string => key.split(':').map(mapId).join(':');
  const { scopeExcludedKeys, budgetSettings } = project;
  return {
    ...mapMaterialIds(project, mapId),
    customMaterials: project.customMaterials.map((material) => ({ ...material, id: mapId(material.id) })),
    priceOverrides: project.priceOverrides.map((override) => ({
      ...override,
      materialOrItemId: mapId(override.materialOrItemId),
    })),
    excludedBomKeys: project.excludedBomKeys.map(mapKey),
    ...(scopeExcludedKeys && { scopeExcludedKeys: scopeExcludedKeys.map(mapKey) }),
    ...(budgetSettings && {
      budgetSettings: {
        ...budgetSettings,
        packSizes: budgetSettings.packSizes.map((pack) => ({ ...pack, key: mapKey(pack.key) })),
        purchases: budgetSettings.purchases.map((purchase) => ({ ...purchase, key: mapKey(purchase.key) })),
      },
    }),
  };
}
