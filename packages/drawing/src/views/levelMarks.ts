import {
  type Bounds,
  type DisplayFormat,
  formatElevation,
  getFloor,
  getSortedFloors,
  getTerrainHeight,
  type Point,
  TOLERANCE,
} from '@atrio/engine';

import { createChain } from '../dimensions/chain';
import { drawChainStack, stackChains } from '../dimensions/chainStack';
import { LabelLayout } from '../plan/labelLayout';
import { measureText } from '../primitives/measureText';
import type { DimensionPrimitive, Primitive, TextPrimitive } from '../primitives/primitive';
import { createLine, createParagraph, createShape, createText, wrapLines } from '../primitives/annotations';
import type { BuildingPlane } from '../projections/projectBuilding';
import { toPlanPosition } from '../projections/viewPlane';
import type { Building } from './building';
import type { DrawingInput } from './view';

interface Level {
  name: string;
  elevation: number;
}

// Lengths are multiples of `textSize`.
export const LEVEL_MARK_WIDTH = 12;
export const HEIGHT_CHAINS_WIDTH = 5.5;
const VIEW_GAP = 0.6;
const TRIANGLE_OFFSET = 1.5;
const TRIANGLE_SIZE = 0.9;
const TEXT_INDENT = 2.6;
const TEXT_OFFSET = 0.75;
const NAME_SIZE = 0.85;
const MAX_NAME_LINE_COUNT = 2;
const FIRST_CHAIN_GAP = 1.6;

/** Returns the building's floors, the top of its roofs, its highest point and the top of its walls, by importance. */
export function getLevels({ project, labels }: DrawingInput, { model, box }: Building): Level[] {
  const wallTop = project.walls.reduce((top, wall) => {
    const { elevation, kneeWallHeight } = getFloor(project, wall.floorId);
    return Math.max(top, elevation + (kneeWallHeight ?? wall.height));
  }, -Infinity);
  const roofTop = model.solids
    .filter(({ solid }) => solid.layer === 'roofs')
    .reduce((top, roof) => Math.max(top, roof.box.maxElevation), wallTop);
  return [
    ...getSortedFloors(project).map((floor) => ({
      name: labels.getFloorName(floor),
      elevation: floor.elevation,
    })),
    ...(roofTop > wallTop + TOLERANCE ? [{ name: labels.roofTop, elevation: roofTop }] : []),
    ...(box.maxElevation > roofTop + TOLERANCE
      ? [{ name: labels.highestPoint, elevation: box.maxElevation }]
      : []),
    { name: labels.wallTop, elevation: wallTop },
  ].filter(
    ({ elevation }) => elevation > box.minElevation - TOLERANCE && elevation < box.maxElevation + TOLERANCE,
  );
}

/** Returns the marks to the right of `bounds`. A mark, or its name, is omitted where it would collide with an earlier one. */
export function drawLevelMarks(
  levels: Level[],
  { maxX }: Bounds,
  displayFormat: DisplayFormat,
  textSize: number,
): Primitive[] {
  const layout = new LabelLayout();
  const getPoint = ({ elevation }: Level, x: number, y: number): Point => [
    maxX + x * textSize,
    elevation + y * textSize,
  ];

  const marks = levels.flatMap((level) => {
    const position = getPoint(level, TEXT_INDENT, TEXT_OFFSET);
    const value = createText(formatElevation(level.elevation, displayFormat), position, textSize, {
      alignment: 'left',
      emphasis: 'strong',
    });
    return layout.reserveText(value) ? [{ level, value }] : [];
  });
  return marks.flatMap(({ level, value }) => {
    const triangle = [
      getPoint(level, TRIANGLE_OFFSET, 0),
      getPoint(level, TRIANGLE_OFFSET + TRIANGLE_SIZE / 2, TRIANGLE_SIZE),
      getPoint(level, TRIANGLE_OFFSET - TRIANGLE_SIZE / 2, TRIANGLE_SIZE),
    ];
    const lines = wrapLines(level.name, NAME_SIZE, LEVEL_MARK_WIDTH - TEXT_INDENT);
    const name = createParagraph(lines, getPoint(level, TEXT_INDENT, -TEXT_OFFSET), NAME_SIZE * textSize, {
      alignment: 'left',
      emphasis: 'muted',
    });
    const hasName = lines.length <= MAX_NAME_LINE_COUNT && name.every((text) => layout.reserveText(text));
    return [
      createLine([getPoint(level, VIEW_GAP, 0), getPoint(level, LEVEL_MARK_WIDTH, 0)], 'hairline'),
      createShape(triangle, 'layer'),
      value,
      ...(hasName ? name : []),
    ];
  });
}

/** Returns the level of the ground above both ends of a section, unless that ground is flat. */
export function drawGroundLevels(
  { project, displayFormat }: DrawingInput,
  plane: BuildingPlane,
  textSize: number,
): TextPrimitive[] {
  const { right, depth, bounds } = plane;
  if (!plane.isOnSlope) return [];
  const getGround = (x: number): number => getTerrainHeight(project, toPlanPosition(x, depth, right));
  return (['left', 'right'] as const).map((alignment) => {
    const [x, sign] = alignment === 'left' ? [bounds.minX, 1] : [bounds.maxX, -1];
    const text = formatElevation(getGround(x), displayFormat);
    const top = Math.max(getGround(x), getGround(x + sign * measureText(text, textSize)));
    return createText(text, [x, top + TEXT_OFFSET * textSize], NAME_SIZE * textSize, {
      alignment,
      layer: 'terrain',
    });
  });
}

/** Returns the chain of heights between `levels`, and the overall height, to the left of `bounds`. */
export function drawHeightChains(
  levels: Level[],
  { minX }: Bounds,
  displayFormat: DisplayFormat,
  textSize: number,
): DimensionPrimitive[] {
  if (levels.length === 0) return [];
  const points = levels.map(({ elevation }): Point => [minX, elevation]).sort((a, b) => a[1] - b[1]);
  const overall = createChain(points[0], points[points.length - 1]);
  return drawChainStack(stackChains([{ ...overall, points }], overall), FIRST_CHAIN_GAP * textSize, {
    displayFormat,
    textSize,
  });
}
