import {
  BUILDING_COLLECTION_NAMES,
  type Building,
  type Design,
  type Project,
} from '../schemas/projectSchema';

const DEFAULT_DESIGNS: Design[] = [{ number: 1, name: '' }];

export function getDesigns(project: Project): Design[] {
  return project.designs ?? DEFAULT_DESIGNS;
}

/** Returns undefined while the collections of `project` hold the home as it is today. */
export function findActiveDesign(project: Project): Design | undefined {
  return getDesigns(project).find(({ building }) => !building);
}

/** Returns the collections of `project` that each design has for itself. */
export function getBuilding(project: Building): Building {
  return Object.fromEntries(BUILDING_COLLECTION_NAMES.map((name) => [name, project[name]])) as Building;
}

/** Returns the existing state and the buildings of the inactive designs. */
export function getStoredBuildings(project: Project): Building[] {
  return [project.existingState, ...getDesigns(project).map(({ building }) => building)].filter(
    (building) => building !== undefined,
  );
}

/** Changes the collections of `project`, of its existing state and of its inactive designs. */
export function mapBuildings(
  project: Project,
  getChanges: (building: Building) => Partial<Building>,
): Project {
  const mapBuilding = (building: Building): Building => ({ ...building, ...getChanges(building) });
  const mapDesign = (design: Design): Design =>
    design.building ? { ...design, building: mapBuilding(design.building) } : design;
  const { existingState, designs } = project;
  return {
    ...project,
    ...getChanges(project),
    ...(existingState && { existingState: mapBuilding(existingState) }),
    ...(designs && { designs: designs.map(mapDesign) }),
  };
}
