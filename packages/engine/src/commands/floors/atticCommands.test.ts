import { buildAtticHouse, getAtticId, getAtticWall } from '@test/builders/attics';
import {
  buildEmptyProject,
  buildGardenHouse,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { createRectangle, getPolygonEdges } from '../../foundation/math/polygon';
import { getRoofHeightAt } from '../../geometry/headroom/roofUndersides';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { deleteElement } from '../elements/elementCommands';
import { addObject } from '../objects/objectCommands';
import { addRoof, coverFloor } from '../roofs/roofCommands';
import { addRoofOpening } from '../roofs/roofOpeningCommands';
import { bendWall } from '../walls/curveCommands';
import { addWall, addWalls } from '../walls/wallCommands';
import { addAttic, setKneeWallHeight } from './atticCommands';
import { addFloor, deleteFloor } from './floorCommands';

function getWallHeights(project: Project, floorId = getAtticId(project)): number[] {
  return getFloorEntities(project.walls, floorId).map(({ height }) => height);
}

describe('addAttic', () => {
  const bungalow = buildRectangleProject({ width: 10, depth: 8 });

  it('copies the outer walls at the knee-wall height', () => {
    expect(getWallHeights(unwrapProject(addAttic(bungalow, 0.8)))).toEqual([0.8, 0.8, 0.8, 0.8]);
  });

  it('returns the id of the new floor', () => {
    const result = addAttic(bungalow);
    expect(result).toMatchObject({ createdId: getAtticId(unwrapProject(result)) });
  });

  it('adds a gable roof to a house without a roof', () => {
    const project = unwrapProject(addAttic(bungalow));
    expect(project.roofs).toMatchObject([
      { floorId: getAtticId(project), type: 'gable', followsWalls: true },
    ]);
  });

  it('takes over a pitched roof', () => {
    const house = buildGardenHouse();
    const project = unwrapProject(addAttic(house));
    const { id, pitch, materialId } = house.roofs[0];
    expect(project.roofs).toMatchObject([{ id, pitch, materialId, floorId: getAtticId(project) }]);
  });

  it('makes a drawn roof follow its walls', () => {
    expect(unwrapProject(addAttic(buildGardenHouse())).roofs).toMatchObject([{ followsWalls: true }]);
  });

  it('takes the windows of a drawn roof along', () => {
    const house = buildGardenHouse();
    const withWindow = addRoofOpening(house, {
      floorId: house.floors[0].id,
      styleId: 'roof-window',
      position: [5, 1.5],
    });
    const project = unwrapProject(addAttic(unwrapProject(withWindow)));
    expect(project.roofOpenings).toMatchObject([{ floorId: getAtticId(project) }]);
  });

  it('replaces a flat roof', () => {
    const house = unwrapProject(coverFloor(bungalow, { floorId: GROUND_FLOOR_ID, type: 'flat' }));
    expect(unwrapProject(addAttic(house)).roofs).toMatchObject([{ type: 'gable' }]);
  });

  it('leaves the roof of a porch on its floor', () => {
    const house = unwrapProject(
      addRoof(bungalow, {
        floorId: GROUND_FLOOR_ID,
        type: 'modern',
        outline: createRectangle([5, -1], 4, 2),
      }),
    );
    expect(unwrapProject(addAttic(house)).roofs[0]).toMatchObject({
      type: 'modern',
      floorId: GROUND_FLOOR_ID,
    });
  });

  it('is rejected above a floor without rooms', () => {
    expect(addAttic(buildEmptyProject()).ok).toBe(false);
  });

  it.each([0, 2.5, NaN])('rejects a knee wall of %d m', (height) => {
    expect(addAttic(bungalow, height)).toMatchObject({
      error: { code: 'valueOutOfRange', field: 'kneeWallHeight' },
    });
  });
});

describe('an attic', () => {
  const house = buildAtticHouse();
  const floorId = getAtticId(house);

  it('raises its roof with its knee walls', () => {
    const project = unwrapProject(setKneeWallHeight(house, floorId, 1.4));
    expect(getRoofHeightAt(project, floorId, [5, 4])).toBeCloseTo(5.4, 6);
  });

  it('gives an outer wall that is drawn again the knee-wall height', () => {
    const opened = unwrapProject(deleteElement(house, { kind: 'wall', id: getAtticWall(house, [5, 0]).id }));
    expect(getWallHeights(unwrapProject(addWall(opened, { floorId, start: [0, 0], end: [10, 0] })))).toEqual([
      1, 1, 1, 1,
    ]);
  });

  it('raises an outer wall that an extension makes a partition', () => {
    const edges = getPolygonEdges(createRectangle([11.5, 4], 3, 8)).filter((edge) =>
      edge.some(([x]) => x > 10),
    );
    const project = unwrapProject(
      addWalls(
        house,
        edges.map(([start, end]) => ({ floorId, start, end })),
      ),
    );
    expect(getAtticWall(project, [10, 4]).height).toBe(2.7);
  });

  it('gives one height to a curve that is only partly an outer wall', () => {
    const added = unwrapProject(addWall(house, { floorId, start: [8, 1], end: [8, 7] }));
    const project = unwrapProject(
      bendWall(added, { kind: 'wall', id: getAtticWall(added, [8, 4]).id }, Math.PI),
    );
    expect(new Set(getWallHeights(project))).toEqual(new Set([1]));
  });

  it('becomes a full storey under a new floor', () => {
    const project = unwrapProject(addFloor(house, { position: 'above', copiesOuterWalls: true }));
    expect(getWallHeights(project, floorId)).toEqual([2.7, 2.7, 2.7, 2.7]);
  });
});

describe('deleting an attic', () => {
  const house = buildAtticHouse();
  const floorId = getAtticId(house);

  it('moves its roof to the floor below', () => {
    expect(unwrapProject(deleteFloor(house, floorId)).roofs).toEqual([
      { ...house.roofs[0], floorId: GROUND_FLOOR_ID },
    ]);
  });

  it('keeps a roof window in the roof', () => {
    const project = unwrapProject(
      addRoofOpening(house, { floorId, styleId: 'roof-window', position: [5, 2] }),
    );
    expect(unwrapProject(deleteFloor(project, floorId)).roofOpenings).toEqual([
      { ...project.roofOpenings[0], floorId: GROUND_FLOOR_ID },
    ]);
  });

  it('keeps a chimney on the roof', () => {
    const project = unwrapProject(addObject(house, { floorId, catalogId: 'chimney-brick', x: 5, y: 2 }));
    // The roof rests on 2.7 m walls instead of 1 m knee walls.
    expect(unwrapProject(deleteFloor(project, floorId)).objects).toMatchObject([
      { floorId: GROUND_FLOOR_ID, z: expect.closeTo(project.objects[0].z + 1.7) },
    ]);
  });
});
