import {
  type Bounds,
  ELEMENT_COLLECTIONS,
  ELEMENT_KINDS,
  type ElementRef,
  findElement,
  findWallCurve,
  getElementFloorId,
  getElementOutline,
  getFloorElements,
  isPointInBounds,
  type Project,
  toElementRefs,
} from '@atrio/engine';

/** The first chord of a curved wall stands for all of them. */
function isSelectable(project: Project, { kind, id }: ElementRef): boolean {
  return kind !== 'wall' || (findWallCurve(project, id)?.chords[0].id ?? id) === id;
}

export function getExistingElements(project: Project, elements: ElementRef[]): ElementRef[] {
  return elements.filter((element) => findElement(project, element));
}

export function getProjectElements(project: Project): ElementRef[] {
  return ELEMENT_KINDS.flatMap((kind) => toElementRefs(kind, project[ELEMENT_COLLECTIONS[kind]])).filter(
    (element) => isSelectable(project, element),
  );
}

/** Returns the elements of a floor, without the stairs that only arrive there. The ground floor has the terrain. */
export function getOwnFloorElements(project: Project, floorId: string): ElementRef[] {
  return getProjectElements(project).filter((element) => getElementFloorId(project, element) === floorId);
}

/** Returns the elements of a floor's plan that lie wholly inside `bounds`. */
export function getEnclosedElements(project: Project, floorId: string, bounds: Bounds): ElementRef[] {
  return getFloorElements(project, floorId).filter((element) => {
    const outline = isSelectable(project, element) ? getElementOutline(project, element) : [];
    return outline.length > 0 && outline.every((point) => isPointInBounds(point, bounds));
  });
}
