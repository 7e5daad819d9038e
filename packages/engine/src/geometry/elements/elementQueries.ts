import type { Point } from '../../foundation/math/point';
import {
  ELEMENT_KINDS,
  findElement,
  toElementRefs,
  type ElementKind,
  type ElementRef,
} from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { ELEMENT_GEOMETRY } from './elementGeometry';

/** Returns the plan polygon of `element`, or an empty array if the project does not contain it. */
export function getElementOutline<Kind extends ElementKind>(
  project: Project,
  element: ElementRef<Kind>,
): Point[] {
  const entity = findElement(project, element);
  return entity ? ELEMENT_GEOMETRY[element.kind].getOutline(project, entity, element) : [];
}

/** Returns the floor whose plan shows `element`: the lowest one for an elevator, the ground floor for terrain. */
export function getElementFloorId<Kind extends ElementKind>(
  project: Project,
  element: ElementRef<Kind>,
): string | undefined {
  const entity = findElement(project, element);
  return entity && ELEMENT_GEOMETRY[element.kind].getFloorId(project, entity);
}

/** Returns the elements in a floor's plan, including the stairs, ramps and elevators that reach it. */
export function getFloorElements(project: Project, floorId: string): ElementRef[] {
  return ELEMENT_KINDS.flatMap((kind) =>
    toElementRefs(kind, ELEMENT_GEOMETRY[kind].getEntities(project, floorId)),
  );
}

export function isElementOnFloor(project: Project, element: ElementRef, floorId: string): boolean {
  if (getElementFloorId(project, element) === floorId) return true;
  return (
    findEntity(project, 'floors', floorId) !== undefined &&
    getFloorElements(project, floorId).some(({ kind, id }) => kind === element.kind && id === element.id)
  );
}
