import {
  type Floor,
  getBounds,
  getObjectOutline,
  getProjectBounds,
  getSortedFloors,
  isPointInPolygon,
  type Project,
  expandBounds,
} from '@atrio/engine';

import { createFloorPlan } from '../plan/createFloorPlan';
import { getPlanCorners } from '../projections/buildingModel';
import type { Building } from './building';
import { drawPlanTags } from './openingTags';
import {
  drawDimensionChains,
  getAnnotatedCorners,
  getDimensionedBox,
  isArchitecturePiece,
} from './planAnnotations';
import { drawSectionMarks } from './sectionMarks';
import type { DrawingInput, View } from './view';

/** Distance in meters by which an object may pass the building's box and still be on a floor plan. */
const OBJECT_TOLERANCE = 0.1;

/** Returns `project` without the terrain and the garden, which the site plan shows. */
function removeSite({ project, includesFurniture }: DrawingInput, { box, model }: Building): Project {
  const outline = getPlanCorners(expandBounds(box, OBJECT_TOLERANCE), model);
  const objects = project.objects.filter(
    (object) =>
      isArchitecturePiece(object) ||
      (includesFurniture && getObjectOutline(object).every((corner) => isPointInPolygon(corner, outline))),
  );
  return { ...project, terrainFeatures: [], objects };
}

/** Returns the plan of each floor that has an element, from the lowest. All have the same bounds, so they overlay. */
export function createFloorPlanViews(input: DrawingInput, building: Building): View[] {
  const { displayFormat, labels } = input;
  const project = removeSite(input, building);

  const createView = (floor: Floor): View => ({
    title: labels.getFloorName(floor),
    getBounds: (textSize) => getBounds(getAnnotatedCorners(project, building, textSize)),
    *draw(textSize) {
      const tags = drawPlanTags(input, floor.id, textSize);
      yield 0.2;
      const plan = createFloorPlan(project, floor.id, {
        displayFormat,
        textSize,
        dimensionMode: 'none',
        reservedBounds: tags.map((tag) => tag.bounds),
        getRoomName: labels.getRoomName,
      });
      yield 0.8;
      return plan.concat(
        drawDimensionChains(input, floor.id, textSize),
        tags.flatMap((tag) => tag.primitives),
        drawSectionMarks(building.sections, getDimensionedBox(project, building, textSize), textSize),
      );
    },
  });

  return getSortedFloors(project)
    .filter((floor) => getProjectBounds(project, floor.id))
    .map(createView);
}
