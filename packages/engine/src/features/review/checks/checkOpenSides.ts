import { sumBy } from '../../../foundation/math/scalar';
import { getDistance, interpolatePoint } from '../../../foundation/math/vector';
import { getOpenEdges } from '../../../geometry/rooms/openEdges';
import { findEnclosure } from '../../../geometry/walls/enclosures';
import { getFloorEntities } from '../../../model/queries/entities';
import { isHabitable } from '../../../model/queries/roomUsage';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

/** Reports the habitable rooms that only a divider separates from the outside. */
export function checkOpenSides(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.rooms, floorId).flatMap((room) => {
    const edges = getOpenEdges(project, room).filter(({ neighbor }) => !neighbor);
    if (edges.length === 0 || !isHabitable(room) || findEnclosure(project, room)) return [];
    return createIssue('roomOpenToOutside', {
      elementId: room.id,
      floorId,
      position: interpolatePoint(...edges[0].segment, 0.5),
      measurement: sumBy(edges, ({ segment }) => getDistance(...segment)),
    });
  });
}
