/** The attributes of a `<uses-permission>` element. */
export interface ManifestPermission {
  'android:name': string;
  'android:maxSdkVersion'?: string;
  'tools:node'?: string;
}

export interface ReleasePermissions {
  appPermissions: ManifestPermission[];
  /** Permissions that Android's manifest merger adds unless the app's manifest overrides them. */
  libraryPermissions: ManifestPermission[];
  infoPlistKeys: string[];
  allowsBackup: boolean;
}

const ANDROID_10_API_LEVEL = 29;
const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.VIBRATE',
];
/** App Store Connect rejects a binary that links an API without its purpose string, even if it never calls it. */
export const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function isAllowedPermission(permission: ManifestPermission): boolean {
  if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
    return Number(permission['android:maxSdkVersion']) <= ANDROID_10_API_LEVEL;
  }
  return ALLOWED_ANDROID_PERMISSIONS.includes(permission['android:name']);
}

export function findPermissionViolations(release: ReleasePermissions): string[] {
  const mergedPermissions = new Map(
    [...release.libraryPermissions, ...release.appPermissions].map((permission) => [
      permission['android:name'],
      permission,
    ]),
  );
  const androidViolations = [...mergedPermissions.values()]
    .filter((permission) => permission['tools:node'] !== 'remove' && !isAllowedPermission(permission))
    .map((permission) => `Android requests ${permission['android:name']}`);
  const iosViolations = release.infoPlistKeys
    .filter((key) => key.endsWith('UsageDescription') && !USAGE_KEYS.includes(key))
    .map((key) => `iOS declares ${key}`);
  const backupViolations = release.allowsBackup ? ['Android allows cloud backup'] : [];
  return [...androidViolations, ...iosViolations, ...backupViolations];
}
