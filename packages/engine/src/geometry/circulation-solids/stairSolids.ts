import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBoundsCorners } from '../../foundation/math/bounds';
import { intersectShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { getDirection, getLeftNormal, offsetPoint, subtractVectors } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Stair } from '../../model/schemas/stairSchema';
import { trimSolidsAtRoofs } from '../headroom/trimSolids';
import { hasDetail } from '../model-detail/modelDetail';
import { RAILING_HEIGHT } from '../railings/railing';
import { createPlate, getRailingSolids } from '../railings/railingSolids';
import { concatSolids } from '../solids/concatSolids';
import { createCylinder, createExtrusion, createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { getStairGeometry, TREAD_THICKNESS, type StairGeometry } from '../stairs/stairGeometry';
import { SPIRAL_COLUMN_RADIUS } from '../stairs/stairLayout';
import type { StairTread } from '../stairs/stairTread';
import { getElementRailings } from './floorRailings';

const NOSING_DEPTH = 0.025;
const STRINGER_THICKNESS = 0.076;
const STRINGER_MARGIN = 0.02;
const COLUMN_CAP_HEIGHT = 0.05;
const { darkSteel, whiteTrim } = FIXTURE_APPEARANCES;

function createTreadBoard({ innerEdge, outerEdge, elevation }: StairTread, stair: Stair): Face[] {
  const riserDirection = getDirection(innerEdge[0], outerEdge[0]);
  const nosingOffset = stair.turn === 'left' ? -NOSING_DEPTH : NOSING_DEPTH;
  const nosing = [innerEdge[0], outerEdge[0]].map((point) =>
    offsetPoint(point, getLeftNormal(riserDirection), nosingOffset),
  );
  const outline = [...nosing, ...outerEdge.slice(1), innerEdge[innerEdge.length - 1]];
  const textureAxis = toPoint3(riserDirection, 0);
  const [top, ...otherFaces] = createPrism({
    outline,
    bottom: elevation - TREAD_THICKNESS,
    top: elevation,
    materialId: stair.materialId,
  });
  return [{ ...top, textureAxis }, ...otherFaces];
}

/** Returns the stepped body under a straight `flight`. Its soffit meets the underside of the slab above. */
function createFlightBodies(
  flight: StairTread[],
  { builtRiser, builtTread, bottomElevation }: StairGeometry,
): Face[][] {
  if (flight.length === 0) return [];
  const [{ innerEdge, outerEdge, elevation: firstElevation }] = flight;
  const run = flight.length * builtTread;
  const topElevation = flight[flight.length - 1].elevation;
  const sideProfile: Point[] = [
    [run, topElevation - SLAB_THICKNESS],
    [0, firstElevation - builtRiser - SLAB_THICKNESS],
    ...flight.flatMap(({ elevation }, index): Point[] => [
      [index * builtTread, elevation - TREAD_THICKNESS],
      [(index + 1) * builtTread, elevation - TREAD_THICKNESS],
    ]),
  ];
  const aboveFloor = getBoundsCorners({ minX: 0, maxX: run, minY: bottomElevation, maxY: topElevation });
  const direction = getDirection(innerEdge[0], innerEdge[1]);
  return intersectShapes([sideProfile], [aboveFloor]).map(({ polygon }) =>
    createExtrusion({
      profile: polygon.map(([distance, elevation]) =>
        toPoint3(offsetPoint(innerEdge[0], direction, distance), elevation),
      ),
      offset: toPoint3(subtractVectors(outerEdge[0], innerEdge[0]), 0),
      materialId: whiteTrim.id,
    }),
  );
}

function createFlightStructure(geometry: StairGeometry): Face[][] {
  const { treads, builtRiser } = geometry;
  const landingIndex = treads.findIndex((tread) => tread.innerEdge.length === 1);
  if (landingIndex < 0) return createFlightBodies(treads, geometry);
  const { polygon, elevation } = treads[landingIndex];
  return [
    ...createFlightBodies(treads.slice(0, landingIndex), geometry),
    createPrism({
      outline: polygon,
      bottom: elevation - builtRiser - SLAB_THICKNESS,
      top: elevation - TREAD_THICKNESS,
      materialId: whiteTrim.id,
    }),
    ...createFlightBodies(treads.slice(landingIndex + 1), geometry),
  ];
}

function createSpiralStructure(center: Point, geometry: StairGeometry): Face[][] {
  const { bottomElevation, topElevation, builtRiser, railings } = geometry;
  const column = createCylinder({
    start: toPoint3(center, bottomElevation),
    end: toPoint3(center, topElevation + RAILING_HEIGHT + COLUMN_CAP_HEIGHT),
    radius: SPIRAL_COLUMN_RADIUS,
    materialId: darkSteel.id,
  });
  const stringer = {
    bottom: -builtRiser - TREAD_THICKNESS - STRINGER_MARGIN,
    top: STRINGER_MARGIN,
    thickness: STRINGER_THICKNESS,
    materialId: whiteTrim.id,
  };
  return [column, ...railings.map((segment) => createPlate(segment, stringer))];
}

const buildStairSolids = memoizeByReference((geometry: StairGeometry, stair: Stair): Solid[] => {
  const { treads, well } = geometry;
  return [
    ...treads.map((tread) => createTreadBoard(tread, stair)),
    ...(well ? createSpiralStructure(well.center, geometry) : createFlightStructure(geometry)),
  ].map((faces) => ({ elementId: stair.id, layer: 'stairs', faces }));
});

/** Builds and yields the stairs that rise from a floor with their railings, and the guards around its stair voids. */
export function* generateStairSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const stair of project.stairs) {
    const geometry = getStairGeometry(project, stair);
    if (geometry.lowerFloor.id === floorId) yield buildStairSolids(geometry, stair);
    for (const railing of getElementRailings(project, floorId, stair, geometry))
      yield trimSolidsAtRoofs(
        project,
        geometry.upperFloor,
        getRailingSolids(railing, hasDetail(project, 'balusters')),
      );
  }
}

export function getStairSolids(project: Project, floorId: string): Solid[] {
  return concatSolids([...generateStairSolids(project, floorId)]);
}
