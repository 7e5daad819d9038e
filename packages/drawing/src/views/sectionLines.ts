import {
  clampValue,
  getCrossProduct,
  getDirection,
  getLeftNormal,
  offsetPoint,
  type Point,
  type Segment,
  type Task,
} from '@atrio/engine';

import { createLine } from '../primitives/annotations';
import type { Primitive } from '../primitives/primitive';
import { createBuildingModel, rotateBox } from '../projections/buildingModel';
import { toPlanPosition } from '../projections/viewPlane';
import { createBuilding } from './building';
import { drawEndMarks } from './sectionMarks';
import { type DrawingInput, SECTION_LETTERS } from './view';

/** Where a section cuts the plan. It looks to the left of `segment`, and depths are measured in that direction. */
export interface SectionLine {
  letter: (typeof SECTION_LETTERS)[number];
  segment: Segment;
  minDepth: number;
  maxDepth: number;
}

/** Distance in meters that a moved line stays inside the building. */
const EDGE_MARGIN = 0.05;

/** Returns the lines of the sections across the building, or none for a project without one. */
export function* findSectionLines(input: DrawingInput): Task<SectionLine[]> {
  const building = yield* createBuilding(input, yield* createBuildingModel(input.project, input.sceneSolids));
  if (!building) return [];
  return building.sections.map(({ plane: { right, depth, turnCount } }, index) => {
    const { minX, minY, maxX, maxY } = rotateBox(building.bodyBox, turnCount);
    return {
      letter: SECTION_LETTERS[index],
      segment: [toPlanPosition(minX, depth, right), toPlanPosition(maxX, depth, right)],
      minDepth: minY + EDGE_MARGIN,
      maxDepth: maxY - EDGE_MARGIN,
    };
  });
}

/** Returns the parallel of `line` through `point`, or the nearest one that cuts the building. */
export function moveSectionLine(line: SectionLine, point: Point): SectionLine {
  const [start, end] = line.segment;
  const right = getDirection(start, end);
  const depth = clampValue(getCrossProduct(right, point), line.minDepth, line.maxDepth);
  const movePoint = (position: Point): Point =>
    offsetPoint(position, getLeftNormal(right), depth - getCrossProduct(right, start));
  return { ...line, segment: [movePoint(start), movePoint(end)] };
}

export function drawSectionLine({ letter, segment }: SectionLine, textSize: number): Primitive[] {
  return [
    { ...createLine([...segment], 'heavy'), isDashed: true },
    ...drawEndMarks(letter, segment, textSize),
  ];
}
