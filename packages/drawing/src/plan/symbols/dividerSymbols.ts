import { type Divider, getFloorEntities, getWallEnd, getWallStart, type Project } from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

function drawDivider(divider: Divider): Primitive {
  return {
    type: 'polyline',
    layer: 'dividers',
    elementId: divider.id,
    points: [getWallStart(divider), getWallEnd(divider)],
    lineWeight: 'thin',
    isDashed: true,
  };
}

export function drawDividers(project: Project, floorId: string): Primitive[] {
  return getFloorEntities(project.dividers, floorId).map(drawDivider);
}
