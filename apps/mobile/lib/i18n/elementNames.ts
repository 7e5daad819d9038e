import type { Floor, Room } from '@atrio/engine';
import type { TFunction } from 'i18next';

export type NamedFloor = Pick<Floor, 'name' | 'index'>;
export type NamedRoom = Pick<Room, 'name' | 'templateType'>;

/** Returns the name of a floor, or the localized default for its `index`. */
export function getFloorName(t: TFunction<'editor'>, { name, index }: NamedFloor): string {
  if (name) return name;
  if (index === 0) return t('floors.ground');
  if (index === -1) return t('floors.basement');
  return t(index > 0 ? 'floors.upper' : 'floors.lowerBasement', { number: Math.abs(index) });
}

/** Returns the name of a room, or the localized default for its `templateType`. */
export function getRoomName(t: TFunction<'editor'>, { name, templateType }: NamedRoom): string {
  return name || t(templateType ? `roomTypes.${templateType}` : 'room.defaultName');
}
