import { flatMapInSteps, runSubtask, runTask, type Task } from '@atrio/engine';
import type { z } from 'zod';

import { findNearestCatalogItem } from './catalogMatching';
import {
  compassSchema,
  defaultWallHeightSchema,
  homeDimensionSchema,
  homeRoomSchema,
  homeWallSchema,
  labelSchema,
  levelSchema,
  pieceSchema,
  type Home,
  type HomePiece,
} from './homeSchema';
import { getChildElements, type XmlElement } from './homeXml';
import type { ImportItemKind, ImportReport } from './importReport';
import { isBasicShape } from './itemNames';
import { getPartColors, reportUnsupportedContent } from './unsupportedContent';

const DEFAULT_WALL_HEIGHT = 2.5;
const PIECE_TAGS = new Set(['pieceOfFurniture', 'doorOrWindow', 'light', 'shelfUnit', 'furnitureGroup']);
const PROGRESS_RANGES = {
  unsupportedContent: [0, 0.1],
  walls: [0.1, 0.3],
  rooms: [0.3, 0.4],
  labels: [0.4, 0.41],
  dimensions: [0.41, 0.42],
  pieces: [0.42, 1],
} as const;

/** Returns the valid `fields` as the only item of an array, or reports them and returns no item. */
function parseItem<Item>(
  kind: ImportItemKind,
  schema: z.ZodType<Item>,
  fields: { name?: string; [field: string]: unknown },
  report: ImportReport,
): Item[] {
  const result = schema.safeParse(fields);
  if (result.success) return [result.data];
  report.skippedItems.push({ kind, name: fields.name ?? '', reason: 'invalidValues' });
  return [];
}

function getPieceElements(parent: XmlElement): XmlElement[] {
  return parent.children.filter(({ tag }) => PIECE_TAGS.has(tag));
}

function isMadeOfBasicShapes(element: XmlElement): boolean {
  return element.tag === 'furnitureGroup'
    ? getPieceElements(element).every(isMadeOfBasicShapes)
    : isBasicShape(element.attributes.catalogId ?? '');
}

/** Returns the members of `group`, or the group itself if it models one object, such as a railing of boxes. */
function readGroup(group: XmlElement, report: ImportReport): HomePiece[] {
  const piece = isMadeOfBasicShapes(group) && pieceSchema.safeParse({ ...group.attributes, sashes: [] }).data;
  if (piece && findNearestCatalogItem(piece)) return [piece];

  const { name = '', level, visible } = group.attributes;
  report.adjustedItems.push({ kind: 'furniture', name, reason: 'groupSplit' });
  return getPieceElements(group).flatMap((member) =>
    readPieces({ ...member, attributes: { level, visible, ...member.attributes } }, report),
  );
}

function readPieces(element: XmlElement, report: ImportReport): HomePiece[] {
  const { tag } = element;
  const partColors = getPartColors(element);
  const attributes = { ...(partColors.length === 1 && { color: partColors[0] }), ...element.attributes };
  if (tag === 'furnitureGroup') return readGroup(element, report);
  const sashes = getChildElements(element, 'sash').map((sash) => sash.attributes);
  return tag === 'doorOrWindow'
    ? parseItem('opening', pieceSchema, { ...attributes, sashes, doorOrWindow: 'true' }, report)
    : parseItem('furniture', pieceSchema, { ...attributes, sashes }, report);
}

/** Returns the valid items of the `home` element, in meters and degrees with y up. */
export function* readHome(root: XmlElement, report: ImportReport): Task<Home> {
  function readItems<Item>(tag: ImportItemKind, schema: z.ZodType<Item>): Task<Item[]> {
    return flatMapInSteps(getChildElements(root, tag), (element) => {
      const points = getChildElements(element, 'point').map((point) => point.attributes);
      const text = getChildElements(element, 'text').at(0)?.text;
      return parseItem(tag, schema, { ...element.attributes, points, text }, report);
    });
  }

  yield* runSubtask(reportUnsupportedContent(root, report), ...PROGRESS_RANGES.unsupportedContent);
  return {
    name: root.attributes.name ?? '',
    wallHeight: defaultWallHeightSchema.safeParse(root.attributes.wallHeight).data ?? DEFAULT_WALL_HEIGHT,
    compass: runTask(readItems('compass', compassSchema))[0],
    levels: runTask(readItems('level', levelSchema)),
    walls: yield* runSubtask(readItems('wall', homeWallSchema), ...PROGRESS_RANGES.walls),
    rooms: yield* runSubtask(readItems('room', homeRoomSchema), ...PROGRESS_RANGES.rooms),
    labels: yield* runSubtask(readItems('label', labelSchema), ...PROGRESS_RANGES.labels),
    dimensions: yield* runSubtask(
      readItems('dimensionLine', homeDimensionSchema),
      ...PROGRESS_RANGES.dimensions,
    ),
    pieces: yield* runSubtask(
      flatMapInSteps(getPieceElements(root), (element) => readPieces(element, report)),
      ...PROGRESS_RANGES.pieces,
    ),
  };
}
