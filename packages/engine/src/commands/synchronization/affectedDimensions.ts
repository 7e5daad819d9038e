import RBush from 'rbush';

import { expandBounds, getBounds } from '../../foundation/math/bounds';
import type { Bounds } from '../../foundation/math/point';
import { getElementOutline } from '../../geometry/elements/elementQueries';
import { MEASURABLE_KINDS } from '../../geometry/measuring/measurableEdges';
import { ELEMENT_COLLECTIONS } from '../../model/queries/elementRef';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';

/** Returns the surroundings of the measurable entities of `project` that `otherProject` lacks or has changed. */
function getChangedBounds(project: Project, otherProject: Project): Bounds[] {
  return MEASURABLE_KINDS.flatMap((kind) => {
    const collectionName = ELEMENT_COLLECTIONS[kind];
    if (project[collectionName] === otherProject[collectionName]) return [];
    const sharedEntities = new Set<object>(otherProject[collectionName]);
    return project[collectionName]
      .filter((entity) => !sharedEntities.has(entity))
      .map(({ id }) => expandBounds(getBounds(getElementOutline(project, { kind, id })), MAX_WALL_THICKNESS));
  });
}

/** Returns the dimensions with an end near something that differs between the two projects. */
export function getAffectedDimensions(previousProject: Project, project: Project): Dimension[] {
  if (project.dimensions.length === 0) return [];
  const index = new RBush<Bounds>().load([
    ...getChangedBounds(previousProject, project),
    ...getChangedBounds(project, previousProject),
  ]);
  return project.dimensions.filter(
    ({ start, end }) => index.collides(getBounds([start])) || index.collides(getBounds([end])),
  );
}
