export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type LocationResult =
  | { status: 'granted'; latitude: number; longitude: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Never prompts the user. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Requests permission and then one position. A failure or a timeout of 5 s gives `unavailable`. */
  requestLocation(): Promise<LocationResult>;
}
