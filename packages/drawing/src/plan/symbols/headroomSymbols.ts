import {
  type HeadroomLine,
  type Project,
  type Room,
  formatLength,
  getDirection,
  getDistance,
  getFloorEntities,
  getHeadroomLines,
  interpolatePoint,
  isUsableIndoorRoom,
} from '@atrio/engine';

import { getReadableAngle } from '../../primitives/expandDimension';
import { measureText } from '../../primitives/measureText';
import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { getFloorFill } from '../wallPrimitives';

const LABEL_SIZE_RATIO = 0.72;
/** Position of a label along its line. The middle is often behind the room's name. */
const LABEL_POSITION_RATIO = 0.25;

function drawLabel(
  { headroom, segment }: HeadroomLine,
  room: Room,
  { displayFormat, textSize }: SymbolOptions,
): Primitive[] {
  const text = formatLength(headroom, displayFormat);
  const size = textSize * LABEL_SIZE_RATIO;
  if (measureText(text, size) / 2 > getDistance(...segment) * LABEL_POSITION_RATIO) return [];
  return [
    {
      type: 'text',
      layer: 'roofs',
      text,
      position: interpolatePoint(...segment, LABEL_POSITION_RATIO),
      size,
      rotation: getReadableAngle(getDirection(...segment)),
      alignment: 'center',
      emphasis: 'muted',
      backing: getFloorFill(room),
    },
  ];
}

/** Returns the dashed, labeled lines along which the rooms of a floor have 1.5 m and 2 m of headroom. */
export function drawHeadroomLines(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return getFloorEntities(project.rooms, floorId)
    .filter(isUsableIndoorRoom)
    .flatMap((room) =>
      getHeadroomLines(project, room).flatMap((line): Primitive[] => [
        { type: 'polyline', layer: 'roofs', points: [...line.segment], lineWeight: 'thin', isDashed: true },
        ...drawLabel(line, room, options),
      ]),
    );
}
