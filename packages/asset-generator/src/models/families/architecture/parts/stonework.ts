import { rotatePoint, toRadians } from '@atrio/engine';
import {
  addFrontProfile,
  addLoft,
  createCircle,
  createFinish,
  liftOutline,
  offsetOutline,
  repeatRadially,
  withTransform,
} from '../../../kit';
import type { Finish, Model, PartOptions, Vec2 } from '../../../kit';
import { createArchBand, createArchCurve } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { closePath } from '../../construction/shapes';

export const MARBLE: Finish = { color: '#E8E0CE', material: 'primary', partVariation: 0.04 };
export const WHITE_MARBLE: Finish = { color: '#F1EDE4', material: 'primary', partVariation: 0.03 };
export const TRAVERTINE: Finish = { color: '#D2BE98', material: 'primary', partVariation: 0.1 };
export const CASTLE_STONE: Finish = { color: '#A8A296', material: 'primary', partVariation: 0.06 };
export const STONE_TRIM = createFinish('#C4B79C');
/** The inside of a window or doorway that has no modeled room behind it. */
export const RECESS = createFinish('#35312E');
export const VERDIGRIS = createFinish('#6BA394');
export const GILDING = createFinish('#DDB248', 'gloss');
/** The pigments of Greek temples. */
export const TEMPLE_BLUE = createFinish('#4F7396');
export const TEMPLE_RED = createFinish('#B0604A');
export const VERMILION = createFinish('#BE3F2B', 'primary');

/** Returns a regular polygon with a flat side at the front. `width` is measured between opposite sides. */
export function createPolygonPlan({ width, sideCount }: { width: number; sideCount: number }): Vec2[] {
  const halfSideAngle = 180 / sideCount;
  const corners = createCircle({
    radius: width / 2 / Math.cos(toRadians(halfSideAngle)),
    segments: sideCount,
  });
  return corners.map((corner) => rotatePoint(corner, halfSideAngle - 90));
}

/** Runs `addParts` on `count` faces of a tower of `width`, in a frame on the face whose -y axis points out. */
export function repeatOnFaces(
  model: Model,
  tower: { count: number; width: number; level?: number },
  addParts: (index: number) => void,
): void {
  repeatRadially(model, tower.count, (index) =>
    withTransform(model, { position: [0, -tower.width / 2, tower.level ?? 0] }, () => addParts(index)),
  );
}

/** Sweeps the closed [outward offset, z] section `profile` around `outline`. */
export function addMolding(
  model: Model,
  options: PartOptions & { outline: readonly Vec2[]; profile: readonly Vec2[] },
): void {
  const sections = closePath(options.profile).map(([offset, z]) =>
    liftOutline(offsetOutline(options.outline, offset), z),
  );
  addLoft(model, { creaseAngle: 25, ...options, sections, capped: false });
}

/** Adds a slab that projects from `outline` with a sloping underside. Its top is at `top`. */
export function addCornice(
  model: Model,
  options: { outline: readonly Vec2[]; top: number; size: number; material: Finish },
): void {
  const { outline, top, size, material } = options;
  const edge = offsetOutline(outline, size);
  addLoft(model, {
    sections: [
      liftOutline(offsetOutline(outline, 0), top - 1.5 * size),
      liftOutline(edge, top - size / 2),
      liftOutline(edge, top),
    ],
    material,
  });
}

/** Adds a blind arch on a wall in the xz plane: a surround of `material` around a panel of `infill`. */
export function addBlindArch(model: Model, options: PartOptions & Arch & { infill?: Finish }): void {
  const { span, material, infill = RECESS } = options;
  const arch = { segments: 3, ...options };
  withTransform(model, options, () => {
    addFrontProfile(model, { outline: createArchCurve(arch), depth: 0.1 + span * 0.06, material: infill });
    addFrontProfile(model, {
      outline: createArchBand(arch, span * 0.14),
      depth: 0.2 + span * 0.12,
      material,
    });
  });
}
