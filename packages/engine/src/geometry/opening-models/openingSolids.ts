import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point, Point3 } from '../../foundation/math/point';
import { getCrossProduct, offsetPoint, scaleVector } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import { getFloor } from '../../model/queries/floorQueries';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getFloorGeometry } from '../floors/floorGeometry';
import { hasDetail } from '../model-detail/modelDetail';
import { getBuiltOpening } from '../openings/doorLevels';
import { getOpeningHost } from '../openings/openingHost';
import { concatSolids } from '../solids/concatSolids';
import { triangulateFace } from '../solids/faces';
import { createLoft } from '../solids/primitives';
import type { Face, LeafMotion, Solid } from '../solids/solid';
import type { WallSide } from '../walls/wallAxis';
import type { OpeningPart, PartMotion } from './openingPart';
import { getOpeningParts } from './openingParts';
import { getOpeningPlacement, getPlacementPoint, type OpeningPlacement } from './openingPlacement';

const SWING_ANGLE = 90;

function placeMotion(motion: PartMotion, placement: OpeningPlacement, sillElevation: number): LeafMotion {
  const { xAxis, depthAxis } = placement;
  if (motion.type === 'slide') {
    return { type: 'translation', offset: toPoint3(scaleVector(xAxis, motion.distance), 0) };
  }
  if (motion.type === 'tilt') {
    const pivot = toPoint3(placement.origin, sillElevation + motion.height);
    return { type: 'tilt', pivot, direction: depthAxis, distance: motion.height };
  }
  const degrees = SWING_ANGLE * motion.direction * Math.sign(getCrossProduct(xAxis, depthAxis));
  return { type: 'rotation', pivot: getPlacementPoint(placement, motion.hingeX, motion.hingeDepth), degrees };
}

function createPartFace(
  { outline, holes, materialId }: OpeningPart,
  toVertex: (point: Point) => Point3,
): Face {
  return {
    materialId,
    vertices: outline.map(toVertex),
    holes: holes?.map((hole) => hole.map(toVertex).reverse()),
  };
}

/** All openings of one style and size share this result. A leaded window has a hundred holes. */
const triangulatePart = memoizeByReference((part: OpeningPart): readonly number[] =>
  triangulateFace(createPartFace(part, (point) => toPoint3(point, 0))),
);

export function placeFaces(
  part: OpeningPart,
  { origin, xAxis, depthAxis }: Pick<OpeningPlacement, 'origin' | 'xAxis' | 'depthAxis'>,
  sillElevation: number,
): Face[] {
  const { depth, materialId } = part;
  const createCap = (capDepth: number): Face => {
    const capOrigin = offsetPoint(origin, depthAxis, capDepth);
    const toVertex = (point: Point): Point3 => [
      capOrigin[0] + xAxis[0] * point[0],
      capOrigin[1] + xAxis[1] * point[0],
      sillElevation + point[1],
    ];
    const cap = createPartFace(part, toVertex);
    return part.holes?.length ? { ...cap, triangles: triangulatePart(part) } : cap;
  };
  // The normal of a counter-clockwise outline points to the right of `xAxis`.
  const facesPositiveDepth = getCrossProduct(xAxis, depthAxis) < 0;
  return facesPositiveDepth
    ? createLoft(createCap(depth[0]), createCap(depth[1]), materialId)
    : createLoft(createCap(depth[1]), createCap(depth[0]), materialId);
}

const buildOpeningSolids = memoizeByReference(
  (
    opening: Opening,
    wall: Wall,
    floorElevation: number,
    isFacade: boolean,
    exteriorSide: WallSide | null,
    isDetailed: boolean,
  ): Solid[] => {
    const placement = getOpeningPlacement(opening, wall, exteriorSide);
    if (!placement) return [];
    const getLeafMotion = memoizeByReference((motion: PartMotion) =>
      placeMotion(motion, placement, floorElevation + opening.sill),
    );
    return getOpeningParts(placement.style, placement.size, isDetailed).map((part) => ({
      elementId: opening.id,
      layer: opening.kind === 'door' ? 'doors' : 'windows',
      faces: placeFaces(part, placement, floorElevation + opening.sill),
      isFacade,
      motion: part.motion && getLeafMotion(part.motion),
    }));
  },
);

/** Builds and yields the solids of each door and window of a floor. */
export function* generateOpeningSolids(project: Project, floorId: string): Generator<Solid[]> {
  const { elevation } = getFloor(project, floorId);
  const { wallsById } = getFloorGeometry(project, floorId);
  const isDetailed = hasDetail(project, 'openingModels');
  for (const opening of project.openings) {
    const host = wallsById.get(opening.wallId);
    if (!host) continue;
    const builtOpening = getBuiltOpening(project, opening);
    const wall = getOpeningHost(project, builtOpening, host.wall);
    yield buildOpeningSolids(builtOpening, wall, elevation, host.isExterior, host.exteriorSide, isDetailed);
  }
}

/** Returns the doors and windows of a floor. The solids of one leaf share one `motion` object. */
export function getOpeningSolids(project: Project, floorId: string): Solid[] {
  return concatSolids([...generateOpeningSolids(project, floorId)]);
}
