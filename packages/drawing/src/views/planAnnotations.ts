import {
  expandBounds,
  getBounds,
  getBoundsCorners,
  getDimensionLine,
  getDirection,
  getFloorEntities,
  getLeftNormal,
  getPolygonEdges,
  offsetPoint,
  type Point,
  type Project,
  rotatePoint,
} from '@atrio/engine';

import { CHAIN_SPACING, drawChainStack } from '../dimensions/chainStack';
import { fitDimension } from '../plan/fitDimension';
import type { SymbolOptions } from '../plan/planOptions';
import { getNoteBounds } from '../plan/symbols/noteSymbol';
import type { DimensionPrimitive } from '../primitives/primitive';
import { type Box, getPlanCorners, rotateBox } from '../projections/buildingModel';
import type { Building } from './building';
import { type ChainSide, getObstacleIntervals } from './chainSides';
import { SECTION_MARK_LENGTH } from './sectionMarks';

// Lengths are multiples of `textSize`.
const TAG_CLEARANCE = 1.3;
const FIRST_CHAIN_GAP = 2.6;
/** The chains fit between two obstacles that are this far apart. */
const MIN_CHAIN_SPACE = 10;
const OVERALL_GAP = 2;
const OVERALL_DEPTH = 4;
/** From the line of a dimension to the far side of its text. */
const DIMENSION_TEXT_DEPTH = 1.6;
/** The chains cross an obstacle that continues farther than both of these, to stay near what they measure. */
const MAX_OBSTACLE_DEPTH = { meters: 5, textSizes: 30 };

/** Returns the points that bound each note and kept dimension of a floor. */
function getAnnotationOutlines(project: Project, floorId: string, textSize: number): Point[][] {
  return [
    ...getFloorEntities(project.notes, floorId).map((note) =>
      getBoundsCorners(getNoteBounds(note, textSize)),
    ),
    ...getFloorEntities(project.dimensions, floorId).map((dimension) => {
      const offset = dimension.offset + (dimension.offset < 0 ? -1 : 1) * DIMENSION_TEXT_DEPTH * textSize;
      return [...getDimensionLine(dimension), ...getDimensionLine({ ...dimension, offset })];
    }),
  ];
}

/** Returns the distance from the start of the chains' space to the far side of the last one's text. */
function getChainsDepth({ chains }: ChainSide, textSize: number): number {
  return (FIRST_CHAIN_GAP + (chains.length - 1) * CHAIN_SPACING + DIMENSION_TEXT_DEPTH) * textSize;
}

/** Returns the distance by which the chains of a side move outwards to clear tags, eaves, obstacles and annotations. */
function getChainClearance(project: Project, side: ChainSide, textSize: number): number {
  const { roofs } = project;
  const obstacles = side.obstacles
    .concat(getObstacleIntervals(side.baseline, getAnnotationOutlines(project, side.floorId, textSize)))
    .sort((a, b) => a.start - b.start);
  const maxDepth = Math.max(MAX_OBSTACLE_DEPTH.meters, MAX_OBSTACLE_DEPTH.textSizes * textSize);
  let clearance = Math.max(TAG_CLEARANCE * textSize, ...roofs.map(({ overhang }) => overhang - textSize));
  for (const { start, end } of obstacles) {
    if (start > clearance + MIN_CHAIN_SPACE * textSize) break;
    if (end - Math.max(start, clearance) <= maxDepth) clearance = Math.max(clearance, end - textSize);
  }
  return clearance;
}

export function drawExteriorChains(
  project: Project,
  side: ChainSide,
  options: SymbolOptions,
): DimensionPrimitive[] {
  const { textSize } = options;
  return drawChainStack(
    side.chains,
    getChainClearance(project, side, textSize) + FIRST_CHAIN_GAP * textSize,
    options,
  );
}

/** Returns the outer corners of the space that the chains of `sides` take. */
export function getChainCorners(project: Project, sides: ChainSide[], textSize: number): Point[] {
  return sides.flatMap((side) => {
    const outward = getLeftNormal(getDirection(...side.baseline));
    const depth = getChainClearance(project, side, textSize) + getChainsDepth(side, textSize);
    return side.baseline.map((point) => offsetPoint(point, outward, depth));
  });
}

/** Returns the size of the building's body on each side, beyond everything that projects from it. */
export function drawOverallDimensions(
  { model, box, bodyBox }: Building,
  options: SymbolOptions,
): DimensionPrimitive[] {
  return getPolygonEdges(getPlanCorners(bodyBox, model)).flatMap(([start, end], turnCount) => {
    const projection = rotateBox(bodyBox, turnCount).minY - rotateBox(box, turnCount).minY;
    return fitDimension({ start, end, offset: -projection - OVERALL_GAP * options.textSize }, options) ?? [];
  });
}

/** Returns the box around the building and its dimensions. */
export function getDimensionedBox(
  project: Project,
  { model, box, chainSides }: Building,
  textSize: number,
): Box {
  const chainCorners = getChainCorners(project, chainSides, textSize).map((corner) =>
    rotatePoint(corner, -model.angle),
  );
  const boxCorners = getBoundsCorners(expandBounds(box, OVERALL_DEPTH * textSize));
  return { ...box, ...getBounds([...boxCorners, ...chainCorners]) };
}

/** Returns the plan corners of the cross that holds the building, its dimension chains and its section marks. */
export function getAnnotatedCorners(project: Project, building: Building, textSize: number): Point[] {
  const bounds = expandBounds(getDimensionedBox(project, building, textSize), SECTION_MARK_LENGTH * textSize);
  const { minX, minY, maxX, maxY } = building.box;
  const crossArms = [
    { ...bounds, minX, maxX },
    { ...bounds, minY, maxY },
  ];
  return crossArms.flatMap((arm) => getPlanCorners(arm, building.model));
}

/** Returns the points that a plan must include to show the notes and kept dimensions of every floor. */
export function getAnnotationExtent(project: Project, textSize: number): Point[] {
  return [
    ...project.floors.flatMap(({ id }) => getAnnotationOutlines(project, id, textSize).flat()),
    ...project.notes.flatMap(({ arrowTip }) => (arrowTip ? [arrowTip] : [])),
    ...project.dimensions.flatMap(({ start, end }) => [start, end]),
  ];
}
