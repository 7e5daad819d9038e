import type { z } from 'zod';

import { findNearestCatalogItem } from './catalogMatching';
import {
  compassSchema,
  defaultWallHeightSchema,
  type Home,
  type HomePiece,
  homeRoomSchema,
  homeWallSchema,
  levelSchema,
  pieceSchema,
} from './homeSchema';
import { getChildElements, type XmlElement } from './homeXml';
import type { ImportItemKind, ImportReport } from './importReport';
import { isBasicShape } from './itemNames';

const DEFAULT_WALL_HEIGHT = 2.5;
const PIECE_TAGS = new Set(['pieceOfFurniture', 'doorOrWindow', 'light', 'shelfUnit', 'furnitureGroup']);
const UNSUPPORTED_TAGS = ['dimensionLine', 'label', 'polyline', 'backgroundImage'] as const;
const COLOR_ATTRIBUTES = ['color', 'floorColor', 'ceilingColor', 'leftSideColor', 'rightSideColor'];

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
  return piece && findNearestCatalogItem(piece) ? [piece] : readPieces(group, report);
}

function readPieces(parent: XmlElement, report: ImportReport): HomePiece[] {
  const { level, visible } = parent.attributes;
  return getPieceElements(parent).flatMap((element) => {
    const attributes = { level, visible, ...element.attributes };
    if (element.tag === 'furnitureGroup') return readGroup({ ...element, attributes }, report);
    const sashes = getChildElements(element, 'sash').map((sash) => sash.attributes);
    return element.tag === 'doorOrWindow'
      ? parseItem('opening', pieceSchema, { ...attributes, sashes, doorOrWindow: 'true' }, report)
      : parseItem('furniture', pieceSchema, { ...attributes, sashes }, report);
  });
}

function reportUnsupportedElements(parent: XmlElement, report: ImportReport): void {
  for (const element of parent.children) {
    if (element.tag === 'level') reportUnsupportedElements(element, report);
    const isStoredCamera = element.attributes.attribute === 'storedCamera';
    const kind = isStoredCamera ? 'camera' : UNSUPPORTED_TAGS.find((tag) => tag === element.tag);
    if (!kind) continue;
    const name = element.attributes.name ?? getChildElements(element, 'text')[0]?.text ?? '';
    report.skippedItems.push({ kind, name, reason: 'unsupported' });
  }
}

function hasFinishes({ tag, attributes, children }: XmlElement): boolean {
  return tag === 'texture' || COLOR_ATTRIBUTES.some((key) => attributes[key]) || children.some(hasFinishes);
}

/** Returns the valid items of the `home` element, in meters and degrees with y up. */
export function readHome(root: XmlElement, report: ImportReport): Home {
  function readItems<Item>(tag: ImportItemKind, schema: z.ZodType<Item>): Item[] {
    return getChildElements(root, tag).flatMap((element) => {
      const points = getChildElements(element, 'point').map((point) => point.attributes);
      return parseItem(tag, schema, { ...element.attributes, points }, report);
    });
  }

  reportUnsupportedElements(root, report);
  if (hasFinishes(root))
    report.adjustedItems.push({ kind: 'finishes', name: '', reason: 'finishesReplaced' });
  return {
    name: root.attributes.name ?? '',
    wallHeight: defaultWallHeightSchema.safeParse(root.attributes.wallHeight).data ?? DEFAULT_WALL_HEIGHT,
    compass: readItems('compass', compassSchema)[0],
    levels: readItems('level', levelSchema),
    walls: readItems('wall', homeWallSchema),
    rooms: readItems('room', homeRoomSchema),
    pieces: readPieces(root, report),
  };
}
