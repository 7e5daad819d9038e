import { findCatalogItem } from '@atrio/catalog';
import {
  expandBounds,
  getBounds,
  getBoundsCorners,
  type PlacedObject,
  type Point,
  type Project,
} from '@atrio/engine';

import { drawExteriorDimensions } from '../plan/exteriorDimensions';
import { LabelLayout } from '../plan/labelLayout';
import type { DimensionPrimitive } from '../primitives/primitive';
import { type Box, getPlanCorners } from '../projections/buildingModel';
import type { Building } from './building';
import { SECTION_MARK_LENGTH } from './sectionMarks';
import type { DrawingInput } from './view';

// Lengths are multiples of `textSize`.
const TAG_CLEARANCE = 1.3;
/** From the wall's face to the far side of the third chain's text. */
const CHAINS_DEPTH = 8.5;

export function isArchitecturePiece({ catalogId }: PlacedObject): boolean {
  return findCatalogItem(catalogId)?.category === 'architecture';
}

/** Returns the distance by which the dimension chains move outwards to clear the opening tags and the eaves. */
function getChainClearance({ roofs }: Project, textSize: number): number {
  return Math.max(TAG_CLEARANCE * textSize, ...roofs.map(({ overhang }) => overhang - textSize));
}

export function drawDimensionChains(
  input: DrawingInput,
  floorId: string,
  textSize: number,
): DimensionPrimitive[] {
  const { project, displayFormat } = input;
  const clearance = getChainClearance(project, textSize);
  return drawExteriorDimensions(project, floorId, new LabelLayout(), { displayFormat, textSize }).map(
    (dimension) => ({ ...dimension, offset: dimension.offset + clearance }),
  );
}

/** Returns the box around the building and its dimension chains. */
export function getDimensionedBox(project: Project, { box, wallBox }: Building, textSize: number): Box {
  const chainBounds = expandBounds(wallBox, getChainClearance(project, textSize) + CHAINS_DEPTH * textSize);
  const parts =
    project.walls.length > 0 ? [expandBounds(box, textSize), chainBounds] : [expandBounds(box, textSize)];
  return { ...box, ...getBounds(parts.flatMap(getBoundsCorners)) };
}

/** Returns the plan corners of the area that holds the building, its dimension chains and its section marks. */
export function getAnnotatedCorners(project: Project, building: Building, textSize: number): Point[] {
  const bounds = expandBounds(getDimensionedBox(project, building, textSize), SECTION_MARK_LENGTH * textSize);
  return getPlanCorners(bounds, building.model);
}
