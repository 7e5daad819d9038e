import { USAGE_KEYS } from './permissionRules';
import { findReleaseViolations } from './releaseRules';

const STRINGS = Object.fromEntries(USAGE_KEYS.map((key) => [key, 'A purpose']));
const JSON_DATA = { $: { 'android:mimeType': 'application/json' } };
const VALID_CONFIG = {
  infoPlist: {
    ...STRINGS,
    CFBundleVersion: '7',
    CFBundleDocumentTypes: [{}],
    UIApplicationSceneManifest: {},
  },
  stringsByLanguage: { en: STRINGS, es: STRINGS },
  versionCode: 7,
  intentFilters: [{}, { data: [JSON_DATA, { $: { 'android:mimeType': 'application/octet-stream' } }] }],
};

describe('findReleaseViolations', () => {
  it('accepts a complete configuration', () => {
    expect(findReleaseViolations(VALID_CONFIG)).toEqual([]);
  });

  it.each([
    'UIApplicationSceneManifest',
    'CFBundleDocumentTypes',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('rejects an Info.plist without %s', (key) => {
    const config = { ...VALID_CONFIG, infoPlist: { ...VALID_CONFIG.infoPlist, [key]: undefined } };

    expect(findReleaseViolations(config)).toEqual([`iOS lacks ${key} in Info.plist`]);
  });

  it('rejects a purpose string without its translation', () => {
    const config = {
      ...VALID_CONFIG,
      stringsByLanguage: { es: { ...STRINGS, NSMotionUsageDescription: '' } },
    };

    expect(findReleaseViolations(config)).toEqual(['iOS lacks NSMotionUsageDescription in es']);
  });

  it('rejects a missing versionCode', () => {
    expect(findReleaseViolations({ ...VALID_CONFIG, versionCode: undefined })).toEqual([
      expect.stringContaining('versionCode'),
    ]);
  });

  it('rejects intent filters that miss a file of an unknown type', () => {
    expect(findReleaseViolations({ ...VALID_CONFIG, intentFilters: [{ data: [JSON_DATA] }] })).toEqual([
      'Android lacks an intent filter for application/octet-stream',
    ]);
  });
});
