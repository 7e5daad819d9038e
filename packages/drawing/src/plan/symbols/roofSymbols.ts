import {
  formatAngle,
  getDownpipes,
  getFloorEntities,
  getLabelPosition,
  getOutlineDistance,
  getRoofGeometry,
  memoizeByReference,
  type Project,
  type Roof,
  type RoofLine,
  type RoofPlane,
  scaleVector,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawRoofOpenings } from './roofOpeningSymbols';
import { drawSlopeMark, SLOPE_MARK_RADIUS } from './slopeMark';

/** Radius of a downpipe's symbol, in multiples of the text size. */
const DOWNPIPE_RADIUS = 0.35;

const getPlaneCenter = memoizeByReference((plane: RoofPlane) => getLabelPosition(plane.region));

/** Returns the dashed eave line of each roof, which is all that a floor plan shows of it. */
export function drawRoofs(project: Project, floorId: string): Primitive[] {
  return getFloorEntities(project.roofs, floorId).flatMap((roof) =>
    getRoofGeometry(project, roof).regions.map(({ polygon, holes }): Primitive => ({
      type: 'polygon',
      layer: 'roofs',
      elementId: roof.id,
      points: polygon,
      holes,
      lineWeight: 'hairline',
      isDashed: true,
    })),
  );
}

function drawPlane({ id, materialId }: Roof, { region }: RoofPlane): Primitive {
  return {
    type: 'polygon',
    layer: 'roofs',
    elementId: id,
    points: region.polygon,
    holes: region.holes,
    fill: { materialId },
  };
}

function drawLine(roof: Roof, { kind, segment }: RoofLine): Primitive {
  const isGutter = kind === 'eave' && roof.gutters;
  return {
    type: 'polyline',
    layer: isGutter ? 'drainage' : 'roofs',
    elementId: roof.id,
    points: [...segment],
    lineWeight: kind === 'ridge' || isGutter ? 'heavy' : 'medium',
    isDashed: kind === 'valley',
  };
}

/** Returns nothing for a level plane, or for one that is too small for the mark. */
function drawPitch(roof: Roof, plane: RoofPlane, { displayFormat, textSize }: SymbolOptions): Primitive[] {
  const center = getPlaneCenter(plane);
  if (plane.pitch === 0 || getOutlineDistance(center, plane.region.polygon) < SLOPE_MARK_RADIUS * textSize)
    return [];
  const text = formatAngle(plane.pitch, displayFormat.language);
  return drawSlopeMark(
    {
      center,
      downhill: scaleVector(plane.uphill, -1),
      text,
      backing: { materialId: roof.materialId },
      layer: 'roofs',
      elementId: roof.id,
    },
    textSize,
  );
}

/** Returns the roofs of a floor as seen from above, with ridges, valleys, slope arrows, drainage and openings. */
export function drawRoofPlan(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  const roofs = getFloorEntities(project.roofs, floorId).flatMap((roof) => {
    const { planes, lines } = getRoofGeometry(project, roof);
    return [
      ...planes.map((plane) => drawPlane(roof, plane)),
      ...lines.map((line) => drawLine(roof, line)),
      ...planes.flatMap((plane) => drawPitch(roof, plane, options)),
      ...getDownpipes(project, roof).map(({ outlet }): Primitive => ({
        type: 'arc',
        layer: 'drainage',
        elementId: roof.id,
        center: outlet,
        radius: DOWNPIPE_RADIUS * options.textSize,
        startAngle: 0,
        endAngle: 360,
        lineWeight: 'heavy',
      })),
    ];
  });
  return roofs.concat(drawRoofOpenings(project, floorId, true));
}
