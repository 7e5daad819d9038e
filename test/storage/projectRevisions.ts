import type { Project } from '@atrio/engine';

import { buildEmptyProject, buildWall } from '../builders/projects';

const MIN_WALL_COUNT = 2000;

/** Returns a project of many database pages, in which every wall and the size depend on `revision`. */
export function buildProjectRevision(revision: number): Project {
  const wall = buildWall([0, 0], [1, 0], { materialId: `revision-${revision}` });
  const wallCount = MIN_WALL_COUNT * (1 + (revision % 2));
  const walls = Array.from({ length: wallCount }, (_, index) => ({ ...wall, id: `wall-${index}` }));
  return { ...buildEmptyProject(), name: String(revision), walls };
}
