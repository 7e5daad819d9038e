import type { ComponentType } from 'react';

import type { PermissionStatus } from './locationProvider';

export interface Camera {
  /** Fills its parent with the live feed. It holds the camera while it is mounted. */
  Preview: ComponentType;
  /** Never prompts the user. The status is `undetermined` whenever the system can still prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Resolves to true if the permission is granted. */
  requestPermission(): Promise<boolean>;
}
