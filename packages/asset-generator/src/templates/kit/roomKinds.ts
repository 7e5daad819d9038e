import type { LocalizedText } from '@atrio/catalog';
import type { FurnishingType, RoomProperties } from '@atrio/engine';

export interface RoomTraits extends Partial<Omit<RoomProperties, 'name'>> {
  name: LocalizedText;
  /** The furniture recipe. Defaults to `templateType`; `null` leaves the room to `addObjects`. */
  furnishing?: FurnishingType | null;
}

const TILED = { floorMaterialId: 'porcelain-tile' };

/** The default name, type and finishes of each kind of room. */
export const ROOM_KINDS = {
  livingRoom: { name: { en: 'Living room', es: 'Salón' }, templateType: 'livingRoom' },
  greatRoom: { name: { en: 'Living and kitchen', es: 'Salón y cocina' }, templateType: 'livingRoom' },
  diningRoom: { name: { en: 'Dining room', es: 'Comedor' }, templateType: 'diningRoom' },
  kitchen: { name: { en: 'Kitchen', es: 'Cocina' }, templateType: 'kitchen' },
  kitchenDiner: { name: { en: 'Kitchen and dining', es: 'Cocina comedor' }, templateType: 'kitchen' },
  mainBedroom: { name: { en: 'Main bedroom', es: 'Dormitorio principal' }, templateType: 'bedroom' },
  bedroom: { name: { en: 'Bedroom', es: 'Dormitorio' }, templateType: 'bedroom' },
  guestRoom: { name: { en: 'Guest room', es: 'Cuarto de invitados' }, templateType: 'bedroom' },
  singleBedroom: {
    name: { en: 'Bedroom', es: 'Dormitorio' },
    templateType: 'bedroom',
    furnishing: 'singleBedroom',
  },
  childBedroom: {
    name: { en: 'Kids’ room', es: 'Cuarto infantil' },
    templateType: 'bedroom',
    furnishing: 'childBedroom',
  },
  bathroom: { name: { en: 'Bathroom', es: 'Baño' }, templateType: 'bathroom', ...TILED },
  toilet: { name: { en: 'WC', es: 'Aseo' }, templateType: 'bathroom', ...TILED },
  office: { name: { en: 'Study', es: 'Estudio' }, templateType: 'office' },
  laundry: { name: { en: 'Laundry', es: 'Lavadero' }, templateType: 'laundry', ...TILED },
  garage: {
    name: { en: 'Garage', es: 'Garaje' },
    templateType: 'garage',
    floorMaterialId: 'concrete-polished',
  },
  hall: { name: { en: 'Hall', es: 'Recibidor' }, furnishing: 'hall' },
  corridor: { name: { en: 'Corridor', es: 'Pasillo' }, furnishing: 'hall' },
  landing: { name: { en: 'Landing', es: 'Distribuidor' }, furnishing: 'hall' },
  storeroom: { name: { en: 'Storeroom', es: 'Trastero' } },
  terrace: { name: { en: 'Terrace', es: 'Terraza' }, isOutdoor: true, floorMaterialId: 'deck-boards' },
  balcony: { name: { en: 'Balcony', es: 'Balcón' }, isOutdoor: true, floorMaterialId: 'deck-boards' },
  courtyard: { name: { en: 'Courtyard', es: 'Patio' }, isOutdoor: true, floorMaterialId: 'flagstone' },
  other: { name: { en: 'Room', es: 'Sala' } },
} satisfies Record<string, RoomTraits>;

export type RoomKind = keyof typeof ROOM_KINDS;
