import type { Point3 } from '@atrio/engine';

import type { ViewAngles } from '../display/cameraPose';
import type { Orbit } from './orbit';

export const CAMERA_MODES = ['orbit', 'fly', 'walk'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

interface OrbitViewpoint {
  mode: 'orbit';
  /** The floor that is displayed from above, or null for the whole building. */
  floorId: string | null;
  orbit: Orbit;
  /** The default view at the time. If present, `orbit` follows later changes of the building's or the view's size. */
  framedOrbit?: Orbit;
}

interface FirstPersonViewpoint extends ViewAngles {
  mode: 'fly' | 'walk';
  /** The position of the eye. */
  position: Point3;
}

/** The state of a `CameraRig` as plain data, which outlives its scene. */
export type Viewpoint = OrbitViewpoint | FirstPersonViewpoint;
