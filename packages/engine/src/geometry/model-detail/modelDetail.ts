import { resolveOpeningStyle } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { sumBy } from '../../foundation/math/scalar';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BuildingSystem, Wall } from '../../model/schemas/wallSchema';
import { getPlanLength } from '../railings/railingSegments';
import { getRampGeometry } from '../ramps/rampGeometry';
import { getStairGeometry } from '../stairs/stairGeometry';
import { getWallLength } from '../walls/wallAxis';

/**
 * Without `buildingSystems`, walls and gables have flat faces. Without `openingModels`, a window is one pane and a
 * door is its doorway. Without `balusters`, a railing keeps its handrail and posts.
 */
type ModelDetail = 'buildingSystems' | 'openingModels' | 'balusters';

/** The faces that the details of all floors may have together. The largest template has about 22,000. */
const DETAIL_FACE_BUDGET = 120_000;

/** Measured faces for each m² of `getPaddedArea`. */
const WALL_FACE_DENSITIES: Record<BuildingSystem, number> = {
  conventional: 0,
  log: 12,
  timberFrame: 8,
  postBeam: 4,
  adobe: 3,
  rammedEarth: 7,
  quincha: 28,
};
const OPENING_FACE_DENSITIES = { stainedGlass: 160, other: 20 };
const BALUSTER_FACES_PER_METER = 50;

/** The meter that is added to each side stands for the parts that even the smallest element has. */
function getPaddedArea(width: number, height: number): number {
  return (width + 1) * (height + 1);
}

function estimateWallFaceCount(wall: Wall): number {
  return WALL_FACE_DENSITIES[wall.buildingSystem] * getPaddedArea(getWallLength(wall), wall.height);
}

function estimateOpeningFaceCount(opening: Opening): number {
  const style = resolveOpeningStyle(opening);
  const isStainedGlass = style.kind === 'window' && style.glazing === 'stained';
  const density = OPENING_FACE_DENSITIES[isStainedGlass ? 'stainedGlass' : 'other'];
  return density * getPaddedArea(opening.width, opening.height);
}

function estimateBalusterFaceCount(project: Project): number {
  const hasBalusters = ({ railing }: { railing: string }): boolean => railing === 'balusters';
  const geometries = [
    ...project.stairs.filter(hasBalusters).map((stair) => getStairGeometry(project, stair)),
    ...project.ramps.filter(hasBalusters).map((ramp) => getRampGeometry(project, ramp)),
  ];
  const segments = geometries.flatMap(({ railings, voids }) =>
    railings.concat(...voids.map(({ guards }) => guards)),
  );
  return BALUSTER_FACES_PER_METER * sumBy(segments, getPlanLength);
}

/** Returns the details that the solids of `project` omit to stay within the budget. The largest goes first. */
export const getOmittedDetails = memoizeByReference((project: Project): ModelDetail[] => {
  const estimates: { detail: ModelDetail; faceCount: number }[] = [
    { detail: 'buildingSystems', faceCount: sumBy(project.walls, estimateWallFaceCount) },
    { detail: 'openingModels', faceCount: sumBy(project.openings, estimateOpeningFaceCount) },
    { detail: 'balusters', faceCount: estimateBalusterFaceCount(project) },
  ];
  const omittedDetails: ModelDetail[] = [];
  let totalFaceCount = 0;
  for (const { detail, faceCount } of estimates.sort((a, b) => a.faceCount - b.faceCount)) {
    totalFaceCount += faceCount;
    if (totalFaceCount > DETAIL_FACE_BUDGET) omittedDetails.push(detail);
  }
  return omittedDetails;
});

export function hasDetail(project: Project, detail: ModelDetail): boolean {
  return !getOmittedDetails(project).includes(detail);
}
