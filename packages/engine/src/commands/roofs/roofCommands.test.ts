import { buildRectangleOutline, OUTLINES, SELF_CROSSING_OUTLINE } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildGardenHouse,
  buildProjectWithWalls,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { addOneTapRoof, buildCourtyardHouse, buildRoofedHouse, buildWingedHouse } from '@test/builders/sites';

import { addRoomTemplate } from '../../features/room-templates/addRoomTemplate';
import { getBounds } from '../../foundation/math/bounds';
import { getPolygonArea } from '../../foundation/math/polygon';
import { getDownpipes } from '../../geometry/roofs/downpipes';
import { getRoofQuantities } from '../../geometry/roofs/roofQuantities';
import { deleteElement } from '../elements/elementCommands';
import { addFloor } from '../floors/floorCommands';
import { syncRoofs } from '../synchronization/syncRoofs';
import { moveWall } from '../walls/wallMoveCommands';
import { addRoof, coverFloor, setFloorRoofMaterial, updateRoof } from './roofCommands';

const HIP_INPUT = { floorId: GROUND_FLOOR_ID, type: 'hip' };

function updateFirstRoof(project, changes) {
  return unwrapProject(updateRoof(project, project.roofs[0].id, changes));
}

function moveEastWall(project, distance) {
  return unwrapProject(moveWall(project, 'wall-1', [distance, 0]));
}

function buildTwoBuildings() {
  return buildProjectWithWalls([
    ...buildWallLoop(OUTLINES.rectangle),
    ...buildWallLoop(buildRectangleOutline(20, 0, 24, 4)),
  ]);
}

function getOutlineAreas({ roofs }) {
  return roofs.map((roof) => Math.round(getPolygonArea(roof.outline)));
}

describe('coverFloor', () => {
  it('follows the center lines of the outer walls', () => {
    expect(getOutlineAreas(buildRoofedHouse(OUTLINES.L))).toEqual([65]);
  });

  it('covers only the part that no upper floor covers', () => {
    expect(getBounds(addOneTapRoof(buildWingedHouse()).roofs[0].outline)).toEqual({
      minX: 8,
      minY: 0,
      maxX: 13,
      maxY: 6,
    });
  });

  it('covers only the part that no other roof covers', () => {
    const project = updateFirstRoof(buildGardenHouse(), { outline: buildRectangleOutline(0, 0, 6, 8) });

    expect(getOutlineAreas(addOneTapRoof(project))).toEqual([48, 32]);
  });

  it('leaves an outdoor room open', () => {
    expect(addOneTapRoof(buildCourtyardHouse()).roofs[0].holes.map(getPolygonArea)).toEqual([36]);
  });

  it('gives each separate building its own roof, starting with the nearest', () => {
    expect(getOutlineAreas(unwrapProject(coverFloor(buildTwoBuildings(), HIP_INPUT, [22, 2])))).toEqual([
      16, 84,
    ]);
  });

  it.each([
    ['has no rooms', buildEmptyProject],
    ['is already covered', buildGardenHouse],
  ])('rejects a floor that %s', (_, buildProject) => {
    expect(coverFloor(buildProject(), HIP_INPUT).error.code).toBe('noUncoveredFootprint');
  });
});

describe('addRoof', () => {
  it.each([
    ['selfIntersectingOutline', SELF_CROSSING_OUTLINE],
    ['outlineTooSmall', buildRectangleOutline(0, 0, 5, 0)],
  ])('rejects an outline with %s', (expectedCode, outline) => {
    expect(addRoof(buildEmptyProject(), { ...HIP_INPUT, outline }).error.code).toBe(expectedCode);
  });

  it('gives a flat roof a pitch of 2°', () => {
    const project = unwrapProject(
      addRoof(buildEmptyProject(), { ...HIP_INPUT, type: 'flat', outline: OUTLINES.T }),
    );

    expect(project.roofs[0].pitch).toBe(2);
  });
});

