import {
  type Bounds,
  expandBounds,
  type Floor,
  getBounds,
  getBoundsCorners,
  getElevatorGeometry,
  getElevatorOutline,
  getFloorEnclosures,
  getFloorEntities,
  getFloorExtent,
  getFloorGeometry,
  getGroundFloor,
  getRoofGeometry,
  getSortedFloors,
  getTerrainContours,
  isAboveRooms,
  isArchitecturePiece,
  isPointInAnyRegion,
  type Point,
  type Project,
  type Region,
  type Shape,
  subtractShapes,
  type Task,
  unionShapes,
} from '@atrio/engine';

import { LabelLayout } from '../plan/labelLayout';
import type { SymbolOptions } from '../plan/planOptions';
import { drawObjects } from '../plan/symbols/objectSymbols';
import { drawPlots } from '../plan/symbols/plotSymbols';
import { drawRamps } from '../plan/symbols/rampSymbols';
import { drawRoofPlan } from '../plan/symbols/roofSymbols';
import { drawStairs } from '../plan/symbols/stairSymbols';
import { drawTerrain } from '../plan/symbols/terrainSymbols';
import type { DimensionPrimitive, PolygonPrimitive, Primitive } from '../primitives/primitive';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import type { Building } from './building';
import { drawOverallDimensions, getAnnotatedCorners, getDimensionedBox } from './planAnnotations';
import { drawPlotCaptions, drawPlotDimensions, getPlotAnnotationExtent } from './plotAnnotations';
import { drawSectionMarks } from './sectionMarks';
import type { DrawingInput, View } from './view';

/** Space for the labels at the edge of the site, as a multiple of `textSize`. */
const LABEL_MARGIN = 3;

/** Returns the parts of a floor that are visible from above, without its roofs. `cover` is what lies above the floor. */
function drawUncoveredParts(
  input: DrawingInput,
  floor: Floor,
  cover: Region[],
  options: SymbolOptions,
): Primitive[] {
  const isUncovered = (point: Point): boolean => !isPointInAnyRegion(point, cover);
  const { stairs, ramps, elevators, objects } = input.project;
  const project: Project = {
    ...input.project,
    stairs: getFloorEntities(stairs, floor.id).filter(({ x, y }) => isUncovered([x, y])),
    ramps: getFloorEntities(ramps, floor.id).filter(({ path }) => path.some(isUncovered)),
    objects: getFloorEntities(objects, floor.id).filter(
      (object) =>
        (input.includesFurniture || isArchitecturePiece(object)) && isUncovered([object.x, object.y]),
    ),
  };
  const drawShapes = (shapes: Shape[], style: Pick<PolygonPrimitive, 'layer' | 'lineWeight'>): Primitive[] =>
    subtractShapes(shapes, cover).map(({ polygon, holes }) => ({
      type: 'polygon',
      points: polygon,
      holes,
      fill: 'background',
      ...style,
    }));

  const { footprint, wallRegions } = getFloorGeometry(input.project, floor.id);
  const shaftTops = elevators
    .filter((elevator) => getElevatorGeometry(input.project, elevator).servedFloors.at(-1)?.id === floor.id)
    .map(getElevatorOutline);
  const attachedRooms = getFloorEnclosures(input.project, floor.id).unenclosedRooms;
  return drawShapes(footprint, { layer: 'walls' }).concat(
    drawShapes(attachedRooms, { layer: 'railings', lineWeight: 'medium' }),
    drawRamps(project, floor.id, options),
    drawStairs(project, floor.id, options),
    drawShapes(wallRegions, { layer: 'walls', lineWeight: 'medium' }),
    drawShapes(shaftTops, { layer: 'elevators', lineWeight: 'medium' }),
    drawObjects(project, floor.id, options),
  );
}

/** Returns the objects within `cover` that stand on the roofs, as chimneys do, or rise through them, as towers do. */
function drawRooftopPieces(
  project: Project,
  { model }: Building,
  cover: Region[],
  options: SymbolOptions,
): Primitive[] {
  const topElevations = new Map<string, number>();
  let eaveElevation = -Infinity;
  for (const { solid, box } of model.solids) {
    if (solid.layer === 'roofs') eaveElevation = Math.max(eaveElevation, box.minElevation);
    topElevations.set(
      solid.elementId,
      Math.max(box.maxElevation, topElevations.get(solid.elementId) ?? -Infinity),
    );
  }
  const objects = project.objects.filter(
    (object) =>
      isPointInAnyRegion([object.x, object.y], cover) &&
      (isAboveRooms(project, object) || (topElevations.get(object.id) ?? -Infinity) > eaveElevation),
  );
  return getSortedFloors(project).flatMap((floor) => drawObjects({ ...project, objects }, floor.id, options));
}

