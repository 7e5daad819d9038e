import { getElevatorOutline } from '../elevators/elevatorGeometry';
import type { Point } from '../math/point';
import { createRectangle } from '../math/polygon';
import { getVectorAngle } from '../math/vector';
import { getObjectOutline } from '../objects/objectGeometry';
import type { Opening } from '../openings/openingSchema';
import type { ElementRef } from '../project/elementRef';
import { findEntity } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { getRampOutline } from '../ramps/rampGeometry';
import { getStairOutline } from '../stairs/stairGeometry';
import { getWallDirection, getWallPoint } from '../walls/wallAxis';
import { findWallGeometry } from '../walls/wallGeometry';
import type { Wall } from '../walls/wallSchema';
import { resolveElement } from './elementQueries';

export function getOpeningOutline({ offset, width }: Pick<Opening, 'offset' | 'width'>, wall: Wall): Point[] {
  return createRectangle(
    getWallPoint(wall, offset + width / 2),
    width,
    wall.thickness,
    getVectorAngle(getWallDirection(wall)),
  );
}

/** Returns the plan polygon of `element`, or an empty array if the project does not contain it. */
export function getElementOutline(project: Project, element: ElementRef): Point[] {
  const resolved = resolveElement(project, element);
  if (!resolved) return [];
  const { kind, entity } = resolved;
  switch (kind) {
    case 'wall':
      return findWallGeometry(project, entity.id)?.outline ?? [];
    case 'opening': {
      const wall = findEntity(project, 'walls', entity.wallId);
      return wall ? getOpeningOutline(entity, wall) : [];
    }
    case 'room':
    case 'terrainFeature':
      return entity.polygon;
    case 'stair':
      return getStairOutline(project, entity);
    case 'ramp':
      return getRampOutline(entity);
    case 'elevator':
      return getElevatorOutline(entity);
    case 'roof':
      return entity.outline;
    case 'object':
      return getObjectOutline(entity);
  }
}
