import { findBundleViolations } from './bundleRules';
import { exportBundles, readBundleSourcePaths, readReleaseConfig } from './expoProject';
import { findPermissionViolations } from './permissionRules';
import { findReleaseViolations } from './releaseRules';

async function main(): Promise<void> {
  const config = await readReleaseConfig();
  const violations = [...findPermissionViolations(config), ...findReleaseViolations(config)];
  exportBundles();
  for (const platform of ['ios', 'android']) {
    const sourcePaths = readBundleSourcePaths(platform);
    console.log(`Checked ${sourcePaths.length} modules of the ${platform} bundle.`);
    violations.push(
      ...findBundleViolations(sourcePaths).map((violation) => `The ${platform} bundle ${violation}`),
    );
  }
  for (const violation of violations) console.error(violation);
  process.exitCode = violations.length > 0 ? 1 : 0;
}

void main();
