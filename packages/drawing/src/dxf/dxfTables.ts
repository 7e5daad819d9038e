import {
  type Bounds,
  type DisplayFormat,
  getBoundsCenter,
  type Layer,
  LAYERS,
  SEPARATORS,
  sumBy,
} from '@atrio/engine';

import { PALETTES } from '../palettes/palettes';
import { CAP_HEIGHT } from '../svg/printStyle';
import { type Block, DASHED_LINE_TYPE, getLayerName, STYLE_NAME } from './dxfEntities';
import { CODES, createPointTags, formatTags, type HandleSequence, type Tag } from './dxfTags';
import { DXF_UNITS } from './dxfUnits';

/** Lengths are in drawing units. */
export interface TableSettings {
  bounds: Bounds;
  textSize: number;
  displayFormat: DisplayFormat;
  blocks: Block[];
  plotStyleHandle: string;
}

interface TableRecord {
  name: string;
  tags: Tag[];
  handle?: string;
}

/** A distinct AutoCAD Color Index in the hue of each layer's color, for programs that ignore true colors. */
const COLOR_INDICES: Record<Layer, number> = {
  walls: 7,
  doors: 2,
  windows: 4,
  rooms: 254,
  dividers: 252,
  slabs: 8,
  stairs: 30,
  ramps: 11,
  elevators: 181,
  railings: 122,
  roofs: 1,
  drainage: 161,
  terrain: 62,
  plot: 214,
  objects: 211,
  hatching: 251,
  dimensions: 3,
  annotations: 41,
  measurements: 131,
  notes: 51,
  electrical: 20,
  existing: 163,
  demolition: 240,
  additions: 150,
};
const DEFAULT_LINE_WEIGHT = -3;
const VIEWPORT_ASPECT = 1.6;
// Lengths are multiples of `textSize`.
const DASH_LENGTH = 0.6;
const DASH_GAP = 0.4;
const DIMENSION_TICK_SIZE = 0.28;
const DIMENSION_GAP = 0.4;

function createViewport(bounds: Bounds): TableRecord {
  const codes = { center: 12, height: 40, aspect: 41 };
  const height = Math.max(bounds.maxY - bounds.minY, (bounds.maxX - bounds.minX) / VIEWPORT_ASPECT);
  const tags: Tag[] = [
    ...createPointTags([0, 0]),
    ...createPointTags([1, 1], CODES.secondPoint),
    ...createPointTags(getBoundsCenter(bounds), codes.center),
    [codes.height, height],
    [codes.aspect, VIEWPORT_ASPECT],
  ];
  return { name: '*Active', tags };
}

/** `pattern` holds the lengths of the dashes, and the negative lengths of the gaps. */
function createLineType(name: string, pattern: number[] = []): TableRecord {
  const codes = {
    description: 3,
    totalLength: 40,
    elementLength: 49,
    alignment: 72,
    elementCount: 73,
    elementType: 74,
  };
  const tags: Tag[] = [
    [codes.description, ''],
    [codes.alignment, 'A'.charCodeAt(0)],
    [codes.elementCount, pattern.length],
    [codes.totalLength, sumBy(pattern, Math.abs)],
    ...pattern.flatMap((length): Tag[] => [
      [codes.elementLength, length],
      [codes.elementType, 0],
    ]),
  ];
  return { name, tags };
}

function createLayer(name: string, colorLayer: Layer, plotStyleHandle: string): TableRecord {
  const codes = { plotStyle: 390 };
  const tags: Tag[] = [
    [CODES.colorIndex, COLOR_INDICES[colorLayer]],
    [CODES.trueColor, parseInt(PALETTES.cad.layerColors[colorLayer].slice(1), 16)],
    [CODES.lineType, 'Continuous'],
    [CODES.lineWeight, DEFAULT_LINE_WEIGHT],
    [codes.plotStyle, plotStyleHandle],
  ];
  return { name, tags };
}

function createTextStyle(): TableRecord {
  const codes = { font: 3, fixedHeight: 40, widthFactor: 41 };
  return {
    name: STYLE_NAME,
    tags: [
      [codes.fixedHeight, 0],
      [codes.widthFactor, 1],
      [codes.font, 'arial.ttf'],
    ],
  };
}

