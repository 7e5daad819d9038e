const ENTRY_PATH = 'apps/mobile/index.tsx';
const POLYFILL_PATH = 'apps/mobile/lib/polyfills.ts';
/** The module that holds each library's state. A second copy breaks hooks or `instanceof`. */
const SINGLETON_MODULES = [
  'node_modules/react/cjs/react.production.js',
  'node_modules/three/build/three.core.js',
];

function isDevelopmentPath(sourcePath: string): boolean {
  return /^(dev|test|e2e|scripts|packages\/asset-generator)\/|^(apps|packages)\/.*\.test\.tsx?$/.test(
    sourcePath,
  );
}

/** Returns the Android resource that an asset becomes, or null for another module. Its name has no hyphens. */
function getResourceName(sourcePath: string): string | null {
  const match = /^(.*)\.(glb|ttf|jpg|png|webp)$/.exec(sourcePath);
  if (!match) return null;
  const [, basePath, extension] = match;
  const resourceType = ['glb', 'ttf'].includes(extension) ? 'raw' : 'drawable';
  return `${resourceType}/${basePath.toLowerCase().replaceAll('/', '_').replace(/\W/g, '')}`;
}

function findResourceCollisions(sourcePaths: string[]): string[] {
  const pathsByResource = new Map<string, string>();
  return sourcePaths.flatMap((sourcePath) => {
    const resourceName = getResourceName(sourcePath);
    if (!resourceName) return [];
    const otherPath = pathsByResource.get(resourceName);
    pathsByResource.set(resourceName, sourcePath);
    return otherPath ? [`gives ${otherPath} and ${sourcePath} the same Android resource name`] : [];
  });
}

/** `sourcePaths` are the modules of a release bundle in load order, relative to the repository root. */
export function findBundleViolations(sourcePaths: string[]): string[] {
  const violations = sourcePaths
    .filter(isDevelopmentPath)
    .map((sourcePath) => `contains development module ${sourcePath}`);

  for (const modulePath of SINGLETON_MODULES) {
    const copyCount = sourcePaths.filter((sourcePath) => sourcePath.endsWith(modulePath)).length;
    if (copyCount !== 1) violations.push(`contains ${copyCount} copies of ${modulePath}, expected 1`);
  }
  if (sourcePaths.some((sourcePath) => sourcePath.includes('node_modules/three/src/'))) {
    violations.push('contains three/src, which is a second copy of three');
  }
  if (sourcePaths[sourcePaths.indexOf(ENTRY_PATH) + 1] !== POLYFILL_PATH) {
    violations.push(`does not load ${POLYFILL_PATH} as the first import of ${ENTRY_PATH}`);
  }
  return [...violations, ...findResourceCollisions(sourcePaths)];
}
