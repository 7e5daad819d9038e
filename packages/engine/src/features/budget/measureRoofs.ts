import { resolveRoofOpeningStyle } from '@atrio/catalog';

import { doIntervalsOverlap } from '../../foundation/math/interval';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { getOpeningHost } from '../../geometry/openings/openingHost';
import {
  getClippedOpeningSize,
  getOpeningCenter,
  getOpeningInterval,
  getWallOpenings,
} from '../../geometry/openings/openingQueries';
import { getPorchFrames } from '../../geometry/porches/porchFrame';
import { getWallGables } from '../../geometry/roofs/gableWalls';
import { getRoofCuts, getRoofGeometry } from '../../geometry/roofs/placedRoof';
import { getRoofQuantities } from '../../geometry/roofs/roofQuantities';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { getConstructionItem, getMaterialItem } from './budgetItems';
import { createTerms, type Measurement, type Term } from './measurement';
import { getSizedOpening } from './sizedOpening';

/** Returns the parts of a wall's openings that are in its gable under `roof`, as subtracted terms. */
function getGableOpeningTerms(project: Project, roof: Roof, wallId: string): Term[] {
  const wall = findEntity(project, 'walls', wallId);
  if (!wall) return [];
  return getWallOpenings(project, wallId).flatMap((opening) => {
    const gable = getWallGables(project, wall).find(
      (candidate) =>
        getOpeningCenter(opening) < candidate.end + TOLERANCE &&
        doIntervalsOverlap(getOpeningInterval(opening), candidate),
    );
    const { width, height } = getClippedOpeningSize(opening, getOpeningHost(project, opening, wall));
    const gableHeight = roundCoordinate(height - getClippedOpeningSize(opening, wall).height);
    return gable?.placement.roof.id === roof.id && gableHeight > 0
      ? { operands: [width, gableHeight], isSubtracted: true }
      : [];
  });
}

function measureRoof(project: Project, roof: Roof): Measurement[] {
  const { surfaces, cutSurfaces, downpipeCount, gableWalls } = getRoofQuantities(project, roof);
  const source = { groupId: 'roof', element: { kind: 'roof', id: roof.id }, floorId: roof.floorId } as const;
  const surfaceTerms = [
    ...surfaces.map(({ planArea, pitch }) => ({ operands: [planArea], pitch })),
    ...cutSurfaces.map(({ planArea, pitch }) => ({ operands: [planArea], pitch, isSubtracted: true })),
  ];
  const eaves = roof.gutters ? getRoofGeometry(project, roof).eaves : [];
  const eaveLengths = eaves.map(({ segment }) => getDistance(...segment));
  const newGableWalls = gableWalls.filter(({ wallId }) => !findEntity(project, 'walls', wallId)?.isExisting);
  return [
    { ...source, item: getMaterialItem(project, roof.materialId), terms: surfaceTerms },
    { ...source, item: getConstructionItem('gutter'), terms: createTerms(...eaveLengths) },
    { ...source, item: getConstructionItem('downpipe'), terms: createTerms(downpipeCount) },
    ...newGableWalls.map(({ wallId, area }): Measurement => ({
      groupId: 'walls',
      item: getConstructionItem('gable-walls'),
      element: { kind: 'wall', id: wallId },
      floorId: roof.floorId,
      terms: [...createTerms(area), ...getGableOpeningTerms(project, roof, wallId)],
    })),
  ];
}

function measurePorchFrames(project: Project, floorId: string): Measurement[] {
  return getPorchFrames(project, floorId).flatMap(({ room, posts, beams }) => {
    const source = { groupId: 'roof', element: { kind: 'room', id: room.id }, floorId } as const;
    const beamLengths = beams.map(({ axis }) => getDistance(...axis));
    return [
      { ...source, item: getConstructionItem('porch-post'), terms: createTerms(posts.length) },
      { ...source, item: getConstructionItem('porch-beam'), terms: createTerms(...beamLengths) },
    ];
  });
}

/** Measures the covering, drainage and gable walls of all roofs, and the frames of the porches. */
export function measureRoofs(project: Project): Measurement[] {
  return [
    ...project.roofs.flatMap((roof) => measureRoof(project, roof)),
    ...project.floors.flatMap(({ id }) => measurePorchFrames(project, id)),
  ];
}

/** Counts the new roof windows, and measures the width of the new dormers. */
export function measureRoofOpenings(project: Project): Measurement[] {
  return project.floors
    .flatMap(({ id }) => getRoofCuts(project, id))
    .filter(({ opening }) => !opening.isExisting)
    .map(({ opening }) => {
      const { id, floorId, styleId, width } = opening;
      const { item, size } = getSizedOpening(styleId, opening, resolveRoofOpeningStyle(styleId).defaultSize);
      return {
        groupId: 'roof',
        item,
        size,
        element: { kind: 'roofOpening', id },
        floorId,
        terms: createTerms(item.unit === 'm' ? width : 1),
      };
    });
}
