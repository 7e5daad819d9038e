import { addPrism, addSideProfile, addWalkableSurface, createRectangle, withTransform } from '../../kit';
import type { Finish, Model, PartOptions, Vec2 } from '../../kit';

const MAX_RISER = 0.19;

interface StepsOptions extends PartOptions {
  width: number;
  height: number;
  tread?: number;
  stepCount?: number;
}

/** Returns the treads from the top down, with the y coordinates of their back and front edges. */
function getTreads(options: StepsOptions): { back: number; front: number; level: number }[] {
  const { height, tread = 0.3, stepCount = Math.ceil(height / MAX_RISER) } = options;
  return Array.from({ length: stepCount }, (_, index) => ({
    back: -index * tread,
    front: -(index + 1) * tread,
    level: height * (1 - index / stepCount),
  }));
}

/** Adds the geometry of `addSteps` without its walkable surfaces. */
export function addStepProfile(model: Model, options: StepsOptions): void {
  const profile = getTreads(options).flatMap(({ back, front, level }): Vec2[] => [
    [back, level],
    [front, level],
  ]);
  const [footY] = profile[profile.length - 1];
  addSideProfile(model, { ...options, outline: [[0, 0], ...profile, [footY, 0]] });
}

/** Adds solid, walkable steps that descend towards -y from `height` at y = 0. */
export function addSteps(model: Model, options: StepsOptions): void {
  addStepProfile(model, options);
  withTransform(model, options, () => {
    for (const { back, front, level } of getTreads(options)) {
      addWalkableSurface(model, {
        outline: createRectangle({ size: [options.width, back - front], center: [0, (back + front) / 2] }),
        height: level,
      });
    }
  });
}

/** Adds a slab from `bottom` to `top` whose upper face is walkable. */
export function addPlatform(
  model: Model,
  options: { outline: readonly Vec2[]; bottom?: number; top: number; bevel?: number; material: Finish },
): void {
  const { outline, bottom = 0, top, bevel, material } = options;
  addPrism(model, { outline, height: top - bottom, position: [0, 0, bottom], bevel, material });
  addWalkableSurface(model, { outline, height: top });
}
