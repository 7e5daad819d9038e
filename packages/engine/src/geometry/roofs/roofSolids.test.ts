import fc from 'fast-check';

import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildRectangleOutline, outlineArbitrary, OUTLINES } from '@test/builders/outlines';
import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { addOneTapRoof, buildCourtyardHouse, buildRoofedHouse, buildWingedHouse } from '@test/builders/sites';

import { updateRoof } from '../../commands/roofs/roofCommands';
import { syncRooms } from '../../commands/synchronization/syncRooms';
import { updateWall } from '../../commands/walls/wallCommands';
import { getCrossProduct3, getDotProduct3, normalizeVector3 } from '../../foundation/math/vector3';
import { ROOF_TYPES } from '../../model/schemas/roofSchema';
import { getFaceNormal } from '../solids/faces';
import { getDownpipes } from './downpipes';
import { getRoofElevation } from './roofElevation';
import { getRoofSolids } from './roofSolids';

function getDrainageVertices(project, floorId) {
  return getSolidVertices(getRoofSolids(project, floorId).filter(({ layer }) => layer === 'drainage'));
}

function updateAllWalls(project, fields) {
  return { ...project, walls: project.walls.map((wall) => ({ ...wall, ...fields })) };
}

describe('getRoofSolids', () => {
  it('keeps the closure panel of a roof with low eaves above the rooms', () => {
    const walls = [
      ...buildWallLoop(buildRectangleOutline(0, 0, 8, 6)),
      ...buildWallLoop(buildRectangleOutline(0, 0, 4, 6), { floorId: UPPER_FLOOR_ID }),
    ];
    const project = addOneTapRoof(buildProjectWithWalls(walls, 2), {
      type: 'modern',
      direction: 0,
      pitch: 60,
      baseHeight: 0.2,
    });

    const elevations = getRoofSolids(project, GROUND_FLOOR_ID)
      .flatMap(({ faces }) => faces)
      .filter(({ materialId }) => materialId === 'clapboard-white')
      .flatMap(({ vertices }) => vertices.map((vertex) => vertex[2]));

    expect(Math.min(...elevations)).toBeCloseTo(2.7);
  });

  it.each(ROOF_TYPES)('builds closed solids with planar faces for a %s roof on a random outline', (type) => {
    const property = fc.property(outlineArbitrary, fc.constantFrom(0, 0.5), (outline, overhang) => {
      const project = buildRoofedHouse(outline, { type, overhang });

      expect(findSolidDefects(getRoofSolids(project, GROUND_FLOOR_ID))).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: Number(process.env.ROOF_OUTLINE_COUNT ?? 8) });
  });

  it.each(ROOF_TYPES)('builds closed solids for a %s roof against an upper floor', (type) => {
    const project = addOneTapRoof(buildWingedHouse(), { type });

    expect(findSolidDefects(getRoofSolids(project, GROUND_FLOOR_ID))).toEqual([]);
  });

  it('lays the courses of every plane parallel to its eave', () => {
    const tops = getRoofSolids(buildGardenHouse(), GROUND_FLOOR_ID)
      .slice(0, 4)
      .map(({ faces }) => faces[0]);

    const alignments = tops.map((top) =>
      getDotProduct3(top.textureAxis, normalizeVector3(getCrossProduct3([0, 0, 1], getFaceNormal(top)))),
    );

    expect(alignments).toEqual(Array(4).fill(expect.closeTo(1)));
  });

  it('finishes a gable wall like the outer side of the wall beneath it', () => {
    const project = updateAllWalls(buildRoofedHouse(OUTLINES.rectangle, { type: 'gable' }), {
      rightFinishId: 'cedar',
    });

    const outerFaces = getRoofSolids(project, GROUND_FLOOR_ID)
      .filter(({ elementId }) => elementId === 'wall-1')
      .flatMap(({ faces }) => faces.filter((face) => getFaceNormal(face)[0] > 0.99));

    expect(outerFaces.map((face) => face.materialId)).toEqual(['cedar', 'cedar']);
  });

  it('closes a gable that ends above a room without a wall', () => {
    const changes = { type: 'gable', direction: 90, pitch: 45, outline: buildRectangleOutline(0, 0, 4, 8) };
    const project = unwrapProject(updateRoof(buildGardenHouse(), 'roof-0', changes));

    const vertices = getSolidVertices(getRoofSolids(project, GROUND_FLOOR_ID));

    expect(vertices).toContainEqual([expect.closeTo(4), expect.closeTo(4), expect.closeTo(2.7)]);
  });

  it('runs the downpipes of an upper roof to the ground', () => {
    const project = addOneTapRoof(buildWingedHouse(), { floorId: UPPER_FLOOR_ID });

    const elevations = getDrainageVertices(project, UPPER_FLOOR_ID).map((vertex) => vertex[2]);

    expect(Math.min(...elevations)).toBeCloseTo(0, 1);
  });

  it('ends a downpipe on the roof beneath it', () => {
    const project = addOneTapRoof(addOneTapRoof(buildWingedHouse()), {
      floorId: UPPER_FLOOR_ID,
      downpipeCount: 20,
    });

    const elevations = getDrainageVertices(project, UPPER_FLOOR_ID)
      .filter(([x, y]) => x > 8.1 && y > 1 && y < 5)
      .map((vertex) => vertex[2]);

    expect(Math.min(...elevations)).toBeGreaterThan(2.7);
    expect(Math.min(...elevations)).toBeLessThan(getRoofElevation(project, [8.2, 2.99], 5));
  });

  it('has no drainage without gutters', () => {
    expect(getDrainageVertices(buildRoofedHouse(OUTLINES.L, { gutters: false }), GROUND_FLOOR_ID)).toEqual(
      [],
    );
  });

  it('returns the same array after an edit of a partition', () => {
    const project = buildGardenHouse();
    const solids = getRoofSolids(project, GROUND_FLOOR_ID);

    const editedProject = unwrapProject(updateWall(project, 'wall-5', { thickness: 0.15 }));

    expect(getRoofSolids(editedProject, GROUND_FLOOR_ID)).toBe(solids);
  });
});

