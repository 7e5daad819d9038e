import {
  formatPercent,
  getDirection,
  getElementRailings,
  getLeftNormal,
  getRampGeometry,
  getRampOutline,
  getRampSections,
  getUnitVector,
  interpolatePoint,
  offsetPoint,
  type Project,
  type Ramp,
  type SlabVoid,
} from '@atrio/engine';

import { getReadableAngle } from '../../primitives/expandDimension';
import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawArrow } from './arrow';
import { drawRailing } from './railingSymbols';

const ARROWHEAD_WIDTH_RATIO = 0.3;
const LABEL_SIZE_RATIO = 0.8;

function drawSlopeLabel(ramp: Ramp, { displayFormat, textSize }: SymbolOptions): Primitive {
  const [start, end] = getRampSections(ramp).map(({ center }) => center);
  const rotation = getReadableAngle(getDirection(start, end));
  const size = textSize * LABEL_SIZE_RATIO;
  return {
    type: 'text',
    layer: 'ramps',
    elementId: ramp.id,
    text: formatPercent(Math.abs(ramp.slope), displayFormat.language),
    position: offsetPoint(
      interpolatePoint(start, end, 0.5),
      getLeftNormal(getUnitVector(rotation)),
      size * LABEL_SIZE_RATIO,
    ),
    size,
    rotation,
    alignment: 'center',
    emphasis: 'regular',
    backing: 'background',
  };
}

/** The part outside `slabVoid` lies under the slab and is dashed. The arrow points uphill. */
function drawRampBody(ramp: Ramp, slabVoid: SlabVoid | undefined): Primitive[] {
  const tag = { layer: 'ramps', elementId: ramp.id } as const;
  const sections = getRampSections(ramp);
  const outline = getRampOutline(ramp);
  const path = sections.map(({ center }) => center);
  const bendLines = sections.slice(1, -1).map(({ left, right }) => [left, right]);
  const hiddenOutline: Primitive = {
    type: 'polygon',
    points: outline,
    lineWeight: 'hairline',
    isDashed: true,
    ...tag,
  };
  return [
    ...(slabVoid ? [hiddenOutline] : []),
    { type: 'polygon', points: slabVoid?.polygon ?? outline, fill: 'background', lineWeight: 'thin', ...tag },
    ...bendLines.map((points): Primitive => ({ type: 'polyline', points, lineWeight: 'hairline', ...tag })),
    ...(ramp.slope === 0
      ? []
      : drawArrow(ramp.slope > 0 ? path : path.reverse(), ramp.width * ARROWHEAD_WIDTH_RATIO, tag)),
  ];
}

export function drawRamps(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return project.ramps.flatMap((ramp) => {
    const geometry = getRampGeometry(project, ramp);
    const slabVoid = geometry.voids.find(({ floor }) => floor.id === floorId);
    if (!slabVoid && ramp.floorId !== floorId && geometry.toFloor?.id !== floorId) return [];
    return [
      ...drawRampBody(ramp, slabVoid),
      ...getElementRailings(project, floorId, ramp, geometry).flatMap(drawRailing),
      drawSlopeLabel(ramp, options),
    ];
  });
}
