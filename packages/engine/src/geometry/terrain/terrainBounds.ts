import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds, getBounds, mergeBounds } from '../../foundation/math/bounds';
import type { Bounds } from '../../foundation/math/point';
import { roundToStep } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { getObjectBounds } from '../objects/objectGeometry';
import { getWallBounds } from '../walls/wallAxis';
import { getReliefs } from './reliefs';

const SITE_MARGIN = 12;
/** The site grows in steps of this many meters, so that most edits leave its bounds unchanged. */
const SITE_STEP = 8;

/** Returns the plan rectangle of `getTerrainSolid`, along which the ground is lawn at level 0. */
export const getTerrainBounds = memoizeByReference(
  ({ walls, objects, terrainFeatures, plots }: Project): Bounds => {
    const elementBounds = [
      ...walls.map(getWallBounds),
      ...objects.map(getObjectBounds),
      ...[...terrainFeatures, ...plots].map(({ polygon }) => getBounds(polygon)),
      ...getReliefs(terrainFeatures).map(({ grid }) => expandBounds(grid.bounds, grid.step)),
    ];
    const contentBounds = elementBounds.length > 0 ? mergeBounds(elementBounds) : getBounds([[0, 0]]);
    const { minX, minY, maxX, maxY } = expandBounds(contentBounds, SITE_MARGIN);
    return {
      minX: roundToStep(minX, SITE_STEP),
      minY: roundToStep(minY, SITE_STEP),
      maxX: roundToStep(maxX, SITE_STEP),
      maxY: roundToStep(maxY, SITE_STEP),
    };
  },
);
