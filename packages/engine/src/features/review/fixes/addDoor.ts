import { getDefaultOpeningStyle } from '@atrio/catalog';

import { addOpening } from '../../../commands/openings/openingCommands';
import { clampValue } from '../../../foundation/math/scalar';
import { runTask } from '../../../foundation/tasks/task';
import { getCirculationOutlines } from '../../../geometry/slabs/circulationOutlines';
import { isOpenToBelow } from '../../../geometry/slabs/slabRegions';
import { findEntity } from '../../../model/queries/entities';
import { getPassageCost } from '../../../model/queries/roomUsage';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import { AccessGraph } from '../access/accessGraph';
import { findBlockingWall } from '../checks/checkOpenings';
import { getApproachZones, getDoorClearances, getPassageHeights, getSwingZones } from '../doorClearance';
import { searchObstacles } from '../obstacles';
import type { ReviewIssue } from '../reviewIssue';
import { intersectsZone } from '../zones';
import type { ReviewFix } from './reviewFix';
import { getRoomSlots, getSlotOffsets, type WallSlot } from './wallSlots';

/** In order of preference. A sliding door needs no room to swing. */
const DOOR_VARIANTS = [
  { styleId: 'door-hinged', width: 0.9, opensInward: true },
  { styleId: 'door-hinged', width: 0.8, opensInward: true },
  { styleId: 'door-hinged', width: 0.8, opensInward: false },
  { styleId: 'door-sliding', width: 0.8, opensInward: true },
  { styleId: 'door-hinged', width: 0.6, opensInward: false },
];

/** Breaks a tie in favor of a door into the reported room. */
const DETOUR_COST = 0.5;
const LANDING_MARGIN = 0.2;

function* generateDoors(slot: WallSlot): Generator<Opening, void> {
  const { wall } = slot.geometry;
  for (const { styleId, width, opensInward } of DOOR_VARIANTS) {
    const offsets = getSlotOffsets(slot, width);
    // An interior door goes beside a corner, which leaves the rest of the wall for furniture.
    for (const offset of slot.oppositeRoom ? offsets.reverse() : offsets) {
      yield {
        id: '',
        wallId: wall.id,
        kind: 'door',
        styleId,
        offset,
        width,
        height: Math.min(getDefaultOpeningStyle('door').defaultSize.height, wall.height),
        sill: 0,
        hingeSide: offset - slot.start <= slot.end - (offset + width) ? 'start' : 'end',
        swingSide: opensInward ? slot.roomSide : slot.oppositeSide,
        isExisting: false,
      };
    }
  }
}

function isDoorClear(
  project: Project,
  { geometry: { wall }, roomSide, oppositeRoom }: WallSlot,
  door: Opening,
): boolean {
  const volume = { floorId: wall.floorId, heights: getPassageHeights(door) };
  const [leftZone, rightZone] = getApproachZones(wall, door);
  // Outside, a stair or ramp in front of the door is the way to it.
  const indoorZones = oppositeRoom ? [leftZone, rightZone] : [roomSide === 'left' ? leftZone : rightZone];
  const floorZones = [...indoorZones, ...getSwingZones(wall, door)];
  return (
    getDoorClearances(wall, door).every(
      (zone) => searchObstacles(project, { ...volume, zone }).length === 0,
    ) &&
    !findBlockingWall(project, wall, door) &&
    !getCirculationOutlines(project, wall.floorId).some((outline) =>
      floorZones.some((zone) => intersectsZone(outline, zone)),
    )
  );
}

/** Tests beyond both jambs, so that a door is in line with a stair that is no wider than itself. */
function leadsToReachableNode(graph: AccessGraph, slot: WallSlot, { offset, width, sill }: Opening): boolean {
  const { geometry, oppositeSide, start, end } = slot;
  return [offset - LANDING_MARGIN, offset + width / 2, offset + width + LANDING_MARGIN].every((distance) =>
    graph
      .findAdjacentNodes({ geometry, distance: clampValue(distance, start, end), sill }, oppositeSide)
      .some((node) => graph.isReachable(node)),
  );
}

function findDoor(project: Project, graph: AccessGraph, slot: WallSlot): Opening | undefined {
  for (const door of generateDoors(slot)) {
    if (leadsToReachableNode(graph, slot, door) && isDoorClear(project, slot, door)) return door;
  }
  return undefined;
}

/** Adds a door from somewhere reachable into `targetRoom`, or into a room that is connected to it. */
function* generateRoomFixes(project: Project, targetRoom: Room): Generator<ReviewFix, void> {
  const graph = runTask(AccessGraph.createGraph(project));
  const rankedSlots = project.rooms
    .filter((room) => graph.areConnected(room, targetRoom))
    .flatMap((room) => getRoomSlots(project, room))
    .filter(({ oppositeRoom }) => !oppositeRoom || graph.isReachable(oppositeRoom))
    .map((slot) => ({
      slot,
      cost:
        getPassageCost(slot.oppositeRoom) +
        getPassageCost(slot.room) +
        (slot.room === targetRoom ? 0 : DETOUR_COST),
    }))
    .sort((a, b) => a.cost - b.cost);

  for (const { slot } of rankedSlots) {
    const door = findDoor(project, graph, slot);
    const result = door && addOpening(project, door);
    if (!result?.ok) continue;
    const fromRoomId = slot.oppositeRoom?.id ?? null;
    yield { project: result.project, action: { type: 'addDoor', roomId: slot.room.id, fromRoomId } };
  }
}

/** Adds one door, or two if the way leads through a walled garden without a gate, which has no issue of its own. */
export function* generateDoorFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const room = findEntity(project, 'rooms', issue.elementId);
  if (!room) return;
  yield* generateRoomFixes(project, room);

  const neighbors = new Set(getRoomSlots(project, room).map((slot) => slot.oppositeRoom));
  for (const neighbor of neighbors) {
    const needsGate =
      neighbor?.isOutdoor &&
      !isOpenToBelow(project, neighbor) &&
      !runTask(AccessGraph.createGraph(project)).isReachable(neighbor);
    const [gateFix] = needsGate ? generateRoomFixes(project, neighbor) : [];
    if (gateFix) yield* generateRoomFixes(gateFix.project, room);
  }
}
