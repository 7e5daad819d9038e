import { getDefaultOpeningStyle } from '@atrio/catalog';

import { addOpening } from '../../../commands/openings/openingCommands';
import { clampValue } from '../../../foundation/math/scalar';
import { runTask } from '../../../foundation/tasks/task';
import { doesOpeningFit } from '../../../geometry/openings/openingFit';
import { getMaxHeadHeight, getOpeningHost } from '../../../geometry/openings/openingHost';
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
import { searchObstructions } from '../obstructions';
import type { ReviewIssue } from '../reviewIssue';
import { intersectsZone } from '../zones';
import type { ReviewFix } from './reviewFix';
import { getOpeningSites, getRoomSlots, type OpeningSite, type WallSlot } from './wallSlots';

interface DoorSite extends OpeningSite {
  door: Opening;
}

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

function* generateDoorSites(project: Project, roomSlot: WallSlot): Generator<DoorSite, void> {
  for (const { styleId, width, opensInward } of DOOR_VARIANTS) {
    const sites = getOpeningSites(project, roomSlot, width);
    // An interior door goes beside a corner, which leaves the rest of the wall for furniture.
    for (const site of roomSlot.oppositeRoom ? sites.reverse() : sites) {
      const { slot, offset } = site;
      const { wall } = slot.geometry;
      const door: Opening = {
        id: '',
        wallId: wall.id,
        kind: 'door',
        styleId,
        offset,
        width,
        height: Math.min(
          getDefaultOpeningStyle('door').defaultSize.height,
          getMaxHeadHeight(project, wall, width),
        ),
        sill: 0,
        hingeSide: offset - slot.start <= slot.end - (offset + width) ? 'start' : 'end',
        swingSide: opensInward ? slot.roomSide : slot.oppositeSide,
        isExisting: false,
      };
      yield { ...site, door };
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
    doesOpeningFit(door, getOpeningHost(project, door, wall), []) &&
    getDoorClearances(wall, door).every(
      (zone) => searchObstructions(project, { ...volume, zone }).length === 0,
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

function findDoorSite(project: Project, graph: AccessGraph, roomSlot: WallSlot): DoorSite | undefined {
  for (const site of generateDoorSites(project, roomSlot)) {
    const { slot, door } = site;
    const siteGraph = site.project === project ? graph : runTask(AccessGraph.createGraph(site.project));
    if (leadsToReachableNode(siteGraph, slot, door) && isDoorClear(site.project, slot, door)) return site;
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
    const site = findDoorSite(project, graph, slot);
    const result = site && addOpening(site.project, site.door);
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
