import { getBounds, getBoundsCenter, interpolateValue } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addLoft,
  addRod,
  addTube,
  createArc,
  FINISHES,
  offsetOutline,
  withTransform,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { createScaledSections, createSidePath } from './outlines';

interface BasinOptions extends PartOptions {
  /** The outer edge of the rim. */
  outline: readonly Vec2[];
  height: number;
  /** The inner edge of the rim, with as many points as `outline`. Defaults to an inset of `rimWidth`. */
  opening?: readonly Vec2[];
  rimWidth?: number;
  /** The size of the outer bottom relative to the rim. */
  baseScale?: number;
}

/** Adds a hollow vessel with a flat rim and a drain: a sink, a washbasin or a bathtub. */
export function addBasin(model: Model, options: BasinOptions): void {
  const {
    outline,
    height,
    rimWidth = 0.02,
    opening = offsetOutline(outline, -rimWidth),
    baseScale = 0.75,
    material,
  } = options;
  const floorHeight = 0.2 * height;
  const [centerX, centerY] = getBoundsCenter(getBounds(opening));
  const createInnerSection = ([scale, z]: Vec2): Vec3[] =>
    opening.map(([x, y]) => [centerX + (x - centerX) * scale, centerY + (y - centerY) * scale, z]);
  const outerProfile: Vec2[] = [
    [baseScale, 0],
    [interpolateValue(baseScale, 1, 0.65), 0.4 * height],
    [1, height],
  ];
  const floorScale = Math.min(baseScale, 0.8);
  const innerProfile: Vec2[] = [
    [1, height],
    [interpolateValue(floorScale, 1, 0.6), 0.42 * height],
    [0.92 * floorScale, floorHeight],
  ];
  withTransform(model, options, () => {
    addLoft(model, {
      sections: [...createScaledSections(outline, outerProfile), ...innerProfile.map(createInnerSection)],
      creaseAngle: 55,
      material,
    });
    addCylinder(model, {
      radius: 0.025,
      height: 0.004,
      segments: 8,
      position: [centerX, centerY, floorHeight],
      material: FINISHES.charcoal,
    });
  });
}

/** Adds an arched faucet whose spout points to the front. */
export function addArchedFaucet(model: Model, options: PartOptions & { height?: number }): void {
  const { height = 0.32, material } = options;
  const archRadius = 0.085;
  const archCenterHeight = height - archRadius;
  const arch = createArc({
    radius: archRadius,
    center: [-archRadius, archCenterHeight],
    startAngle: 0,
    endAngle: 180,
    segments: 6,
  });
  withTransform(model, options, () => {
    addCylinder(model, { radius: 0.024, height: 0.06, segments: 8, material });
    addTube(model, {
      path: createSidePath([[0, 0], ...arch, [-2 * archRadius, archCenterHeight - 0.03]]),
      radius: 0.013,
      material,
    });
    addRod(model, {
      start: [0, 0, height - 0.27],
      end: [0.08, 0, height - 0.23],
      radius: 0.008,
      segments: 5,
      material,
    });
  });
}

/** Adds a single-lever basin faucet whose spout points to the front. */
export function addLeverFaucet(model: Model, options: PartOptions & { height?: number }): void {
  const { height = 0.12, material } = options;
  withTransform(model, options, () => {
    addCylinder(model, { radius: 0.021, height, segments: 8, material });
    addRod(model, {
      start: [0, 0, height - 0.035],
      end: [0, -0.13, height - 0.025],
      radius: 0.013,
      material,
    });
    addBox(model, {
      size: [0.02, 0.09, 0.009],
      position: [0, -0.025, height + 0.003],
      rotation: [-12, 0, 0],
      material,
    });
  });
}
