import { transformAngle, type PlanTransform } from '../../foundation/math/transform';
import { areParallel, getDotProduct, getUnitVector } from '../../foundation/math/vector';
import { getRoofGeometry } from '../../geometry/roofs/placedRoof';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import type { ElementSet } from './elementSet';

/** Returns the roofs of `set`. One keeps following the walls only if `set` has every wall of its floor. */
export function detachRoofs(project: Project, { roofs, walls }: ElementSet): Roof[] {
  return roofs.map((roof) =>
    getFloorEntities(walls, roof.floorId).length === getFloorEntities(project.walls, roof.floorId).length &&
    walls.length > 0
      ? roof
      : { ...roof, followsWalls: false },
  );
}

function hasDirection(project: Project, roof: Roof, direction: number): boolean {
  const [actual, expected] = [getRoofGeometry(project, roof).direction, direction].map(getUnitVector);
  return areParallel(actual, expected) && (roof.type === 'gable' || getDotProduct(actual, expected) > 0);
}

/** Returns true for a roof with one plane or one ridge, whose shape a stored `direction` reproduces. */
function isDirectional(project: Project, roof: Roof): boolean {
  return roof.type === 'gable'
    ? getRoofGeometry(project, roof).planes.length === 2
    : roof.type === 'flat' || roof.type === 'modern';
}

/** Stores the `direction` of the roofs of `set` whose default, which prefers south, did not follow `transform`. */
export function preserveRoofDirections(
  previousProject: Project,
  project: Project,
  set: ElementSet,
  transform: PlanTransform,
): EditResult {
  const roofChanges = set.roofs.flatMap(({ id }) => {
    const [previousRoof, roof] = [previousProject, project].map((version) =>
      findEntity(version, 'roofs', id),
    );
    if (!previousRoof || !roof || !isDirectional(previousProject, previousRoof)) return [];
    const direction = transformAngle(getRoofGeometry(previousProject, previousRoof).direction, transform);
    return hasDirection(project, roof, direction) ? [] : [[id, { direction }] as const];
  });
  return updateEntities(project, 'roofs', new Map(roofChanges));
}
