import { flatMapInSteps, type Floor, getBounds, getFloorEntities, type Task } from '@atrio/engine';

import { generateFloorPlan } from '../plan/createFloorPlan';
import type { Building } from './building';
import { drawDimensionedPlan, getPlanOptions, hasInsideDimensions } from './dimensionedPlan';
import { createElectricalViews } from './electricalPlanViews';
import { addLegendBounds, drawLegend } from './legend';
import {
  drawOverallDimensions,
  getAnnotatedCorners,
  getAnnotationExtent,
  getDimensionedBox,
} from './planAnnotations';
import { getDrawnFloors, isCrowded, removeFurniture, removeSite, selectWorkObjects } from './planContent';
import { cutArchitecturePieces } from './planCuts';
import { createRenovationPlans } from './renovationPlans';
import { drawSectionMarks } from './sectionMarks';
import type { DrawingInput, View } from './view';
import { createWholeView } from './wholeView';

function memoizeByTextSize<Value>(computeValue: (textSize: number) => Value): (textSize: number) => Value {
  const values = new Map<number, Value>();
  return (textSize) => {
    const value = values.get(textSize) ?? computeValue(textSize);
    values.set(textSize, value);
    return value;
  };
}

/** Returns the plans of a renovation, the dimensioned and furnished plans, and the electrical plans, from the lowest floor. */
export function* createFloorPlanViews(input: DrawingInput, building: Building): Task<View[]> {
  const { displayFormat, labels, includesFurniture } = input;
  const furnished = removeSite(input.project, building);
  const unfurnished = removeFurniture(furnished);
  yield 0;
  const renovation = yield* createRenovationPlans(input);
  const proposed = { ...furnished, objects: selectWorkObjects(furnished, renovation.changedIds) };

  // Both depend on every floor, so each plan must not compute them again.
  const getPlanBounds = memoizeByTextSize((textSize) =>
    getBounds([
      ...getAnnotatedCorners(furnished, building, textSize),
      ...getAnnotationExtent(furnished, textSize),
    ]),
  );
  const getSectionMarks = memoizeByTextSize((textSize) =>
    drawSectionMarks(building.sections, getDimensionedBox(furnished, building, textSize), textSize),
  );

  function createViews(floor: Floor): View[] {
    const floorId = floor.id;
    const floorName = labels.getFloorName(floor);
    const sides = getFloorEntities(building.chainSides, floorId);
    const isSplit =
      includesFurniture && hasInsideDimensions(sides) && isCrowded(furnished, unfurnished, floorId);
    const newWork = renovation.newWork.get(floorId);
    const withoutFurniture = newWork ? proposed : unfurnished;
    const project = includesFurniture && !isSplit ? furnished : withoutFurniture;
    const legend = newWork?.legend ?? [];

    const dimensionedView = createWholeView(
      {
        kind: 'floorPlan',
        title: labels.getPlanTitle(newWork ? 'proposedPlan' : 'floorPlan', floorName),
        getBounds: (textSize) => addLegendBounds(getPlanBounds(textSize), legend, textSize),
      },
      function* (textSize) {
        const bounds = getPlanBounds(textSize);
        const overlay = [...(newWork?.draw(textSize) ?? []), ...getSectionMarks(textSize)];
        const plan = yield* drawDimensionedPlan(
          input,
          { project, floorId, sides, hasTags: true, overlay },
          bounds,
          textSize,
        );
        return (yield* cutArchitecturePieces(plan, project, floor, building.model)).concat(
          project.walls.length > 0 ? [] : drawOverallDimensions(building, { displayFormat, textSize }),
          drawLegend(bounds, legend, textSize),
        );
      },
    );
    const furnishedView = createWholeView(
      {
        kind: 'furniturePlan',
        title: labels.getPlanTitle('furniturePlan', floorName),
        getBounds: getPlanBounds,
      },
      function* (textSize) {
        const plan = yield* generateFloorPlan(furnished, floorId, {
          ...getPlanOptions(input, textSize),
          annotationMode: 'complete',
        });
        return (yield* cutArchitecturePieces(plan, furnished, floor, building.model)).concat(
          getSectionMarks(textSize),
        );
      },
    );
    return isSplit ? [dimensionedView, furnishedView] : [dimensionedView];
  }

  const floors = getDrawnFloors(includesFurniture ? furnished : unfurnished);
  return renovation.views.concat(
    yield* flatMapInSteps(floors, createViews),
    createElectricalViews(input, furnished, floors, building),
  );
}
