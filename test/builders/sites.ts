import {
  addPlot,
  addRoof,
  addTerrainFeature,
  coverFloor,
  type Point,
  type Project,
  type RoofChanges,
  type RoofInput,
  setPlotSetback,
  syncRooms,
  type TerrainFeatureInput,
} from '@atrio/engine';

import { buildRectangleOutline } from './outlines';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
  FLOOR_HEIGHT,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from './projects';

export const BASEMENT_FLOOR_ID = 'basement';

export function addOneTapRoof(project: Project, fields: RoofChanges & { floorId?: string } = {}): Project {
  return unwrapProject(coverFloor(project, { floorId: GROUND_FLOOR_ID, type: 'hip', ...fields }));
}

export function addRoofs(project: Project, ...inputs: Omit<RoofInput, 'floorId'>[]): Project {
  return inputs.reduce(
    (current, input) => unwrapProject(addRoof(current, { floorId: GROUND_FLOOR_ID, ...input })),
    project,
  );
}

export function addTerrainFeatures(project: Project, ...inputs: TerrainFeatureInput[]): Project {
  return inputs.reduce((current, input) => unwrapProject(addTerrainFeature(current, input)), project);
}

/** `setbacks` are in the order of the sides. */
export function addPlotWithSetbacks(project: Project, polygon: Point[], setbacks: number[] = []): Project {
  return setbacks.reduce(
    (current, setback, index) =>
      unwrapProject(setPlotSetback(current, current.plots[project.plots.length].id, setback, index)),
    unwrapProject(addPlot(project, polygon)),
  );
}

export function buildRoofedHouse(outline: Point[], fields: RoofChanges = {}): Project {
  return addOneTapRoof(buildProjectWithWalls(buildWallLoop(outline)), fields);
}

/** Returns an 8 × 8 m house of two floors, with a 5 × 6 m wing of one floor on its east side. */
export function buildWingedHouse(): Project {
  const outline = buildRectangleOutline(0, 0, 8, 8);
  const wingWalls = [buildWall([8, 0], [13, 0]), buildWall([13, 0], [13, 6]), buildWall([13, 6], [8, 6])];
  const upperWalls = buildWallLoop(outline, { floorId: UPPER_FLOOR_ID });
  return buildProjectWithWalls([...buildWallLoop(outline), ...wingWalls, ...upperWalls], 2);
}

/** Returns a 14 × 14 m house around a 6 × 6 m outdoor room. */
export function buildCourtyardHouse(): Project {
  const project = buildProjectWithWalls([
    ...buildWallLoop(buildRectangleOutline(0, 0, 14, 14)),
    ...buildWallLoop(buildRectangleOutline(4, 4, 10, 10)),
  ]);
  return {
    ...project,
    rooms: project.rooms.map((room) => ({ ...room, isOutdoor: room.holes.length === 0 })),
  };
}

/** Returns a 10 × 8 m house over a basement, whose garage door spans x = 1 to 4 in the south wall. */
export function buildBasementHouse(): Project {
  const project = buildRectangleProject({ width: 10, depth: 8 });
  const basement = { ...project.floors[0], id: BASEMENT_FLOOR_ID, index: -1, elevation: -FLOOR_HEIGHT };
  const basementWalls = project.walls.map((wall) => ({
    ...wall,
    id: `basement-${wall.id}`,
    floorId: basement.id,
  }));
  return syncRooms({
    ...project,
    floors: [...project.floors, basement],
    walls: [...project.walls, ...basementWalls],
    openings: [buildDoor({ wallId: 'basement-wall-0', styleId: 'door-garage', offset: 1, width: 3 })],
  });
}

/** Returns the basement house on a slope, with a ramp to its garage door, a mound and an excavation. */
export function buildHillsideHouse(): Project {
  return addTerrainFeatures(
    buildBasementHouse(),
    { kind: 'slope', polygon: buildRectangleOutline(-6, -2, 18, 18), depthOrHeight: 3, datum: null },
    { kind: 'accessRamp', polygon: buildRectangleOutline(0.5, -14, 4.5, 0) },
    { kind: 'mound', polygon: buildRectangleOutline(-10, -12, -2, -4) },
    { kind: 'excavation', polygon: buildRectangleOutline(9, -10, 15, -6) },
  );
}

/** Returns a 4 × 3 m courtyard with walls on two floors. */
export function buildStackedOutdoorRooms(): Project {
  const project = buildRectangleProject({ floorCount: 2 });
  return { ...project, rooms: project.rooms.map((room) => ({ ...room, isOutdoor: true })) };
}
