import { findCatalogItem } from '@atrio/catalog';

import { getValueRange } from '../../foundation/math/interval';
import { findUndersideAt, getPlaneHeight, getRoofUndersides } from '../../geometry/headroom/roofUndersides';
import { RESTING_TOLERANCE } from '../../geometry/object-placement/objectSupport';
import { getAxisScale, getObjectOutline, getObjectSize } from '../../geometry/objects/objectGeometry';
import { ROOF_THICKNESS } from '../../geometry/roofs/roofSupport';
import { findEntity } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';

/** A column with less room under the roof stands on the roof, or in it. */
const MIN_COLUMN_HEIGHT = 0.3;

function isColumn({ catalogId }: PlacedObject): boolean {
  return findCatalogItem(catalogId)?.traits.obstacle === 'shaft';
}

/** Returns the height at which the level top of `column` is hidden inside the roof over it, or Infinity if it has none. */
function getBearingHeight(project: Project, column: PlacedObject): number {
  const underside = findUndersideAt(getRoofUndersides(project, column.floorId), [column.x, column.y]);
  if (!underside) return Infinity;
  const { start, end } = getValueRange(
    getObjectOutline(column).map((corner) => getPlaneHeight(underside.plane, corner)),
  );
  const height = Math.min(end, start + ROOF_THICKNESS) - column.z;
  return height < MIN_COLUMN_HEIGHT ? Infinity : height;
}

function carriesRoof(project: Project, column: PlacedObject): boolean {
  return Math.abs(getObjectSize(column).height - getBearingHeight(project, column)) < RESTING_TOLERANCE;
}

function syncColumn(previousProject: Project, project: Project, column: PlacedObject): PlacedObject {
  const previous = findEntity(previousProject, 'objects', column.id);
  const bearingHeight = getBearingHeight(project, column);
  if (
    bearingHeight === Infinity ||
    (previous === column && bearingHeight === getBearingHeight(previousProject, column))
  )
    return column;

  const { height } = getObjectSize(column);
  const followsRoof =
    previous && getObjectSize(previous).height === height && carriesRoof(previousProject, previous);
  if (carriesRoof(project, column) || (height < bearingHeight && !followsRoof)) return column;
  return { ...column, axisScale: getAxisScale(column, { height: bearingHeight }) };
}

/** Shortens the columns that an edit leaves through a roof. A column that carried a roof keeps reaching it. */
export function syncColumns(previousProject: Project, project: Project): Project {
  if (project.roofs.length === 0 || !project.objects.some(isColumn)) return project;
  const objects = project.objects.map((object) =>
    isColumn(object) ? syncColumn(previousProject, project, object) : object,
  );
  return objects.some((object, index) => object !== project.objects[index])
    ? { ...project, objects }
    : project;
}
