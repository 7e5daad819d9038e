import {
  findRoofCut,
  getCreaseLines,
  getFloorEntities,
  getOpeningRectangle,
  getRoofOpeningOutline,
  type Point,
  type Project,
  type RoofCut,
  type RoofOpeningShape,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

const DORMER_FRONT_DEPTH = 0.1;

/** Returns the lines inside the outline of a roof opening: the diagonals of a window, or the front and planes of a dormer. */
export function getRoofOpeningLines({
  opening,
  site,
  hole,
  dormerPlanes,
}: RoofCut<RoofOpeningShape>): Point[][] {
  if (dormerPlanes.length === 0) return [0, 1].map((index) => [hole.polygon[index], hole.polygon[index + 2]]);
  const front = getOpeningRectangle(opening, site.hosts[0], { maxY: DORMER_FRONT_DEPTH });
  return [front.slice(2), ...getCreaseLines(dormerPlanes).map(({ segment }) => [...segment])];
}

/** Returns the roof windows and dormers of a floor: solid on a roof plan, and otherwise dashed because they are overhead. */
export function drawRoofOpenings(project: Project, floorId: string, isOnRoofPlan: boolean): Primitive[] {
  return getFloorEntities(project.roofOpenings, floorId).flatMap((opening): Primitive[] => {
    const cut = findRoofCut(project, opening);
    const style = { layer: 'roofs', elementId: opening.id, isDashed: !isOnRoofPlan || !cut } as const;
    const isGlazed = isOnRoofPlan && cut?.dormerPlanes.length === 0;
    return [
      {
        ...style,
        type: 'polygon',
        points: getRoofOpeningOutline(project, opening),
        lineWeight: isOnRoofPlan ? 'medium' : 'thin',
        fill: isGlazed ? 'background' : undefined,
      },
      ...(cut ? getRoofOpeningLines(cut) : []).map((points): Primitive => ({
        ...style,
        type: 'polyline',
        points,
        lineWeight: isOnRoofPlan ? 'thin' : 'hairline',
      })),
    ];
  });
}
