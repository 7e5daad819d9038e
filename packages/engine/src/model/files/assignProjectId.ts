import { mapBuildings } from '../queries/designQueries';
import type { Project } from '../schemas/projectSchema';

/** Returns `project` with `projectId` as its id and in every reference to it. */
export function assignProjectId(project: Project, projectId: string): Project {
  return {
    ...mapBuildings(project, ({ floors, terrainFeatures }) => ({
      floors: floors.map((floor) => ({ ...floor, projectId })),
      terrainFeatures: terrainFeatures.map((feature) => ({ ...feature, projectId })),
    })),
    id: projectId,
    priceOverrides: project.priceOverrides.map((override) => ({ ...override, projectId })),
  };
}
