import type { DimensionPrimitive } from '@atrio/drawing';
import {
  createRandom,
  findWallCurve,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getFloorGeometry,
  getLeftNormal,
  getPolygonEdges,
  getRegionRings,
  getStairGeometry,
  getWallOpenings,
  getWallPoint,
  groupItems,
  type Point,
  type Project,
  removeCollinearPoints,
  subtractVectors,
  toWallCoordinates,
} from '@atrio/engine';

import { solveLeastSquares } from './leastSquares';

/** A printed length between two ticks. */
export type Figure = Pick<DimensionPrimitive, 'start' | 'end'> & { length: number };

/** The sum of `weight` × the displacement of `point` along `direction` equals `value`. */
interface Constraint {
  terms: { point: Point; direction: Point; weight: number }[];
  value: number;
}

// Lengths are in meters.
const TOLERANCE = 0.004;
const MAX_SKEW = 0.0002;
/** The sketch that the builder starts from misplaces every point by up to this distance. */
const SKETCH_ERROR = 0.5;

function linkPoints(start: Point, end: Point, direction: Point, value = 0): Constraint {
  return {
    terms: [
      { point: start, direction, weight: -1 },
      { point: end, direction, weight: 1 },
    ],
    value,
  };
}

/** Returns the ticks of the figures along `axis`, and those of `targets` that their extension lines meet. */
function getTickedPoints(figures: Figure[], targets: Point[], axis: Point): Point[] {
  const ticks = figures
    .filter(({ start, end }) => Math.abs(getCrossProduct(subtractVectors(end, start), axis)) < MAX_SKEW)
    .flatMap(({ start, end }) => [start, end]);
  const isTicked = (target: Point): boolean =>
    ticks.some((tick) => Math.abs(getDotProduct(subtractVectors(target, tick), axis)) < TOLERANCE);
  return [...ticks, ...targets.filter(isTicked)];
}

/** Points that are in line across `axis` stay so. */
function alignPoints(points: Point[], axis: Point): Constraint[] {
  const sorted = [...points].sort((a, b) => getDotProduct(subtractVectors(a, b), axis));
  return sorted
    .slice(1)
    .flatMap((point, index) =>
      getDotProduct(subtractVectors(point, sorted[index]), axis) < TOLERANCE
        ? linkPoints(sorted[index], point, axis)
        : [],
    );
}

/** The faces of a straight wall are straight and parallel, and those of a curved one are concentric. */
function getWallConstraints(
  project: Project,
  floorId: string,
  points: Point[],
  radii: number[],
): Constraint[] {
  const runs = groupItems(getFloorGeometry(project, floorId).walls, ({ wall }) => wall.arcId ?? wall.id);
  return [...runs.values()].flatMap((run) => {
    const curve = findWallCurve(project, run[0].wall.id);
    // Unknowns without a position: the displacement of a center or the turn of a wall, and the offset of each face.
    const [shared, ...offsets]: Point[] = [
      [0, 0],
      [0, 0],
      [0, 0],
    ];
    return [1, -1].flatMap((sign, index) => {
      const offsetTerm = { point: offsets[index], direction: [1, 0] as Point, weight: -1 };
      const constraints = run.flatMap(({ wall, direction, length }) =>
        points.flatMap((point): Constraint[] => {
          const [distance, offset] = toWallCoordinates(wall, point);
          const reach = curve ? wall.thickness : 3 * wall.thickness;
          if (
            Math.abs(offset - (sign * wall.thickness) / 2) > TOLERANCE ||
            distance < -reach ||
            distance > length + reach
          )
            return [];
          const normal = getLeftNormal(direction);
          const sharedTerm = { point: shared, direction: normal, weight: curve ? -1 : -distance };
          return [{ terms: [{ point, direction: normal, weight: 1 }, offsetTerm, sharedTerm], value: 0 }];
        }),
      );
      const radius =
        curve && curve.arc.radius - (Math.sign(curve.arc.sweep) * sign * run[0].wall.thickness) / 2;
      const hasRadius =
        radius !== undefined && radii.some((printed) => Math.abs(printed - radius) < TOLERANCE);
      return hasRadius ? [...constraints, { terms: [offsetTerm], value: 0 }] : constraints;
    });
  });
}

