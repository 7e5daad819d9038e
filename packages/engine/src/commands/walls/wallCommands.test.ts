import {
  buildDoor,
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { deleteElement } from '../elements/elementCommands';
import { addParallelWall, addWall, splitWall, updateWall } from './wallCommands';

const floorId = GROUND_FLOOR_ID;

describe('addWall', () => {
  it('adds painted brick at the height of the floor', () => {
    const { walls } = unwrapProject(addWall(buildEmptyProject(), { floorId, start: [0, 0], end: [4, 0] }));
    expect(walls).toMatchObject([{ height: 2.7, thickness: 0.2, materialId: 'brick', leftFinishId: null }]);
  });

  it.each([
    { x: 0.09, code: 'wallTooShort' },
    { x: 5001, code: 'coordinateOutOfRange' },
    { x: NaN, code: 'coordinateOutOfRange' },
  ])('rejects an end at x = $x with $code', ({ x, code }) => {
    expect(addWall(buildEmptyProject(), { floorId, start: [0, 0], end: [x, 0] })).toMatchObject({
      error: { code },
    });
  });
});

describe('updateWall', () => {
  it('reports the valid range of a rejected thickness', () => {
    expect(updateWall(buildRectangleProject(), 'wall-0', { thickness: 2 })).toMatchObject({
      error: { code: 'valueOutOfRange', field: 'thickness', min: 0.05, max: 1 },
    });
  });

  it('returns the same project for an unchanged value', () => {
    const project = buildRectangleProject();
    expect(unwrapProject(updateWall(project, 'wall-0', { thickness: 0.2 }))).toBe(project);
  });

  it('keeps a partition attached to the face of a wall that becomes thinner', () => {
    const project = buildProjectWithWalls([...buildRectangleProject().walls, buildWall([2, 0.1], [2, 2.9])]);
    expect(unwrapProject(updateWall(project, 'wall-0', { thickness: 0.1 })).rooms).toHaveLength(2);
  });
});

describe('deleteWall', () => {
  it('deletes the openings of the wall', () => {
    expect(
      unwrapProject(
        deleteElement(
          { ...buildRectangleProject(), openings: [buildDoor()] },
          { kind: 'wall', id: 'wall-0' },
        ),
      ).openings,
    ).toEqual([]);
  });
});

describe('splitWall', () => {
  const project = { ...buildRectangleProject(), openings: [buildDoor({ offset: 2.5 })] };

  it('keeps an opening at its position in the plan', () => {
    const { walls, openings } = unwrapProject(splitWall(project, 'wall-0'));
    expect(openings).toMatchObject([{ wallId: walls[4].id, offset: 0.5 }]);
  });

  it('splits beside an opening instead of through it', () => {
    expect(unwrapProject(splitWall(project, 'wall-0', 2.7)).walls[0].x2).toBe(2.5);
  });

  it('leaves the room unchanged', () => {
    expect(unwrapProject(splitWall(project, 'wall-0')).rooms).toBe(project.rooms);
  });

  it('rejects a part shorter than 0.1 m', () => {
    expect(splitWall(project, 'wall-0', 0.05)).toMatchObject({ error: { code: 'wallTooShort' } });
  });
});

describe('addParallelWall', () => {
  const project = buildProjectWithWalls([buildWall([0, 0], [4, 0])]);

  it.each([
    { side: 'left', isClearDistance: false, y: 3 },
    { side: 'right', isClearDistance: false, y: -3 },
    { side: 'left', isClearDistance: true, y: 3.2 },
  ] as const)(
    'adds an equal wall at y = $y for side $side and isClearDistance $isClearDistance',
    ({ y, ...options }) => {
      const { walls } = unwrapProject(addParallelWall(project, 'wall-0', { distance: 3, ...options }));
      expect(walls[1]).toMatchObject({ x1: 0, y1: y, x2: 4, y2: y });
    },
  );

  it('rejects a distance at which the walls overlap', () => {
    expect(addParallelWall(project, 'wall-0', { distance: 0.1, side: 'left' })).toMatchObject({
      error: { min: 0.2 },
    });
  });
});
