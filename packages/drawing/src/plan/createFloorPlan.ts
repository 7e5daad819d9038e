import {
  type Bounds,
  getFloorGeometry,
  groupItems,
  isPointInAnyRegion,
  type Project,
  runTask,
  type Task,
} from '@atrio/engine';

import type { Primitive, TextPrimitive } from '../primitives/primitive';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { LabelLayout } from './labelLayout';
import { internSymbolOptions, type PlanOptions } from './planOptions';
import { drawRoomLabel } from './roomLabels';
import { drawElevators } from './symbols/elevatorSymbols';
import {
  drawFloorCoverings,
  drawPlinths,
  drawRaisedObjects,
  getCoveringBounds,
  getFurnitureBounds,
} from './symbols/objectSymbols';
import { drawOpenings, getDoorBounds } from './symbols/openingSymbols';
import { drawRamps } from './symbols/rampSymbols';
import { drawRoofPlan, drawRoofs } from './symbols/roofSymbols';
import { drawStairs } from './symbols/stairSymbols';
import { drawTerrain } from './symbols/terrainSymbols';
import {
  drawEnclosedDimensions,
  drawOuterDimensions,
  getFacadeDimensions,
  isTextOnWall,
} from './wallDimensions';
import { drawFlooring, drawWalls } from './wallPrimitives';

const PROGRESS = { objects: 0.15, walls: 0.3, symbols: 0.4, roomLabels: 0.9 };

function getElementBounds(symbols: Primitive[]): Bounds[] {
  const groups = [...groupItems(symbols, (symbol) => symbol.elementId).values()];
  return groups.flatMap((group) => getPrimitiveBounds(group) ?? []);
}

/** Returns the plan of a floor in painting order. A label that would collide with an earlier one is omitted. */
export function* generateFloorPlan(
  project: Project,
  floorId: string,
  options: PlanOptions,
): Task<Primitive[]> {
  const objects = drawRaisedObjects(project, floorId, options);
  yield PROGRESS.objects;
  const walls = drawWalls(project, floorId);
  yield PROGRESS.walls;
  const ramps = drawRamps(project, floorId, options);
  const stairsAndElevators = drawStairs(project, floorId, options).concat(drawElevators(project, floorId));
  const roofPlan = options.showsRoofPlan ? drawRoofPlan(project, floorId, options) : [];
  const isUnderRoof = roofPlan.length > 0;
  const symbols = drawTerrain(project, floorId, options).concat(
    drawPlinths(project, floorId, options),
    drawFlooring(project, floorId),
    drawFloorCoverings(project, floorId, options),
    ramps,
    objects,
    stairsAndElevators,
    isUnderRoof ? [] : drawRoofs(project, floorId),
    walls,
    drawOpenings(project, floorId),
    roofPlan,
  );
  const layout = new LabelLayout(
    getFurnitureBounds(project, floorId).concat(
      getDoorBounds(project, floorId),
      getElementBounds(ramps.concat(stairsAndElevators)),
    ),
    getCoveringBounds(project, floorId),
  );
  options.reservedBounds?.forEach((bounds) => layout.reserveBounds(bounds));
  yield PROGRESS.symbols;

  const { rooms, footprint } = getFloorGeometry(project, floorId);
  const labelOptions = internSymbolOptions(options);
  const hasDimensions = options.dimensionMode === 'walls' && !isUnderRoof;
  const facadeDimensions = hasDimensions ? getFacadeDimensions(project, floorId, labelOptions) : [];
  const labels: Primitive[] = drawOuterDimensions(facadeDimensions, layout);
  for (const [index, geometry] of (isUnderRoof ? [] : rooms).entries()) {
    labels.push(...drawRoomLabel(geometry, options.getRoomName(geometry.room), layout, labelOptions));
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
      hasDimensions ? drawEnclosedDimensions(project, floorId, facadeDimensions, layout, options) : [],
    );
}

export function createFloorPlan(project: Project, floorId: string, options: PlanOptions): Primitive[] {
  return runTask(generateFloorPlan(project, floorId, options));
}
