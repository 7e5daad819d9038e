import { placedObjectSchema, restoreDocument } from '@atrio/engine';
import { buildEmptyProject, buildGardenHouse, buildWall } from '@test/builders/projects';

import palace from '@/assets/templates/marrakech-palace.json';

import { drawThumbnailPlan } from './thumbnailPlan';

const HOUSE = buildGardenHouse();
const [ROOF] = HOUSE.roofs;
const SOFA = placedObjectSchema.parse({
  id: 'sofa',
  floorId: 'floor-0',
  catalogId: 'sofa-three-seat',
  x: 2,
  y: 2,
  z: 0,
  rotation: 0,
  scale: 1,
});
const WALL = buildWall([0, 0], [4, 0]);

function repeatEntity(entity, count: number) {
  return Array.from({ length: count }, (_, index) => ({ ...entity, id: `copy-${index}` }));
}

function drawPlan(project) {
  return drawThumbnailPlan(project, {
    frame: { width: 356, height: 200, padding: 8 },
    displayFormat: { unitSystem: 'metric', language: 'en' },
    getRoomName: (room) => room.name,
  });
}

describe('drawThumbnailPlan', () => {
  it('draws the rooms of the largest template', () => {
    expect(drawPlan(restoreDocument(palace)).primitives.map(({ layer }) => layer)).toContain('rooms');
  });

  it('does not read the outline of a roof that it hides', () => {
    const getOutline = jest.fn(() => ROOF.outline);
    drawPlan({ ...HOUSE, roofs: [Object.defineProperty({ ...ROOF }, 'outline', { get: getOutline })] });

    expect(getOutline).not.toHaveBeenCalled();
  });

  it.each([
    ['20,000 objects', { ...HOUSE, objects: repeatEntity(SOFA, 20_000) }],
    ['1,000 walls', { ...buildEmptyProject(), walls: repeatEntity(WALL, 1000) }],
    ['100 walls that all overlap', { ...buildEmptyProject(), walls: repeatEntity(WALL, 100) }],
  ])('draws only a line for each wall of a project with %s', (_, project) => {
    expect(drawPlan(project).primitives.map(({ type }) => type)).toEqual(project.walls.map(() => 'polyline'));
  });

  it.each([
    ['20,000 walls', { walls: repeatEntity(WALL, 20_000) }],
    ['100 roofs and no wall', { roofs: repeatEntity(ROOF, 100) }],
  ])('draws nothing for %s', (_, entities) => {
    expect(drawPlan({ ...buildEmptyProject(), ...entities })).toBe('tooLarge');
  });
});
