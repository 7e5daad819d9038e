import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point3 } from '../../foundation/math/point';
import type { Project } from '../../model/schemas/projectSchema';
import type { Ramp } from '../../model/schemas/rampSchema';
import { trimSolidsAtRoofs } from '../headroom/trimSolids';
import { hasDetail } from '../model-detail/modelDetail';
import { getRailingSolids } from '../railings/railingSolids';
import { getRampGeometry, triangulateStrip, type RampGeometry } from '../ramps/rampGeometry';
import type { Solid } from '../solids/solid';
import { getElementRailings } from './floorRailings';

const DECK_THICKNESS = 0.15;
/** A ramp up to this rise is a solid wedge. A higher one is a deck that can be walked under. */
const MAX_WEDGE_RISE = 1.5;
/** Separates a level ramp's surface from the floor, which would otherwise be coplanar. */
const LEVEL_RAMP_LIFT = 0.01;

const buildRampSolids = memoizeByReference((geometry: RampGeometry, ramp: Ramp): Solid[] => {
  const { leftEdge, rightEdge, walkLine, rise } = geometry;
  const minElevation = walkLine[0][2] + Math.min(rise, 0);
  const isWedge = Math.abs(rise) <= MAX_WEDGE_RISE;
  const toTop = ([x, y, z]: Point3): Point3 => [x, y, rise === 0 ? z + LEVEL_RAMP_LIFT : z];
  const toBottom = ([x, y, z]: Point3): Point3 => [x, y, (isWedge ? minElevation : z) - DECK_THICKNESS];

  const perimeter = [...rightEdge, ...[...leftEdge].reverse()];
  const sides = perimeter.map((start, index) => {
    const end = perimeter[(index + 1) % perimeter.length];
    return [toBottom(start), toBottom(end), toTop(end), toTop(start)];
  });
  const surface = triangulateStrip(leftEdge.map(toTop), rightEdge.map(toTop));
  const underside = triangulateStrip(leftEdge.map(toBottom), rightEdge.map(toBottom)).map((triangle) =>
    triangle.reverse(),
  );
  const faces = [
    ...surface.map((vertices) => ({ materialId: ramp.materialId, vertices })),
    ...[...underside, ...sides].map((vertices) => ({ materialId: FIXTURE_APPEARANCES.slab.id, vertices })),
  ];
  return [{ elementId: ramp.id, layer: 'ramps', faces }];
});

/** Builds and yields the ramps that rise from a floor with their railings, and the guards around its ramp voids. */
export function* generateRampSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const ramp of project.ramps) {
    const geometry = getRampGeometry(project, ramp);
    const upperFloor = geometry.voids.at(-1)?.floor ?? geometry.lowerFloor;
    if (geometry.lowerFloor.id === floorId) yield buildRampSolids(geometry, ramp);
    for (const railing of getElementRailings(project, floorId, ramp, geometry))
      yield trimSolidsAtRoofs(
        project,
        upperFloor,
        getRailingSolids(railing, hasDetail(project, 'balusters')),
      );
  }
}