/** Returns the terrain without the dashed outlines of slopes and mounds, which would read as plot boundaries. */
function drawGround(project: Project, options: SymbolOptions): Primitive[] {
  return drawTerrain(project, getGroundFloor(project).id, options).filter(
    (primitive) => !(primitive.type === 'polygon' && primitive.isDashed),
  );
}

function drawSiteDimensions(
  project: Project,
  building: Building | null,
  options: SymbolOptions,
): DimensionPrimitive[] {
  return drawPlotDimensions(project, options).concat(
    building ? drawOverallDimensions(building, options) : [],
  );
}

function* drawSitePlan(input: DrawingInput, building: Building | null, textSize: number): Task<Primitive[]> {
  const { project, displayFormat } = input;
  const options = { displayFormat, textSize };
  const dimensions = drawSiteDimensions(project, building, options);
  const captions = drawPlotCaptions(input, textSize);
  const sectionMarks = building
    ? drawSectionMarks(building.sections, getDimensionedBox(project, building, textSize), textSize)
    : [];
  const layout = new LabelLayout();
  sectionMarks
    .concat(dimensions, captions)
    .flatMap((annotation) => getPrimitiveBounds([annotation]) ?? [])
    .forEach((bounds) => layout.reserveBounds(bounds));
  const isPlaced = (primitive: Primitive): boolean =>
    primitive.type !== 'text' || layout.reserveText(primitive);

  // Floors are visited from the top, so that a label is omitted where something higher covers it.
  const floors = [...getSortedFloors(project)].reverse();
  const roofCover: Region[] = [];
  let cover: Region[] = [];
  let primitives: Primitive[] = [];
  for (const [index, floor] of floors.entries()) {
    const roofRegions = getFloorEntities(project.roofs, floor.id).flatMap(
      (roof) => getRoofGeometry(project, roof).regions,
    );
    const parts = drawUncoveredParts(input, floor, cover.concat(roofRegions), options);
    primitives = parts
      .concat(drawRoofPlan(project, floor.id, options))
      .filter(isPlaced)
      .concat(primitives);
    const floorCover = roofRegions.concat(getFloorExtent(project, floor.id));
    floorCover.forEach(({ polygon }) => layout.reserveBounds(getBounds(polygon)));
    roofCover.push(...roofRegions);
    cover = unionShapes(cover.concat(floorCover));
    yield (index + 1) / (floors.length + 1);
  }
  const terrain = drawGround(project, options).filter(isPlaced);
  const plots = drawPlots(project, getGroundFloor(project).id, options);
  const rooftopPieces = building ? drawRooftopPieces(project, building, roofCover, options) : [];
  return terrain.concat(plots, primitives, rooftopPieces, sectionMarks, captions);
}

/** Returns the view from above of the roofs, the terrain and the garden, whose elements lie within `projectBounds`. */
export function createSitePlanView(
  input: DrawingInput,
  building: Building | null,
  projectBounds: Bounds,
): View {
  const { project, displayFormat, labels } = input;
  const contourPoints = getTerrainContours(project, displayFormat.unitSystem).flatMap(({ points }) => points);
  const siteBounds = getBounds(contourPoints.concat(getBoundsCorners(projectBounds)));
  return {
    kind: 'sitePlan',
    title: labels.sitePlan,
    getBounds: (textSize) =>
      getBounds([
        ...getBoundsCorners(expandBounds(siteBounds, LABEL_MARGIN * textSize)),
        ...getPlotAnnotationExtent(project, textSize),
        ...(building ? getAnnotatedCorners(project, building, textSize) : []),
      ]),
    *drawDimensions(textSize) {
      yield 0;
      return drawSiteDimensions(project, building, { displayFormat, textSize });
    },
    draw: (textSize) => drawSitePlan(input, building, textSize),
  };
}
