import { getBuiltOpenings } from '../../../geometry/openings/doorLevels';
import { findDoorAt } from '../../../geometry/openings/findDoorAt';
import { doesOpeningFit } from '../../../geometry/openings/openingFit';
import { getOpeningHost } from '../../../geometry/openings/openingHost';
import { getClampedOpeningCenter, getOpeningCenter } from '../../../geometry/openings/openingQueries';
import { getWallLength, getWallPoint } from '../../../geometry/walls/wallAxis';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { findBuriedSide } from '../buriedDoors';
import {
  CLEARANCE_TOLERANCE,
  getApproachZones,
  getPassageHeights,
  getSwingZones,
  hasPassage,
} from '../doorClearance';
import { searchBlockingWalls, type Obstacle } from '../obstacles';
import { isFloorFurnished, searchObstructions, type Obstruction } from '../obstructions';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { findStairConflict } from './doorStairConflicts';

type IssueCause = Pick<ReviewIssue, 'messageKey' | 'measurement' | 'relatedElementId'> &
  Partial<Pick<ReviewIssue, 'elementId' | 'elementKind'>>;

/** The back wall of a shallow closet does not block its door. */
const MIN_WALL_DISTANCE = 0.35;

function findFitFault(opening: Opening, wall: Wall, previousOpenings: Opening[]): IssueCause | null {
  if (doesOpeningFit(opening, wall, previousOpenings)) return null;
  if (doesOpeningFit(opening, wall, [])) return { messageKey: 'overlappingOpenings' };
  const excessWidth = opening.offset + opening.width - getWallLength(wall);
  const excessHeight = opening.sill + opening.height - wall.height;
  return excessWidth > excessHeight
    ? { messageKey: 'openingExceedsWallLength', measurement: excessWidth }
    : { messageKey: 'openingExceedsWallHeight', measurement: excessHeight };
}

/** Returns a wall in front of `door` or in its swing, unless that wall has a door in line with it. */
export function findBlockingWall(project: Project, wall: Wall, door: Opening): Wall | undefined {
  const heights = getPassageHeights(door);
  const center = getWallPoint(wall, getOpeningCenter(door));
  const approachZones = getApproachZones(wall, door, {
    depth: MIN_WALL_DISTANCE,
    inset: CLEARANCE_TOLERANCE,
  });
  const zones = approachZones.concat(getSwingZones(wall, door));
  return searchBlockingWalls(project, wall.floorId, zones, heights).find(
    (other) => !findDoorAt(project, other, center),
  );
}

/** Returns an obstruction in the swing of `door`, or one of those that leave no passage in front of it. */
function findObstruction(project: Project, wall: Wall, door: Opening): Obstruction | undefined {
  if (!isFloorFurnished(project, wall.floorId)) return undefined;
  const volume = { floorId: wall.floorId, heights: getPassageHeights(door) };
  const isParkedVehicle = ({ item }: Obstacle): boolean =>
    item.traits.role === 'vehicle' && item.footprint.w <= door.width;
  const approachObstructions = getApproachZones(wall, door).flatMap((zone) => {
    const obstructions = searchObstructions(project, { ...volume, zone }, isParkedVehicle);
    const vertexLists = obstructions.map(({ polygons }) => polygons.flat());
    return hasPassage(wall, door, vertexLists) ? [] : obstructions;
  });
  const swingObstructions = getSwingZones(wall, door).flatMap((zone) =>
    searchObstructions(project, { ...volume, zone }),
  );
  return approachObstructions[0] ?? swingObstructions[0];
}

function findBlockage(project: Project, wall: Wall, door: Opening): IssueCause | null {
  const blockingWall = findBlockingWall(project, wall, door);
  if (blockingWall) return { messageKey: 'blockedDoor', relatedElementId: blockingWall.id };
  const stairConflict = findStairConflict(project, wall, door);
  if (stairConflict) return stairConflict;
  if (findBuriedSide(project, door)) return { messageKey: 'doorBlockedByGround' };
  const obstruction = findObstruction(project, wall, door);
  if (obstruction)
    return {
      messageKey: 'doorBlockedByObject',
      elementKind: obstruction.element.kind,
      elementId: obstruction.element.id,
      relatedElementId: door.id,
    };
  return null;
}

/** Reports the openings that do not fit their walls, and the doors that fit but are blocked. */
export function checkOpenings(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.walls, floorId).flatMap((wall) =>
    getBuiltOpenings(project, wall.id).flatMap((opening, index, openings) => {
      const position = getWallPoint(wall, getClampedOpeningCenter(opening, wall));
      const location = { elementId: opening.id, floorId, position };
      const fitFault = findFitFault(
        opening,
        getOpeningHost(project, opening, wall),
        openings.slice(0, index),
      );
      if (fitFault) return createIssue('openingExceedsWallLength', { ...location, ...fitFault });
      const blockage = opening.kind === 'door' && findBlockage(project, wall, opening);
      return blockage ? createIssue('blockedDoor', { ...location, ...blockage }) : [];
    }),
  );
}
