import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { USAGE_KEYS } from './permissionRules';

export interface ReleaseConfig {
  infoPlist: InfoPlist;
  /** The Info.plist strings of each language. */
  stringsByLanguage: Record<string, Record<string, string>>;
  versionCode?: number;
  /** The intent filters of Android's main activity. */
  intentFilters: AndroidConfig.Manifest.ManifestIntentFilter[];
}

/** Android gives the second type to a file whose extension it does not know, such as `.sh3d`. */
const REQUIRED_MIME_TYPES = ['application/json', 'application/octet-stream'];

function findMissingPurposeStrings({ infoPlist, stringsByLanguage }: ReleaseConfig): string[] {
  const tables: Record<string, InfoPlist> = { 'Info.plist': infoPlist, ...stringsByLanguage };
  return Object.entries(tables).flatMap(([tableName, strings]) =>
    USAGE_KEYS.filter((key) => !strings[key]).map((key) => `iOS lacks ${key} in ${tableName}`),
  );
}

function findMissingMimeTypes({ intentFilters }: ReleaseConfig): string[] {
  const mimeTypes = intentFilters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:mimeType']));
  return REQUIRED_MIME_TYPES.filter((mimeType) => !mimeTypes.includes(mimeType)).map(
    (mimeType) => `Android lacks an intent filter for ${mimeType}`,
  );
}

/** Finds what would keep a build from launching, from entering a store or from opening files. */
export function findReleaseViolations(config: ReleaseConfig): string[] {
  const { infoPlist, versionCode } = config;
  // An app that is built with Xcode 27 asserts at launch without the scene manifest.
  const violations = ['UIApplicationSceneManifest', 'CFBundleDocumentTypes']
    .filter((key) => !infoPlist[key])
    .map((key) => `iOS lacks ${key} in Info.plist`);
  if (infoPlist.CFBundleVersion !== String(versionCode)) {
    violations.push(`CFBundleVersion ${infoPlist.CFBundleVersion} differs from versionCode ${versionCode}`);
  }
  return [...violations, ...findMissingPurposeStrings(config), ...findMissingMimeTypes(config)];
}
