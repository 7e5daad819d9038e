import type { Point } from '../../foundation/math/point';
import { isPointInPolygon } from '../../foundation/math/polygon';
import { addVectors, rotatePoint, roundPoint, subtractVectors } from '../../foundation/math/vector';
import { getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { getObjectOutline, getObjectSize } from '../../geometry/objects/objectGeometry';
import { getPosition } from '../../geometry/objects/volume';
import { findEntity } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

/** Returns the point of the top of `carrier` that corresponds to `point` on `previousCarrier`, which may differ in size. */
function mapTabletopPoint(point: Point, previousCarrier: PlacedObject, carrier: PlacedObject): Point {
  const [previousSize, size] = [previousCarrier, carrier].map(getObjectSize);
  const [right, back] = rotatePoint(
    subtractVectors(point, getPosition(previousCarrier)),
    -previousCarrier.rotation,
  );
  const offset: Point = [(right * size.width) / previousSize.width, (back * size.depth) / previousSize.depth];
  return roundPoint(addVectors(getPosition(carrier), rotatePoint(offset, carrier.rotation)));
}

/** Puts back on its table each object that an edit of that table since `previousProject` left beside it. */
export function syncCarriedObjects(previousProject: Project, project: Project): EditResult {
  if (project.objects === previousProject.objects) return acceptEdit(project);
  const changes = project.objects
    .filter((carrier, index) => carrier !== previousProject.objects[index])
    .flatMap((carrier) => {
      const previousCarrier = findEntity(previousProject, 'objects', carrier.id);
      if (!previousCarrier || previousCarrier === carrier) return [];
      return getCarriedObjects(previousProject, previousCarrier).flatMap((previousObject) => {
        const object = findEntity(project, 'objects', previousObject.id);
        if (!object || isPointInPolygon(getPosition(object), getObjectOutline(carrier))) return [];
        const [x, y] = mapTabletopPoint(getPosition(previousObject), previousCarrier, carrier);
        return [[object.id, { x, y }] as const];
      });
    });
  return updateEntities(project, 'objects', new Map(changes));
}
