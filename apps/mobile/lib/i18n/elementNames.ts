import { type Floor, isAttic, type Room } from '@atrio/engine';
import type { TFunction } from 'i18next';

export type NamedFloor = Pick<Floor, 'name' | 'index' | 'kneeWallHeight'>;
export type NamedRoom = Pick<Room, 'name' | 'templateType' | 'number' | 'isVoid' | 'isOpenToBelow'>;

/** Returns the name of a floor, or the localized default for its `index`. */
export function getFloorName(t: TFunction<'editor'>, floor: NamedFloor): string {
  const { name, index } = floor;
  if (name) return name;
  if (index > 0 && isAttic(floor)) return t('floors.attic');
  if (index === 0) return t('floors.ground');
  if (index === -1) return t('floors.basement');
  return t(index > 0 ? 'floors.upper' : 'floors.lowerBasement', { number: Math.abs(index) });
}

/** Returns the name of a room, or a localized default such as "Room", "Room 2" or "Bedroom 2". */
export function getRoomName(t: TFunction<'editor'>, room: NamedRoom): string {
  const { name, templateType, isVoid, number = 1 } = room;
  if (name) return name;
  if (room.isOpenToBelow) return t('room.openToBelowName');
  const typeName = isVoid
    ? t('room.voidName')
    : t(templateType ? `roomTypes.${templateType}` : 'room.defaultName');
  return number === 1 ? typeName : `${typeName} ${number}`;
}
