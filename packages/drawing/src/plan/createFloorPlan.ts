import { getFloorGeometry, type Project } from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import { LabelLayout } from './labelLayout';
import type { PlanOptions } from './planOptions';
import { drawRoomLabel } from './roomLabels';
import { drawElevators } from './symbols/elevatorSymbols';
import { drawFloorCoverings, drawRaisedObjects } from './symbols/objectSymbols';
import { drawOpenings } from './symbols/openingSymbols';
import { drawRamps } from './symbols/rampSymbols';
import { drawRoofPlan, drawRoofs } from './symbols/roofSymbols';
import { drawStairs } from './symbols/stairSymbols';
import { drawTerrain } from './symbols/terrainSymbols';
import { drawOuterWallDimensions, drawPartitionDimensions } from './wallDimensions';
import { drawFlooring, drawWalls } from './wallPrimitives';

/** Returns the plan of a floor in painting order. A label that would collide with an earlier one is omitted. */
export function createFloorPlan(project: Project, floorId: string, options: PlanOptions): Primitive[] {
  const contents = [
    drawRamps(project, floorId, options),
    drawRaisedObjects(project, floorId, options),
    drawStairs(project, floorId, options),
    drawElevators(project, floorId),
  ];
  const openings = drawOpenings(project, floorId);
  const roofPlan = options.showsRoofPlan ? drawRoofPlan(project, floorId, options) : [];
  const symbols = drawTerrain(project, floorId, options).concat(
    drawFlooring(project, floorId),
    drawFloorCoverings(project, floorId, options),
    ...contents,
    drawWalls(project, floorId),
    openings,
    roofPlan.length > 0 ? roofPlan : drawRoofs(project, floorId),
  );

  const layout = new LabelLayout([...contents, openings]);
  options.reservedBounds?.forEach((bounds) => layout.reserveBounds(bounds));
  const hasWallDimensions = options.dimensionMode === 'walls' && roofPlan.length === 0;
  const labeledRooms = roofPlan.length > 0 ? [] : getFloorGeometry(project, floorId).rooms;
  return [
    ...symbols.filter((symbol) => symbol.type !== 'text'),
    ...(hasWallDimensions ? drawOuterWallDimensions(project, floorId, layout, options) : []),
    ...labeledRooms.flatMap((room) => drawRoomLabel(room, layout, options)),
    ...symbols.filter((symbol) => symbol.type === 'text' && layout.reserveText(symbol)),
    ...(hasWallDimensions ? drawPartitionDimensions(project, floorId, layout, options) : []),
  ];
}
