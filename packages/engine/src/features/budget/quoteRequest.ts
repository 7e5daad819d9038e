import { type LocalizedText, type QuantityUnit, type TradeId, TRADES } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { getRegionArea } from '../../foundation/math/polygon';
import { formatArea } from '../../foundation/units/numberFormat';
import type { Project } from '../../model/schemas/projectSchema';
import {
  BOM_TEXTS,
  type BudgetFormat,
  formatLineSize,
  getDisplayPaintedArea,
  type LocationNames,
} from './bomFormat';
import { BOM_GROUP_NAMES } from './bomGroups';
import { type BomLine, createLine, splitLineBySize } from './bomLine';
import { getLaborItem } from './budgetItems';
import type { Budget } from './computeBudget';
import { findLaborRule } from './measureLabor';
import { PAINT_COAT_COUNT } from './measurement';
import { splitBudgetByRoom } from './roomBudgets';

/** Work that a trade is asked to price. `quantity` is in the project's unit system. */
interface QuoteRow {
  trade: string;
  group: string;
  item: string;
  size: string;
  quantity: number;
  unit: QuantityUnit;
}

export interface QuoteSection {
  floorName: string;
  roomName: string;
  /** Empty for work that belongs to no room. */
  areaText: string;
  rows: QuoteRow[];
}

const OTHER_TRADE_NAME: LocalizedText = { en: 'Other', es: 'Otros' };
const TRADE_IDS = Object.keys(TRADES) as TradeId[];

/** Painters price the area, so paint is not listed in liters. */
function createRow(line: BomLine, tradeName: LocalizedText, format: BudgetFormat): QuoteRow {
  const { language } = format;
  const subject = line.measurements.at(0)?.subject;
  const names = {
    trade: tradeName[language],
    group: BOM_GROUP_NAMES[line.groupId][language],
    item: subject ? `${line.name[language]}: ${subject[language]}` : line.name[language],
  };
  if (line.unit !== 'l')
    return { ...names, size: formatLineSize(line, format), quantity: line.displayQuantity, unit: line.unit };
  const size = `${PAINT_COAT_COUNT} ${BOM_TEXTS.coats[language]}`;
  return { ...names, size, quantity: getDisplayPaintedArea(line, format), unit: 'm2' };
}

/** Returns a line for each product or finish that `line` takes out or moves. */
function splitLineBySubject(project: Project, { measurements, location }: BomLine): BomLine[] {
  const parts = groupItems(measurements, ({ subject }) => subject?.en);
  return Array.from(parts.values(), (part) => createLine(project, part, location));
}

function createRoomRows(project: Project, lines: BomLine[], format: BudgetFormat): QuoteRow[] {
  const ownLaborIds = lines.flatMap((line) =>
    line.groupId === 'labor' && line.isExcluded ? line.itemId : [],
  );
  const linesByTrade = groupItems(
    lines.filter((line) => line.groupId !== 'labor' && !line.isExcluded),
    (line) => findLaborRule(line.measurements[0])?.[0],
  );
  return TRADE_IDS.flatMap((tradeId) =>
    (linesByTrade.get(tradeId) ?? [])
      // The prices of demolition include its labor, so taking on a trade leaves it in the total.
      .filter((line) => line.groupId === 'demolition' || !ownLaborIds.includes(getLaborItem(tradeId).itemId))
      .flatMap((line) => splitLineBySize(project, line))
      .flatMap((line) => splitLineBySubject(project, line))
      .map((line) => createRow(line, TRADES[tradeId].name, format)),
  );
}

/** Lists the counted work of `budget` by room and trade, without furniture and the trades that the user takes on. */
export function createQuoteRequest(
  project: Project,
  budget: Budget,
  format: BudgetFormat,
  names: LocationNames,
): QuoteSection[] {
  const { floors, projectLines } = splitBudgetByRoom(project, budget);
  const roomSections = floors.flatMap(({ floor, rooms }) =>
    rooms.map(({ room, lines }) => ({
      floorName: names.getFloorName(floor),
      roomName: room ? names.getRoomName(room) : BOM_TEXTS.sharedWork[format.language],
      areaText: room ? formatArea(getRegionArea(room), format) : '',
      rows: createRoomRows(project, lines, format),
    })),
  );
  const customRows = projectLines
    .filter((line) => line.itemKind === 'custom' && !line.isExcluded)
    .map((line) => createRow(line, OTHER_TRADE_NAME, format));
  const projectSection = {
    floorName: '',
    roomName: BOM_TEXTS.wholeProject[format.language],
    areaText: '',
    rows: customRows,
  };
  return [...roomSections, projectSection].filter((section) => section.rows.length > 0);
}
