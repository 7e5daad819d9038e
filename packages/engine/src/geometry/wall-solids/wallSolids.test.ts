import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { findSolidDefects, getSolidVertices, getSolidVolume } from '@test/assertions/solids';
import { findReversedTriangles } from '@test/assertions/triangles';
import {
  buildDoor,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWallLoop,
  buildWindow,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { coverFloor } from '../../commands/roofs/roofCommands';
import { updateRoom } from '../../commands/rooms/roomCommands';
import { addWall } from '../../commands/walls/wallCommands';
import { moveWall } from '../../commands/walls/wallMoveCommands';
import { createRectangle, isPointInPolygon } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { toPlanPoint } from '../../foundation/math/vector3';
import type { Opening } from '../../model/schemas/openingSchema';
import { getFloorSolids } from '../building/floorSolids';
import { getFaceNormal } from '../solids/faces';
import { getWallSolids } from './wallSolids';

const WALL_AREA = 4 * 2.7;

function buildSolidsWithOpenings(openings: Opening[]) {
  return getWallSolids({ ...buildProjectWithWalls([buildWall([0, 0], [4, 0])]), openings }, GROUND_FLOOR_ID);
}

describe.each([
  { name: 'a door', openings: [buildDoor()], openingArea: 1.89 },
  { name: 'a window', openings: [buildWindow()], openingArea: 1.44 },
  { name: 'a door at its start', openings: [buildDoor({ offset: 0 })], openingArea: 1.89 },
  {
    name: 'a window on top of a door',
    openings: [buildDoor(), buildWindow({ sill: 2.1, height: 0.4 })],
    openingArea: 2.37,
  },
  { name: 'a window that extends past its end', openings: [buildWindow({ offset: 3.5 })], openingArea: 0.6 },
  { name: 'a window beyond its end', openings: [buildWindow({ offset: 5 })], openingArea: 0 },
  { name: 'a door of its full height', openings: [buildDoor({ height: 2.7 })], openingArea: 2.43 },
])('a wall with $name', ({ openings, openingArea }) => {
  it('is closed', () => {
    expect(findSolidDefects(buildSolidsWithOpenings(openings))).toEqual([]);
  });

  it('has no reversed triangle', () => {
    expect(findReversedTriangles(buildSolidsWithOpenings(openings))).toEqual([]);
  });

  it('has the volume of its net area', () => {
    expect(sumBy(buildSolidsWithOpenings(openings), getSolidVolume)).toBeCloseTo(
      (WALL_AREA - openingArea) * 0.2,
      6,
    );
  });
});

describe('getWallSolids', () => {
  it('cuts a window through a second wall that overlaps its own', () => {
    const project = {
      ...buildProjectWithWalls([buildWall([0, 0], [4, 0]), buildWall([5.6, 0], [1.6, 0])]),
      openings: [buildWindow()],
    };
    const [, overlappingSolid] = getWallSolids(project, GROUND_FLOOR_ID);
    expect(getSolidVolume(overlappingSolid)).toBeCloseTo((WALL_AREA - 0.6 * 1.2) * 0.2, 6);
  });

  it('stops walls under the slab above', () => {
    const vertices = getSolidVertices(
      getWallSolids(buildRectangleProject({ floorCount: 2 }), GROUND_FLOOR_ID),
    );
    expect(Math.max(...vertices.map(([, , z]) => z))).toBeCloseTo(2.5);
  });

  it('keeps the full height beyond the edge of a smaller slab', () => {
    const upperWalls = buildWallLoop(createRectangle([1, 1.5], 2, 3), { floorId: UPPER_FLOOR_ID });
    const project = buildProjectWithWalls([...buildRectangleProject().walls, ...upperWalls], 2);
    const topVertices = getSolidVertices(getWallSolids(project, GROUND_FLOOR_ID)).filter(
      ([, , z]) => z === 2.7,
    );
    expect(Math.min(...topVertices.map(([x]) => x))).toBeCloseTo(2.1);
  });

  it('covers the ledge beside a thinner upper wall with the facade finish', () => {
    const outline = createRectangle([2, 1.5], 4, 3);
    const project = buildProjectWithWalls(
      [...buildWallLoop(outline, { thickness: 0.6 }), ...buildWallLoop(outline, { floorId: UPPER_FLOOR_ID })],
      2,
    );
    const faces = getWallSolids(project, GROUND_FLOOR_ID).flatMap((solid) => solid.faces);
    const ledgeTops = faces.filter((face) => face.vertices.every(([, , z]) => z === 2.7));
    expect(ledgeTops.map((face) => face.materialId)).toEqual(Array(4).fill('paint-white'));
  });

  it('applies the paint of a room only along that room', () => {
    const project = unwrapProject(updateRoom(buildTwoRoomProject(), 'east', { wallPaintId: 'paint-sage' }));
    const faces = getWallSolids(project, GROUND_FLOOR_ID).flatMap((solid) => solid.faces);
    const paintedVertices = faces
      .filter((face) => face.materialId === 'paint-sage')
      .flatMap((face) => face.vertices);
    expect(Math.min(...paintedVertices.map(([x]) => x))).toBe(3);
  });

  it('marks only the outer walls as facades', () => {
    const facades = getWallSolids(buildGardenHouse(), GROUND_FLOOR_ID).filter((solid) => solid.isFacade);
    expect(facades.map((solid) => solid.elementId)).toEqual(['wall-0', 'wall-1', 'wall-2', 'wall-3']);
  });

  it('reuses the solids of the walls that an edit does not touch', () => {
    const project = buildGardenHouse();
    const previousSolids = getWallSolids(project, GROUND_FLOOR_ID);
    const solids = getWallSolids(unwrapProject(moveWall(project, 'wall-5', [0, -0.1])), GROUND_FLOOR_ID);
    expect(solids.filter((solid) => !previousSolids.includes(solid)).map((solid) => solid.elementId)).toEqual(
      ['wall-1', 'wall-4', 'wall-5'],
    );
  });

  it('keeps the solids of a floor when the floor below changes', () => {
    const project = buildRectangleProject({ floorCount: 2 });
    const previousSolids = getFloorSolids(project, UPPER_FLOOR_ID);
    const edited = unwrapProject(addWall(project, { floorId: GROUND_FLOOR_ID, start: [2, 0], end: [2, 3] }));
    expect(getFloorSolids(edited, UPPER_FLOOR_ID)).toBe(previousSolids);
  });
});

it('finishes the top of a parapet like its facade', () => {
  const walls = buildWallLoop(createRectangle([0, 0], 4, 3), { height: 3.4 });
  const roof = { floorId: GROUND_FLOOR_ID, type: 'flat', baseHeight: 2.7 } as const;
  const project = unwrapProject(coverFloor(buildProjectWithWalls(walls), roof));
  const faces = getWallSolids(project, GROUND_FLOOR_ID).flatMap((solid) => solid.faces);

  expect(new Set(faces.map((face) => face.materialId))).toEqual(new Set(['paint-white']));
});

it('builds planar faces around a round window that reaches into a mitered corner', () => {
  const openings = [buildWindow({ styleId: 'window-round', offset: 0 })];
  expect(findSolidDefects(getWallSolids({ ...buildRectangleProject(), openings }, GROUND_FLOOR_ID))).toEqual(
    [],
  );
});

describe('the overlapping tops of two walls', () => {
  const NAVY_FINISHES = { leftFinishId: 'paint-navy', rightFinishId: 'paint-navy' };

  function getTopMaterialIds(walls, point) {
    return getWallSolids(buildProjectWithWalls(walls), GROUND_FLOOR_ID)
      .flatMap((solid) => solid.faces)
      .filter(
        (face) => getFaceNormal(face)[2] > 0.5 && isPointInPolygon(point, face.vertices.map(toPlanPoint)),
      )
      .map((face) => face.materialId);
  }

  it('have one material where a partition passes through a facade', () => {
    const walls = [...buildRectangleProject().walls, buildWall([2, -1], [2, 3])];
    expect(getTopMaterialIds(walls, [2, 0])).toEqual(Array(2).fill(FIXTURE_APPEARANCES.wallCap.id));
  });

  it('have the finish of the earlier wall where two garden walls cross', () => {
    const walls = [buildWall([0, 0], [4, 0], NAVY_FINISHES), buildWall([2, -2], [2, 2])];
    expect(getTopMaterialIds(walls, [2, 0])).toEqual(['paint-navy', 'paint-navy']);
  });

  it('have one material in the acute corners of an oblique crossing', () => {
    const walls = [buildWall([0, 0], [4, 0], NAVY_FINISHES), buildWall([0, -2], [4, 2])];
    expect(getTopMaterialIds(walls, [2.22, 0.09])).toEqual(['paint-navy', 'paint-navy']);
  });

  it('keep their own finishes when one wall is higher', () => {
    const walls = [buildWall([0, 0], [4, 0], { ...NAVY_FINISHES, height: 1 }), buildWall([2, -2], [2, 2])];
    expect(getTopMaterialIds(walls, [2, 0])).toEqual(['paint-navy', 'paint-white']);
  });
});

it('has only the finish of a side along the joint of two collinear walls', () => {
  const finishes = { leftFinishId: 'paint-navy', rightFinishId: 'paint-white' };
  const project = buildProjectWithWalls([
    buildWall([0, 0], [2, 0], finishes),
    buildWall([2, 0], [4, 0], finishes),
  ]);
  const jointFaces = getWallSolids(project, GROUND_FLOOR_ID)
    .flatMap((solid) => solid.faces)
    .filter(({ vertices }) => vertices.filter(([x, y]) => x === 2 && y === 0.1).length === 2);
  expect(new Set(jointFaces.map((face) => face.materialId))).toEqual(new Set(['paint-navy']));
});

describe('a room with a window and a navy facade', () => {
  const walls = buildWallLoop(createRectangle([2, 1.5], 4, 3), { rightFinishId: 'paint-navy' });
  const project = { ...buildProjectWithWalls(walls), openings: [buildWindow()] };

  it('has closed walls', () => {
    expect(findSolidDefects(getWallSolids(project, GROUND_FLOOR_ID))).toEqual([]);
  });

  it('has no facade finish in its corners or on the inner reveals', () => {
    const innerHalfOutline = createRectangle([2, 1.5], 3.9, 2.9);
    const navyPoints = getWallSolids(project, GROUND_FLOOR_ID)
      .flatMap((solid) => solid.faces)
      .filter((face) => face.materialId === 'paint-navy' && face.vertices.some(([, , z]) => z > 0))
      .flatMap((face) => face.vertices.map(toPlanPoint));

    expect(navyPoints.filter((point) => isPointInPolygon(point, innerHalfOutline))).toEqual([]);
  });
});
