import {
  type DisplayFormat,
  findWallCurve,
  formatLength,
  getArcMidpoint,
  getDirection,
  getFloorGeometry,
  getSideSign,
  getWallLength,
  type Project,
  sumBy,
  type WallCurve,
} from '@atrio/engine';

import { getReadableAngle } from '../primitives/expandDimension';
import type { TextPrimitive } from '../primitives/primitive';
import { DIMENSION_TEXT_RATIO } from './fitDimension';
import type { LabelLayout } from './labelLayout';
import type { SymbolOptions } from './planOptions';
import { isTextOnWall } from './wallDimensions';

/** Distance from the wall's face to the middle of the text, as a multiple of `textSize`. */
const TEXT_GAP = 1.2;

/** Returns the center-line length and the radius of a curve. */
function formatCurveSize({ arc, chords }: WallCurve, displayFormat: DisplayFormat): string {
  return `${formatLength(sumBy(chords, getWallLength), displayFormat)} · R ${formatLength(arc.radius, displayFormat)}`;
}

/** Returns one label beside the middle of each curved wall, on its outside if there is space. */
export function drawCurveLabels(
  project: Project,
  floorId: string,
  layout: LabelLayout,
  { displayFormat, textSize }: SymbolOptions,
): TextPrimitive[] {
  return getFloorGeometry(project, floorId).walls.flatMap(({ wall, exteriorSide }) => {
    const curve = findWallCurve(project, wall.id);
    if (curve?.chords[0] !== wall) return [];
    const { arc } = curve;
    const outerSign = exteriorSide ? getSideSign(exteriorSide) : -Math.sign(arc.sweep);
    const labels = [outerSign, -outerSign].map((sideSign): TextPrimitive => ({
      type: 'text',
      layer: 'dimensions',
      elementId: wall.id,
      text: formatCurveSize(curve, displayFormat),
      position: getArcMidpoint(arc, sideSign * (wall.thickness / 2 + TEXT_GAP * textSize)),
      size: textSize * DIMENSION_TEXT_RATIO,
      rotation: getReadableAngle(getDirection(arc.start, arc.end)),
      alignment: 'center',
      emphasis: 'regular',
    }));
    return labels.find((label) => !isTextOnWall(project, floorId, label) && layout.reserveText(label)) ?? [];
  });
}
