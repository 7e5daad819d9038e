import { buildWallWithDoor } from '@test/builders/budgets';
import { buildPlacedObject } from '@test/builders/objects';
import { buildOpenPlan, WEST_POINT } from '@test/builders/openPlans';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildDoor,
  buildEmptyProject,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWindow,
} from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';
import {
  addOneTapRoof,
  addTerrainFeatures,
  buildCourtyardHouse,
  buildStackedOutdoorRooms,
} from '@test/builders/sites';
import { buildElevator, buildRamp, buildStair } from '@test/builders/structures';

import type { RoofChanges } from '../../commands/roofs/roofCommands';
import type { Project } from '../../model/schemas/projectSchema';
import { computeBom } from './computeBom';

function getQuantitiesByKey(project: Project) {
  const lines = computeBom(project).filter(({ groupId }) => groupId !== 'labor' && groupId !== 'extras');
  return Object.fromEntries(lines.map((line) => [line.key, line.quantity]));
}

function buildSquareHouse(roof: RoofChanges) {
  return addOneTapRoof(buildRectangleProject({ width: 10, depth: 10 }), {
    pitch: 30,
    overhang: 0,
    materialId: 'slate',
    ...roof,
  });
}

function buildTiledWestRoom() {
  const project = buildTwoRoomProject();
  const rooms = project.rooms.map((room) =>
    room.id === 'west' ? { ...room, wallPaintId: 'subway-white' } : room,
  );
  return { ...project, rooms };
}

const CASES: { name: string; project: Project; expected: Record<string, number> }[] = [
  {
    name: 'a wall with a door',
    project: buildWallWithDoor(),
    expected: {
      'walls:brick': 8.11, // 4 × 2.5 − 0.9 × 2.1
      'finishes:paint-white': 3.24, // 8.11 × 2 sides ÷ 10 × 2 coats = 3.244
      'openings:door-hinged': 1,
    },
  },
  {
    name: 'a diagonal wall',
    project: buildProjectWithWalls([buildWall([0, 0], [3, 4])]),
    expected: { 'walls:brick': 13.5 }, // √(3² + 4²) × 2.7
  },
  {
    name: 'a window that extends past the end and the top of its wall',
    project: { ...buildWallWithDoor(), openings: [buildWindow({ offset: 3.5, sill: 1.5 })] },
    expected: { 'walls:brick': 9.5 }, // 4 × 2.5 − (4 − 3.5) × (2.5 − 1.5)
  },
  {
    name: 'a wall with one exposed side',
    project: buildWallWithDoor({ leftFinishId: 'exposed' }),
    expected: { 'finishes:paint-white': 1.62 }, // 8.11 ÷ 10 × 2 coats = 1.622
  },
  {
    name: 'a timber frame with its infill',
    project: buildWallWithDoor({ buildingSystem: 'timberFrame', materialId: 'lime-plaster' }),
    expected: { 'walls:lime-plaster': 8.11, 'walls:system-timber-frame': 8.11 }, // 4 × 2.5 − 0.9 × 2.1
  },
  {
    name: 'a 4 × 3 m room',
    project: buildRectangleProject(),
    expected: {
      'walls:brick': 37.8, // (4 + 3 + 4 + 3) × 2.7
      'finishes:paint-white': 15.12, // 37.8 × 2 sides ÷ 10 × 2 coats
      'floors:oak-boards': 10.64, // 3.8 × 2.8
    },
  },
  {
    name: 'a tiled room that shares two walls with a painted one',
    project: buildTiledWestRoom(),
    expected: {
      'finishes:subway-white': 43, // (2.8 + 5.8 + 2.8 + 5.8) × 2.5
      'finishes:paint-white': 27, // (34 × 2.7 × 2 sides − 18 × 2.7) ÷ 10 × 2 coats
    },
  },
  {
    name: 'a room around a courtyard',
    project: buildCourtyardHouse(),
    expected: { 'floors:oak-boards': 185.64 }, // 13.8² − 6.2² + 5.8²
  },
  {
    name: 'a gable roof',
    project: buildSquareHouse({ type: 'gable' }),
    expected: {
      'roof:slate': 115.47, // 10 × 10 ÷ cos 30°
      'roof:gutter': 20, // 10 + 10
      'roof:downpipe': 2, // 20 ÷ 10
      'walls:gable-walls': 28.87, // 2 × (10 × 5 tan 30° ÷ 2)
      'walls:brick': 108, // 40 × 2.7
    },
  },
  {
    name: 'a hip roof with an overhang',
    project: buildSquareHouse({ type: 'hip', pitch: 45, overhang: 0.5 }),
    expected: {
      'roof:slate': 171.12, // 11 × 11 ÷ cos 45°
      'roof:gutter': 44, // 4 × 11
      'roof:downpipe': 5, // 44 ÷ 10, rounded up
    },
  },
  {
    name: 'a mansard roof',
    project: buildSquareHouse({ type: 'mansard' }),
    expected: { 'roof:slate': 167.55 }, // (10² − 8.4²) ÷ cos 70° + 8.4² ÷ cos 30° = 86.077 + 81.476
  },
  {
    name: 'a straight stair',
    project: { ...buildEmptyProject(2), stairs: [buildStair()] },
    expected: {
      'circulation:stair-step-straight': 15, // 2.7 ÷ 0.18
      'circulation:oak-boards': 4.05, // 15 × 1 × 0.27
    },
  },
  {
    name: 'a 10 m ramp at 8%',
    project: { ...buildEmptyProject(), ramps: [buildRamp({ railing: 'glass' })] },
    expected: {
      'circulation:ramp-slab': 12.04, // √(10² + 0.8²) × 1.2
      'circulation:concrete-polished': 12.04,
      'circulation:handrail-glass': 20.06, // √(10² + 0.8²) × 2 sides
    },
  },
  {
    name: 'an elevator that skips a floor',
    project: { ...buildEmptyProject(3), elevators: [buildElevator({ floorIds: ['floor-0', 'floor-2'] })] },
    expected: { 'circulation:elevator': 1, 'circulation:elevator-stop': 2 },
  },
  {
    name: 'the floor of a two-story courtyard once',
    project: buildStackedOutdoorRooms(),
    // 3.8 × 2.8
    expected: { 'floors:oak-boards': 10.64 },
  },
  {
    name: 'a graveled excavation',
    project: addTerrainFeatures(buildEmptyProject(), {
      kind: 'excavation',
      polygon: buildRectangleOutline(0, 0, 5, 4),
      depthOrHeight: 1.5,
      materialId: 'gravel',
    }),
    expected: {
      'earthworks:earthwork-cut': 30, // 5 × 4 × 1.5
      'earthworks:gravel': 20, // 5 × 4
    },
  },
  {
    name: 'a paved patio inside a gravel yard',
    project: addTerrainFeatures(
      buildEmptyProject(),
      {
        kind: 'excavation',
        polygon: buildRectangleOutline(0, 0, 5, 4),
        depthOrHeight: 0,
        materialId: 'gravel',
      },
      {
        kind: 'excavation',
        polygon: buildRectangleOutline(1, 1, 4, 3),
        depthOrHeight: 0,
        materialId: 'pavers',
      },
    ),
    expected: {
      'earthworks:gravel': 14, // 5 × 4 − 3 × 2
      'earthworks:pavers': 6, // 3 × 2
    },
  },
  {
    name: 'two showers',
    project: {
      ...buildEmptyProject(),
      objects: ['first', 'second'].map((id) => buildPlacedObject('shower-square', { id })),
    },
    expected: { 'bathroom:shower-square': 2 },
  },
];

