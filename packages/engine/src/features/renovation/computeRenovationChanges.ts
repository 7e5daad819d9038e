import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { findActiveDesign } from '../../model/queries/designQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { compareElements } from './compareElements';
import { compareFaces } from './compareFaces';
import { compareSurfaces, findRepairs } from './compareSurfaces';
import { compareHoles, compareWalls } from './compareWalls';
import { createComparison } from './comparison';
import type { RenovationChanges } from './renovationChanges';

function compareWithExistingState(project: Project): RenovationChanges {
  const existingProject = findActiveDesign(project) ? { ...project, ...project.existingState } : project;
  const comparison = createComparison(existingProject, project);
  const walls = compareWalls(comparison);
  // A "Redo" mark is no work in the existing home itself.
  const isDesign = existingProject !== project;
  return {
    ...compareElements(comparison),
    existingProject,
    designFloorIds: comparison.existing.otherFloorIds,
    walls,
    holes: compareHoles(comparison),
    surfaces: isDesign ? compareSurfaces(comparison.design) : [],
    faces: isDesign ? compareFaces(comparison.design) : [],
    repairs: findRepairs(comparison.design, walls),
  };
}

/** Only recent results are kept, because the undo history would retain one for each step. */
const getRecentChanges = memoizeByFloor(compareWithExistingState, () => undefined);

/** Compares the active design with the home as it is today. Returns null for a project without an existing state. */
export function computeRenovationChanges(project: Project): RenovationChanges | null {
  return project.existingState ? getRecentChanges(project) : null;
}
