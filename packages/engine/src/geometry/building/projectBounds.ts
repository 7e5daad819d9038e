import { findCatalogItem } from '@atrio/catalog';

import { getBounds } from '../../foundation/math/bounds';
import type { Bounds } from '../../foundation/math/point';
import { isBuiltElement } from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';
import { getElementOutline, getFloorElements } from '../elements/elementQueries';
import { getObjectOutline } from '../objects/objectGeometry';
import { getWallEnd, getWallStart } from '../walls/wallAxis';

/** Returns the plan bounds of the built elements of one floor or of all floors, or null if there are none. */
export function getProjectBounds(project: Project, floorId?: string): Bounds | null {
  const points = (floorId === undefined ? project.floors.map((floor) => floor.id) : [floorId])
    .flatMap((id) => getFloorElements(project, id))
    .filter(isBuiltElement)
    .flatMap((element) => getElementOutline(project, element));
  return points.length === 0 ? null : getBounds(points);
}

/** Returns the plan bounds of the wall axes, architecture pieces and playing fields, or null if there are none. */
export function getStructureBounds({ walls, objects }: Pick<Project, 'walls' | 'objects'>): Bounds | null {
  const structures = objects.filter(({ catalogId }) => {
    const item = findCatalogItem(catalogId);
    return item?.category === 'architecture' || item?.traits.role === 'playingField';
  });
  const points = [
    ...walls.map(getWallStart),
    ...walls.map(getWallEnd),
    ...structures.flatMap((object) => getObjectOutline(object)),
  ];
  return points.length === 0 ? null : getBounds(points);
}
