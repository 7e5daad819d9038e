import {
  type Bounds,
  type ChangeMark,
  computeRenovationChanges,
  expandBounds,
  getBounds,
  getBoundsCorners,
  getChangeMarks,
  getElementOutline,
  getFloorElements,
  getFloorEntities,
  getOpeningOutline,
  getSortedFloors,
  getWallOpenings,
  groupItems,
  type Layer,
  type Project,
  runSubtask,
  subtractShapes,
  type Task,
  toRegion,
} from '@atrio/engine';

import { drawMark } from '../plan/symbols/changeSymbols';
import { createShape } from '../primitives/annotations';
import { drawHatching } from '../primitives/hatching';
import type { Primitive } from '../primitives/primitive';
import { createChainSides } from './chainSides';
import { type DimensionedFloor, drawDimensionedPlan } from './dimensionedPlan';
import { addLegendBounds, drawLegend, type LegendEntry } from './legend';
import { getChainCorners } from './planAnnotations';
import { selectWorkObjects } from './planContent';
import type { DrawingInput, View, ViewLabels } from './view';
import { createWholeView } from './wholeView';

/** The marks of one plan, and the legend that explains them. */
interface Work {
  legend: LegendEntry[];
  draw(textSize: number): Primitive[];
}

interface RenovationPlans {
  /** The existing plans and the demolition plans. */
  views: View[];
  /** For each floor of the design that changes. */
  newWork: Map<string, Work>;
  /** The fixed elements that change, by their ids in the existing home and in the design. */
  changedIds: ReadonlySet<string>;
}

type LegendKey = keyof ViewLabels['legend'];

const LEGEND_KEYS: Record<ChangeMark['subject'], { removed: LegendKey; added: LegendKey }> = {
  wall: { removed: 'removedWall', added: 'newWall' },
  element: { removed: 'removedElement', added: 'newElement' },
  flooring: { removed: 'removedElement', added: 'newFlooring' },
  wallFinish: { removed: 'removedElement', added: 'newWallFinish' },
};
const ANNOTATION_LAYERS: ReadonlySet<Layer> = new Set(['rooms', 'dimensions', 'annotations', 'demolition']);
/** From a wall's face to beyond the strip of a finish, in meters. */
const DOORWAY_DEPTH = 0.07;
// Lengths are multiples of `textSize`.
const HATCH_SPACING = 0.4;
const PLAN_MARGIN = 2;

/**
 * A wall that goes is cross-hatched, because it covers the wall as it stands.
 * The strip of a finish is hollow, so that it does not read as a part of the wall's thickness.
 * An element has only a dashed outline, because a hatched lamp or doorway would read as masonry.
 */
function drawWorkMark(mark: ChangeMark, textSize: number): Primitive[] {
  const outlines = drawMark(mark, textSize);
  if (mark.subject === 'wallFinish')
    return outlines.map((strip) => ({ ...strip, fill: 'background', lineWeight: 'thin' }));
  if (mark.subject === 'element')
    return outlines
      .filter((part) => part.type === 'polygon')
      .map((outline) => ({ ...outline, isDashed: true }));
  if (mark.isNew || mark.subject !== 'wall') return outlines;
  const hatching = [45, 135].flatMap((angle) =>
    drawHatching(mark.regions, { angle, spacing: HATCH_SPACING * textSize }),
  );
  return [
    ...outlines.map((outline) => ({ ...outline, fill: 'background' as const })),
    ...hatching.map((line) => ({ ...line, layer: 'demolition' as const })),
  ];
}

function openDoorways(project: Project, mark: ChangeMark): ChangeMark {
  if (mark.subject !== 'wallFinish') return mark;
  const gaps = getFloorEntities(project.walls, mark.floorId).flatMap((wall) =>
    getWallOpenings(project, wall.id)
      .filter(({ kind }) => kind === 'door')
      .map((door) => getOpeningOutline(door, { ...wall, thickness: wall.thickness + 2 * DOORWAY_DEPTH })),
  );
  return { ...mark, regions: subtractShapes(mark.regions, gaps) };
}