describe('updateRoof', () => {
  it('rejects a pitch above 60° with its range', () => {
    expect(updateRoof(buildGardenHouse(), 'roof-0', { pitch: 61 }).error).toMatchObject({
      field: 'pitch',
      min: 0,
      max: 60,
    });
  });

  it('returns the same project when no value differs', () => {
    const project = buildGardenHouse();

    expect(updateFirstRoof(project, { pitch: 30 })).toBe(project);
  });

  it('keeps a chosen pitch and material when the type changes', () => {
    const project = buildRoofedHouse(OUTLINES.L, { pitch: 42, materialId: 'thatch' });

    expect(updateFirstRoof(project, { type: 'gable' }).roofs[0]).toMatchObject({
      pitch: 42,
      materialId: 'thatch',
    });
  });

  it('resets the pitch when a roof becomes flat', () => {
    expect(
      updateFirstRoof(buildRoofedHouse(OUTLINES.L, { pitch: 42 }), { type: 'flat' }).roofs[0].pitch,
    ).toBe(2);
  });

  it('updates the default downpipe count of an imported roof', () => {
    expect(updateFirstRoof(buildGardenHouse(), { type: 'gable' }).roofs[0].downpipeCount).toBe(3);
  });
});

describe('setFloorRoofMaterial', () => {
  it('changes every roof of the floor', () => {
    const project = unwrapProject(
      setFloorRoofMaterial(addOneTapRoof(buildTwoBuildings()), GROUND_FLOOR_ID, 'thatch'),
    );

    expect(project.roofs.map((roof) => roof.materialId)).toEqual(['thatch', 'thatch']);
  });
});

describe('syncRoofs', () => {
  function buildSplitRoof() {
    const project = addOneTapRoof(buildProjectWithWalls(buildWallLoop(OUTLINES.rectangle), 2));
    return unwrapProject(
      addRoomTemplate(project, { floorId: UPPER_FLOOR_ID, outline: buildRectangleOutline(5, 0, 9, 7) }),
    );
  }

  it('moves a one-tap roof with its wall', () => {
    expect(getOutlineAreas(moveEastWall(buildRoofedHouse(OUTLINES.rectangle), 3))).toEqual([15 * 7]);
  });

  it('leaves an edited outline unchanged', () => {
    const project = updateFirstRoof(buildRoofedHouse(OUTLINES.rectangle), { outline: OUTLINES.L });

    expect(moveEastWall(project, 3).roofs[0].outline).toEqual(OUTLINES.L);
  });

  it('adds downpipes as the gutter grows', () => {
    expect(moveEastWall(buildRoofedHouse(OUTLINES.rectangle), 10).roofs[0].downpipeCount).toBe(7);
  });

  it('keeps a downpipe count that was set', () => {
    const project = updateFirstRoof(buildRoofedHouse(OUTLINES.rectangle), { downpipeCount: 3 });

    expect(moveEastWall(project, 10).roofs[0].downpipeCount).toBe(3);
  });

  it('keeps the roof while a wall is missing', () => {
    const project = unwrapProject(
      deleteElement(buildRoofedHouse(OUTLINES.rectangle), { kind: 'wall', id: 'wall-1' }),
    );

    expect(getOutlineAreas(project)).toEqual([84]);
  });

  it('moves a one-tap roof onto a new floor that covers it', () => {
    const result = addFloor(buildRoofedHouse(OUTLINES.L), { position: 'above', copiesOuterWalls: true });

    expect(unwrapProject(result).roofs).toMatchObject([{ floorId: result.createdId }]);
  });

  it('splits a roof that an upper floor divides', () => {
    expect(getOutlineAreas(buildSplitRoof())).toEqual([35, 21]);
  });

  it('merges the parts when the upper floor is opened again', () => {
    const project = buildSplitRoof();

    const result = deleteElement(project, { kind: 'wall', id: project.walls.at(-1).id });

    expect(getOutlineAreas(unwrapProject(result))).toEqual([84]);
  });

  it('returns the same project when it is in sync', () => {
    const project = addOneTapRoof(buildWingedHouse());

    expect(syncRoofs(project, buildWingedHouse())).toBe(project);
  });
});

describe('a stored automatic downpipeCount of 9 for 44 m of gutter', () => {
  const house = buildRoofedHouse(buildRectangleOutline(0, 0, 10, 10), { type: 'hip' });
  const roof = { ...house.roofs[0], downpipeCount: 9 };
  const project = { ...house, roofs: [roof] };

  it('is priced as 5', () => {
    expect(getRoofQuantities(project, roof).downpipeCount).toBe(5);
  });

  it('is built as 5', () => {
    expect(getDownpipes(project, roof)).toHaveLength(5);
  });

  it.each([
    { changes: { hasAutomaticDownpipes: false }, expected: 5 },
    { changes: { downpipeCount: 9 }, expected: 9 },
  ])('is fixed at $expected by $changes', ({ changes, expected }) => {
    expect(updateFirstRoof(project, changes).roofs).toMatchObject([
      { downpipeCount: expected, hasAutomaticDownpipes: false },
    ]);
  });
});
