import { groupItems, memoizeByReference } from '@atrio/engine';

import type { MeshPart } from '../meshes/meshPart';
import { ObjectGeometry } from './objectGeometry';

/** One primitive of an object within a merged geometry. */
interface PlacementRef {
  geometry: ObjectGeometry;
  index: number;
}

const getRefsByObjectId = memoizeByReference((geometry: ObjectGeometry) =>
  groupItems(
    geometry.placements.map((_, index): PlacementRef => ({ geometry, index })),
    ({ index }) => geometry.placements[index].objectId,
  ),
);

export const findPlacements = memoizeByReference((parts: MeshPart[], objectId: string): PlacementRef[] =>
  parts.flatMap(({ geometry }) =>
    geometry instanceof ObjectGeometry ? (getRefsByObjectId(geometry).get(objectId) ?? []) : [],
  ),
);
