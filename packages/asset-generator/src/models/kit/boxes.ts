import { addLoft } from './lofts';
import type { PartOptions } from './mesh';
import type { Model, Vec3 } from './model';
import { createArc, createCircle, createRectangle, liftOutline } from './outlines';

const MAX_RADIUS_RATIO = 0.499;

interface BoxOptions extends PartOptions {
  /** Width (x), depth (y) and height (z). `position` is the center of the bottom face. */
  size: Vec3;
}

/** Adds a box of 12 triangles, or of 44 with a `bevel`. */
export function addBox(model: Model, options: BoxOptions & { bevel?: number }): void {
  if (options.bevel) {
    addRoundedBox(model, { ...options, radius: options.bevel, segments: 1 });
    return;
  }
  const [width, depth, height] = options.size;
  const outline = createRectangle({ size: [width, depth] });
  addLoft(model, { ...options, sections: [liftOutline(outline, 0), liftOutline(outline, height)] });
}

/** Adds a box with all edges rounded: 108 triangles with the default 2 `segments`. */
export function addRoundedBox(
  model: Model,
  options: BoxOptions & { radius: number; segments?: number },
): void {
  const { size, segments = 2 } = options;
  const [width, depth, height] = size;
  const radius = Math.min(options.radius, Math.min(...size) * MAX_RADIUS_RATIO);
  const edgeProfile = [
    ...createArc({ radius, center: [0, radius], startAngle: -90, endAngle: 0, segments }),
    ...createArc({ radius, center: [0, height - radius], startAngle: 0, endAngle: 90, segments }),
  ];
  const cornerCenters = createRectangle({ size: [width - 2 * radius, depth - 2 * radius] });
  const sections = edgeProfile.map(([cornerRadius, z]) => {
    const outline = cornerCenters.flatMap((center, index) =>
      createArc({
        radius: cornerRadius,
        center,
        startAngle: index * 90,
        endAngle: (index + 1) * 90,
        segments,
      }),
    );
    return liftOutline(outline, z);
  });
  addLoft(model, { creaseAngle: 60, ...options, sections });
}

/** Adds a pillow of about 200 triangles, thickest (along z) at its center and thin at its seam. */
export function addCushion(model: Model, options: BoxOptions): void {
  const [width, depth, height] = options.size;
  const cornerExponent = 0.3;
  const toSuperellipse = (value: number): number => Math.sign(value) * Math.abs(value) ** cornerExponent;
  const seam = createCircle({ radius: 1, segments: 16 }).map((point) => point.map(toSuperellipse));
  const rings = [
    { scale: 0.4, level: 0 },
    { scale: 0.75, level: 0.1 },
    { scale: 0.94, level: 0.3 },
    { scale: 1, level: 0.5 },
    { scale: 0.94, level: 0.7 },
    { scale: 0.75, level: 0.9 },
    { scale: 0.4, level: 1 },
  ];
  const sections = rings.map(({ scale, level }) =>
    seam.map(([x, y]): Vec3 => [(x * scale * width) / 2, (y * scale * depth) / 2, level * height]),
  );
  addLoft(model, { creaseAngle: 100, ...options, sections });
}
