import { interpolateValue } from '@atrio/engine';
import { MathUtils, Vector3 } from 'three';
import { getPolarPoint, spaceEvenly } from '../../../../kit';
import type { Finish, Random } from '../../../../kit';
import { createBlade, getRandomDirection, getSphericalDirection, GOLDEN_ANGLE, UP } from './leaves';
import type { Leaf } from './leaves';

/** Relative crown radii at equal steps from the bottom of the crown to its top. */
const CROWN_PROFILES = {
  round: [0.55, 0.92, 1, 0.8, 0.2],
  spreading: [0.9, 1, 0.92, 0.68, 0.2],
  oval: [0.65, 1, 0.92, 0.62, 0.1],
  vase: [0.35, 0.7, 1, 0.92, 0.25],
  conical: [0.9, 1, 0.7, 0.4, 0.03],
};
const CANDIDATE_COUNT = 12;
const MIN_RADIAL_RATIO = 0.55;
const CORE_RADIUS_RATIO = 0.8;

/** The volume that holds the centers of a plant's leaf clusters. */
export interface Crown {
  profile: keyof typeof CROWN_PROFILES;
  radius: number;
  bottom: number;
  top: number;
  clusterCount: number;
}

export interface Foliage {
  material: Finish;
  leafCount: number;
  leafLength: number;
  /** Leaf width divided by leaf length. */
  aspectRatio?: number;
  clusterRadius: number;
  /** Cluster height divided by cluster width. */
  flattening?: number;
}

function getRandomCrownPoint(random: Random, crown: Crown): Vector3 {
  const profile = CROWN_PROFILES[crown.profile];
  const level = random();
  const step = level * (profile.length - 1);
  const radius =
    crown.radius * interpolateValue(profile[Math.floor(step)], profile[Math.ceil(step)], step % 1);
  const height = interpolateValue(crown.bottom, crown.top, level);
  return new Vector3(...getPolarPoint(radius * random(MIN_RADIAL_RATIO, 1), random(0, 360)), height);
}

/** Spreads cluster centers through `crown` by best-candidate sampling. */
export function sampleClusterCenters(random: Random, crown: Crown): Vector3[] {
  const centers = [new Vector3(0, 0, crown.top)];
  const getClearance = (point: Vector3): number =>
    Math.min(...centers.map((center) => center.distanceTo(point)));
  while (centers.length < crown.clusterCount) {
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => getRandomCrownPoint(random, crown));
    centers.push(candidates.reduce((best, next) => (getClearance(next) > getClearance(best) ? next : best)));
  }
  return centers;
}

/** Returns the direction from the center of `crown` through `point`. */
export function getCrownNormal(crown: Crown, point: Vector3): Vector3 {
  const level = MathUtils.mapLinear(point.z, crown.bottom, crown.top, -0.6, 1);
  return new Vector3(point.x / crown.radius, point.y / crown.radius, level).normalize();
}

/** Returns three dark crossed polygons that stand for the shaded inside of a cluster. */
function createClusterCore(random: Random, center: Vector3, foliage: Foliage): Leaf[] {
  const { clusterRadius, flattening = 0.75 } = foliage;
  const azimuth = random(0, 360);
  return [0, 120, 240].map((angle) => {
    const facing = getSphericalDirection(azimuth + angle, 35);
    const length = 2 * clusterRadius * CORE_RADIUS_RATIO;
    const points = createBlade(random, { center, facing, length, aspectRatio: 0.9, cornerCount: 5 });
    for (const point of points) point.setZ(interpolateValue(center.z, point.z, flattening));
    return { points, normal: facing, brightness: 0.5 };
  });
}

/** Returns the leaves of the clusters at `centers`, darker on the undersides and inside the crown. */
export function createCrownLeaves(
  random: Random,
  crown: Crown,
  centers: Vector3[],
  foliage: Foliage,
): Leaf[] {
  const { clusterRadius, flattening = 0.75, leafLength, aspectRatio } = foliage;
  const leavesPerCluster = Math.round(foliage.leafCount / centers.length);
  return centers.flatMap((clusterCenter) => {
    const crownNormal = getCrownNormal(crown, clusterCenter);
    const clusterBrightness = random(0.85, 1.15);
    const startAzimuth = random(0, 360);
    const leaves = spaceEvenly(leavesPerCluster, -0.65, 0.97).map((level, index): Leaf => {
      const direction = getSphericalDirection(
        startAzimuth + index * GOLDEN_ANGLE,
        MathUtils.radToDeg(Math.asin(level)),
      );
      direction.addScaledVector(crownNormal, 0.4).normalize();
      const offset = direction.clone().multiplyScalar(clusterRadius * random(0.65, 1.1));
      const center = offset.setZ(offset.z * flattening).add(clusterCenter);
      const normal = direction.clone().addScaledVector(crownNormal, 0.7).addScaledVector(UP, 0.5).normalize();
      const facing = normal.clone().addScaledVector(getRandomDirection(random), 0.6);
      const points = createBlade(random, {
        center,
        facing,
        length: leafLength * random(0.75, 1.25),
        aspectRatio,
      });
      const exposure = 0.9 + 0.25 * direction.z + 0.15 * crownNormal.z;
      return { points, normal, brightness: clusterBrightness * exposure * random(0.82, 1.18) };
    });
    return [...createClusterCore(random, clusterCenter, foliage), ...leaves];
  });
}