describe('BOM quantities', () => {
  it('measures the garden house', () => {
    expect(getQuantitiesByKey(buildGardenHouse())).toEqual({
      'structure:foundations': 36, // 2 × (10 + 8)
      'structure:ground-slab': 83.64, // 10.2 × 8.2
      'services:allowance-electrical': 83.64,
      'services:allowance-plumbing': 83.64,
      'services:allowance-heating': 83.64,
      'roof:roof-structure': 99, // 11 × 9
      'ceilings:paint-white': 14.92, // 74.58 ÷ 10 × 2 coats
      'finishes:skirting-standard': 56.64,
      'walls:brick': 118.23,
      'finishes:paint-white': 47.29,
      'roof:slate': 114.32,
      'roof:gutter': 40,
      'roof:downpipe': 4,
      'floors:oak-boards': 68.13,
      'floors:porcelain-tile': 6.45,
      'openings:door-hinged': 4,
      'openings:window-casement': 6,
    });
  });

  it.each(CASES)('measures $name', ({ project, expected }) => {
    expect(getQuantitiesByKey(project)).toMatchObject(expected);
  });

  it('keeps only the paint of an existing wall with an existing door', () => {
    const project = {
      ...buildWallWithDoor({ isExisting: true }),
      openings: [buildDoor({ isExisting: true })],
    };
    expect(getQuantitiesByKey(project)).toEqual({ 'finishes:paint-white': 3.24 });
  });

  it('omits the gables of existing walls', () => {
    const project = buildSquareHouse({ type: 'gable' });
    const walls = project.walls.map((wall) => ({ ...wall, isExisting: true }));
    expect(getQuantitiesByKey({ ...project, walls })).not.toHaveProperty('walls:gable-walls');
  });

  it('omits gutters and downpipes when gutters is false', () => {
    const roofLines = computeBom(buildSquareHouse({ gutters: false })).filter(
      (line) => line.groupId === 'roof',
    );
    expect(roofLines.map((line) => line.itemId)).toEqual(['slate', 'roof-structure']);
  });

  it('gives no negative area when overlapping openings exceed their wall', () => {
    const openings = ['first', 'second'].map((id) => buildDoor({ id, offset: 0, width: 4 }));
    expect(getQuantitiesByKey({ ...buildWallWithDoor(), openings })).toEqual({ 'openings:door-hinged': 2 });
  });

  it('has no lines for an empty project', () => {
    expect(computeBom(buildEmptyProject())).toEqual([]);
  });
});

it('measures the flooring and the wall finish on one side of a divider', () => {
  const project = updateRoomAt(buildOpenPlan(), WEST_POINT, {
    floorMaterialId: 'terrazzo',
    wallPaintId: 'subway-white',
  });
  const quantities = Object.entries(getQuantitiesByKey(project)).filter(([key]) =>
    /terrazzo|subway/.test(key),
  );
  expect(quantities.map(([, quantity]) => quantity).sort()).toEqual([
    expect.closeTo(2.9 * 5.8),
    expect.closeTo((2 * 2.9 + 5.8) * 2.5),
  ]);
});
