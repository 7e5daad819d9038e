import { Vector3 } from 'three';
import { addLathe, addRod, addTube, spaceEvenly } from '../../../../kit';
import type { Finish, Model, Random, Vec2 } from '../../../../kit';
import { getRandomDirection } from './leaves';

/** A branch's radius is proportional to the number of clusters that it carries, raised to this power. */
const PIPE_EXPONENT = 0.5;
/** Fraction of the distance to its clusters that a branch covers before it forks. */
const FORK_RATIO = 0.45;
const TWIG_COUNT = 2;
const LEADER_TIER_COUNT = 7;
const LEADER_SECTOR_COUNT = 4;

export interface Trunk {
  /** `forked` divides into limbs at `height`; `leader` continues to the top and carries side branches. */
  habit: 'forked' | 'leader';
  /** Height of the lowest branch. */
  height: number;
  radius: number;
  /** Random deviation of a branch as a fraction of its length. */
  crookedness: number;
  bark: Finish;
}

interface Branch {
  origin: Vector3;
  radius: number;
  targets: Vector3[];
}

export function createBark(color: string, vertexVariation = 0.2): Finish {
  return { color, material: 'primary', vertexVariation };
}

function getCentroid(points: Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);
}

/** Splits `targets` in two along the direction in which they diverge most, seen from `origin`. */
function splitTargets(random: Random, origin: Vector3, targets: Vector3[]): Vector3[][] {
  const getBearing = (target: Vector3): Vector3 => target.clone().sub(origin).normalize();
  const bearings = targets.map(getBearing);
  const findFarthest = (from: Vector3): Vector3 =>
    bearings.reduce((best, next) => (next.distanceTo(from) > best.distanceTo(from) ? next : best));
  const extreme = findFarthest(bearings[0]);
  const axis = findFarthest(extreme).clone().sub(extreme);
  const sorted = [...targets].sort(
    (first, second) => getBearing(first).dot(axis) - getBearing(second).dot(axis),
  );
  const splitIndex = Math.round(targets.length * random(0.36, 0.64));
  return [sorted.slice(0, splitIndex), sorted.slice(splitIndex)];
}

function addTwigs(model: Model, { origin, radius, targets: [target] }: Branch, bark: Finish): void {
  const twig = { endRadius: 0, segments: 3, capped: false, creaseAngle: 180, material: bark };
  const reach = origin.distanceTo(target) * 0.4;
  addRod(model, {
    ...twig,
    start: origin.toArray(),
    end: origin.clone().lerp(target, 1.15).toArray(),
    radius,
  });
  for (const ratio of spaceEvenly(TWIG_COUNT, 0.25, 0.5)) {
    const start = origin.clone().lerp(target, ratio).toArray();
    const end = target.clone().addScaledVector(getRandomDirection(model.random), reach).toArray();
    addRod(model, { ...twig, start, end, radius: radius * 0.6 });
  }
}

function addBranch(model: Model, branch: Branch, trunk: Trunk): void {
  const { origin, radius, targets } = branch;
  if (targets.length === 1) {
    addTwigs(model, branch, trunk.bark);
    return;
  }
  const fork = origin.clone().lerp(getCentroid(targets), FORK_RATIO);
  const deviation = origin.distanceTo(fork) * trunk.crookedness;
  fork.addScaledVector(getRandomDirection(model.random), deviation);
  const bend = origin
    .clone()
    .lerp(fork, 0.5)
    .addScaledVector(getRandomDirection(model.random), deviation * 0.6);
  const isLimb = targets.length > 5;
  const path = (isLimb ? [origin, bend, fork] : [origin, fork]).map((point) => point.toArray());
  addTube(model, {
    path,
    radius,
    endRadius: radius * 0.75,
    segments: isLimb ? 5 : 3,
    capped: false,
    creaseAngle: 180,
    material: trunk.bark,
  });
  // Child branches start inside their parent, which hides the open ends of the tubes.
  const joint = fork.clone().lerp(bend, 0.12);
  for (const group of splitTargets(model.random, fork, targets)) {
    const groupRadius = radius * (group.length / targets.length) ** PIPE_EXPONENT;
    addBranch(model, { origin: joint, radius: groupRadius, targets: group }, trunk);
  }
}

function createLimbs(random: Random, trunk: Trunk, targets: Vector3[]): Branch[] {
  const fork = new Vector3(0, 0, trunk.height);
  return splitTargets(random, fork, targets)
    .flatMap((half) => splitTargets(random, fork, half))
    .map((group) => ({
      origin: new Vector3(0, 0, trunk.height - trunk.radius * random(0.6, 1.6)),
      radius: 1.2 * trunk.radius * (group.length / targets.length) ** PIPE_EXPONENT,
      targets: group,
    }));
}

function createSideBranches(trunk: Trunk, targets: Vector3[], top: number): Branch[] {
  const groups = new Map<string, Vector3[]>();
  for (const target of targets) {
    const tier = Math.floor((LEADER_TIER_COUNT * target.z) / top);
    const sector = Math.floor(
      (LEADER_SECTOR_COUNT * Math.atan2(target.y, target.x)) / (2 * Math.PI) + tier / 2,
    );
    const key = `${tier},${sector}`;
    groups.set(key, [...(groups.get(key) ?? []), target]);
  }
  return [...groups.values()].map((group) => {
    const { x, y, z } = getCentroid(group);
    const height = Math.max(trunk.height, z * 0.9 - Math.hypot(x, y) * 0.6);
    const radius =
      trunk.radius *
      Math.min(0.8 * (1 - height / top), 1.4 * (group.length / targets.length) ** PIPE_EXPONENT);
    return { origin: new Vector3(0, 0, height), radius, targets: group };
  });
}

/** Adds a trunk with a root flare, and branches that fork until each reaches one of `targets`. */
export function addBranching(model: Model, trunk: Trunk, targets: Vector3[]): void {
  const { radius, height, habit } = trunk;
  const top = Math.max(...targets.map((target) => target.z));
  const flareHeight = Math.min(radius * 1.2, height * 0.3);
  const rootFlare: Vec2[] = [
    [radius * 1.55, 0],
    [radius * 1.1, flareHeight],
  ];
  const forkedShaft: Vec2[] = [
    [radius * 0.92, height * 0.6],
    [radius, height - flareHeight / 2],
    [0, height + radius / 2],
  ];
  const leaderShaft = spaceEvenly(9, 0.08, 1).map((level): Vec2 => [radius * (1.04 - level), top * level]);
  const profile = [...rootFlare, ...(habit === 'forked' ? forkedShaft : leaderShaft)];
  addLathe(model, { profile, segments: 8, creaseAngle: 180, material: trunk.bark });
  const branches =
    habit === 'forked' ? createLimbs(model.random, trunk, targets) : createSideBranches(trunk, targets, top);
  for (const branch of branches) addBranch(model, branch, trunk);
}
