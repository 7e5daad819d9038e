import { Vector3 } from 'three';
import { addTube, FINISHES, pickRandom, smoothPath } from '../../../../kit';
import type { Model, Vec3 } from '../../../../kit';
import {
  addLeaves,
  createBlade,
  createDeciduous,
  getRandomDirection,
  UP,
} from '../../vegetation/parts/leaves';
import type { Leaf } from '../../vegetation/parts/leaves';

/** Adds a woody climber along `path`, with leaves scattered within `spread` of it. */
export function addVine(
  model: Model,
  options: { path: Vec3[]; spread: number; leafCount: number; leafLength: number; blossomColor: string },
): void {
  const { spread, leafCount, leafLength } = options;
  const { random } = model;
  const path = smoothPath(options.path, 4);
  const leafyPoints = path.filter(([, , z]) => z > spread);
  const createLeaves = (count: number): Leaf[] =>
    Array.from({ length: count }, () => {
      const direction = getRandomDirection(random);
      const center = direction.clone().multiplyScalar(spread * random(0.3, 1));
      center.setZ(center.z * 0.5).add(new Vector3(...pickRandom(random, leafyPoints)));
      const normal = direction.add(UP).addScaledVector(UP, 0.2).normalize();
      return {
        points: createBlade(random, { center, facing: normal, length: leafLength, aspectRatio: 0.8 }),
        normal,
        brightness: random(0.7, 1.25),
      };
    });
  addTube(model, { path, radius: spread * 0.07, endRadius: 0.008, segments: 3, material: FINISHES.walnut });
  addLeaves(model, createLeaves(leafCount), createDeciduous('#5B913C'));
  addLeaves(model, createLeaves(Math.round(leafCount / 3)), createDeciduous(options.blossomColor));
}
