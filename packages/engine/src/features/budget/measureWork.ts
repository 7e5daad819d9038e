import { groupItems } from '../../foundation/math/collections';
import { getIntervalLength } from '../../foundation/math/interval';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { computeRenovationChanges } from '../renovation/computeRenovationChanges';
import { POSITION_TOLERANCE, type RenovationChanges } from '../renovation/renovationChanges';
import type { BomGroupId } from './bomGroups';
import { measureElementWork } from './measureElementWork';
import { createTerms, evaluateMeasurement, negateTerm, type Measurement } from './measurement';
import { measureProject } from './measureProject';
import { measureFaceWork, measureSurfaceWork, measureWallWork } from './measureSurfaceWork';
import { measureClosedHoles, measureWallStrips } from './measureWallPatches';

const FINISH_GROUP_IDS: BomGroupId[] = ['finishes', 'facades', 'ceilings', 'floors'];
/** An element of these kinds is one purchase, which a design that keeps it does not repeat. */
const PURCHASED_KINDS: (string | undefined)[] = ['object', 'opening', 'roofOpening'];
/** A smaller increase of a quantity is the rounding of an edit and its inverse. */
const MIN_INCREASE = 0.02;

/** True for the walls and finishes that the comparison divides into kept and changed parts. */
function isOverlaid({ groupId, item }: Measurement): boolean {
  return FINISH_GROUP_IDS.includes(groupId) || (groupId === 'walls' && item.itemId !== 'gable-walls');
}

/** Walls and rooms have no identity across edits, so their foundations and railings are summed for each floor. */
function getOwnerId({ element, floorId }: Measurement): string {
  return element && element.kind !== 'wall' && element.kind !== 'room' ? element.id : floorId;
}

function getAccountKey(ownerId: string | undefined, { groupId, item }: Measurement): string {
  return `${ownerId} ${groupId} ${item.itemId}`;
}

/** Returns the sum in the unit of the terms, which for paint is an area. */
function sumTerms(measurements: Measurement[]): number {
  return sumBy(measurements, (measurement) =>
    evaluateMeasurement({ ...measurement, item: { ...measurement.item, unit: 'm2' } }),
  );
}

/** Measures new elements in full, and of the others what the design has more of, such as an extended roof. */
function measureIncreases(
  project: Project,
  changes: RenovationChanges,
  existingMeasurements: Measurement[],
): Measurement[] {
  const { existingIds, designFloorIds, walls } = changes;
  const removedWallIds = new Set<string | undefined>(
    walls
      .filter(({ action, heights }) => action === 'remove' && heights.start === 0)
      .filter(
        ({ geometry, distances }) => geometry.length - getIntervalLength(distances) < POSITION_TOLERANCE,
      )
      .map(({ geometry }) => geometry.wall.id),
  );
  const designIds = new Map(designFloorIds);
  existingIds.forEach((existingId, designId) => designIds.set(existingId, designId));
  const existingAccounts = groupItems(
    existingMeasurements.filter(({ element }) => !removedWallIds.has(element?.id)),
    (measurement) => getAccountKey(designIds.get(getOwnerId(measurement)), measurement),
  );
  const designMeasurements = measureProject(project).filter(
    (measurement) =>
      !isOverlaid(measurement) &&
      !(PURCHASED_KINDS.includes(measurement.element?.kind) && existingIds.has(getOwnerId(measurement))),
  );

  return [
    ...groupItems(designMeasurements, (measurement) => getAccountKey(getOwnerId(measurement), measurement)),
  ].flatMap(([key, measurements]) => {
    const [quantity, existingQuantity] = [measurements, existingAccounts.get(key) ?? []].map(sumTerms);
    if (quantity - existingQuantity < MIN_INCREASE) return [];
    if (existingQuantity === 0) return measurements;
    const terms = [...createTerms(quantity), ...createTerms(existingQuantity).map(negateTerm)];
    return { ...measurements[measurements.length - 1], terms };
  });
}

/** Measures what the budget prices: the whole of a new building, or only the work of a renovation. */
export function measureWork(project: Project): Measurement[] {
  const changes = computeRenovationChanges(project);
  if (!changes) return measureProject(project);
  const existingMeasurements = measureProject(changes.existingProject);
  return [
    ...measureWallWork(project, changes),
    ...changes.elements.flatMap((change) =>
      measureElementWork(project, changes.existingProject, change, existingMeasurements),
    ),
    ...changes.surfaces.flatMap((change) => measureSurfaceWork(project, change)),
    ...measureFaceWork(project, changes),
    ...measureClosedHoles(project, changes),
    ...measureWallStrips(project, changes),
    ...measureIncreases(project, changes, existingMeasurements),
  ];
}
