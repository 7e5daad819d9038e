import {
  getWallLength,
  getWallPoint,
  mapWallAxis,
  createWallAxis,
  type Project,
  rotatePoint,
  syncRooms,
  type Wall,
} from '@atrio/engine';
import fc from 'fast-check';

import { buildPlacedObject } from '../builders/objects';
import { buildDoor, buildProjectWithWalls, buildWall, buildWindow } from '../builders/projects';
import { buildStair } from '../builders/structures';

/** The first room of each plan is this large, so that a stair fits in it. */
const STAIR_ROOM_SIZE = 6.5;

function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: Math.round(min * 100), max: Math.round(max * 100) }).map((value) => value / 100);
}

const gridLinesArbitrary = fc
  .array(createDecimalArbitrary(1.3, 5), { maxLength: 3 })
  .map((sizes) =>
    sizes.reduce((lines, size) => [...lines, lines[lines.length - 1] + size], [0, STAIR_ROOM_SIZE]),
  );

/** Rotated grids of rooms without openings, on one floor or on two with a stair. */
export const doorlessPlanArbitrary: fc.Arbitrary<Project> = fc
  .record({
    xLines: gridLinesArbitrary,
    yLines: gridLinesArbitrary,
    rotation: fc.integer({ min: 0, max: 359 }),
    thickness: createDecimalArbitrary(0.08, 0.35),
    floorCount: fc.integer({ min: 1, max: 2 }),
    riser: createDecimalArbitrary(0.17, 0.3),
  })
  .map(({ xLines, yLines, rotation, thickness, floorCount, riser }) => {
    const walls = Array.from({ length: floorCount }, (_, index) => ({ floorId: `floor-${index}`, thickness }))
      .flatMap((fields) => [
        ...xLines.map((x) => buildWall([x, 0], [x, Math.max(...yLines)], fields)),
        ...yLines.map((y) => buildWall([0, y], [Math.max(...xLines), y], fields)),
      ])
      .map((wall) => mapWallAxis(wall, (point) => rotatePoint(point, rotation)));
    const [x, y] = rotatePoint([0.7, 1], rotation);
    const stairs = floorCount > 1 ? [buildStair({ x, y, rotation, riser })] : [];
    return { ...buildProjectWithWalls(walls, floorCount), stairs };
  });

type FaultInjector = (project: Project, fault: { id: string; wall: Wall; ratio: number }) => Partial<Project>;

const FAULT_INJECTORS: Record<string, FaultInjector> = {
  overlap: ({ walls }, { id, wall, ratio }) => {
    const start = ratio * getWallLength(wall);
    const axis = createWallAxis(getWallPoint(wall, start + 2), getWallPoint(wall, start - 1));
    return { walls: [...walls, { ...wall, ...axis, id, height: ratio > 0.5 ? wall.height : 2.4 }] };
  },
  gap: ({ walls }, { wall, ratio }) => {
    const start = getWallPoint(wall, wall.thickness / 2 + 0.01 + 0.2 * ratio);
    return {
      walls: walls.map((other) => (other === wall ? { ...wall, x1: start[0], y1: start[1] } : other)),
    };
  },
  door: ({ openings }, { id, wall, ratio }) => ({
    openings: [...openings, buildDoor({ id, wallId: wall.id, offset: ratio * getWallLength(wall) })],
  }),
  wideWindow: ({ openings }, { id, wall, ratio }) => ({
    openings: [...openings, buildWindow({ id, wallId: wall.id, offset: ratio, width: getWallLength(wall) })],
  }),
  furniture: ({ objects }, { id, wall, ratio }) => {
    const [x, y] = getWallPoint(wall, ratio * getWallLength(wall), 0.6);
    return { objects: [...objects, buildPlacedObject('wardrobe', { id, floorId: wall.floorId, x, y })] };
  },
  bedrooms: ({ rooms }) => ({
    rooms: rooms.map((room, index) => (index % 3 ? room : { ...room, name: 'Bedroom' })),
  }),
};

const faultArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(FAULT_INJECTORS)),
  wallIndex: fc.nat(100),
  ratio: createDecimalArbitrary(0, 1),
});

export const faultyPlanArbitrary: fc.Arbitrary<Project> = fc
  .tuple(doorlessPlanArbitrary, fc.array(faultArbitrary, { minLength: 2, maxLength: 8 }))
  .map(([plan, faults]) =>
    faults.reduce((project, { type, wallIndex, ratio }, index) => {
      const wall = project.walls[wallIndex % project.walls.length];
      return syncRooms({
        ...project,
        ...FAULT_INJECTORS[type](project, { id: `fault-${index}`, wall, ratio }),
      });
    }, plan),
  );
