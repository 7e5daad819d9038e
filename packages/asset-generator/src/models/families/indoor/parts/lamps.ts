import { interpolateValue } from '@atrio/engine';
import {
  addCylinder,
  addLathe,
  addRod,
  addSphere,
  createArc,
  FINISHES,
  setLightPosition,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';

/** Adds a glowing sphere and makes it the item's light source. */
export function addBulb(
  model: Model,
  { position, radius = 0.035 }: { position: Vec3; radius?: number },
): void {
  addSphere(model, { radius, position, segments: radius > 0.08 ? 20 : 10, material: INDOOR_FINISHES.bulb });
  setLightPosition(model, position);
}

/** Adds a translucent fabric shade whose lower rim is centered on `position`, with the light source inside it. */
export function addFabricShade(
  model: Model,
  options: Transform & { radius: number; topRadius?: number; height: number },
): void {
  const { radius, topRadius = radius, height } = options;
  const recessDepth = 0.18 * height;
  const profile: Vec2[] = [
    [0, recessDepth],
    [0.9 * interpolateValue(radius, topRadius, 0.18), recessDepth],
    [radius, 0],
    [topRadius, height],
    [0.93 * topRadius, height],
    [0.9 * topRadius, height - recessDepth],
    [0, height - recessDepth],
  ];
  withTransform(model, options, () => {
    addLathe(model, { profile, segments: radius > 0.1 ? 20 : 10, material: INDOOR_FINISHES.lampshade });
    setLightPosition(model, [0, 0, height / 2]);
  });
}

/** [radius, z] from the rim to the top, as fractions of the shade's radius and height. */
const SHADE_PROFILES = {
  dome: createArc({ radius: 1, startAngle: 0, endAngle: 90, segments: 5 }),
  cone: [
    [1, 0],
    [0.28, 0.68],
    [0.28, 1],
    [0, 1],
  ],
  cylinder: [
    [1, 0],
    [1, 1],
    [0, 1],
  ],
} satisfies Record<string, Vec2[]>;

/** Adds an opaque shade that opens downwards from its top at `position`, with a bulb in its opening. */
export function addMetalShade(
  model: Model,
  options: PartOptions & { shape: keyof typeof SHADE_PROFILES; radius: number; height: number },
): void {
  const { shape, radius, height, material } = options;
  const segments = radius > 0.1 ? 20 : 12;
  withTransform(model, options, () => {
    addLathe(model, {
      profile: SHADE_PROFILES[shape],
      scale: [radius, radius, height],
      position: [0, 0, -height],
      segments,
      material,
    });
    addLathe(model, {
      profile: [
        [0, -0.75 * height],
        [radius, -height],
      ],
      segments,
      material: INDOOR_FINISHES.lampshade,
    });
    addBulb(model, { position: [0, 0, -0.92 * height], radius: Math.min(0.04, 0.5 * radius) });
  });
}

/** Adds a cord that hangs `length` below `position`. */
export function addCord(
  model: Model,
  { length, position = [0, 0, 0], material }: PartOptions & { length: number },
): void {
  addRod(model, { start: [0, 0, 0], end: [0, 0, -length], radius: 0.005, segments: 5, position, material });
}

/** Adds a ceiling rose at z = 0 and a cord of `length` below it. */
export function addSuspension(
  model: Model,
  { length, material }: { length: number; material: Finish },
): void {
  addCylinder(model, {
    radius: 0.045,
    topRadius: 0.055,
    height: 0.025,
    segments: 12,
    position: [0, 0, -0.025],
    material,
  });
  addCord(model, { length, material });
}

/** Adds a weighted disc with a vertical stem. */
export function addLampStand(
  model: Model,
  { radius, height, material }: { radius: number; height: number; material: Finish },
): void {
  addCylinder(model, { radius, height: 0.024, bevel: 0.007, material });
  addRod(model, { start: [0, 0, 0.02], end: [0, 0, height], radius: 0.011, material });
}

export function addCandle(model: Model, options: Transform & { radius: number; height: number }): void {
  const { radius, height } = options;
  const flameProfile: Vec2[] = [
    [0, 0],
    [0.01, 0.014],
    [0, 0.045],
  ];
  withTransform(model, options, () => {
    addCylinder(model, { radius, height, segments: radius > 0.02 ? 12 : 6, material: FINISHES.cream });
    addLathe(model, {
      profile: flameProfile,
      segments: 5,
      creaseAngle: 90,
      position: [0, 0, height],
      material: INDOOR_FINISHES.flameCore,
    });
    setLightPosition(model, [0, 0, height + 0.02]);
  });
}
