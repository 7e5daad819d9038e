import fc from 'fast-check';

import { commandSequence, createCommand } from '@test/arbitraries/commands';
import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildGardenHouse, unwrapProject } from '@test/builders/projects';

import { parseProjectFile, serializeProject } from '../features/project-files/projectFile';
import { createTranslation } from '../foundation/math/transform';
import { getFloorSolids } from '../geometry/building/floorSolids';
import { getFloorElements } from '../geometry/elements/elementQueries';
import { generateSlabSolids } from '../geometry/slabs/slabSolids';
import { getTerrainSolid } from '../geometry/terrain/terrainSolid';
import { getWallSolids } from '../geometry/wall-solids/wallSolids';
import { MAX_COORDINATE } from '../model/schemas/limits';
import { projectSchema, type Project } from '../model/schemas/projectSchema';
import { transformElements } from './elements/elementCommands';
import { addFloor } from './floors/floorCommands';
import { coverFloor } from './roofs/roofCommands';
import { syncRooms } from './synchronization/syncRooms';

const RUN_COUNT = 25;

function buildTwoStoryHouse(origin) {
  const house = { ...buildGardenHouse(), roofs: [] };
  const movedHouse = unwrapProject(
    transformElements(house, getFloorElements(house, house.floors[0].id), createTranslation(origin)),
  );
  const project = unwrapProject(addFloor(movedHouse, { position: 'above', copiesOuterWalls: true }));
  return unwrapProject(coverFloor(project, { floorId: project.floors[1].id, type: 'hip' }));
}

function assertAfterEachCommand(seed: number, assertProject: (project: Project) => void, origin = [0, 0]) {
  const property = fc.property(commandSequence, (steps) => {
    let project = buildTwoStoryHouse(origin);
    for (const command of steps.map((step) => createCommand(step, origin))) {
      const result = command(project);
      if (!result.ok) continue;
      project = result.project;
      assertProject(project);
    }
  });
  fc.assert(property, { seed, numRuns: RUN_COUNT });
}

describe('random command sequences', () => {
  it('keep the project valid', () => {
    assertAfterEachCommand(1, (project) => expect(projectSchema.safeParse(project).error).toBeUndefined());
  });

  it('keep the project equal to its JSON round trip', () => {
    assertAfterEachCommand(2, (project) =>
      expect(parseProjectFile(serializeProject(project))).toEqual([project]),
    );
  });

  it('keep a house at the coordinate limit equal to its JSON round trip', () => {
    assertAfterEachCommand(
      6,
      (project) => expect(parseProjectFile(serializeProject(project))).toEqual([project]),
      [MAX_COORDINATE - 10, MAX_COORDINATE - 8],
    );
  });

  it('keep the rooms in sync with the walls', () => {
    assertAfterEachCommand(3, (project) => expect(syncRooms(project)).toBe(project));
  });

  it('produce only finite coordinates', () => {
    assertAfterEachCommand(4, (project) => {
      const solids = [
        getTerrainSolid(project),
        ...project.floors.flatMap(({ id }) => getFloorSolids(project, id)),
      ];
      expect(getSolidVertices(solids).filter((vertex) => !vertex.every(Number.isFinite))).toEqual([]);
    });
  });

  it('produce walls and slabs without open edges', () => {
    assertAfterEachCommand(5, (project) => {
      const solids = project.floors.flatMap(({ id }) => [
        ...getWallSolids(project, id),
        ...[...generateSlabSolids(project, id)].flat(),
      ]);
      expect(findSolidDefects(solids).filter((defect) => defect.includes('open edge'))).toEqual([]);
    });
  });
});
