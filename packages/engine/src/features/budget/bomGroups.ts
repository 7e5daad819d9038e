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
  openings: { en: 'Doors and windows', es: 'Puertas y ventanas' },
  circulation: { en: 'Stairs, ramps and elevators', es: 'Escaleras, rampas y ascensores' },
  earthworks: { en: 'Earthworks', es: 'Movimiento de tierras' },
  architecture: { en: 'Architecture pieces', es: 'Piezas de arquitectura' },
  services: { en: 'Electrics and water', es: 'Instalaciones' },
  bathroom: { en: 'Showers and bathroom', es: 'Duchas y baño' },
  kitchen: { en: 'Kitchen and appliances', es: 'Cocina y electrodomésticos' },
  furniture: { en: 'Furniture', es: 'Mobiliario' },
  outdoor: { en: 'Garden and leisure', es: 'Jardín y ocio' },
  vehicles: { en: 'Vehicles', es: 'Vehículos' },
} satisfies Record<string, LocalizedText>;

export type BomGroupId = keyof typeof BOM_GROUP_NAMES;

export const BOM_GROUP_IDS = Object.keys(BOM_GROUP_NAMES) as BomGroupId[];

/** Returns the key of a line in `Project.excludedBomKeys`. The key of a group is its id. */
export function getBomLineKey(groupId: BomGroupId, itemId: string): string {
  return `${groupId}:${itemId}`;
}

/** Returns true if `key` is that of the group `groupId` or of one of its lines. */
export function isKeyInGroup(key: string, groupId: BomGroupId): boolean {
  return key === groupId || key.startsWith(getBomLineKey(groupId, ''));
}

export function hasSeparateFacades({ excludedBomKeys }: Project): boolean {
  return excludedBomKeys.some((key) => isKeyInGroup(key, 'facades'));
}
