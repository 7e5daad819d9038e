import { addTestObject } from '@test/builders/objects';
import { buildTwoRoomProject, buildWindow, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { findHostWall } from '../../geometry/object-placement/hostWalls';
import { getItemSize } from '../../geometry/objects/objectGeometry';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { deleteElement, moveElement } from '../elements/elementCommands';
import { updateOpening } from '../openings/openingCommands';
import { openUpStretch } from '../walls/stretchCommands';
import { splitWall } from '../walls/wallCommands';
import { moveCorner, moveWall } from '../walls/wallMoveCommands';

const SOUTH_WALL = { kind: 'wall', id: 'wall-0' } as const;
const WINDOW = { kind: 'opening', id: 'window' } as const;

/** Returns two rooms with a window around x = 1.6 and an object at `x` on the inner face of the south wall. */
function buildMountedObject(catalogId: string, x: number): Project {
  const project = { ...buildTwoRoomProject(), openings: [buildWindow()] };
  return addTestObject(project, catalogId, [x, 0.1 + getItemSize(catalogId).depth / 2], { rotation: 180 });
}

describe('a picture', () => {
  const project = buildMountedObject('picture-landscape', 6);

  it('is deleted with its wall', () => {
    expect(unwrapProject(deleteElement(project, SOUTH_WALL)).objects).toEqual([]);
  });

  it('is deleted with its stretch', () => {
    expect(unwrapProject(deleteElement(project, { ...SOUTH_WALL, stretchIndex: 1 })).objects).toEqual([]);
  });

  it('is deleted when its stretch is opened up', () => {
    expect(unwrapProject(openUpStretch(project, { ...SOUTH_WALL, stretchIndex: 1 })).objects).toEqual([]);
  });

  it('stays when another stretch is deleted', () => {
    expect(unwrapProject(deleteElement(project, { ...SOUTH_WALL, stretchIndex: 0 })).objects).toBe(
      project.objects,
    );
  });

  it('stays when its wall is split', () => {
    expect(unwrapProject(splitWall(project, 'wall-0', 4)).objects).toBe(project.objects);
  });

  it('rotates with its wall', () => {
    const edited = unwrapProject(moveCorner(project, 'wall-0', 'end', [8, -2]));
    expect(findHostWall(edited, edited.objects[0])?.id).toBe('wall-0');
  });

  it('follows a wall that rotates by one degree', () => {
    const edited = unwrapProject(moveCorner(project, 'wall-0', 'end', [8, -0.14]));
    expect(edited.objects[0].y).toBeCloseTo(project.objects[0].y - 0.105);
  });

  it('stays on its wall when the opposite wall leaves it no space', () => {
    const edited = unwrapProject(moveWall(buildMountedObject('vanity-floating', 6), 'wall-2', [0, -5.5]));
    expect(findHostWall(edited, edited.objects[0])?.id).toBe('wall-0');
  });

  it('stays when a window of its wall moves', () => {
    expect(unwrapProject(moveElement(project, WINDOW, [0.5, 0])).objects).toBe(project.objects);
  });
});

describe('curtains', () => {
  const project = buildMountedObject('curtains', 1.6);

  it('stay at their window when a partition is dragged into them', () => {
    expect(unwrapProject(moveWall(project, 'wall-4', [-1, 0])).objects).toBe(project.objects);
  });

  it('slide with their window', () => {
    expect(unwrapProject(moveElement(project, WINDOW, [0.3, 0])).objects).toMatchObject([{ x: 1.9 }]);
  });

  it('follow their window to the inner face of another wall', () => {
    const edited = unwrapProject(updateOpening(project, 'window', { wallId: 'wall-3' }));
    const [curtains] = edited.objects;
    expect(findHostWall(edited, curtains)?.id).toBe('wall-3');
    expect(findRoomAt(edited, GROUND_FLOOR_ID, [curtains.x, curtains.y])?.id).toBe('west');
  });
});
