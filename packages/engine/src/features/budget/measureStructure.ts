import type { ConstructionItemId } from '@atrio/catalog';

import { intersectShapes } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { getRegionArea, getRegionDistance } from '../../foundation/math/polygon';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getFloorExtent } from '../../geometry/floors/floorExtent';
import { getRoofQuantities } from '../../geometry/roofs/roofQuantities';
import { getSlabRegions } from '../../geometry/slabs/slabRegions';
import { getRoomFaceSpans } from '../../geometry/walls/faceSpans';
import { getWallPoint } from '../../geometry/walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorBelow, hasGround, showsSite } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { BomGroupId } from './bomGroups';
import { getConstructionItem } from './budgetItems';
import { createRegionTerms, createTerms, negateTerm, type Measurement, type Term } from './measurement';

export const ALLOWANCE_ITEM_IDS: ConstructionItemId[] = [
  'allowance-electrical',
  'allowance-plumbing',
  'allowance-heating',
];

/** A smaller area, in m², is a sliver between two floors whose outlines are meant to coincide. */
const MIN_GROUND_SLAB_AREA = 0.1;

function createMeasurement(
  groupId: BomGroupId,
  itemId: ConstructionItemId,
  floorId: string,
  terms: Term[],
): Measurement {
  return { groupId, item: getConstructionItem(itemId), element: null, floorId, terms };
}

function isNewOuterWall({ wall, exteriorSide }: WallGeometry): boolean {
  return exteriorSide !== null && !wall.isExisting;
}

/** Returns the rooms that extend a floor with existing outer walls, or null if the whole floor is new. */
function findAddedRooms(project: Project, floorId: string): Room[] | null {
  const { walls } = getFloorWalls(project, floorId);
  if (!walls.some(({ wall, exteriorSide }) => wall.isExisting && exteriorSide !== null)) return null;
  return getFloorEntities(project.rooms, floorId).filter((room) =>
    getRoomFaceSpans(project, room).some(({ geometry }) => isNewOuterWall(geometry)),
  );
}

/** Measures what stands on the ground as ground slab and foundations, and the rest of `slab` as a floor slab. */
function measureSupports(project: Project, floorId: string, slab: Region[]): Measurement[] {
  const slabTerms = slab.flatMap(createRegionTerms);
  const floorBelow = findFloorBelow(project, floorId);
  // The lowest floor of a part of a building rests on that building.
  if (project.isPartOfBuilding && !floorBelow) return [];
  if (project.isPartOfBuilding || !showsSite(project, floorId))
    return [createMeasurement('structure', 'floor-slab', floorId, slabTerms)];

  const extentBelow = floorBelow ? getFloorExtent(project, floorBelow.id) : [];
  const foundations = getFloorWalls(project, floorId)
    .walls.filter(isNewOuterWall)
    .filter(({ wall, length }) =>
      extentBelow.every(
        (region) => getRegionDistance(getWallPoint(wall, length / 2), region) > TOLERANCE / 3,
      ),
    )
    .map(({ wall, length }): Measurement => ({
      ...createMeasurement('structure', 'foundations', floorId, createTerms(length)),
      element: { kind: 'wall', id: wall.id },
    }));
  const suspendedSlab = floorBelow ? intersectShapes(slab, extentBelow) : [];
  const suspendedTerms = suspendedSlab.flatMap(createRegionTerms);
  const groundArea = sumBy(slab, getRegionArea) - sumBy(suspendedSlab, getRegionArea);
  const groundTerms =
    groundArea < MIN_GROUND_SLAB_AREA ? [] : [...slabTerms, ...suspendedTerms.map(negateTerm)];
  return [
    ...foundations,
    createMeasurement('structure', 'ground-slab', floorId, groundTerms),
    createMeasurement('structure', 'floor-slab', floorId, suspendedTerms),
  ];
}

/** The structure of a roof is measured in plan. */
function measureRoofStructures(project: Project, floorId: string): Measurement[] {
  return getFloorEntities(project.roofs, floorId).map((roof) => {
    const planAreas = getRoofQuantities(project, roof).surfaces.map(({ planArea }) => planArea);
    return {
      ...createMeasurement('roof', 'roof-structure', floorId, createTerms(...planAreas)),
      element: { kind: 'roof', id: roof.id },
    };
  });
}

function measureFloorStructure(project: Project, floorId: string): Measurement[] {
  const addedRooms = findAddedRooms(project, floorId);
  if (addedRooms?.length === 0) return [];
  const unservedRooms = (addedRooms ?? getFloorEntities(project.rooms, floorId)).filter(
    (room) => room.isOutdoor || room.isOpenToBelow,
  );
  const extent = addedRooms ?? getFloorExtent(project, floorId);
  const hasIndoorRoom = getFloorEntities(project.rooms, floorId).some((room) => !room.isOutdoor);
  const servedTerms = [
    ...extent.flatMap(createRegionTerms),
    ...unservedRooms.flatMap(createRegionTerms).map(negateTerm),
  ];
  return [
    ...(hasGround(project)
      ? measureSupports(project, floorId, addedRooms ?? getSlabRegions(project, floorId))
      : []),
    ...measureRoofStructures(project, floorId),
    ...(hasIndoorRoom ? ALLOWANCE_ITEM_IDS : []).map((id) =>
      createMeasurement('services', id, floorId, servedTerms),
    ),
  ];
}

/** Measures the foundations, slabs, roof structure and service allowances of new construction. */
export function measureStructure(project: Project): Measurement[] {
  return project.floors.flatMap(({ id }) => measureFloorStructure(project, id));
}
