import { addBox, addRod, getCellCenters, mirrorX, mirrorXY, spaceEvenly, withTransform } from '../../kit';
import type { Model, PartOptions, Vec2, Vec3 } from '../../kit';

const SLAT_COVERAGE = 0.86;
const RUNG_SPACING = 0.28;

/** Fills a box of `size` with `count` boards that run along x. */
export function addSlats(
  model: Model,
  options: PartOptions & { size: Vec3; count: number; coverage?: number },
): void {
  const {
    size: [length, width, thickness],
    count,
    coverage = SLAT_COVERAGE,
    material,
  } = options;
  withTransform(model, options, () => {
    for (const y of getCellCenters(count, width)) {
      addBox(model, { size: [length, (width / count) * coverage, thickness], position: [0, y, 0], material });
    }
  });
}

/** Adds four square posts whose axes are at the corners of a centered rectangle of `size`. */
export function addCornerPosts(model: Model, options: PartOptions & { size: Vec3; thickness: number }): void {
  const {
    size: [width, depth, height],
    thickness,
    material,
  } = options;
  withTransform(model, options, () =>
    mirrorXY(model, () =>
      addBox(model, {
        size: [thickness, thickness, height],
        position: [width / 2, depth / 2, 0],
        bevel: thickness / 10,
        material,
      }),
    ),
  );
}

/** Adds a net, mesh or lattice in the xz plane, centered on x and rising from z = 0. */
export function addGrille(
  model: Model,
  options: PartOptions & { size: Vec2; spacing: number; radius: number },
): void {
  const {
    size: [width, height],
    spacing,
    radius,
    material,
  } = options;
  const bar = { radius, segments: 3, capped: false, creaseAngle: 180, material };
  withTransform(model, options, () => {
    for (const x of spaceEvenly(Math.round(width / spacing) + 1, -width / 2, width / 2))
      addRod(model, { ...bar, start: [x, 0, 0], end: [x, 0, height] });
    for (const z of spaceEvenly(Math.round(height / spacing) + 1, radius, height))
      addRod(model, { ...bar, start: [-width / 2, 0, z], end: [width / 2, 0, z] });
  });
}

/** Adds a ladder that rises from the origin and leans towards +y by `run`. */
export function addLadder(
  model: Model,
  options: PartOptions & { height: number; run: number; width?: number },
): void {
  const { height, run, width = 0.5, material } = options;
  withTransform(model, options, () => {
    mirrorX(model, () =>
      addRod(model, { start: [width / 2, 0, 0.01], end: [width / 2, run, height], radius: 0.025, material }),
    );
    for (let z = RUNG_SPACING; z < height; z += RUNG_SPACING) {
      const y = (run * z) / height;
      addRod(model, {
        start: [-width / 2, y, z],
        end: [width / 2, y, z],
        radius: 0.02,
        segments: 4,
        capped: false,
        material,
      });
    }
  });
}
