import type { Floor, Room } from '@atrio/engine';
import type { TFunction } from 'i18next';

export type NamedFloor = Pick<Floor, 'name' | 'index'>;
export type NamedRoom = Pick<Room, 'name' | 'templateType' | 'number' | 'isVoid'>;

/** Returns the name of a floor, or the localized default for its `index`. */
export function getFloorName(t: TFunction<'editor'>, { name, index }: NamedFloor): string {
  if (name) return name;
  if (index === 0) return t('floors.ground');
  if (index === -1) return t('floors.basement');
  return t(index > 0 ? 'floors.upper' : 'floors.lowerBasement', { number: Math.abs(index) });
}

/** Returns the name of a room, or a localized default such as "Room", "Room 2" or "Bedroom 2". */
export function getRoomName(
  t: TFunction<'editor'>,
  { name, templateType, isVoid, number = 1 }: NamedRoom,
): string {
  if (name) return name;
  const typeName = isVoid
    ? t('room.voidName')
    : t(templateType ? `roomTypes.${templateType}` : 'room.defaultName');
  return number === 1 ? typeName : `${typeName} ${number}`;
}
