import { resolveOpeningStyle } from '@atrio/catalog';
import {
  type CommandResult,
  type ElementRef,
  findMinimum,
  findStretchIndex,
  getFloorEntities,
  getSegmentDistance,
  getWallOpenings,
  getWallSegment,
  type Opening,
  type Point,
  type Project,
  toWallCoordinates,
  updateOpening,
} from '@atrio/engine';

/** In meters. */
const MAX_SINGLE_DOOR_WIDTH = 1.15;
const MAX_DOUBLE_DOOR_WIDTH = 1.9;

function getDoorStyleId(width: number): string {
  if (width <= MAX_SINGLE_DOOR_WIDTH) return 'door-hinged';
  return width <= MAX_DOUBLE_DOOR_WIDTH ? 'door-french' : 'door-sliding-glazed';
}

export function switchOpeningKind(project: Project, { id, kind, width }: Opening): CommandResult {
  const style: Pick<Opening, 'kind' | 'styleId'> =
    kind === 'door'
      ? { kind: 'window', styleId: 'window-casement' }
      : { kind: 'door', styleId: getDoorStyleId(width) };
  return updateOpening(project, id, { ...style, ...resolveOpeningStyle(style).defaultSize, width });
}

/** Returns the opening beside `point` on the nearest wall within `radius`, or else that wall up to its junctions. */
export function findWallPart(
  project: Project,
  floorId: string,
  point: Point,
  radius: number,
): ElementRef | undefined {
  const wall = findMinimum(
    getFloorEntities(project.walls, floorId),
    (candidate) => getSegmentDistance(point, ...getWallSegment(candidate)) - candidate.thickness / 2,
    radius,
  );
  if (!wall) return undefined;
  const [distance] = toWallCoordinates(wall, point);
  const opening = getWallOpenings(project, wall.id).find(
    ({ offset, width }) => distance >= offset && distance <= offset + width,
  );
  return opening
    ? { kind: 'opening', id: opening.id }
    : { kind: 'wall', id: wall.id, stretchIndex: findStretchIndex(project, wall, point) };
}
