import { interpolateValue, toRadians } from '@atrio/engine';
import {
  addCushion,
  addLathe,
  addLoft,
  addSphere,
  createArc,
  getCellCenters,
  getPolarPoint,
  spaceEvenly,
  withTransform,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';

/** Adds a cushion that stands on its edge. `size` is its width, thickness and height. */
export function addUprightCushion(model: Model, options: PartOptions & { size: Vec3 }): void {
  const [width, thickness, height] = options.size;
  withTransform(model, options, () =>
    addCushion(model, {
      size: [width, height, thickness],
      position: [0, thickness / 2, height / 2],
      rotation: [90, 0, 0],
      material: options.material,
    }),
  );
}

export function addThrowPillow(model: Model, options: PartOptions): void {
  addUprightCushion(model, { size: [0.38, 0.13, 0.36], rotation: [-20, 0, 12], ...options });
}

/** Adds a staggered grid of buttons on a front-facing area of `size`, centered on `position`. */
export function addTufting(
  model: Model,
  options: PartOptions & { size: Vec2; columnCount: number; rowCount: number },
): void {
  const { size, columnCount, rowCount, material } = options;
  const spacing = size[0] / columnCount;
  withTransform(model, options, () =>
    getCellCenters(rowCount, size[1]).forEach((z, rowIndex) => {
      const buttonCount = columnCount - (rowIndex % 2);
      for (const x of getCellCenters(buttonCount, buttonCount * spacing)) {
        addSphere(model, { radius: 0.02, segments: 4, scale: [1, 0.5, 1], position: [x, 0, z], material });
      }
    }),
  );
}

interface CurvedBackOptions extends PartOptions {
  /** Radius of the center line at the bottom edge. */
  radius: number;
  thickness: number;
  height: number;
  /** Height at both ends. Defaults to `height`. */
  endHeight?: number;
  /** Degrees that the back spans, centered on +y. */
  sweep: number;
  /** Increase of the radius for each meter of height. */
  flare?: number;
}

/** Adds a backrest with rounded edges that wraps around the z axis. */
export function addCurvedBack(model: Model, options: CurvedBackOptions): void {
  const { radius, thickness, height, endHeight = height, sweep, flare = 0 } = options;
  const createSection = (ratio: number, inset: number): Vec3[] => {
    const top = interpolateValue(height, endHeight, ratio ** 2) - inset;
    const halfWidth = thickness / 2 - inset;
    const shoulder = top - Math.min(thickness, top) / 3;
    const profile: Vec2[] = [
      [halfWidth, 0],
      [halfWidth, shoulder],
      [halfWidth / 2, top],
      [-halfWidth / 2, top],
      [-halfWidth, shoulder],
      [-halfWidth, 0],
    ];
    return profile.map(([offset, z]) => [
      ...getPolarPoint(radius + offset + flare * z, 90 + (ratio * sweep) / 2),
      z,
    ]);
  };
  const endInset = thickness / 4;
  const endRatio = 1 + endInset / (radius * toRadians(sweep / 2));
  const middleSections = spaceEvenly(13, -1, 1).map((ratio) => createSection(ratio, 0));
  addLoft(model, {
    ...options,
    sections: [createSection(-endRatio, endInset), ...middleSections, createSection(endRatio, endInset)],
    creaseAngle: 70,
  });
}

/** Adds a round cushion with a soft edge. */
export function addRoundPad(model: Model, options: PartOptions & { radius: number; height: number }): void {
  const { radius, height } = options;
  const edgeRadius = Math.min(0.45 * height, 0.05);
  const profile: Vec2[] = [
    [0, 0],
    [radius - edgeRadius, 0],
    [radius, edgeRadius],
    ...createArc({
      radius: edgeRadius,
      center: [radius - edgeRadius, height - edgeRadius],
      startAngle: 0,
      endAngle: 90,
      segments: 2,
    }),
    [0, height],
  ];
  addLathe(model, { ...options, profile, creaseAngle: 60 });
}
