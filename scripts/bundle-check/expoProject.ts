import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { ManifestPermission, ReleasePermissions } from './permissionRules';
import type { ReleaseConfig } from './releaseRules';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

function runExpo(...expoArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

/** Exports the iOS and Android release bundles as Hermes bytecode. */
export function exportBundles(): void {
  runExpo('export', '--source-maps', '--output-dir', EXPORT_DIRECTORY);
}

export function readBundleSourcePaths(platform: string): string[] {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath: string = fileMetadata[platform].bundle;
  if (!bundlePath.endsWith('.hbc')) throw new Error(`Expected Hermes bytecode, received ${bundlePath}`);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(path.join(EXPORT_DIRECTORY, `${bundlePath}.map`), 'utf8'),
  );
  return sourceMap.sources.map((source) => source.replace(/^\//, ''));
}

function getManifestPermissions(document: AndroidConfig.Manifest.AndroidManifest): ManifestPermission[] {
  return (document.manifest['uses-permission'] ?? []).map((element) => element.$);
}

async function readLibraryPermissions(): Promise<ManifestPermission[]> {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'));
  const manifestPaths = Object.keys(packages)
    .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const documents = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return documents.flatMap(getManifestPermissions);
}

function readIosStrings(localePath: string): Record<string, string> {
  return JSON.parse(readFileSync(path.join(APP_DIRECTORY, localePath), 'utf8')).ios;
}

/** Evaluates the config plugins without writing native projects. */
export async function readReleaseConfig(): Promise<ReleaseConfig & ReleasePermissions> {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  const { android, ios } = config._internal.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  return {
    appPermissions: getManifestPermissions(android.manifest),
    libraryPermissions: await readLibraryPermissions(),
    infoPlistKeys: Object.keys(ios.infoPlist),
    allowsBackup: application.$['android:allowBackup'] !== 'false',
    infoPlist: ios.infoPlist,
    stringsByLanguage: { en: readIosStrings(config.locales.en), es: readIosStrings(config.locales.es) },
    versionCode: config.android.versionCode,
    intentFilters: AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest)['intent-filter'] ?? [],
  };
}
