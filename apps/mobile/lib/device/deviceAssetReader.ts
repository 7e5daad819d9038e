import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetReader } from '../services/assetReader';
import { createTaskQueue } from '../taskQueue';
import { classifyWriteError } from './diskSpace';

/**
 * An Android release copies each asset from its resources to the cache. An image there counts as downloaded while
 * its localUri is a resource name, so a new Asset is needed. Its `hash` makes expo-asset replace a copy that is
 * truncated or was made by an earlier version of the app.
 */
async function extractAsset(assetModule: number): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync().catch((error: unknown) => {
    throw classifyWriteError(error, 0);
  });
  if (!localUri) throw new Error(`Asset ${name}.${type} has no localUri after downloadAsync`);
  return localUri;
}

// Concurrent requests for one asset would copy it to the same file.
const enqueueTask = createTaskQueue();

export const deviceAssetReader: AssetReader = {
  getAssetUri: (assetModule) => enqueueTask(() => extractAsset(assetModule)),
  readAsset: (assetModule) =>
    enqueueTask(async () => new File(await extractAsset(assetModule)).arrayBuffer()),
};
