import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { groupItems } from '../../foundation/math/collections';
import { getIntervalLength } from '../../foundation/math/interval';
import { sumBy } from '../../foundation/math/scalar';
import { areParallel } from '../../foundation/math/vector';
import type { Endpoint, WallBody } from '../walls/wallGraph';
import type { MovingEdge } from './movingEdges';
import type { OffsetVariable } from './wallOffsets';

// Costs are relative to that of moving one meter of wall.
const FREE_END_COST = 0.001;
const PARTITION_COST = 0.05;
/** For each meter of a wall's faces in the rooms that the user is not editing. */
const OTHER_ROOM_COST = 4;
/** Per meter to the north or east, so that of two equal walls the south or west one stays. */
const POSITION_DISCOUNT = 1e-5;

function isCorner({ junction, direction }: Endpoint): boolean {
  return junction.some((other) => !areParallel(other.direction, direction));
}

/** Returns the walls that have a room on each side. */
export function findInnerWalls(edges: MovingEdge[]): Set<WallBody> {
  const contacts = edges.flatMap((edge) => edge.contacts);
  const leftWalls = new Set(contacts.filter(({ side }) => side === 'left').map(({ body }) => body));
  return new Set(
    contacts.filter(({ side, body }) => side === 'right' && leftWalls.has(body)).map(({ body }) => body),
  );
}

/**
 * Returns the cost of moving each variable by one meter. A partition between two T-junctions moves at the expense
 * of the room behind it. Any other wall avoids changing the `otherEdges`.
 */
export function createMoveCosts(
  innerWalls: ReadonlySet<WallBody>,
  otherEdges: MovingEdge[],
): (variable: OffsetVariable) => number {
  const otherContacts = groupItems(
    otherEdges.flatMap(({ contacts }) => contacts),
    ({ body }) => body,
  );

  function getWallCost(body: WallBody): number {
    const { length, endpoints, minX, minY } = body;
    const isPartition = innerWalls.has(body) && !endpoints.some(isCorner);
    const cost = isPartition
      ? PARTITION_COST * length
      : length + OTHER_ROOM_COST * sumBy(otherContacts.get(body) ?? [], getIntervalLength);
    return cost * (1 - POSITION_DISCOUNT * (minX + minY));
  }

  return memoizeByReference((variable: OffsetVariable) =>
    'wall' in variable ? getWallCost(variable) : FREE_END_COST,
  );
}