function createDimensionStyle({ textSize, displayFormat }: TableSettings): TableRecord {
  const { lengthFormat, precision, dimensionTemplate } = DXF_UNITS[displayFormat.unitSystem];
  const codes = {
    DIMPOST: 3,
    DIMASZ: 41,
    DIMEXO: 42,
    DIMEXE: 44,
    DIMTIH: 73,
    DIMTOH: 74,
    DIMTAD: 77,
    DIMTXT: 140,
    DIMTSZ: 142,
    DIMGAP: 147,
    DIMDEC: 271,
    DIMLUNIT: 277,
    DIMDSEP: 278,
  };
  const tags: Tag[] = [
    [codes.DIMPOST, dimensionTemplate],
    [codes.DIMASZ, DIMENSION_TICK_SIZE * textSize],
    [codes.DIMEXO, DIMENSION_GAP * textSize],
    [codes.DIMEXE, DIMENSION_GAP * textSize],
    [codes.DIMTIH, 0],
    [codes.DIMTOH, 0],
    [codes.DIMTAD, 1],
    [codes.DIMTXT, CAP_HEIGHT * textSize],
    [codes.DIMTSZ, DIMENSION_TICK_SIZE * textSize],
    [codes.DIMGAP, DIMENSION_GAP * textSize],
    [codes.DIMDEC, precision],
    [codes.DIMLUNIT, lengthFormat],
    [codes.DIMDSEP, SEPARATORS[displayFormat.language].decimal.charCodeAt(0)],
  ];
  return { name: STYLE_NAME, tags };
}

function formatTable(
  type: string,
  subclass: string,
  records: TableRecord[],
  handles: HandleSequence,
): string[] {
  const tableHandle = handles.createHandle();
  const isDimensionStyle = type === 'DIMSTYLE';
  const codes = { recordCount: 70, handle: isDimensionStyle ? 105 : CODES.handle };
  const header: Tag[] = [
    [CODES.type, 'TABLE'],
    [CODES.name, type],
    [CODES.handle, tableHandle],
    [CODES.owner, 0],
    [CODES.subclass, 'AcDbSymbolTable'],
    [codes.recordCount, records.length],
  ];
  if (isDimensionStyle) header.push([CODES.subclass, 'AcDbDimStyleTable']);
  const recordTags = records.map(({ name, tags, handle = handles.createHandle() }): Tag[] => [
    [CODES.type, type],
    [codes.handle, handle],
    [CODES.owner, tableHandle],
    [CODES.subclass, 'AcDbSymbolTableRecord'],
    [CODES.subclass, `AcDb${subclass}TableRecord`],
    [CODES.name, name],
    [CODES.flags, 0],
    ...tags,
  ]);
  const footer: Tag[] = [[CODES.type, 'ENDTAB']];
  return [header, ...recordTags, footer].map(formatTags);
}

/** Returns the content of the TABLES section. AutoCAD requires all nine tables, even the empty ones. */
export function formatTables(settings: TableSettings, handles: HandleSequence): string {
  const { bounds, textSize, blocks, plotStyleHandle } = settings;
  const lineTypes = [
    ...['ByBlock', 'ByLayer', 'Continuous'].map((name) => createLineType(name)),
    createLineType(DASHED_LINE_TYPE, [DASH_LENGTH * textSize, -DASH_GAP * textSize]),
  ];
  const layers = [
    createLayer('0', 'walls', plotStyleHandle),
    ...LAYERS.map((layer) => createLayer(getLayerName(layer), layer, plotStyleHandle)),
  ];
  const blockRecords = blocks.map(({ name, recordHandle }) => ({ name, handle: recordHandle, tags: [] }));
  return [
    formatTable('VPORT', 'Viewport', [createViewport(bounds)], handles),
    formatTable('LTYPE', 'Linetype', lineTypes, handles),
    formatTable('LAYER', 'Layer', layers, handles),
    formatTable('STYLE', 'TextStyle', [createTextStyle()], handles),
    formatTable('VIEW', 'View', [], handles),
    formatTable('UCS', 'UCS', [], handles),
    formatTable('APPID', 'RegApp', [{ name: 'ACAD', tags: [] }], handles),
    formatTable('DIMSTYLE', 'DimStyle', [createDimensionStyle(settings)], handles),
    formatTable('BLOCK_RECORD', 'Block', blockRecords, handles),
  ]
    .flat()
    .join('');
}
