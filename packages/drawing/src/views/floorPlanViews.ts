import {
  expandBounds,
  type Floor,
  getBounds,
  getFloorElements,
  getGroundFloor,
  getObjectOutline,
  getSortedFloors,
  isArchitecturePiece,
  isPointInPolygon,
  type PlacedObject,
  type Project,
  isAboveRooms,
} from '@atrio/engine';

import { drawAnnotations } from '../plan/annotationSymbols';
import { generateFloorPlan } from '../plan/createFloorPlan';
import { getPlanCorners } from '../projections/buildingModel';
import type { Building } from './building';
import { drawPlanTags } from './openingTags';
import {
  drawDimensionChains,
  drawOverallDimensions,
  getAnnotatedCorners,
  getAnnotationExtent,
  getDimensionedBox,
} from './planAnnotations';
import { cutArchitecturePieces } from './planCuts';
import { drawSectionMarks } from './sectionMarks';
import type { DrawingInput, View } from './view';

/** Distance in meters by which an object may pass the building's box and still be on a floor plan. */
const OBJECT_TOLERANCE = 0.1;

/** Returns `project` without what only the site plan shows: the terrain, the garden and objects on the roof. */
function removeSite({ project, includesFurniture }: DrawingInput, { box, model }: Building): Project {
  const outline = getPlanCorners(expandBounds(box, OBJECT_TOLERANCE), model);
  const isInBuilding = (object: PlacedObject): boolean =>
    getObjectOutline(object).every((corner) => isPointInPolygon(corner, outline));
  const objects = project.objects
    .filter((object) => !isAboveRooms(project, object))
    .filter((object) => isArchitecturePiece(object) || (includesFurniture && isInBuilding(object)));
  return {
    ...project,
    terrainFeatures: [],
    plots: [],
    kitchenRuns: includesFurniture ? project.kitchenRuns : [],
    objects,
  };
}

/** Below the ground floor, objects and elevator stops alone are surroundings, which the site plan shows. */
function hasFloorPlan(project: Project, floor: Floor): boolean {
  const elements = getFloorElements(project, floor.id);
  return floor.index < getGroundFloor(project).index
    ? elements.some(({ kind }) => kind !== 'object' && kind !== 'elevator')
    : elements.length > 0;
}

/** Returns the floor plans, from the lowest. All have the same bounds, so they overlay. */
export function createFloorPlanViews(input: DrawingInput, building: Building): View[] {
  const { displayFormat, labels } = input;
  const project = removeSite(input, building);

  const createView = (floor: Floor): View => ({
    title: labels.getPlanTitle(labels.getFloorName(floor)),
    getBounds: (textSize) =>
      getBounds([
        ...getAnnotatedCorners(project, building, textSize),
        ...getAnnotationExtent(project, textSize),
      ]),
    drawDimensions: (textSize) => [
      ...(project.walls.length > 0
        ? drawDimensionChains(project, floor.id, building, { displayFormat, textSize })
        : drawOverallDimensions(building, { displayFormat, textSize })),
      ...drawAnnotations(input.project, floor.id, { displayFormat, textSize })
        .flatMap(({ primitives }) => primitives)
        .filter((primitive) => primitive.type === 'dimension'),
    ],
    *draw(textSize) {
      const tags = drawPlanTags(input, floor.id, textSize);
      yield 0;
      const plan = yield* generateFloorPlan(project, floor.id, {
        displayFormat,
        textSize,
        dimensionMode: 'none',
        annotationMode: 'complete',
        reservedBounds: tags.map((tag) => tag.bounds),
        getRoomName: labels.getRoomName,
      });
      yield 1;
      const symbols = plan.filter(({ type }) => type !== 'dimension');
      return (yield* cutArchitecturePieces(symbols, project, floor, building.model)).concat(
        tags.flatMap((tag) => tag.primitives),
        drawSectionMarks(building.sections, getDimensionedBox(project, building, textSize), textSize),
      );
    },
  });

  return getSortedFloors(project)
    .filter((floor) => hasFloorPlan(project, floor))
    .map(createView);
}
