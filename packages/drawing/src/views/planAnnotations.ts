import {
  expandBounds,
  getBounds,
  getBoundsCorners,
  getDirection,
  getDotProduct,
  getLeftNormal,
  getPolygonEdges,
  type Point,
  type Project,
  subtractVectors,
} from '@atrio/engine';

import { drawExteriorDimensions } from '../plan/exteriorDimensions';
import { fitDimension } from '../plan/fitDimension';
import type { SymbolOptions } from '../plan/planOptions';
import type { DimensionPrimitive } from '../primitives/primitive';
import { type Box, getPlanCorners, rotateBox } from '../projections/buildingModel';
import type { Building } from './building';
import { SECTION_MARK_LENGTH } from './sectionMarks';

// Lengths are multiples of `textSize`.
const TAG_CLEARANCE = 1.3;
/** From the wall's face to the far side of the third chain's text. */
const CHAINS_DEPTH = 9;
const OVERALL_GAP = 2;
const OVERALL_DEPTH = 4;

/** Returns the distance by which the dimension chains move outwards to clear the opening tags and the eaves. */
function getChainClearance({ roofs }: Project, textSize: number): number {
  return Math.max(TAG_CLEARANCE * textSize, ...roofs.map(({ overhang }) => overhang - textSize));
}

export function drawDimensionChains(
  project: Project,
  floorId: string,
  { model, attachments }: Building,
  options: SymbolOptions,
): DimensionPrimitive[] {
  const clearance = getChainClearance(project, options.textSize);
  const corners = attachments
    .filter((attachment) => attachment.floorId === floorId)
    .flatMap(({ bounds }) => getPlanCorners(bounds, model));
  return drawExteriorDimensions(project, floorId, options).map((dimension) => {
    const { start, end, offset } = dimension;
    const outward = getLeftNormal(getDirection(start, end));
    const clearances = corners.map(
      (corner) => getDotProduct(subtractVectors(corner, start), outward) - options.textSize,
    );
    return { ...dimension, offset: offset + Math.max(clearance, ...clearances) };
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
  { box, wallBox, attachments }: Building,
  textSize: number,
): Box {
  const chainParts = [
    expandBounds(wallBox, getChainClearance(project, textSize)),
    ...attachments.map(({ bounds }) => expandBounds(bounds, -textSize)),
  ].map((bounds) => expandBounds(bounds, CHAINS_DEPTH * textSize));
  const parts = [
    expandBounds(box, OVERALL_DEPTH * textSize),
    ...(project.walls.length > 0 ? chainParts : []),
  ];
  return { ...box, ...getBounds(parts.flatMap(getBoundsCorners)) };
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
