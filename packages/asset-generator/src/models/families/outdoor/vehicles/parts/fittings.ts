import { addSideProfile, addTube, createRectangle, FINISHES, mirrorX } from '../../../../kit';
import type { Model, Vec2, Vec3 } from '../../../../kit';
import { VEHICLE_GLASS } from './carBody';
import type { Cabin } from './carBody';

export function addRoofRails(model: Model, { roof: [front, rear], height }: Cabin): void {
  const railX = 0.5;
  const railHeight = height + 0.05;
  const path: Vec3[] = [
    [railX, front + 0.25, height - 0.02],
    [railX, front + 0.4, railHeight],
    [railX, rear - 0.35, railHeight],
    [railX, rear - 0.2, height - 0.02],
  ];
  mirrorX(model, () => addTube(model, { path, radius: 0.022, material: FINISHES.charcoal }));
}

/** Adds a window of `size` on both sides of a box body. `center` is its [y, z] position. */
export function addSideWindows(model: Model, options: { bodyWidth: number; size: Vec2; center: Vec2 }): void {
  const outline = createRectangle({ size: options.size, center: options.center, radius: 0.08, segments: 2 });
  addSideProfile(model, { outline, width: options.bodyWidth + 0.04, material: VEHICLE_GLASS });
}
