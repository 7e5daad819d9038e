import { FIXTURE_APPEARANCES, resolveRoofOpeningStyle } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import {
  clipToHalfPlane,
  createOutwardStrip,
  getRegionEdges,
  removeSpikes,
} from '../../foundation/math/regionEdges';
import { interpolatePoint } from '../../foundation/math/vector';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { getRoomCeilings } from '../object-placement/ceilingHeight';
import type { RoofCut } from '../roofs/roofCuts';
import { getUndersideElevation } from '../roofs/roofPlacement';
import { getPlaneRise } from '../roofs/roofPlanes';
import { EDGE_TOLERANCE } from '../roofs/segmentOverlap';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { createDormerFaces } from './dormerFaces';
import { getLitRooms } from './roofOpeningQueries';
import { getRoofCuts } from '../roofs/placedRoof';
import { createRoofWindowFaces } from './roofWindowFaces';

const LINING_THICKNESS = 0.02;

/** Returns the sides of the shaft that leads from the hole in the roof down to a level ceiling. */
function createLightWellFaces({ site, hole }: RoofCut, ceilingElevation: number): Face[][] {
  return getRegionEdges(hole).flatMap((edge) => {
    const host =
      findMinimum(site.hosts, (plane) => getPlaneRise(plane, interpolatePoint(...edge, 0.5))) ??
      site.hosts[0];
    const getTopElevation = (point: Point): number => getUndersideElevation(site.roof, host, point);
    const outline = removeSpikes(
      clipToHalfPlane(
        createOutwardStrip(edge, LINING_THICKNESS),
        (point) => getTopElevation(point) - ceilingElevation - EDGE_TOLERANCE,
      ),
    );
    return outline.length > 0
      ? [
          createPrism({
            outline,
            bottom: ceilingElevation,
            top: getTopElevation,
            materialId: FIXTURE_APPEARANCES.whiteTrim.id,
          }),
        ]
      : [];
  });
}

const createSolids = memoizeByReference((cut: RoofCut, ceilingElevation: number | undefined): Solid[] => {
  const style = resolveRoofOpeningStyle(cut.opening.styleId);
  return [
    ...(style.kind === 'dormer' ? createDormerFaces(cut, style) : createRoofWindowFaces(cut, style)),
    ...(ceilingElevation === undefined ? [] : createLightWellFaces(cut, ceilingElevation)),
  ].map((faces) => ({ elementId: cut.opening.id, layer: 'roofs', faces }));
});

/** Builds and yields each roof window and dormer of a floor. */
export function* generateRoofOpeningSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const cut of getRoofCuts(project, floorId)) {
    const roomIds = getLitRooms(project, cut).map(({ id }) => id);
    const ceilings = getRoomCeilings(project, getFloor(project, floorId)).filter(({ room }) =>
      roomIds.includes(room.id),
    );
    yield createSolids(cut, findMinimum(ceilings, ({ elevation }) => elevation)?.elevation);
  }
}
