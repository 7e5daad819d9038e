import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createTaskQueue } from '../../storage/taskQueue';
import type { AssetReader } from '../assetReader';

async function readAssetFile(assetModule: number): Promise<ArrayBuffer> {
  // In an Android release, an image counts as downloaded while its localUri is a resource name. A new Asset has
  // no localUri, so downloadAsync copies the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name}.${type} has no localUri after downloadAsync`);
  return new File(localUri).arrayBuffer();
}

// Concurrent reads of one asset would copy it to the same file.
const enqueueTask = createTaskQueue();

export const deviceAssetReader: AssetReader = {
  readAsset: (assetModule) => enqueueTask(() => readAssetFile(assetModule)),
};
