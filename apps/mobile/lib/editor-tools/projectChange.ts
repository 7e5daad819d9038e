import {
  type Bounds,
  ELEMENT_COLLECTIONS,
  ELEMENT_KINDS,
  type ElementKind,
  type ElementRef,
  findElement,
  findEntity,
  getBounds,
  getElementFloorId,
  getElementOutline,
  getSortedFloors,
  isDeepEqual,
  isElementOnFloor,
  type Project,
  toElementRefs,
} from '@atrio/engine';

interface ProjectChange {
  subjects: (ElementKind | 'floors' | 'budget' | 'settings')[];
  /** The floor that displays the change. */
  floorId: string;
  /** The bounds of the changed elements of the first subject on that floor. */
  elementBounds: Bounds[];
}

interface ChangedElement {
  element: ElementRef;
  /** The later of the two projects that contains `element`. */
  owner: Project;
}

function getChangedElements(previousProject: Project, project: Project, kind: ElementKind): ChangedElement[] {
  const collectionName = ELEMENT_COLLECTIONS[kind];
  const changedElements = toElementRefs(kind, project[collectionName]).filter(
    (element) => !isDeepEqual(findElement(previousProject, element), findElement(project, element)),
  );
  const removedElements = toElementRefs(kind, previousProject[collectionName]).filter(
    (element) => !findElement(project, element),
  );
  return [
    ...changedElements.map((element) => ({ element, owner: project })),
    ...removedElements.map((element) => ({ element, owner: previousProject })),
  ];
}

/** Returns the added floor, or the lowest one that changed in more than its elevation, which follows other floors. */
function findChangedFloorId(previousProject: Project, project: Project): string | undefined {
  const hasSameFloorCount = previousProject.floors.length === project.floors.length;
  return getSortedFloors(project).find((floor) => {
    const previousFloor = findEntity(previousProject, 'floors', floor.id);
    if (!previousFloor) return true;
    return hasSameFloorCount && !isDeepEqual({ ...previousFloor, elevation: floor.elevation }, floor);
  })?.id;
}

/** Describes how `project` differs from `previousProject`. It prefers `activeFloorId` among the changed floors. */
export function describeProjectChange(
  previousProject: Project,
  project: Project,
  activeFloorId: string,
): ProjectChange {
  if (!isDeepEqual(previousProject.floors, project.floors)) {
    const floorId = findChangedFloorId(previousProject, project) ?? activeFloorId;
    return { subjects: ['floors'], floorId, elementBounds: [] };
  }
  const changesByKind = ELEMENT_KINDS.map((kind) =>
    getChangedElements(previousProject, project, kind),
  ).filter((changes) => changes.length > 0);
  if (changesByKind.length === 0) {
    const hasSameBudget = (
      ['priceOverrides', 'excludedBomKeys', 'scopeExcludedKeys', 'budgetSettings'] as const
    ).every((field) => isDeepEqual(previousProject[field], project[field]));
    return { subjects: [hasSameBudget ? 'settings' : 'budget'], floorId: activeFloorId, elementBounds: [] };
  }

  // Later kinds, such as the roofs of other floors, follow the first one.
  const [changes] = changesByKind;
  const getFloorChanges = (floorId: string): ChangedElement[] =>
    changes.filter(({ owner, element }) => isElementOnFloor(owner, element, floorId));
  const floorId =
    getFloorChanges(activeFloorId).length > 0
      ? activeFloorId
      : (getElementFloorId(changes[0].owner, changes[0].element) ?? activeFloorId);
  return {
    subjects: changesByKind.map(([{ element }]) => element.kind),
    floorId,
    elementBounds: getFloorChanges(floorId).map(({ owner, element }) =>
      getBounds(getElementOutline(owner, element)),
    ),
  };
}
