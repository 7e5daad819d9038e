import {
  formatNumber,
  getDirection,
  getElementRailings,
  getLeftNormal,
  getRampGeometry,
  getRampOutline,
  getUnitVector,
  interpolatePoint,
  offsetPoint,
  type Project,
  type Ramp,
  type RampGeometry,
  toPlanPoint,
} from '@atrio/engine';

import { getReadableAngle } from '../../primitives/expandDimension';
import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawArrow } from './arrow';
import { drawRailing } from './railingSymbols';

const ARROWHEAD_WIDTH_RATIO = 0.3;
const LABEL_SIZE_RATIO = 0.8;

function drawSlopeLabel(
  ramp: Ramp,
  { walkLine }: RampGeometry,
  { displayFormat, textSize }: SymbolOptions,
): Primitive {
  const [start, end] = walkLine.map(toPlanPoint);
  const rotation = getReadableAngle(getDirection(start, end));
  const size = textSize * LABEL_SIZE_RATIO;
  const slope = formatNumber(Math.abs(ramp.slope), displayFormat.language, {
    fractionDigits: 1,
    minFractionDigits: 0,
  });
  return {
    type: 'text',
    layer: 'ramps',
    elementId: ramp.id,
    text: `${slope} %`,
    position: offsetPoint(
      interpolatePoint(start, end, 0.5),
      getLeftNormal(getUnitVector(rotation)),
      size * LABEL_SIZE_RATIO,
    ),
    size,
    rotation,
    alignment: 'center',
    emphasis: 'regular',
  };
}

/** The arrow points uphill. */
function drawRampBody(ramp: Ramp, { leftEdge, rightEdge, walkLine }: RampGeometry): Primitive[] {
  const tag = { layer: 'ramps', elementId: ramp.id } as const;
  const path = walkLine.map(toPlanPoint);
  const bendLines = leftEdge.map((left, index) => [left, rightEdge[index]].map(toPlanPoint)).slice(1, -1);
  return [
    { type: 'polygon', points: getRampOutline(ramp), fill: 'background', lineWeight: 'thin', ...tag },
    ...bendLines.map((points): Primitive => ({ type: 'polyline', points, lineWeight: 'hairline', ...tag })),
    ...(ramp.slope === 0
      ? []
      : drawArrow(ramp.slope > 0 ? path : path.reverse(), ramp.width * ARROWHEAD_WIDTH_RATIO, tag)),
  ];
}

export function drawRamps(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return project.ramps.flatMap((ramp) => {
    const geometry = getRampGeometry(project, ramp);
    const floorIds = [ramp.floorId, geometry.toFloor?.id, ...geometry.voids.map(({ floor }) => floor.id)];
    if (!floorIds.includes(floorId)) return [];
    return [
      ...drawRampBody(ramp, geometry),
      ...getElementRailings(project, floorId, ramp, geometry).flatMap(drawRailing),
      drawSlopeLabel(ramp, geometry, options),
    ];
  });
}