describe('getDownpipes', () => {
  it('puts the four pipes of a hip roof at its four corners', () => {
    const project = buildGardenHouse();

    const corners = getDownpipes(project, project.roofs[0]).map(({ position }) =>
      position.map(Math.round).join(),
    );

    expect(corners.sort()).toEqual(['0,0', '0,8', '10,0', '10,8']);
  });

  it('drains both gutters of a gable roof with two pipes', () => {
    const project = buildRoofedHouse(buildRectangleOutline(0, 0, 9, 3), { type: 'gable' });

    const sides = getDownpipes(project, project.roofs[0]).map(({ position }) => Math.sign(position[1]));

    expect(sides.sort()).toEqual([-1, 1]);
  });

  it('keeps pipes clear of a window', () => {
    const project = buildGardenHouse();

    const positions = getDownpipes(project, { ...project.roofs[0], downpipeCount: 30 }).map(
      ({ position }) => position,
    );

    expect(positions).toHaveLength(30);
    expect(positions.filter(([x, y]) => y < 0 && x > 0.7 && x < 4.1)).toEqual([]);
  });
});

describe('getRoofElevation', () => {
  it('is null over a courtyard', () => {
    expect(getRoofElevation(addOneTapRoof(buildCourtyardHouse()), [7, 7])).toBeNull();
  });

  it('rises with the walls', () => {
    const project = buildRoofedHouse(OUTLINES.rectangle);
    const expectedElevation = getRoofElevation(project, [6, 1]) + 1;

    expect(getRoofElevation(updateAllWalls(project, { height: 3.7 }), [6, 1])).toBeCloseTo(expectedElevation);
  });

  it('is above the outer edge of a thick wall under a steep roof', () => {
    const project = updateAllWalls(buildRoofedHouse(OUTLINES.rectangle, { pitch: 60, overhang: 1 }), {
      thickness: 1,
    });

    expect(getRoofElevation(syncRooms(project), [6, -0.5])).toBeGreaterThan(2.7);
  });
});
