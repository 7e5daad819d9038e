import { groupItems } from '../../foundation/math/collections';
import { sumBy } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { getSortedFloors } from '../../model/queries/floorQueries';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import {
  type BomLine,
  createLines,
  getAllMeasurements,
  getExcludedMeasurements,
  roundMoney,
  sumIncludedLines,
} from './bomLine';
import { type BudgetLocation, getTargetKey } from './budgetTarget';
import type { Budget } from './computeBudget';

export interface RoomBudget {
  key: string;
  /** Null for the work on a floor that belongs to no room. */
  room: Room | null;
  location: BudgetLocation;
  lines: BomLine[];
  subtotal: number;
  /** True if every line is excluded. */
  isExcluded: boolean;
}

export interface FloorBudget {
  floor: Floor;
  rooms: RoomBudget[];
  subtotal: number;
}

export interface BudgetByRoom {
  floors: FloorBudget[];
  /** The percentages and the user's own lines. */
  projectLines: BomLine[];
  /** The budget's total minus `floors` and `projectLines`. Each room rounds its own quantities. */
  roundingDifference: number;
}

/** Regroups the measured lines of `budget` by floor and room. Floors and rooms without work are omitted. */
export function splitBudgetByRoom(project: Project, budget: Budget): BudgetByRoom {
  const lines = budget.groups.flatMap((group) => group.lines);
  const excluded = new Set(lines.flatMap(getExcludedMeasurements));
  const measurementsByKey = groupItems(lines.flatMap(getAllMeasurements), ({ floorId, roomId }) =>
    getTargetKey({ floorId, roomId: roomId ?? null }),
  );

  function createRoomBudget(floor: Floor, room: Room | null): RoomBudget {
    const location = { floorId: floor.id, roomId: room?.id ?? null };
    const key = getTargetKey(location);
    const roomLines = createLines(
      project,
      { measurements: measurementsByKey.get(key) ?? [], excluded },
      location,
    );
    const isExcluded = roomLines.every((line) => line.isExcluded);
    return {
      key,
      room,
      location,
      lines: roomLines,
      subtotal: sumIncludedLines(project, roomLines),
      isExcluded,
    };
  }

  const floors = getSortedFloors(project).flatMap((floor) => {
    const rooms = [...getFloorEntities(project.rooms, floor.id), null]
      .map((room) => createRoomBudget(floor, room))
      .filter((room) => room.lines.length > 0);
    const subtotal = roundMoney(
      project,
      sumBy(rooms, (room) => room.subtotal),
    );
    return rooms.length > 0 ? { floor, rooms, subtotal } : [];
  });
  const projectLines = lines.filter((line) => line.measurements.length === 0);
  const sum = sumBy(floors, (floor) => floor.subtotal) + sumIncludedLines(project, projectLines);
  return { floors, projectLines, roundingDifference: roundMoney(project, budget.total - sum) };
}
