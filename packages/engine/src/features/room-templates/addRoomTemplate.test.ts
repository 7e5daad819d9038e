import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { getBounds } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { createRectangle, getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { METERS_PER_FOOT } from '../../foundation/units/conversions';
import { getWallLength } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { getSpanAt } from '../../geometry/walls/wallSpans';
import type { Project } from '../../model/schemas/projectSchema';
import { ROOM_TYPES } from '../../model/schemas/roomSchema';
import { addRoomTemplate } from './addRoomTemplate';
import { getRoomPresetOutline } from './presetOutline';
import { isRoomType, ROOM_TEMPLATES, type RoomPreset } from './roomTemplates';

const floorId = GROUND_FLOOR_ID;

function addPreset(project: Project, preset: RoomPreset, center: Point = [0, 0]) {
  const outline = getRoomPresetOutline(project, floorId, preset, center, 0.1);
  return unwrapProject(
    addRoomTemplate(project, { floorId, outline, roomType: isRoomType(preset) ? preset : undefined }),
  );
}

describe('addRoomTemplate', () => {
  it.each([
    { shape: 'rectangle', area: 12 },
    { shape: 'L', area: 21 },
    { shape: 'T', area: 24 },
    { shape: 'U', area: 30 },
  ] as const)('encloses $area m² with the $shape shape', ({ shape, area }) => {
    expect(addPreset(buildEmptyProject(), shape).rooms.map(getRegionArea)).toEqual([expect.closeTo(area, 6)]);
  });

  it.each(ROOM_TYPES.filter((type) => ROOM_TEMPLATES[type].windowStyleId))(
    'gives a %s a door and a window',
    (roomType) => {
      expect(addPreset(buildEmptyProject(), roomType).openings.map(({ kind }) => kind)).toEqual([
        'door',
        'window',
      ]);
    },
  );

  it.each(['hall', 'storage'] as const)('gives a %s a door only', (roomType) => {
    expect(addPreset(buildEmptyProject(), roomType).openings).toMatchObject([{ kind: 'door' }]);
  });

  it('sets the type and finishes', () => {
    expect(addPreset(buildEmptyProject(), 'bathroom').rooms).toMatchObject([
      { templateType: 'bathroom', floorMaterialId: 'porcelain-tile' },
    ]);
  });

  it('shares the part of an existing wall that it runs along', () => {
    const outline = createRectangle([5.5, 2.5], 3, 3);
    const { walls } = unwrapProject(addRoomTemplate(buildRectangleProject(), { floorId, outline }));
    expect(sumBy(walls.slice(4), getWallLength)).toBe(10);
  });

  it.each([4.5, 6])('moves a preset tapped at x = %d against the wall at x = 4', (x) => {
    const { rooms } = addPreset(buildRectangleProject(), 'office', [x, 1.5]);
    expect(getBounds(rooms[1].polygon)).toMatchObject({ minX: 4.1, maxX: 7.1 });
  });

  it('puts the door in the shared wall', () => {
    expect(addPreset(buildRectangleProject(), 'office', [5.6, 1.5]).openings[0]).toMatchObject({
      kind: 'door',
      wallId: 'wall-1',
    });
  });

  it('prefers a door from the hall to one in a longer wall of the kitchen', () => {
    const rooms = [
      { name: 'Hall', outline: buildRectangleOutline(0, 0, 2, 5) },
      { name: 'Kitchen', outline: buildRectangleOutline(2, 2, 5, 5) },
      { roomType: 'bathroom', outline: buildRectangleOutline(2, 0, 5, 2) },
    ];
    const project = rooms.reduce(
      (current, room) => unwrapProject(addRoomTemplate(current, { floorId, ...room })),
      buildEmptyProject(),
    );
    expect(findWallGeometry(project, project.openings[0].wallId)?.wall).toMatchObject({ x1: 2, x2: 2 });
  });

  it('moves a window that the new room covers to an outer wall', () => {
    const project = addPreset(addPreset(buildEmptyProject(), 'livingRoom'), 'bathroom', [0, 3]);
    const { wallId, offset } = project.openings.find(({ styleId }) => styleId === 'window-picture')!;
    expect(getSpanAt(findWallGeometry(project, wallId)!.right, offset + 1).isExterior).toBe(true);
  });

  it('puts a garage door in an outer wall', () => {
    const project = addPreset(buildRectangleProject(), 'garage', [6, 3]);
    expect(findWallGeometry(project, project.openings[0].wallId)?.isExterior).toBe(true);
  });

  it('has whole half-foot dimensions in an imperial project', () => {
    const { minX, maxX } = getBounds(
      addPreset({ ...buildEmptyProject(), unit: 'imperial' }, 'bedroom').rooms[0].polygon,
    );
    expect((maxX - minX) / METERS_PER_FOOT).toBeCloseTo(13, 6);
  });

  it('rejects an outline that encloses no room', () => {
    const outline = createRectangle([0, 0], 0.5, 0.5);
    expect(addRoomTemplate(buildEmptyProject(), { floorId, outline })).toMatchObject({
      error: { code: 'outlineTooSmall' },
    });
  });
});

describe('getRoomPresetOutline', () => {
  it('moves a U shape out of the building that its wings overlap', () => {
    const project = buildRectangleProject({ width: 3.4, depth: 4 });
    const { minX, maxX, maxY } = getBounds(getRoomPresetOutline(project, floorId, 'U', [1.7, -1.5], 0.1));
    expect([(minX + maxX) / 2, maxY]).toEqual([expect.closeTo(1.7), expect.closeTo(0)]);
  });

  it('shrinks a rectangle to a narrower gap between two walls', () => {
    const project = buildProjectWithWalls([buildWall([0, 0], [0, 6]), buildWall([1.6, 0], [1.6, 6])]);
    const outline = getRoomPresetOutline(project, floorId, 'bedroom', [0.7, 3], 0.1);
    expect(getBounds(outline)).toMatchObject({ minX: 0, maxX: 1.6 });
  });

  it('prefers a wall that the room can share to a nearer one that it lines up with', () => {
    const project = buildProjectWithWalls([buildWall([-3, 0], [0, 0]), buildWall([0, 3.6], [5, 3.6])]);
    const outline = getRoomPresetOutline(project, floorId, 'rectangle', [2.1, 1.7], 0.1);
    expect(getBounds(outline).maxY).toBeCloseTo(3.6);
  });
});
