import { Color, Mesh, PlaneGeometry, ShadowMaterial, type Box3 } from 'three';

import { addSrgbOutput } from '../materials/shaderExtension';

/** The background of a single floor, at full daylight. */
export const BACKDROP_COLORS = { light: new Color('#E8EDF4'), dark: new Color('#0B1222') };
const SHADOW_COLOR = '#1E293B';
const SHADOW_OPACITY = 0.16;
/** The size of the plane as a multiple of the floor's diagonal. */
const SIZE_RATIO = 8;

/** Returns a horizontal plane that shows nothing but the shadows that it receives. */
export function createShadowPlane(): Mesh {
  const material = new ShadowMaterial({ color: SHADOW_COLOR, opacity: SHADOW_OPACITY, depthWrite: false });
  const plane = new Mesh(new PlaneGeometry().rotateX(-Math.PI / 2), addSrgbOutput(material));
  plane.receiveShadow = true;
  return plane;
}

export function fitShadowPlane(plane: Mesh, bounds: Box3): void {
  bounds.getCenter(plane.position).setY(bounds.min.y);
  plane.scale.setScalar(SIZE_RATIO * bounds.min.distanceTo(bounds.max));
}
