import {
  doBoundsIntersect,
  getBoundsCorners,
  getObjectBounds,
  isPointInRegion,
  rotatePoint,
} from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { OUTLINES } from '@test/builders/outlines';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  GROUND_FLOOR_ID,
} from '@test/builders/projects';
import { buildStair } from '@test/builders/structures';

import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { createFloorPlan } from './createFloorPlan';
import { drawOpenings } from './symbols/openingSymbols';

function drawLabel(project, { name = 'Room', ...options } = {}) {
  return createFloorPlan(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.3,
    dimensionMode: 'none',
    getRoomName: () => name,
    ...options,
  }).filter(({ type, layer }) => type === 'text' && layer === 'rooms');
}

function getTexts(lines) {
  return lines.map(({ text }) => text);
}

describe('the label of an empty room', () => {
  it('has its name and its inside area', () => {
    expect(getTexts(drawLabel(buildRectangleProject()))).toEqual(['Room', '10.64 m²']);
  });

  it('wraps a name that is wider than the room', () => {
    const lines = drawLabel(buildRectangleProject(), { name: 'Guest bedroom and reading corner' });

    expect(getTexts(lines)).toEqual(['Guest bedroom and', 'reading corner', '10.64 m²']);
  });

  it('keeps the name where the area does not fit as well', () => {
    const lines = drawLabel(buildRectangleProject(), { name: 'Home changing room', textSize: 0.85 });

    expect(getTexts(lines)).toEqual(['Home', 'changing', 'room']);
  });

  it('runs along a narrow corridor', () => {
    expect(drawLabel(buildRectangleProject({ width: 1, depth: 6 }), { name: 'Corridor' })).toMatchObject([
      { text: 'Corridor', rotation: 90 },
    ]);
  });

  it.each(['Room', '', ' '])('is omitted if the room is too small for it and named %j', (name) => {
    expect(drawLabel(buildRectangleProject(), { name, textSize: 3 })).toEqual([]);
  });

  it('moves away from reservedBounds', () => {
    const bounds = { minX: 1.5, minY: 1, maxX: 2.5, maxY: 2 };
    const lines = drawLabel(buildRectangleProject(), { reservedBounds: [bounds] });

    expect(doBoundsIntersect(getPrimitiveBounds(lines), bounds)).toBe(false);
  });

  it.each([0, 20, 45])('stays inside a T-shaped room that is rotated by %d°', (angle) => {
    const project = buildProjectWithWalls(
      buildWallLoop(OUTLINES.T.map((point) => rotatePoint(point, angle))),
    );
    const corners = getBoundsCorners(getPrimitiveBounds(drawLabel(project, { textSize: 0.9 })));

    expect(corners.filter((corner) => !isPointInRegion(corner, project.rooms[0]))).toEqual([]);
  });
});

describe('the label of a furnished room', () => {
  const bed = buildPlacedObject('bed-double', { x: 1.3, y: 1.3 });

  it('finds a strip of free floor that only its small form fits in', () => {
    const lines = drawLabel({ ...buildRectangleProject({ width: 2.6, depth: 3.1 }), objects: [bed] });

    expect(doBoundsIntersect(getPrimitiveBounds(lines), getObjectBounds(bed))).toBe(false);
  });

  it('prefers the bare floor to a rug', () => {
    const rug = buildPlacedObject('rug-round', { x: 3, y: 2.5 });
    const lines = drawLabel({ ...buildRectangleProject({ width: 6, depth: 5 }), objects: [rug] });

    expect(doBoundsIntersect(getPrimitiveBounds(lines), getObjectBounds(rug))).toBe(false);
  });

  it('avoids the swing of a door', () => {
    const project = {
      ...buildRectangleProject({ width: 2, depth: 2 }),
      openings: [buildDoor({ wallId: 'wall-0', offset: 0.5 })],
    };
    const doorBounds = getPrimitiveBounds(drawOpenings(project, GROUND_FLOOR_ID));

    expect(doBoundsIntersect(getPrimitiveBounds(drawLabel(project)), doorBounds)).toBe(false);
  });

  it('is omitted where it could only run along a stair', () => {
    const stairwell = buildRectangleProject({ width: 1.2, depth: 4.5, floorCount: 2 });

    expect(
      drawLabel(
        { ...stairwell, stairs: [buildStair({ x: 0.6, y: 0.2 })] },
        { name: 'Main staircase', textSize: 0.45 },
      ),
    ).toEqual([]);
  });

  it('lies on a backing in the tint of the floor if no floor is free', () => {
    const project = { ...buildRectangleProject({ width: 2.6, depth: 2.6 }), objects: [bed] };
    const backing = { materialId: project.rooms[0].floorMaterialId };

    expect(drawLabel(project)).toMatchObject([{ backing }, { backing }]);
  });
});
