import { getDistance } from '@atrio/engine';
import {
  addBox,
  addFrontProfile,
  addLathe,
  addSideProfile,
  createRectangle,
  createSymmetricOutline,
  getCellCenters,
  offsetOutline,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addFinial, addPointedRoof } from '../../construction/roofing';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addPlatform } from '../../construction/steps';
import { CASTLE_STONE, createPolygonPlan, GILDING, RECESS, repeatOnFaces, STONE_TRIM } from './stonework';

export const CASTLE_STONE_SIZE: Vec2 = [1.3, 0.7];
const PARAPET_HEIGHT = 0.9;
const PARAPET_THICKNESS = 0.45;
const CORBEL_PROJECTION = 0.5;

interface MerlonOptions extends PartOptions {
  path: readonly Vec2[];
  size: Vec3;
  isSwallowtail?: boolean;
}

export function addMerlons(model: Model, options: MerlonOptions): void {
  const {
    path,
    size: [width, depth, height],
    material,
  } = options;
  const notch: Vec2[] = options.isSwallowtail
    ? [
        [width * 0.2, height * 0.9],
        [0, height * 0.62],
      ]
    : [];
  const outline = createSymmetricOutline([[width / 2, 0], [width / 2, height], ...notch]);
  withTransform(model, options, () =>
    repeatAlongEdges(model, path, (length) => {
      for (const x of getCellCenters(Math.max(1, Math.round(length / width / 1.7)), length))
        addFrontProfile(model, { outline, depth, position: [x, 0, 0], material });
    }),
  );
}

/** Adds a crenellated parapet along `path`, with its base at `level`. */
export function addParapet(
  model: Model,
  options: { path: readonly Vec2[]; level: number; isSwallowtail?: boolean; material?: Finish },
): void {
  const { path, level, isSwallowtail, material = CASTLE_STONE } = options;
  const merlonWidth = Math.min(0.95, getDistance(path[0], path[1]) * 0.6);
  repeatAlongEdges(model, path, (length) =>
    addMasonry(model, {
      outline: createRectangle({ size: [path.length > 2 ? length + 0.15 : length, PARAPET_THICKNESS] }),
      height: PARAPET_HEIGHT,
      position: [0, 0, level],
      stoneSize: [1.3, 0.9],
      material,
    }),
  );
  addMerlons(model, {
    path,
    size: [merlonWidth, PARAPET_THICKNESS, isSwallowtail ? 1.4 : 0.85],
    position: [0, 0, level + PARAPET_HEIGHT],
    isSwallowtail,
    material,
  });
}

/** Adds corbels on the right-hand side of `path`, with their tops at `level`. */
export function addCorbels(model: Model, path: readonly Vec2[], level: number): void {
  const outline: Vec2[] = [
    [0.05, 0],
    [-CORBEL_PROJECTION, 0],
    [-CORBEL_PROJECTION, -0.3],
    [0.05, -1],
  ];
  repeatAlongEdges(model, path, (length) => {
    for (const x of getCellCenters(Math.max(1, Math.round(length)), length))
      addSideProfile(model, { outline, width: 0.35, position: [x, 0, level], material: STONE_TRIM });
  });
}

/** Adds an overhanging, crenellated fighting platform on a tower with the counter-clockwise `plan`. */
export function addFightingPlatform(model: Model, plan: Vec2[], level: number): void {
  const slabThickness = 0.3;
  addCorbels(model, closePath(plan), level - slabThickness);
  addPlatform(model, {
    outline: offsetOutline(plan, CORBEL_PROJECTION),
    bottom: level - slabThickness,
    top: level,
    material: STONE_TRIM,
  });
  addParapet(model, {
    path: closePath(offsetOutline(plan, CORBEL_PROJECTION - PARAPET_THICKNESS / 2)),
    level,
  });
}

export function addArrowSlit(model: Model, position: Vec3 = [0, 0, 0]): void {
  withTransform(model, { position }, () => {
    addBox(model, { size: [0.2, 0.16, 1.4], material: RECESS });
    addBox(model, { size: [0.6, 0.14, 0.16], position: [0, 0, 0.8], material: RECESS });
  });
}

export interface Tower {
  width: number;
  height: number;
  sideCount: number;
  material?: Finish;
}

/** Adds the walls of a tower, with a battered base and arrow slits, and returns their plan. */
export function addTowerWalls(
  model: Model,
  { width, height, sideCount, material = CASTLE_STONE }: Tower,
): Vec2[] {
  const plan = createPolygonPlan({ width, sideCount });
  const baseWidth = width + 2 * CORBEL_PROJECTION;
  addMasonry(model, {
    outline: createPolygonPlan({ width: baseWidth, sideCount }),
    height: 1.4,
    taper: width / baseWidth,
    stoneSize: CASTLE_STONE_SIZE,
    capped: false,
    material,
  });
  addMasonry(model, {
    outline: plan,
    height: height - 1.4,
    position: [0, 0, 1.4],
    stoneSize: CASTLE_STONE_SIZE,
    capped: false,
    material,
  });
  for (const level of [height * 0.3, height * 0.62])
    repeatOnFaces(model, { count: 4, width, level }, () => addArrowSlit(model));
  return plan;
}

export function addCrenellatedTower(model: Model, tower: Tower): void {
  addFightingPlatform(model, addTowerWalls(model, tower), tower.height);
}

/** Adds a round turret on a corbelled base, and returns the level of its top. */
export function addTurretBody(model: Model, width: number, material: Finish): number {
  const corbelHeight = width * 0.7;
  const wallHeight = width * 1.3;
  const corbelling = spaceEvenly(4, 0.25, 1).flatMap((ratio): Vec2[] => [
    [width * 0.53 * ratio, corbelHeight * (ratio - 0.17)],
    [width * 0.53 * ratio, corbelHeight * ratio],
  ]);
  addLathe(model, {
    profile: [[0, 0], ...corbelling, [0, corbelHeight]],
    segments: 12,
    material: STONE_TRIM,
  });
  addMasonry(model, {
    outline: createPolygonPlan({ width, sideCount: 12 }),
    height: wallHeight,
    position: [0, 0, corbelHeight],
    stoneSize: [1, 0.55],
    capped: false,
    material,
  });
  repeatOnFaces(model, { count: 4, width, level: corbelHeight + wallHeight * 0.2 }, () =>
    addArrowSlit(model),
  );
  return corbelHeight + wallHeight;
}

export function addConicalCap(
  model: Model,
  options: { width: number; level: number; material: Finish },
): void {
  const { width, level, material } = options;
  const rise = width * 1.35;
  addPointedRoof(model, {
    width: width * 1.2,
    rise,
    sideCount: 12,
    courseCount: 5,
    flare: 1.2,
    position: [0, 0, level],
    material,
  });
  addFinial(model, { height: width * 0.35, position: [0, 0, level + rise * 0.95], material: GILDING });
}
