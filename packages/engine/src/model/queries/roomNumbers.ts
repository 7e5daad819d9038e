import { groupItems } from '../../foundation/math/collections';
import type { Project } from '../schemas/projectSchema';
import type { Room } from '../schemas/roomSchema';

/** Returns the lowest free numbers for those of `rooms` that have none, or that of an earlier room. */
function allocateNumbers(rooms: Room[]): [Room, number][] {
  const usedNumbers = new Set<number>();
  const unnumberedRooms: Room[] = [];
  for (const room of rooms) {
    if (room.number === undefined || usedNumbers.has(room.number)) unnumberedRooms.push(room);
    else usedNumbers.add(room.number);
  }
  let number = 1;
  return unnumberedRooms.map((room) => {
    while (usedNumbers.has(number)) number++;
    usedNumbers.add(number);
    return [room, number];
  });
}

/** Gives each unnamed room a number that no other unnamed room of its type has. Returns `project` if all have one. */
export function numberRooms(project: Project): Project {
  const unnamedRooms = project.rooms.filter(({ name }) => name === '');
  const roomsByType = groupItems(unnamedRooms, ({ templateType, isVoid }) =>
    isVoid ? 'void' : (templateType ?? null),
  );
  const numbers = new Map([...roomsByType.values()].flatMap(allocateNumbers));
  if (numbers.size === 0) return project;
  return {
    ...project,
    rooms: project.rooms.map((room) => (numbers.has(room) ? { ...room, number: numbers.get(room) } : room)),
  };
}
