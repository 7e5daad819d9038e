import {
  type Point,
  type Project,
  type Room,
  type Wall,
  addAttic,
  findRoomAt,
  findWallAt,
  getSortedFloors,
  updateRoof,
} from '@atrio/engine';

import { buildRectangleProject, unwrapProject } from './projects';

export function getAtticId(project: Project): string {
  return getSortedFloors(project).at(-1)!.id;
}

/** A 10 × 8 m house whose attic has a 45° gable roof. Its ridge runs along y = 4, 4 m above the knee walls. */
export function buildAtticHouse(kneeWallHeight = 1): Project {
  const project = unwrapProject(addAttic(buildRectangleProject({ width: 10, depth: 8 }), kneeWallHeight));
  return setPitch(project, 45);
}

export function setPitch(project: Project, pitch: number): Project {
  return unwrapProject(updateRoof(project, project.roofs[0].id, { pitch }));
}

export function getAtticWall(project: Project, point: Point): Wall {
  return findWallAt(project, getAtticId(project), point, 0)!;
}

export function getAtticRoom(project: Project, point: Point = [2, 4]): Room {
  return findRoomAt(project, getAtticId(project), point)!;
}
