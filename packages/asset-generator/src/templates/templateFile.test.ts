import { computeBom, findRoomAt, getWallPoint, parseProjectFile } from '@atrio/engine';

import type { FloorBuilder, Template } from './kit';
import { createTemplateFile } from './templateFile';

/** Returns a template of a hall, a bedroom and a terrace in a row, to which `addElements` adds. */
function buildTemplate(addElements?: (ground: FloorBuilder) => void): Template {
  return {
    id: 'sample',
    name: { en: 'Sample', es: 'Muestra' },
    description: { en: 'Three rooms.', es: 'Tres estancias.' },
    buildProject(builder) {
      const ground = builder.addGroundFloor();
      ground.addRooms({
        facade: { materialId: 'brick' },
        rooms: [
          { kind: 'hall', x: [0, 2], y: [0, 4] },
          { kind: 'bedroom', x: [2, 6], y: [0, 4] },
          { kind: 'terrace', x: [6, 9], y: [0, 4] },
        ],
      });
      addElements?.(ground);
    },
  };
}

function buildProject(addElements?: (ground: FloorBuilder) => void) {
  return parseProjectFile(createTemplateFile(buildTemplate(addElements)))[0];
}

it('writes the same file on every run', () => {
  expect(createTemplateFile(buildTemplate())).toBe(createTemplateFile(buildTemplate()));
});

it('builds one partition between two rooms', () => {
  expect(buildProject().walls.filter(({ x1, x2 }) => x1 === 2 && x2 === 2)).toMatchObject([
    { thickness: 0.12 },
  ]);
});

it('builds one facade along adjacent rooms and a parapet along a terrace', () => {
  expect(buildProject().walls.filter(({ y1, y2 }) => y1 === 0 && y2 === 0)).toMatchObject([
    { x1: 0, x2: 6, height: 2.7 },
    { x1: 6, x2: 9, height: 1 },
  ]);
});

it('opens a door away from the hall', () => {
  const project = buildProject((ground) => ground.addOpenings('door-hinged', { x: 2, y: 1 }));
  const [door] = project.openings;
  const wall = project.walls.find(({ id }) => id === door.wallId)!;
  const swingPoint = getWallPoint(wall, door.offset, door.swingSide === 'left' ? 0.5 : -0.5);

  expect(findRoomAt(project, wall.floorId, swingPoint)?.name).toBe('Bedroom');
});

it('furnishes a room for its kind', () => {
  expect(buildProject().objects.map(({ catalogId }) => catalogId)).toContainEqual(
    expect.stringMatching(/^bed-/),
  );
});

it('excludes vehicles from the budget', () => {
  const project = buildProject((ground) => ground.addObjects('car-sedan', { x: 12, y: 2 }));

  expect(computeBom(project).filter((line) => line.isExcluded)).toMatchObject([{ itemId: 'car-sedan' }]);
});

it('throws the input and error code of a rejected command', () => {
  expect(() =>
    buildProject((ground) => ground.addOpenings('door-hinged', { x: 2, y: 2, height: 5 })),
  ).toThrow(/sample: a command rejected .*door-hinged.*openingDoesNotFit/);
});

it('throws for an unknown catalog id', () => {
  expect(() => buildProject((ground) => ground.addObjects('sofaa', { x: 8, y: 2 }))).toThrow('sofaa');
});
