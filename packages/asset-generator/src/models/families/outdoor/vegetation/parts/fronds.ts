import { Vector3 } from 'three';
import { spaceEvenly } from '../../../../kit';
import type { Finish, Model, Random, Vec3 } from '../../../../kit';
import { addLeaves, getSphericalDirection, GOLDEN_ANGLE, UP } from './leaves';
import type { Leaf } from './leaves';

/** An arching stem. Angles are in degrees. */
export interface Spine {
  origin: Vec3;
  azimuth: number;
  elevation: number;
  /** Loss of elevation between the base and the tip. */
  droop: number;
  length: number;
}

interface SpineNode {
  position: Vector3;
  tangent: Vector3;
  side: Vector3;
  normal: Vector3;
  /** 0 at the base and 1 at the tip. */
  ratio: number;
}

export function traceSpine(spine: Spine, segmentCount: number): SpineNode[] {
  const position = new Vector3(...spine.origin);
  const side = getSphericalDirection(spine.azimuth + 90, 0);
  return spaceEvenly(segmentCount + 1, 0, 1).map((ratio) => {
    const tangent = getSphericalDirection(spine.azimuth, spine.elevation - spine.droop * ratio);
    const node = { position: position.clone(), tangent, side, normal: tangent.clone().cross(side), ratio };
    position.addScaledVector(tangent, spine.length / segmentCount);
    return node;
  });
}

export function getSpinePath(spine: Spine, segmentCount: number): Vec3[] {
  return traceSpine(spine, segmentCount).map((node) => node.position.toArray());
}

interface RosetteOptions extends Pick<Spine, 'origin' | 'droop' | 'length'> {
  count: number;
  minElevation: number;
}

/** Returns spines that spiral around `origin`, from `minElevation` up to nearly vertical. */
export function createRosette(random: Random, options: RosetteOptions): Spine[] {
  const maxElevation = 84;
  return spaceEvenly(options.count, options.minElevation, maxElevation).map((elevation, index) => ({
    origin: options.origin,
    azimuth: index * GOLDEN_ANGLE,
    elevation,
    droop: options.droop * random(0.8, 1.2),
    length: options.length * random(0.85, 1.05),
  }));
}

interface Leaflets {
  pairCount: number;
  length: number;
  /** Rise of a leaflet's tip as a fraction of its length; negative leaflets hang. */
  lift: number;
}

/** Returns a pinnate frond or conifer bough: pairs of triangular leaflets along `spine`. */
export function createFrond(random: Random, spine: Spine, leaflets: Leaflets): Leaf[] {
  const nodes = traceSpine(spine, leaflets.pairCount);
  const frondBrightness = random(0.8, 1.15);
  return nodes.slice(1).flatMap((node, index) =>
    [-1, 1].map((sideSign) => {
      const length = leaflets.length * Math.sin(Math.PI * (0.12 + 0.76 * node.ratio)) * random(0.85, 1.15);
      const direction = node.side
        .clone()
        .multiplyScalar(sideSign)
        .addScaledVector(node.tangent, 0.2 + node.ratio ** 2)
        .addScaledVector(UP, leaflets.lift);
      const base = nodes[index].position.clone().lerp(node.position, -0.4);
      return {
        points: [base, node.position, direction.setLength(length).add(node.position)],
        normal: node.normal
          .clone()
          .addScaledVector(node.side, -sideSign * leaflets.lift)
          .normalize(),
        brightness: frondBrightness * (0.6 + 0.6 * node.ratio) * random(0.88, 1.12),
      };
    }),
  );
}

/** Returns a pointed strap leaf along `spine`, folded at its midrib. */
export function createStrapLeaf(
  random: Random,
  spine: Spine,
  blade: { width: number; segments: number },
): Leaf[] {
  const nodes = traceSpine(spine, blade.segments);
  const brightness = random(0.8, 1.2);
  const getEdge = (node: SpineNode, sideSign: number): Vector3 => {
    const halfWidth = (blade.width / 2) * Math.abs(Math.sin(Math.PI * (0.1 + 0.9 * node.ratio))) ** 0.7;
    return node.position
      .clone()
      .addScaledVector(node.side, sideSign * halfWidth)
      .addScaledVector(node.normal, halfWidth * 0.4);
  };
  return nodes.slice(1).flatMap((node, index) =>
    [-1, 1].map((sideSign) => ({
      points: [
        node.position,
        nodes[index].position,
        getEdge(nodes[index], sideSign),
        getEdge(node, sideSign),
      ],
      normal: node.normal
        .clone()
        .addScaledVector(node.side, -sideSign * 0.4)
        .normalize(),
      brightness: brightness * (0.75 + 0.35 * node.ratio),
    })),
  );
}

export function addStrapRosette(
  model: Model,
  options: RosetteOptions & { width: number; segments: number; material: Finish },
): void {
  const leaves = createRosette(model.random, options).flatMap((spine) =>
    createStrapLeaf(model.random, spine, options),
  );
  addLeaves(model, leaves, options.material);
}

export function addFrondRosette(
  model: Model,
  options: RosetteOptions & { leaflets: Leaflets; material: Finish },
): void {
  const leaves = createRosette(model.random, options).flatMap((spine) =>
    createFrond(model.random, spine, options.leaflets),
  );
  addLeaves(model, leaves, options.material);
}
