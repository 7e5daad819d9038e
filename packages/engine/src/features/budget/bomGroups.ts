import type { LocalizedText } from '@atrio/catalog';

import type { Project } from '../../model/schemas/projectSchema';

/** In display order. */
export const BOM_GROUP_NAMES = {
  demolition: { en: 'Demolition and making good', es: 'Demoliciones y remates' },
  walls: { en: 'Walls', es: 'Muros' },
  finishes: { en: 'Paint and finishes', es: 'Pintura y acabados' },
  /** Separate from `finishes` only while `hasSeparateFacades` is true. */
  facades: { en: 'Outside paint', es: 'Pintura exterior' },
  roof: { en: 'Roof', es: 'Cubierta' },
  floors: { en: 'Floors', es: 'Suelos' },
  ceilings: { en: 'Ceilings', es: 'Techos' },
  openings: { en: 'Doors and windows', es: 'Puertas y ventanas' },
  circulation: { en: 'Stairs, ramps and elevators', es: 'Escaleras, rampas y ascensores' },
  structure: { en: 'Foundations and slabs', es: 'Cimientos y forjados' },
  earthworks: { en: 'Earthworks', es: 'Movimiento de tierras' },
  architecture: { en: 'Architecture pieces', es: 'Piezas de arquitectura' },
  services: { en: 'Services', es: 'Instalaciones' },
  bathroom: { en: 'Showers and bathroom', es: 'Duchas y baño' },
  kitchen: { en: 'Kitchen and appliances', es: 'Cocina y electrodomésticos' },
  furniture: { en: 'Furniture', es: 'Mobiliario' },
  outdoor: { en: 'Garden and leisure', es: 'Jardín y ocio' },
  vehicles: { en: 'Vehicles', es: 'Vehículos' },
  labor: { en: 'Labour', es: 'Mano de obra' },
  custom: { en: 'Your own lines', es: 'Tus partidas' },
  extras: { en: 'Waste, contingency and tax', es: 'Mermas, imprevistos e impuestos' },
} satisfies Record<string, LocalizedText>;

export type BomGroupId = keyof typeof BOM_GROUP_NAMES;

export const BOM_GROUP_IDS = Object.keys(BOM_GROUP_NAMES) as BomGroupId[];

export function compareByGroup(a: { groupId: BomGroupId }, b: { groupId: BomGroupId }): number {
  return BOM_GROUP_IDS.indexOf(a.groupId) - BOM_GROUP_IDS.indexOf(b.groupId);
}

/** Returns the key of a line in `Project.excludedBomKeys`. The key of a group is its id. */
export function getBomLineKey(groupId: BomGroupId, itemId: string): string {
  return `${groupId}:${itemId}`;
}

/** Returns true if `key` is that of the group `groupId` or of one of its lines, in any location. */
export function isKeyInGroup(key: string, groupId: BomGroupId): boolean {
  return key.split(':').includes(groupId);
}

export function hasSeparateFacades({ excludedBomKeys, scopeExcludedKeys = [] }: Project): boolean {
  return excludedBomKeys.concat(scopeExcludedKeys).some((key) => isKeyInGroup(key, 'facades'));
}
