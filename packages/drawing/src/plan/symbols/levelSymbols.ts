import {
  createOutwardStrip,
  getCrossProduct,
  getDirection,
  getFloorEntities,
  getLabelPosition,
  getPolygonEdges,
  getPorchFrames,
  getRegionEdges,
  getRoomRailings,
  getStepFlights,
  intersectSegments,
  memoizeByReference,
  type Point,
  type Project,
  type Railing,
  type Room,
  type StepFlight,
  toPlanPoint,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

/** A vertex at which the outline turns by a smaller sine, as on a curved wall, is no corner. */
const MIN_CORNER_SINE = 0.5;
const GUARD_WIDTH = 0.07;

/** Returns the lines from the middle of a void to the corners in sight of it, which in a rectangle form a cross. */
const drawVoidMark = memoizeByReference((room: Room): Primitive[] => {
  const center = getLabelPosition(room);
  const edges = getPolygonEdges(room.polygon);
  const directions = edges.map((edge) => getDirection(...edge));
  const isInSight = (corner: Point): boolean =>
    getRegionEdges(room).every(
      (edge) => edge.includes(corner) || !intersectSegments(center, corner, ...edge),
    );
  return edges
    .filter(
      (_, index) =>
        getCrossProduct(directions[index], directions[(index + 1) % edges.length]) > MIN_CORNER_SINE,
    )
    .map(([, corner]) => corner)
    .filter(isInSight)
    .map((corner) => ({
      type: 'polyline',
      layer: 'slabs',
      elementId: room.id,
      points: [corner, center],
      lineWeight: 'hairline',
      isDashed: true,
    }));
});

/** A double line, which stays distinct from the divider beside it. */
function drawGuard({ elementId, segments }: Railing): Primitive[] {
  return segments.map(({ start, end }) => ({
    type: 'polygon',
    layer: 'railings',
    elementId,
    points: createOutwardStrip([toPlanPoint(start), toPlanPoint(end)], GUARD_WIDTH),
    fill: 'background',
    lineWeight: 'thin',
  }));
}

function drawSteps({ segment, treads }: StepFlight): Primitive[] {
  return [
    { type: 'polyline', layer: 'stairs', points: [...segment], lineWeight: 'thin' },
    ...treads.map(({ region }): Primitive => ({
      type: 'polygon',
      layer: 'stairs',
      points: region.polygon,
      lineWeight: 'thin',
    })),
  ];
}

function drawPorchPosts(project: Project, floorId: string): Primitive[] {
  return getPorchFrames(project, floorId).flatMap(({ room, posts }) =>
    posts.map(({ outline }): Primitive => ({
      type: 'polygon',
      layer: 'railings',
      elementId: room.id,
      points: outline,
      fill: 'background',
      lineWeight: 'heavy',
    })),
  );
}

/** Returns the marks of the rooms that are open to below, the guards and posts of rooms, and the steps between levels. */
export function drawLevelChanges(project: Project, floorId: string): Primitive[] {
  return [
    ...getFloorEntities(project.rooms, floorId).flatMap((room) =>
      room.isOpenToBelow ? drawVoidMark(room) : [],
    ),
    ...getRoomRailings(project, floorId).flatMap(drawGuard),
    ...drawPorchPosts(project, floorId),
    ...getStepFlights(project, floorId).flatMap(drawSteps),
  ];
}
