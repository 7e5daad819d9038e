export interface SystemSettings {
  /** Opens the system's settings page for this app. */
  openAppSettings(): Promise<void>;
}
