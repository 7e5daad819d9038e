import {
  type BomLine,
  type BudgetFormat,
  computeBom,
  type LocationNames,
  type Project,
  setPrice,
  type Wall,
} from '@atrio/engine';

import { buildDoor, buildProjectWithWalls, buildWall, unwrapProject } from './projects';

/** Returns a project with one 4 × 2.5 m wall and a 0.9 × 2.1 m door: 8.11 m² a side. */
export function buildWallWithDoor(fields: Partial<Wall> = {}): Project {
  const wall = buildWall([0, 0], [4, 0], { height: 2.5, ...fields });
  return { ...buildProjectWithWalls([wall]), openings: [buildDoor()] };
}

/** Returns the first line of `itemId`. Throws if there is none. */
export function getBomLine(project: Project, itemId: string): BomLine {
  const line = computeBom(project).find((candidate) => candidate.itemId === itemId);
  if (!line) throw new Error(`the BOM has no line with itemId ${itemId}`);
  return line;
}

export function overridePrice(project: Project, itemId: string, displayPrice: number): Project {
  return unwrapProject(setPrice(project, getBomLine(project, itemId), displayPrice));
}

export const LOCATION_NAMES: LocationNames = {
  getFloorName: ({ id }) => id,
  getRoomName: ({ name }) => name,
};
export const BUDGET_FORMAT: BudgetFormat = { unitSystem: 'metric', language: 'en', currency: 'USD' };
