import { findPermissionViolations } from './permissionRules';

const INTERNET = { 'android:name': 'android.permission.INTERNET' };
const WRITE_STORAGE = { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE' };
const VALID_RELEASE = {
  appPermissions: [
    { 'android:name': 'android.permission.CAMERA' },
    { ...WRITE_STORAGE, 'android:maxSdkVersion': '29' },
  ],
  libraryPermissions: [],
  infoPlistKeys: ['CFBundleName', 'NSCameraUsageDescription'],
  allowsBackup: false,
};

describe('findPermissionViolations', () => {
  it('accepts the allowed permissions', () => {
    expect(findPermissionViolations(VALID_RELEASE)).toEqual([]);
  });

  it('rejects a permission that a library adds', () => {
    const release = { ...VALID_RELEASE, libraryPermissions: [INTERNET] };

    expect(findPermissionViolations(release)).toEqual(['Android requests android.permission.INTERNET']);
  });

  it('accepts a library permission that the app removes', () => {
    const release = {
      ...VALID_RELEASE,
      libraryPermissions: [INTERNET],
      appPermissions: [{ ...INTERNET, 'tools:node': 'remove' }],
    };

    expect(findPermissionViolations(release)).toEqual([]);
  });

  it('rejects storage writing after Android 10', () => {
    const release = {
      ...VALID_RELEASE,
      appPermissions: [{ ...WRITE_STORAGE, 'android:maxSdkVersion': '32' }],
    };

    expect(findPermissionViolations(release)).toEqual([expect.stringContaining('WRITE_EXTERNAL_STORAGE')]);
  });

  it('rejects an iOS microphone usage description', () => {
    const release = { ...VALID_RELEASE, infoPlistKeys: ['NSMicrophoneUsageDescription'] };

    expect(findPermissionViolations(release)).toEqual(['iOS declares NSMicrophoneUsageDescription']);
  });

  it('rejects Android cloud backup', () => {
    expect(findPermissionViolations({ ...VALID_RELEASE, allowsBackup: true })).toEqual([
      'Android allows cloud backup',
    ]);
  });
});
