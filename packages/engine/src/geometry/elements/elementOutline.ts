import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { getVectorAngle } from '../../foundation/math/vector';
import type { ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getElevatorOutline } from '../elevators/elevatorGeometry';
import { getObjectOutline } from '../objects/objectGeometry';
import { getRampOutline } from '../ramps/rampGeometry';
import { getStairOutline } from '../stairs/stairGeometry';
import { getWallDirection, getWallPoint } from '../walls/wallAxis';
import { findWallGeometry } from '../walls/wallGeometry';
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
