import { resolveOpeningStyle } from '@atrio/catalog';

import { chainCommands, rejectCommand } from '../../commands/entities/editResult';
import { addOpening, updateOpening, type OpeningChanges } from '../../commands/openings/openingCommands';
import {
  acceptCommand,
  type Command,
  type CommandResult,
} from '../../commands/synchronization/defineCommand';
import {
  divideInterval,
  doIntervalsOverlap,
  getIntervalLength,
  isInInterval,
} from '../../foundation/math/interval';
import {
  placeOpening,
  type PlacementOptions,
  type WallPlacement,
} from '../../geometry/openings/openingPlacement';
import {
  getOpeningCenter,
  getOpeningInterval,
  getPartOpenings,
  getWallOpenings,
} from '../../geometry/openings/openingQueries';
import { getRoomBoundary, type BoundaryPart } from '../../geometry/rooms/roomBoundary';
import { getWallPoint } from '../../geometry/walls/wallAxis';
import { findEntity } from '../../model/queries/entities';
import { getGroundFloor } from '../../model/queries/floorQueries';
import { getPassageCost, isOutdoorType } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { DEFAULT_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { getApproachZones, getPassageHeights } from '../review/doorClearance';
import { searchObstructions } from '../review/obstructions';
import { hasEntrance, isGarageDoor } from './hasEntrance';
import { ROOM_TEMPLATES, type RoomTemplate } from './roomTemplates';

type OpeningType = Pick<Opening, 'kind' | 'styleId'>;

const POSITION_STEP = 0.2;
const MAX_POSITION_COUNT = 40;
/** The widths that a relocated window takes, in this order, if its own does not fit. */
const NARROWED_WINDOW_WIDTHS = [1.6, 1.2, 0.8];

function getPartCenter({ start, end }: BoundaryPart): number {
  return (start + end) / 2;
}

function getPartY(part: BoundaryPart): number {
  return getWallPoint(part.wall, getPartCenter(part))[1];
}

function hasOpening(project: Project, part: BoundaryPart, kind: Opening['kind']): boolean {
  return getPartOpenings(project, part).some((opening) => opening.kind === kind);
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

/** Returns the outer walls of `room` that no balcony encloses, from south to north. */
function getEntranceParts(project: Project, room: Room): BoundaryPart[] {
  return getOuterParts(project, room).filter(
    (part) => findNeighbor(project, part)?.templateType !== 'balcony',
  );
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
    (zone) => searchObstructions(project, { floorId: wall.floorId, zone, heights }).length > 0,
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

/** Adds an opening to the first of `parts` that has space for it, if any. */
function addOpeningToParts(project: Project, parts: BoundaryPart[], type: OpeningType): CommandResult {
  const { defaultSize } = resolveOpeningStyle(type);
  const position =
    findPosition(project, parts, defaultSize) ??
    findPosition(project, parts, { ...defaultSize, allowsShrinking: true });
  return position ? addOpening(project, { ...type, ...position }) : acceptCommand(project);
}

/** Adds an opening to one of `parts`, unless one of them has that kind already. */
function ensureOpening(project: Project, parts: BoundaryPart[], type: OpeningType): CommandResult {
  return parts.some((part) => hasOpening(project, part, type.kind))
    ? acceptCommand(project)
    : addOpeningToParts(project, parts, type);
}

/** Moves `opening` to the first of `parts` that has space for it. A garage door without space is rejected. */
function relocateOpening(project: Project, opening: Opening, parts: BoundaryPart[]): CommandResult {
  const position = findPosition(project, parts, { ...opening, openingId: opening.id });
  if (position) return updateOpening(project, opening.id, position);
  return isGarageDoor(opening) ? rejectCommand('blockedByOpening') : acceptCommand(project);
}

/** Moves `window` to an outer wall of `owner`, narrowed if necessary, or else to one of `room`. */
function relocateWindow(project: Project, window: Opening, [owner, room]: [Room, Room]): CommandResult {
  const parts = getOuterParts(project, owner);
  for (const width of [window.width, ...NARROWED_WINDOW_WIDTHS.filter((other) => other < window.width)]) {
    const position = findPosition(project, parts, { ...window, width, openingId: window.id });
    if (position) return updateOpening(project, window.id, position);
  }
  return relocateOpening(project, window, getOuterParts(project, room));
}

function hasLostEntrance(previousProject: Project, project: Project, room: Room | undefined): boolean {
  return (
    room?.floorId === getGroundFloor(project).id &&
    hasEntrance(previousProject, room.id) &&
    !hasEntrance(project, room.id)
  );
}

/** Returns the walls that `door` of `neighbor` moves to when the new `room` covers it, from the best to the worst. */
function getRelocationParts(
  previousProject: Project,
  project: Project,
  door: Opening,
  [neighbor, room]: [Room, Room],
): BoundaryPart[] {
  if (isGarageDoor(door)) return getEntranceParts(project, neighbor);
  if (!hasLostEntrance(previousProject, project, neighbor)) return [];
  return [neighbor, room]
    .sort((a, b) => getPassageCost(a) - getPassageCost(b))
    .flatMap((host) => getEntranceParts(project, host));
}

/** Returns commands that move the windows, garage doors and the only entrance that `room` covers to outer walls. */
function getRelocations(previousProject: Project, project: Project, room: Room): Command[] {
  return getSharedParts(project, room).flatMap((part) => {
    const neighbor = findNeighbor(project, part);
    if (!neighbor) return [];
    const joinWidth = DEFAULT_WALL_THICKNESS / 2;
    const coveredInterval = { start: part.start - joinWidth, end: part.end + joinWidth };
    return getWallOpenings(project, part.wall.id)
      .filter((opening) => doIntervalsOverlap(getOpeningInterval(opening), coveredInterval))
      .filter(({ kind }) => kind === 'door' || !room.isOutdoor)
      .map((opening): Command => (next) => {
        if (opening.kind === 'window') return relocateWindow(next, opening, [neighbor, room]);
        const isPartlyCovered = !isInInterval(getOpeningCenter(opening), part);
        const parts = isPartlyCovered
          ? getEntranceParts(next, neighbor)
          : getRelocationParts(previousProject, next, opening, [neighbor, room]);
        return relocateOpening(next, opening, parts);
      });
  });
}

/** Adds the door of `template` towards an adjoining room, or else the south. */
function addTemplateDoor(project: Project, room: Room, template: RoomTemplate): CommandResult {
  const type = { kind: 'door', styleId: template.doorStyleId } as const;
  const outerParts = getEntranceParts(project, room);
  if (template.hasExteriorDoor) {
    const hasDoor = outerParts.some((part) => getPartOpenings(project, part).some(isGarageDoor));
    return hasDoor ? acceptCommand(project) : addOpeningToParts(project, outerParts, type);
  }
  const sharedParts = getSharedParts(project, room);
  return chainCommands(ensureOpening(project, sharedParts, type), (next) =>
    isOutdoorType(room.templateType)
      ? acceptCommand(next)
      : ensureOpening(next, [...sharedParts, ...outerParts], type),
  );
}

/**
 * Moves the openings that `room` covers, then adds its door, and a window in an outer wall without a door.
 * `previousProject` is the project without `room`.
 */
export function addTemplateOpenings(
  previousProject: Project,
  project: Project,
  room: Room,
  template: RoomTemplate,
): CommandResult {
  return chainCommands(
    acceptCommand(project),
    ...getRelocations(previousProject, project, room),
    (next) => {
      // A neighbor whose entrance moved to `room` is entered through `room`.
      const isolatedParts = getSharedParts(next, room).filter((part) =>
        hasLostEntrance(previousProject, next, findNeighbor(next, part)),
      );
      return ensureOpening(next, isolatedParts, { kind: 'door', styleId: ROOM_TEMPLATES.hall.doorStyleId });
    },
    (next) => addTemplateDoor(next, room, template),
    (next) => {
      if (!template.windowStyleId) return acceptCommand(next);
      const windowParts = getOuterParts(next, room)
        .filter((part) => !hasOpening(next, part, 'door'))
        .reverse();
      return ensureOpening(next, windowParts, { kind: 'window', styleId: template.windowStyleId });
    },
  );
}
