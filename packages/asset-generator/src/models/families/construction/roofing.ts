import { toRadians } from '@atrio/engine';
import { addBeam, addLathe, addRod, mirrorX, withTransform } from '../../kit';
import type { Finish, Model, PartOptions, Vec2, Vec3 } from '../../kit';

interface GableRoofOptions extends PartOptions {
  /** Span between the eaves (x), ridge length (y) and rise (z). `position` is at eave level. */
  size: Vec3;
  courseCount?: number;
  thickness?: number;
}

/** Adds overlapping courses that descend from a ridge at x = 0 to an eave at x = `size[0]`. */
export function addRoofSlope(model: Model, options: GableRoofOptions): void {
  const {
    size: [run, length, rise],
    courseCount = 6,
    thickness = 0.04,
    material,
  } = options;
  const overlap = 0.15;
  withTransform(model, options, () => {
    for (let course = 0; course < courseCount; course++) {
      const lower = course / courseCount;
      const upper = Math.min(1, (course + 1 + overlap) / courseCount);
      addBeam(model, {
        start: [run * (1 - lower), 0, rise * lower + thickness * 1.5],
        end: [run * (1 - upper), 0, rise * upper + thickness / 2],
        width: length,
        height: thickness,
        material,
      });
    }
  });
}

export function addGableRoof(model: Model, options: GableRoofOptions): void {
  const {
    size: [span, length, rise],
    courseCount,
    thickness = 0.04,
    material,
  } = options;
  withTransform(model, options, () => {
    mirrorX(model, () =>
      addRoofSlope(model, { size: [span / 2, length, rise], courseCount, thickness, material }),
    );
    addRod(model, {
      start: [0, -length / 2 - 0.01, rise],
      end: [0, length / 2 + 0.01, rise],
      radius: thickness * 1.8,
      material,
    });
  });
}

interface PointedRoofOptions extends PartOptions {
  /** Distance between opposite eaves. */
  width: number;
  rise: number;
  sideCount: number;
  courseCount?: number;
  /** Above 1, the slope flares out at the eaves. */
  flare?: number;
}

/** Adds a pyramid or cone of overlapping courses. `position` is at eave level. */
export function addPointedRoof(model: Model, options: PointedRoofOptions): void {
  const { width, rise, sideCount, courseCount = 6, flare = 1 } = options;
  const material = { ...options.material, partVariation: 0.1 };
  const lip = width * 0.012;
  const getRadius = (course: number): number => (width / 2) * (1 - course / courseCount) ** flare;
  withTransform(model, options, () => {
    for (let course = 0; course < courseCount; course++) {
      const bottom = (rise * course) / courseCount;
      const profile: Vec2[] = [
        [0, bottom],
        [getRadius(course) + lip, bottom],
        [getRadius(course + 1), bottom + rise / courseCount],
      ];
      addPolygonalLathe(model, { profile, sideCount, material });
    }
  });
}

/** Like `addLathe`, with a flat side at the front and `profile` radii measured to the middle of a side. */
export function addPolygonalLathe(
  model: Model,
  options: PartOptions & { profile: readonly Vec2[]; sideCount: number },
): void {
  const halfSideAngle = 180 / options.sideCount;
  const profile = options.profile.map(([radius, z]): Vec2 => [
    radius / Math.cos(toRadians(halfSideAngle)),
    z,
  ]);
  addLathe(model, { ...options, profile, segments: options.sideCount, startAngle: halfSideAngle - 90 });
}

export function addFinial(model: Model, options: { height: number; position: Vec3; material: Finish }): void {
  const { height, position, material } = options;
  const unitProfile: Vec2[] = [
    [0.13, -0.1],
    [0.04, 0.12],
    [0.13, 0.26],
    [0.03, 0.4],
    [0.075, 0.5],
    [0.02, 0.6],
    [0, 1],
  ];
  addLathe(model, {
    profile: unitProfile,
    position,
    scale: [height, height, height],
    segments: 6,
    creaseAngle: 100,
    material,
  });
}
