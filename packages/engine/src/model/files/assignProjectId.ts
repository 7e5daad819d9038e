import type { Project } from '../schemas/projectSchema';

/** Returns `project` with `projectId` as its id and in every reference to it. */
export function assignProjectId(project: Project, projectId: string): Project {
  return {
    ...project,
    id: projectId,
    floors: project.floors.map((floor) => ({ ...floor, projectId })),
    terrainFeatures: project.terrainFeatures.map((feature) => ({ ...feature, projectId })),
    priceOverrides: project.priceOverrides.map((override) => ({ ...override, projectId })),
  };
}
