import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import {
  buildDoor,
  buildGardenHouse,
  buildRectangleProject,
  buildWindow,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { setBuildingSystem, setWallFinish } from '../../commands/walls/wallFinishCommands';
import { getBounds } from '../../foundation/math/bounds';
import { intersectShapes, unionShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { createRectangle, getPolygonArea, getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { BUILDING_SYSTEMS, type BuildingSystem } from '../../model/schemas/wallSchema';
import { getOpeningProfile } from '../opening-models/openingProfile';
import { triangulateFace } from '../solids/faces';
import { getWallSolids } from '../wall-solids/wallSolids';

const openings = [
  buildDoor({ offset: 1 }),
  buildWindow({ offset: 3 }),
  buildWindow({ id: 'arch', styleId: 'window-arched', offset: 5.5 }),
];
const cabin = { ...buildRectangleProject({ width: 8, depth: 4 }), openings };

function applySystem(project: Project, system: BuildingSystem) {
  return unwrapProject(setBuildingSystem(project, { floorId: GROUND_FLOOR_ID }, system));
}

function getSouthWallSolids(project: Project) {
  return getWallSolids(project, GROUND_FLOOR_ID).filter((solid) => solid.elementId === 'wall-0');
}

/** Returns the area within `shapes` that the south wall hides in its elevation. */
function getCoveredArea(system: BuildingSystem, shapes: Point[][]) {
  const faces = getSouthWallSolids(applySystem(cabin, system)).flatMap((solid) => solid.faces);
  const projections = faces.map(({ vertices, holes = [] }) => {
    const [polygon, ...projectedHoles] = [vertices, ...holes].map((ring) =>
      ring.map(([x, , z]): Point => [x, z]),
    );
    return { polygon, holes: projectedHoles };
  });
  return sumBy(intersectShapes(unionShapes(projections), shapes), getRegionArea);
}

function countTriangles(project: Project) {
  const faces = getWallSolids(project, GROUND_FLOOR_ID).flatMap((solid) => solid.faces);
  return sumBy(faces, (face) => triangulateFace(face).length / 3);
}

describe.each(BUILDING_SYSTEMS)('the %s system', (system) => {
  const profiles = openings.map((opening) => getOpeningProfile(opening));

  it('consists of closed solids', () => {
    expect(findSolidDefects(getWallSolids(applySystem(cabin, system), GROUND_FLOOR_ID))).toEqual([]);
  });

  it('leaves the openings clear', () => {
    expect(getCoveredArea(system, profiles)).toBeLessThan(0.02);
  });

  it('has no gap outside the openings', () => {
    const wallElevation = createRectangle([4, 1.35], 8, 2.7);
    expect(getCoveredArea(system, [wallElevation])).toBeGreaterThan(
      8 * 2.7 - sumBy(profiles, getPolygonArea) - 0.002,
    );
  });

  it('needs under 15,000 triangles for the garden house', () => {
    expect(countTriangles(applySystem(buildGardenHouse(), system))).toBeLessThan(15_000);
  });

  it('shows the finish of a side', () => {
    const project = unwrapProject(setWallFinish(applySystem(cabin, system), 'wall-0', 'left', 'paint-sage'));
    expect(
      getSouthWallSolids(project).flatMap(({ faces }) => faces.map((face) => face.materialId)),
    ).toContain('paint-sage');
  });
});

describe('building systems', () => {
  it('differ in geometry', () => {
    const triangleCounts = BUILDING_SYSTEMS.map((system) => countTriangles(applySystem(cabin, system)));
    expect(new Set(triangleCounts).size).toBe(BUILDING_SYSTEMS.length);
  });

  it('extend logs past the corner', () => {
    expect(getBounds(getSolidVertices(getSouthWallSolids(applySystem(cabin, 'log')))).minX).toBeLessThan(
      -0.3,
    );
  });

  it('round the outer corner of adobe', () => {
    const vertices = getSolidVertices(getSouthWallSolids(applySystem(cabin, 'adobe')));
    expect(Math.min(...vertices.map(([x, y]) => x + y))).toBeGreaterThan(-0.35);
  });
});
