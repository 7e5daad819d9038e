import { normalizeSearchText } from '@atrio/catalog';

import { type RailingStyle } from '../schemas/railingStyle';
import { DEFAULT_ROOM_RAILING, type Room, type RoomType } from '../schemas/roomSchema';

type RoomUsage = RoomType | 'auxiliary';

/** In order of precedence, so that "Bedroom closet" is storage and "Dining hall" is a dining room. */
const USAGE_TERMS: [usage: RoomUsage, english: string, spanish: string][] = [
  ['bathroom', 'bath|bathroom|toilet|wc|restroom|washroom', 'bano|aseo'],
  ['storage', 'closet|wardrobe|cupboard|pantry|store|storage', 'armario|vestidor|despensa|trastero|almacen'],
  ['balcony', 'balcony|terrace', 'balcon|terraza'],
  ['auxiliary', 'porch', 'maquina|caldera|instalacion|porche'],
  ['hall', 'corridor|hallway|landing|lobby', 'pasillo|distribuidor|rellano|espera'],
  ['laundry', 'laundry', 'lavadero|lavanderia|lavado'],
  [
    'bedroom',
    'bedroom|bed room|guest ?room|nursery',
    'dormitorio|habitacion|recamara|alcoba|cuarto de invitados',
  ],
  ['kitchen', 'kitchen|kitchenette', 'cocina'],
  ['diningRoom', 'dining|diningroom', 'comedor'],
  ['office', 'office|study', 'despacho|oficina|estudio'],
  ['livingRoom', 'living|livingroom|lounge|sitting room|family room', 'salon|estar|sala(?! de)'],
  ['hall', 'hall|entrance|entry|foyer', 'recibidor|vestibulo|entrada'],
  ['garage', 'garage', 'garaje|cochera'],
];

const USAGE_PATTERNS = USAGE_TERMS.map(([usage, english, spanish]) => ({
  usage,
  pattern: new RegExp(`(^|[^a-z])(${english}|${spanish})(e?s)?(?![a-z])`),
}));

/** Separates the parts of a name such as "Bedroom with bath" or "Cocina y despensa". */
const CONJUNCTION_PATTERN = /[&+/,]| (?:and|with|y|con) /i;

const HABITABLE_USAGES: RoomUsage[] = ['bedroom', 'livingRoom', 'diningRoom', 'kitchen', 'office'];

const PASSAGE_COSTS: Record<RoomUsage | 'unknown' | 'outside', number> = {
  hall: 0,
  livingRoom: 1,
  diningRoom: 2,
  kitchen: 3,
  unknown: 3,
  office: 4,
  laundry: 5,
  garage: 5,
  bedroom: 6,
  outside: 7,
  storage: 8,
  balcony: 8,
  porch: 8,
  auxiliary: 8,
  bathroom: 9,
};

/** Returns the usages that the `templateType` and the English or Spanish `name` of a room indicate. */
export function getRoomUsages({ templateType, name }: Room): RoomUsage[] {
  const nameParts = name ? name.split(CONJUNCTION_PATTERN).map(normalizeSearchText) : [];
  const namedUsages = nameParts.flatMap(
    (part) => USAGE_PATTERNS.find(({ pattern }) => pattern.test(part))?.usage ?? [],
  );
  return templateType ? [templateType, ...namedUsages] : namedUsages;
}

/** Returns true for a room that counts as floor area and needs access. */
export function isUsableIndoorRoom({ isOutdoor, isVoid, isOpenToBelow }: Room): boolean {
  return !isOutdoor && !isVoid && !isOpenToBelow;
}

/** Returns true for the room types that are attached to a facade and closed by dividers. */
export function isOutdoorType(type: RoomType | null | undefined): boolean {
  return type === 'balcony' || type === 'porch';
}

export function isPorch({ templateType, isOutdoor }: Room): boolean {
  return isOutdoor && templateType === 'porch';
}

export function getRailingStyle({ railing, isOpenToBelow, isOutdoor }: Room): RailingStyle {
  if (isOpenToBelow) return railing ?? DEFAULT_ROOM_RAILING;
  return isOutdoor && railing ? railing : 'none';
}

export function isHabitable(room: Room): boolean {
  return isUsableIndoorRoom(room) && getRoomUsages(room).some((usage) => HABITABLE_USAGES.includes(usage));
}

/** Returns how unsuitable `room`, or the outside for `undefined`, is as the way to another room. */
export function getPassageCost(room: Room | undefined): number {
  return PASSAGE_COSTS[!room || room.isOutdoor ? 'outside' : (getRoomUsages(room)[0] ?? 'unknown')];
}

/** Returns the height of the floor of `room` above the elevation of its storey. Outside all rooms it is 0. */
export function getRoomLevel(room: Room | undefined): number {
  return room?.isOpenToBelow ? 0 : (room?.level ?? 0);
}
