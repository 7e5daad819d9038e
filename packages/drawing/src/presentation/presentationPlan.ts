import {
  type Bounds,
  clampValue,
  type DisplayFormat,
  type Floor,
  formatArea,
  getBoundsCenter,
  getProjectBounds,
  groupItems,
  mergeBounds,
  type Point,
  type Project,
  type Room,
  type Task,
} from '@atrio/engine';

import type { Palette } from '../palettes/palettes';
import { generateFloorPlan } from '../plan/createFloorPlan';
import type { PlanOptions } from '../plan/planOptions';
import { drawHeadroomLines } from '../plan/symbols/headroomSymbols';
import { createLine, createParagraph, LINE_HEIGHT, wrapLines } from '../primitives/annotations';
import { getTextBounds } from '../primitives/measureText';
import type { Primitive, TextPrimitive } from '../primitives/primitive';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { drawNorthArrow } from '../sheets/northArrow';
import type { PageSize } from '../sheets/paper';
import { drawScaleBar } from '../sheets/scaleBar';
import { joinTitles, type SheetLabels } from '../sheets/sheet';
import { transformPrimitive } from '../views/transformPrimitive';
import { fitText } from './fitText';
import { EXCLUDED_AREA_NAMES, measureHomeAreas } from './homeAreas';
import type { FigureName } from './keyFigures';
import { type PlanStyle, STYLE_PALETTES } from './planStyles';
import { getPresentedRooms } from './presentedFloors';
import { colorFurniture, isOverhead, isRiserText, selectPresentedElements } from './presentedSymbols';

export interface PresentationInput {
  project: Project;
  displayFormat: DisplayFormat;
  labels: Pick<SheetLabels, 'projectTitle' | 'getFloorName' | 'getRoomName' | 'titleBlock'> & {
    /** Returns the width and the length of `room`. */
    getRoomSize(room: Room): string;
    getFigureLabel(name: FigureName, value: number): string;
    totalArea: string;
    excludedAreas: string;
    sizeNote: string;
  };
}

interface PresentationOptions {
  floor: Floor;
  style: PlanStyle;
  includesFurniture: boolean;
  /** The floor's name, the project and the total area. */
  hasHeading: boolean;
}

/** The plan of a floor for a listing, on a page that is cut to its shape. Lengths are nominal millimeters, with y up. */
export interface PresentationPlan {
  page: PageSize;
  style: PlanStyle;
  palette: Palette;
  millimetersPerMeter: number;
  primitives: Primitive[];
  /** The area of each room's texts. */
  labelBounds: Bounds[];
}

const MAX_PLAN_SIZE = 190;
const MIN_PAGE_WIDTH = 160;
const MARGIN = 14;
const HEADING_HEIGHT = 17;
const PLAN_GAP = 11;
const SYMBOL_ROW_HEIGHT = 10;
/** A room's label is `meters` high, within the limits in millimeters. */
const LABEL_SIZE = { meters: 0.24, min: 2.6, max: 4 };
const NOTE_SIZE = 2.4;
const MAX_NOTED_ROOM_COUNT = 20;
/** In meters. It keeps a single object, or an empty floor, at a plausible scale. */
const MIN_PLAN_EXTENT = 4;
const EMPTY_BOUNDS = { minX: 0, minY: 0, maxX: 0, maxY: 0 };

function getPlanScale({ minX, minY, maxX, maxY }: Bounds): number {
  return MAX_PLAN_SIZE / Math.max(maxX - minX, maxY - minY, MIN_PLAN_EXTENT);
}

function getRoomTexts(primitives: Primitive[]): Map<string | undefined, TextPrimitive[]> {
  const texts = primitives.filter((primitive) => primitive.type === 'text');
  return groupItems(
    texts.filter(({ layer }) => layer === 'rooms'),
    ({ elementId }) => elementId,
  );
}

function* drawSymbols(
  { project, displayFormat, labels }: PresentationInput,
  { floor, includesFurniture }: PresentationOptions,
): Task<Primitive[]> {
  const home = selectPresentedElements(project, floor.id, includesFurniture);
  const scale = getPlanScale(getProjectBounds(home, floor.id) ?? EMPTY_BOUNDS);
  const planOptions: PlanOptions = {
    displayFormat,
    textSize: clampValue(LABEL_SIZE.meters, LABEL_SIZE.min / scale, LABEL_SIZE.max / scale),
    dimensionMode: 'none',
    getRoomName: labels.getRoomName,
    getRoomDetail: labels.getRoomSize,
  };
  return (yield* generateFloorPlan(home, floor.id, planOptions))
    .filter((symbol) => !isOverhead(symbol) && !isRiserText(symbol))
    .map((symbol) => colorFurniture(home, symbol))
    .concat(drawHeadroomLines(home, floor.id, planOptions).filter(isOverhead));
}

function formatExcludedAreas({ project, displayFormat, labels }: PresentationInput, rooms: Room[]): string {
  const areas = measureHomeAreas(project, rooms);
  const texts = EXCLUDED_AREA_NAMES.filter((name) => areas[name] > 0).map(
    (name) => `${labels.getFigureLabel(name, areas[name])} (${formatArea(areas[name], displayFormat)})`,
  );
  return texts.length > 0 ? `${labels.excludedAreas} ${joinTitles(texts)}` : '';
}

