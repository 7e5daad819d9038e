import { getBomLine, overridePrice } from '@test/builders/budgets';
import { buildDoor, buildRectangleProject } from '@test/builders/projects';
import { buildElevator } from '@test/builders/structures';

import { getPolygonArea } from '../../foundation/math/polygon';
import { getSlabVoids } from '../../geometry/slabs/slabVoids';
import type { Project } from '../../model/schemas/projectSchema';
import { computeBom } from './computeBom';

const house = { ...buildRectangleProject({ floorCount: 2 }), openings: [buildDoor()] };

function findQuantity(project: Project, key: string, floorId?: string) {
  return computeBom(project, floorId).find((line) => line.key === key)?.quantity;
}

describe('a 4 × 3 m house of two floors with one door', () => {
  it.each([
    ['structure:foundations', 2 * (4 + 3)],
    ['structure:ground-slab', 4.2 * 3.2],
    ['structure:floor-slab', 4.2 * 3.2],
    ['services:allowance-plumbing', 2 * 4.2 * 3.2],
    ['ceilings:paint-white', ((2 * 3.8 * 2.8) / 10) * 2],
    ['finishes:skirting-standard', 4 * (3.8 + 2.8) - 0.9],
    ['labor:labor-builder', (28 * 2.7 - 0.9 * 2.1) * 1.2 + 14 * 2.5 + 13.44 * (1 + 1.3)],
    ['labor:labor-carpenter', 2 * 3.8 * 2.8 * 0.5 + 25.5 * 0.15 + 3],
  ])('measures %s', (key, expectedQuantity) => {
    expect(Math.abs(findQuantity(house, key) - expectedQuantity)).toBeLessThan(0.006);
  });

  it.each([
    ['floors:oak-boards', 'floor-1', 1],
    ['structure:floor-slab', 'floor-1', 1],
    ['ceilings:paint-white', 'floor-0', 0.2],
  ])('subtracts a shaft from %s', (key, floorId, quantityPerArea) => {
    const withShaft = { ...house, elevators: [buildElevator({ x: 2, y: 1.5 })] };
    const shaftArea = getPolygonArea(getSlabVoids(withShaft, 'floor-1')[0]);
    const difference = findQuantity(house, key, floorId) - findQuantity(withShaft, key, floorId);
    expect(difference).toBeCloseTo(shaftArea * quantityPerArea, 1);
  });

  it('has no structure or allowances once its walls exist', () => {
    const project = { ...house, walls: house.walls.map((wall) => ({ ...wall, isExisting: true })) };
    expect(computeBom(project).filter(({ groupId }) => ['structure', 'services'].includes(groupId))).toEqual(
      [],
    );
  });

  it('has no foundations or slabs as a part of a building', () => {
    expect(
      computeBom({ ...house, isPartOfBuilding: true }).filter(({ groupId }) => groupId === 'structure'),
    ).toEqual([]);
  });

  it('has no standard skirting on tiled walls', () => {
    const project = {
      ...house,
      rooms: house.rooms.map((room) => ({ ...room, wallPaintId: 'subway-white' })),
    };
    expect(findQuantity(project, 'finishes:skirting-standard')).toBeUndefined();
  });

  it('prices hours at the rate that the user typed', () => {
    const { quantity, total } = getBomLine(overridePrice(house, 'labor-painter', 10), 'labor-painter');
    expect(total).toBeCloseTo(10 * quantity);
  });
});
