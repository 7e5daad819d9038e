import { resolveOpeningStyle } from '@atrio/catalog';

import { chainCommands } from '../../commands/entities/editResult';
import { addOpening, updateOpening, type OpeningChanges } from '../../commands/openings/openingCommands';
import {
  acceptCommand,
  type Command,
  type CommandResult,
} from '../../commands/synchronization/defineCommand';
import { divideInterval, getIntervalLength, isInInterval } from '../../foundation/math/interval';
import {
  placeOpening,
  type PlacementOptions,
  type WallPlacement,
} from '../../geometry/openings/openingPlacement';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getRoomBoundary, type BoundaryPart } from '../../geometry/rooms/roomBoundary';
import { getWallPoint } from '../../geometry/walls/wallAxis';
import { findEntity } from '../../model/queries/entities';
import { getPassageCost } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getApproachZones, getPassageHeights } from '../review/doorClearance';
import { searchObstacles } from '../review/obstacles';
import type { RoomTemplate } from './roomTemplates';

type OpeningType = Pick<Opening, 'kind' | 'styleId'>;

const POSITION_STEP = 0.2;
const MAX_POSITION_COUNT = 40;

function getPartCenter({ start, end }: BoundaryPart): number {
  return (start + end) / 2;
}

function getPartY(part: BoundaryPart): number {
  return getWallPoint(part.wall, getPartCenter(part))[1];
}

function getPartOpenings(project: Project, part: BoundaryPart, kind: Opening['kind']): Opening[] {
  return getWallOpenings(project, part.wall.id).filter(
    (opening) => opening.kind === kind && isInInterval(opening.offset + opening.width / 2, part),
  );
}

function findNeighbor(project: Project, { oppositeSpan }: BoundaryPart): Room | undefined {
  return findEntity(project, 'rooms', oppositeSpan.roomId ?? '');
}

/** Returns the walls between `room` and its indoor neighbors, from the best one for a door to the worst. */
function getSharedParts(project: Project, room: Room): BoundaryPart[] {
  const getCost = (part: BoundaryPart): number => getPassageCost(findNeighbor(project, part));
  return getRoomBoundary(project, room)
    .filter(
      ({ oppositeSpan }) =>
        !oppositeSpan.isExterior && oppositeSpan.roomId !== null && oppositeSpan.roomId !== room.id,
    )
    .sort((a, b) => getCost(a) - getCost(b) || getIntervalLength(b) - getIntervalLength(a));
}

/** Returns the outer walls of `room` from south to north. */
function getOuterParts(project: Project, room: Room): BoundaryPart[] {
  return getRoomBoundary(project, room)
    .filter((part) => part.oppositeSpan.isExterior)
    .sort((a, b) => getPartY(a) - getPartY(b));
}

/** Returns positions along `part`, from its middle outwards. */
function getCandidateDistances(part: BoundaryPart): number[] {
  const center = getPartCenter(part);
  const step = Math.max(POSITION_STEP, getIntervalLength(part) / MAX_POSITION_COUNT);
  return [center, ...divideInterval(part, step)].sort((a, b) => Math.abs(a - center) - Math.abs(b - center));
}

function isBlockedByObject(
  project: Project,
  { wall }: BoundaryPart,
  position: WallPlacement['position'],
): boolean {
  const heights = getPassageHeights(position);
  return getApproachZones(wall, position).some(
    (zone) => searchObstacles(project, { floorId: wall.floorId, zone, heights }).length > 0,
  );
}

/** Returns a position in the first of `parts` that has space for an opening, clear of furniture. */
function findPosition(
  project: Project,
  parts: BoundaryPart[],
  options: PlacementOptions,
): (WallPlacement['position'] & OpeningChanges) | undefined {
  for (const part of parts) {
    for (const distance of getCandidateDistances(part)) {
      const placement = placeOpening(project, part.wall.id, distance, options);
      if (!placement?.fits) continue;
      const { position } = placement;
      if (
        isInInterval(position.offset + position.width / 2, part) &&
        !isBlockedByObject(project, part, position)
      )
        return { ...position, swingSide: part.side };
    }
  }
  return undefined;
}

/** Adds an opening to one of `parts`, unless one of them has that kind already. */
function ensureOpening(project: Project, parts: BoundaryPart[], type: OpeningType): CommandResult {
  if (parts.some((part) => getPartOpenings(project, part, type.kind).length > 0))
    return acceptCommand(project);
  const { defaultSize } = resolveOpeningStyle(type);
  const position =
    findPosition(project, parts, defaultSize) ??
    findPosition(project, parts, { ...defaultSize, allowsShrinking: true });
  return position ? addOpening(project, { ...type, ...position }) : acceptCommand(project);
}

/** Returns commands that move the windows in `sharedPart` to the neighbor's remaining outer walls, where they fit. */
function getWindowRelocations(project: Project, sharedPart: BoundaryPart): Command[] {
  const neighbor = findNeighbor(project, sharedPart);
  return getPartOpenings(project, sharedPart, 'window').map((opening) => (next) => {
    const position =
      neighbor && findPosition(next, getOuterParts(next, neighbor), { ...opening, openingId: opening.id });
    return position ? updateOpening(next, opening.id, position) : acceptCommand(next);
  });
}

/** Adds a door towards the adjoining room or else the south, and a window in an outer wall without a door. */
export function addTemplateOpenings(project: Project, room: Room, template: RoomTemplate): CommandResult {
  const outerParts = getOuterParts(project, room);
  const sharedParts = getSharedParts(project, room);
  const doorType = { kind: 'door', styleId: template.doorStyleId } as const;
  if (template.parapetHeight) return ensureOpening(project, sharedParts, doorType);
  const doorParts = template.hasExteriorDoor ? outerParts : [...sharedParts, ...outerParts];
  return chainCommands(
    acceptCommand(project),
    ...sharedParts.flatMap((part) => getWindowRelocations(project, part)),
    (next) => ensureOpening(next, doorParts, doorType),
    (next) => {
      if (!template.windowStyleId) return acceptCommand(next);
      const windowParts = outerParts
        .filter((part) => getPartOpenings(next, part, 'door').length === 0)
        .reverse();
      return ensureOpening(next, windowParts, { kind: 'window', styleId: template.windowStyleId });
    },
  );
}
