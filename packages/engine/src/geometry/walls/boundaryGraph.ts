import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { getFloorEntities } from '../../model/queries/entities';
import type { Divider } from '../../model/schemas/dividerSchema';
import { DEFAULT_FLOOR_HEIGHT } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_WALL_MATERIAL_ID, wallSchema, type Wall } from '../../model/schemas/wallSchema';
import { createWallGraph, getWallGraph, type WallGraph } from './wallGraph';

function toWallWithoutThickness(divider: Divider): Wall {
  const fields = {
    height: DEFAULT_FLOOR_HEIGHT,
    materialId: DEFAULT_WALL_MATERIAL_ID,
    buildingSystem: 'conventional',
  };
  return { ...wallSchema.parse({ ...divider, ...fields }), thickness: 0 };
}

const getDividedGraph = memoizeByFloor(
  (dividers: Divider[], walls: Wall[]) =>
    createWallGraph([...walls, ...dividers.map(toWallWithoutThickness)]),
  (dividers) => dividers[0]?.floorId,
);

/** Returns the graph of all lines that bound the rooms of a floor. A divider is in it as a wall of no thickness. */
export function getBoundaryGraph(project: Project, floorId: string): WallGraph {
  const walls = getFloorEntities(project.walls, floorId);
  const dividers = getFloorEntities(project.dividers, floorId);
  return dividers.length > 0 ? getDividedGraph(dividers, walls) : getWallGraph(walls);
}
