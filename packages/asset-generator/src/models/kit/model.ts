import type { CatalogItem, ItemOutline, ItemPosition } from '@atrio/catalog';
import { Matrix4, Vector3 } from 'three';
import type { Finish } from './finishes';
import { createRandom, type Random } from '@atrio/engine';

/** Meters in the item's frame: x right, y towards the back (the front faces -y), z up. */
export type Vec3 = ItemPosition;
export type Vec2 = readonly [number, number];

/** One primitive as indexed counter-clockwise triangles in the item's frame. */
export interface ModelPart {
  finish: Finish;
  positions: number[];
  normals: number[];
  /** Linear RGB in [0, 1], three values for each vertex. */
  colors: number[];
  indices: number[];
}

export interface Model extends Pick<
  CatalogItem,
  'surfaceHeight' | 'lightPosition' | 'groundCut' | 'walkableSurfaces'
> {
  parts: ModelPart[];
  /** Maps the coordinates of the next part to the item's frame. */
  transform: Matrix4;
  random: Random;
}

export function createModel(seed: string): Model {
  return { parts: [], transform: new Matrix4(), random: createRandom(seed) };
}

function toItemFrame(model: Model, position: Vec3): Vec3 {
  return new Vector3(...position).applyMatrix4(model.transform).toArray();
}

function toItemOutline(model: Model, outline: readonly Vec2[]): ItemOutline {
  return outline.map(([x, y]) => toItemFrame(model, [x, y, 0])).map(([x, y]) => [x, y]);
}

/** Sets the height of the top that supports items with `surface` mounting. */
export function setSurfaceHeight(model: Model, height: number): void {
  model.surfaceHeight = toItemFrame(model, [0, 0, height])[2];
}

export function setLightPosition(model: Model, position: Vec3): void {
  model.lightPosition = toItemFrame(model, position);
}

/** Sets the pit that the item removes from the terrain. The geometry must start at z = -depth. */
export function setGroundCut(model: Model, cut: { outline: readonly Vec2[]; depth: number }): void {
  model.groundCut = { outline: toItemOutline(model, cut.outline), depth: cut.depth };
}

export function addWalkableSurface(
  model: Model,
  surface: { outline: readonly Vec2[]; height: number },
): void {
  model.walkableSurfaces ??= [];
  model.walkableSurfaces.push({
    outline: toItemOutline(model, surface.outline),
    height: toItemFrame(model, [0, 0, surface.height])[2],
  });
}
