import { isDeepEqual } from '../../foundation/caches/equality';
import { attachPier, findCornerEndpoint, getPiers, slidePierToCorner } from '../../geometry/walls/piers';
import { getWallSegment } from '../../geometry/walls/wallAxis';
import { findWallBody, getFloorWallGraph, type WallBody } from '../../geometry/walls/wallGraph';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

/** Returns the pier of `previousBody` in its position in `project`, or undefined if it needs no update. */
function findAttachedPier(project: Project, previousBody: WallBody, host: Wall): Wall | undefined {
  const nextHost = findEntity(project, 'walls', host.id);
  const pier = findEntity(project, 'walls', previousBody.wall.id);
  if (!pier || pier.floorId !== nextHost?.floorId) return undefined;
  const movedEndpoints = previousBody.endpoints.filter(
    ({ point }, index) => !isDeepEqual(point, getWallSegment(pier)[index]),
  );

  const corner = findCornerEndpoint(previousBody);
  const nextSideWall = corner && findEntity(project, 'walls', corner.hosts[0].wall.id);
  if (corner && nextSideWall && nextSideWall !== corner.hosts[0].wall) {
    const hasNewThickness = nextSideWall.thickness !== corner.hosts[0].wall.thickness;
    return hasNewThickness || movedEndpoints.every((endpoint) => endpoint === corner)
      ? slidePierToCorner(attachPier(pier, host, nextHost), corner, nextSideWall)
      : undefined;
  }
  const isAffected = nextHost !== host || pier !== previousBody.wall;
  return isAffected && movedEndpoints.length === 0 ? attachPier(pier, host, nextHost) : undefined;
}

function getAttachedPiers(previousProject: Project, project: Project, floorId: string): Wall[] {
  if (getFloorEntities(previousProject.walls, floorId) === getFloorEntities(project.walls, floorId))
    return [];
  const graph = getFloorWallGraph(previousProject, floorId);
  const changedBodies = graph.bodies.filter(({ wall }) => findEntity(project, 'walls', wall.id) !== wall);
  const hosts = new Set(changedBodies.flatMap((body) => graph.index.search(body)));
  return [...hosts].flatMap((host) =>
    getPiers(graph, host).flatMap((previousPier) => {
      const body = findWallBody(previousProject, previousPier.id);
      return (body && findAttachedPier(project, body, host.wall)) ?? [];
    }),
  );
}

/** Keeps each pier against its wall and in its corner after walls moved or changed thickness, unless the edit moved the pier. */
export function syncPiers(previousProject: Project, project: Project): EditResult {
  const piers = project.floors.flatMap(({ id }) => getAttachedPiers(previousProject, project, id));
  return updateEntities(project, 'walls', new Map(piers.map((pier) => [pier.id, pier])));
}
