import {
  type Bounds,
  ELEMENT_KINDS,
  getFloorGeometry,
  isPointInAnyRegion,
  type Project,
  runTask,
  type Task,
} from '@atrio/engine';

import type { Primitive, TextPrimitive } from '../primitives/primitive';
import { drawAnnotations } from './annotationSymbols';
import { drawCurveLabels } from './curveLabels';
import { ELEMENT_SYMBOLS, PAINT_LEVELS, type SymbolSet } from './elementSymbols';
import { LabelLayout } from './labelLayout';
import { internSymbolOptions, type PlanOptions } from './planOptions';
import { drawRoomLabel } from './roomLabels';
import { drawChanges } from './symbols/changeSymbols';
import { getCoveringBounds } from './symbols/objectSymbols';
import {
  drawEnclosedDimensions,
  drawOuterDimensions,
  getFacadeDimensions,
  isTextOnWall,
} from './wallDimensions';

const PROGRESS = { symbols: 0.4, roomLabels: 0.9 };

/** Returns the plan of a floor in painting order. A label that would collide with an earlier one is omitted. */
export function* generateFloorPlan(
  project: Project,
  floorId: string,
  options: PlanOptions,
): Task<Primitive[]> {
  const symbolSets: SymbolSet[] = [];
  let obstacles: Bounds[] = [];
  for (const [index, kind] of ELEMENT_KINDS.entries()) {
    const { drawSymbols, getLabelObstacles } = ELEMENT_SYMBOLS[kind];
    const symbolSet = drawSymbols(project, floorId, options);
    symbolSets.push(symbolSet);
    obstacles = obstacles.concat(getLabelObstacles?.(project, floorId, Object.values(symbolSet)) ?? []);
    yield (PROGRESS.symbols * index) / ELEMENT_KINDS.length;
  }
  if (options.showsChanges) symbolSets.push(drawChanges(project, floorId, options));
  let symbols: Primitive[] = [];
  for (const level of PAINT_LEVELS)
    symbols = symbols.concat(...symbolSets.map((symbolSet) => symbolSet[level] ?? []));
  const isUnderRoof = options.showsRoofPlan && symbolSets.some(({ roofs = [] }) => roofs.length > 0);

  const annotations = options.annotationMode ? drawAnnotations(project, floorId, options) : [];
  obstacles = obstacles.concat(
    annotations.flatMap(({ lineBounds }) => lineBounds),
    options.avoidedBounds ?? [],
  );
  const layout = new LabelLayout(obstacles, getCoveringBounds(project, floorId));
  annotations.forEach(({ textBounds }) => layout.reserveBounds(textBounds));
  options.reservedBounds?.forEach((bounds) => layout.reserveBounds(bounds));
  yield PROGRESS.symbols;

  const { rooms, footprint } = getFloorGeometry(project, floorId);
  const labelOptions = internSymbolOptions(options);
  const hasDimensions = options.dimensionMode === 'walls' && !isUnderRoof;
  const facadeDimensions = hasDimensions ? getFacadeDimensions(project, floorId, labelOptions) : [];
  const labels: Primitive[] = drawOuterDimensions(facadeDimensions, layout);
  for (const [index, geometry] of (isUnderRoof ? [] : rooms).entries()) {
    const name = options.getRoomName(geometry.room);
    labels.push(
      ...drawRoomLabel(geometry, name, layout, labelOptions, options.getRoomDetail?.(geometry.room)),
    );
    yield PROGRESS.symbols + ((PROGRESS.roomLabels - PROGRESS.symbols) * (index + 1)) / rooms.length;
  }
  const isObstructed = (text: TextPrimitive): boolean =>
    (text.layer === 'terrain' && isPointInAnyRegion(text.position, footprint)) ||
    (text.layer === 'stairs' && isTextOnWall(project, floorId, text));
  return symbols
    .filter((symbol): boolean => symbol.type !== 'text')
    .concat(
      labels,
      symbols.filter(
        (symbol) => symbol.type === 'text' && !isObstructed(symbol) && layout.reserveText(symbol),
      ),
      hasDimensions ? drawCurveLabels(project, floorId, layout, options) : [],
      hasDimensions ? drawEnclosedDimensions(project, floorId, facadeDimensions, layout, options) : [],
      annotations.flatMap(({ primitives }) => primitives),
    );
}

export function createFloorPlan(project: Project, floorId: string, options: PlanOptions): Primitive[] {
  return runTask(generateFloorPlan(project, floorId, options));
}
