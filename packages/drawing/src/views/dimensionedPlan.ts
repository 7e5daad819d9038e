import {
  type Bounds,
  findRoomAt,
  flatMapInSteps,
  formatStepLength,
  getBounds,
  getBoundsCorners,
  getDistance,
  getElevatorOutline,
  getFloorGeometry,
  getStairGeometry,
  getStairOutline,
  isElementOnFloor,
  type Project,
  runSubtask,
  type Stair,
  type Task,
} from '@atrio/engine';

import { drawCallout, drawCornerAngle, drawCurveRadius } from '../dimensions/callouts';
import { drawInsideChains } from '../dimensions/drawInsideChains';
import { FigureLayout, getTextOutline, OBSTACLE_COSTS } from '../dimensions/figureLayout';
import { createInsideDimensions, type InsideDimensions } from '../dimensions/insideDimensions';
import { addDimensionLines, placeFigures } from '../dimensions/placeFigures';
import { drawAnnotations, getLineBounds } from '../plan/annotationSymbols';
import { generateFloorPlan } from '../plan/createFloorPlan';
import type { PlanOptions } from '../plan/planOptions';
import { getFurnitureBounds } from '../plan/symbols/objectSymbols';
import { getDoorBounds } from '../plan/symbols/openingSymbols';
import { getFloorFill } from '../plan/wallPrimitives';
import { getDimensionText } from '../primitives/expandDimension';
import type { DimensionPrimitive, Fill, Primitive, TextPrimitive } from '../primitives/primitive';
import type { ChainSide } from './chainSides';
import { drawPlanTags } from './openingTags';
import { drawExteriorChains } from './planAnnotations';
import type { DrawingInput } from './view';

export interface DimensionedFloor {
  /** What the plan shows, which is a part of the input's project or of its existing state. */
  project: Project;
  floorId: string;
  sides: ChainSide[];
  /** The tags refer to the schedule, which lists the openings of the input's project. */
  hasTags: boolean;
  /** Painted over the symbols and beneath the texts. */
  overlay: Primitive[];
}

/** In meters. A longer floor prints at a scale at which figures are larger than its rooms. */
const MAX_DETAILED_FLOOR_LENGTH = 50;
const NO_INSIDE_DIMENSIONS: InsideDimensions = { chains: [], angles: [], radii: [], stairs: [] };

export function hasInsideDimensions(sides: ChainSide[]): boolean {
  return (
    sides.length > 0 && sides.every(({ baseline }) => getDistance(...baseline) <= MAX_DETAILED_FLOOR_LENGTH)
  );
}

export function getPlanOptions({ displayFormat, labels }: DrawingInput, textSize: number): PlanOptions {
  return { displayFormat, textSize, dimensionMode: 'none', getRoomName: labels.getRoomName };
}

/** Returns a layout that holds the walls of a floor, and the symbols that figures avoid where they can. */
export function* createFloorLayout(project: Project, floorId: string, limits: Bounds): Task<FigureLayout> {
  const layout = new FigureLayout(limits);
  for (const { outline } of getFloorGeometry(project, floorId).walls) {
    layout.addObstacle(outline);
    yield 0;
  }
  project.elevators
    .filter(({ id }) => isElementOnFloor(project, { kind: 'elevator', id }, floorId))
    .forEach((elevator) => layout.addObstacle(getElevatorOutline(elevator)));
  const stairOutlines = project.stairs
    .filter((stair) => [stair.floorId, stair.toFloorId].includes(floorId))
    .map((stair) => getStairOutline(project, stair));
  const symbolBounds = getDoorBounds(project, floorId).concat(getFurnitureBounds(project, floorId));
  for (const outline of symbolBounds.map(getBoundsCorners).concat(stairOutlines)) {
    layout.addObstacle(outline, OBSTACLE_COSTS.symbol);
    yield 0;
  }
  return layout;
}

