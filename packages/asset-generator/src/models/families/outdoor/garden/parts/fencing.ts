import {
  addBox,
  addFrontProfile,
  addLathe,
  addRod,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  type Finish,
  type Model,
  type Vec2,
} from '../../../../kit';
import { addPolygonalLathe } from '../../../construction/roofing';

interface InfillOptions {
  width: number;
  /** Returns the height of the picket or bar at `x`. */
  getHeight: (x: number) => number;
  material: Finish;
}

const GROUND_GAP = 0.06;

/** Adds a capped post at each end of a panel of `width`. */
export function addFencePosts(
  model: Model,
  options: { width: number; height: number; thickness: number; material: Finish },
): void {
  const { width, height, thickness, material } = options;
  const half = thickness / 2;
  const profile: Vec2[] = [
    [half, 0],
    [half, height],
    [half * 1.35, height],
    [half * 1.35, height + half / 2],
    [0, height + thickness],
  ];
  mirrorX(model, () =>
    addPolygonalLathe(model, { profile, sideCount: 4, position: [width / 2 + half, 0, 0], material }),
  );
}

export function addFenceRails(
  model: Model,
  options: { width: number; levels: number[]; height: number; material: Finish },
): void {
  for (const z of options.levels)
    addBox(model, {
      size: [options.width, 0.035, options.height],
      position: [0, 0.02, z],
      material: options.material,
    });
}

export function addPickets(model: Model, { width, getHeight, material }: InfillOptions): void {
  const halfWidth = 0.04;
  addFenceRails(model, { width, levels: [0.22, 0.66], height: 0.07, material });
  for (const x of getCellCenters(Math.round(width / 0.135), width)) {
    const outline = createSymmetricOutline([
      [halfWidth, GROUND_GAP],
      [halfWidth, getHeight(x) - 0.06],
      [0, getHeight(x)],
    ]);
    addFrontProfile(model, { outline, depth: 0.02, position: [x, -0.005, 0], material });
  }
}

export function addSpearBars(model: Model, { width, getHeight, material }: InfillOptions): void {
  const railTop = getHeight(width / 2) - 0.15;
  addFenceRails(model, { width, levels: [0.15, railTop - 0.16, railTop], height: 0.035, material });
  for (const x of getCellCenters(Math.round(width / 0.13), width)) {
    addRod(model, {
      start: [x, 0, GROUND_GAP],
      end: [x, 0, getHeight(x)],
      radius: 0.013,
      segments: 4,
      material,
    });
    addLathe(model, {
      profile: [
        [0, -0.02],
        [0.03, 0.03],
        [0, 0.13],
      ],
      position: [x, 0, getHeight(x)],
      segments: 4,
      material: FINISHES.brass,
    });
  }
}
