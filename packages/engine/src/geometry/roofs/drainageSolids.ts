import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByValue } from '../../foundation/caches/valueCache';
import type { Point, Point3 } from '../../foundation/math/point';
import { isPointInAnyRegion } from '../../foundation/math/polygon';
import { clampValue } from '../../foundation/math/scalar';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getUnitVector,
  offsetPoint,
} from '../../foundation/math/vector';
import { normalizeVector3, offsetPoint3, subtractVectors3, toPoint3 } from '../../foundation/math/vector3';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { createCylinder } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { getTerrainHeight } from '../terrain/terrainHeight';
import { getDownpipes, GUTTER_RADIUS, type Downpipe } from './downpipes';
import { getGutterRuns, type GutterRun } from './gutterRuns';
import { sweepRoofLine } from './lineSweep';
import type { PlacedRoof } from './placedRoof';
import { getRoofElevation } from './roofElevation';
import type { RoofLine } from './roofLines';

interface GroundedDownpipe extends Downpipe {
  /** Elevation of the ground, terrace or roof on which the pipe ends. */
  bottomElevation: number;
}

const MATERIAL_ID = FIXTURE_APPEARANCES.darkSteel.id;
/** Distance from the roof's surface down to the rim of the gutter. */
const GUTTER_DROP = 0.035;
const GUTTER_THICKNESS = 0.012;
const GUTTER_ARC_DEGREES = [180, 225, 270, 315, 360];
const MAX_MITER = 4;
const PIPE_RADIUS = 0.042;
const PIPE_SEGMENT_COUNT = 8;
/** Distance from the soffit's edge down to the bend that leads a pipe to the wall. */
const OUTLET_LENGTH = 0.08;
/** Fall of that bend for each meter of its run. */
const BEND_SLOPE = 0.55;

function getGutterArc(radius: number): Point[] {
  return GUTTER_ARC_DEGREES.map((angle) =>
    offsetPoint([GUTTER_RADIUS, -GUTTER_DROP], getUnitVector(angle), radius),
  );
}

const GUTTER_PROFILE = [
  ...getGutterArc(GUTTER_RADIUS),
  ...getGutterArc(GUTTER_RADIUS - GUTTER_THICKNESS).reverse(),
];

/** Returns the tangent of half the turn from `eave` to `next`, or 0 at the free end of a gutter. */
function getMiter(eave: RoofLine | undefined, next: RoofLine | undefined): number {
  if (!eave || !next) return 0;
  const [a, b] = [getDirection(...eave.segment), getDirection(...next.segment)];
  const turn = Math.atan2(getCrossProduct(a, b), getDotProduct(a, b));
  return clampValue(Math.tan(turn / 2), -MAX_MITER, MAX_MITER);
}

function createGutterFaces(placedRoof: PlacedRoof, { eaves, isClosed }: GutterRun): Face[][] {
  const findEave = (index: number): RoofLine | undefined =>
    isClosed ? eaves.at(index % eaves.length) : eaves[index];
  return eaves.map((eave, index) =>
    sweepRoofLine(placedRoof, eave, {
      profile: GUTTER_PROFILE,
      materialId: MATERIAL_ID,
      miters: [getMiter(findEave(index - 1), eave), getMiter(eave, findEave(index + 1))],
    }),
  );
}

function getPipePath(
  { outlet, position, eaveElevation, bottomElevation }: GroundedDownpipe,
  roofDepth: number,
): Point3[] {
  const top = toPoint3(outlet, eaveElevation - GUTTER_DROP - GUTTER_RADIUS);
  const bendRun = getDistance(outlet, position);
  const bendTop = eaveElevation - roofDepth - OUTLET_LENGTH;
  const bendBottom = bendTop - BEND_SLOPE * bendRun;
  if (bendRun === 0 || bendBottom <= bottomElevation) return [top, toPoint3(position, bottomElevation)];
  return [
    top,
    toPoint3(outlet, bendTop),
    toPoint3(position, bendBottom),
    toPoint3(position, bottomElevation),
  ];
}

function createPipeFaces(path: Point3[]): Face[][] {
  return path.slice(1).map((end, index) => {
    const start = path[index];
    const axis = normalizeVector3(subtractVectors3(end, start));
    // The sections overlap so that their joints are closed.
    return createCylinder({
      start: offsetPoint3(start, axis, -PIPE_RADIUS / 2),
      end: offsetPoint3(end, axis, PIPE_RADIUS / 2),
      radius: PIPE_RADIUS,
      segmentCount: PIPE_SEGMENT_COUNT,
      materialId: MATERIAL_ID,
    });
  });
}

function getBottomElevation(project: Project, { position, eaveElevation }: Downpipe): number {
  const maxElevation = eaveElevation - GUTTER_DROP - GUTTER_RADIUS;
  const terraceElevations = project.floors
    .filter(({ elevation }) => elevation < maxElevation)
    .filter(({ id }) => isPointInAnyRegion(position, getFloorExtent(project, id)))
    .map(({ elevation }) => elevation);
  const roofElevation = getRoofElevation(project, position, maxElevation) ?? -Infinity;
  return Math.max(getTerrainHeight(project, position), roofElevation, ...terraceElevations);
}

const createDrainageSolids = memoizeByValue(
  (placedRoof: PlacedRoof, downpipes: GroundedDownpipe[]): Solid[] =>
    [
      ...getGutterRuns(placedRoof.geometry.eaves).flatMap((run) => createGutterFaces(placedRoof, run)),
      ...downpipes.flatMap((downpipe) => createPipeFaces(getPipePath(downpipe, placedRoof.depth))),
    ].map((faces) => ({ elementId: placedRoof.roof.id, layer: 'drainage', faces })),
);

/** Returns the gutters and downpipes of a roof. */
export function getDrainageSolids(project: Project, placedRoof: PlacedRoof): Solid[] {
  if (!placedRoof.roof.gutters) return [];
  const downpipes = getDownpipes(project, placedRoof.roof).map((downpipe) => ({
    ...downpipe,
    bottomElevation: getBottomElevation(project, downpipe),
  }));
  return createDrainageSolids(placedRoof, downpipes);
}