function drawStairCallout(
  { displayFormat, labels }: DrawingInput,
  project: Project,
  stair: Stair,
  layout: FigureLayout,
  textSize: number,
): Primitive[] {
  const { treads, builtRiser, builtTread } = getStairGeometry(project, stair);
  const lines = labels.getStairLines({
    riserCount: treads.length,
    riser: formatStepLength(builtRiser, displayFormat),
    going: formatStepLength(builtTread, displayFormat),
  });
  const [target] = treads[Math.min(1, treads.length - 1)].walkPoints;
  return drawCallout({ lines, target, angle: stair.rotation - 90 }, layout, textSize);
}

/**
 * Returns a plan with its dimensions, inside `limits`. Each part gives way to those before it:
 * notes, dimension lines, tags, room labels and figures.
 */
export function* drawDimensionedPlan(
  input: DrawingInput,
  { project, floorId, sides, hasTags, overlay }: DimensionedFloor,
  limits: Bounds,
  textSize: number,
): Task<Primitive[]> {
  const options = getPlanOptions(input, textSize);
  const layout = yield* createFloorLayout(project, floorId, limits);
  for (const { textBounds, primitives } of drawAnnotations(project, floorId, options)) {
    layout.addObstacle(getBoundsCorners(textBounds));
    addDimensionLines(
      primitives.filter((part) => part.type === 'dimension'),
      layout,
    );
  }

  const exteriorDimensions = sides.flatMap((side) => drawExteriorChains(project, side, options));
  addDimensionLines(exteriorDimensions, layout);
  const inside = hasInsideDimensions(sides)
    ? yield* runSubtask(createInsideDimensions(project, floorId, sides), 0, 0)
    : NO_INSIDE_DIMENSIONS;
  const chainParts = yield* runSubtask(drawInsideChains(inside.chains, layout, options), 0, 0);
  const insideDimensions = chainParts.filter((part) => part.type === 'dimension');
  const avoidedBounds: Bounds[] = [];
  const tagLayout = layout.clone();
  for (const dimension of insideDimensions) {
    const preferredOutline = getTextOutline(getDimensionText(dimension));
    tagLayout.addObstacle(preferredOutline, OBSTACLE_COSTS.line);
    avoidedBounds.push(...getLineBounds(dimension, textSize), getBounds(preferredOutline));
    yield 0;
  }
  const tags = hasTags ? yield* runSubtask(drawPlanTags(input, floorId, tagLayout, textSize), 0, 0) : [];
  tags.forEach(({ bounds }) => layout.addObstacle(getBoundsCorners(bounds)));

  const plan = yield* generateFloorPlan(project, floorId, {
    ...options,
    annotationMode: 'complete',
    reservedBounds: tags.map((tag) => tag.bounds),
    avoidedBounds,
  });
  const parts = plan.concat(overlay);
  // The callout of a stair replaces its short label.
  const texts = parts
    .filter((part) => part.type === 'text')
    .filter(({ elementId }) => !inside.stairs.some(({ id }) => id === elementId));
  for (const text of texts) {
    layout.addObstacle(getTextOutline(text));
    yield 1;
  }

  const dimensions = yield* runSubtask(
    placeFigures(exteriorDimensions.concat(insideDimensions), layout),
    1,
    1,
  );
  const callouts = [
    ...(yield* runSubtask(
      flatMapInSteps(inside.angles, (angle) => drawCornerAngle(angle, layout, options)),
      1,
      1,
    )),
    ...inside.radii.flatMap((radius) => drawCurveRadius(radius, layout, options)),
    ...inside.stairs.flatMap((stair) => drawStairCallout(input, project, stair, layout, textSize)),
  ];

  function getBacking({ position }: TextPrimitive): Fill {
    const room = findRoomAt(project, floorId, position);
    return room ? getFloorFill(room) : 'background';
  }
  const backingTask = flatMapInSteps(dimensions, (dimension): DimensionPrimitive[] => [
    { ...dimension, textBacking: getBacking(getDimensionText(dimension)) },
  ]);
  const backedDimensions = yield* runSubtask(backingTask, 1, 1);
  return parts
    .filter((part): boolean => part.type !== 'text')
    .concat(
      chainParts.filter(({ type }) => type !== 'dimension'),
      texts,
      tags.flatMap((tag) => tag.primitives),
      backedDimensions,
      callouts.map((part) => (part.type === 'text' ? { ...part, backing: getBacking(part) } : part)),
    );
}