function createWork({ project, labels }: DrawingInput, marks: ChangeMark[]): Work {
  const keptWall: LegendEntry = {
    text: labels.legend.keptWall,
    drawSymbol: (bounds) => [createShape(getBoundsCorners(bounds), 'layer')],
  };
  const marksByKey = groupItems(
    marks,
    ({ subject, isNew }) => LEGEND_KEYS[subject][isNew ? 'added' : 'removed'],
  );
  const entries = Array.from(marksByKey, ([key, [mark]]): LegendEntry => ({
    text: labels.legend[key],
    drawSymbol: (bounds, textSize) =>
      drawWorkMark({ ...mark, regions: [toRegion(getBoundsCorners(bounds))] }, textSize),
  }));
  return {
    legend: [keptWall, ...entries.reverse()],
    draw: (textSize) => marks.flatMap((mark) => drawWorkMark(openDoorways(project, mark), textSize)),
  };
}

/** Returns a dimensioned plan of the home as it is today, with what goes marked by `marks`. */
function createExistingView(
  input: DrawingInput,
  kind: 'existingPlan' | 'demolitionPlan',
  floorName: string,
  floor: Pick<DimensionedFloor, 'project' | 'floorId' | 'sides'>,
  marks: ChangeMark[],
): View {
  const { project, floorId, sides } = floor;
  const work = createWork(input, marks);
  const corners = [
    ...getFloorElements(project, floorId).flatMap((element) => getElementOutline(project, element)),
    ...marks.flatMap(({ regions }) => regions.flatMap(({ polygon }) => polygon)),
  ];
  const getPlanBounds = (textSize: number): Bounds =>
    expandBounds(
      getBounds(corners.concat(getChainCorners(project, sides, textSize))),
      PLAN_MARGIN * textSize,
    );
  return createWholeView(
    {
      kind,
      title: input.labels.getPlanTitle(kind, floorName),
      getBounds: (textSize) => addLegendBounds(getPlanBounds(textSize), work.legend, textSize),
    },
    function* (textSize) {
      const bounds = getPlanBounds(textSize);
      const plan = yield* drawDimensionedPlan(
        input,
        { ...floor, hasTags: false, overlay: work.draw(textSize) },
        bounds,
        textSize,
      );
      return plan
        .map((part): Primitive => (ANNOTATION_LAYERS.has(part.layer) ? part : { ...part, layer: 'existing' }))
        .concat(drawLegend(bounds, work.legend, textSize));
    },
  );
}

/** Returns the plans of the floors that the active design changes. A project that is no renovation has none. */
export function* createRenovationPlans(input: DrawingInput): Task<RenovationPlans> {
  const changes = computeRenovationChanges(input.project);
  if (!changes) return { views: [], newWork: new Map(), changedIds: new Set() };
  yield 0;
  const marksByFloorId = groupItems(
    getChangeMarks(input.project).filter(({ isLoose }) => !isLoose),
    ({ floorId }) => floorId,
  );
  const { existingProject, designFloorIds, elements } = changes;
  const changedIds = new Set(
    elements
      .filter(({ isLoose }) => !isLoose)
      .flatMap(({ existingId, designId }) => [existingId, designId])
      .filter((id) => id !== undefined),
  );
  const objects = selectWorkObjects(existingProject, changedIds);
  // Notes and kept dimensions describe the design.
  const project = { ...existingProject, objects, terrainFeatures: [], plots: [], notes: [], dimensions: [] };

  const views: View[] = [];
  for (const floor of getSortedFloors(project)) {
    const marks = marksByFloorId.get(designFloorIds.get(floor.id) ?? floor.id);
    const sides = marks ? yield* runSubtask(createChainSides(project, floor.id), 0, 0) : [];
    if (!marks || sides.length === 0) continue;
    const floorName = input.labels.getFloorName(floor);
    const existingFloor = { project, floorId: floor.id, sides };
    const removals = marks.filter(({ isNew }) => !isNew);
    views.push(createExistingView(input, 'existingPlan', floorName, existingFloor, []));
    if (removals.length > 0)
      views.push(createExistingView(input, 'demolitionPlan', floorName, existingFloor, removals));
  }
  const newWork = new Map(
    Array.from(marksByFloorId, ([floorId, marks]) => [
      floorId,
      createWork(
        input,
        marks.filter(({ isNew }) => isNew),
      ),
    ]),
  );
  return { views, newWork, changedIds };
}
