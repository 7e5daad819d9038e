import { isDeepEqual } from '../../foundation/caches/equality';
import { attachPier, getPiers } from '../../geometry/walls/piers';
import { getWallSegment } from '../../geometry/walls/wallAxis';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

function getAttachedPiers(previousProject: Project, project: Project, floorId: string): Wall[] {
  if (getFloorEntities(previousProject.walls, floorId) === getFloorEntities(project.walls, floorId))
    return [];
  const graph = getFloorWallGraph(previousProject, floorId);
  const changedBodies = graph.bodies.filter(({ wall }) => findEntity(project, 'walls', wall.id) !== wall);
  const hosts = new Set(changedBodies.flatMap((body) => graph.index.search(body)));
  return [...hosts].flatMap((host) =>
    getPiers(graph, host).flatMap((previousPier) => {
      const nextHost = findEntity(project, 'walls', host.wall.id);
      const pier = findEntity(project, 'walls', previousPier.id);
      if (!pier || pier.floorId !== nextHost?.floorId) return [];
      const isAffected = nextHost !== host.wall || pier !== previousPier;
      const wasMoved = !isDeepEqual(getWallSegment(pier), getWallSegment(previousPier));
      return isAffected && !wasMoved ? attachPier(pier, host.wall, nextHost) : [];
    }),
  );
}

/** Keeps each pier against its wall after that wall moved or either changed thickness, unless the edit moved the pier. */
export function syncPiers(previousProject: Project, project: Project): EditResult {
  const piers = project.floors.flatMap(({ id }) => getAttachedPiers(previousProject, project, id));
  return updateEntities(project, 'walls', new Map(piers.map((pier) => [pier.id, pier])));
}
