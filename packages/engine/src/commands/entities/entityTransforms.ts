import { roundCoordinate } from '../../foundation/math/scalar';
import {
  transformAngle,
  transformPoint,
  transformPoints,
  transformPolygon,
  transformPose,
  transformRegion,
  type PlanTransform,
} from '../../foundation/math/transform';
import { getVectorAngle } from '../../foundation/math/vector';
import { transformKitchenRun } from '../../geometry/kitchen-runs/kitchenPath';
import { getDownhillVector } from '../../geometry/terrain/featureAxis';
import { mapWallAxis } from '../../geometry/walls/wallAxis';
import type { ELEMENT_COLLECTIONS, ElementKind } from '../../model/queries/elementRef';
import type { Entity } from '../../model/queries/entities';
import { DEFAULT_FRONT_DIRECTION } from '../../model/schemas/roofSchema';
import type { FaceFinish } from '../../model/schemas/finishSchemas';

export type ElementCollectionName = (typeof ELEMENT_COLLECTIONS)[ElementKind];

const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;

function transformSide(side: 'left' | 'right', { isMirrored }: PlanTransform): 'left' | 'right' {
  return isMirrored ? OPPOSITE_SIDES[side] : side;
}

function transformDirection(direction: number | undefined, transform: PlanTransform): number | undefined {
  return direction === undefined ? undefined : transformAngle(direction, transform);
}

/** A slope without a `direction` faces south, so it needs one to rotate. */
function transformFeatureDirection(
  feature: Entity<'terrainFeatures'>,
  transform: PlanTransform,
): number | undefined {
  const isRotatedSlope = feature.kind === 'slope' && transform.degrees !== 0;
  const defaultDirection = isRotatedSlope ? getVectorAngle(getDownhillVector(feature)) : undefined;
  return transformDirection(feature.direction ?? defaultDirection, transform);
}

function transformFaceFinish(finish: FaceFinish, transform: PlanTransform): FaceFinish {
  const [start, end] = transformPoints([finish.start, finish.end], transform);
  return transform.isMirrored ? { ...finish, start: end, end: start } : { ...finish, start, end };
}

const TRANSFORMED_FIELDS: {
  [Name in ElementCollectionName]: (entity: Entity<Name>, transform: PlanTransform) => Partial<Entity<Name>>;
} = {
  walls: (wall, transform) => ({
    ...mapWallAxis(wall, (point) => transformPoint(point, transform)),
    ...(transform.isMirrored && { leftFinishId: wall.rightFinishId, rightFinishId: wall.leftFinishId }),
  }),
  dividers: (divider, transform) => mapWallAxis(divider, (point) => transformPoint(point, transform)),
  rooms: (room, transform) => ({
    ...transformRegion(room, transform),
    floorAngle: transformDirection(room.floorAngle, transform),
    faceFinishes: room.faceFinishes?.map((finish) => transformFaceFinish(finish, transform)),
    ...(transform.isMirrored && {
      lockedEdgeIndices: room.lockedEdgeIndices.map((index) => room.polygon.length - 1 - index).reverse(),
    }),
  }),
  openings: ({ swingSide }, transform) => ({ swingSide: transformSide(swingSide, transform) }),
  stairs: (stair, transform) => ({
    ...transformPose(stair, transform),
    turn: transformSide(stair.turn, transform),
  }),
  ramps: ({ path }, transform) => ({ path: transformPoints(path, transform) }),
  elevators: transformPose,
  roofs: ({ outline, holes, direction, frontDirection }, transform) => ({
    outline: transformPolygon(outline, transform),
    holes: holes?.map((hole) => transformPolygon(hole, transform)),
    direction: transformDirection(direction, transform),
    ...((transform.degrees !== 0 || transform.isMirrored) && {
      frontDirection: transformAngle(frontDirection ?? DEFAULT_FRONT_DIRECTION, transform),
    }),
  }),
  roofOpenings: ({ position }, transform) => ({ position: transformPoint(position, transform) }),
  terrainFeatures: (feature, transform) => ({
    polygon: transformPolygon(feature.polygon, transform),
    direction: transformFeatureDirection(feature, transform),
    ...(feature.datum && {
      datum: { ...feature.datum, position: transformPoint(feature.datum.position, transform) },
    }),
  }),
  plots: ({ polygon, sides }, transform) => ({
    polygon: transformPolygon(polygon, transform),
    sides: transform.isMirrored ? [...sides].reverse() : sides,
  }),
  kitchenRuns: transformKitchenRun,
  objects: (object, transform) => ({
    ...transformPose(object, transform),
    ...(transform.isMirrored && { isMirrored: object.isMirrored ? undefined : true }),
  }),
  notes: ({ position, arrowTip }, transform) => ({
    position: transformPoint(position, transform),
    arrowTip: arrowTip && transformPoint(arrowTip, transform),
  }),
  dimensions: ({ start, end, offset }, transform) => ({
    start: transformPoint(start, transform),
    end: transformPoint(end, transform),
    offset: transform.isMirrored ? roundCoordinate(-offset) : offset,
  }),
};

/** Returns `entity` after `transform`, regardless of other entities. A reflection also exchanges its left and right. */
export function transformEntity<Name extends ElementCollectionName>(
  collectionName: Name,
  entity: Entity<Name>,
  transform: PlanTransform,
): Entity<Name> {
  return { ...entity, ...TRANSFORMED_FIELDS[collectionName](entity, transform) };
}
