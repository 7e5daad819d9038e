import type { LocalizedText } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { isUsableIndoorRoom } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import { BOM_GROUP_NAMES, type BomGroupId } from './bomGroups';
import { type BomLine, roundMoney, sumIncludedLines } from './bomLine';
import { computeBudgetLines } from './computeBom';
import { createExclusionTest, getExclusions } from './exclusions';
import { getUnitSize } from './prices';
import { roundDecimal } from './rounding';

export interface BomGroup {
  id: BomGroupId;
  name: LocalizedText;
  lines: BomLine[];
  /** The sum of the lines that are not excluded. */
  subtotal: number;
}

export interface Budget {
  groups: BomGroup[];
  /** The sum of the lines that are not excluded. */
  total: number;
  /** The sum of what is excluded, without the labor and the percentages that it would add. */
  excludedTotal: number;
  /** The number of lines that are not excluded and have no price. */
  unpricedLineCount: number;
  /** The area of the indoor rooms that are not excluded, in m². */
  floorArea: number;
  /** `total` for one m² or ft² of `floorArea`; null without indoor rooms. */
  costPerArea: number | null;
}

/** Returns the grouped bill of materials and the totals of `project`, or of its floor `floorId`. */
export function computeBudget(project: Project, floorId?: string): Budget {
  const lines = computeBudgetLines(project, floorId);
  const total = sumIncludedLines(project, lines);
  const rooms = floorId === undefined ? project.rooms : getFloorEntities(project.rooms, floorId);
  const isExcluded = createExclusionTest(getExclusions(project));
  const countedRooms = rooms.filter(
    (room) => isUsableIndoorRoom(room) && !isExcluded({ floorId: room.floorId, roomId: room.id }),
  );
  const floorArea = sumBy(countedRooms, getRegionArea);
  const displayArea = roundDecimal(floorArea / getUnitSize('m2', project.unit));
  return {
    groups: [...groupItems(lines, (line) => line.groupId)].map(([id, groupLines]) => ({
      id,
      name: BOM_GROUP_NAMES[id],
      lines: groupLines,
      subtotal: sumIncludedLines(project, groupLines),
    })),
    total,
    excludedTotal: roundMoney(
      project,
      sumBy(lines, (line) => (line.isExcluded ? line : line.excludedPart)?.total ?? 0),
    ),
    unpricedLineCount: lines.filter((line) => !line.isExcluded && line.displayPrice === null).length,
    floorArea,
    costPerArea: displayArea > 0 ? roundMoney(project, total / displayArea) : null,
  };
}