/** Returns the sizes of the rooms that are too small to hold theirs, and how the area and the rooms are measured. */
function getNotes(input: PresentationInput, floor: Floor, symbols: Primitive[]): string[] {
  const { project, labels } = input;
  const roomTexts = getRoomTexts(symbols);
  const rooms = getPresentedRooms(project, floor.id);
  const hasFullLabel = ({ id }: Room): boolean =>
    new Set(roomTexts.get(id)?.map(({ emphasis }) => emphasis)).size > 1;
  const sizes = rooms
    .filter((room) => !hasFullLabel(room))
    .slice(0, MAX_NOTED_ROOM_COUNT)
    .map((room) => `${labels.getRoomName(room)} ${labels.getRoomSize(room)}`);
  const notes = [joinTitles(sizes), formatExcludedAreas(input, rooms), labels.sizeNote];
  return rooms.length > 0 ? notes.filter(Boolean) : [];
}

/** Draws the name of `floor`, the project and the floor's living area along the upper edge of `frame`. */
export function drawFloorHeading(
  { project, displayFormat, labels }: PresentationInput,
  floor: Floor,
  { minX, maxX, maxY }: Bounds,
): Primitive[] {
  const [titleY, subtitleY, ruleY] = [maxY - 3, maxY - 11, maxY - HEADING_HEIGHT];
  const [titleWidth, areaWidth] = [0.7 * (maxX - minX), 0.28 * (maxX - minX)];
  const subtitle = joinTitles([labels.projectTitle, project.drawingSettings?.address ?? ''].filter(Boolean));
  const area = measureHomeAreas(project, getPresentedRooms(project, floor.id)).livingArea;
  const areaTexts = [
    fitText(formatArea(area, displayFormat), [maxX, titleY], 7, areaWidth, {
      alignment: 'right',
      emphasis: 'strong',
    }),
    fitText(labels.totalArea, [maxX, subtitleY], 3.4, areaWidth, { alignment: 'right', emphasis: 'muted' }),
  ];
  return [
    fitText(labels.getFloorName(floor), [minX, titleY], 7, titleWidth, { emphasis: 'strong' }),
    fitText(subtitle, [minX, subtitleY], 3.4, titleWidth, { emphasis: 'muted' }),
    ...(area > 0 ? areaTexts : []),
    {
      ...createLine(
        [minX, maxX].map((x) => [x, ruleY]),
        'hairline',
      ),
      layer: 'hatching',
    },
  ];
}

export function* createPresentationPlan(
  input: PresentationInput,
  options: PresentationOptions,
): Task<PresentationPlan> {
  const { project, displayFormat, labels } = input;
  const { floor, style, hasHeading } = options;
  const symbols = yield* drawSymbols(input, options);
  const bounds = getPrimitiveBounds(symbols) ?? EMPTY_BOUNDS;
  const millimetersPerMeter = getPlanScale(bounds);
  yield 1;

  // From the bottom: the notes, the scale bar and the north arrow, the plan, the heading.
  const width = Math.max((bounds.maxX - bounds.minX) * millimetersPerMeter + 2 * MARGIN, MIN_PAGE_WIDTH);
  const noteLines = getNotes(input, floor, symbols).flatMap((note) =>
    wrapLines(note, NOTE_SIZE, width - 2 * MARGIN),
  );
  const firstNoteY = MARGIN + (noteLines.length - 1) * NOTE_SIZE * LINE_HEIGHT;
  const symbolRowY = firstNoteY + 2 * NOTE_SIZE;
  const planY = symbolRowY + SYMBOL_ROW_HEIGHT + PLAN_GAP / 2;
  const planHeight = (bounds.maxY - bounds.minY) * millimetersPerMeter;
  const height = planY + planHeight + (hasHeading ? PLAN_GAP + HEADING_HEIGHT : 0) + MARGIN;
  const frame = { minX: MARGIN, minY: MARGIN, maxX: width - MARGIN, maxY: height - MARGIN };

  const translation: Point = [
    width / 2 - getBoundsCenter(bounds)[0] * millimetersPerMeter,
    planY - bounds.minY * millimetersPerMeter,
  ];
  const placedSymbols = symbols.map((symbol) => transformPrimitive(symbol, millimetersPerMeter, translation));
  return {
    page: { width, height },
    style,
    palette: STYLE_PALETTES[style],
    millimetersPerMeter,
    primitives: placedSymbols.concat(
      hasHeading ? drawFloorHeading(input, floor, frame) : [],
      drawScaleBar({ millimetersPerMeter }, [MARGIN, symbolRowY], displayFormat),
      drawNorthArrow(
        [frame.maxX - SYMBOL_ROW_HEIGHT / 2, symbolRowY + SYMBOL_ROW_HEIGHT / 2],
        project.northAngle,
        labels.titleBlock.north,
      ),
      createParagraph(noteLines, [MARGIN, firstNoteY], NOTE_SIZE, { alignment: 'left', emphasis: 'muted' }),
    ),
    labelBounds: [...getRoomTexts(placedSymbols).values()].map((texts) =>
      mergeBounds(texts.map(getTextBounds)),
    ),
  };
}
