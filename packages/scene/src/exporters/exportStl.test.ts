import { BUILDING_SYSTEMS, setBuildingSystem } from '@atrio/engine';
import {
  buildGardenHouse,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { buildHillsideHouse } from '@test/builders/sites';
import { buildTownHouse } from '@test/builders/townHouse';
import {
  buildDecoratedHouse,
  BUILDING_ONLY,
  collectChunks,
  expectCloseValues,
  fileLoaders,
  WHOLE_SITE,
} from '@test/exports/modelFiles';
import { Box3 } from 'three';
import { STLLoader } from 'three/examples/jsm/loaders/STLLoader.js';

import { exportStl } from './exportStl';

async function readPositions(project, options = BUILDING_ONLY, scaleDenominator = 100) {
  const bytes = await collectChunks(exportStl(project, fileLoaders, { ...options, scaleDenominator }));
  return new STLLoader().parse(new Uint8Array(bytes).buffer).attributes.position;
}

/** Returns the directed edges that lack a matching edge in the opposite direction. */
function findOpenEdges({ array, count }) {
  const getVertexKey = (index) => array.subarray(index * 3, index * 3 + 3).join();
  const balances = new Map();
  for (let index = 0; index < count; index++) {
    const [start, end] = [index, index % 3 === 2 ? index - 2 : index + 1].map(getVertexKey);
    const key = [start, end].sort().join(' ');
    balances.set(key, (balances.get(key) ?? 0) + (start < end ? 1 : -1));
  }
  return [...balances].filter(([, balance]) => balance !== 0);
}

it.each([
  [1, 1000],
  [50, 20],
  [200, 5],
])('writes Z up at 1:%i with %i mm for each meter', async (scaleDenominator, factor) => {
  const positions = await readPositions(buildRectangleProject(), BUILDING_ONLY, scaleDenominator);
  const { min, max } = new Box3().setFromBufferAttribute(positions);

  expect(min.divideScalar(factor).toArray()).toEqual(expectCloseValues(-0.1, -0.1, -0.2));
  expect(max.divideScalar(factor).toArray()).toEqual(expectCloseValues(4.1, 3.1, 2.7));
});

it.each([
  ['the garden house', buildGardenHouse()],
  ['a stair and an elevator', buildTownHouse()],
  ['a house on a slope', buildHillsideHouse()],
  ['furniture and an architecture piece', buildDecoratedHouse()],
])('writes closed solids for %s', async (_name, project) => {
  expect(findOpenEdges(await readPositions(project, WHOLE_SITE))).toEqual([]);
});

it.each(BUILDING_SYSTEMS)('writes closed solids for %s walls', async (system) => {
  const project = unwrapProject(setBuildingSystem(buildGardenHouse(), { floorId: GROUND_FLOOR_ID }, system));
  expect(findOpenEdges(await readPositions(project))).toEqual([]);
});

it('keeps a project name with a line break and STL keywords out of the geometry', async () => {
  const project = buildRectangleProject();
  const positions = await readPositions({ ...project, name: 'Baño\nendsolid facet' });
  expect(positions.array).toEqual((await readPositions(project)).array);
});
