import { getRegionArea, type Project } from '@atrio/engine';

/** Returns the area of each room by name, rounded to 0.01 m². */
export function getRoomAreasByName({ rooms }: Project): Record<string, number> {
  return Object.fromEntries(rooms.map((room) => [room.name, Number(getRegionArea(room).toFixed(2))]));
}
