import {
  addCylinder,
  addFrontProfile,
  addPolygon,
  addRod,
  addTorus,
  createArc,
  createRectangle,
  getCellCenters,
  offsetOutline,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Transform,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';

const DECAL_THICKNESS = 0.003;

/** Adds a cylinder that projects `depth` towards the front from `position`. */
export function addFrontDisc(
  model: Model,
  options: PartOptions & { radius: number; depth: number; segments?: number; bevel?: number },
): void {
  addCylinder(model, {
    segments: options.radius < 0.04 ? 8 : 20,
    ...options,
    height: options.depth,
    rotation: [90, 0, 0],
  });
}

/** Adds a ring that faces the front, centered on `position`. */
export function addFrontRing(
  model: Model,
  options: PartOptions & { radius: number; tubeRadius: number; segments?: number },
): void {
  addTorus(model, { segments: 20, tubeSegments: 5, ...options, rotation: [90, 0, 0] });
}

/** Adds a thin front-facing rectangle, such as a display or a label, centered on `position`. */
export function addDecal(model: Model, options: PartOptions & { size: Vec2; radius?: number }): void {
  addFrontProfile(model, { ...options, outline: createRectangle(options), depth: 2 * DECAL_THICKNESS });
}

/** Adds a flat front-facing shape of [x, z] points. */
export function addFlatShape(model: Model, options: PartOptions & { outline: readonly Vec2[] }): void {
  addPolygon(model, { ...options, points: options.outline.map(([x, z]) => [x, 0, z]) });
}

/** Adds `count` horizontal slots that fill a front-facing area of `size`, centered on `position`. */
export function addVentSlots(model: Model, options: PartOptions & { size: Vec2; count: number }): void {
  const { size, count, material } = options;
  withTransform(model, options, () => {
    for (const z of getCellCenters(count, size[1]))
      addDecal(model, { size: [size[0], (0.45 * size[1]) / count], position: [0, 0, z], material });
  });
}

/** Adds a row of control knobs across `width`, centered on `position`. */
export function addKnobRow(
  model: Model,
  options: PartOptions & { count: number; width: number; radius?: number },
): void {
  const { count, width, radius = 0.018, material } = options;
  withTransform(model, options, () => {
    for (const x of getCellCenters(count, width))
      addFrontDisc(model, { radius, depth: 1.2 * radius, position: [x, 0, 0], material });
  });
}

interface FrameOptions extends PartOptions {
  /** The outer edge as [x, z] points. */
  outline: readonly Vec2[];
  border: number;
  depth: number;
  /** Fills the frame with a panel whose front face is at y = 0. */
  panelMaterial?: Finish;
}

export function addFrame(model: Model, options: FrameOptions): void {
  const { outline, border, depth, material, panelMaterial } = options;
  const opening = offsetOutline(outline, -border);
  const bevel = outline.length > 4 ? 0 : Math.min(border, depth) / 5;
  withTransform(model, options, () => {
    addFrontProfile(model, { outline, holes: [opening], depth, bevel, material });
    if (panelMaterial)
      addFrontProfile(model, {
        outline: opening,
        depth: depth / 3,
        position: [0, depth / 6, 0],
        material: panelMaterial,
      });
  });
}

/** Adds the two diagonal highlights that make a panel of `size` read as a mirror, centered on `position`. */
export function addMirrorHighlights(model: Model, options: Transform & { size: Vec2 }): void {
  const [width, height] = options.size;
  const rise = Math.min(0.5 * width, 0.35 * height);
  const stripes = [
    { z: 0.05 * height, thickness: 0.1 * height },
    { z: -0.06 * height, thickness: 0.035 * height },
  ];
  withTransform(model, options, () => {
    for (const { z, thickness } of stripes) {
      const outline: Vec2[] = [
        [-0.28 * width, -rise / 2],
        [0.28 * width, rise / 2],
        [0.28 * width, rise / 2 + thickness],
        [-0.28 * width, thickness - rise / 2],
      ];
      addFlatShape(model, {
        outline,
        position: [0, -DECAL_THICKNESS, z],
        material: INDOOR_FINISHES.mirrorHighlight,
      });
    }
  });
}

/** Returns a rectangle of [x, z] points that stands on z = 0. */
export function createUprightRectangle(width: number, height: number, radius = 0): Vec2[] {
  return createRectangle({ size: [width, height], center: [0, height / 2], radius });
}

/** Returns an outline of [x, z] points that stands on z = 0 and ends in an elliptical arch of height `rise`. */
export function createArchedOutline({
  width,
  height,
  rise = width / 2,
}: {
  width: number;
  height: number;
  rise?: number;
}): Vec2[] {
  const arch = createArc({ radius: 1, startAngle: 0, endAngle: 180, segments: 12 }).map(([x, z]): Vec2 => [
    (x * width) / 2,
    height - rise + z * rise,
  ]);
  return [[-width / 2, 0], [width / 2, 0], ...arch];
}

interface BarRowOptions extends PartOptions {
  count: number;
  width: number;
  height: number;
  radius: number;
}

/** Adds `count` vertical bars from x = -width / 2 to width / 2. */
export function addUprights(model: Model, options: BarRowOptions): void {
  const { count, width, height, radius, material } = options;
  withTransform(model, options, () => {
    for (const x of spaceEvenly(count, -width / 2, width / 2))
      addRod(model, { start: [x, 0, 0], end: [x, 0, height], radius, material });
  });
}

/** Adds `count` horizontal bars from z = 0 to `height`. */
export function addRungs(model: Model, options: BarRowOptions): void {
  const { count, width, height, radius, material } = options;
  withTransform(model, options, () => {
    for (const z of spaceEvenly(count, 0, height))
      addRod(model, { start: [-width / 2, 0, z], end: [width / 2, 0, z], radius, material });
  });
}

/** Adds one round bar along x, centered on `position`. */
export function addRail(
  model: Model,
  options: PartOptions & { length: number; radius: number; segments?: number },
): void {
  addRod(model, {
    segments: 8,
    ...options,
    start: [-options.length / 2, 0, 0],
    end: [options.length / 2, 0, 0],
  });
}
