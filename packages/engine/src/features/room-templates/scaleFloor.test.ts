import { buildFittedKitchen } from '@test/builders/kitchens';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildTracedProject } from '@test/builders/tracedProjects';

import { setScaleEstimated } from '../../commands/floors/floorScaling';
import { addObject } from '../../commands/objects/objectCommands';
import { setRoomEdgeLength } from '../../commands/rooms/setRoomEdgeLength';
import { getRegionArea } from '../../foundation/math/polygon';
import { getObjectBounds } from '../../geometry/objects/objectGeometry';
import { getRoomEdges } from '../../geometry/rooms/roomEdges';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { scaleFloor } from './scaleFloor';
import { setRoomType } from './setRoomType';
import { addTemplateFurniture, hasTemplateFurniture } from './templateFurniture';

function scaleGroundFloor(project: Project, factor: number): Project {
  return unwrapProject(scaleFloor(project, GROUND_FLOOR_ID, { factor, offset: [0, 0] }));
}

it.each([0.6, 1.07, 3])('keeps each room and scales its area at factor %d', (factor) => {
  const project = buildTwoRoomProject();

  const { rooms } = scaleGroundFloor(project, factor);

  expect(rooms.map((room) => [room.id, getRegionArea(room)])).toEqual(
    project.rooms.map((room) => [room.id, expect.closeTo(getRegionArea(room) * factor ** 2)]),
  );
});

it('scales the position and the width of a door, and keeps its height', () => {
  const door = buildDoor({ offset: 1, width: 0.8 });

  const { openings } = scaleGroundFloor({ ...buildRectangleProject(), openings: [door] }, 1.25);

  expect(openings).toEqual([{ ...door, offset: 1.25, width: 1 }]);
});

it.each([
  [0.2, MIN_WALL_THICKNESS],
  [6, MAX_WALL_THICKNESS],
])('at factor %d, limits the thickness to %d m', (factor, thickness) => {
  expect(scaleGroundFloor(buildRectangleProject(), factor).walls[0].thickness).toBe(thickness);
});

it('removes a wall that becomes too short', () => {
  const project = buildProjectWithWalls([buildWall([0, 0], [4, 0]), buildWall([0, 2], [0.15, 2])]);

  expect(scaleGroundFloor(project, 0.5).walls).toMatchObject([{ x2: 2 }]);
});

it('leaves another floor unchanged', () => {
  const walls = [buildWall([0, 0], [4, 0]), buildWall([0, 0], [4, 0], { floorId: UPPER_FLOOR_ID })];

  expect(scaleGroundFloor(buildProjectWithWalls(walls, 2), 2).walls).toMatchObject([{ x2: 8 }, { x2: 4 }]);
});

it('scales the picture with the walls, and marks both as measured', () => {
  const project = unwrapProject(setScaleEstimated(buildTracedProject(), GROUND_FLOOR_ID, true));

  expect(scaleGroundFloor(project, 2).floors[0]).toMatchObject({
    hasEstimatedScale: false,
    traceImage: { x: 10, y: 8, width: 20, height: 16, isCalibrated: true },
  });
});

it('keeps a locked length', () => {
  const project = buildTwoRoomProject();
  const locked = unwrapProject(setRoomEdgeLength(project, project.rooms[0].id, 0, 2.5));

  const scaled = scaleGroundFloor(locked, 1.1);

  expect(getRoomEdges(scaled, scaled.rooms[0])[0]).toMatchObject({
    length: expect.closeTo(2.5),
    isLocked: true,
  });
});

it('keeps an object against its wall', () => {
  const input = {
    floorId: GROUND_FLOOR_ID,
    catalogId: 'armchair-wingback',
    x: 2,
    y: 2.4,
    snapTolerance: 0.5,
  };
  const project = unwrapProject(addObject(buildRectangleProject(), input));

  const { objects } = scaleGroundFloor(project, 1.5);

  expect(getObjectBounds(objects[0]).maxY).toBeCloseTo(1.5 * getObjectBounds(project.objects[0]).maxY);
});

it('keeps a kitchen run along its walls', () => {
  const project = buildFittedKitchen();

  const { path } = scaleGroundFloor(project, 1.2).kitchenRuns[0];

  expect(path.flat()).toEqual(project.kitchenRuns[0].path.flat().map((value) => expect.closeTo(1.2 * value)));
});

it('rearranges the unedited furniture of a room', () => {
  const project = buildRectangleProject();
  const roomId = project.rooms[0].id;
  const bedroom = unwrapProject(setRoomType(project, roomId, 'bedroom'));

  const scaled = scaleGroundFloor(unwrapProject(addTemplateFurniture(bedroom, roomId)), 1.2);

  expect(hasTemplateFurniture(scaled, scaled.rooms[0])).toBe(true);
});

it.each([0, -1, NaN])('rejects factor %d', (factor) => {
  expect(scaleFloor(buildRectangleProject(), GROUND_FLOOR_ID, { factor, offset: [0, 0] }).ok).toBe(false);
});
