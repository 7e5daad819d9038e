import {
  getCookingZones,
  getFloorEntities,
  getHobOutline,
  getKitchenLayout,
  getSinkBowls,
  getSpanCenter,
  getSpanOutline,
  getUnitRectangle,
  getWorktopRegions,
  hasHob,
  type KitchenLayout,
  type KitchenRun,
  type KitchenUnit,
  memoizeByReference,
  type Point,
  type Project,
  WALL_UNIT_DEPTH,
  WORKTOP_DEPTH,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

const STROKE = { layer: 'objects', lineWeight: 'hairline' } as const;
const APPLIANCE_MARGIN = 0.06;

function drawLine(...points: Point[]): Primitive {
  return { ...STROKE, type: 'polyline', points };
}

function drawInsert(points: Point[]): Primitive {
  return { ...STROKE, type: 'polygon', points, fill: 'background' };
}

function drawCircle(center: Point, radius: number): Primitive {
  return { ...STROKE, type: 'arc', center, radius, startAngle: 0, endAngle: 360 };
}

function drawUnitMarks(unit: KitchenUnit): Primitive[] {
  const { leg, start, end } = unit;
  const getRectangle = (minDepth: number): Point[] =>
    getUnitRectangle(leg, {
      along: [start + APPLIANCE_MARGIN, end - APPLIANCE_MARGIN],
      out: [minDepth, WORKTOP_DEPTH - APPLIANCE_MARGIN],
    });
  const body = getRectangle(APPLIANCE_MARGIN);
  if (hasHob(unit))
    return [
      drawInsert(getHobOutline(unit)),
      ...getCookingZones(unit).map(({ center, radius }) => drawCircle(center, radius)),
    ];
  switch (unit.kind) {
    case 'sink':
      return [
        ...getSinkBowls(unit).map(drawInsert),
        drawCircle(getSpanCenter(unit, 0.075), 0.025),
        drawLine(getSpanCenter(unit, 0.1), getSpanCenter(unit, 0.26)),
      ];
    case 'oven':
      return [drawInsert(body), drawInsert(getRectangle(0.48))];
    case 'dishwasher':
      return [
        drawInsert(body),
        drawLine(body[0], body[2]),
        drawLine(body[1], body[3]),
        drawCircle(getSpanCenter(unit, WORKTOP_DEPTH / 2), 0.1),
      ];
    case 'drawers':
      return [0.46, 0.54].map((depth) => drawLine(...getRectangle(depth).slice(0, 2)));
    default:
      return [];
  }
}

/** Returns the worktop with the joints and appliances of its units, and the dashed outlines of the wall units. */
export const drawKitchenRun = memoizeByReference((layout: KitchenLayout, run: KitchenRun): Primitive[] => {
  const worktops = getWorktopRegions(layout).map(({ polygon }): Primitive => ({
    ...STROKE,
    type: 'polygon',
    lineWeight: 'thin',
    points: polygon,
    fill: { materialId: run.frontMaterialId },
  }));
  const joints = layout.units
    .filter(({ endMiter }) => endMiter === 0)
    .map((unit) => drawLine(...getSpanOutline(unit, WORKTOP_DEPTH).slice(1, 3)));
  const wallUnits = layout.wallUnits.map((unit): Primitive => {
    const [backStart, backEnd, ...front] = getSpanOutline(unit, WALL_UNIT_DEPTH);
    const hasNeighbor = (side: 'start' | 'end'): boolean =>
      layout.wallUnits.some(
        (other) => other !== unit && other.leg === unit.leg && [other.start, other.end].includes(unit[side]),
      );
    const points = [
      ...(unit.endMiter || hasNeighbor('end') ? [] : [backEnd]),
      ...front,
      ...(unit.startMiter || hasNeighbor('start') ? [] : [backStart]),
    ];
    return { ...STROKE, type: 'polyline', points, isDashed: true };
  });
  return [...worktops, ...joints, ...layout.units.flatMap(drawUnitMarks), ...wallUnits].map((primitive) => ({
    ...primitive,
    elementId: run.id,
  }));
});

export function drawKitchenRuns(project: Project, floorId: string): Primitive[] {
  return getFloorEntities(project.kitchenRuns, floorId).flatMap((run) =>
    drawKitchenRun(getKitchenLayout(project, run), run),
  );
}
