import {
  addFrontProfile,
  addLathe,
  addTube,
  repeatRadially,
  smoothOutline,
  withTransform,
} from '../../../kit';
import type { Finish, Model, PartOptions, Transform, Vec2 } from '../../../kit';
import { createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addFinial, addPolygonalLathe } from '../../construction/roofing';
import { GILDING, repeatOnFaces, WHITE_MARBLE } from './stonework';

const UNIT_ONION: Vec2[] = [
  [0.86, 0],
  [1, 0.42],
  [0.93, 0.85],
  [0.62, 1.25],
  [0.22, 1.52],
  [0.03, 1.72],
];

export function createOnionProfile(radius: number, subdivisions = 2): Vec2[] {
  return smoothOutline(UNIT_ONION, subdivisions).map(([ringRadius, z]) => [ringRadius * radius, z * radius]);
}

export function addOnionDome(
  model: Model,
  options: PartOptions & { radius: number; segments?: number },
): void {
  const { radius, segments, material } = options;
  const profile = createOnionProfile(radius);
  withTransform(model, options, () => {
    addLathe(model, { profile, segments, material });
    addFinial(model, {
      height: radius * 0.65,
      position: [0, 0, profile[profile.length - 1][1]],
      material: GILDING,
    });
  });
}

/** Adds `count` ribs along the [radius, z] meridian `profile`. */
export function addDomeRibs(
  model: Model,
  options: { profile: Vec2[]; count: number; radius: number; material: Finish },
): void {
  const { profile, count, radius, material } = options;
  repeatRadially(model, count, () =>
    addTube(model, { path: profile.map(([x, z]) => [x, 0, z]), radius, segments: 4, material }),
  );
}

/** Adds an open polygonal pavilion with one arch in each side. */
export function addArchedPavilion(
  model: Model,
  options: PartOptions & { width: number; height: number; sideCount: number; shape: Arch['shape'] },
): void {
  const { width, height, sideCount, shape, material } = options;
  const sideLength = width * Math.tan(Math.PI / sideCount);
  const thickness = sideLength * 0.15;
  const span = sideLength * 0.66;
  const opening = createArchCurve({ shape, span, springHeight: height * 0.85 - span / 2, segments: 3 });
  withTransform(model, options, () =>
    repeatOnFaces(model, { count: sideCount, width: width - thickness }, () =>
      addFrontProfile(model, {
        outline: createArchedWallOutline({ width: sideLength * 0.99, height, opening }),
        depth: thickness,
        material,
      }),
    ),
  );
}

/** Adds a Mughal domed kiosk. */
export function addChhatri(model: Model, options: Transform & { width: number }): void {
  const { width } = options;
  const arcadeHeight = width * 0.6;
  const unitEave: Vec2[] = [
    [0, 0],
    [0.7, -0.05],
    [0.46, 0.06],
    [0.44, 0.14],
    [0, 0.14],
  ];
  withTransform(model, options, () => {
    addArchedPavilion(model, {
      width,
      height: arcadeHeight,
      sideCount: 8,
      shape: 'fourCentered',
      material: WHITE_MARBLE,
    });
    addPolygonalLathe(model, {
      profile: unitEave,
      sideCount: 8,
      position: [0, 0, arcadeHeight],
      scale: [width, width, width],
      material: WHITE_MARBLE,
    });
    addOnionDome(model, {
      radius: width * 0.46,
      position: [0, 0, arcadeHeight + width * 0.14],
      scale: [1, 1, 0.85],
      material: WHITE_MARBLE,
    });
  });
}
