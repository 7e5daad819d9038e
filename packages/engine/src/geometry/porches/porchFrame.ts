import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByValue } from '../../foundation/caches/valueCache';
import type { Point } from '../../foundation/math/point';
import { createRectangle, getRegionDistance, isPointInAnyRegion } from '../../foundation/math/polygon';
import { interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import { getProjectionRatio, type Segment } from '../../foundation/math/segment';
import { getDirection, getDistance, getVectorAngle, interpolatePoint } from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel, isPorch } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getPlaneHeight, getRoofUndersides } from '../headroom/roofUndersides';
import { getUpperFootprint } from '../roofs/uncoveredFootprint';
import { getPorchLayout } from '../rooms/porchLayout';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';

interface Post {
  outline: Point[];
  topElevation: number;
}

interface Beam {
  axis: Segment;
  /** At the two ends of `axis`. */
  topElevations: number[];
}

/** The posts and beams along the sides of a porch that have no wall. */
interface PorchFrame {
  room: Room;
  baseElevation: number;
  posts: Post[];
  beams: Beam[];
}

const BEAM_WIDTH = 0.1;
const BEAM_HEIGHT = 0.16;
const MATERIAL_ID = FIXTURE_APPEARANCES.wood.id;

/** Returns the elevation of the lowest roof or slab over `point`, or Infinity if there is none. */
function getCoverElevation(project: Project, floorId: string, point: Point): number {
  const { elevation, height } = getFloor(project, floorId);
  const roofHeights = getRoofUndersides(project, floorId)
    .filter(({ region }) => getRegionDistance(point, region) < TOLERANCE)
    .map(({ plane }) => getPlaneHeight(plane, point));
  const isUnderSlab = isPointInAnyRegion(point, getUpperFootprint(project, floorId));
  return elevation + Math.min(...roofHeights, isUnderSlab ? height - SLAB_THICKNESS : Infinity);
}

function createPorchFrame(project: Project, room: Room): PorchFrame {
  const { floorId } = room;
  const baseElevation = getFloor(project, floorId).elevation + getRoomLevel(room);
  const getTopElevation = (point: Point): number => getCoverElevation(project, floorId, point);
  const isCovered = (elevation: number): boolean => elevation > baseElevation && elevation < Infinity;
  const { posts, beamAxes } = getPorchLayout(project, room);
  return {
    room,
    baseElevation,
    posts: posts
      .map(({ center, outline }) => ({ outline, topElevation: getTopElevation(center) }))
      .filter(({ topElevation }) => isCovered(topElevation)),
    beams: beamAxes
      .map((axis) => ({ axis, topElevations: axis.map(getTopElevation) }))
      .filter(({ topElevations }) => topElevations.every(isCovered)),
  };
}

/** Returns the frame of each porch of a floor. It is derived from the cover, so it always ends at the underside. */
export function getPorchFrames(project: Project, floorId: string): PorchFrame[] {
  return getFloorEntities(project.rooms, floorId)
    .filter(isPorch)
    .map((room) => createPorchFrame(project, room));
}

function createBeamFaces({ axis, topElevations }: Beam): Face[] {
  const center = interpolatePoint(...axis, 0.5);
  const getTopElevation = (point: Point): number =>
    interpolateValue(topElevations[0], topElevations[1], getProjectionRatio(point, ...axis));
  return createPrism({
    outline: createRectangle(center, getDistance(...axis), BEAM_WIDTH, getVectorAngle(getDirection(...axis))),
    bottom: (point) => getTopElevation(point) - BEAM_HEIGHT,
    top: getTopElevation,
    materialId: MATERIAL_ID,
  });
}

const createFrameSolids = memoizeByValue((room: Room, { baseElevation, posts, beams }: PorchFrame): Solid[] =>
  posts
    .map(({ outline, topElevation }) =>
      createPrism({ outline, bottom: baseElevation, top: topElevation, materialId: MATERIAL_ID }),
    )
    .concat(beams.map(createBeamFaces))
    .map((faces) => ({ elementId: room.id, layer: 'railings', faces })),
);

export function* generatePorchSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const frame of getPorchFrames(project, floorId)) yield createFrameSolids(frame.room, frame);
}
