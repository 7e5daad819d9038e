import { findBundleViolations } from './bundleRules';
import { exportBundles, readBundleSourcePaths, readReleasePermissions } from './expoProject';
import { findPermissionViolations } from './permissionRules';

async function main(): Promise<void> {
  const violations = findPermissionViolations(await readReleasePermissions());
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