/**
 * Rebuilds a floor as a builder would: from a sketch that shows only which faces are square, straight, parallel or in
 * line, and from `figures` and `radii`. Returns how far each corner, jamb and end of a first riser is from the truth.
 * `axis` is the direction of an exterior chain.
 */
export function getRebuildErrors(
  project: Project,
  floorId: string,
  { figures, radii, axis }: { figures: Figure[]; radii: number[]; axis: Point },
): { point: Point; error: number }[] {
  const { wallRegions, walls } = getFloorGeometry(project, floorId);
  // A bend of a few millimeters in a straight face is no corner.
  const rings = wallRegions.flatMap(getRegionRings).map((ring) => removeCollinearPoints(ring, TOLERANCE));
  const jambs = walls.flatMap(({ wall }) =>
    getWallOpenings(project, wall.id)
      .flatMap(({ offset, width }) => [offset, offset + width])
      .map((distance) => [1, -1].map((sign) => getWallPoint(wall, distance, (sign * wall.thickness) / 2))),
  );
  const risers = project.stairs
    .map((stair) => getStairGeometry(project, stair))
    .filter(({ lowerFloor }) => lowerFloor.id === floorId)
    .map(({ treads }) => [treads[0].innerEdge[0], treads[0].outerEdge[0]]);
  const targets = [...rings, ...jambs, ...risers].flat();
  const ticks = figures.flatMap(({ start, end }) => [start, end]);
  const points = [...targets, ...ticks];
  const edges = [...rings.flatMap(getPolygonEdges), ...risers];
  const wallEnds = walls.flatMap(({ wall, length, direction }) =>
    edges
      .filter((edge) =>
        [0, length].some((end) =>
          edge.every((point) => {
            const [distance, offset] = toWallCoordinates(wall, point);
            return Math.abs(distance - end) < TOLERANCE && Math.abs(offset) < wall.thickness;
          }),
        ),
      )
      .map(([start, end]) => linkPoints(start, end, direction)),
  );

  const constraints = [
    ...figures.map(({ start, end, length }) =>
      linkPoints(start, end, getDirection(start, end), length - getDistance(start, end)),
    ),
    ...[axis, getLeftNormal(axis)].flatMap((direction) => [
      ...alignPoints(
        [
          ...edges
            .filter(
              ([start, end]) => Math.abs(getDotProduct(subtractVectors(end, start), direction)) < TOLERANCE,
            )
            .flat(),
          ...getTickedPoints(figures, targets, direction),
        ],
        direction,
      ),
      ...points.flatMap((point) =>
        targets
          .filter((target) => target !== point && getDistance(target, point) < TOLERANCE)
          .map((target) => linkPoints(target, point, direction)),
      ),
      { terms: [{ point: targets[0], direction, weight: 1 }], value: 0 },
    ]),
    ...jambs.map(([left, right]) => linkPoints(left, right, getLeftNormal(getDirection(left, right)))),
    ...wallEnds,
    ...getWallConstraints(project, floorId, points, radii),
  ];

  const unknowns = [
    ...new Set([...targets, ...constraints.flatMap(({ terms }) => terms.map(({ point }) => point))]),
  ];
  const indices = new Map(unknowns.map((point, index) => [point, index]));
  const equations = constraints.map(({ terms, value }) => ({
    terms: terms.flatMap(({ point, direction, weight }) =>
      direction.map((component, offset) => ({
        index: 2 * (indices.get(point) ?? 0) + offset,
        factor: weight * component,
      })),
    ),
    value,
  }));
  const random = createRandom('sketch');
  const sketch = Array.from({ length: 2 * unknowns.length }, () => random(-SKETCH_ERROR, SKETCH_ERROR));
  const displacements = solveLeastSquares(equations, sketch);
  return targets.map((point, index) => ({
    point,
    error: Math.hypot(displacements[2 * index], displacements[2 * index + 1]),
  }));
}
