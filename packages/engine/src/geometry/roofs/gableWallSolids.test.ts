import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { OUTLINES } from '@test/builders/outlines';
import {
  buildProjectWithWalls,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { addOneTapRoof, buildRoofedHouse } from '@test/builders/sites';

import { setWallMaterial } from '../../commands/walls/wallFinishCommands';
import { TOLERANCE } from '../../foundation/math/scalar';
import { toPlanPoint } from '../../foundation/math/vector3';
import type { RoofType } from '../../model/schemas/roofSchema';
import type { BuildingSystem } from '../../model/schemas/wallSchema';
import { getGableWallSolids } from './gableWallSolids';
import { getRoofElevation } from './roofElevation';

const TIMBER_SYSTEMS = ['log', 'timberFrame', 'postBeam', 'quincha'] as const;

function buildHouse(buildingSystem: BuildingSystem, type: RoofType = 'gable') {
  return addOneTapRoof(buildProjectWithWalls(buildWallLoop(OUTLINES.angled, { buildingSystem })), { type });
}

function getGableFaces(buildingSystem: BuildingSystem) {
  return getGableWallSolids(buildHouse(buildingSystem), GROUND_FLOOR_ID).flatMap((solid) => solid.faces);
}

describe('getGableWallSolids', () => {
  it('continues round logs into a gable', () => {
    expect(getGableFaces('log').filter((face) => face.normals)).not.toEqual([]);
  });

  it.each(['timberFrame', 'postBeam', 'quincha'] as const)('continues a %s frame into a gable', (system) => {
    expect(getGableFaces(system).map((face) => face.materialId)).toContain('oak-beam');
  });

  it('does not give a gable the material of another facade', () => {
    const house = buildRoofedHouse(OUTLINES.rectangle, { type: 'gable' });
    const project = unwrapProject(setWallMaterial(house, { wallId: 'wall-0' }, 'limestone'));
    const eastGableFaces = getGableWallSolids(project, GROUND_FLOOR_ID)
      .filter(({ elementId }) => elementId === 'wall-1')
      .flatMap((solid) => solid.faces);

    expect(new Set(eastGableFaces.map((face) => face.materialId))).toEqual(new Set(['paint-white']));
  });

  it.each([
    { side: 'outer', x: 12.1, expected: 2.69 },
    { side: 'inner', x: 11.9, expected: 2.7 },
  ])('starts the $side face of a gable on a 2.7 m wall at $expected m', ({ x, expected }) => {
    const house = buildRoofedHouse(OUTLINES.rectangle, { type: 'gable' });
    const vertices = getSolidVertices(getGableWallSolids(house, GROUND_FLOOR_ID));
    const elevations = vertices.filter((vertex) => Math.abs(vertex[0] - x) < TOLERANCE).map(([, , z]) => z);

    expect(Math.min(...elevations)).toBeCloseTo(expected, 3);
  });

  describe.each(['gable', 'modern'] as const)('under a %s roof', (type) => {
    it.each(TIMBER_SYSTEMS)('builds closed solids for %s walls', (system) => {
      expect(findSolidDefects(getGableWallSolids(buildHouse(system, type), GROUND_FLOOR_ID))).toEqual([]);
    });

    it.each(TIMBER_SYSTEMS)('keeps %s walls below the upper surface', (system) => {
      const project = buildHouse(system, type);
      const vertices = getSolidVertices(getGableWallSolids(project, GROUND_FLOOR_ID));

      expect(vertices.filter((vertex) => vertex[2] > getRoofElevation(project, toPlanPoint(vertex)))).toEqual(
        [],
      );
    });
  });
});
