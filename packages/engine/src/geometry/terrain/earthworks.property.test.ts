import fc from 'fast-check';

import { buildRectangleOutline, OUTLINES } from '@test/builders/outlines';
import { buildProjectWithWalls, buildWallLoop, unwrapProject } from '@test/builders/projects';
import { addTerrainFeatures, buildBasementHouse } from '@test/builders/sites';

import { transformElements } from '../../commands/elements/elementCommands';
import { getBoundsArea, mergeBounds } from '../../foundation/math/bounds';
import { createRectangle } from '../../foundation/math/polygon';
import { interpolateValue, sumBy } from '../../foundation/math/scalar';
import { createRotation } from '../../foundation/math/transform';
import { getFloorElements } from '../elements/elementQueries';
import { getEarthworks } from './earthworks';
import { getNaturalHeightField } from './reliefs';
import { getTerrainModel } from './terrainModel';

const RUN_OPTIONS = { seed: 10, numRuns: Number(process.env.TERRAIN_SITE_COUNT ?? 10) };
const LATTICE_POINT_COUNT = 75_025;
const VOLUME_KEYS = ['cutVolume', 'fillVolume'];
const VOLUME_TOLERANCE = 0.02;

function buildHouses(...outlines) {
  return buildProjectWithWalls(outlines.flatMap((outline) => buildWallLoop(outline)));
}

function createFeatureArbitrary(kinds, { minSize, maxSize, maxHeight }) {
  const coordinate = fc.integer({ min: -8, max: 18 });
  const size = fc.integer({ min: minSize, max: maxSize });
  return fc.record(
    {
      kind: fc.constantFrom(...kinds),
      polygon: fc
        .tuple(fc.tuple(coordinate, coordinate), size, size, fc.nat(359))
        .map((values) => createRectangle(...values)),
      depthOrHeight: fc.integer({ min: -maxHeight, max: maxHeight }),
      datum: fc.constant(null),
    },
    { requiredKeys: ['kind', 'polygon', 'depthOrHeight'] },
  );
}

const siteArbitrary = fc
  .tuple(
    fc.constantFrom(
      buildHouses(OUTLINES.U),
      buildHouses(buildRectangleOutline(0, 0, 6, 4), buildRectangleOutline(10, 3, 14, 9)),
      buildHouses(buildRectangleOutline(-20, -10, 40, 20)),
      buildBasementHouse(),
    ),
    createFeatureArbitrary(['slope'], { minSize: 20, maxSize: 120, maxHeight: 9 }),
    fc.array(
      createFeatureArbitrary(['slope', 'mound', 'excavation', 'basement', 'accessRamp'], {
        minSize: 3,
        maxSize: 20,
        maxHeight: 3,
      }),
      { maxLength: 3 },
    ),
  )
  .map(([house, slope, features]) => addTerrainFeatures(house, slope, ...features));

/** Sums over a Fibonacci lattice, which shares no code with the integration under test. */
function integrateOnLattice(bounds, getHeightChange) {
  const volumes = { cutVolume: 0, fillVolume: 0 };
  const cellArea = getBoundsArea(bounds) / LATTICE_POINT_COUNT;
  for (let index = 0; index < LATTICE_POINT_COUNT; index++) {
    const change = getHeightChange([
      interpolateValue(bounds.minX, bounds.maxX, (index + 0.5) / LATTICE_POINT_COUNT),
      interpolateValue(bounds.minY, bounds.maxY, ((index * (Math.sqrt(5) - 1)) / 2) % 1),
    ]);
    volumes[change < 0 ? 'cutVolume' : 'fillVolume'] += Math.abs(change) * cellArea;
  }
  return volumes;
}

function integrateEarthworks(project) {
  const { reliefs, pads, cuts, findCutAt, getGroundHeight } = getTerrainModel(project);
  const getNaturalHeight = getNaturalHeightField(reliefs);
  const padBounds = pads.length > 0 ? [mergeBounds(pads.map(({ bounds }) => bounds))] : [];
  return [
    ...padBounds.map((bounds) =>
      integrateOnLattice(bounds, (point) => getGroundHeight(point) - getNaturalHeight(point)),
    ),
    ...reliefs
      .filter(({ feature }) => feature.kind === 'mound')
      .map(({ grid, getHeight }) => integrateOnLattice(grid.bounds, getHeight)),
    ...cuts
      .filter(({ source }) => source.type === 'feature' || source.floorId === 'basement')
      .map((cut) =>
        integrateOnLattice(cut.bounds, (point) =>
          findCutAt(point) === cut ? cut.getHeight(point) - getGroundHeight(point) : 0,
        ),
      ),
  ];
}

function expectSameVolumes(works, expectedWorks, relativeTolerance) {
  for (const key of VOLUME_KEYS) {
    const [actual, expected] = [works, expectedWorks].map((list) => sumBy(list, (work) => work[key]));
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(
      Math.max(VOLUME_TOLERANCE, relativeTolerance * expected),
    );
  }
}

describe('getEarthworks', () => {
  it('is within 2% of a fine integral on any site', () => {
    const property = fc.property(siteArbitrary, (project) => {
      expectSameVolumes(getEarthworks(project), integrateEarthworks(project), 0.02);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('is within 2% of a fine integral for a small house at the foot of a 200 m slope', () => {
    const project = addTerrainFeatures(buildHouses(buildRectangleOutline(0, 0, 6, 4)), {
      kind: 'slope',
      polygon: buildRectangleOutline(-100, -5, 100, 195),
      depthOrHeight: 30,
      datum: null,
    });

    expectSameVolumes(getEarthworks(project), integrateEarthworks(project), 0.02);
  });

  it('does not depend on the position and rotation of the site', () => {
    const centerArbitrary = fc.tuple(fc.nat(1000), fc.nat(1000));
    const property = fc.property(siteArbitrary, fc.nat(359), centerArbitrary, (project, degrees, center) => {
      const elements = project.floors.flatMap(({ id }) => getFloorElements(project, id));
      const movedProject = unwrapProject(
        transformElements(project, elements, createRotation(degrees, center)),
      );

      expectSameVolumes(getEarthworks(movedProject), getEarthworks(project), 0.001);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
