import {
  findMinimum,
  type Floor,
  getBounds,
  getDirection,
  getDistance,
  getFloor,
  getFloorEntities,
  getPolygonArea,
  getPolygonEdges,
  getRegionArea,
  getVectorAngle,
  interpolateValue,
  isUsableIndoorRoom,
  offsetShapes,
  type Point,
  type Project,
  type Room,
  rotatePoint,
  type Segment,
  sumBy,
} from '@atrio/engine';

/** A typed value that would scale the plan by more, or by less than its inverse, is a typing error. */
export const MAX_SCALE_FACTOR = 5;

/** A line at this fraction of a room passes beside the text at its center. */
const SIZE_LINE_POSITION = 0.2;
const MAX_PARTITION_THICKNESS = 0.6;

/** Returns the overall length and the overall width of `room`, which is how a listing states its size. */
export function getRoomSizeLines({ polygon }: Room): Segment[] {
  const longestEdge = findMinimum(getPolygonEdges(polygon), (edge) => -getDistance(...edge));
  const angle = longestEdge ? getVectorAngle(getDirection(...longestEdge)) : 0;
  const { minX, minY, maxX, maxY } = getBounds(polygon.map((point) => rotatePoint(point, -angle)));
  const x = interpolateValue(minX, maxX, SIZE_LINE_POSITION);
  const y = interpolateValue(minY, maxY, SIZE_LINE_POSITION);
  const createLine = (start: Point, end: Point): Segment => [
    rotatePoint(start, angle),
    rotatePoint(end, angle),
  ];
  return [createLine([minX, y], [maxX, y]), createLine([x, minY], [x, maxY])].sort(
    (a, b) => getDistance(...b) - getDistance(...a),
  );
}

/** Returns the area of a floor's indoor rooms, or all the area inside its outer walls. */
export function getFloorArea(project: Project, floorId: string, includesPartitions: boolean): number {
  const rooms = getFloorEntities(project.rooms, floorId).filter(isUsableIndoorRoom);
  if (!includesPartitions) return sumBy(rooms, getRegionArea);
  const interior = offsetShapes(
    offsetShapes(rooms, MAX_PARTITION_THICKNESS / 2),
    -MAX_PARTITION_THICKNESS / 2,
  );
  return sumBy(interior, ({ polygon }) => getPolygonArea(polygon));
}

export function isScaleEstimated(project: Project, floorId: string): boolean {
  return (
    getFloor(project, floorId).hasEstimatedScale === true &&
    getFloorEntities(project.walls, floorId).length > 0
  );
}

export function findEstimatedFloor(project: Project): Floor | undefined {
  return project.floors.find(({ id }) => isScaleEstimated(project, id));
}
