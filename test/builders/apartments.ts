import { type Project, updateProject } from '@atrio/engine';

import { buildGardenHouse, unwrapProject } from './projects';

/** Returns `project` without its roofs and terrain, marked as part of a building. */
export function buildApartment(project: Project = buildGardenHouse()): Project {
  return unwrapProject(
    updateProject({ ...project, roofs: [], terrainFeatures: [] }, { isPartOfBuilding: true }),
  );
}
